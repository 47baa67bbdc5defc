import { isLive } from "../domain/match/status.js";
import { dataOf } from "../lib/documents.js";
import { entityRef } from "../lib/entities.js";
import { changeMatch } from "./changeMatch.js";

export const URGENCY_FIELDS = ["status", "kickoff"];

/** As much of each match as `matchSteps` needs. */
export async function readUrgencies(db, matchIds) {
  if (matchIds.length === 0) return [];
  const references = matchIds.map((id) => entityRef(db, "match", id));
  const snapshots = await db.getAll(...references, { fieldMask: URGENCY_FIELDS });
  return snapshots.map(dataOf).filter(Boolean);
}

/**
 * The steps that change each match: first those that are live, then those nearest to today. A match
 * that is gone is passed over.
 */
export function matchSteps({ now }, matches, change, alsoRead) {
  const today = now();
  const distanceOf = (match) => (isLive(match) ? -1 : Math.abs(match.kickoff - today));

  async function changeIfThere(context, matchId) {
    try {
      await changeMatch(context, matchId, change, alsoRead);
    } catch (error) {
      if (error.code !== "not-found") throw error;
    }
  }

  return matches
    .toSorted((first, second) => distanceOf(first) - distanceOf(second))
    .map((match) => (context) => changeIfThere(context, match.id));
}
