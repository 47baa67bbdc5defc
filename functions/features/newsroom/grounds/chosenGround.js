import { groundSummaryOf } from "../../../domain/teams/ground.js";
import { readEntity, requirePickable } from "../../../lib/entities.js";

/** The summary of the ground that a form's `fields` name, or null. `stored` is what it saves over. */
export async function readChosenGround(source, { groundId }, stored) {
  if (!groundId) return null;
  const ground = await readEntity(source, "ground", groundId);
  if (groundId !== stored.groundId) requirePickable(ground, "groundId");
  return groundSummaryOf(ground);
}
