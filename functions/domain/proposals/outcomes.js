import { applyCommand, wasHandled } from "../match/applyCommand.js";
import { fullScoreOf } from "../match/deciders.js";
import { areClose } from "../match/doubledEvents.js";
import { isGoal } from "../match/events.js";
import { recomputeMatch, withMatch, withRecord } from "../match/matchRecord.js";
import { haveSameFullScore } from "../match/resultLabels.js";
import { haveSameScore } from "../match/statedResult.js";
import { PERIOD_WHISTLES, wasAlreadyBlown } from "../match/whistleCommands.js";
import { notPossibleNow, Refusal } from "../refusal.js";
import { fittedTo, hasOtherTeams, isFromClub, resultOf } from "./clubResults.js";
import {
  reachesTheEnd,
  withEarlyEnd,
  withFittingDeciders,
  withSendersDeciders,
  withTappedExtraTime,
} from "./endings.js";

// A finished match has no use for these.
const COURSE_TYPES = [
  ...Object.keys(PERIOD_WHISTLES),
  "startShootOut",
  "addKick",
  "finish",
  "setClock",
  "suspend",
  "resume",
  "reopen",
  "close",
  "takeBack",
];
const OUTLIVE_TAKE_BACK = ["setLineup", "setReferee"];
const OTHER_TEAMS = "Le squadre sono cambiate dopo l'invio.";

function withNetCommand(earlier, command) {
  if (command.type === "takeBack") {
    return [...earlier.filter(({ type }) => OUTLIVE_TAKE_BACK.includes(type)), command];
  }
  const target = earlier.find(({ id }) => id === command.eventId);
  if (target && command.type === "removeEvent") return earlier.filter((other) => other !== target);
  if (target && command.type === "editEvent") {
    return earlier.map((other) => (other === target ? { ...other, event: command.event } : other));
  }
  return [...earlier, command];
}

/** The commands that the match lacks, without what was undone, and each event as last corrected. */
export function netCommandsOf({ commands }, record) {
  return commands.filter((command) => !wasHandled(command, record)).reduce(withNetCommand, []);
}

// Cards that the owner entered too would each be a question. A goal is worth one.
function requireNotEnteredByOther({ record }, { type, event, at }, senderId) {
  if (type !== "addEvent" || isGoal(event)) return;
  const isSame = (stored) =>
    stored.createdBy !== senderId &&
    ["type", "teamId", "playerId"].every((field) => stored[field] === event[field]) &&
    areClose(stored, { ...event, happenedAt: at });
  if (record.events.some(isSame)) throw notPossibleNow("C'era già.");
}

// The owner agrees to the score of a whole outcome, not to that of each step.
function applyWhateverTheScore(state, command, circumstances) {
  if (wasAlreadyBlown(command, state)) return state;
  if (command.teamIds && hasOtherTeams(state.match, command.teamIds)) {
    throw notPossibleNow(OTHER_TEAMS);
  }
  requireNotEnteredByOther(state, command, circumstances.editorId);
  try {
    return applyCommand(state, command, circumstances);
  } catch (error) {
    if (!error.newResult) throw error;
    return applyCommand(state, { ...command, newResult: error.newResult }, circumstances);
  }
}

/** Applies each command that the rules allow, and whose result `check` does not refuse. */
function applyWhatFits(start, commands, circumstances, check = () => {}) {
  const outcome = { state: start, leftOut: {} };
  for (const command of commands) {
    try {
      const next = applyWhateverTheScore(outcome.state, command, circumstances);
      check(next.match, command);
      outcome.state = next;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      outcome.leftOut[command.id] = error.message;
    }
  }
  return outcome;
}

function applyToFinished(state, commands, circumstances, check = () => {}) {
  // Named goals go first, so that each fills the stated goal that has its scorer.
  const isUnnamedGoal = ({ type, event }) =>
    type === "addEvent" && isGoal(event) && !event.playerId;
  const details = commands
    .filter(({ type }) => !COURSE_TYPES.includes(type))
    .sort((first, second) => isUnnamedGoal(first) - isUnnamedGoal(second));

  const open = withMatch(state, { reopened: state.match.homeScore !== null });
  const outcome = applyWhatFits(open, details, circumstances, (match, command) => {
    if (match.status !== "finished") throw notPossibleNow("La partita resta terminata.");
    check(match, command);
  });
  const ended = withEarlyEnd(outcome.state, commands, circumstances);
  return { ...outcome, state: withMatch(ended, { reopened: state.match.reopened }) };
}

