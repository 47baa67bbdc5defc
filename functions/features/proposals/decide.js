import { scoreSchema, shootOutSchema } from "../../domain/match/commandSchema.js";
import { fullScoreOf } from "../../domain/match/deciders.js";
import { isUnplayed } from "../../domain/match/resultEntry.js";
import { haveSameFullScore } from "../../domain/match/resultLabels.js";
import { isFromClub } from "../../domain/proposals/clubResults.js";
import { netCommandsOf, outcomesOf } from "../../domain/proposals/outcomes.js";
import { notPossibleNow } from "../../domain/refusal.js";
import { idInputSchema, parseInput, z } from "../../domain/schema.js";
import { requireData } from "../../lib/documents.js";
import { readOwned } from "../../lib/entities.js";
import { requireEditor, requireOwner, requireOwnerOrDesk } from "../../lib/guards.js";
import { changeMatch } from "../../storage/changeMatch.js";
import { withCurrentIds } from "../../storage/playerAliases.js";
import { proposalRef } from "../../storage/proposals.js";
import { readMatchState } from "../../storage/readMatches.js";
import { addPlayerAtPitch } from "../newsroom/players/addPlayerAtPitch.js";
import { readProposedPeople } from "./people.js";

const CHANGED_MEANWHILE = "Nel frattempo qualcosa è cambiato: ricontrolla la proposta.";

const acceptSchema = idInputSchema.extend({
  score: z.object({
    homeScore: scoreSchema.nullable(),
    awayScore: scoreSchema.nullable(),
    extraTime: z.boolean().nullish(),
    shootOut: shootOutSchema.nullish(),
  }),
});

function proposalFrom(snapshot) {
  return requireData(snapshot, "Questa proposta non esiste più.");
}

// A player's name is kept only where hiding the player reaches it.
function withoutNames(newPlayers) {
  return newPlayers.map((player) => ({ ...player, fields: null }));
}

/**
 * What a proposal would do now: its `commands`, the `record` that they speak of, the stored `score`,
 * and one or two `outcomes`, each with its `score` and what it has `leftOut`.
 */
export async function preview(context, request) {
  const { db, now } = context;
  const editorId = await requireEditor(context, request);
  const { id } = parseInput(idInputSchema, request.data);
  const stored = proposalFrom(await proposalRef(db, id).get());
  const { match, record } = await readMatchState(db, stored.matchId);
  requireOwnerOrDesk(match, editorId);

  const proposal = await withCurrentIds(context, match, stored);
  const people = await readProposedPeople(context, proposal);
  const outcomes = outcomesOf({ match, record }, proposal, { now: now(), people });
  return {
    commands: netCommandsOf(proposal, record),
    record: { events: record.events, people: { ...record.people, ...people } },
    score: fullScoreOf(match),
    outcomes: outcomes.map(({ state, leftOut }) => ({ score: fullScoreOf(state.match), leftOut })),
  };
}

// Accepted on a match that was cleared, the taps would all be left out, and gone for good.
function requirePlayedMatch({ kind }, { state, leftOut }) {
  if (kind !== "taps" || !isUnplayed(state.match) || Object.keys(leftOut).length === 0) return;
  throw notPossibleNow(
    "La partita risulta da giocare: prima ripristinala dalla Cronologia, o inseriscine il risultato.",
  );
}

async function readOutcomeWith(score, source, state, stored) {
  const proposal = await withCurrentIds(source, state.match, stored);
  const people = await readProposedPeople(source, proposal);
  const chosen = outcomesOf(state, proposal, { now: source.now(), people }).find((outcome) =>
    haveSameFullScore(fullScoreOf(outcome.state.match), score),
  );
  if (!chosen) throw notPossibleNow(CHANGED_MEANWHILE);
  requirePlayedMatch(proposal, chosen);
  return chosen;
}

/** Nobody is added if the outcome is refused, and a club's scorer only if it keeps their goal. */
async function addNewPlayers(context, request, { proposal, score, editorId }) {
  const { matchId } = proposal;
  const typed = proposal.newPlayers.filter(({ fields }) => fields);
  if (typed.length === 0) return;

  const state = await readMatchState(context.db, matchId);
  requireOwner(state.match.ownerId, editorId);
  const outcome = await readOutcomeWith(score, context, state, proposal);
  const isNamed = ({ id }) => outcome.state.record.playerIds.includes(id);
  for (const player of isFromClub(proposal) ? typed.filter(isNamed) : typed) {
    await addPlayerAtPitch(context, { ...request, data: { ...player, matchId } });
  }
}

/** The match's owner takes the outcome that has `score`, so no score is stored that they did not see. */
export async function accept(context, request) {
  const { db, now } = context;
  const editorId = await requireEditor(context, request);
  const { id, score } = parseInput(acceptSchema, request.data);
  const reference = proposalRef(db, id);
  const proposal = proposalFrom(await reference.get());
  const { matchId, newPlayers } = proposal;
  await addNewPlayers(context, request, { proposal, score, editorId });

  async function change(state, { transaction, snapshots: [snapshot] }) {
    requireOwner(state.match.ownerId, editorId);
    const current = proposalFrom(snapshot);
    if (current.status === "accepted") return state;
    if (current.sentAt !== proposal.sentAt) throw notPossibleNow(CHANGED_MEANWHILE);

    const source = { db, now, reader: transaction };
    const outcome = await readOutcomeWith(score, source, state, { ...current, newPlayers: [] });
    const decision = { status: "accepted", decidedBy: editorId, decidedAt: now() };
    transaction.update(reference, { ...decision, newPlayers: withoutNames(newPlayers) });
    return outcome.state;
  }

  await changeMatch({ ...context, cause: "proposal" }, matchId, change, [reference]);
}

/** The match's owner may still accept it later, without its new players. */
export async function decline(context, request) {
  const { db, now } = context;
  const editorId = await requireEditor(context, request);
  const { id } = parseInput(idInputSchema, request.data);
  const reference = proposalRef(db, id);

  await db.runTransaction(async (transaction) => {
    const { matchId, status, newPlayers } = proposalFrom(await transaction.get(reference));
    await readOwned({ db, reader: transaction }, "match", matchId, editorId);
    if (status === "accepted") throw notPossibleNow("La proposta è già stata accettata.");
    const decision = { status: "declined", decidedBy: editorId, decidedAt: now() };
    transaction.update(reference, { ...decision, newPlayers: withoutNames(newPlayers) });
  });
}
