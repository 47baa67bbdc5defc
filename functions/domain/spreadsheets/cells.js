import { invalidInput } from "../refusal.js";

const MAX_QUOTE_LENGTH = 40;
// Far longer than any field may be, so nothing that is cut is ever stored.
const MAX_CELL_LENGTH = 500;

/** Cells that people fill in to say that there is nothing to say. */
export function isBlank(text) {
  return /^([-–—/?\s]*|n\.?\s?[da]\.?|n\/[da]|da (def(inire|\.)?|stabilire|confermare|destinar(e|si))|tb[ad]|null)$/i.test(
    text,
  );
}

export function isTotal(text) {
  return /^(total[ei]\b|total:?$)/i.test(text);
}

/** The start of a text, cut between whole characters: an emoji takes several places in a string. */
export function shortened(text, maxLength) {
  if (text.length <= maxLength) return text;
  const firstLeftOut = new Intl.Segmenter().segment(text).containing(maxLength);
  return text.slice(0, firstLeftOut.index);
}

export function wrongCell(label, text, cause) {
  return invalidInput(`${label} «${shortened(text, MAX_QUOTE_LENGTH)}»: ${cause}.`);
}

export function requireFilled(text, what) {
  if (isBlank(text)) throw invalidInput(`Manca ${what}.`);
}

/** A number here has slipped from another column, and "#RIF!" is a formula that failed. */
export function requireName(label, text) {
  if (!/\p{L}/u.test(text) || text.startsWith("#")) throw wrongCell(label, text, "non è un nome");
}

/** One line of plain text, without what spreadsheets add to keep a value from being converted. */
export function cleanCell(text) {
  return shortened(text.trim(), MAX_CELL_LENGTH)
    .normalize("NFC")
    .replace(/[\u200b\u200e\u200f\ufeff]/g, "")
    .replace(/[’‘`´]/g, "'")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim()
    .replace(/^=?"([^"]*)"$/, "$1")
    .replace(/^'(?=\d)/, "");
}

/** The words of a text, for writing a long list of them on a few lines. */
export function listOf(text) {
  return text.trim().split(/\s+/);
}

/** A test of a column: whether more than half of its different values pass `isLike`. */
export function mostly(isLike) {
  return ({ values }) => values.filter((value) => isLike(value)).length > values.length / 2;
}
