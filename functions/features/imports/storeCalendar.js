import { isDeepStrictEqual } from "node:util";
import { fixtureKeyOf } from "../../domain/competitions/schedule.js";
import { groupsOf } from "../../domain/groupBy.js";
import { requirePossibleDates } from "../../domain/match/dates.js";
import { withRecord } from "../../domain/match/matchRecord.js";
import { notPossibleNow } from "../../domain/refusal.js";
import { stateOfRow, stateWithFacts } from "../../domain/spreadsheets/applyRow.js";
import { comparisonOf } from "../../domain/spreadsheets/calendarSteps.js";
import { withTeamsOf } from "../../domain/spreadsheets/planCup.js";
import { legIdOf } from "../../domain/spreadsheets/planTies.js";
import { FACTS, withSaid } from "../../domain/spreadsheets/rowFacts.js";
import { planOf } from "../../domain/stages/plan.js";
import { FIRST_VERSION, versionAfter } from "../../domain/versioning.js";
import { commitBatch, commitTransaction, withRefreshesJoined } from "../../lib/commit.js";
import { readOwned } from "../../lib/entities.js";
import { mapConcurrently } from "../../lib/mapConcurrently.js";
import { storeEntity } from "../../storage/changeEntities.js";
import { changeMatch } from "../../storage/changeMatch.js";
import { storeSaid } from "../../storage/importMemory.js";
import { readSchedule } from "../../storage/readMatches.js";
import { refreshSummary } from "../../storage/sharedDocuments.js";
import { stagePlanRef, storeStagePlan } from "../../storage/stagePlans.js";
import { storeMatches } from "../../storage/storeMatch.js";
import { createMissing } from "./createMissing.js";
import { requireGrounds } from "./grounds.js";
import { readStageStates } from "./planCalendar.js";

const thatAre = (outcomes, steps) => steps.filter(({ outcome }) => outcomes.includes(outcome));

// Each transaction reads the competition again: it may have changed or gone since the plan was made.
async function readCircumstances(source, steps, { competition: { id }, editorId }) {
  const competition = await readOwned(source, "competition", id, editorId);
  await requireGrounds(source, steps);
  return { competition, editorId, now: source.now() };
}

/** By id, what has been said after these steps, where that is news. */
function saidAfter(steps, { saidById }) {
  const entries = steps.map((step) => [
    step.id,
    withSaid(saidById[step.id], step, step.facts ?? FACTS),
  ]);
  return Object.fromEntries(entries.filter(([id, said]) => !isDeepStrictEqual(said, saidById[id])));
}

async function requireStillMissing(source, competitionId, steps) {
  const schedule = await readSchedule(source, competitionId);
  const storedKeys = new Set(schedule.map(fixtureKeyOf));
  const entered = steps.find((step) => storedKeys.has(fixtureKeyOf(step)));
  if (entered) {
    throw notPossibleNow(`${entered.title} è appena stata inserita a mano: ripeti l'importazione.`);
  }
}

function createMatches(context, newSteps, target) {
  const { id } = target.competition;
  return createMissing(context, "matches", newSteps, async (store, steps) => {
    const circumstances = await readCircumstances(store, steps, target);
    await requireStillMissing(store, id, steps);
    const states = steps.map((step) =>
      withRecord(stateOfRow(step, circumstances), { revision: 1 }),
    );
    for (const state of states) requirePossibleDates(null, state, circumstances.now);
    storeMatches(
      store,
      states.map((after) => ({ before: null, after })),
    );
    storeSaid(store, id, saidAfter(steps, target));
  });
}

// A match may have been started or edited since it was planned, so it is judged again.
function updateMatch(context, matchId, step, target) {
  return changeMatch(context, matchId, async (state, { transaction }) => {
    if (state.match.competitionId !== target.competition.id) return state;
    const row = withTeamsOf(state.match, step);
    const circumstances = await readCircumstances(
      { ...context, reader: transaction },
      [row],
      target,
    );
    // A tie that was removed and is made again starts with no past.
    const saidById = step.outcome === "new" ? {} : target.saidById;
    const { outcome, facts } = comparisonOf(row, state, { ...target, ...circumstances, saidById });
    return outcome === "changed" ? stateWithFacts(state, row, facts, circumstances) : state;
  });
}

async function storePlan(context, { competition: { id }, editorId, plan, storedPlan }) {
  if (storedPlan && isDeepStrictEqual(planOf(storedPlan), plan)) return;
  await commitTransaction(context, async (store) => {
    const competition = await readOwned(store, "competition", id, editorId);
    const latest = await store.reader.get(stagePlanRef(store.db, id));
    if (latest.get("version") !== storedPlan?.version) {
      throw notPossibleNow("Il tabellone è appena stato modificato: ripeti l'importazione.");
    }
    const stageNames = plan.stages.map(({ name }) => name);
    storeStagePlan(store, id, {
      ...plan,
      ...(storedPlan ? versionAfter(storedPlan) : FIRST_VERSION),
    });
    storeEntity(store, "competition", competition, { ...competition, stageNames });
  });
}

/** A round at a time, since its results are what makes the matches of the next. */
async function storeTies(context, steps, target) {
  if (steps.length === 0) return;
  await storePlan(context, target);
  for (const ofLeg of groupsOf(steps, ({ round, tie }) => `${round} ${tie?.leg}`)) {
    const states = await readStageStates(context.db, target.competition.id);
    const matchIds = new Map(states.map(({ match }) => [legIdOf(match), match.id]));
    await withRefreshesJoined(context, (joined) =>
      mapConcurrently(
        ofLeg.filter(({ id }) => matchIds.has(id)),
        (step) => updateMatch(joined, matchIds.get(step.id), step, target),
      ),
    );
  }
}

export async function storeCalendar(context, target) {
  const { competition, steps } = target;
  const ofLeague = steps.filter(({ isOfTie }) => !isOfTie);
  const ofTies = steps.filter(({ isOfTie }) => isOfTie);

  await createMatches(context, thatAre(["new"], ofLeague), target);
  // An earlier import may have been cut off between its last match and the table.
  await refreshSummary(context, `ledgers/${competition.id}`);
  await withRefreshesJoined(context, (joined) =>
    mapConcurrently(thatAre(["changed"], ofLeague), (step) =>
      updateMatch(joined, step.id, step, target),
    ),
  );
  await storeTies(context, thatAre(["new", "changed"], ofTies), target);

  const heard = [...steps.filter(({ facts }) => facts), ...thatAre(["new"], ofTies)];
  await commitBatch(context, (store) => storeSaid(store, competition.id, saidAfter(heard, target)));
}
