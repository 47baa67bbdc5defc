import { distance } from "fastest-levenshtein";

const SUFFIX = 'sq(?:uadra)?\\.? ?"?([a-e])(?![a-z])';
const INITIALS = "(?:[a-z]\\.){2,}(?:[a-z](?![a-z]))?";
const TOKEN = new RegExp(`${SUFFIX}|${INITIALS}|(?:(?!sq\\.)[a-z])+|\\d+`, "g");

const LEGAL_FORMS = /^([agsu][cfps]d?|[cf]cd?|a?[ps]d|ssdarl|ssdrl|srl|arl|spa|pol|dil)$/;
const LINKING_WORDS = /^(d|di|de|del|dell[ae]?|dei|degli|sul|in|al|la|il|le)$/;
const COMMON_WORDS = ["calcio", "polisportiva", "associazione", "societa", "dilettantistica"];
const SAINTS = /^(s|san|sant[ao]?)$/;

/** The words and numbers of a text, with where each stands. "A.S.D." is one, and so is "sq.B". */
export function tokensOf(text) {
  const plain = text.replace(/[\u0080-\uffff]/g, (sign) => sign.normalize("NFD")[0]).toLowerCase();
  return [...plain.matchAll(TOKEN)].map(({ 0: found, 1: suffix, index: start }) => {
    const end = start + found.length;
    const word = found.replace(/[^a-z\d]/g, "");
    return { word, suffix, start, end, isDotted: plain[end] === "." };
  });
}

export const isNumber = ({ word }) => /^\d/.test(word);
export const isYear = ({ word }) => /^(18|19|20)\d\d$/.test(word);

/** What a club's name may have or lack: its "Calcio", its "ASD", its year. */
export function isFiller(token) {
  const { word } = token;
  const isCommon = word.length >= 3 && COMMON_WORDS.some((common) => common.startsWith(word));
  return isCommon || isYear(token) || LEGAL_FORMS.test(word) || LINKING_WORDS.test(word);
}

/** Whether a word tells too little to name a club by itself. */
export function isMinor(token) {
  return token.word.length <= 2 || isNumber(token) || SAINTS.test(token.word) || isFiller(token);
}

function isTypoOf(typed, word) {
  if (word.length < 5 || typed.length < 4 || Math.abs(typed.length - word.length) > 1) return false;
  const typos = distance(typed, word);
  const lettersOf = (text) => [...text].sort().join("");
  return typos === 1 || (typos === 2 && lettersOf(typed) === lettersOf(word));
}

/**
 * How a token stands for a word of a name: "same", "typo", "short", or null. A token that
 * `isKnown` as a word of some club is never another's typo.
 */
export function likenessOf(token, nameWord) {
  const [typed, word] = [token.word, nameWord.word];
  if (typed === word || (SAINTS.test(typed) && SAINTS.test(word))) return "same";
  if (token.isScope || isNumber(token)) return null;
  if (!token.isKnown && isTypoOf(typed, word)) return "typo";
  if (word.startsWith(typed) && (token.isDotted || typed.length >= 3)) return "short";
  return nameWord.isDotted && typed.startsWith(word) ? "short" : null;
}
