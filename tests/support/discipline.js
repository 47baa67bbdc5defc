import { addDays, dayOf } from "../../functions/domain/time.js";
import { inItalian } from "./dates.js";
import { aCurrentLeague, anEvent, aPlayer, create } from "./league.js";
import { playThrough } from "./playedMatches.js";

/**
 * A league whose home team has Mario Rossi, who was sent off a week ago. It plays today, `nextId`,
 * and in a week, `laterId`. `aSanction(fields)` is the judge's for that red card, and so is `aNotice(lines)`.
 */
export async function aSendingOff(editor, teamNames = ["Aurora", "Borgo"]) {
  const league = await aCurrentLeague(editor, { teamNames });
  const teamId = league.teams[teamNames[0]];
  const playerId = await aPlayer(editor, teamId);
  const days = [-7, 0, 7].map((offset) => addDays(dayOf(Date.now()), offset));
  const matchIds = [];
  for (const [index, day] of days.entries()) {
    matchIds.push(await league.aMatch(...teamNames, { matchday: index + 1, day }));
  }
  const [playedId, nextId, laterId] = matchIds;
  await playThrough(editor, playedId, anEvent("red", teamId, { playerId }));

  const ban = {
    competitionId: league.id,
    teamId,
    playerId,
    day: days[0],
    kind: "matches",
    matches: 2,
  };
  const heading = ["GIUDICE SPORTIVO", "ECCELLENZA", `GARE DEL ${inItalian(days[0])}`];
  return {
    competitionId: league.id,
    teams: league.teams,
    teamId,
    playerId,
    nextId,
    laterId,
    ban,
    aSanction: (fields) => create(editor, "Sanction", { ...ban, ...fields }),
    aNotice: (...lines) => [...heading, ...lines].join("\n"),
  };
}
