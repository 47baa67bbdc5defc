import { assigneesSchema } from "../../../domain/match/coverage.js";
import { anyMatchdaySchema, matchOwnersOf } from "../../../domain/match/fixture.js";
import { withMatch } from "../../../domain/match/matchRecord.js";
import { notFound } from "../../../domain/refusal.js";
import { idSchema, parseInput, z } from "../../../domain/schema.js";
import { readQuery } from "../../../lib/documents.js";
import { readEntity, readOwned } from "../../../lib/entities.js";
import { requireEditor, requireOwner } from "../../../lib/guards.js";
import { mapConcurrently } from "../../../lib/mapConcurrently.js";
import { changeMatch } from "../../../storage/changeMatch.js";
import { coverageRef } from "../../../storage/readMatches.js";
import { requireColleagues } from "./staff.js";

const matchInputSchema = z.object({ matchId: idSchema, assignees: assigneesSchema });
const matchdayInputSchema = z.object({
  competitionId: idSchema,
  matchday: anyMatchdaySchema,
  assignees: assigneesSchema,
});

// Only exceptions are stored, so the other parts follow the competition when it changes hands.
function exceptionsIn(assignees, competition) {
  const isException = ([, editorId]) => editorId && editorId !== competition.ownerId;
  return Object.fromEntries(Object.entries(assignees).filter(isException));
}

/**
 * Changes a match's coverage document, and sets the match's three owners from it.
 * `changesFor(match, competition)` checks who is asking and gives the parts that change hands.
 */
export function changeCoverage(context, matchId, changesFor) {
  const { db } = context;
  const reference = coverageRef(db, matchId);

  async function change(state, { transaction, snapshots: [coverage] }) {
    const source = { db, reader: transaction };
    const competition = await readEntity(source, "competition", state.match.competitionId);
    const wanted = { ...coverage.get("assignees"), ...changesFor(state.match, competition) };
    const assignees = exceptionsIn(wanted, competition);
    transaction.set(reference, { assignees });
    return withMatch(state, matchOwnersOf(competition.ownerId, assignees));
  }

  return changeMatch(context, matchId, change, [reference]);
}

async function assign(context, editorId, matchIds, assignees) {
  function changesFor(match, competition) {
    requireOwner(competition.ownerId, editorId);
    return assignees;
  }

  await requireColleagues(context.db, Object.values(assignees).filter(Boolean));
  await mapConcurrently(matchIds, (matchId) => changeCoverage(context, matchId, changesFor));
}

export async function assignMatch(context, request) {
  const editorId = await requireEditor(context, request);
  const { matchId, assignees } = parseInput(matchInputSchema, request.data);
  await assign(context, editorId, [matchId], assignees);
}

export async function assignMatchday(context, request) {
  const editorId = await requireEditor(context, request);
  const { competitionId, matchday, assignees } = parseInput(matchdayInputSchema, request.data);
  await readOwned(context, "competition", competitionId, editorId);

  const matches = context.db
    .collection("matches")
    .where("competitionId", "==", competitionId)
    .where("matchday", "==", matchday);
  const matchIds = (await readQuery(matches.select())).map(({ id }) => id);
  if (matchIds.length === 0) throw notFound("Questa giornata non ha partite.");
  await assign(context, editorId, matchIds, assignees);
}
