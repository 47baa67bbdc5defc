import { namesCompetition, scopeOf, withoutScopeWords } from "../competitions/scope.js";
import { isNameLike } from "./pairs.js";
import { DOUBTS, resultOf, saysNothingSure } from "./readings.js";
import { blanked, DATE } from "./text.js";
import { tokensOf } from "./words.js";

// "14-30" is a time, and "12 10" are points: a losing side hardly scores this many.
const UNLIKELY_GOALS = 8;

const GOALS = "(?<!\\d)([1-4]?\\d)(?![\\d'°^ª])";
const SCORE = new RegExp(`${GOALS}(?: *[-/:] *| ?a ?)${GOALS}`, "gi");
const LONE_NUMBER = new RegExp(GOALS, "g");
const NAME_TAIL = "^(?:[\\s.:,'=-]|\\d{4}|calcio|a\\.?s\\.?d|s\\.?s\\.?d|s\\.?r\\.?l|f\\.?c)*";
const NUMBER_FIRST = new RegExp(`${NAME_TAIL}${GOALS}(?: +${GOALS})?`, "i");

const WEEKDAY = "(?:luned|marted|mercoled|gioved|venerd)[iì]'?|sabato|domenica";
const NOT_SCORES = [
  DATE,
  /\b(?:[ad]+alle|alle|le|ore|h)\.? ?\d\d?(?:[:.,]\d\d)?(?: ?[-/] ?\d\d(?:[:.]\d\d)?)?/gi,
  /(?<!\d)\d\d?[:.][0-5]\d(?!\d)/g,
  new RegExp(`\\b(?:del|dell'|il|al|${WEEKDAY}) ?\\d\\d?/(?:0?[1-9]|1[0-2])(?!\\d)`, "gi"),
  /(?<!\d)(?:\d\d?\/0[1-9]|(?:1[3-9]|[23]\d)\/(?:[1-9]|1[0-2]))(?!\d)/g,
];
const HALF = "(?:\\bp\\.? ?t\\b\\.?|\\b1 ?[°^º]? ?t\\b\\.?|(?:primo|1 ?[°^º]) ?tempo)";
const HALF_TIME_SCORE = new RegExp(
  `\\((?:${HALF}:? ?)?\\d\\d?-\\d\\d?(?: ?${HALF})?\\)|${HALF}:? ?\\d\\d? ?- ?\\d\\d?`,
  "gi",
);

const FINAL = /\b(final[ei]|finit[ao]|finisce|terminata|fine (partita|gara))\b/i;
const UNDER_WAY = new RegExp(
  `${HALF}|\\b(parz(ial[ei])?|int|ht|met[aà] (gara|partita)|intervallo|in corso|per ora|per adesso|al momento|finora|al riposo)\\b`,
  "i",
);
const MAYBE_UNDER_WAY =
  /\b(minut[oi]|min|manca(no)?|dalla fine|siamo|stiamo|sul|sullo|vantaggio|ripresa|tempo|s\.?t|ancora|inizi\w+|live|adesso|aggiornamento|raddoppi\w*|accorcia)\b|\d ?'|\ball?'? ?\d/i;
const HEARSAY =
  /\?|\b(forse|credo|pare|sembra|dicono|dovrebbe|potrebbe|non|se|conferma\w*|pronostic\w+|prevedo|spero|speriamo|secondo me|classifica|andata|scors[ao]|domani|finir[aà]|rischi\w+)(?![a-z])/i;
const ONE_SIDED =
  /\b(vint[oa]|vince|vinciamo|vittoria|pers[oa]|perde|sconfitt\w+|batt\w+|k\.?o)\b/i;
const FOR_SOMEONE =
  /^\W*(per|x|a favore|noi|loro|ospiti|(abbiamo |ha |hanno )?(vint|pers)[oa]|vince|vittoria (de|ospit|estern)\w+)\b/i;
