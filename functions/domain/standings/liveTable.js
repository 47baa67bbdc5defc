import { isSameFixture } from "../competitions/schedule.js";
import { sideOf } from "../match/sides.js";
import { resultFor } from "./result.js";
import { computeTable } from "./table.js";

/**
 * The table if the live matches ended now. A row also has the `placesGained` by that, and the
 * `liveResult` of a team that is playing.
 */
export function computeLiveTable(rules, results, liveMatches) {
  // The two lists arrive apart, so a match that has ended can be in both.
  const hasEnded = (match) => results.some((result) => isSameFixture(result, match));
  const counted = liveMatches.filter(
    (match) => !match.stage && !match.voidReason && !hasEnded(match),
  );
  const rows = computeTable(rules, [...results, ...counted]);
  // Before the first result, places are only alphabetical.
  const rowsBefore = results.length > 0 ? computeTable(rules, results) : rows;

  return rows.map((row) => {
    const before = rowsBefore.find(({ teamId }) => teamId === row.teamId);
    const match = counted.find(({ teamIds }) => teamIds.includes(row.teamId));
    return {
      ...row,
      placesGained: before.position - row.position,
      liveResult: match ? resultFor(sideOf(match, row.teamId), match) : null,
    };
  });
}
