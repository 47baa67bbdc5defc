import { parseInput } from "../../../domain/schema.js";
import { clubSchema, clubWith } from "../../../domain/teams/club.js";
import { fieldsToSave, nextVersion, saveSchema } from "../../../domain/versioning.js";
import { requireEditor, requireOwner } from "../../../lib/guards.js";
import { changeEntity } from "../../../storage/changeEntities.js";
import { readChosenGround } from "../grounds/chosenGround.js";

/** Changes a club. A new one is made with its first team. */
export async function saveClub(context, request) {
  const { db } = context;
  const editorId = await requireEditor(context, request);
  const { id, ...form } = parseInput(saveSchema, request.data);

  await changeEntity(context, "club", id, async (club, reader) => {
    const fields = fieldsToSave(clubSchema, club, form);
    requireOwner(club.ownerId, editorId);
    const ground = await readChosenGround({ db, reader }, fields, club);
    return { ...clubWith(club, fields, ground), ...nextVersion(club, form) };
  });
  return { id };
}
