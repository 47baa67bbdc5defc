import { EMPTY_RECORD, withRecord } from "../../domain/match/matchRecord.js";
import {
  compareWithMatch,
  planCalendar,
  stateAfter,
} from "../../domain/spreadsheets/planCalendar.js";
import { derivedId } from "../../lib/derivedId.js";
import { readAll, readQuery } from "../../lib/documents.js";
import { mapConcurrently } from "../../lib/mapConcurrently.js";
import { changeMatch } from "../../storage/changeMatch.js";
import { refreshSummary } from "../../storage/sharedDocuments.js";
import { storeMatches } from "../../storage/storeMatch.js";
import { createMissing } from "./createMissing.js";

async function readStates(db, competitionId) {
  const matches = await readQuery(
    db.collection("matches").where("competitionId", "==", competitionId),
  );
  const records = await readAll(
    db,
    matches.map(({ id }) => db.collection("matchRecords").doc(id)),
  );
  return matches.map((match, index) => ({ match, record: records[index] ?? EMPTY_RECORD }));
}

async function plan({ db }, rows, { competition, editorId, teamIdByName }) {
  const rowsWithIds = rows.map((row) => {
    const homeTeamId = teamIdByName.get(row.home);
    const awayTeamId = teamIdByName.get(row.away);
    const id = derivedId(competition.id, "match", row.matchday, homeTeamId, awayTeamId);
    return { ...row, id, homeTeamId, awayTeamId };
  });
  return planCalendar(rowsWithIds, await readStates(db, competition.id), { competition, editorId });
}

async function carryOut(context, { newSteps, changedSteps }, { competition, editorId }) {
  const circumstances = { competition, editorId, now: context.now() };

  function create(store, steps) {
    const states = steps.map((step) =>
      withRecord(stateAfter(step, null, circumstances), { revision: 1 }),
    );
    storeMatches(
      store,
      states.map((after) => ({ before: null, after })),
    );
  }

  await createMissing(context, "matches", newSteps, create);
  // An earlier import may have been cut off between its last match and the table.
  await refreshSummary(context.db, `ledgers/${competition.id}`);

  // A reporter may have started a match since it was planned, so each one is judged again.
  await mapConcurrently(changedSteps, (step) =>
    changeMatch(context, step.id, (state) => {
      const { outcome } = compareWithMatch(step, state, editorId);
      return outcome === "changed" ? stateAfter(step, state, circumstances) : state;
    }),
  );
}

export const calendarImport = { plan, carryOut };
