import { Notice } from "../../components/Notice.js";

const MAX_NAMED = 20;

/** Tells the reply that an `UndoButton` got. */
export function UndoneNotice({ keptTitles }) {
  if (keptTitles.length === 0) return <Notice tone="success">È tornato tutto com&apos;era.</Notice>;
  const named = keptTitles.slice(0, MAX_NAMED).join(", ");
  const ending = keptTitles.length > MAX_NAMED ? `… (${keptTitles.length} in tutto).` : ".";
  return (
    <Notice tone="warning">
      {`Annullato, tranne ciò che è cambiato nel frattempo: ${named}${ending}`}
    </Notice>
  );
}
