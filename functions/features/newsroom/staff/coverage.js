import { assigneesSchema, PARTS } from "../../../domain/match/coverage.js";
import { anyMatchdaySchema, ownersIn } from "../../../domain/match/fixture.js";
import { withMatch } from "../../../domain/match/matchRecord.js";
import { notFound } from "../../../domain/refusal.js";
import { idSchema, parseInput, z } from "../../../domain/schema.js";
import { readQuery } from "../../../lib/documents.js";
import { readEntity, readOwned } from "../../../lib/entities.js";
import { requireEditor, requireOwner } from "../../../lib/guards.js";
import { mapConcurrently } from "../../../lib/mapConcurrently.js";
import { changeEntity } from "../../../storage/changeEntities.js";
import { changeMatch } from "../../../storage/changeMatch.js";
import { coverageRef } from "../../../storage/readMatches.js";
import { requireColleagues } from "./staff.js";

const matchInputSchema = z.object({ matchId: idSchema, assignees: assigneesSchema });
const seasonInputSchema = z.object({ competitionId: idSchema, assignees: assigneesSchema });
const matchdayInputSchema = seasonInputSchema.extend({ matchday: anyMatchdaySchema });

// Null stands for the competition's owner, so such a part follows it when it changes hands.
function withOwnerAsNull(assignees, { ownerId }) {
  const parts = Object.entries(assignees).map(([part, id]) => [part, id === ownerId ? null : id]);
  return Object.fromEntries(parts);
}

// Only exceptions are stored, so the other parts follow the season's assignees.
function exceptionsIn(assignees, competition) {
  const usual = ownersIn(competition);
  const isException = ([part, editorId]) => (editorId ?? competition.ownerId) !== usual[part];
  const exceptions = Object.fromEntries(Object.entries(assignees).filter(isException));
  return withOwnerAsNull(exceptions, competition);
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
    return withMatch(state, ownersIn(competition, { assignees }));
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

/** The competition's matches follow as its other copies do, but for those with a coverage of their own. */
export async function assignSeason(context, request) {
  const editorId = await requireEditor(context, request);
  const { competitionId, assignees } = parseInput(seasonInputSchema, request.data);
  await requireColleagues(context.db, Object.values(assignees).filter(Boolean));

  await changeEntity(context, "competition", competitionId, (competition) => {
    requireOwner(competition.ownerId, editorId);
    return withSeasonAssignees(competition, assignees);
  });
}

function withSeasonAssignees(competition, changes) {
  const assignees = withOwnerAsNull({ ...competition.assignees, ...changes }, competition);
  return { ...competition, assignees };
}

/** Gives another editor each part that one has for a whole season. */
export async function handOverSeasons(context, { fromEditorId, toEditorId }) {
  for (const part of PARTS) {
    const assigned = context.db
      .collection("competitions")
      .where(`assignees.${part}`, "==", fromEditorId);
    const change = (competition) => withSeasonAssignees(competition, { [part]: toEditorId });
    await mapConcurrently(await readQuery(assigned.select()), ({ id }) =>
      changeEntity(context, "competition", id, change),
    );
  }
}
