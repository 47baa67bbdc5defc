import { nameKey } from "../search.js";
import { tidyPlaceName } from "../spreadsheets/nameCells.js";

const SECOND_TEAM = /^(.*?) ?sq\. ?([a-e])$/i;
const CUT_LENGTH = 25;

/**
 * What each box of a line holds, "" for an empty one. A box has a border of its own on each side,
 * so an "I" that is left over belongs to a name.
 */
export function boxesOf(text) {
  if (!/^([!|]|I )/.test(text) || !/([!|]| I)$/.test(text)) return [text];
  const borders = text.startsWith("I") ? /((?:(?<!\S)I(?: |$)){2,})/ : /((?:[!|] ?)+)/;
  const [, ...parts] = `${text[0]} ${text} ${text[0]}`.split(borders);

  const boxes = [];
  for (let index = 0; index < parts.length - 2; index += 2) {
    const borderCount = parts[index].replaceAll(" ", "").length;
    const emptyCount = Math.max(0, Math.floor(borderCount / 2) - 1);
    const article = text.startsWith("I") && borderCount % 2 === 1 ? "I " : "";
    boxes.push(...Array(emptyCount).fill(""), article + parts[index + 1].trim());
  }
  return boxes;
}

function cutsOf(text, separator) {
  return [...text.matchAll(separator)]
    .map(({ 0: found, index }) => [text.slice(0, index), text.slice(index + found.length)])
    .filter((sides) => sides.every((side) => /\p{L}/u.test(side)))
    .map((sides) => ({ sides: sides.map((side) => side.trim()), keys: sides.map(nameKey) }));
}

/**
 * The `[home, away]` of each of a girone's pairings, or null where that cannot be told. A name may
 * hold a dash, and some committees print none between two. But every team plays on every matchday,
 * so the right cut is the one whose two halves are met most often.
 */
export function splitPairings(texts, listedNames) {
  const hasDashes = texts.filter((text) => text.includes("-")).length > 0.9 * texts.length;
  const cuts = texts.map((text) => cutsOf(text, hasDashes ? /-+/g : /(?<!-) (?!-)/g));
  const counts = new Map(listedNames.map((name) => [nameKey(name), texts.length]));
  for (const key of cuts.flat().flatMap(({ keys }) => keys)) {
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }

  const weightOf = ({ keys }) => Math.min(...keys.map((key) => counts.get(key)));
  return cuts.map((options) => {
    const [best, next] = options.sort((first, second) => weightOf(second) - weightOf(first));
    return best && (!next || weightOf(best) > weightOf(next)) ? best.sides : null;
  });
}

function partsOf(printedName) {
  const [, club = printedName, letter] = printedName.match(SECOND_TEAM) ?? [];
  return { club, suffix: letter ? ` sq.${letter.toUpperCase()}` : "" };
}

function completed(cutName, printedNames) {
  const longer = printedNames
    .map((other) => partsOf(other).club)
    .filter((other) => other.startsWith(cutName))
    .sort((first, second) => second.length - first.length);
  const isOneClub = longer.length > 0 && longer.every((other) => longer[0].startsWith(other));
  return isOneClub ? longer[0] : cutName;
}

/**
 * How the app writes each name that a girone prints, among those `playing` or `listed` with their
 * grounds. A name that was cut short is completed from that list, and a second team's from its
 * first team in any girone.
 */
export function teamNamesOf({ playing, listed, allPrinted }) {
  const onlyListed = listed.filter((name) => !playing.includes(name));

  function nameOf(printed) {
    const { club, suffix } = partsOf(printed);
    if (printed.length < CUT_LENGTH - 1) return tidyPlaceName(club) + suffix;
    return tidyPlaceName(completed(club, [...onlyListed, ...(suffix ? allPrinted : [])])) + suffix;
  }

  return new Map([...playing, ...listed].map((printed) => [printed, nameOf(printed)]));
}
