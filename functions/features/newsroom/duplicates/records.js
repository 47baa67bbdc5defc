import { biographyOf, fullNameOf, publicNameOf } from "../../../domain/players/player.js";
import { notPossibleNow } from "../../../domain/refusal.js";
import { z } from "../../../domain/schema.js";
import { readEntity } from "../../../lib/entities.js";
import { readCurrentId } from "../../../storage/playerAliases.js";

// A record is a player or a team.

const ID_CHANGES = ["formerId", "unmergedPlayer", "mergedTeam", "unmergedTeam"];

export const recordKindSchema = z.enum(["player", "team"], "Tipo di scheda non riconosciuto.");

export async function readRecord(source, kind, id) {
  return readEntity(source, kind, kind === "player" ? await readCurrentId(source, id) : id);
}

/** Every id that a record answers to. */
export function idsOf({ id, aliases = [], mergedIds = [] }) {
  return [...new Set([id, ...aliases, ...mergedIds])];
}

/** Until a record's matches all have its id, it cannot be told which they are. */
export async function requireSettled(db, records) {
  const ids = records.flatMap(idsOf);
  const notes = await db.collection("staleCopies").where("kind", "in", ID_CHANGES).get();
  const moving = notes.docs.find((note) => ids.includes(note.get("id")));
  if (!moving) return;
  throw notPossibleNow(`Sto ancora aggiornando «${moving.get("title")}». Riprova tra poco.`);
}

/** As much of a record as tells it from its double. Only its owner is given a hidden name. */
export function describeRecord(kind, record, editorId) {
  const { id, ownerId, category, archived } = record;
  const shared = { id, ownerId, category, archived };
  if (kind === "team") {
    const { name, crestUrl, competitionIds } = record;
    return { ...shared, name, crestUrl, competitionCount: competitionIds.length };
  }

  const { teamName, photoUrl, hidden } = record;
  const isOwn = ownerId === editorId;
  const name = isOwn ? fullNameOf(record) : publicNameOf(record);
  const { birthYear } = isOwn ? record : biographyOf(record);
  return { ...shared, name, teamName, birthYear, photoUrl, hidden };
}
