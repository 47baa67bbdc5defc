import { DateTime } from "luxon";

// Written out, since the phones' JavaScript engine has only part of Intl.
const WEEKDAYS = ["lunedì", "martedì", "mercoledì", "giovedì", "venerdì", "sabato", "domenica"];
const MONTHS = [
  "gennaio",
  "febbraio",
  "marzo",
  "aprile",
  "maggio",
  "giugno",
  "luglio",
  "agosto",
  "settembre",
  "ottobre",
  "novembre",
  "dicembre",
];

/** The Italian words and numbers of a day given as "2026-10-18". */
export function partsOfDay(isoDay) {
  const { weekday, day, month, year } = DateTime.fromISO(isoDay, { zone: "utc" });
  return { weekday: WEEKDAYS[weekday - 1], day, month: MONTHS[month - 1], year };
}

/** "domenica 18 ottobre 2026" */
export function formatLongDay(isoDay) {
  const { weekday, day, month, year } = partsOfDay(isoDay);
  return `${weekday} ${day} ${month} ${year}`;
}

/** "dom 18 ott" */
export function formatBriefDay(isoDay) {
  const { weekday, day, month } = partsOfDay(isoDay);
  return `${weekday.slice(0, 3)} ${day} ${month.slice(0, 3)}`;
}

/** "dom 18 ott 2026": in words, so that a day and a month that were swapped are noticed. */
export function spelledOut(isoDay) {
  return `${formatBriefDay(isoDay)} ${isoDay.slice(0, 4)}`;
}

export function capitalize(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
