import { partsOfDay } from "../dayLabels.js";
import { addDays, kickoffOf } from "../time.js";
import { isSameWhen, placeNameOf } from "./move.js";

// A weekday alone is clear only within a week. Never "oggi": an alert may be read the day after.
function dayPhraseOf(isoDay, today) {
  const { weekday, day, month } = partsOfDay(isoDay);
  return isoDay >= today && isoDay <= addDays(today, 6) ? weekday : `${weekday} ${day} ${month}`;
}

function whenPhraseOf({ day, time }, today) {
  return dayPhraseOf(day, today) + (time ? ` alle ${time}` : "");
}

function describeWhen(from, match, today) {
  const was = whenPhraseOf(from, today);
  const is = whenPhraseOf(match, today);
  const isSameDay = from.day === match.day;

  if (match.status === "postponed") return `Rinviata a data da destinarsi (era ${was})`;
  if (match.status === "suspended") return `Riprende ${is}`;
  if (from.status === "suspended") return `Si rigioca ${is}`;
  if (from.status === "postponed") {
    return isSameDay ? `Rinvio annullato: si gioca ${is}` : `Si recupera ${is} (era ${was})`;
  }
  if (isSameDay && !from.time) return `Orario fissato: ${is}`;
  if (isSameDay && !match.time) return `Orario da definire (era ${was})`;

  const verb = match.kickoff < kickoffOf(from.day, from.time) ? "Anticipata" : "Posticipata";
  return `${verb} a ${is} (era ${isSameDay ? `alle ${from.time}` : was})`;
}

/** "Anticipata a sabato alle 18:00 (era domenica alle 10:30)", or "" if the match is back as it was. */
export function describeMove({ when, place }, match, today) {
  const sentences = [
    when && !isSameWhen(when, match) && describeWhen(when, match, today),
    place && match.status !== "postponed" && `Nuovo campo: ${placeNameOf(match)} (era ${place})`,
  ];
  return sentences.filter(Boolean).join(". ");
}
