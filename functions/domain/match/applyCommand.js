import { notFound, Refusal } from "../refusal.js";
import { playerIdsNamedBy } from "./commandSchema.js";
import { settleDoubledEvent } from "./doubledEvents.js";
import { addEvent, editEvent, removeEvent } from "./eventCommands.js";
import { overrideMinutes, setLineup, setReferee } from "./lineupCommands.js";
import {
  award,
  close,
  move,
  postpone,
  recordResult,
  reopen,
  reschedule,
  takeBack,
  undoPostponement,
} from "./resultCommands.js";
import { recomputeMatch, withRecord } from "./matchRecord.js";
import { isOvertakenResult, isUnplayed } from "./resultEntry.js";
import { addKick } from "./shootOut.js";
import { requireAgreedResult } from "./statedResult.js";
import {
  endPeriod,
  endRegularTime,
  finish,
  resume,
  setClock,
  start,
  startPeriod,
  startShootOut,
  suspend,
  wasAlreadyBlown,
} from "./whistleCommands.js";

const REMEMBERED_COMMANDS = 2000;
const PREPARING_TYPES = ["setLineup", "setReferee"];
const OPENING_TYPES = ["start", "recordResult"];

const EVENT_COMMANDS = { addEvent, editEvent, removeEvent, settleDoubledEvent };

const COMMANDS = {
  start,
  endFirstHalf: endPeriod,
  startSecondHalf: startPeriod,
  endRegularTime,
  startExtraTime: startPeriod,
  endFirstExtraHalf: endPeriod,
  startSecondExtraHalf: startPeriod,
  startShootOut,
  addKick,
  finish,
  setClock,
  suspend,
  resume,
  ...EVENT_COMMANDS,
  recordResult,
  award,
  reopen,
  close,
  takeBack,
  postpone,
  undoPostponement,
  reschedule,
  move,
  setLineup,
  setReferee,
  overrideMinutes,
};

export function wasHandled(command, { handledIds, events }) {
  return handledIds.includes(command.id) || events.some(({ id }) => id === command.id);
}

function withHandled(state, { id }) {
  const handledIds = [...state.record.handledIds, id].slice(-REMEMBERED_COMMANDS);
  return withRecord(state, { handledIds });
}

/**
 * The `{ match, record }` that follows from a command which `commandSchema` has parsed, or a
 * Refusal. The server, the Console and the demo data all move a match through here. A command that
 * was handled before gives back the same state. `people` has a summary of each player whom the
 * record does not know yet.
 */
export function applyCommand(state, command, { editorId, now, people = {} }) {
  if (wasHandled(command, state.record)) return state;

  const knownPeople = { ...state.record.people, ...people };
  if (playerIdsNamedBy(command).some((playerId) => !knownPeople[playerId])) {
    throw notFound("Uno dei giocatori indicati non esiste più.");
  }
  // A phone whose clock runs ahead must not start a period in the future.
  const at = Math.min(command.at ?? now, now);
  const stampedCommand = { ...command, at, editorId, receivedAt: now };
  const changed = COMMANDS[command.type](
    withRecord(state, { people: knownPeople }),
    stampedCommand,
  );

  const after = recomputeMatch(withHandled(changed, command));
  if (command.type in EVENT_COMMANDS) requireAgreedResult(state, after, command.newResult);
  return after;
}

// The phone checked it against the match that it knew, which another phone may have moved on.
function applyArrived(state, command, circumstances) {
  if (wasHandled(command, state.record)) return state;
  if (wasAlreadyBlown(command, state)) return withHandled(state, command);

  const next = applyCommand(state, command, circumstances);
  if (isOvertakenResult(command, state.match)) {
    const message = "La partita è cambiata dopo che hai scritto questo risultato.";
    throw new Refusal("failed-precondition", message, {}, "matchChanged");
  }
  return next;
}

function areTapsOfStartedMatch(commands) {
  const first = commands.find(({ type }) => !PREPARING_TYPES.includes(type));
  return Boolean(first?.at) && !OPENING_TYPES.includes(first.type);
}

/**
 * Applies a phone's commands in order. The phone has checked them, so when they do not fit a match
 * that was finished or cleared, they were made before it knew: the refusal's reason is "matchChanged".
 */
export function applyAll(state, commands, circumstances) {
  try {
    return commands.reduce((next, command) => applyArrived(next, command, circumstances), state);
  } catch (error) {
    const wasCleared = isUnplayed(state.match) && areTapsOfStartedMatch(commands);
    const hasMovedOn = wasCleared || state.match.status === "finished";
    const isLate = hasMovedOn && error.code === "failed-precondition";
    throw isLate ? Object.assign(error, { reason: "matchChanged" }) : error;
  }
}
