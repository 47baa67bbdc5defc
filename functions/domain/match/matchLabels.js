import { HOUR } from "../time.js";
import { formatMinute, minuteAt } from "./clock.js";
import { fullScoreOf } from "./deciders.js";
import { isCalledOff } from "./resultEntry.js";
import { formatFullScore } from "./resultLabels.js";
import { isLive } from "./status.js";

export const TIME_UNKNOWN = "Orario da definire";

// Until then a match that nobody covers is simply being played.
const RESULT_DUE_AFTER = 2 * HOUR;
// Beyond it, the whistle was forgotten or is waiting for signal, and the clock means nothing.
const MAX_LIKELY_STOPPAGE = 20;

const STATUS_LABELS = {
  halftime: "Intervallo",
  suspended: "Sospesa",
  postponed: "Rinviata",
  finished: "Finale",
};

/** "15ª giornata" */
export function formatMatchday(matchday) {
  return `${matchday}ª giornata`;
}

/** "15ª giornata", or "Play-off · Semifinali" for the match of a stage. */
export function formatRound({ matchday, stage }) {
  return stage?.round ?? formatMatchday(matchday);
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
