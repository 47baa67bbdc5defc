import { useState } from "react";
import { eventSchema } from "../../../functions/domain/match/commandSchema.js";
import { useSchemaForm } from "../../components/forms/useSchemaForm.js";
import { newId } from "../../lib/newId.js";
import { correctionsOf } from "../outbox/entries.js";
import { useCoveredMatch } from "./useCoveredMatch.js";

function valuesOf({
  type = "goal",
  teamId = null,
  minute = null,
  addedTime,
  playerId = null,
  playerOutId = null,
} = {}) {
  return { type, teamId, minute, addedTime: addedTime || null, playerId, playerOutId };
}

function playersOf(people = {}) {
  return Object.entries(people).map(([id, { name }]) => ({ id, name }));
}

/** The form of a new event, of the stored one with `eventId`, or of a `refused` outbox entry. */
export function useEventForm({ eventId, refused }) {
  const { sheet, entries, record, mend } = useCoveredMatch();
  const lastEntry = refused && (correctionsOf(refused, entries).at(-1) ?? refused);
  const event = lastEntry?.command.event ?? sheet.events.find(({ id }) => id === eventId);
  const form = useSchemaForm(eventSchema, valuesOf(event));
  const [newEventId] = useState(newId);
  const [players, setPlayers] = useState(() => playersOf(lastEntry?.people));

  function save(values) {
    if (refused) mend(refused, { event: values }, players);
    else if (eventId) record([{ type: "editEvent", eventId, event: values }], players);
    else record([{ id: newEventId, type: "addEvent", event: values }], players);
  }

  function nameOf(playerId) {
    return (players.find(({ id }) => id === playerId) ?? sheet.people[playerId])?.name;
  }

  const rememberPlayer = (player) => setPlayers([...players, player]);

  return { form, save, nameOf, rememberPlayer };
}
