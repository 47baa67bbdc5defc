import { useMutation } from "@tanstack/react-query";
import { Button } from "../../components/Button.js";
import { useToast } from "../../components/Toast.js";
import { useCall } from "../../hooks/useServer.js";
import { useServices } from "../../hooks/useServices.js";
import { messageOf } from "../../lib/errors.js";

const QUESTION = {
  title: "Annullare tutto ciò che hai accettato?",
  message: "Torna tutto com'era, tranne ciò che è cambiato nel frattempo.",
  confirmLabel: "Annulla tutto",
  cancelLabel: "Lascia com'è",
  destructive: true,
};

/** Takes a whole acceptance back, after asking. `onUndone` gets the server's reply. */
export function UndoButton({ acceptanceId, onUndone, ...button }) {
  const { dialogs } = useServices();
  const call = useCall();
  const toast = useToast();
  const undoing = useMutation({
    mutationFn: () => call("inbox.undo", { id: acceptanceId }),
    onSuccess: (reply) => onUndone(reply),
    onError: (error) => toast(messageOf(error), "error"),
  });

  async function ask() {
    if (await dialogs.confirm(QUESTION)) undoing.mutate();
  }

  return (
    <Button
      compact
      variant="plain"
      label="Annulla tutto"
      busy={undoing.isPending}
      onPress={ask}
      {...button}
    />
  );
}
