import { invalidInput, notFound, notPossibleNow } from "../refusal.js";
import { includingDoubledGoals, twinOf } from "./doubledGoals.js";
import { isWhistle, newEvent } from "./events.js";
import { requireNothingImpossible } from "./impossibleEvents.js";
import { withRecord } from "./matchRecord.js";
import { editedFields } from "./mergeEdits.js";
import { placeEvent } from "./placeEvent.js";
import { withCountedEvent } from "./statedResult.js";
import { requireOpenEvents } from "./status.js";
import { undoWhistle } from "./whistleCommands.js";

const MAX_EVENTS = 250;

function requirePlayingTeam(match, teamId) {
  if (!match.teamIds.includes(teamId)) {
    throw invalidInput("La squadra non gioca questa partita.", "teamId");
  }
}

export function addEvent(state, command) {
  requireOpenEvents(state.match);
  requirePlayingTeam(state.match, command.event.teamId);
  const { events, doubledGoals } = state.record;
  if (events.length + doubledGoals.length >= MAX_EVENTS) {
    throw notPossibleNow(`Una partita può avere al massimo ${MAX_EVENTS} eventi.`);
  }
  const placed = placeEvent(command.event, { match: state.match, at: command.at });
  const event = newEvent(command, placed);
  requireNothingImpossible(state.record, [...events, event]);
  const twin = twinOf(event, command.seenGoalIds, state);
  if (!twin) return withCountedEvent(state, event);
  return withRecord(state, { doubledGoals: [...doubledGoals, { ...event, twinId: twin.id }] });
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
  requireNothingImpossible(state.record, events);
  return withRecord(state, { events });
}

export function editEvent(state, command) {
  return includingDoubledGoals(state, (whole) => withCorrectedEvent(whole, command));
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
  return includingDoubledGoals(state, (whole) => withoutEvent(whole, eventId));
}
