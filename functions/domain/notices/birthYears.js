import { fitsScope, scopeOf } from "../competitions/scope.js";
import { firstYearOf, seasonOf } from "../time.js";
import { namesOnlyCompetition } from "./messageText.js";
import { isNameLike } from "./pairs.js";
import { isFiller, isYear } from "./words.js";

const YOUNGEST_AGE = 5;
const OLDEST_AGE = 21;

/** The category of those born in a year, as a message of that `day` would write it. Or null. */
function categoryBornIn(year, day) {
  const age = firstYearOf(seasonOf(Date.parse(day))) + 1 - Number(year);
  if (age < YOUNGEST_AGE || age > OLDEST_AGE) return null;
  if (age <= 11) return "pulcini";
  if (age <= 13) return "esordienti";
  // The Juniores are two years' players.
  return age === 18 ? "u18 u19" : `u${age}`;
}

/** A heading such as "Classe 2012" with its category in place of the year. Other text as it is. */
export function withYearAsCategory(text, day) {
  const heading = text.replace(/\b20\d\d\b/g, (year) => categoryBornIn(year, day) ?? year);
  return heading !== text && namesOnlyCompetition(heading) ? heading : text;
}

/** The mentioned names that have a year just where the text has it, as in "Alba Calcio 2012". */
function namesHolding(at, { tokens, mentions }) {
  const holdsYear = ({ name, from, to }) => {
    const position = name.words.findIndex(({ word }) => word === tokens[at].word);
    if (position === 0) return at === from || at === from - 1;
    return position > 0 && at > from && tokens.slice(to, at).every(isFiller);
  };
  return mentions.filter(holdsYear).map(({ name }) => name);
}

/**
 * The years of a text that may stand for a category, each with that `scope`. One is not `isClear`
 * where it may be a scorer's, as in "2-1 Rossi (2008)", or that of another match in the line.
 */
export function birthYearsIn({ scanned, pairings }, day) {
  const { tokens } = scanned;
  return tokens.flatMap((token, at) => {
    const category = isYear(token) && categoryBornIn(token.word, day);
    if (!category) return [];
    const isClear =
      pairings.length > 1
        ? token.start < pairings[0].start
        : !tokens.slice(pairings[0]?.to ?? 0, at).some(isNameLike);
    const names = namesHolding(at, scanned);
    return { text: token.word, scope: scopeOf(category), names, isClear };
  });
}

/** Whether a year is that of a fixture's category, or only a part of the name of one of its clubs. */
export function fitsBirthYear({ home, away, scope }, year) {
  const isInName = [...home.names, ...away.names].some((name) => year.names.includes(name));
  return isInName || fitsScope(scope, year.scope);
}
