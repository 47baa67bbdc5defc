import { FieldValue } from "firebase-admin/firestore";
import { groupBy } from "../../domain/groupBy.js";
import { matchWith } from "../../domain/match/fixture.js";
import { notPossibleNow } from "../../domain/refusal.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { withoutSpelling } from "../../domain/teams/club.js";
import { versionAfter } from "../../domain/versioning.js";
import { withRefreshesJoined } from "../../lib/commit.js";
import { dataOf, readAll, readQuery } from "../../lib/documents.js";
import { readEntity } from "../../lib/entities.js";
import { requireEditor, requireOwner } from "../../lib/guards.js";
import { mapConcurrently } from "../../lib/mapConcurrently.js";
import { stateBefore } from "../../lib/matchDifference.js";
import { acceptanceRef, playersOfAcceptance } from "../../storage/acceptances.js";
import { changeEntity } from "../../storage/changeEntities.js";
import { changeMatch } from "../../storage/changeMatch.js";
import { readChanges } from "../../storage/matchHistory.js";
import { proposalRef } from "../../storage/proposals.js";
import { readRestoredState } from "../matches/restore.js";
import { assignMatch } from "../newsroom/staff/coverage.js";
import { undoSanctions } from "./acceptSanctions.js";
import { succeeds } from "./succeeds.js";
import { undoDraws } from "./undoDraws.js";
import { undoImport } from "./undoImport.js";
import { undoRoster } from "./undoRoster.js";

const MAX_LISTED = 10;

const inputSchema = z.object({
  id: idSchema,
  answerId: idSchema.nullish(),
  matchId: idSchema.nullish(),
  sanctionId: idSchema.nullish(),
});

async function summaryOf(db, acceptance) {
  const { id, acceptedAt } = acceptance;
  const isImport = acceptance.competitionIds.length > 0;
  return {
    id,
    acceptedAt,
    isImport,
    matchCount: acceptance.matchIds.length + acceptance.newMatchIds.length,
    proposalCount: acceptance.proposals.length,
    sanctionCount: acceptance.sanctionIds.length,
    playerCount: isImport ? (await playersOfAcceptance(db, id).count().get()).data().count : 0,
  };
}

/** The editor's acceptances that can still be undone, the last one first. */
export async function listAcceptances(context, request) {
  const editorId = await requireEditor(context, request);
  const latest = context.db
    .collection("acceptances")
    .where("editorId", "==", editorId)
    .orderBy("acceptedAt", "desc")
    .limit(MAX_LISTED);
  const acceptances = await mapConcurrently(await readQuery(latest), (acceptance) =>
    summaryOf(context.db, acceptance),
  );
  return acceptances.filter(
    (one) => one.matchCount + one.proposalCount + one.sanctionCount + one.playerCount > 0,
  );
}

/** A restore leaves the matchday and the sides as they are, but a spreadsheet can change both. */
async function withFixtureOf(source, state, { matchday, homeTeamId, awayTeamId }) {
  const { match } = state;
  if (matchday === match.matchday && homeTeamId === match.homeTeamId) return state;

  const competition = await readEntity(source, "competition", match.competitionId);
  const fixture = { matchday, homeTeamId, awayTeamId, day: match.day, time: match.time };
  return { ...state, match: { ...matchWith(match, fixture, competition), ...versionAfter(match) } };
}

/** `changes` are those that the acceptance made to the match. */
async function undoMatch(undoing, request, matchId, changes) {
  const { db, callerId: editorId, acceptanceId } = undoing;
  const [first] = changes.sort((one, other) => one.revision - other.revision);

  await changeMatch(undoing, matchId, async (state, { transaction }) => {
    const range = {
      newest: state.record.revision,
      oldest: first.revision,
      count: changes.length + 1,
    };
    const since = await readChanges(db, state, range);
    if (since.some((change) => change.acceptanceId !== acceptanceId)) {
      throw notPossibleNow("Nel frattempo la partita è cambiata.");
    }
    // A match that is a colleague's again was undone before.
    if (state.match.ownerId !== editorId) return state;

    const source = { db, reader: transaction };
    const paired = await withFixtureOf(source, state, since.reduce(stateBefore, state).match);
    return readRestoredState(source, paired, { revision: first.revision, editorId });
  });
  const { ownerId } = first.before.match;
  if (ownerId)
    await assignMatch(undoing, { ...request, data: { matchId, assignees: { ownerId } } });
}

