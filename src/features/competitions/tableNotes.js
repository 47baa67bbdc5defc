import { colors } from "../../theme/tokens.js";
import { countOf } from "../../utils/numbers.js";

const ZONES = {
  promotion: { label: "Promozione", color: colors.green },
  playoff: { label: "Play-off", color: colors.cyan },
  playout: { label: "Play-out", color: colors.amber },
  relegation: { label: "Retrocessione", color: colors.red },
};

const TIE_ORDERS = { lots: "dal sorteggio", decider: "dallo spareggio" };
const EXCLUSIONS = { withdrawn: "ritirata", outOfRanking: "fuori classifica" };

/** The `{ label, color }` of the zone that holds a position, or null. */
export function zoneAt(zones, position) {
  const zone = zones.find(({ from, to }) => from <= position && position <= to);
  return zone ? ZONES[zone.kind] : null;
}

/** Each zone names its positions, so that the legend does not rest on colour alone. */
export function legendOf(zones) {
  return [...zones]
    .sort((first, second) => first.from - second.from)
    .map(({ kind, from, to }) => {
      const positions = from === to ? `${from}°` : `${from}°–${to}°`;
      return { color: ZONES[kind].color, label: `${ZONES[kind].label} (${positions})` };
    });
}

/** The sentences under a table. A home or away `side` leaves out what counts only in the whole. */
export function tableNotesOf({ teams, penalties, exclusions, tieBreak }, side) {
  const exclusionNotes = exclusions.map(
    ({ teamId, reason }) =>
      `${teams[teamId].name}: ${EXCLUSIONS[reason]}, le sue partite non contano.`,
  );
  if (side) return exclusionNotes;

  const penaltyNotes = penalties.map(
    ({ teamId, points, reason }) =>
      `* ${teams[teamId].name}: ${countOf(points, "punto", "punti")} di penalizzazione (${reason}).`,
  );
  const tieNotes = tieBreak === "headToHead" ? ["A pari punti decide la classifica avulsa."] : [];
  return [...penaltyNotes, ...exclusionNotes, ...tieNotes];
}

/** A sentence for each draw of lots or decider that orders some of a table's `rows`. */
export function tieOrderNotesOf({ teams, tieOrders }, rows) {
  return tieOrders.flatMap(({ reason, teamIds }) => {
    const names = rows
      .filter(({ teamId, settledBy }) => settledBy && teamIds.includes(teamId))
      .map(({ teamId }) => teams[teamId].name);
    return names.length > 0 ? [`Ordine deciso ${TIE_ORDERS[reason]}: ${names.join(", ")}.`] : [];
  });
}
