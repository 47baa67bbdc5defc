import { formatMinute, minuteAt } from "../../../functions/domain/match/clock.js";
import { fullScoreOf } from "../../../functions/domain/match/deciders.js";
import { isCalledOff } from "../../../functions/domain/match/resultEntry.js";
import {
  formatFullScore,
  formatScore,
  verdictNoteOf,
} from "../../../functions/domain/match/resultLabels.js";
import { isLive } from "../../../functions/domain/match/status.js";
import { HOUR } from "../../../functions/domain/time.js";
import { capitalize, formatLongDay, formatShortDay } from "../../utils/dates.js";

export { formatScore };

export const TIME_UNKNOWN = "Orario da definire";

// Until then a match that nobody covers is simply being played.
const RESULT_DUE_AFTER = 2 * HOUR;
// Beyond it, the whistle was forgotten or is waiting for signal, and the clock means nothing.
const MAX_LIKELY_STOPPAGE = 20;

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

const STATUS_LABELS = {
  halftime: "Intervallo",
  suspended: "Sospesa",
  postponed: "Rinviata",
  finished: "Finale",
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

/** "15ª giornata" */
export function formatMatchday(matchday) {
  return `${matchday}ª giornata`;
}

/** "15ª giornata", or "Play-off · Semifinali" for the match of a stage. */
export function formatRound({ matchday, stage }) {
  return stage?.round ?? formatMatchday(matchday);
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

/** "Aurora 2–1 Borgo", or the title of a match with no score. */
export function scorelineOf(match) {
  const score = match.awarded ?? fullScoreOf(match);
  const figures = score.homeScore === null ? "–" : formatFullScore(score);
  return `${match.homeTeam.name} ${figures} ${match.awayTeam.name}`;
}

function clockLabelOf(match, now) {
  const moment = minuteAt(match, now);
  return moment.addedTime > MAX_LIKELY_STOPPAGE ? "In corso" : formatMinute(moment);
}

/** "67'", "Intervallo", "Finale" and so on; null while the kick-off time says it all. */
export function statusLabelOf(match, now) {
  if (isCalledOff(match) && !isLive(match)) return "Annullata";
  if (match.awarded) return "A tavolino";
  if (match.status === "live") return match.shootOut ? "Rigori" : clockLabelOf(match, now);
  if (match.status !== "scheduled") return STATUS_LABELS[match.status];
  if (now >= match.kickoff + RESULT_DUE_AFTER) return "Risultato in attesa";
  return match.time === null ? TIME_UNKNOWN : null;
}

/** "Riprende dal 58' alle 15:30" for a suspended match that has a new date, or null. */
export function resumptionNoteOf(match) {
  const { status, isRecovery, kickoff, clock, time } = match;
  if (status !== "suspended" || !isRecovery || kickoff < clock.stoppedAt) return null;
  const note = `Riprende dal ${formatMinute(minuteAt(match, clock.stoppedAt))}`;
  return time ? `${note} alle ${time}` : note;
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

/** A message that makes sense in a chat, also to whoever cannot open its link. */
export function shareTextOf(match, now = Date.now()) {
  const status =
    match.status === "scheduled" && !isCalledOff(match)
      ? `${formatLongDay(match.day)}, ${match.time ?? TIME_UNKNOWN.toLowerCase()}`
      : statusLabelOf(match, now);
  return [
    `${scorelineOf(match)} (${status})`,
    verdictNoteOf(match),
    `${match.competition.name}, ${formatRound(match)}`,
    `tribunetta://partita/${match.id}`,
  ]
    .filter(Boolean)
    .join("\n");
}
