import { invalidInput, notFound, notPossibleNow } from "../refusal.js";
import { isWhistle, newEvent } from "./events.js";
import { withEvent, withSheet } from "./sheet.js";
import { requireOpenEvents } from "./status.js";
import { undoWhistle } from "./whistleCommands.js";

const MOST_EVENTS = 250;

function requirePlayingTeam(match, teamId) {
  if (!match.teamIds.includes(teamId)) {
    throw invalidInput("La squadra non gioca questa partita.", "teamId");
  }
}

export function addEvent(state, command) {
  requireOpenEvents(state.match);
  requirePlayingTeam(state.match, command.event.teamId);
  if (state.sheet.events.length >= MOST_EVENTS) {
    throw notPossibleNow(`Una partita può avere al massimo ${MOST_EVENTS} eventi.`);
  }
  return withEvent(state, newEvent(command, command.event));
}

export function editEvent(state, command) {
  requireOpenEvents(state.match);
  requirePlayingTeam(state.match, command.event.teamId);
  const edited = state.sheet.events.find(({ id }) => id === command.eventId);
  if (!edited) throw notFound("L'evento da correggere non esiste più.");
  if (isWhistle(edited)) throw notPossibleNow("Un fischio dell'arbitro si può solo annullare.");

  const corrected = { ...edited, ...command.event };
  const events = state.sheet.events.map((event) => (event === edited ? corrected : event));
  return withSheet(state, { events });
}

export function removeEvent(state, { eventId }) {
  const { events, handledIds } = state.sheet;
  const removed = events.find(({ id }) => id === eventId);
  // An undo can overtake its event. Marking the id as handled keeps that event out when it comes.
  if (!removed) return withSheet(state, { handledIds: [...new Set([...handledIds, eventId])] });
  if (isWhistle(removed)) return undoWhistle(state, removed);

  requireOpenEvents(state.match);
  return withSheet(state, { events: events.filter((event) => event !== removed) });
}
