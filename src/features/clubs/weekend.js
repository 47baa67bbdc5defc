import { addDays, mondayOf } from "../../../functions/domain/time.js";

/** The Saturday of the weekend that is news on a day: the last one until Tuesday, then the next. */
export function saturdayFor(day) {
  return addDays(mondayOf(addDays(day, -2)), 5);
}

/** A weekend takes in the midweek matches around it, from Wednesday to Tuesday. */
export function daysAround(saturday) {
  return { firstDay: addDays(saturday, -3), lastDay: addDays(saturday, 3) };
}
