import { FieldValue } from "firebase-admin/firestore";
import { MAX_CUP_TEAMS } from "../../domain/competitions/competition.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { compareNames } from "../../domain/search.js";
import { readAll, readHoldingAny } from "../../lib/documents.js";
import { entityRef, readOwned } from "../../lib/entities.js";
import { requireEditor, roleRef } from "../../lib/guards.js";
import { readOpenInvitations } from "./invitations.js";

const clubInputSchema = z.object({ clubId: idSchema });
const removeSchema = clubInputSchema.extend({ userId: idSchema });
const teamsInputSchema = z.object({
  teamIds: z.array(idSchema).max(MAX_CUP_TEAMS, "Troppe squadre."),
});

async function readCorrespondents(db, clubIds) {
  const records = await readHoldingAny(db.collection("roles"), "clubIds", clubIds);
  return records.sort((first, second) => compareNames(first.displayName, second.displayName));
}

/** For the club's owner: its `correspondents` and its open `invitations`. */
export async function listOfClub(context, request) {
  const { db, now } = context;
  const editorId = await requireEditor(context, request);
  const { clubId } = parseInput(clubInputSchema, request.data);
  await readOwned(context, "club", clubId, editorId);

  const invitations = await readOpenInvitations({ db, now }, clubId);
  const records = await readCorrespondents(db, [clubId]);
  const correspondents = records.map(({ id, displayName, email }) => ({ id, displayName, email }));
  return { correspondents, invitations };
}

/** For any editor: by team id, the names of its club's correspondents. */
export async function listOfTeams(context, request) {
  const { db } = context;
  await requireEditor(context, request);
  const { teamIds } = parseInput(teamsInputSchema, request.data);

  const references = teamIds.map((id) => entityRef(db, "team", id));
  const teams = (await readAll(db, references)).filter(Boolean);
  const clubIds = teams.map(({ clubId }) => clubId);
  const records = await readCorrespondents(db, clubIds);
  const namesFor = ({ clubId }) =>
    records.filter((record) => record.clubIds.includes(clubId)).map((record) => record.displayName);
  return Object.fromEntries(teams.map((team) => [team.id, namesFor(team)]));
}

export async function remove(context, request) {
  const { db } = context;
  const editorId = await requireEditor(context, request);
  const { clubId, userId } = parseInput(removeSchema, request.data);

  await db.runTransaction(async (transaction) => {
    await readOwned({ db, reader: transaction }, "club", clubId, editorId);
    const record = await transaction.get(roleRef(db, userId));
    if (!record.get("clubIds")?.includes(clubId)) return;
    transaction.update(record.ref, { clubIds: FieldValue.arrayRemove(clubId) });
  });
}
