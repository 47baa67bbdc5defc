import { notFound } from "../refusal.js";
import { playerIdsNamedBy } from "./commandSchema.js";
import { settleDoubledGoal } from "./doubledGoals.js";
import { addEvent, editEvent, removeEvent } from "./eventCommands.js";
import { overrideMinutes, setLineup, setReferee } from "./lineupCommands.js";
import {
  award,
  close,
  postpone,
  recordResult,
  reopen,
  reschedule,
  takeBack,
  undoPostponement,
} from "./resultCommands.js";
import { recomputeMatch, withRecord } from "./matchRecord.js";
import { requireAgreedResult } from "./statedResult.js";
import {
  endFirstHalf,
  finish,
  resume,
  setClock,
  start,
  startSecondHalf,
  suspend,
} from "./whistleCommands.js";

const REMEMBERED_COMMANDS = 2000;

const EVENT_COMMANDS = { addEvent, editEvent, removeEvent, settleDoubledGoal };

const COMMANDS = {
  start,
  endFirstHalf,
  startSecondHalf,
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
  setLineup,
  setReferee,
  overrideMinutes,
};

export function wasHandled(command, { handledIds, events }) {
  return handledIds.includes(command.id) || events.some(({ id }) => id === command.id);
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

  const handledIds = [...changed.record.handledIds, command.id].slice(-REMEMBERED_COMMANDS);
  const after = recomputeMatch(withRecord(changed, { handledIds }));
  if (command.type in EVENT_COMMANDS) requireAgreedResult(state, after, command.newResult);
  return after;
}

/**
 * Applies a phone's commands in order. The phone has checked them, so when they do not fit a match
 * that was already finished, they were made before it knew: the refusal's reason is "matchFinished".
 */
export function applyAll(state, commands, circumstances) {
  try {
    return commands.reduce((next, command) => applyCommand(next, command, circumstances), state);
  } catch (error) {
    const isLate = error.code === "failed-precondition" && state.match.status === "finished";
    throw isLate ? Object.assign(error, { reason: "matchFinished" }) : error;
  }
}
