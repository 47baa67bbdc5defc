import { parseInput } from "../../../domain/schema.js";
import { clubWith, foundClub, namesOf } from "../../../domain/teams/club.js";
import {
  newTeamOf,
  newTeamSchema,
  splitTeamName,
  teamIn,
  teamSchema,
} from "../../../domain/teams/team.js";
import { fieldsToSave, nextVersion, saveSchema } from "../../../domain/versioning.js";
import { commitTransaction } from "../../../lib/commit.js";
import { readOne } from "../../../lib/documents.js";
import { entityRef, readEntity, requirePickable } from "../../../lib/entities.js";
import { requireEditor, requireOwner } from "../../../lib/guards.js";
import { storeEntity } from "../../../storage/changeEntities.js";
import { readChosenGround } from "../grounds/chosenGround.js";
import { readSoleClub, removeClub } from "./deleteClub.js";

async function readChosenClub(store, { clubId }, team) {
  const club = await readEntity(store, "club", clubId);
  if (clubId !== team?.clubId) requirePickable(club, "clubId");
  return club;
}

// The club takes its first team's id and form, so a form that is sent twice makes one of each.
async function storeOwnClub(store, { id, ownerId, name, shortName }, form) {
  const before = await readOne(store.reader, entityRef(store.db, "club", id));
  const names = {
    name: splitTeamName(name).clubName,
    shortName: shortName && splitTeamName(shortName).clubName,
  };
  const base = before ?? foundClub({ id, ownerId, ...names });
  requireOwner(base.ownerId, ownerId);
  const club = clubWith(base, { ...base, ...names, ...nextVersion(before, form) }, base.ground);
  return storeEntity(store, "club", before, club);
}

async function teamMadeBy(store, fields, { before, form, editorId }) {
  const given = { ...fields, id: form.id, ownerId: editorId };
  const club = given.clubId
    ? await readChosenClub(store, given, before)
    : await storeOwnClub(store, given, form);
  const { competitionIds, archived } = before ?? { competitionIds: [], archived: false };
  return { ...newTeamOf(club, given), competitionIds, archived };
}

function holdsOnlyName(club) {
  return !club.crestUrl && !club.groundId && namesOf(club).length === 1;
}

async function teamChangedBy(store, fields, { before }) {
  const club = await readChosenClub(store, fields, before);
  const ground = await readChosenGround(store, fields, before);
  const emptiedClub = club.id !== before.clubId && (await readSoleClub(store, before));
  if (emptiedClub && holdsOnlyName(emptiedClub)) removeClub(store, emptiedClub);
  return teamIn({ ...before, ...fields, ground }, club);
}

export async function saveTeam(context, request) {
  const editorId = await requireEditor(context, request);
  const form = parseInput(saveSchema, request.data);
  const isNew = form.version === 0;
  const teamFrom = isNew ? teamMadeBy : teamChangedBy;

  await commitTransaction(context, async (store) => {
    const before = await readOne(store.reader, entityRef(store.db, "team", form.id));
    const fields = isNew
      ? fieldsToSave(newTeamSchema, null, form)
      : fieldsToSave(teamSchema, before, form);
    if (before) requireOwner(before.ownerId, editorId);
    const version = nextVersion(before, form);
    const team = await teamFrom(store, fields, { before, form, editorId });
    storeEntity(store, "team", before, { ...team, ...version });
  });
  return { id: form.id };
}
