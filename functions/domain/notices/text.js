import { DateTime } from "luxon";
import { daysBetween } from "../time.js";

const HALF_YEAR_DAYS = 182;
const MONTHS = "gen feb mar apr mag giu lug ago set ott nov dic".split(" ");
const MONTH_NAME =
  "gennaio|febbraio|marzo|aprile|maggio|giugno|luglio|agosto|settembre|ottobre|novembre|dicembre";

// The federation pads its dates with spaces, as in "17/ 1/2027".
export const DATE = new RegExp(
  `(?<![\\d/])(\\d\\d?)(?:[/.-] ?(\\d\\d?)[/.-](20\\d\\d|\\d\\d)|°? (${MONTH_NAME}) (20\\d\\d))(?!\\d)`,
  "gi",
);
export const TIME = /(?<![\d/:]|\d\.)([01]?\d|2[0-3])[:.,]([0-5]\d)(?::00)?(?![\d/]|\.\d)/g;

// "Via 4 Novembre" and "Via Roma 12/1" are no days, so one must be announced or have a time.
const DAY_ANNOUNCED = "(?<=\\b(?:sabato|domenica|[a-z]+[el]d[iì]'?|il|al|gar[ae] del) )";
const DAY_AND_MONTH = new RegExp(
  `${DAY_ANNOUNCED}\\d\\d?(?:/\\d\\d?|°? (?:${MONTH_NAME}))(?![\\d/]| 20\\d\\d)|(?<![\\d/])\\d\\d/\\d\\d(?= (?:alle )?ore \\d)`,
  "gi",
);

// What `blanked` leaves where a date or a time was.
export const BLANKS = / {5,}/;

/** The lines of a text as `{ row, text }`, with one kind of space, dash and apostrophe. */
export function linesOf(text) {
  return text
    .normalize("NFC")
    .replace(/\p{Cf}|\p{Variation_Selector}|\p{Enclosing_Mark}/gu, "")
    .replace(/[‐-―−]/g, "-")
    .replace(/[‘’`´′]/g, "'")
    .split(/\r\n|[\n\r\f\u2028]/)
    .map((line, index) => ({ row: index + 1, text: line.replace(/\s+/g, " ").trim() }));
}

/** "2027-01-17", or null if there is no such day. The year may have two digits. */
export function dayFrom(day, month, year) {
  return DateTime.utc(2000 + (Number(year) % 100), Number(month), Number(day)).toISODate();
}

/** Each date of a text as `{ day, index }`. The day of an impossible date is null. */
export function datesIn(text) {
  return [...text.matchAll(DATE)].map((found) => {
    const [, day, month, year, monthName, yearAfterName] = found;
    const monthNumber = month ?? MONTHS.indexOf(monthName.slice(0, 3).toLowerCase()) + 1;
    return { day: dayFrom(day, monthNumber, year ?? yearAfterName), index: found.index };
  });
}

/** A text in which a day such as "sabato 23/01" has the year that puts it nearest to `today`. */
export function withYears(text, today) {
  const thisYear = Number(today.slice(0, 4));
  const isNear = (date) => Math.abs(daysBetween(datesIn(date)[0]?.day, today)) <= HALF_YEAR_DAYS;
  return text.replace(DAY_AND_MONTH, (found) => {
    const separator = found.includes("/") ? "/" : " ";
    const dates = [thisYear, thisYear + 1, thisYear - 1].map((year) => found + separator + year);
    return dates.find(isNear) ?? found;
  });
}

/** Each time of a text as `{ time, index }`. */
export function timesIn(text) {
  return [...blanked(text, DATE).matchAll(TIME)].map((found) => ({
    time: `${found[1].padStart(2, "0")}:${found[2]}`,
    index: found.index,
  }));
}

/** A text with spaces in place of what a global pattern finds. All else keeps its position. */
export function blanked(text, pattern) {
  return text.replace(pattern, (found) => " ".repeat(found.length));
}
