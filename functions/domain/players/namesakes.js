import { nameKey, wordsOf } from "../search.js";
import { fullNameOf } from "./player.js";

/** What tells a player apart. Names are compared word by word, since they are typed in any order. */
export function identityOf(player) {
  return {
    words: wordsOf(fullNameOf(player)),
    birthYear: player.birthYear,
    teamId: player.teamId,
    club: nameKey(player.teamName),
  };
}

function isNamedWithin(shorter, longer) {
  return shorter.words.length > 0 && shorter.words.every((word) => longer.words.includes(word));
}

/**
 * Whether two identities may be one person's. Within a club it is enough that nothing known tells
 * them apart; across the region it takes the same name and birth year.
 */
export function mayBeOnePerson(first, second) {
  const namesWithin = [isNamedWithin(first, second), isNamedWithin(second, first)];
  const areYearsKnown = first.birthYear !== null && second.birthYear !== null;
  if (areYearsKnown && first.birthYear !== second.birthYear) return false;

  const isSameClub = first.teamId === second.teamId || first.club === second.club;
  return isSameClub ? namesWithin.some(Boolean) : areYearsKnown && namesWithin.every(Boolean);
}
