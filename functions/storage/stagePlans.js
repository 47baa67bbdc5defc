import { followPlan } from "../domain/stages/bracket.js";
import { planOf } from "../domain/stages/plan.js";
import { tableRulesOf } from "../domain/standings/table.js";
import { storeShared } from "./sharedDocuments.js";

export function stagePlanRef(db, competitionId) {
  return db.collection("stagePlans").doc(competitionId);
}

/** The ledger has a copy, so a result moves the bracket on with no further read. */
export function storeStagePlan(store, competitionId, plan) {
  store.writer.set(stagePlanRef(store.db, competitionId), plan);
  storeShared(store, `ledgers/${competitionId}`, { fields: { plan: planOf(plan) } });
}

export async function readLedger({ db, reader = db }, competitionId) {
  const [ledger] = await reader.getAll(db.collection("ledgers").doc(competitionId));
  return ledger.data();
}

/** What a competition's stages are waiting for their owner to do. */
export async function readStageTasks(source, competitionId) {
  const ledger = await readLedger(source, competitionId);
  return ledger.plan ? followPlan(ledger).bracket.tasks : [];
}

/** What a competition's ledger should hold besides its matches: `rules`, and any `plan`. */
export async function readLedgerFields({ db, reader = db }, competition) {
  const [plan] = await reader.getAll(stagePlanRef(db, competition.id));
  return { rules: tableRulesOf(competition), ...(plan.exists && { plan: planOf(plan.data()) }) };
}
