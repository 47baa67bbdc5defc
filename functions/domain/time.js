import { DateTime } from "luxon";

export const ITALY = "Europe/Rome";
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** An instant (milliseconds since 1970) on the Italian clock, whatever the machine's zone. */
export function inItaly(instant) {
  return DateTime.fromMillis(instant, { zone: ITALY });
}

/** The Italian day of an instant, as "2026-10-18". */
export function dayOf(instant) {
  return inItaly(instant).toISODate();
}

/** The Italian time of an instant, as "11:00". */
export function timeOf(instant) {
  return inItaly(instant).toISOTime().slice(0, 5);
}

// Whole days need no time zone, and Date counts them many times faster than luxon.
export function addDays(day, days) {
  return new Date(Date.parse(day) + days * DAY).toJSON()?.slice(0, 10) ?? null;
}

export function daysBetween(earlier, later) {
  return (Date.parse(later) - Date.parse(earlier)) / DAY;
}

export function mondayOf(day) {
  const daysSinceMonday = (new Date(day).getUTCDay() + 6) % 7;
  return addDays(day, -daysSinceMonday);
}

/** A kick-off with no time yet sorts after the rest of its day. */
export function kickoffOf(day, time) {
  return DateTime.fromISO(`${day}T${time ?? "23:59"}`, { zone: ITALY }).toMillis();
}

export function seasonStartingIn(year) {
  return `${year}/${String(year + 1).slice(2)}`;
}

/** 2026 for "2026/27". */
export function firstYearOf(season) {
  return parseInt(season, 10);
}

/** The federation's season runs from 1 July to 30 June. */
export function seasonOf(instant) {
  const { year, month } = inItaly(instant);
  return seasonStartingIn(month >= 7 ? year : year - 1);
}
