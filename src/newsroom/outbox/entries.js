import { applyCommand } from "../../../functions/domain/match/applyCommand.js";
import { Refusal } from "../../../functions/domain/refusal.js";
import { SECOND } from "../../../functions/domain/time.js";

// An entry of the outbox is `{ id, matchId, matchTitle, label, refusal }`, with either a `command`
// and the `people` whom it names, or the fields of a `newPlayer`, who takes the entry's id.
// `refusal` is the server's reason, or null.

const MAX_COMMANDS_A_CALL = 50;
const USUAL_SENDING_TIME = 3 * SECOND;

/**
 * What one call can carry next. A new player goes first, since any command may name them. A refused
 * entry holds back the later commands of its match, and of no other.
 */
export function nextBatch(entries) {
  const newPlayerEntry = entries.find(({ newPlayer, refusal }) => newPlayer && !refusal);
  if (newPlayerEntry) return [newPlayerEntry];

  const heldMatchIds = new Set();
  const ready = [];
  for (const entry of entries) {
    if (entry.refusal) heldMatchIds.add(entry.matchId);
    if (!heldMatchIds.has(entry.matchId)) ready.push(entry);
  }
  return ready.filter(({ matchId }) => matchId === ready[0].matchId).slice(0, MAX_COMMANDS_A_CALL);
}

/** Whether a tap has waited longer than a call takes, with no refusal to hold it back. */
export function isWaitingForSignal(entries, now) {
  const isLate = ({ command }) => command && now - command.at > USUAL_SENDING_TIME;
  return entries.some(isLate) && !entries.some(({ refusal }) => refusal);
}

/** The entries after one that correct the same event, such as the naming of its scorer. */
export function correctionsOf(entry, entries) {
  const eventId = entry.command.eventId ?? entry.id;
  return entries
    .slice(entries.indexOf(entry) + 1)
    .filter(({ command }) => command?.type === "editEvent" && command.eventId === eventId);
}

/** The `{ match, record }` that the server will make of an entry's command, or its Refusal. */
export function applyEntry(state, { command, people }) {
  // Events of one minute are ordered by arrival, and this one arrives after all that are stored.
  const now = Math.max(command.at, ...state.record.events.map(({ createdAt }) => createdAt));
  return applyCommand(state, command, { editorId: state.match.ownerId, now, people });
}

function applyIfPossible(state, entry) {
  try {
    return applyEntry(state, entry);
  } catch (error) {
    if (error instanceof Refusal) return state;
    throw error;
  }
}

/** The server's state with what is still waiting on top of it. */
export function withWaitingEntries(state, entries) {
  return entries
    .filter(({ command, refusal }) => command && !refusal)
    .reduce(applyIfPossible, state);
}
