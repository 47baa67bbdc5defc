import { applyAll } from "../../domain/match/applyCommand.js";
import { playerIdsNamedBy } from "../../domain/match/commandSchema.js";
import { fixtureEntryOf } from "../../domain/match/fixtureEntry.js";
import { decisionSchema } from "../../domain/notices/decision.js";
import { MAX_DECISIONS } from "../../domain/notices/limits.js";
import { commandsFor, standingOf, verdictOf } from "../../domain/notices/verdict.js";
import { notPossibleNow, Refusal } from "../../domain/refusal.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { withRefreshesJoined } from "../../lib/commit.js";
import { requireEditor } from "../../lib/guards.js";
import { mapConcurrently } from "../../lib/mapConcurrently.js";
import { randomId } from "../../lib/randomId.js";
import { noteAccepted, openAcceptance } from "../../storage/acceptances.js";
import { changeMatch } from "../../storage/changeMatch.js";
import { readMatchState, readPeople } from "../../storage/readMatches.js";
import { rememberSpelling } from "../imports/rememberSpelling.js";
import { assignMatch } from "../newsroom/staff/coverage.js";
import { send } from "../proposals/send.js";
import { proposedIdOf } from "./items.js";

const inputSchema = z.object({
  id: idSchema,
  decisions: z
    .array(decisionSchema)
    .min(1, "Non c'è niente da salvare.")
    .max(MAX_DECISIONS, `Al massimo ${MAX_DECISIONS} partite alla volta.`),
});

/** The match may have changed since the editor read about it, so the fact is judged again. */
function commandsOf({ fact, homeTeamId, awayTeamId, replaces }, state) {
  const entry = fixtureEntryOf(state);
  if (entry.homeTeamId !== homeTeamId || entry.awayTeamId !== awayTeamId) {
    throw notPossibleNow("Nel frattempo sono cambiate le squadre della partita.");
  }
  const verdict = verdictOf(fact, entry);
  if (verdict === "byHand" || (verdict === "different" && replaces !== standingOf(entry))) {
    throw notPossibleNow(`Nel frattempo la partita è cambiata. Ora risulta: ${standingOf(entry)}.`);
  }
  return commandsFor(fact, entry);
}

async function takeBack(accepting, request, decision) {
  const { matchId } = decision;
  const commands = commandsOf(decision, await readMatchState(accepting.db, matchId));
  const data = { matchId, assignees: { ownerId: null } };
  if (commands.length > 0) await assignMatch(accepting, { ...request, data });
}

async function propose(accepting, request, { matchId, homeTeamId, awayTeamId }, commands) {
  const teamIds = [homeTeamId, awayTeamId];
  const stamped = commands.map((command) => {
    return { ...command, id: proposedIdOf(matchId, command), at: accepting.now(), teamIds };
  });
  const data = { matchId, kind: "notice", commands: stamped };
  const { id } = await send(accepting, { ...request, data });
  if (!id) throw notPossibleNow("Chi segue la partita ha già risposto a questa proposta.");
  await noteAccepted(accepting, { proposals: [{ id, matchId }] });
}

async function carryOut(accepting, request, decision) {
  const { db, now, callerId: editorId } = accepting;
  const { matchId, spelling } = decision;
  if (decision.takesBack) await takeBack(accepting, request, decision);

  const stored = await changeMatch(accepting, matchId, async (state, { transaction }) => {
    if (state.match.ownerId !== editorId) return state;
    const commands = commandsOf(decision, state).map((command) => ({ ...command, id: randomId() }));
    const people = await readPeople(
      { db, reader: transaction },
      commands.flatMap(playerIdsNamedBy),
    );
    return applyAll(state, commands, { editorId, now: now(), people });
  });
  const proposed = stored.match.ownerId === editorId ? [] : commandsOf(decision, stored);
  if (proposed.length > 0) await propose(accepting, request, decision, proposed);

  const namesATeam = stored.match.teamIds.includes(spelling?.teamId);
  const isSpellingKept =
    namesATeam && (await rememberSpelling(accepting, { ...spelling, matchId }));
  return { status: proposed.length > 0 ? "proposed" : "saved", isSpellingKept };
}

export function asOutcome(error) {
  if (!(error instanceof Refusal)) throw error;
  return { status: "refused", message: error.message };
}

/**
 * Stores some facts as part of the acceptance `id`, each on its own. Replies with their `outcomes`
 * in order: a `status` of "saved", "proposed" to the match's owner, or "refused" with a `message`.
 */
export async function accept(context, request) {
  const editorId = await requireEditor(context, request);
  const { id, decisions } = parseInput(inputSchema, request.data);
  const accepting = await openAcceptance(context, id, editorId);

  const outcomes = await withRefreshesJoined(accepting, (joined) =>
    mapConcurrently(decisions, (decision) => carryOut(joined, request, decision).catch(asOutcome)),
  );
  const saved = decisions.filter((decision, index) => outcomes[index].status === "saved");
  await noteAccepted(accepting, {
    matchIds: saved.map(({ matchId }) => matchId),
    answerIds: decisions.flatMap(({ answerId }) => answerId ?? []),
  });
  return { outcomes };
}
