import { namesCompetition, scopeOf } from "../competitions/scope.js";
import { isDate } from "./dateCells.js";
import { isHalf, spellsRound } from "./roundCells.js";

// A caption is a line between the rows, such as "Under 15 girone B" or "3ª giornata - 4/10/2026".
// What it says stands in for the blank cells of the rows below it.

const DATE = /\d{4}-\d\d-\d\d|\d\d?[-/.] ?\d\d?[-/.]\d{2,4}|\d\d? [a-z]{3,9} \d{4}/gi;
const BEFORE_DATE = /\b(del|lun|mar|mer|gio|ven|sab|dom)(\p{L}*d[iì]'?|ato|enica)?\.? ?$/iu;
const SEPARATOR = / [-–] |[,;:()|]/;
const HALF = /\b(girone )?(di |d')?(andata|ritorno)\b/gi;
const GIRONE = /\b(?:gir(?:one\b|\.)|gruppo\b)[ :"“]*([\p{L}\d]+)/iu;
const MAX_CAPTION_LENGTH = 200;

function datesIn(text) {
  return (text.match(DATE) ?? []).filter(isDate);
}

/** The parts of a text besides its dates. */
function phrasesOf(text) {
  return text
    .split(DATE)
    .flatMap((part) => part.replace(BEFORE_DATE, "").replace(BEFORE_DATE, "").split(SEPARATOR))
    .map((phrase) => phrase.trim())
    .filter((phrase) => /[\p{L}\d]/u.test(phrase));
}

/** Whether a few cells, such as "1ª giornata" and its date, are a caption and no row. */
export function isSpreadCaption(cells) {
  const text = cells.join(";");
  if (text.length > MAX_CAPTION_LENGTH) return false;
  const phrases = phrasesOf(text);
  return phrases.length > 0 && (phrases.every(spellsRound) || spellsRound(phrases.join(" ")));
}

/** After some rows a new title starts afresh. One that is repeated, as on each page, does not. */
export function afterTitle(above, text) {
  const title = phrasesOf(text.slice(0, MAX_CAPTION_LENGTH))
    .filter((phrase) => !spellsRound(phrase))
    .join(" ")
    .replace(HALF, "");
  const [, girone = ""] = title.match(GIRONE) ?? [];
  const isTitle = namesCompetition(scopeOf(title));
  if (!isTitle && !girone) return above;

  const next = { title: isTitle ? title.replace(GIRONE, "").trim() : above.title, girone };
  if (!above.hasRows) return { ...above, ...next, girone: girone || above.girone };
  return next.title === above.title && (!girone || girone === above.girone) ? above : next;
}

/** The cells that a calendar's caption gives to the rows below it. */
export function afterCalendarCaption(above, text) {
  if (text.length > MAX_CAPTION_LENGTH) return above;
  const phrases = phrasesOf(text);
  const matchday = [phrases.join(" "), ...phrases].find(
    (part) => spellsRound(part) && !isHalf(part),
  );
  const halves = text.match(HALF) ?? [];
  const isOfHalf = (phrase) => spellsRound(phrase) || phrase.endsWith(halves[0]);
  const [day = "", returnDay = ""] = datesIn(text);
  const hasBothHalves = halves.length > 1;

  return {
    ...afterTitle(above, text),
    ...(halves.length === 1 && phrases.some(isOfHalf) && { half: halves[0] }),
    ...(phrases.length === 0 && day && { day }),
    ...(matchday && {
      matchday: hasBothHalves ? matchday.replace(HALF, "") : matchday,
      day,
      returnDay: hasBothHalves ? returnDay : "",
    }),
  };
}
