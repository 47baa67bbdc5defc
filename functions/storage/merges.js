import { notPossibleNow } from "../domain/refusal.js";
import { teamIdsIn, withNewTeamIds } from "../domain/teams/teamIds.js";
import { readHoldingAny } from "../lib/documents.js";

const ID_CHANGES = ["formerId", "unmergedPlayer", "mergedTeam", "unmergedTeam"];

/** Every id that a player or team answers to. */
export function idsOf({ id, aliases = [], mergedIds = [] }) {
  return [...new Set([id, ...aliases, ...mergedIds])];
}

/** Until an entity's matches all have its id, it cannot be told which they are. */
export async function requireSettled(db, entities) {
  const ids = entities.flatMap(idsOf);
  const notes = await db.collection("staleCopies").where("kind", "in", ID_CHANGES).get();
  const moving = notes.docs.find((note) => ids.includes(note.get("id")));
  if (!moving) return;
  throw notPossibleNow(`Sto ancora aggiornando «${moving.get("title")}». Riprova tra poco.`);
}

export function mergeRef(db, id) {
  return db.collection("merges").doc(id);
}

/** The merges, undone or not, in which any of these players or teams took part. */
export function readMergesOf(db, kind, ids) {
  return readHoldingAny(db.collection("merges").where("kind", "==", kind), "ids", ids);
}

/**
 * Taps or changes from before a merge of teams or its undoing, naming each team as `match` now
 * does. It reads nothing if they name no other team.
 */
export async function withTeamsOf({ db }, match, data) {
  const strayIds = teamIdsIn(data).filter((id) => !match.teamIds.includes(id));
  if (strayIds.length === 0) return data;

  const newIds = new Map();
  for (const { ids } of await readMergesOf(db, "team", strayIds)) {
    const playingId = ids.find((id) => match.teamIds.includes(id));
    if (!playingId) continue;
    for (const strayId of strayIds.filter((id) => ids.includes(id))) newIds.set(strayId, playingId);
  }
  return withNewTeamIds(data, newIds);
}
