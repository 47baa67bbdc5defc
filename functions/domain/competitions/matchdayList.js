import { groupsOf } from "../groupBy.js";
import { packRows, unpackRows } from "../packing.js";
import { entriesIn } from "./schedule.js";

const FIELDS = ["matchday", "day", "round", "pairs"];

/**
 * A competition's schedule for phones: a row for each day of each matchday, whose `pairs` name the
 * teams by their place in `teamIds`.
 */
export function packSchedule(schedule) {
  const entries = entriesIn(schedule);
  const sidesOf = ({ homeTeamId, awayTeamId }) => [homeTeamId, awayTeamId];
  const teamIds = [...new Set(entries.flatMap(sidesOf))];
  const pairOf = (entry) => sidesOf(entry).map((teamId) => teamIds.indexOf(teamId));
  const days = groupsOf(entries, ({ matchday, day, round }) => `${matchday} ${day} ${round}`);
  const rows = days.map((ofDay) => ({ ...ofDay[0], pairs: ofDay.map(pairOf) }));
  return { teamIds, days: packRows(rows, FIELDS) };
}

/** A `scheduleEntryOf` for each match, in no order. Nothing is stored until there is one. */
export function unpackSchedule(stored) {
  if (!stored) return [];
  const { teamIds, days } = stored;
  return unpackRows(days, FIELDS).flatMap(({ pairs, ...day }) =>
    pairs.map(([home, away]) => ({ ...day, homeTeamId: teamIds[home], awayTeamId: teamIds[away] })),
  );
}
