import { isDeepStrictEqual } from "node:util";
import { chunksOf, MAX_QUERY_VALUES } from "../../domain/chunks.js";
import { notPossibleNow } from "../../domain/refusal.js";
import { followPlan } from "../../domain/stages/bracket.js";
import { planOf } from "../../domain/stages/plan.js";
import { versionAfter } from "../../domain/versioning.js";
import { commitTransaction, withRefreshesJoined } from "../../lib/commit.js";
import { readAll } from "../../lib/documents.js";
import { entityRef, readOwned } from "../../lib/entities.js";
import { mapConcurrently } from "../../lib/mapConcurrently.js";
import { deleteBareFixtures, readBareFixtures } from "../../storage/bareFixtures.js";
import { storeEntity } from "../../storage/changeEntities.js";
import { readChanges } from "../../storage/matchHistory.js";
import { readLedger, stagePlanRef, storeStagePlan } from "../../storage/stagePlans.js";
import { succeeds } from "./succeeds.js";

const CHANGED_MESSAGE = "Nel frattempo il tabellone è cambiato.";

/** The states of those of some matches that only the acceptance and the bracket have changed. */
async function readUntouched(store, matches, acceptanceId) {
  const bare = [];
  const matchIds = matches.map(({ id }) => id);
  for (const chunk of chunksOf(matchIds, MAX_QUERY_VALUES)) {
    bare.push(...(await readBareFixtures(store, chunk)));
  }
  const histories = await mapConcurrently(bare, (state) => {
    const { revision } = state.record;
    return readChanges(store.db, state, { newest: revision, count: revision + 1 });
  });
  const isOwn = (change) => change.acceptanceId === acceptanceId || change.cause === "bracket";
  return bare.filter((_, index) => histories[index].every(isOwn));
}

async function restorePlan(store, { id, editorId }, { competitionId, before, after }) {
  const stored = (await store.reader.get(stagePlanRef(store.db, competitionId))).data();
  const isAsBefore = (plan) => isDeepStrictEqual(planOf(plan), before);
  if (!stored || isAsBefore(stored) || isAsBefore(after)) return;
  if (!isDeepStrictEqual(planOf(stored), after)) throw notPossibleNow(CHANGED_MESSAGE);

  const competition = await readOwned(store, "competition", competitionId, editorId);
  const { strays } = followPlan({ ...(await readLedger(store, competitionId)), plan: before });
  const untouched = await readUntouched(store, strays, id);
  if (untouched.length < strays.length) throw notPossibleNow(CHANGED_MESSAGE);

  const stageNames = before.stages.map(({ name }) => name);
  storeStagePlan(store, competitionId, { ...before, ...versionAfter(stored) });
  storeEntity(store, "competition", competition, { ...competition, stageNames });
}

// The bracket would leave a match that the spreadsheet dated or scored, taking it for someone's work.
async function deleteStrays(store, { id, editorId }, { competitionId }) {
  await readOwned(store, "competition", competitionId, editorId);
  const ledger = await readLedger(store, competitionId);
  const strays = ledger.plan ? followPlan(ledger).strays : [];
  deleteBareFixtures(store, await readUntouched(store, strays, id));
}

/**
 * Takes back an acceptance's draws, whose results are undone already. A draw stays whole if it or
 * one of its matches has been worked on since. Gives the titles of those that stay.
 */
export async function undoDraws(context, acceptance) {
  const { db } = context;
  const keptReferences = [];
  await withRefreshesJoined(context, async (joined) => {
    for (const draw of acceptance.draws) {
      const commits = (step) =>
        succeeds(commitTransaction(joined, (store) => step(store, acceptance, draw)));
      const isRestored = await commits(restorePlan);
      if (!isRestored) keptReferences.push(entityRef(db, "competition", draw.competitionId));
      await commits(deleteStrays);
    }
  });
  const kept = (await readAll(db, keptReferences)).filter(Boolean);
  return kept.map(({ name }) => `il tabellone di ${name}`);
}
