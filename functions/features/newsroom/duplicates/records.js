import { biographyOf, fullNameOf, publicNameOf } from "../../../domain/players/player.js";
import { z } from "../../../domain/schema.js";
import { readEntity } from "../../../lib/entities.js";
import { readCurrentId } from "../../../storage/playerAliases.js";

// A record is a player or a team.

export const recordKindSchema = z.enum(["player", "team"], "Tipo di scheda non riconosciuto.");

export async function readRecord(source, kind, id) {
  return readEntity(source, kind, kind === "player" ? await readCurrentId(source, id) : id);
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
