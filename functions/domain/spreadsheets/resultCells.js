import { scoreSchema, shootOutSchema } from "../match/commandSchema.js";
import { parseInput } from "../schema.js";
import { isBlank, wrongCell } from "./cells.js";

const SCORE = /^(0|[1-9]\d?) ?(?:[-–—−a]|:(?!\d\d)) ?(0|[1-9]\d?)$/i;
const SCORES = /\d+ ?[-–—−] ?\d+/g;
const SHOOT_OUT = /\b(d\.? ?c\.? ?r|d\.? ?t\.? ?r|(ai |dopo i )?(calci di )?rig(or[ei])?|pens?)\b/i;
const EXTRA_TIME = /\b(d\.? ?t\.? ?s|(ai |dopo i )?(tempi )?suppl(ementari)?|a\.?e\.?t)\b/i;
const POSTPONED = /^(gara |partita )?(rinv(io|iat[ao])?|da recuperare|postponed)\b/i;
const NOT_YET_PLAYED = /^(vs\.?|da (giocare|disputare)|in programma|programmata|- ?: ?-|:)$/i;
const LEFT_TO_EDITOR =
  /^(sosp|annull|non (disputata|pervenut)|s\.?i\.?a\b|n\.?p\b|r\.?n\.?p\b)|\btav(olino)?\b/i;
const DATE_OR_TIME = /^(\d\d?[-/ ][a-z]{3}|[a-z]{3}[-/ ]\d|\d+[-/.]\d+[-/.]\d|\d+:\d\d|\d{5})/i;
const MAX_RESULT_LENGTH = 80;

const NO_RESULT = { homeScore: null, awayScore: null };

export function isScore(text) {
  return SCORE.test(text);
}

export function saysPostponed(text) {
  return POSTPONED.test(text);
}

export function isResult(text) {
  const isDecided = /^\d/.test(text) && (SHOOT_OUT.test(text) || EXTRA_TIME.test(text));
  return isScore(text) || isDecided;
}

function scoreOf(text) {
  const [homeScore, awayScore] = text
    .match(/\d+/g)
    .map((goals) => parseInput(scoreSchema, Number(goals)));
  return { homeScore, awayScore };
}

/** "2-1 dts" or "1-1 (4-2 dcr)". A lone "5-6 dcr" hides the score, and is kept as `afterShootOut`. */
function decidedResultOf(text) {
  const rest = text.replace(SCORES, "").replace(SHOOT_OUT, "").replace(EXTRA_TIME, "");
  const scores = /[\p{L}\d]/u.test(rest) ? [] : (text.match(SCORES) ?? []).map(scoreOf);
  const extraTime = EXTRA_TIME.test(text) && { extraTime: true };
  if (!SHOOT_OUT.test(text)) return scores.length === 1 ? { ...scores[0], ...extraTime } : null;
  if (scores.length === 0 || scores.length > 2) return null;

  const kicks = parseInput(shootOutSchema, scores.at(-1));
  if (scores.length === 1) return { ...NO_RESULT, ...extraTime, afterShootOut: kicks };
  return { ...scores[0], ...extraTime, shootOut: kicks };
}

function resultTextOf({ result, homeGoals, awayGoals }) {
  if (isBlank(homeGoals) && isBlank(awayGoals)) return result;
  if (saysPostponed(homeGoals)) return homeGoals;
  const goals = [homeGoals, awayGoals].map((text) => text.replace(/[.,]0+$/, "")).join("-");
  if (!isBlank(result) && result.replace(SCORE, "$1-$2") !== goals) {
    throw wrongCell("Risultato", result, "le colonne dei gol ne danno un altro");
  }
  return goals;
}

/** A row's scores, which are null for no result, and whatever else its result says. */
export function readResult(cells) {
  const text = resultTextOf(cells);
  if (isBlank(text) || NOT_YET_PLAYED.test(text)) return NO_RESULT;
  if (isScore(text)) return scoreOf(text);
  if (text.length > MAX_RESULT_LENGTH) throw wrongCell("Risultato", text, "è troppo lungo");
  if (saysPostponed(text)) return { ...NO_RESULT, isPostponed: true };
  if (LEFT_TO_EDITOR.test(text)) return { ...NO_RESULT, note: `«${text}» va inserito a mano` };

  const decided = isResult(text) && decidedResultOf(text);
  if (decided) return decided;
  const cause = DATE_OR_TIME.test(text)
    ? "Excel lo ha trasformato in una data o in un orario. Imposta la colonna come Testo e riscrivilo"
    : "scrivilo come 2-1, o lascia vuota la cella";
  throw wrongCell("Risultato", text, cause);
}
