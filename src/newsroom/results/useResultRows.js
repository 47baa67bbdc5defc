import { useState } from "react";
import { invalidInput } from "../../../functions/domain/refusal.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useCall } from "../../hooks/useServer.js";
import { newId } from "../../lib/newId.js";
import { countOf } from "../../utils/numbers.js";
import { canEnterResult, commandOf, faultOf, isChanged, storedEntryOf } from "./entries.js";

function refusedRowsError(refusedCount, rowCount) {
  const refused = countOf(refusedCount, "risultato non salvato", "risultati non salvati");
  const others = refusedCount < rowCount ? " Gli altri sono salvati." : "";
  return invalidInput(`${refused}: il motivo è sotto la partita.${others}`);
}

/**
 * The grid's rows, as `{ match, entry, error, isOpen }`. What is typed lies over the stored results
 * until it is saved. `save` throws unless every changed row was stored.
 */
export function useResultRows(matches) {
  const { userId } = useAccount();
  const call = useCall();
  const [typed, setTyped] = useState({});
  const [errors, setErrors] = useState({});

  const rows = matches.map((match) => ({
    match,
    entry: typed[match.id] ?? storedEntryOf(match),
    error: errors[match.id],
    // A row that was locked meanwhile stays open while it holds digits, so they can be taken out.
    isOpen: canEnterResult(userId, match) || Boolean(typed[match.id]),
  }));
  const changedRows = rows.filter(isChanged);

  function change(match, entry) {
    setTyped((entries) => ({ ...entries, [match.id]: isChanged({ match, entry }) ? entry : null }));
    setErrors((messages) => ({ ...messages, [match.id]: null }));
  }

  async function save() {
    const faults = changedRows.map(({ match, entry }) => [match.id, faultOf(entry)]);
    setErrors(Object.fromEntries(faults));
    if (faults.some(([, fault]) => fault))
      throw invalidInput("Controlla le partite segnate in rosso.");

    const { refusals } = await call("newsroom.saveResults", {
      rows: changedRows.map(({ match, entry }) => {
        return { matchId: match.id, command: { ...commandOf(entry), id: newId() } };
      }),
    });
    const storedEntries = changedRows
      .filter(({ match }) => !refusals[match.id])
      .map(({ entry }) => entry);
    const isPending = ([, entry]) => !storedEntries.includes(entry);
    setTyped((entries) => Object.fromEntries(Object.entries(entries).filter(isPending)));
    setErrors(refusals);

    const refusedCount = Object.keys(refusals).length;
    if (refusedCount > 0) throw refusedRowsError(refusedCount, changedRows.length);
  }

  return { rows, changedRows, change, save };
}
