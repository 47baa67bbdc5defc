import { fixtureKeyOf, isSameFixture } from "../../domain/competitions/schedule.js";
import { requirePossibleDates } from "../../domain/match/dates.js";
import { EMPTY_RECORD, withRecord } from "../../domain/match/matchRecord.js";
import { notPossibleNow } from "../../domain/refusal.js";
import {
  compareWithMatch,
  planCalendar,
  stateAfter,
} from "../../domain/spreadsheets/planCalendar.js";
import { derivedId } from "../../lib/derivedId.js";
import { readAll, readQuery } from "../../lib/documents.js";
import { readOwned } from "../../lib/entities.js";
import { mapConcurrently } from "../../lib/mapConcurrently.js";
import { changeMatch } from "../../storage/changeMatch.js";
import { readSchedule } from "../../storage/readMatches.js";
import { refreshSummary } from "../../storage/sharedDocuments.js";
import { storeMatches } from "../../storage/storeMatch.js";
import { createMissing } from "./createMissing.js";

async function readStates(db, competitionId) {
  const ofCompetition = db.collection("matches").where("competitionId", "==", competitionId);
  const matches = (await readQuery(ofCompetition)).filter(({ stage }) => !stage);
  const records = await readAll(
    db,
    matches.map(({ id }) => db.collection("matchRecords").doc(id)),
  );
  return matches.map((match, index) => ({ match, record: records[index] ?? EMPTY_RECORD }));
}

async function plan({ db, now }, rows, { competition, editorId, teamIdByName }) {
  const rowsWithIds = rows.map((row) => {
    const homeTeamId = teamIdByName.get(row.home);
    const awayTeamId = teamIdByName.get(row.away);
    const id = derivedId(competition.id, "match", row.matchday, homeTeamId, awayTeamId);
    return { ...row, id, homeTeamId, awayTeamId };
  });
  const stored = await readStates(db, competition.id);
  return planCalendar(rowsWithIds, stored, { competition, editorId, now: now() });
}

async function requireStillMissing(source, competitionId, steps) {
  const schedule = await readSchedule(source, competitionId);
  const storedKeys = new Set(schedule.map(fixtureKeyOf));
  const entered = steps.find((step) => storedKeys.has(fixtureKeyOf(step)));
  if (entered) {
    throw notPossibleNow(`${entered.title} è appena stata inserita a mano: ripeti l'importazione.`);
  }
}

// Each transaction reads the competition again: it may have changed or gone since the plan was made.
async function carryOut(context, { newSteps, changedSteps }, { competition: { id }, editorId }) {
  const { db } = context;

  async function readCircumstances(reader) {
    const competition = await readOwned({ db, reader }, "competition", id, editorId);
    return { competition, editorId, now: context.now() };
  }

  async function create(store, steps) {
    const circumstances = await readCircumstances(store.reader);
    await requireStillMissing(store, id, steps);
    const states = steps.map((step) =>
      withRecord(stateAfter(step, null, circumstances), { revision: 1 }),
    );
    for (const state of states) requirePossibleDates(null, state, circumstances.now);
    storeMatches(
      store,
      states.map((after) => ({ before: null, after })),
    );
  }

  await createMissing(context, "matches", newSteps, create);
  // An earlier import may have been cut off between its last match and the table.
  await refreshSummary(context, `ledgers/${id}`);

  // A match may have been started or edited since it was planned, so each one is judged again.
  await mapConcurrently(changedSteps, (step) =>
    changeMatch(context, step.id, async (state, { transaction }) => {
      const isStillItsMatch = state.match.competitionId === id && isSameFixture(step, state.match);
      const { outcome } = compareWithMatch(step, state, editorId);
      if (!isStillItsMatch || outcome !== "changed") return state;
      return stateAfter(step, state, await readCircumstances(transaction));
    }),
  );
}

export const calendarImport = { plan, carryOut };
