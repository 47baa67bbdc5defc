import { biographyOf, fullNameOf, publicNameOf } from "../../../domain/players/player.js";
import { z } from "../../../domain/schema.js";
import { readEntity } from "../../../lib/entities.js";
import { readCurrentId } from "../../../storage/playerAliases.js";

export const mergeableKindSchema = z.enum(["player", "team"], "Tipo di scheda non riconosciuto.");

/** A team, or a player by their id or an alias. */
export async function readMergeable(source, kind, id) {
  return readEntity(source, kind, kind === "player" ? await readCurrentId(source, id) : id);
}

/** As much of an entity as tells it from its double. Only its owner is given a hidden name. */
export function describeMergeable(kind, entity, editorId) {
  const { id, ownerId, category, archived } = entity;
  const shared = { id, ownerId, category, archived };
  if (kind === "team") {
    const { name, crestUrl, competitionIds } = entity;
    return { ...shared, name, crestUrl, competitionCount: competitionIds.length };
  }

  const { teamName, photoUrl, hidden } = entity;
  const isOwn = ownerId === editorId;
  const name = isOwn ? fullNameOf(entity) : publicNameOf(entity);
  const { birthYear } = isOwn ? entity : biographyOf(entity);
  return { ...shared, name, teamName, birthYear, photoUrl, hidden };
}
