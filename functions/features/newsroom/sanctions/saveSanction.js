import { findSameCase, sanctionSchema, termsOf } from "../../../domain/discipline/sanction.js";
import { isInSeason } from "../../../domain/competitions/season.js";
import { invalidInput, notPossibleNow } from "../../../domain/refusal.js";
import { parseInput } from "../../../domain/schema.js";
import { fieldsToSave, nextVersion, saveSchema } from "../../../domain/versioning.js";
import { commitTransaction } from "../../../lib/commit.js";
import { readOne } from "../../../lib/documents.js";
import { readOwned } from "../../../lib/entities.js";
import { requireEditor } from "../../../lib/guards.js";
import {
  readSanctionsOfTeam,
  sanctionRef,
  storeSanction,
  withPublicName,
} from "../../../storage/sanctions.js";

/** A sanction's checked `fields` as they are stored, if the editor may give it. */
export async function prepareSanction(store, fields, editorId) {
  const { teamIds, season } = await readOwned(store, "competition", fields.competitionId, editorId);
  if (!teamIds.includes(fields.teamId)) {
    throw invalidInput("La squadra non è iscritta a questa competizione.", "teamId");
  }
  if (!isInSeason(fields.day, season)) {
    throw invalidInput(`Il giorno della partita è fuori dalla stagione ${season}.`, "day");
  }
  const playerId = fields.role === "player" ? fields.playerId : null;
  return withPublicName(store, { ...fields, ...termsOf(fields), playerId });
}

/** Enters, changes or lifts a sanction. An acceptance that made it no longer undoes it. */
export async function saveSanction(context, request) {
  const editorId = await requireEditor(context, request);
  const { id, ...form } = parseInput(saveSchema, request.data);

  await commitTransaction(context, async (store) => {
    const before = await readOne(store.reader, sanctionRef(store.db, id));
    const fields = fieldsToSave(sanctionSchema, before, form);
    if (before && before.competitionId !== fields.competitionId) {
      throw invalidInput("Un provvedimento non può cambiare competizione.");
    }
    const sanction = await prepareSanction(store, fields, editorId);
    const version = nextVersion(before, form);
    if (!before && findSameCase(await readSanctionsOfTeam(store, sanction), sanction)) {
      throw notPossibleNow(
        `${sanction.name} ha già un provvedimento per quella partita: modifica quello.`,
      );
    }
    const mergeIds = before?.playerId === sanction.playerId ? before.mergeIds : [];
    const origin = { mergeIds, acceptanceId: null, termsBefore: null };
    storeSanction(store, before, { id, ...sanction, ...origin, ...version });
  });
  return { id };
}