function withdrawProposal({ db }, { id }) {
  const reference = proposalRef(db, id);
  return db.runTransaction(async (transaction) => {
    const status = (await transaction.get(reference)).get("status");
    if (status === "accepted") throw notPossibleNow("La proposta è già stata accettata.");
    if (status === "pending") transaction.delete(reference);
  });
}

function forgetSpelling(context, { clubId, text }) {
  return changeEntity(context, "club", clubId, (club) => {
    requireOwner(club.ownerId, context.callerId);
    return withoutSpelling(club, text);
  });
}

async function readTitles(db, matchIds) {
  const matches = await readAll(
    db,
    matchIds.map((id) => db.collection("matches").doc(id)),
  );
  return matches
    .filter(Boolean)
    .map(({ homeTeam, awayTeam }) => `${homeTeam.name} – ${awayTeam.name}`);
}

/**
 * Takes an acceptance back, or only what it did to `matchId` or to `sanctionId`, with the `answerId`
 * that chose it. What has changed since stays as it is, and the reply names it among the `keptTitles`.
 */
export async function undo(context, request) {
  const { db } = context;
  const editorId = await requireEditor(context, request);
  const { id, matchId, sanctionId, answerId } = parseInput(inputSchema, request.data);
  const snapshot = await acceptanceRef(db, id).get();
  if (!snapshot.exists) return { keptTitles: [] };
  const acceptance = dataOf(snapshot);
  requireOwner(acceptance.editorId, editorId);

  if (answerId) await snapshot.ref.update({ answerIds: FieldValue.arrayRemove(answerId) });
  if (sanctionId) {
    const keptTitles = await undoSanctions(context, id, [sanctionId]);
    await snapshot.ref.update({ sanctionIds: FieldValue.arrayRemove(sanctionId) });
    return { keptTitles };
  }
  const keptNames = await undoSanctions(context, id, matchId ? [] : acceptance.sanctionIds);

  const isUndone = (entry) => !matchId || entry.matchId === matchId;
  const changes = await readQuery(db.collection("matchChanges").where("acceptanceId", "==", id));
  const changesByMatch = groupBy(changes.filter(isUndone), (change) => change.matchId);
  const keptIds = [];

  await withRefreshesJoined({ ...context, cause: "restore", acceptanceId: id }, (undoing) =>
    mapConcurrently(changesByMatch, async ([changedId, ofMatch]) => {
      if (!(await succeeds(undoMatch(undoing, request, changedId, ofMatch))))
        keptIds.push(changedId);
    }),
  );
  await mapConcurrently(acceptance.proposals.filter(isUndone), async (proposal) => {
    if (!(await succeeds(withdrawProposal(context, proposal)))) keptIds.push(proposal.matchId);
  });
  for (const spelling of acceptance.spellings.filter(isUndone)) {
    await succeeds(forgetSpelling(context, spelling));
  }

  if (matchId) {
    await snapshot.ref.update({
      matchIds: FieldValue.arrayRemove(matchId),
      proposals: acceptance.proposals.filter((proposal) => !isUndone(proposal)),
      spellings: acceptance.spellings.filter((spelling) => !isUndone(spelling)),
    });
  } else {
    keptNames.push(...(await undoDraws(context, acceptance)));
    keptNames.push(...(await undoRoster(context, acceptance)));
    keptIds.push(...(await undoImport(context, request, acceptance)));
    await snapshot.ref.delete();
  }
  return { keptTitles: [...(await readTitles(db, keptIds)), ...keptNames] };
}
