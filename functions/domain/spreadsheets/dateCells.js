import { DateTime } from "luxon";
import { addDays, firstYearOf, ITALY } from "../time.js";
import { isBlank, requireFilled, wrongCell } from "./cells.js";

const MONTH_STARTS = [
  "gen|jan",
  "feb",
  "mar",
  "apr",
  "mag|may",
  "giu|jun",
  "lug|jul",
  "ago|aug",
  "set|sep",
  "ott|oct",
  "nov",
  "dic|dec",
].map((starts) => new RegExp(`^(${starts})`));

const WEEKDAY =
  /^(lun|mar|mer|gio|ven|sab|dom|mon|tue|wed|thu|fri|sat|sun)[a-zì']*[.,]* (?=\d+\D+\w+\D+\d)/;
const WEEKDAY_AFTER = /(?<=\d[-/.]\d{2,4}) \(?(lun|mar|mer|gio|ven|sab|dom)[a-zì']*\.?\)?/;
const TIME_AFTER_DATE =
  /^(.*\d{2})(?:t|,? (?:- |ore )?)(\d{1,2}[:.]\d\d(?:[:.]\d\d)?(?: ?[ap]m)?)$/;
const INSTANT = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:?\d\d)$/;
const YEAR_FIRST = /^(?<year>\d{4})(?:[-/.](?<month>\d\d?)[-/.](?<day>\d\d?))$/;
const DIGITS_ONLY = /^(?<year>(?:19|20)\d\d)(?<month>\d\d)(?<day>\d\d)$/;
const DAY_FIRST = /^(?<day>\d\d?)°?[-/. ]+(?<month>\d\d?|[a-z]+)[-/., ]+'?(?<year>\d{4}|\d\d)$/;
const MONTH_NAME_FIRST = /^(?<month>[a-z]+)\.? (?<day>\d\d?),? (?<year>\d{4})$/;
const DATE_SPELLINGS = [DAY_FIRST, YEAR_FIRST, DIGITS_ONLY, MONTH_NAME_FIRST];
const WITHOUT_YEAR =
  /^(?:\p{L}+['.,]* )?\d\d?(?:\/(\d\d?)|°?[-/ ](\p{L}{3,}))(?=$|,? (?:ore )?\d\d?[:.]\d\d$)/iu;
const FIRST_MONTH_OF_SEASON = 7;

const TIME = /^(?:ore |h\.? ?)?(\d\d?)(?:[:.,h] ?(\d\d|[03])(?:[:.]\d\d)?)? ?([ap]m)?$/;
const END_TIME = / ?[-–] ?\d\d?[:.]\d\d$/;
const EXCEL_DAY_ZERO = "1899-12-30";

function monthNumberOf(month) {
  return Number(month) || MONTH_STARTS.findIndex((start) => start.test(month)) + 1;
}

// Nobody who plays was born before 1940, so a short year from 40 up is of the last century.
function fullYearOf(year) {
  if (year.length === 4) return Number(year);
  return Number(year) + (Number(year) < 40 ? 2000 : 1900);
}

/** A program writes a kick-off with its time zone, and a day with no time as its own midnight. */
function onItalianClock(text) {
  if (!INSTANT.test(text)) return text;
  if (text.includes("T00:00")) return text.split("T")[0];
  return DateTime.fromISO(text, { zone: ITALY }).toFormat("yyyy-MM-dd HH:mm");
}

function splitDate(text) {
  const plainText = onItalianClock(text)
    .toLowerCase()
    .replace(WEEKDAY, "")
    .replace(WEEKDAY_AFTER, "");
  const [, dateText = plainText, timeText = ""] = plainText.match(TIME_AFTER_DATE) ?? [];
  const parts = DATE_SPELLINGS.find((spelling) => spelling.test(dateText))?.exec(dateText).groups;
  return { parts, timeText };
}

/** Whether a text is written as a date. "15.30.00" is not. */
export function isDate(text) {
  const { parts } = splitDate(text);
  const month = parts ? monthNumberOf(parts.month) : 0;
  return month >= 1 && month <= MONTH_STARTS.length;
}

/** A date such as "20/09" or "dom 20 set" with its year in a `season`. Any other text as it is. */
export function withYearOf(season, text) {
  return text.replace(WITHOUT_YEAR, (found, number, name) => {
    const isInFirstYear = monthNumberOf(number ?? name.toLowerCase()) >= FIRST_MONTH_OF_SEASON;
    return `${found} ${firstYearOf(season) + (isInFirstYear ? 0 : 1)}`;
  });
}

/** `{ day, time }` from a date as Italians write it, day first. `time` is null unless it follows. */
export function readDate(text, label = "Data") {
  requireFilled(text, "la data");
  // A date cell that lost its format shows Excel's count of days.
  if (/^\d{5}$/.test(text)) return { day: addDays(EXCEL_DAY_ZERO, Number(text)), time: null };

  const { parts, timeText } = splitDate(text);
  if (!parts) throw wrongCell(label, text, "scrivi giorno, mese e anno, come 20/09/2026");

  const date = DateTime.utc(fullYearOf(parts.year), monthNumberOf(parts.month), Number(parts.day));
  if (!date.isValid)
    throw wrongCell(label, text, "questa data non esiste (prima il giorno, poi il mese)");
  return { day: date.toISODate(), time: readTime(timeText) };
}

/** "15:30", or null when there is none yet. Excel shortens 15,30 to 15,3, and shows none as 00:00. */
export function readTime(text) {
  if (isBlank(text)) return null;

  const [, hourText, minuteText = "", halfOfDay] =
    text.toLowerCase().replace(END_TIME, "").match(TIME) ?? [];
  const minutes = minuteText.padEnd(2, "0");
  const afternoonHours = halfOfDay === "pm" ? 12 : 0;
  const hour = halfOfDay ? (Number(hourText) % 12) + afternoonHours : Number(hourText);
  if (!hourText || hour > 23 || Number(minutes) > 59)
    throw wrongCell("Ora", text, "scrivila come 15:30");
  if (hour === 0 && minutes !== "00") throw wrongCell("Ora", text, "non è l'orario di una partita");
  return hour === 0 ? null : `${String(hour).padStart(2, "0")}:${minutes}`;
}
