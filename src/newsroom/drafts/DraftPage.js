import { useState } from "react";
import { ScrollPage } from "../../components/Page.js";
import { QueryPlaceholder } from "../../components/QueryState.js";
import { useKeptOnPhone } from "../../hooks/useKeptOnPhone.js";
import { useServerQuery } from "../../hooks/useServer.js";
import { Unreachable } from "../../lib/errors.js";
import { DraftForm } from "./DraftForm.js";

/**
 * Where a text of one of the `draftKinds` is written, previewed and published. `blank` is the
 * fields of a text that nobody has started. `Fields` gets `{ id }`, `Preview` gets
 * `{ id, article }`, and `menuRows(close)` adds to the menu of a text that the server has.
 */
export function DraftPage({ id, kind, title, subtitle, ...form }) {
  const saved = useServerQuery(
    kind.actions.getDraft,
    { id },
    { gcTime: 0, networkMode: "always", refetchOnReconnect: true },
  );
  const kept = useKeptOnPhone(kind.kept, id);
  const page = { title, subtitle, closeLabel: "Chiudi" };

  // Writing needs no signal: text on the phone opens at once, and a blank one when no answer comes.
  const [hadNoAnswer, setHadNoAnswer] = useState(false);
  if (saved.error instanceof Unreachable && !hadNoAnswer) setHadNoAnswer(true);
  const isSettled = saved.data !== undefined || hadNoAnswer;

  if (kept.value || (kept.value === null && isSettled)) {
    return <DraftForm key={id} id={id} kind={kind} saved={saved} kept={kept} {...page} {...form} />;
  }
  return (
    <ScrollPage {...page}>
      <QueryPlaceholder query={saved} />
    </ScrollPage>
  );
}
