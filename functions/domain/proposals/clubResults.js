import { commandSchema } from "../match/commandSchema.js";
import { fullScoreOf, requirePossibleDeciders } from "../match/deciders.js";
import { goalsOf } from "../match/events.js";
import { EMPTY_RECORD } from "../match/matchRecord.js";
import { resultLockOf } from "../match/resultEntry.js";
import { haveSameFullScore } from "../match/resultLabels.js";
import { SIDES, teamIdOn } from "../match/sides.js";
import { isDescribedGoal, isUntimedGoal } from "../match/statedResult.js";
import { invalidInput, notPossibleNow } from "../refusal.js";
import { idSchema, z } from "../schema.js";
import { proposalSchema } from "./proposal.js";

// A proposal of the kind "club" is a correspondent's, and has one command: a result. Its `club` has
// the `sides` for which the sender speaks, and the match's `teamIds` as the sender saw them.

const LOCK_REFUSALS = {
  calledOff: "La partita è stata annullata: una squadra si è ritirata.",
  postponed: "La partita risulta rinviata. Se si è giocata, avvisa la redazione.",
  early: "Non è ancora il giorno della partita. Se è stata anticipata, avvisa la redazione.",
  awarded: "La partita è stata decisa a tavolino.",
};

function hasRoomForScorers(command) {
  return SIDES.every((side) => !(command.scorers?.[side].length > command[`${side}Score`]));
}

export const clubResultSchema = z.object({
  matchId: idSchema,
  teamIds: z.array(idSchema).length(2, "Una partita ha due squadre."),
  command: commandSchema
    .refine(({ type }) => type === "recordResult", "Una società può inviare solo un risultato.")
    .refine(hasRoomForScorers, "Ci sono più marcatori che gol: togline uno."),
  newPlayers: proposalSchema.shape.newPlayers,
});

export function isFromClub(proposal) {
  return proposal.kind === "club";
}

export function resultOf(clubProposal) {
  return clubProposal.commands[0];
}

export function isResultOf(match, result) {
  const isPlayed = match.status === "finished" && !match.awarded;
  return isPlayed && haveSameFullScore(result, fullScoreOf(match));
}

/** A swap of home and away counts too: it would turn the result round. */
export function hasOtherTeams(match, teamIds) {
  return match.teamIds.join() !== teamIds.join();
}

export function requirePossibleClubResult(match, { teamIds, command, newPlayers }, today) {
  if (hasOtherTeams(match, teamIds)) {
    throw notPossibleNow("La redazione ha cambiato o invertito le squadre: riscrivi il risultato.");
  }
  const refusal = LOCK_REFUSALS[resultLockOf(match, today)];
  if (refusal) throw notPossibleNow(refusal);
  if (newPlayers.some(({ fields }) => !teamIds.includes(fields.teamId))) {
    throw invalidInput("La squadra non gioca questa partita.");
  }
  requirePossibleDeciders({ match, record: EMPTY_RECORD }, command);
}

/** `scorers` less one goal for each of `others` by the same player. */
function without(scorers, others) {
  const left = [...scorers];
  for (const other of others) {
    const index = left.findIndex(({ playerId }) => playerId === other.playerId);
    if (index >= 0) left.splice(index, 1);
  }
  return left;
}

function storedGoalsOn(side, { match, record }) {
  const goals = goalsOf(teamIdOn(match, side), record.events, match);
  return {
    timed: goals.filter((goal) => !isUntimedGoal(goal)),
    named: goals
      .filter((goal) => isUntimedGoal(goal) && isDescribedGoal(goal))
      .map(({ type, playerId }) => ({ type, playerId })),
  };
}

// A club knows its own scorers best, and the other side's least. The weaker list only fills gaps.
function scorersOn(side, proposal, state) {
  const result = resultOf(proposal);
  const { timed, named } = storedGoalsOn(side, state);
  const room = result[`${side}Score`] - timed.length;
  const sent = without(result.scorers?.[side] ?? [], timed);
  const [first, second] = proposal.club.sides.includes(side) ? [sent, named] : [named, sent];
  const both = [...first, ...without(second, first)];
  return [both, first, second].find((scorers) => scorers.length <= room) ?? [];
}

/**
 * A club's proposal as it applies to a match. It keeps the stored scorers that it does not
 * contradict, and its goals are stored as the owner's, so that no match holds a correspondent's id.
 */
export function fittedTo(state, proposal) {
  const [home, away] = SIDES.map((side) => scorersOn(side, proposal, state));
  const commands = [{ ...resultOf(proposal), scorers: { home, away } }];
  return { ...proposal, senderId: state.match.ownerId, commands };
}

export function addsNothingTo(state, proposal) {
  const { scorers } = resultOf(fittedTo(state, proposal));
  const textOf = (list) => String(list.map(({ type, playerId }) => `${type} ${playerId}`).sort());
  const isStored = (side) => textOf(scorers[side]) === textOf(storedGoalsOn(side, state).named);
  return isResultOf(state.match, resultOf(proposal)) && SIDES.every(isStored);
}

export function keepsStoredScorers(state, proposal) {
  const { scorers } = resultOf(fittedTo(state, proposal));
  return SIDES.every(
    (side) => without(storedGoalsOn(side, state).named, scorers[side]).length === 0,
  );
}

/** Whether a match's pending proposals are all clubs', and contradict neither it nor each other. */
export function areUndisputed(pending, match) {
  if (pending.length === 0 || !pending.every(isFromClub)) return false;

  const result = resultOf(pending[0]);
  const agrees = (proposal) => haveSameFullScore(resultOf(proposal), result);
  return pending.every(agrees) && (match.status === "scheduled" || isResultOf(match, result));
}

/** Given each sender's sides. Whoever speaks for both clubs counts for neither. */
export function speakForBothClubs(sidesBySender) {
  const alone = sidesBySender.filter((sides) => sides.length === 1).flat();
  return SIDES.every((side) => alone.includes(side));
}

/** The choice is its owner's own, so it lapses when the competition changes hands. */
export function publishesAgreedResults({ ownerId, agreedResultsAllowedBy }) {
  return agreedResultsAllowedBy === ownerId;
}

export function takesAgreedResult(match, competition) {
  const isOwners = match.ownerId === competition.ownerId;
  return publishesAgreedResults(competition) && isOwners && match.status === "scheduled";
}
