import { wordsOf } from "../search.js";
import { listOf } from "./cells.js";

// "Esterno" and "centrale" alone say no position; the word after them does.
const POSITION_WORDS = {
  GK: listOf("p po por pt portiere portieri gk goalkeeper"),
  DF: listOf(`d dc dd ds td ts dif difesa difensore difensori terzino libero stopper braccetto basso
    difensivo df defender`),
  MF: listOf(`c cc cen centrocampo centrocampista centrocampisti mediano mezzala mezz interno regista
    trequartista fantasista tornante mf midfielder`),
  FW: listOf(`a att attacco attaccante attaccanti punta centravanti ala alto offensivo fw forward
    striker winger`),
};

const STAFF =
  /^(vice ?)?(allenat|all\.|mister|dirigent|accompagnat|massaggiat|medico|fisioterap|preparat|president|direttor|tecnico|collaborat|segretari)/i;

/** The position that a role names, or null. */
export function positionOf(text) {
  const positionOfWord = (word) =>
    Object.keys(POSITION_WORDS).find((position) => POSITION_WORDS[position].includes(word));
  const words = wordsOf(text.replace(/\bd'/i, ""));
  return words.map(positionOfWord).find(Boolean) ?? null;
}

export function isStaffRole(text) {
  return STAFF.test(text);
}
