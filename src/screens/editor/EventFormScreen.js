import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { Button } from "../../components/Button.js";
import { FormPage } from "../../components/forms/FormPage.js";
import { ErrorNotice, Notice } from "../../components/Notice.js";
import { useServices } from "../../hooks/useServices.js";
import { EventFields } from "../../newsroom/console/EventFields.js";
import { useEventForm } from "../../newsroom/console/useEventForm.js";
import { useResultQuestion } from "../../newsroom/console/useResultQuestion.js";
import { CoveredMatch } from "../../newsroom/coveredMatch/CoveredMatch.js";
import { REMOVE_EVENT_QUESTION } from "../../newsroom/coveredMatch/questions.js";
import { useCoveredMatch } from "../../newsroom/coveredMatch/useCoveredMatch.js";

function RemoveButton({ eventId, onRemoved }) {
  const { dialogs } = useServices();
  const { enqueue } = useCoveredMatch();
  const askingAboutResult = useResultQuestion();
  const removal = useMutation({
    mutationFn: () =>
      askingAboutResult((newResult) => enqueue([{ type: "removeEvent", eventId, newResult }])),
    onSuccess: onRemoved,
  });

  async function remove() {
    if (await dialogs.confirm(REMOVE_EVENT_QUESTION)) removal.mutate();
  }

  return (
    <>
      <ErrorNotice error={removal.error} />
      <Button variant="destructive" icon="trash-outline" label="Togli l'evento" onPress={remove} />
    </>
  );
}

function EventForm({ title, eventId, refusedId }) {
  const navigation = useNavigation();
  const refused = useCoveredMatch().entries.find(({ id, refusal }) => id === refusedId && refusal);
  const { form, kept, save, nameOf, rememberPlayer } = useEventForm({ eventId, refused });
  const [isRemoved, setIsRemoved] = useState(false);

  useEffect(() => {
    if (isRemoved) navigation.goBack();
  }, [isRemoved, navigation]);

  function leaveRemoved() {
    kept.forget();
    setIsRemoved(true);
  }

  return (
    <FormPage title={title} form={form} kept={kept} guarded={!isRemoved} onSave={save}>
      {refused && <Notice tone="warning">{refused.refusal}</Notice>}
      <EventFields eventId={eventId} nameOf={nameOf} onPickPlayer={rememberPlayer} />
      {eventId && <RemoveButton eventId={eventId} onRemoved={leaveRemoved} />}
    </FormPage>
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
