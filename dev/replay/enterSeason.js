import pMap from "p-map";
import { defaultMatchLength } from "../../functions/domain/categories.js";
import { Refusal } from "../../functions/domain/refusal.js";
import { SetupProblem } from "../emulators/processes.js";
import { create, send } from "../newsroomCalls.js";
import { commandsOfMatch } from "./matchCommands.js";
import { dayOfMatch, playerKey, playersOf } from "./seasonFile.js";

const SIDE_BY_SIDE = { concurrency: 4 };

async function enterClubs(editor, season) {
  const teamIds = new Map();
  for (const name of season.teams) {
    teamIds.set(name, await create(editor, "Team", { name, category: season.category }));
  }

  async function enterPlayer({ team, player, position }) {
    const id = await create(editor, "Player", {
      lastName: player,
      teamId: teamIds.get(team),
      position,
    });
    return { id, team, player };
  }

  return { teamIds, players: await pMap(playersOf(season), enterPlayer, SIDE_BY_SIDE) };
}

function enterCompetition(editor, season, teamIds) {
  return create(editor, "Competition", {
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
    const matchId = await create(editor, "Match", {
      competitionId,
      matchday: match.matchday,
      day: dayOfMatch(season, match),
      time: match.time,
      homeTeamId: ids.team("home"),
      awayTeamId: ids.team("away"),
    });
    for (const command of commandsOfMatch(match, defaultMatchLength(season.category) / 2, ids)) {
      await send(editor, matchId, command);
    }
  }

  async function enterOrExplain(match) {
    try {
      await enterMatch(match);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      throw new SetupProblem(`${match.home} – ${match.away} was refused: ${error.message}`);
    }
  }

  await pMap(season.matches, enterOrExplain, SIDE_BY_SIDE);
  return { competitionId, players };
}
