import { outcomesOf } from "../../domain/proposals/outcomes.js";
import { proposalSchema, readerIdsOf } from "../../domain/proposals/proposal.js";
import { invalidInput } from "../../domain/refusal.js";
import { parseInput } from "../../domain/schema.js";
import { derivedId } from "../../lib/derivedId.js";
import { dataOf } from "../../lib/documents.js";
import { requireEditor } from "../../lib/guards.js";
import { differenceBetween } from "../../lib/matchDifference.js";
import { withTeamsOf } from "../../storage/merges.js";
import { withCurrentIds } from "../../storage/playerAliases.js";
import { proposalRef } from "../../storage/proposals.js";
import { readMatchState } from "../../storage/readMatches.js";
import { readProposedPeople } from "./people.js";

const UNDECIDED = { status: "pending", decidedBy: null, decidedAt: null };

/**
 * A sender's proposals of one kind for one match have ids that follow from their number. Gives all
 * that are `stored`, and the `reference` of the one that is pending or would be next.
 */
async function readSendersProposals({ db, reader }, senderId, { matchId, kind }) {
  const stored = [];
  while (true) {
    const id = derivedId(senderId, matchId, kind, stored.length);
    const snapshot = await reader.get(proposalRef(db, id));
    const proposal = dataOf(snapshot);
    if (proposal) stored.push(proposal);
    if (!proposal || proposal.status === "pending") return { stored, reference: snapshot.ref };
  }
}

/** The pending proposal's "commands" or "newPlayers", with those of `input` that none has had. */
function joined(list, stored, input) {
  const knownIds = stored.flatMap((proposal) => proposal[list]).map(({ id }) => id);
  const pending = stored.find(({ status }) => status === "pending");
  return [...(pending?.[list] ?? []), ...input[list].filter(({ id }) => !knownIds.includes(id))];
}

async function saysSomethingNew(source, state, proposal) {
  if (proposal.newPlayers.length > 0) return true;
  const people = await readProposedPeople(source, proposal);
  return outcomesOf(state, proposal, { now: source.now(), people }).some(
    (outcome) => Object.keys(outcome.leftOut).length > 0 || differenceBetween(state, outcome.state),
  );
}

/**
 * Stores what an editor knows about a match as their own document, or adds it to the one that is
 * still pending. Replies with its `id`, which is null when there is nothing to decide.
 */
export async function send(context, request) {
  const { db, now } = context;
  const senderId = await requireEditor(context, request);
  const input = parseInput(proposalSchema, request.data);

  return db.runTransaction(async (transaction) => {
    const source = { db, now, reader: transaction };
    const state = await readMatchState(db, input.matchId, transaction);
    const added = await withTeamsOf(source, state.match, input.newPlayers);
    if (added.some(({ fields }) => !state.match.teamIds.includes(fields.teamId))) {
      throw invalidInput("La squadra non gioca questa partita.");
    }
    const { stored, reference } = await readSendersProposals(source, senderId, input);
    const commands = await withCurrentIds(source, state.match, joined("commands", stored, input));
    const newPlayers = joined("newPlayers", stored, input);
    const proposal = {
      ...parseInput(proposalSchema, { ...input, commands, newPlayers }),
      ...UNDECIDED,
      id: reference.id,
      senderId,
      readerIds: readerIdsOf(senderId, state.match),
      sentAt: now(),
    };

    const wasPending = stored.at(-1)?.status === "pending";
    if (!wasPending && !(await saysSomethingNew(source, state, proposal))) return { id: null };
    transaction.set(reference, proposal);
    return { id: proposal.id };
  });
}
