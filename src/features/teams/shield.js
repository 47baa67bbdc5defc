import { colors } from "../../theme/tokens.js";

const SHIELD_COLORS = [colors.cyan, colors.green, colors.amber, colors.red, colors.blue];

// "A.S.D." or a founding year is shared by many clubs, so it tells none of them apart.
const COMMON_WORD = /\.|^\d+$|^(ASD|SSD|USD|AC|AS|FC|SS|US)$/;

export function shieldInitialsOf(name) {
  const words = name.trim().toUpperCase().split(/\s+/);
  const tellingWords = words.filter((word) => !COMMON_WORD.test(word));
  const [first, second] = (tellingWords.length > 0 ? tellingWords : words).map((word) => [...word]);
  return second ? first[0] + second[0] : first.slice(0, 2).join("");
}

/** All the sides of a club share its name, and so its colour. */
export function shieldColorOf(name) {
  const sum = [...name].reduce((total, letter) => total + letter.codePointAt(0), 0);
  return SHIELD_COLORS[sum % SHIELD_COLORS.length];
}
