import { wordsOf } from "../../../functions/domain/search.js";
import { splitTeamName } from "../../../functions/domain/teams/team.js";
import { colors } from "../../theme/tokens.js";

const SHIELD_COLORS = [colors.cyan, colors.green, colors.amber, colors.red, colors.blue];

// A legal form, a founding year or a preposition tells no club from another.
const COMMON_WORD =
  /^(.|\d+|asd|ssd|usd|ac|as|fc|ss|us|unione|societa|associazione|sportiva|di|del|dei|della)$/;

/** "A.S.D. Città di Portalba" gives "CP", and "Rivabella 1921" gives "RI". */
export function shieldInitialsOf(name) {
  const words = wordsOf(splitTeamName(name).clubName);
  const [first = words.join(""), second] = words.filter((word) => !COMMON_WORD.test(word));
  return (second ? first[0] + second[0] : first.slice(0, 2)).toUpperCase();
}

/** All the sides of a club share its name, and so its colour. */
export function shieldColorOf(name) {
  const sum = [...splitTeamName(name).clubName].reduce(
    (total, letter) => total + letter.codePointAt(0),
    0,
  );
  return SHIELD_COLORS[sum % SHIELD_COLORS.length];
}
