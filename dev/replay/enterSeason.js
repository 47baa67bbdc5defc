import pMap from "p-map";
import { isGoal } from "../../functions/domain/match/events.js";
import { defaultMatchLength } from "../../functions/domain/teams/categories.js";
import { Refusal } from "../../functions/domain/refusal.js";
import { SetupProblem } from "../emulators/processes.js";
import { create, send } from "../newsroomCalls.js";
import { commandsOfMatch } from "./matchCommands.js";
import { dayOfMatch, playerKey, playersOf } from "./seasonFile.js";

const MAP_OPTIONS = { concurrency: 4 };

async function createNamed(editor, kind, name, fields) {
  try {
    return await create(editor, kind, fields);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    throw new SetupProblem(`${kind} "${name}" was refused: ${error.message}`);
  }
}

// Published line-ups and events hold the odd contradiction, which should not cost a whole season.
async function sendOrWarn(editor, matchId, title, command) {
  try {
    await send(editor, matchId, command);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const isDetail = command.type === "setLineup" || command.type === "addEvent";
    if (!isDetail) throw new SetupProblem(`The result of ${title} was refused: ${error.message}`);
    console.warn(`Left out of ${title}: ${error.message}`);
    // Whatever was wrong with its scorer or its stoppage, a goal still counts.
    if (command.event && isGoal(command.event)) {
      const { type, teamId, minute } = command.event;
      await send(editor, matchId, { ...command, event: { type, teamId, minute } });
    }
  }
}

async function enterClubs(editor, season) {
  const teamIds = new Map();
  for (const name of season.teams) {
    teamIds.set(name, await createNamed(editor, "Team", name, { name, category: season.category }));
  }

  async function enterPlayer({ team, player, position }) {
    const id = await createNamed(editor, "Player", player, {
      lastName: player,
      teamId: teamIds.get(team),
      position,
    });
    return { id, team, player };
  }

  return { teamIds, players: await pMap(playersOf(season), enterPlayer, MAP_OPTIONS) };
}

function enterCompetition(editor, season, teamIds) {
  return createNamed(editor, "Competition", season.name, {
    name: season.name,
    season: season.season,
    category: season.category,
    liveCovered: true,
    teamIds: [...teamIds.values()],
    tieBreak: season.tieBreak ?? "goalDifference",
    penalties: (season.deductions ?? []).map(({ team, points }) => {
      return { teamId: teamIds.get(team), points, reason: "Decisione del giudice sportivo" };
    }),
  });
}

/** Enters a season file through an editor's own calls, one call for each event. */
export async function enterSeason(editor, season) {
  const { teamIds, players } = await enterClubs(editor, season);
  const playerIds = new Map(players.map(({ id, team, player }) => [playerKey(team, player), id]));
  const competitionId = await enterCompetition(editor, season, teamIds);

  async function enterMatch(match) {
    const ids = {
      team: (side) => teamIds.get(match[side]),
      player: (side, name) => playerIds.get(playerKey(match[side], name)) ?? null,
    };
    const title = `${match.home} – ${match.away}`;
    const matchId = await createNamed(editor, "Match", title, {
      competitionId,
      matchday: match.matchday,
      day: dayOfMatch(season, match),
      time: match.time,
      homeTeamId: ids.team("home"),
      awayTeamId: ids.team("away"),
    });
    for (const command of commandsOfMatch(match, defaultMatchLength(season.category) / 2, ids)) {
      await sendOrWarn(editor, matchId, title, command);
    }
  }

  await pMap(season.matches, enterMatch, MAP_OPTIONS);
  return { competitionId, players };
}
