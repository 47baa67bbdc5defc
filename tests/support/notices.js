import { readNotice } from "../../functions/domain/notices/readNotice.js";
import { competitionsFrom, proposalsOf } from "../../scripts/noticeFormats.js";

function aCompetition(name, category, lines) {
  const matches = lines.map((line) => {
    const [id, matchday, date, home, away] = line.split(" | ");
    return { id, matchday: Number(matchday), date, time: "15:00", home, away };
  });
  return { name, category, matches };
}

/** Aurora and Borgo meet in three competitions on Sunday 15 November. */
export const SMALL_REGION = {
  today: "2026-11-17",
  competitions: [
    aCompetition("Eccellenza", "eccellenza", [
      "e1 | 3 | 2026-11-15 | Aurora Calcio | Borgo 1920",
      "e2 | 3 | 2026-11-15 | Colle - Dune | Union 91",
      "e3 | 3 | 2026-11-15 | Virtus Este | Fonte 3",
      "e4 | 3 | 2026-11-15 | Polisportiva San Gemolo Alto | Isolabella",
      "e5 | 4 | 2026-11-22 | Borgo 1920 | Colle - Dune",
      "e6 | 4 | 2026-11-22 | Union 91 | Virtus Este",
      "e7 | 1 | 2026-10-04 | Fonte 3 | Aurora Calcio",
      "e8 | 11 | 2027-03-07 | Virtus Este | Union 91",
    ]),
    aCompetition("Under 15 Regionali Girone A", "u15", [
      "r1 | 3 | 2026-11-15 | Aurora Calcio | Borgo 1920",
      "r2 | 3 | 2026-11-14 | Isolabella | Colle - Dune sq.B",
      "r3 | 5 | 2026-11-29 | Union 91 | Virtus Este",
    ]),
    aCompetition("Under 15 Provinciali Girone B", "u15", [
      "p1 | 3 | 2026-11-15 | Aurora Calcio | Borgo 1920",
      "p2 | 3 | 2026-11-15 | Real Isolabella | Lago",
      "p3 | 3 | 2026-11-15 | Fonte 3 | 4 Torri",
    ]),
  ],
};

export function proposalsFor(text, { today, competitions } = SMALL_REGION) {
  return proposalsOf(readNotice(text, { today, competitions: competitionsFrom(competitions) }));
}

/** What some lines give in the small region, as in "e2 2-1", "e2 postponed" or "doubt e1 r1". */
export function outcomeOf(...lines) {
  const wordsOf = ({ kind, match, homeScore, awayScore, date, time, venue, candidates }) =>
    ({
      result: [match, `${homeScore}-${awayScore}`, date],
      postponed: [match, kind],
      change: [match, date, time, venue],
      doubt: [kind, candidates?.join(" ")],
    })[kind];
  return proposalsFor(lines.join("\n"))
    .map((proposal) => wordsOf(proposal).filter(Boolean).join(" "))
    .join("; ");
}
