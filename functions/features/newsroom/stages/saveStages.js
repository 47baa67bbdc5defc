import { isUnplayed } from "../../../domain/match/resultEntry.js";
import { notPossibleNow } from "../../../domain/refusal.js";
import { parseInput } from "../../../domain/schema.js";
import { followPlan } from "../../../domain/stages/bracket.js";
import { requirePlayablePlan } from "../../../domain/stages/checkPlan.js";
import { planSchema } from "../../../domain/stages/plan.js";
import { fieldsToSave, nextVersion, saveSchema } from "../../../domain/versioning.js";
import { commitTransaction } from "../../../lib/commit.js";
import { readOwned } from "../../../lib/entities.js";
import { requireEditor } from "../../../lib/guards.js";
import { storeEntity } from "../../../storage/changeEntities.js";
import { readLedger, stagePlanRef, storeStagePlan } from "../../../storage/stagePlans.js";

function requirePlayedMatchesStay(ledger, plan) {
  const played = followPlan({ ...ledger, plan }).strays.find((match) => !isUnplayed(match));
  if (!played) return;

  const { teams } = ledger.rules;
  const title = `${teams[played.homeTeamId].name} – ${teams[played.awayTeamId].name}`;
  throw notPossibleNow(`${title} ha già un risultato: azzerala prima di toglierla dal tabellone.`);
}

/** Saves the whole plan of a competition's stages. Its matches follow before this replies. */
export async function saveStages(context, request) {
  const editorId = await requireEditor(context, request);
  const { id, ...form } = parseInput(saveSchema, request.data);

  await commitTransaction(context, async (store) => {
    const competition = await readOwned(store, "competition", id, editorId);
    const before = (await store.reader.get(stagePlanRef(store.db, id))).data();
    const plan = fieldsToSave(planSchema, before, form);
    const version = nextVersion(before, form);
    requirePlayablePlan(plan, competition);
    requirePlayedMatchesStay(await readLedger(store, id), plan);

    const stageNames = plan.stages.map(({ name }) => name);
    storeStagePlan(store, id, { ...plan, ...version });
    storeEntity(store, "competition", competition, { ...competition, stageNames });
  });
  return { id };
}
