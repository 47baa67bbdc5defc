import { hasLeague } from "../competitions/competition.js";
import { followPlan } from "../stages/bracket.js";
import { placesOf } from "../stages/places.js";
import { planSchema } from "../stages/plan.js";
import { ownResultsOf } from "../standings/standings.js";

// A fate is what a season did for a team: the kind of its zone, "wonPlayoff", "lostPlayout",
// "withdrawn", or null.

/** The ties of the last round of a league's "playoff" or "playout". */
function decidingTiesOf(stages, zone) {
  return stages.findLast((stage) => stage.zone === zone)?.rounds.at(-1).ties ?? [];
}

/**
 * How a competition ended: its `entrants` in the table's order, as `{ teamId, position, fate }`, and
 * why that may still change: `missingResults`, `openTies`, and whether a zone's edge `needsLots`.
 */
export function outcomeOf(competition, ledger) {
  const settled = { missingResults: 0, openTies: 0, needsLots: false };
  if (!hasLeague(competition)) {
    const entrants = competition.teamIds.map((teamId) => ({ teamId, position: null, fate: null }));
    return { ...settled, entrants };
  }

  const results = ownResultsOf(ledger);
  const table = placesOf(ledger.rules, results, (ledger.plan ?? planSchema.parse({})).league);
  const stages = ledger.plan ? followPlan(ledger).bracket.stages : [];
  const ties = {
    playoff: decidingTiesOf(stages, "playoff"),
    playout: decidingTiesOf(stages, "playout"),
  };
  const zoneOf = ({ position }) =>
    competition.zones.find(({ from, to }) => position >= from && position <= to)?.kind ?? null;

  function fateOf(row) {
    const { teamId } = row;
    const hasWithdrawn = (exclusion) =>
      exclusion.teamId === teamId && exclusion.reason === "withdrawn";
    const hasLost = ({ sides, winnerId }) =>
      winnerId && winnerId !== teamId && sides.some((side) => side.teamId === teamId);

    if (competition.exclusions.some(hasWithdrawn)) return "withdrawn";
    if (ties.playoff.some(({ winnerId }) => winnerId === teamId)) return "wonPlayoff";
    if (ties.playout.some(hasLost)) return "lostPlayout";
    const zone = results.length > 0 ? zoneOf(row) : null;
    const wasPlayedOff = ties[zone]?.length > 0 && ties[zone].every(({ winnerId }) => winnerId);
    return wasPlayedOff ? null : zone;
  }

  const level = table.rows.filter(({ teamId }) => table.levelIds.includes(teamId));
  const straddlesZones = (row) =>
    level.some((other) => other.points === row.points && zoneOf(other) !== zoneOf(row));
  return {
    entrants: table.rows.map((row) => {
      const position = results.length > 0 ? row.position : null;
      return { teamId: row.teamId, position, fate: fateOf(row) };
    }),
    missingResults: table.isOver ? 0 : table.missingResults,
    openTies: [...ties.playoff, ...ties.playout].filter(({ winnerId }) => !winnerId).length,
    needsLots: level.some(straddlesZones),
  };
}
