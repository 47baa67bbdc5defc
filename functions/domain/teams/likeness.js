import { nameKey, wordsOf } from "../search.js";
import { SENIOR_CATEGORIES } from "./categories.js";
import { isSameSuffix, splitTeamName } from "./team.js";

const FILLER_WORDS =
  /^([a-z]|\d{4}|asd|ssd|usd|acd|fcd|gsd|ac|as|fc|gs|ss|us|srl|arl|pol|polisportiva|calcio|di)$/;

/** The words that tell one club from another: "A.S.D. Aurora Calcio 1921" gives ["aurora"]. */
export function tellingWordsOf(name) {
  return wordsOf(name).filter((word) => !FILLER_WORDS.test(word));
}

/** Stored with a team, so that a query finds those that are named like it. */
export function teamLikenessKeyOf(name) {
  const { clubName } = splitTeamName(name.trim());
  return tellingWordsOf(clubName).join("") || nameKey(clubName);
}

/** Whether two teams that are named alike would be one side of one club. */
export function isSameSide(first, second) {
  const areFirstTeams = [first, second].every(({ category }) =>
    SENIOR_CATEGORIES.includes(category),
  );
  const isSameAge = areFirstTeams || first.category === second.category;
  return isSameAge && isSameSuffix(first.suffix, second.suffix);
}

/** For two teams that are named alike. */
export function isLikelySameTeam(first, second) {
  const haveMet = first.competitionIds.some((id) => second.competitionIds.includes(id));
  return isSameSide(first, second) && !haveMet;
}
