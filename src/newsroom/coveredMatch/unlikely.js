import { minuteSchema } from "../../../functions/domain/match/commandSchema.js";
import { isShot } from "../../../functions/domain/match/events.js";
import { playedLengthOf } from "../../../functions/domain/match/pitch.js";
import { dayOf } from "../../../functions/domain/time.js";
import { matchTitleOf } from "../../football/matches/labels.js";
import { formatLongDay } from "../../utils/dates.js";
import { RESTARTS } from "./whistles.js";

// What can be true and is more often a slip is asked about, never refused. Each gives null when
// there is nothing to ask.

export function earlyKickoffQuestionOf(match, now) {
  if (match.day <= dayOf(now)) return null;
  return {
    title: "Si gioca già oggi?",
    message: `${matchTitleOf(match)} è in calendario per ${formatLongDay(match.day)}.`,
    confirmLabel: "Sì, si gioca ora",
    cancelLabel: "No",
  };
}

export function lateMinuteQuestionOf(state, { minute }) {
  const length = playedLengthOf(state);
  if (!minuteSchema.safeParse(minute).success || minute <= length) return null;
  return {
    title: `Davvero al minuto ${minute}?`,
    message: `La partita dura ${length}'.`,
    confirmLabel: "Sì, è giusto",
    cancelLabel: "Correggo",
  };
}

/** `rows` are the `{ name, minutes }` that were typed. */
export function longMinutesQuestionOf(state, rows) {
  const length = playedLengthOf(state);
  const longRows = rows.filter(({ minutes }) => minutes > length);
  if (longRows.length === 0) return null;

  const list = longRows.map(({ name, minutes }) => `${minutes}' a ${name}`).join(", ");
  return {
    title: "Più minuti della partita?",
    message: `La partita dura ${length}', e hai dato ${list}.`,
    confirmLabel: "Sì, è giusto",
    cancelLabel: "Correggo",
  };
}

/** Nobody scores in the interval: either the goal or the restart was missed. */
export function intervalShotQuestionOf(match, command) {
  const { event } = command;
  if (match.status !== "halftime" || !isShot(event)) return null;

  const { period } = match.clock;
  const [before, after] =
    period === 2 ? ["Nei regolamentari", "Nei supplementari"] : ["Nel primo", "Nel secondo"];
  const afterRestart = { ...command, event: { ...event, minute: event.minute + 1, addedTime: 0 } };
  return {
    title: "In quale tempo?",
    message:
      "La partita risulta all'intervallo. Se è già ripresa, il cronometro riparte ora: poi puoi regolarlo.",
    options: [
      { label: before, value: [command] },
      { label: after, value: [{ type: RESTARTS[period].type }, afterRestart] },
    ],
  };
}
