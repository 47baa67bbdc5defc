import { wordsOf } from "../search.js";
import { listOf } from "./cells.js";

const ORDINAL_STEMS = listOf(`prim second terz quart quint sest settim ottav non decim undicesim
  dodicesim tredicesim quattordicesim quindicesim sedicesim diciassettesim diciottesim diciannovesim`);
const NUMERALS = listOf("i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix");

const ROUND_NAMES = [
  [/^(turno )?preliminar[ei]$/, "Turno preliminare"],
  [/^(trentaduesim[io]|32 ?(esi)?mi)( finale)?( \d+)?$/, "Trentaduesimi di finale"],
  [/^(sedicesim[io]|16 ?(esi)?mi|round of 32)( finale)?( \d+)?$/, "Sedicesimi di finale"],
  [/^(ottav[io]|round of 16)( finale)?( \d)?$/, "Ottavi di finale"],
  [/^(quart[io]( finale)?|quarter ?finals?)( \d)?$/, "Quarti di finale"],
  [/^(\d ?a? )?semi ?final[eis]?( \d)?$/, "Semifinali"],
  [/^(finalina|(finale )?(3|terzo)( e)?( 4| quarto)? posto)$/, "Finale 3° posto"],
  [/^final(e|issima)?( (1|primo)( e)?( 2| secondo)? posto)?$/, "Finale"],
  [/^spareggio?$/, "Spareggi"],
  [/^play ?off$/, "Play-off"],
  [/^play ?out$/, "Play-out"],
];

const MATCHDAY_WORD = /^(giornata|giorn|gior|gg|g|turno|round|matchday|matchweek|week|md)$/;
const IDLE_WORD = /^(girone|gare|partite|calendario|fase|di|del|d|n|nr|leg)$/;
const HALF_WORDS = { first: /^(andata|and|a)$/, return: /^(ritorno|rit|r|return)$/ };

function numberOf(word) {
  if (/^\d+$/.test(word)) return Number(word);
  const index = Math.max(ORDINAL_STEMS.indexOf(word.slice(0, -1)), NUMERALS.indexOf(word));
  return index < 0 ? null : index + 1;
}

// The "a" of "3a" may be an ordinal's ending, so it tells a half only where it stands alone.
function halfIn(words) {
  if (words.some((word) => HALF_WORDS.return.test(word))) return "return";
  const telling = words.length > 1 ? words.filter((word) => word !== "a") : words;
  return telling.some((word) => HALF_WORDS.first.test(word)) ? "first" : null;
}

/**
 * What a text such as "3a andata", "1 / R", "Girone di ritorno" or "Semifinali" says: its
 * `matchday`, its `half` and a cup's `round`, each perhaps null. Null if it says anything else.
 */
export function parseRound(text) {
  const words = wordsOf(text.replace(/[.,]0+$/, "").replace(/\d+/g, " $& "));
  const isHalfWord = (word) => Object.values(HALF_WORDS).some((half) => half.test(word));
  const telling = words.filter((word) => !isHalfWord(word) && !IDLE_WORD.test(word));
  const half = halfIn(words);
  const [, round] = ROUND_NAMES.find(([pattern]) => pattern.test(telling.join(" "))) ?? [];
  if (round) return { matchday: null, half, round };

  const numbers = telling.filter((word) => !MATCHDAY_WORD.test(word)).map(numberOf);
  if (numbers.length > 1 || numbers.includes(null) || /^-\d/.test(text)) return null;
  return numbers.length === 0 && !half ? null : { matchday: numbers[0] ?? null, half, round: null };
}

export function isHalf(text) {
  const { matchday, round } = parseRound(text) ?? {};
  return matchday === null && round === null;
}

/** Whether a text names a matchday, a half or a round in words. A bare "3" or "A" could be anything. */
export function spellsRound(text) {
  const { matchday } = parseRound(text) ?? {};
  if (matchday === undefined) return false;
  if (matchday === null) return /\p{L}{3}/u.test(text.replace(/girone/i, ""));
  return wordsOf(text.replace(/\d/g, " ")).some(
    (word) => MATCHDAY_WORD.test(word) || /^(andata|ritorno)$/.test(word),
  );
}
