import { readFile } from "node:fs/promises";
import { addDays, dayOf, mondayOf } from "../../functions/domain/time.js";
import { SetupProblem } from "../emulators/processes.js";

export async function readSeasonFile(path) {
  try {
    const season = JSON.parse(await readFile(path, "utf8"));
    if (!Array.isArray(season?.teams)) throw new Error("it has no list of teams.");
    if (season.knockouts) season.matches ??= [];
    if (!Array.isArray(season.matches)) throw new Error("it has no list of matches.");
    return season;
  } catch (error) {
    throw new SetupProblem(`Cannot read the season in ${path}: ${error.message}`);
  }
}

/** A match with no date is played on a Sunday, one a matchday from September, but never after today or June. */
export function dayOfMatch(season, { date, matchday }) {
  const year = parseInt(season.season, 10);
  const sunday = addDays(mondayOf(`${year}-09-01`), 7 * matchday - 1);
  const [earliest] = [sunday, `${year + 1}-06-30`, dayOf(Date.now())].sort();
  return date ?? earliest;
}

/** Each `{ team, player, position }` that these matches name. A player is known by team and name. */
export function playersOf(matches) {
  const players = new Map();

  function add(team, player, position = null) {
    if (!player) return;
    const key = playerKey(team, player);
    players.set(key, { team, player, position: players.get(key)?.position ?? position });
  }

  for (const match of matches) {
    for (const [side, lineup] of Object.entries(match.lineups ?? {})) {
      for (const { player, position } of lineup ?? []) add(match[side], player, position);
    }
    for (const { side, player, playerOut } of match.events ?? []) {
      add(match[side], player);
      add(match[side], playerOut);
    }
  }
  return [...players.values()];
}

export function playerKey(team, player) {
  return JSON.stringify([team, player]);
}
