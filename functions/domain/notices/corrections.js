import { scan } from "./mentions.js";
import { doubtful } from "./readings.js";
import { readSanctionRows } from "./sanctionRows.js";

const DOUBTS = {
  correction: "Un'errata corrige nomina una nostra squadra: leggila nel comunicato.",
  correctedSanction: "È in un'errata corrige: controlla che sia la versione giusta.",
};

/**
 * An "errata corrige" is free text, and often quotes the mistake too, so none of it is sure. Its
 * lines about our teams are `found` as one doubt, and each of the `sanctions` that it lists is another.
 */
export function readCorrections(allLines, circumstances) {
  const namesATeam = ({ text }) =>
    scan(text, circumstances.index.vocabulary).mentions.some(({ isWhole }) => isWhole);
  const lines = allLines.filter(namesATeam);
  return {
    found: lines.length > 0 ? [{ ...doubtful(DOUBTS.correction, []), lines }] : [],
    sanctions: readSanctionRows(allLines, circumstances).map((reading) => ({
      ...reading,
      doubt: DOUBTS.correctedSanction,
    })),
  };
}
