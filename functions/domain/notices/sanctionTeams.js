import { isSameRound } from "../discipline/sanction.js";
import { groupsOf } from "../groupBy.js";
import { nameKey } from "../search.js";
import { preferring } from "./fixtures.js";
import { scan } from "./mentions.js";
import { fitsHeading } from "./officialRows.js";
import { isNameLike } from "./pairs.js";

const DOUBTS = {
  unclearName: "La squadra non è scritta come la conosciamo.",
  unknownCompetition: "Non riconosciamo il campionato scritto nel titolo.",
  manyTeams: "Più di una squadra ha questo nome.",
  noMatch: "In calendario la squadra non ha una partita in quei giorni.",
};

// The federation prints 25 letters of a name.
const CUT_NAME = 24;

/** Each fixture of each team that a club's name may mean, and whether it names that team clearly. */
function appearancesOf(club, { vocabulary }) {
  const { tokens, mentions } = scan(club, vocabulary);
  return mentions.flatMap(({ name, from, to, isWhole }) => {
    const hasOtherWords = [...tokens.slice(0, from), ...tokens.slice(to)].some(isNameLike);
    const isCut = club.length >= CUT_NAME && name.key.startsWith(nameKey(club));
    const isClear = isCut || (isWhole && !hasOtherWords);
    return name.fixtures.map((fixture) => {
      const team = fixture.home.names.includes(name) ? fixture.home : fixture.away;
      return { team, fixture, isClear };
    });
  });
}

/** The match that a sanction is for: that of the heading's day, or else the team's last. */
function candidateOf(appearances, { day, latestDay }) {
  const [{ team, fixture }] = appearances;
  const days = appearances
    .filter((one) => day || one.fixture.status !== "postponed")
    .map((one) => one.fixture.day)
    .sort();
  const ownDay = days.findLast((one) => (day ? isSameRound(one, day) : one <= latestDay));
  // The later of the two days, so that the match itself never serves its ban.
  const matchDay = [ownDay, day].filter(Boolean).sort().at(-1) ?? latestDay;
  return { competition: fixture.competition, team, day: matchDay, hasMatch: Boolean(ownDay) };
}

function doubtAbout(candidates, isClear) {
  if (!isClear) return DOUBTS.unclearName;
  if (candidates.length > 1) return DOUBTS.manyTeams;
  return candidates[0].hasMatch ? null : DOUBTS.noMatch;
}

/** The `candidates` that a club's name under a heading may mean, each `{ competition, team, day }`, and a `doubt`. */
export function teamsCalled(club, { scope, day }, { index, latestDay }) {
  const inScope = appearancesOf(club, index).filter(({ fixture }) =>
    fitsHeading(fixture.scope, scope),
  );
  const named = preferring(inScope, ({ isClear }) => isClear);
  const all = groupsOf(named, ({ team }) => team).map((appearances) =>
    candidateOf(appearances, { day, latestDay }),
  );
  const candidates = preferring(all, ({ hasMatch }) => hasMatch);
  if (scope.isUnknown) return { candidates, doubt: DOUBTS.unknownCompetition };
  return { candidates, doubt: doubtAbout(candidates, named[0]?.isClear) };
}
