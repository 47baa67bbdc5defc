import { formatPosition } from "../../football/results/labels.js";
import { colors } from "../../theme/tokens.js";
import { countOf } from "../../utils/numbers.js";

const FATE_LABELS = {
  promotion: "promossa",
  wonPlayoff: "vince i play-off",
  playoff: "zona play-off",
  playout: "zona play-out",
  lostPlayout: "perde i play-out",
  relegation: "retrocessa",
  withdrawn: "ritirata",
};

export const ARRIVES = { name: "enter-outline", color: colors.green };
export const LEAVES = { name: "exit-outline", color: colors.amber };

/** "1ª, promossa", or "" for a team with no place. */
export function standingOf({ position, fate }) {
  return [position && formatPosition(position), FATE_LABELS[fate]].filter(Boolean).join(", ");
}

/** Where a team comes from or goes to, as seen from `competition`. */
export function journeyOf({ origin, destination }, competition) {
  if (origin !== competition) return `Arriva da ${origin.name}`;
  if (destination === competition) return "Resta";
  return destination ? `Va in ${destination.name}` : "Esce dai tuoi gironi";
}

/** Why a competition's proposal may still change, or "". */
export function doubtsOf({ missingResults, openTies, needsLots }) {
  const doubts = [
    missingResults > 0 && countOf(missingResults, "risultato mancante", "risultati mancanti"),
    openTies > 0 && countOf(openTies, "spareggio da decidere", "spareggi da decidere"),
    needsLots && "un pari merito da risolvere",
  ].filter(Boolean);
  return doubts.length > 0 ? `Verdetti provvisori: ${doubts.join(", ")}.` : "";
}

export function describeSquadMoves({ moved, ofUnknownAge }) {
  const sentences = [
    moved === 0
      ? "Nessun giocatore doveva salire."
      : `${countOf(moved, "giocatore è salito", "giocatori sono saliti")}.`,
    ofUnknownAge > 0 &&
      `${countOf(ofUnknownAge, "resta dov'è", "restano dove sono")} perché manca l'anno di nascita.`,
  ];
  return sentences.filter(Boolean).join(" ");
}
