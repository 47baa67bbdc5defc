import { otherSide, SIDES } from "../match/sides.js";
import { nameKey, wordsOf } from "../search.js";
import { SCORERS_LABEL } from "./messageText.js";

const OTHER_NEWS =
  /\b(espuls|ammonit|arbitr|infortun|miglior|assist|salut|grazie|ciao|formazion|note\b)[^]*/i;
const SEPARATOR = /[,;\n](?![^(]*\))| e | - | \/ /;
const PENALTY = /(?:(\d) )?\b(?:su )?(?:rig(?:or[ei])?\b|(?<=\()r(?=\.?\)))\.?/i;
const OWN_GOAL = /\b(?:aut(?:ogol|orete)?|ag)\b\.?(?: di\b)?/i;
const MINUTE = /\d+(?: ?\+ ?\d+)? ?['°]|\d{2,}/g;
const MULTIPLES = { doppietta: 2, tripletta: 3, poker: 4 };
const OTHER_WORDS =
  /\b(?:(?:doppietta|tripletta|poker)(?: di)?|al|[ps]\.?t|x(?= ?\d)|dts)(?![a-z])/gi;
const MAX_NAME_WORDS = 4;

function goalsIn(piece) {
  const penalty = piece.match(PENALTY);
  const plain = piece.replace(PENALTY, " ").replace(OWN_GOAL, " ");
  const multiple = wordsOf(plain).find((word) => Object.hasOwn(MULTIPLES, word));
  const stated = plain.replace(MINUTE, " ").match(/\d/)?.[0] ?? MULTIPLES[multiple];
  const count = Number(stated ?? plain.match(MINUTE)?.length ?? penalty?.[1] ?? 1);
  const penaltyCount = penalty ? Number(penalty[1] ?? 1) : 0;
  const words =
    plain
      .replace(MINUTE, " ")
      .replace(OTHER_WORDS, " ")
      .match(/\p{L}[\p{L}'.]*/gu) ?? [];
  if (words.length > MAX_NAME_WORDS || (words.length === 0 && plain.search(MINUTE) < 0)) return [];

  const usualType = OWN_GOAL.test(piece) ? "ownGoal" : "goal";
  return Array.from({ length: count }, (_, index) => ({
    name: words.join(" "),
    type: index < penaltyCount ? "penaltyGoal" : usualType,
  }));
}

/** A `{ name, type }` for each goal that a text such as "reti: 2 Rossi, Neri (rig)" tells of. */
export function namedGoalsIn(text = "") {
  const labels = new RegExp(SCORERS_LABEL, "gi");
  const list = text.replace(OTHER_NEWS, "").replace(labels, " ");
  const goals = [];
  for (const goal of list.split(SEPARATOR).flatMap(goalsIn)) {
    // In "Rossi 12', 40'" the second goal is Rossi's too.
    goals.push({ ...goal, name: goal.name || goals.at(-1)?.name });
  }
  return goals.filter(({ name }) => name);
}

function isCalled({ firstName, lastName }, name) {
  const [typed, surname] = [nameKey(name), nameKey(lastName)];
  const givenNames = wordsOf(firstName ?? "");
  const others = ["", givenNames.join(""), ...givenNames];
  const initials = wordsOf(name).filter((word) => word === givenNames[0]?.[0]);
  return [...others, ...initials].some((other) =>
    [surname + other, other + surname].includes(typed),
  );
}

/**
 * The `scorers` of a result by side, each `{ type, player }`, and the `unknownNames`. A name counts
 * only if it is that of one player in the two `rosters`, and a side's only if they fit its score.
 */
export function placeScorers(result, rosters) {
  const scorers = { home: [], away: [] };
  const unknown = [];
  for (const { name, type } of namedGoalsIn(result.scorersText)) {
    const found = SIDES.flatMap((side) =>
      rosters[side].filter((player) => isCalled(player, name)).map((player) => ({ side, player })),
    );
    if (found.length === 1) {
      const [{ side, player }] = found;
      scorers[type === "ownGoal" ? otherSide(side) : side].push({ type, player, name });
    } else {
      unknown.push(name);
    }
  }
  const isList =
    SCORERS_LABEL.test(result.scorersText) || scorers.home.length + scorers.away.length > 0;
  for (const side of SIDES.filter((each) => scorers[each].length > result[`${each}Score`])) {
    unknown.push(...scorers[side].splice(0).map(({ name }) => name));
  }
  return { scorers, unknownNames: isList ? [...new Set(unknown)] : [] };
}