const POSTPONED = /\b(rinv(iat[aeo]|io)?|rimandat[ae])\b/i;
const DELAYED = /\binizio\b|\bdi (\d|mezz|un|qualche|poc)|(rinvi|rimand)at[ao] alle\b/i;
const UNFINISHED =
  /\b(sospes[ao]|interrott[ao]|annullata|tavolino|spostata|anticipata|posticipata)\b/i;
const SHOOT_OUT = /\bd\.?c\.?r\b|\b(ai|dopo i|calci di) rigor[ei]\b|\brigori:? \d+ ?-|- ?\d+ rig/i;
const EXTRA_TIME = /\bd\.?t\.?s\b|\bsupplementari\b/i;

export const SCORERS_LIST = /\b(?:reti|marcatori)\b|\b(?:rete|marcatore|gol):/i;
export const SCORERS_LABEL = /\b(ret[ei]|marcator[ei]|gol|goal)\b(?<link>:| di\b)?/i;
export const CORRECTION =
  /\b(scus\w+|correggo|correzione|rettific\w+|errore|anzi|sbagliat\w+|pardon)\b|^\*|\*$/i;

function withoutOtherNumbers(text) {
  return NOT_SCORES.reduce(blanked, withoutScopeWords(text));
}

export function scoresIn(text) {
  return [...withoutOtherNumbers(text).matchAll(SCORE)].map((found) => ({
    result: resultOf(found[1], found[2]),
    end: found.index + found[0].length,
  }));
}

/** Each score around two clubs, with where it `end`s in the text after them. */
function scoresAround({ before, between, after }) {
  const earlier = [...scoresIn(before), ...scoresIn(between)];
  const scores = [...earlier.map(({ result }) => ({ result, end: 0 })), ...scoresIn(after)];

  const loneNumbersOf = (text) => blanked(withoutOtherNumbers(text), SCORE);
  const inBetween = loneNumbersOf(between).match(LONE_NUMBER) ?? [];
  const upToScore = withoutOtherNumbers(after).replace(SCORE, "§");
  const [leading, first, second] = upToScore.match(NUMBER_FIRST) ?? [];
  // "Alba 2 Borgo 1", or "Alba Borgo 2 1".
  if (inBetween.length === 1 && first) {
    scores.push({ result: resultOf(inBetween[0], first), end: leading.length });
  } else if (inBetween.length === 0 && second) {
    scores.push({ result: resultOf(first, second), end: leading.length });
  }
  return { scores, hasStrayNumber: Boolean(first) || inBetween.length > 0 };
}

/** As `scoresAround`, but without a half-time score that can have led to the other. */
function finalScoresAround(parts) {
  const after = blanked(parts.after, HALF_TIME_SCORE);
  const atFullTime = scoresAround({ ...parts, after });
  const [final] = atFullTime.scores;
  const atHalfTime = (parts.after.match(HALF_TIME_SCORE) ?? []).flatMap(scoresIn);
  if (final && atHalfTime.every(({ result }) => canLeadTo(result, final.result))) {
    return { ...atFullTime, after };
  }
  return { ...scoresAround(parts), after: parts.after };
}

export function canLeadTo(earlier, later) {
  return earlier.homeScore <= later.homeScore && earlier.awayScore <= later.awayScore;
}

/** "Aurora 2 Lupi 1" as "2-1", for a text whose clubs are not both known. Else "". */
export function spreadScoreIn(text) {
  const numbers = withoutOtherNumbers(text).match(LONE_NUMBER) ?? [];
  return numbers.length === 2 && scoresIn(text).length === 0 ? numbers.join("-") : "";
}

function hasOtherWords(text) {
  return tokensOf(withoutScopeWords(text)).some(isNameLike);
}

export function swapped(statement) {
  const { kind, homeScore, awayScore } = statement;
  return kind === "result" ? { ...statement, ...resultOf(awayScore, homeScore) } : statement;
}

export function eitherWay(statement) {
  const isLevel = statement.homeScore === statement.awayScore;
  return isLevel ? [statement] : [statement, swapped(statement)];
}

