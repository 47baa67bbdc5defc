import { invalidInput, notFound, notPossibleNow } from "../refusal.js";
import { MAX_EVENTS } from "./commandSchema.js";
import { includingDoubledEvents, twinOf } from "./doubledEvents.js";
import { isWhistle, newEvent } from "./events.js";
import { requireNothingImpossible } from "./impossibleEvents.js";
import { withRecord } from "./matchRecord.js";
import { editedFields } from "./mergeEdits.js";
import { placeEvent } from "./placeEvent.js";
import { undoKick } from "./shootOut.js";
import { withCountedEvent } from "./statedResult.js";
import { requireOpenEvents } from "./status.js";
import { undoWhistle } from "./whistleCommands.js";

function requirePlayingTeam(match, teamId) {
  if (!match.teamIds.includes(teamId)) {
    throw invalidInput("La squadra non gioca questa partita.", "teamId");
  }
}

export function addEvent(state, command) {
  requireOpenEvents(state.match);
  requirePlayingTeam(state.match, command.event.teamId);
  const { events, doubledEvents } = state.record;
  if (events.length + doubledEvents.length >= MAX_EVENTS) {
    throw notPossibleNow(`Una partita può avere al massimo ${MAX_EVENTS} eventi.`);
  }
  const placed = placeEvent(command.event, { match: state.match, at: command.at });
  const event = newEvent(command, placed);
  const twin = twinOf(event, command.seenEventIds, state);
  if (!twin) {
    requireNothingImpossible(state.record, [...events, event]);
    return withCountedEvent(state, event);
  }
  // The same two players cannot have changed twice, so there is nothing to ask.
  if (event.type === "substitution") return state;
  return withRecord(state, { doubledEvents: [...doubledEvents, { ...event, twinId: twin.id }] });
}

function withCorrectedEvent(state, command) {
  requireOpenEvents(state.match);
  requirePlayingTeam(state.match, command.event.teamId);
  const edited = state.record.events.find(({ id }) => id === command.eventId);
  if (!edited) throw notFound("L'evento da correggere non esiste più.");
  if (isWhistle(edited)) throw notPossibleNow("Un fischio dell'arbitro si può solo annullare.");

  const circumstances = { match: state.match, at: command.at, stored: edited };
  const corrected = placeEvent({ ...edited, ...editedFields(edited, command) }, circumstances);
  const events = state.record.events.map((event) => (event === edited ? corrected : event));
  return withRecord(state, { events });
}

export function editEvent(state, command) {
  const corrected = includingDoubledEvents(state, (whole) => withCorrectedEvent(whole, command));
  requireNothingImpossible(state.record, corrected.record.events);
  return corrected;
}

function withoutEvent(state, eventId) {
  const { events, handledIds } = state.record;
  const removed = events.find(({ id }) => id === eventId);
  // An undo can overtake its event. Marking the id as handled keeps that event out when it comes.
  if (!removed) return withRecord(state, { handledIds: [...new Set([...handledIds, eventId])] });
  if (isWhistle(removed)) return undoWhistle(state, removed);

  requireOpenEvents(state.match);
  return withRecord(state, { events: events.filter((event) => event !== removed) });
}

export function removeEvent(state, { eventId }) {
  const kick = state.match.shootOut?.kicks.find(({ id }) => id === eventId);
  if (kick) return undoKick(state, kick);
  return includingDoubledEvents(state, (whole) => withoutEvent(whole, eventId));
}
