import { nameKey } from "../search.js";
import { listOf } from "./cells.js";
import { hasMixedCase } from "./nameCells.js";

const PARTICLES = listOf(`d da dal dall dalla dalle de degli dei del dell della delle dello di la le
  li lo san abd ait al ben el van von der dos mc`);

const COMMON_FIRST_NAMES = listOf(`alberto alessandro alessia alessio alex alice andrea angelo anna
  antonio carlo chiara christian claudio cristian daniel daniele dario davide diego domenico edoardo
  elia emanuele emma enrico fabio federico filippo francesca francesco gabriel gabriele giacomo gian
  gianluca gianmarco gioele giorgia giorgio giovanni giulia giulio giuseppe jacopo kevin leonardo
  lorenzo luca luigi manuel marco maria mario martina massimo matteo mattia michele mirko mohamed
  niccolo nicola nicolas nicolo omar paolo pier pietro raffaele riccardo roberto salvatore samuel
  samuele sara simone sofia stefano thomas tommaso valerio vincenzo youssef`);

export function isCommonFirstName(word) {
  return COMMON_FIRST_NAMES.includes(nameKey(word));
}

const isParticle = (word) => PARTICLES.includes(nameKey(word));

/** Whether more of these whole names begin with a first name than end with one. */
export function startWithFirstName(names) {
  const countAt = (place) =>
    names.filter((name) => isCommonFirstName(name.split(" ").at(place))).length;
  return countAt(0) > countAt(-1);
}

function surnameFirst(words) {
  const shortest = words.findIndex((word) => !isParticle(word)) + 1 || words.length;
  const known = words.findIndex((word, index) => index >= shortest && isCommonFirstName(word));
  const length = Math.max(shortest, known);
  return [words.slice(0, length), words.slice(length)];
}

function surnameLast(words) {
  const unknown = words.findIndex((word, index) => index > 0 && !isCommonFirstName(word));
  const start = unknown < 0 ? words.length - 1 : unknown;
  return [words.slice(start), words.slice(0, start)];
}

/** `[lastName, firstName]` from a whole name. A comma, or a surname in capitals, settles it. */
export function splitFullName(name, { isSurnameFirst }) {
  if (name.includes(",")) return name.split(/ ?, ?(.*)/, 2);
  const words = name.split(" ");
  const inCapitals = words.filter((word) => /\p{Lu}{2}/u.test(word) && !hasMixedCase(word));
  const others = words.filter((word) => !inCapitals.includes(word));
  if (inCapitals.length > 0 && others.some(hasMixedCase)) {
    return [inCapitals.join(" "), others.join(" ")];
  }
  const parts = isSurnameFirst ? surnameFirst(words) : surnameLast(words);
  return parts.map((part) => part.join(" "));
}
