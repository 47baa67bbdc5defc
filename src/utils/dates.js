import { DateTime } from "luxon";
import { addDays, dayOf, HOUR, MINUTE, timeOf } from "../../functions/domain/time.js";
import { countOf } from "./numbers.js";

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

export function today() {
  return dayOf(Date.now());
}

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

/** "oggi", "domani", "ieri", "dom 18 ott", or "18 ott 2024" in another year. */
export function formatShortDay(isoDay, currentDay) {
  if (isoDay === currentDay) return "oggi";
  if (isoDay === addDays(currentDay, 1)) return "domani";
  if (isoDay === addDays(currentDay, -1)) return "ieri";

  const { weekday, day, month, year } = partsOfDay(isoDay);
  if (year !== partsOfDay(currentDay).year) return `${day} ${month.slice(0, 3)} ${year}`;
  return `${weekday.slice(0, 3)} ${day} ${month.slice(0, 3)}`;
}

/** "poco fa", "5 minuti fa", "ieri alle 15:30" */
export function formatAge(instant, now) {
  const age = now - instant;
  if (age < MINUTE) return "poco fa";
  if (age < HOUR) return `${countOf(Math.floor(age / MINUTE), "minuto", "minuti")} fa`;
  return `${formatShortDay(dayOf(instant), dayOf(now))} alle ${timeOf(instant)}`;
}

export function capitalize(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