function exceeds(score, stored) {
  return score.homeScore > stored.homeScore || score.awayScore > stored.awayScore;
}

function haveSameResult(first, second) {
  return haveSameFullScore(fullScoreOf(first), fullScoreOf(second));
}

/** The proposal's details under the stored result. */
function outcomeKeepingResult(state, commands, proposal, circumstances) {
  const fitting = withFittingDeciders(state, commands);
  const outcome = applyToFinished(fitting, commands, circumstances, (match, { type }) => {
    const isOtherResult = type === "recordResult" && !haveSameResult(match, fitting.match);
    if (isOtherResult || exceeds(match, state.match)) {
      throw notPossibleNow("Non rientra nel risultato salvato.");
    }
  });
  if (haveSameScore(outcome.state.match, state.match)) return outcome;

  // A goal that the sender took back leaves its place to one with no minute.
  const result = { id: proposal.id, type: "recordResult", ...fullScoreOf(fitting.match) };
  return { ...outcome, state: applyToFinished(outcome.state, [result], circumstances).state };
}

/** Takes out the stored goals that the sender neither entered nor saw. */
function withSendersGoals(after, before, { commands, senderId }) {
  const seenIds = commands.flatMap(({ seenEventIds }) => seenEventIds ?? []);
  const twinIds = after.record.doubledEvents.map(({ twinId }) => twinId);
  const isSenders = ({ id, minute, createdBy }) =>
    seenIds.includes(id) || twinIds.includes(id) || (minute !== null && createdBy === senderId);
  const others = before.record.events.filter((event) => isGoal(event) && !isSenders(event));
  const events = after.record.events.filter((event) => !others.includes(event));
  return recomputeMatch(withRecord(after, { events }));
}

/** The proposal with the result that its sender had. Null if that may only be a part of the stored. */
function outcomeOfSender(state, commands, proposal, circumstances) {
  const outcome = applyToFinished(withTappedExtraTime(state, commands), commands, circumstances);
  if (commands.some(({ type, newResult }) => type === "recordResult" || newResult)) return outcome;

  const counted = withSendersGoals(outcome.state, state, proposal);
  // Taps that stop before the final whistle may well lack goals.
  if (!reachesTheEnd(state, commands) && !exceeds(counted.match, state.match)) return null;
  return { ...outcome, state: withSendersDeciders(counted, state.match, commands) };
}

/** A player who was deleted, or dropped with a declined proposal, leaves their events unnamed. */
function withKnownPlayers({ event, lineup, scorers, ...command }, people) {
  const isKnown = ({ playerId }) => playerId in people;
  const named = (entry) => (isKnown(entry) ? entry : { ...entry, playerId: null });
  return {
    ...command,
    event: event && (event.type === "substitution" ? event : named(event)),
    lineup: lineup && { ...lineup, players: lineup.players.filter(isKnown) },
    scorers: scorers && { home: scorers.home.map(named), away: scorers.away.map(named) },
  };
}

/**
 * What accepting a proposal can make of a match. An outcome is `{ state, leftOut }`, where `leftOut`
 * gives by id why a command did not fit. A finished match keeps its result in the first outcome,
 * and has a second if the sender's score contradicts it. The two are never added up.
 */
export function outcomesOf(state, sent, { now, people }) {
  if (isFromClub(sent) && hasOtherTeams(state.match, sent.club.teamIds)) {
    return [{ state, leftOut: { [resultOf(sent).id]: OTHER_TEAMS } }];
  }
  const proposal = isFromClub(sent) ? fittedTo(state, sent) : sent;
  const circumstances = { editorId: proposal.senderId, now, people };
  const knownPeople = { ...state.record.people, ...people };
  const commands = netCommandsOf(proposal, state.record).map((command) =>
    withKnownPlayers(command, knownPeople),
  );
  if (state.match.status !== "finished") return [applyWhatFits(state, commands, circumstances)];

  const kept = outcomeKeepingResult(state, commands, proposal, circumstances);
  const senders = outcomeOfSender(state, commands, proposal, circumstances);
  const contradicts = senders && !haveSameResult(senders.state.match, kept.state.match);
  return contradicts ? [kept, senders] : [kept];
}
