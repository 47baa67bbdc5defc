import { isOfPerson } from "../discipline/sanction.js";
import { topScorerFirst } from "../standings/standings.js";
import { ratioOf } from "./arithmetic.js";
import { goalBandsOf } from "./goalBands.js";
import { likelyElevenOf } from "./likelyEleven.js";
import { squadOf } from "./squads.js";
import { competitionsOf, totalsOf } from "./teamSeason.js";

/** A figure that rests on fewer matches is left out. */
export const MIN_MATCHES = 3;

const LISTED_SCORERS = 5;

/** What `figureOf` makes of some matches, with their `matchCount`. Null if they are too few. */
function restingOn(matches, figureOf) {
  const figure = matches.length >= MIN_MATCHES && figureOf(matches);
  return figure ? { ...figure, matchCount: matches.length } : null;
}

function scorersIn(matches) {
  const byId = Object.fromEntries(matches.map((match) => [match.matchId, match]));
  const players = squadOf({ matches: byId }).map(({ playerId, name, tally }) => {
    const { goals = 0, penalties = 0, missedPenalties = 0 } = tally;
    return { playerId, name, goals, penalties, penaltiesTaken: penalties + missedPenalties };
  });
  players.sort(topScorerFirst);
  const scorers = players.filter(({ goals }) => goals > 0).slice(0, LISTED_SCORERS);
  const [penaltyTaker = null] = players
    .filter(({ penaltiesTaken }) => penaltiesTaken > 0)
    .sort((first, second) => second.penaltiesTaken - first.penaltiesTaken);
  return scorers.length > 0 && { players: scorers, penaltyTaker };
}

function goalBandsIn(matches) {
  const countsOf = (field) => goalBandsOf(matches.flatMap((match) => match[field])).counts;
  return { scored: countsOf("scoredAt"), conceded: countsOf("concededAt") };
}

function changesIn(matches) {
  const minutes = matches.flatMap(({ changesAt }) => changesAt);
  const firsts = matches.map(({ changesAt }) => changesAt[0]).sort((one, other) => one - other);
  return {
    usualFirstMinute: firsts[Math.floor(firsts.length / 2)],
    perMatch: ratioOf(minutes.length, matches.length),
    counts: goalBandsOf(minutes).counts,
  };
}

// A bare 0–0 is left out like any other bare result, or the bands would rest on nothing else.
function hasTimedGoals({ scoredAt, concededAt, hasLineup }) {
  const minutes = [...scoredAt, ...concededAt];
  return !minutes.includes(null) && (minutes.length > 0 || hasLineup);
}

/** The competition that tells most of a team before a match. For a cup's, that is its league. */
export function tellingCompetitionOf(teamMatches, { competitionId, competition, stage }) {
  const [longest] = competitionsOf(teamMatches).filter(
    ({ season }) => season === competition.season,
  );
  const isOfCup = stage && !stage.followsLeague;
  const { id, name } = isOfCup && longest ? longest : { ...competition, id: competitionId };
  return { id, name };
}

/**
 * How a team comes to a match, from those of its `teamMatches` before the `kickoff` that `teamStats`
 * holds. `bans` are those that cover the match. Each figure has its `matchCount`, or is null.
 */
export function opponentOf(teamId, { kickoff, teamMatches, teamStats, bans }) {
  const earlier = teamMatches
    .filter((match) => match.kickoff < kickoff && match.result && teamStats?.matches[match.matchId])
    .map((match) => ({ ...match, ...teamStats.matches[match.matchId] }));
  const counted = earlier.filter(({ voidReason }) => !voidReason);
  const onThePitch = counted.filter(({ result }) => !result.isAwarded);

  function elevenIn(matches) {
    const isBanned = (player) => bans.some((ban) => isOfPerson(ban, { ...player, teamId }));
    const players = likelyElevenOf(matches, isBanned);
    return players && { players };
  }

  const recordAt = (side) =>
    restingOn(
      counted.filter((match) => match.side === side),
      totalsOf,
    );
  const recordAfter = (firstGoal) =>
    restingOn(
      onThePitch.filter((match) => match.firstGoal === firstGoal),
      totalsOf,
    );
  const withLineup = earlier.filter(({ hasLineup }) => hasLineup);
  const withNames = earlier.filter(({ players }) => players.length > 0);
  const withChanges = earlier.filter(({ changesAt }) => changesAt.length > 0);

  return {
    eleven: restingOn(withLineup, elevenIn),
    scorers: restingOn(withNames, scorersIn),
    goalBands: restingOn(onThePitch.filter(hasTimedGoals), goalBandsIn),
    atHome: recordAt("home"),
    away: recordAt("away"),
    scoringFirst: recordAfter("scored"),
    concedingFirst: recordAfter("conceded"),
    changes: restingOn(withChanges, changesIn),
  };
}
