import {
  findSameCase,
  haveSameTerms,
  sanctionSchema,
  termsOf,
  termsSchema,
} from "../../domain/discipline/sanction.js";
import { groupsOf } from "../../domain/groupBy.js";
import { MAX_DECISIONS } from "../../domain/notices/limits.js";
import { notPossibleNow } from "../../domain/refusal.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { FIRST_VERSION, versionAfter } from "../../domain/versioning.js";
import { commitTransaction } from "../../lib/commit.js";
import { readOne } from "../../lib/documents.js";
import { readEntity } from "../../lib/entities.js";
import { requireEditor } from "../../lib/guards.js";
import { mapConcurrently } from "../../lib/mapConcurrently.js";
import { randomId } from "../../lib/randomId.js";
import { noteAccepted, openAcceptance } from "../../storage/acceptances.js";
import { readSanctionsOfTeam, sanctionRef, storeSanction } from "../../storage/sanctions.js";
import { prepareSanction } from "../newsroom/sanctions/saveSanction.js";
import { asOutcome } from "./accept.js";

// One that contradicts a stored sanction must name the terms that it `replaces`.
const decisionSchema = z.object({
  sanction: sanctionSchema,
  replaces: termsSchema.nullish(),
  answerId: idSchema.nullish(),
});

const inputSchema = z.object({
  id: idSchema,
  decisions: z
    .array(decisionSchema)
    .min(1, "Non c'è niente da salvare.")
    .max(MAX_DECISIONS, `Al massimo ${MAX_DECISIONS} provvedimenti alla volta.`),
});

/** Gives the id of the sanction that holds the decision. */
async function storeDecision(store, { sanction: fields, replaces }) {
  const { acceptanceId, callerId } = store;
  const sanction = await prepareSanction(store, fields, callerId);
  const before = findSameCase(await readSanctionsOfTeam(store, sanction), sanction);
  if (!before) {
    const origin = { id: randomId(), mergeIds: [], acceptanceId, termsBefore: null };
    storeSanction(store, null, { ...sanction, ...origin, ...FIRST_VERSION });
    return origin.id;
  }
  if (haveSameTerms(before, sanction)) return before.id;
  if (!replaces || !haveSameTerms(before, replaces)) {
    throw notPossibleNow("Nel frattempo è stato salvato un altro provvedimento.");
  }
  const termsBefore = before.acceptanceId === acceptanceId ? before.termsBefore : termsOf(before);
  const changes = { ...termsOf(sanction), acceptanceId, termsBefore, ...versionAfter(before) };
  storeSanction(store, before, { ...before, ...changes });
  return before.id;
}

/** As `accept` does for matches. The outcome of a saved decision has its `sanctionId`. */
export async function acceptSanctions(context, request) {
  const editorId = await requireEditor(context, request);
  const { id, decisions } = parseInput(inputSchema, request.data);
  const accepting = await openAcceptance(context, id, editorId);
  const outcomeOf = new Map();

  // A competition's go one after the other, since each writes the same document.
  async function storeInTurn(ofCompetition) {
    for (const decision of ofCompetition) {
      const saving = commitTransaction(accepting, (store) => storeDecision(store, decision));
      outcomeOf.set(
        decision,
        await saving.then((sanctionId) => ({ status: "saved", sanctionId }), asOutcome),
      );
    }
  }

  await mapConcurrently(
    groupsOf(decisions, ({ sanction }) => sanction.competitionId),
    storeInTurn,
  );
  const outcomes = decisions.map((decision) => outcomeOf.get(decision));
  await noteAccepted(accepting, {
    sanctionIds: outcomes.flatMap(({ sanctionId }) => sanctionId ?? []),
    answerIds: decisions.flatMap(({ answerId }) => answerId ?? []),
  });
  return { outcomes };
}

/** Puts back what an acceptance did to some sanctions. Gives the names in those that have changed since. */
export async function undoSanctions(context, acceptanceId, sanctionIds) {
  async function undoOne(store, id) {
    const sanction = await readOne(store.reader, sanctionRef(store.db, id));
    if (!sanction) return [];
    const { ownerId } = await readEntity(store, "competition", sanction.competitionId);
    if (sanction.acceptanceId !== acceptanceId || ownerId !== store.callerId)
      return [sanction.name];

    const origin = { acceptanceId: null, termsBefore: null, ...versionAfter(sanction) };
    storeSanction(
      store,
      sanction,
      sanction.termsBefore && { ...sanction, ...sanction.termsBefore, ...origin },
    );
    return [];
  }

  const keptNames = await mapConcurrently(sanctionIds, (id) =>
    commitTransaction(context, (store) => undoOne(store, id)),
  );
  return keptNames.flat();
}
