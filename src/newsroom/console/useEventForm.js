import { useState } from "react";
import { useWatch } from "react-hook-form";
import { eventSchema } from "../../../functions/domain/match/commandSchema.js";
import { useKeptForm } from "../../components/forms/useKeptForm.js";
import { useSchemaForm } from "../../components/forms/useSchemaForm.js";
import { newId } from "../../lib/newId.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";
import { correctionsOf } from "../outbox/entries.js";
import { useResultQuestion } from "./useResultQuestion.js";
import { useTypedMinute } from "./useTypedMinute.js";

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
  const { match, record, entries, enqueue, repair } = useCoveredMatch();
  const lastEntry = refused && (correctionsOf(refused, entries).at(-1) ?? refused);
  const event = lastEntry?.command.event ?? record.events.find(({ id }) => id === eventId);
  // `base` and `players` are no fields. They are in the form to be kept with it across a restart.
  const form = useSchemaForm(eventSchema, {
    ...valuesOf(event),
    base: event,
    players: playersOf(lastEntry?.people),
  });
  const kept = useKeptForm(form, "event", refused?.id ?? eventId ?? match.id);
  const { base } = form.formState.defaultValues;
  const typedMinute = useTypedMinute(base);
  const askingAboutResult = useResultQuestion();
  const [newEventId] = useState(newId);
  const players = useWatch({ control: form.control, name: "players" });

  function send(fields) {
    if (refused) repair(refused, fields, players);
    else if (eventId) enqueue([{ type: "editEvent", eventId, base, ...fields }], players);
    else enqueue([{ id: newEventId, type: "addEvent", ...fields }], players);
  }

  async function save(typed) {
    const values = await typedMinute.confirmed(typed);
    return askingAboutResult((newResult) => send({ event: values, newResult }));
  }

  function remove() {
    return askingAboutResult((newResult) => enqueue([{ type: "removeEvent", eventId, newResult }]));
  }

  function nameOf(playerId) {
    return (players.find(({ id }) => id === playerId) ?? record.people[playerId])?.name;
  }

  const rememberPlayer = (player) => form.setValue("players", [...players, player]);

  return { form, kept, save, remove, nameOf, rememberPlayer };
}
