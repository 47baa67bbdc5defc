import { Button } from "../../components/Button.js";
import { useServices } from "../../hooks/useServices.js";

/** What waits in the outbox is thrown away only by its editor, and only after a question. */
export function DiscardButton({ question, onDiscard, ...button }) {
  const { dialogs } = useServices();

  async function discard() {
    const isSure = await dialogs.confirm({
      title: question,
      message: "Quello che scarti non verrà più inviato e non si può recuperare.",
      confirmLabel: "Scarta",
      destructive: true,
    });
    if (isSure) onDiscard();
  }

  return <Button compact variant="destructive" label="Scarta" onPress={discard} {...button} />;
}
