import {
  capitalize,
  formatBriefDay,
  formatLongDay,
  partsOfDay,
} from "../../functions/domain/dayLabels.js";
import { addDays, dayOf, HOUR, MINUTE, timeOf } from "../../functions/domain/time.js";
import { countOf } from "./numbers.js";

export { capitalize, formatBriefDay, formatLongDay, partsOfDay };

export function today() {
  return dayOf(Date.now());
}

/** "oggi", "domani", "ieri", "dom 18 ott", or "18 ott 2024" in another year. */
export function formatShortDay(isoDay, currentDay) {
  if (isoDay === currentDay) return "oggi";
  if (isoDay === addDays(currentDay, 1)) return "domani";
  if (isoDay === addDays(currentDay, -1)) return "ieri";

  const { day, month, year } = partsOfDay(isoDay);
  if (year !== partsOfDay(currentDay).year) return `${day} ${month.slice(0, 3)} ${year}`;
  return formatBriefDay(isoDay);
}

/** "poco fa", "5 minuti fa", "ieri alle 15:30" */
export function formatAge(instant, now) {
  const age = now - instant;
  if (age < MINUTE) return "poco fa";
  if (age < HOUR) return `${countOf(Math.floor(age / MINUTE), "minuto", "minuti")} fa`;
  return `${formatShortDay(dayOf(instant), dayOf(now))} alle ${timeOf(instant)}`;
}
