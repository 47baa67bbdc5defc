import { applyCommand } from "../../../functions/domain/match/applyCommand.js";
import { currentUpdatesOf, withUpdateChanged } from "../../../functions/domain/match/commentary.js";
import { fullNameOf } from "../../../functions/domain/players/player.js";
import { canBeProposed } from "../../../functions/domain/proposals/proposal.js";
import { SECOND } from "../../../functions/domain/time.js";
import { matchTitleOf } from "../../football/matches/labels.js";

// An entry of the outbox is `{ id, matchId, matchTitle, label, refusal }`, with one of: a `command`
// and the `people` whom it names; the fields of a `newPlayer`, who takes the entry's id; or an
// `updateChange` of the commentary. `refusal` is the server's reason, or null. A correspondent's
// result also has `clubResult`, the rest of its call. One that `isLate` was refused in format 1,
// and is only ever proposed.

const MAX_COMMANDS_A_CALL = 50;
const CLEARING_TYPES = ["takeBack", "reschedule"];
const USUAL_SENDING_TIME = 3 * SECOND;

export function newEntry(match, fields) {
  return { matchId: match.id, matchTitle: matchTitleOf(match), refusal: null, ...fields };
}

export function newPlayerEntry(match, { id, fields }) {
  return newEntry(match, { id, label: `Nuovo giocatore ${fullNameOf(fields)}`, newPlayer: fields });
}

/** A desk's command has no `at`: it takes effect when it arrives, whatever the phone's clock says. */
export function isDeskEntry({ command }) {
  return Boolean(command) && !command.at;
}

export function isProposable({ command, newPlayer, clubResult, updateChange }) {
  if (clubResult || updateChange) return false;
  return Boolean(newPlayer) || canBeProposed(command);
}

/** Whether a refusal means that the match has changed hands, or was finished or cleared elsewhere. */
export function cameTooLate(error) {
  return error.code === "permission-denied" || error.reason === "matchChanged";
}

export function matchIdsOf(entries) {
  return [...new Set(entries.map(({ matchId }) => matchId))];
}

/**
 * A new player goes first, since any command may name them. A refused entry holds back the commands
 * after it. A command that clears the match goes alone, so that the history has what it cleared, and
 * so does a correspondent's result.
 */
function nextTaps(entries) {
  const playerEntry = entries.find(({ newPlayer, refusal }) => newPlayer && !refusal);
  if (playerEntry) return [playerEntry];

  const refusedIndex = entries.findIndex(({ refusal }) => refusal);
  const ready = refusedIndex === -1 ? entries : entries.slice(0, refusedIndex);
  const batch = ready.slice(0, MAX_COMMANDS_A_CALL);
  const goesAlone = ({ command, clubResult }) =>
    clubResult || CLEARING_TYPES.includes(command.type);
  const loneIndex = batch.findIndex(goesAlone);
  return loneIndex === -1 ? batch : batch.slice(0, Math.max(1, loneIndex));
}

/**
 * What one call can carry next of a match's entries. An update goes alone, and never holds back a
 * goal: it waits for the taps before it, and lets later ones pass unless they clear the match.
 */
export function nextBatch(entries) {
  const isTap = ({ updateChange }) => !updateChange;
  const taps = nextTaps(entries.filter(isTap));
  const update = entries.find(({ updateChange, refusal }) => updateChange && !refusal);
  if (!update) return taps;

  const followsTap = entries.slice(0, entries.indexOf(update)).some(isTap);
  const letsPass = taps.length > 0 && !CLEARING_TYPES.includes(taps[0].command?.type);
  return followsTap || letsPass ? taps : [update];
}

/** Whether a tap has waited longer than a call takes. */
export function hasLateTap(entries, now) {
  return entries.some(({ command }) => command?.at && now - command.at > USUAL_SENDING_TIME);
}

/** What a desk form saved and the server does not have yet, unless something has followed it. */
export function lastEntryIfOfType(entries, type) {
  const last = entries.at(-1);
  return last?.command?.type === type ? last : undefined;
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
  const now = Math.max(command.at ?? 0, ...state.record.events.map(({ createdAt }) => createdAt));
  return applyCommand(state, command, { editorId: state.match.ownerId, now, people });
}

// The server applies the same rules: what fails here is shown, and logged, when it is sent.
function applyIfPossible(state, entry) {
  try {
    return applyEntry(state, entry);
  } catch {
    return state;
  }
}

/** The server's state with what is still waiting on top of it. */
export function withWaitingEntries(state, entries) {
  return entries
    .filter(({ command, refusal }) => command && !refusal)
    .reduce(applyIfPossible, state);
}

/** The same for its `updates`. One that waits belongs to the kick-off that was tapped before it. */
export function withWaitingUpdates(state, entries) {
  let { updates = [] } = state;
  let current = state;
  for (const entry of entries) {
    current = withWaitingEntries(current, [entry]);
    const isWaiting = entry.updateChange && !entry.refusal;
    if (isWaiting) updates = withUpdateChanged(updates, entry.updateChange, current.record);
  }
  return currentUpdatesOf(updates, current.record);
}
