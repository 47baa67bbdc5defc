import { hasLeague } from "../competitions/competition.js";
import { groupsOf } from "../groupBy.js";
import { isCalledOff } from "../match/resultEntry.js";
import { ownResultsOf, topScorerFirst } from "../standings/standings.js";
import { computeTable } from "../standings/table.js";
import { firstYearOf } from "../time.js";
import { ratioOf, sumOf } from "./arithmetic.js";
import { goalBandsOf } from "./goalBands.js";
import { playersOfSquads, squadOf } from "./squads.js";

const RECENT_MATCHES = 5;

/** The competitions of a team's matches: the newest season first, and in it the longest first. */
export function competitionsOf(matches) {
  const startYearOf = ([match]) => firstYearOf(match.competition.season);
  return groupsOf(matches, ({ competition }) => competition.id)
    .sort(
      (first, second) => startYearOf(second) - startYearOf(first) || second.length - first.length,
    )
    .map((group) => group.at(-1).competition);
}

/** The match that a team is playing or plays next, in any competition, or null. */
export function nextMatchOf(matches, today) {
  const isAhead = ({ status, day }) =>
    status === "live" || (status === "scheduled" && day >= today);
  return matches.find((match) => isAhead(match) && !isCalledOff(match)) ?? null;
}

function scorersAmong(players) {
  return players
    .map(({ playerId, name, figures: { goals, penalties } }) => {
      return { playerId, name, goals, penalties };
    })
    .filter(({ goals }) => goals > 0)
    .sort(topScorerFirst);
}

// An awarded result has no minutes, and the goals that it replaced no longer count for the team.
function goalTimingOf(matches) {
  const performances = matches
    .filter(({ result }) => !result.isAwarded)
    .map(({ performance }) => performance);
  return {
    scored: goalBandsOf(performances.flatMap(({ scoredAt }) => scoredAt)),
    conceded: goalBandsOf(performances.flatMap(({ concededAt }) => concededAt)),
    awardedMatches: matches.length - performances.length,
  };
}

function matchdaysWith(results) {
  const matchdays = new Set(results.map(({ matchday }) => matchday));
  return [...matchdays].sort((first, second) => first - second);
}

// A result alone says nothing of cards, so they are counted only where there is a line-up.
function disciplineOf(matches) {
  const recorded = matches.map(({ performance }) => performance).filter((one) => one.hasLineup);
  const totalOf = (card) => (recorded.length === 0 ? null : sumOf(recorded, (one) => one[card]));
  return { matchesWithLineup: recorded.length, yellows: totalOf("yellows"), reds: totalOf("reds") };
}

/** A team's row of a table, with what else the matches behind that row tell. */
function teamRecordOf(row, matches) {
  const { position, points, played, won, drawn, lost, gf, ga } = row;
  return {
    position,
    points,
    played,
    won,
    drawn,
    lost,
    gf,
    ga,
    scoredPerMatch: ratioOf(gf, played),
    concededPerMatch: ratioOf(ga, played),
    cleanSheets: matches.filter(({ result }) => result.ga === 0).length,
    scoreless: matches.filter(({ result }) => result.gf === 0).length,
    ...disciplineOf(matches),
  };
}

/** What some of a team's finished matches add up to. */
export function totalsOf(matches) {
  const results = matches.map(({ result }) => result);
  const countOf = (wanted) => results.filter(({ outcome }) => outcome === wanted).length;
  return {
    played: results.length,
    won: countOf("won"),
    drawn: countOf("drawn"),
    lost: countOf("lost"),
    gf: sumOf(results, ({ gf }) => gf),
    ga: sumOf(results, ({ ga }) => ga),
  };
}

/** What a team did in each stage in which it has a result. */
function stageRecordsOf(matches) {
  const inStages = matches.filter(({ stage }) => stage);
  return groupsOf(inStages, ({ stage }) => stage.id).map((stageMatches) => {
    const { id, name } = stageMatches.at(-1).stage;
    return { id, name, ...totalsOf(stageMatches) };
  });
}

/**
 * A team's season in one competition. `matches` are its matches there, oldest first, `ledger` is
 * the competition's, and `teamStats` has the team's performance in each finished match. The team's
 * figures follow the table; its scorers keep what they did on the pitch. In a cup they
 * cover all of its stages.
 */
export function teamSeasonOf(teamId, { matches, ledger, teamStats }) {
  const { rules } = ledger;
  const allResults = ownResultsOf(ledger);
  const exclusionOf = (id) => rules.exclusions.find((exclusion) => exclusion.teamId === id);
  const isVoid = ({ opponent, stage, voidReason }) =>
    Boolean(stage ? voidReason : (exclusionOf(teamId) ?? exclusionOf(opponent.id)));

  const isRanked = hasLeague(rules) && !exclusionOf(teamId);

  const listed = matches.map((match) => ({ ...match, isVoid: isVoid(match) }));
  const results = listed.filter(({ result }) => result !== null);
  const counted = results.filter((match) => !match.isVoid);
  const detailed = counted
    .filter(({ stage }) => !stage?.followsLeague)
    .map((match) => ({ ...match, performance: teamStats.matches[match.matchId] }));
  const players = playersOfSquads({ [teamId]: squadOf(teamStats) });

  function rowOf(tableOptions) {
    const row = computeTable(rules, allResults, tableOptions).find((one) => one.teamId === teamId);
    return hasLeague(rules) ? row : { ...row, position: null, points: null };
  }

  function recordOn(side) {
    const sideMatches = detailed.filter((match) => side === null || match.side === side);
    return teamRecordOf(rowOf({ side }), sideMatches);
  }

  function standingAt(matchday) {
    const { position, points } = rowOf({ matchday });
    return { matchday, position, points };
  }

  return {
    teamCount: Object.keys(rules.teams).filter((id) => !exclusionOf(id)).length,
    exclusion: exclusionOf(teamId)?.reason ?? null,
    penalties: rules.penalties.filter((penalty) => penalty.teamId === teamId),
    records: { overall: recordOn(null), home: recordOn("home"), away: recordOn("away") },
    hasTable: hasLeague(rules),
    positions: isRanked ? matchdaysWith(allResults).map(standingAt) : [],
    stages: stageRecordsOf(counted),
    goalTiming: goalTimingOf(detailed),
    players: players.map(({ playerId, name, position, birthYear, figures }) => {
      return { id: playerId, name, position, birthYear, figures };
    }),
    scorers: scorersAmong(players),
    lastFive: counted.slice(-RECENT_MATCHES),
    results,
    fixtures: listed.filter(({ result }) => result === null),
  };
}
