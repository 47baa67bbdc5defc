import { ratioOf, sumOf } from "./arithmetic.js";

// A result alone says nothing of cards, so they are counted only where there is a line-up.
function disciplineOf(matches) {
  const recorded = matches.map(({ performance }) => performance).filter((one) => one.hasLineup);
  const totalOf = (card) => (recorded.length === 0 ? null : sumOf(recorded, (one) => one[card]));
  return { matchesWithLineup: recorded.length, yellows: totalOf("yellows"), reds: totalOf("reds") };
}

/** A team's row of a table, with what else the matches behind that row tell. */
export function teamRecordOf(row, matches) {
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
