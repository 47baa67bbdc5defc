import { playerIdsIn } from "../../domain/players/aliases.js";
import { areUndisputed, keepsStoredScorers, resultOf } from "../../domain/proposals/clubResults.js";
import { outcomesOf } from "../../domain/proposals/outcomes.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { withRefreshesJoined } from "../../lib/commit.js";
import { readAll } from "../../lib/documents.js";
import { requireEditor, requireOwner } from "../../lib/guards.js";
import { mapConcurrently } from "../../lib/mapConcurrently.js";
import { randomId } from "../../lib/randomId.js";
import { changeEntity } from "../../storage/changeEntities.js";
import { changeMatch } from "../../storage/changeMatch.js";
import { withCurrentIds } from "../../storage/playerAliases.js";
import { proposalRef, proposalsOf } from "../../storage/proposals.js";
import { readPeople } from "../../storage/readMatches.js";

const MAX_ACCEPTED = 100;

const someIds = z.array(idSchema).max(MAX_ACCEPTED, `Al massimo ${MAX_ACCEPTED} alla volta.`);
const acceptSchema = z.object({ matchIds: someIds, seenCommandIds: someIds });
const publishingSchema = z.object({
  competitionId: idSchema,
  publishes: z.boolean("Indica se pubblicare i risultati concordi."),
});

export function pendingProposalsOf(db, matchId) {
  return proposalsOf(db, matchId).where("status", "==", "pending");
}

/** The match with the clubs' result and scorers, new players apart; null if the rules refuse it. */
export async function withClubResults(source, state, proposals) {
  const current = await withCurrentIds(source, state.match, proposals);
  const people = await readPeople(source, playerIdsIn(current));
  let published = state;
  for (const proposal of current) {
    // Under another id, so that the proposal can still be accepted for its new players.
    const commands = [{ ...resultOf(proposal), id: randomId() }];
    const circumstances = { now: source.now(), people };
    const [outcome] = outcomesOf(published, { ...proposal, commands }, circumstances);
    if (Object.keys(outcome.leftOut).length > 0) return null;
    published = outcome.state;
  }
  return published;
}

/** A name that a correspondent typed is never published unread, so its proposal stays pending. */
export function storeAsPublished({ db, now, reader: transaction }, proposals, decidedBy) {
  for (const proposal of proposals) {
    const accepted = { ...proposal, status: "accepted", decidedBy, decidedAt: now() };
    const reference = proposalRef(db, proposal.id);
    transaction.set(reference, proposal.newPlayers.length > 0 ? proposal : accepted);
  }
}

/** Says whether it accepted the match's proposals. */
async function acceptIfUndisputed(context, matchId, { editorId, seenCommandIds }) {
  const { db, now } = context;
  const wasSeen = (proposal) => seenCommandIds.includes(resultOf(proposal).id);
  let published;

  await changeMatch({ ...context, cause: "proposal" }, matchId, async (state, { transaction }) => {
    const source = { db, now, reader: transaction };
    const { docs } = await pendingProposalsOf(db, matchId).select().get();
    const stored = await readAll(
      transaction,
      docs.map(({ ref }) => ref),
    );
    const pending = stored.filter((proposal) => proposal?.status === "pending");
    const isOwn = state.match.ownerId === editorId;
    const isSure =
      isOwn &&
      areUndisputed(pending, state.match) &&
      pending.some(wasSeen) &&
      pending.every((proposal) => keepsStoredScorers(state, proposal));
    published = isSure ? await withClubResults(source, state, pending) : null;
    if (published) storeAsPublished(source, pending, editorId);
    return published ?? state;
  });
  return published !== null;
}

/**
 * Accepts the clubs' results that the editor has seen, on their own matches, wherever nothing
 * contradicts them. Replies with how many matches were `accepted`, and how many are `left`.
 */
export async function acceptUndisputed(context, request) {
  const editorId = await requireEditor(context, request);
  const { matchIds, seenCommandIds } = parseInput(acceptSchema, request.data);

  const outcomes = await withRefreshesJoined(context, (joined) =>
    mapConcurrently([...new Set(matchIds)], (matchId) =>
      acceptIfUndisputed(joined, matchId, { editorId, seenCommandIds }),
    ),
  );
  const accepted = outcomes.filter(Boolean).length;
  return { accepted, left: outcomes.length - accepted };
}

export async function setPublishing(context, request) {
  const editorId = await requireEditor(context, request);
  const { competitionId, publishes } = parseInput(publishingSchema, request.data);

  await changeEntity(context, "competition", competitionId, (competition) => {
    requireOwner(competition.ownerId, editorId);
    return { ...competition, agreedResultsAllowedBy: publishes ? editorId : null };
  });
}
