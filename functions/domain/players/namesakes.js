import { distance } from "fastest-levenshtein";
import { nameKey, wordsOf } from "../search.js";
import { SENIOR_CATEGORIES } from "../teams/categories.js";
import { fullNameOf } from "./player.js";

// These take anything that has a player's names, birth year, club and category.

const MAX_TYPOS = 2;
const CHILDREN_CATEGORIES = ["u14", "u15", "u16"];

function nameWordsOf(player) {
  return wordsOf(fullNameOf(player));
}

// Names are compared word by word, since they are typed in any order.
function isNamedWithin(shorter, longer) {
  const words = nameWordsOf(shorter);
  const longerWords = nameWordsOf(longer);
  return words.length > 0 && words.every((word) => longerWords.includes(word));
}

function sharesName(first, second) {
  return isNamedWithin(first, second) || isNamedWithin(second, first) || hasSameName(first, second);
}

function typosBetween(first, second) {
  return distance(nameKey(fullNameOf(first)), nameKey(fullNameOf(second)));
}

export function hasSameName(first, second) {
  if (nameWordsOf(first).length === 0) return false;
  const hasSameWords = isNamedWithin(first, second) && isNamedWithin(second, first);
  return hasSameWords || typosBetween(first, second) === 0;
}

function isSameClub(first, second) {
  return first.clubId === second.clubId;
}

function areYearsKnown(first, second) {
  return first.birthYear !== null && second.birthYear !== null;
}

function areChildAndSenior(...players) {
  const hasOneIn = (categories) => players.some(({ category }) => categories.includes(category));
  return hasOneIn(CHILDREN_CATEGORIES) && hasOneIn(SENIOR_CATEGORIES);
}

/**
 * Whether nothing that is known tells two players apart. Within a club a part of the name is
 * enough; across the region it takes all of it.
 */
export function mayBeOnePerson(first, second) {
  if (areYearsKnown(first, second) && first.birthYear !== second.birthYear) return false;
  if (isSameClub(first, second)) return sharesName(first, second);
  if (!hasSameName(first, second)) return false;
  if (areYearsKnown(first, second)) return true;

  const isFullName = Boolean(first.firstName || second.firstName);
  return isFullName && !areChildAndSenior(first, second);
}

/** Whether two players have one name and the same club or birth year, and nothing else differs. */
export function isDuplicate(first, second) {
  const hasMoreInCommon = isSameClub(first, second) || areYearsKnown(first, second);
  return hasMoreInCommon && hasSameName(first, second) && mayBeOnePerson(first, second);
}

/** Whether a person should look at the two: a year or a few letters may have been mistyped. */
export function looksAlike(first, second) {
  if (!isSameClub(first, second)) return hasSameName(first, second);
  return sharesName(first, second) || typosBetween(first, second) <= MAX_TYPOS;
}

/** Whether an editor should be asked if two players are one person. */
export function isLikelySamePlayer(first, second) {
  if (areYearsKnown(first, second) && first.birthYear !== second.birthYear) return false;
  if (first.teamId === second.teamId) return looksAlike(first, second);
  return Boolean(first.firstName || second.firstName) && isDuplicate(first, second);
}

function keysOf(player, words) {
  // A name's letters are the same however its words are ordered or spaced.
  const letters = [...nameKey(fullNameOf(player))].sort().join("");
  return [letters, ...words.map((word) => `${player.clubId} ${word}`)];
}

/** Stored with a player, so that a query finds those who may look like them. */
export function likenessKeysOf(player) {
  return keysOf(player, nameWordsOf(player));
}

/** The few of those keys that find whoever `mayBeOnePerson` with the player. */
export function surnameKeysOf(player) {
  return keysOf(player, wordsOf(player.lastName));
}
