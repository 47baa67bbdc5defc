import { formatMinute, minuteAt } from "../../../functions/domain/match/clock.js";
import {
  formatMatchday,
  formatRound,
  scorelineOf,
  statusLabelOf,
  TIME_UNKNOWN,
} from "../../../functions/domain/match/matchLabels.js";
import { describeMove } from "../../../functions/domain/match/moveLabels.js";
import { isToBePlayed } from "../../../functions/domain/match/resultEntry.js";
import { formatScore, verdictNoteOf } from "../../../functions/domain/match/resultLabels.js";
import { capitalize, formatLongDay, formatShortDay } from "../../utils/dates.js";

export { formatMatchday, formatRound, formatScore, scorelineOf, statusLabelOf, TIME_UNKNOWN };

export const EVENT_LABELS = {
  goal: "Gol",
  penaltyGoal: "Gol su rigore",
  ownGoal: "Autogol",
  penaltyMiss: "Rigore sbagliato",
  yellow: "Ammonizione",
  red: "Espulsione",
  substitution: "Sostituzione",
  final: "Fischio finale",
};

const PERIOD_LABELS = {
  periodStart: [
    "Calcio d'inizio",
    "Inizio secondo tempo",
    "Inizio 1° supplementare",
    "Inizio 2° supplementare",
  ],
  periodEnd: [
    "Fine primo tempo",
    "Fine tempi regolamentari",
    "Fine 1° supplementare",
    "Fine supplementari",
  ],
};

const VOID_NOTES = {
  withdrawn: "Non vale per la classifica: una squadra si è ritirata",
  outOfRanking: "Non dà punti: una squadra è fuori classifica",
};

/** Like `EVENT_LABELS`, but it names a period's whistles, and tells a second yellow from a first. */
export function eventLabelOf(event) {
  if (event.secondYellow) return "Doppia ammonizione";
  if (event.endedEarly) return `Fischio finale anticipato · ${formatMinute(event)}`;
  return PERIOD_LABELS[event.type]?.[event.period - 1] ?? EVENT_LABELS[event.type];
}

export function kickOutcomeOf({ isScored }) {
  return isScored ? "segnato" : "sbagliato";
}

/** "Aurora – Borgo" */
export function matchTitleOf(match) {
  return `${match.homeTeam.name} – ${match.awayTeam.name}`;
}

/** "Dom 18 ott · 15:30", or "Domani · Orario da definire" */
export function formatKickoff({ day, time }, today) {
  return `${capitalize(formatShortDay(day, today))} · ${time ?? TIME_UNKNOWN}`;
}

/** The score that counts, which is the awarded one if there is one; null before kick-off. */
export function scoreLabelOf(match) {
  const score = match.awarded ?? match;
  return score.homeScore === null ? null : formatScore(score);
}

/** "Riprende dal 58' alle 15:30" for a suspended match that has a new date, or null. */
export function resumptionNoteOf(match) {
  const { status, isRecovery, kickoff, clock, time } = match;
  if (status !== "suspended" || !isRecovery || kickoff < clock.stoppedAt) return null;
  const note = `Riprende dal ${formatMinute(minuteAt(match, clock.stoppedAt))}`;
  return time ? `${note} alle ${time}` : note;
}

/** What has changed of a match that is still to be played, or "". */
export function moveNoteOf(match, today) {
  const isShown = match.movedFrom && isToBePlayed(match);
  return isShown ? describeMove(match.movedFrom, match, today) : "";
}

/** What an awarded or a void score leaves unsaid, a line for each fact, or "". */
export function scoreNoteOf(match) {
  const notes = [
    match.awarded?.bothLose && "Sconfitta per entrambe",
    match.awarded && match.homeScore !== null && `Sul campo: ${formatScore(match)}`,
    VOID_NOTES[match.voidReason],
  ];
  return notes.filter(Boolean).join("\n");
}

/** A message that makes sense in a chat, also to whoever does not open its link. */
export function shareTextOf(match, now = Date.now()) {
  const status = isToBePlayed(match)
    ? `${formatLongDay(match.day)}, ${match.time ?? TIME_UNKNOWN.toLowerCase()}`
    : statusLabelOf(match, now);
  return [
    `${scorelineOf(match)} (${status})`,
    verdictNoteOf(match),
    `${match.competition.name}, ${formatRound(match)}`,
  ]
    .filter(Boolean)
    .join("\n");
}