/**
 * What a message says `before`, `between` and `after` two clubs: `{ statements, doubt, isFinal }`,
 * or null if it says nothing to store.
 */
export function whatIsSaid(parts) {
  const { scores, hasStrayNumber, after } = finalScoresAround(parts);
  const lead = `${parts.before} ${parts.between}`;
  const all = `${lead} ${after}`;
  if (POSTPONED.test(all) && scores.length === 0) {
    const isUnsure = HEARSAY.test(all.replace(/domani|non si gioca/gi, "")) || DELAYED.test(all);
    return { statements: [{ kind: "postponed" }], doubt: isUnsure ? DOUBTS.maybePostponed : null };
  }
  if (UNFINISHED.test(all)) return saysNothingSure(DOUBTS.noScore);
  if (scores.length === 0) return hasStrayNumber ? saysNothingSure(DOUBTS.unclearScore) : null;
  if (SHOOT_OUT.test(all)) return saysNothingSure(DOUBTS.shootOut);

  // In a list of scorers, "12' pt" only tells when a goal was scored.
  const [comment, ...scorers] = all.split(SCORERS_LIST);
  const untimed = `${comment} ${scorers.join(" ").replace(new RegExp(HALF, "gi"), "")}`;
  const isFinal = FINAL.test(all);
  const hasMinutes = /\d ?'/.test(comment);
  if (UNDER_WAY.test(untimed) && !isFinal && !hasMinutes && scores.length === 1) return null;

  const [upToScore, rest] = [after.slice(0, scores[0].end), after.slice(scores[0].end)];
  const details = { scorersText: rest, ...(EXTRA_TIME.test(all) && { extraTime: true }) };
  const statements = scores.map(({ result }) => ({ ...result, ...details }));
  // Whoever says who won puts the winner's goals first.
  if (statements.length === 1 && (ONE_SIDED.test(lead + upToScore) || FOR_SOMEONE.test(rest))) {
    return { statements: eitherWay(statements[0]), doubt: DOUBTS.unclearScore };
  }
  const mayBeOfOthers = hasOtherWords(scoresIn(parts.before).length > 0 ? parts.before : upToScore);
  const [{ homeScore, awayScore }] = statements;
  const mayBeNoScore = Math.min(homeScore, awayScore) >= UNLIKELY_GOALS || /^[-/]\d/.test(rest);
  if (statements.length > 1 || mayBeOfOthers || mayBeNoScore)
    return { statements, doubt: DOUBTS.unclearScore };

  const mayBeUnderWay = !isFinal && (MAYBE_UNDER_WAY.test(comment) || /\bgo+a?l\b/i.test(lead));
  const isUnsure =
    mayBeUnderWay || [HEARSAY, UNDER_WAY, POSTPONED].some((words) => words.test(untimed));
  return { statements, doubt: isUnsure ? DOUBTS.maybeNotFinal : null, isFinal };
}

/** Whether a message with no score casts doubt on the one before it, as "era il primo tempo" does. */
export function retractsResult(text) {
  if (/ritardo|disturbo/i.test(text)) return false;
  return [CORRECTION, UNDER_WAY, FOR_SOMEONE, /^\?+$/].some((words) => words.test(text));
}

export function namesOnlyCompetition(text) {
  return namesCompetition(scopeOf(text)) && !hasOtherWords(text) && scoresIn(text).length === 0;
}

export function announcesUnfinished(text) {
  return UNDER_WAY.test(text) || /pronostic/i.test(text);
}

/** Whether a line above a list of results changes what they are, as "Parziali" does. */
export function qualifiesResults(text) {
  return (
    announcesUnfinished(text) || [POSTPONED, FINAL, /risultati/i].some((words) => words.test(text))
  );
}

/** Whether a text introduces scorers, as "rete Rossi" and "poi gol di Rossi" do, and "che gol!" does not. */
export function introducesScorers(text) {
  const label = SCORERS_LABEL.exec(text.replace(/^\P{L}+/u, ""));
  return label !== null && (label.index === 0 || label.groups.link !== undefined);
}
