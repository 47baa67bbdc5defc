import { CLUB_WORDS, nameKey, wordsOf } from "../search.js";
import { SENIOR_CATEGORIES } from "./categories.js";
import { isSameSuffix, splitTeamName } from "./team.js";

const INITIAL_YEAR_OR_DI = /^([a-z]|\d{4}|di)$/;

/** The words that tell one club from another: "A.S.D. Aurora Calcio 1921" gives ["aurora"]. */
export function tellingWordsOf(name) {
  return wordsOf(name).filter(
    (word) => !CLUB_WORDS.includes(word) && !INITIAL_YEAR_OR_DI.test(word),
  );
}

/** Stored with a team, so that a query finds those that are named like it. */
export function teamLikenessKeyOf(name) {
  const { clubName } = splitTeamName(name.trim());
  return tellingWordsOf(clubName).join("") || nameKey(clubName);
}

/** Whether two teams that are named alike would be one team of one club. */
export function isSameTeamOfClub(first, second) {
  const areFirstTeams = [first, second].every(({ category }) =>
    SENIOR_CATEGORIES.includes(category),
  );
  const isSameAge = areFirstTeams || first.category === second.category;
  return isSameAge && isSameSuffix(first.suffix, second.suffix);
}

/** For two teams that are named alike. */
export function isLikelySameTeam(first, second) {
  const haveMet = first.competitionIds.some((id) => second.competitionIds.includes(id));
  return isSameTeamOfClub(first, second) && !haveMet;
}
