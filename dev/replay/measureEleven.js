import {
  competitionSchema,
  competitionWith,
  newCompetition,
} from "../../functions/domain/competitions/competition.js";
import { disciplinePath } from "../../functions/domain/discipline/entries.js";
import { suspensionsOf } from "../../functions/domain/discipline/suspensions.js";
import { applyCommand } from "../../functions/domain/match/applyCommand.js";
import { commandSchema, playerIdsNamedBy } from "../../functions/domain/match/commandSchema.js";
import { matchWith, newMatch } from "../../functions/domain/match/fixture.js";
import { EMPTY_RECORD } from "../../functions/domain/match/matchRecord.js";
import { SIDES, teamIdOn } from "../../functions/domain/match/sides.js";
import { entriesOf } from "../../functions/domain/projections/matchProjections.js";
import { teamMatchesPath, teamStatsPath } from "../../functions/domain/projections/statsPaths.js";
import { Refusal } from "../../functions/domain/refusal.js";
import { parseInput } from "../../functions/domain/schema.js";
import { entriesInOrder } from "../../functions/domain/stats/entries.js";
import { opponentOf } from "../../functions/domain/stats/opponent.js";
import { derivedId } from "../../functions/lib/derivedId.js";
import { randomId } from "../newsroomCalls.js";
import { commandsOfMatch } from "./matchCommands.js";
import { dayOfMatch, playersOf } from "./seasonFile.js";

export const FIRST_MEASURED_MATCHDAY = 6;

const EDITOR_ID = "editor";

/** Each match as the file has `listed` it and as the app holds it before kick-off, earliest first. */
function fixturesOf(season) {
  const teams = season.teams.map((name) => ({ id: derivedId(name), name, crestUrl: null }));
  const teamIds = teams.map(({ id }) => id);
  const fields = parseInput(competitionSchema, { ...season, teamIds, liveCovered: true });
  const league = competitionWith(newCompetition("league", EDITOR_ID), fields, teams);

  const fixtures = season.matches.map((listed, index) => {
    const fixture = {
      competitionId: league.id,
      matchday: listed.matchday,
      day: dayOfMatch(season, listed),
      time: listed.time,
      homeTeamId: derivedId(listed.home),
      awayTeamId: derivedId(listed.away),
      venue: null,
    };
    return { listed, match: matchWith(newMatch(`match-${index}`, league), fixture, league) };
  });
  return fixtures.sort((first, second) => first.match.kickoff - second.match.kickoff);
}

function play({ listed, match }, players) {
  const ids = {
    team: (side) => teamIdOn(match, side),
    player: (side, name) => (name ? derivedId(listed[side], name) : null),
  };
  let state = { match, record: EMPTY_RECORD };
  for (const given of commandsOfMatch(listed, match.competition.matchLength / 2, ids)) {
    try {
      const command = parseInput(commandSchema, { id: randomId(), ...given });
      const people = Object.fromEntries(
        playerIdsNamedBy(command).map((id) => [id, players.get(id)]),
      );
      state = applyCommand(state, command, { editorId: EDITOR_ID, now: Date.now(), people });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      console.warn(`Left out of ${listed.home} – ${listed.away}: ${error.message}`);
    }
  }
  return state;
}

function likelyIdsOf(documents, { id: matchId, competitionId, day, kickoff }, teamId) {
  const discipline = documents.get(disciplinePath(competitionId));
  const { eleven } = opponentOf(teamId, {
    kickoff,
    teamMatches: entriesInOrder(documents.get(teamMatchesPath(teamId))),
    teamStats: documents.get(teamStatsPath(competitionId, teamId)),
    bans: suspensionsOf(discipline, { today: day, matchId, teamIds: [teamId] })[teamId].bans,
  });
  return eleven?.players.map(({ playerId }) => playerId);
}

/**
 * Plays a season file in memory, and asks for each side's likely eleven before its match is stored.
 * Gives for each line-up how many starters were `likely`, and how many the `sameAsLast` time.
 */
export function measureEleven(season) {
  const players = new Map(
    playersOf(season.matches).map(({ team, player: name, position }) => [
      derivedId(team, name),
      { name, birthYear: null, position },
    ]),
  );
  const documents = new Map();
  const lastStarterIds = new Map();
  const counts = [];

  function store(state) {
    for (const [path, entry] of Object.entries(entriesOf(state))) {
      if (!documents.has(path)) documents.set(path, { matches: {} });
      documents.get(path).matches[state.match.id] = entry;
    }
  }

  function measureSide({ match, record }, side) {
    const starters = record.lineups[side]?.players.filter(({ starter }) => starter) ?? [];
    if (starters.length === 0) return;

    const teamId = teamIdOn(match, side);
    const starterIds = starters.map(({ playerId }) => playerId);
    const countIn = (ids) => ids.filter((id) => starterIds.includes(id)).length;
    const likelyIds =
      match.matchday >= FIRST_MEASURED_MATCHDAY && likelyIdsOf(documents, match, teamId);
    if (likelyIds) {
      counts.push({ likely: countIn(likelyIds), sameAsLast: countIn(lastStarterIds.get(teamId)) });
    }
    lastStarterIds.set(teamId, starterIds);
  }

  for (const fixture of fixturesOf(season)) {
    store({ match: fixture.match, record: EMPTY_RECORD });
    const played = play(fixture, players);
    for (const side of SIDES) measureSide(played, side);
    store(played);
  }
  return counts;
}
