import { hasLeague } from "../competitions/competition.js";
import { ownResultsOf } from "../standings/standings.js";
import { isGapTooWide, placesOf, rowAt } from "./places.js";

const isLeaguePlace = ({ type, groupId }) => type === "place" && groupId === null;

function tiesOf(round, table) {
  return round.ties
    .filter(({ sides }) => sides.every(isLeaguePlace))
    .map(({ sides }) => sides.map(({ place }) => rowAt(table, place)))
    .filter((rows) => !rows.includes(null))
    .map((rows) => {
      const [better, worse] = rows.sort((first, second) => first.position - second.position);
      const gap = better.points - worse.points;
      const sides = [better, worse].map(({ teamId, position }) => ({ teamId, place: position }));
      return { sides, gap, isCancelled: isGapTooWide(round, gap) };
    });
}

/**
 * The ties that a league's table would give if it ended today, by stage, with the better-placed
 * side first. There are none before mid-season, nor once the league is over.
 */
export function forecastOf(ledger) {
  const { rules, plan } = ledger;
  if (!hasLeague(rules)) return [];
  const table = placesOf(rules, ownResultsOf(ledger), plan.league);
  if (table.isOver || table.missingResults > table.dueResults / 2) return [];

  return plan.stages
    .filter(({ kind }) => kind === "knockOut")
    .map(({ id, name, zone, rounds }) => {
      return { id, name, zone, ties: rounds.flatMap((round) => tiesOf(round, table)) };
    })
    .filter(({ ties }) => ties.length > 0);
}
