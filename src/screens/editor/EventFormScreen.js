import { Notice } from "../../components/Notice.js";
import { EventFields } from "../../newsroom/console/EventFields.js";
import { TimelineFormPage } from "../../newsroom/console/TimelineFormPage.js";
import { useEventForm } from "../../newsroom/console/useEventForm.js";
import { CoveredMatch } from "../../newsroom/coveredMatch/CoveredMatch.js";
import { useCoveredMatch } from "../../newsroom/coveredMatch/useCoveredMatch.js";

const REMOVE_QUESTION = {
  title: "Togliere l'evento?",
  message: "Risultato, classifica e minuti giocati vengono ricalcolati.",
  confirmLabel: "Togli",
  destructive: true,
};

function EventForm({ title, eventId, refusedId }) {
  const refused = useCoveredMatch().entries.find(({ id, refusal }) => id === refusedId && refusal);
  const { form, kept, save, remove, nameOf, rememberPlayer } = useEventForm({ eventId, refused });
  const removal = eventId && { label: "Togli l'evento", question: REMOVE_QUESTION, run: remove };

  return (
    <TimelineFormPage title={title} form={form} kept={kept} removal={removal} onSave={save}>
      {refused && <Notice tone="warning">{refused.refusal}</Notice>}
      <EventFields eventId={eventId} nameOf={nameOf} onPickPlayer={rememberPlayer} />
    </TimelineFormPage>
  );
}

export default function EventFormScreen({ route }) {
  const { matchId, eventId, refusedId } = route.params;
  const title = eventId || refusedId ? "Correggi l'evento" : "Nuovo evento";
  return (
    <CoveredMatch matchId={matchId} title={title} closeLabel="Annulla">
      <EventForm title={title} eventId={eventId} refusedId={refusedId} />
    </CoveredMatch>
  );
}
