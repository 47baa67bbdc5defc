import { useState } from "react";
import { isOvertakenResult, seenResultOf } from "../../../functions/domain/match/resultEntry.js";
import { invalidInput, Refusal } from "../../../functions/domain/refusal.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useToday } from "../../hooks/useNow.js";
import { countOf } from "../../utils/numbers.js";
import { sendDeskCommand } from "../coveredMatch/deskCommands.js";
import { lastEntryIfOfType } from "../outbox/entries.js";
import { entriesOfMatch } from "../outbox/outboxStore.js";
import { useOutbox, useOutboxSnapshot } from "../outbox/useOutbox.js";
import { canEnterResult, commandOf, isChanged, rowFaultOf, savedEntryOf } from "./entries.js";
import { useTypedResults } from "./useTypedResults.js";

function refusedRowsError(refusedCount, { sentCount, waitingCount }) {
  const refused = countOf(refusedCount, "risultato non salvato", "risultati non salvati");
  const others = sentCount > 0 && waitingCount === 0 ? " Gli altri sono salvati." : "";
  return invalidInput(`${refused}: il motivo è sotto la partita.${others}`);
}

/**
 * The grid's rows, as `{ match, entry, unsent, error, isOpen }`. What is typed lies over a result
 * that is still in the outbox, `unsent`, and that lies over the stored one. `save` resolves to
 * `{ sentCount, waitingCount }`, and throws if any row is refused. A row `isOvertaken` if its match
 * has changed since it was typed, and cannot be saved until the editor has chosen to `keep` it.
 */
export function useResultRows(matches) {
  const { userId } = useAccount();
  const today = useToday();
  const outbox = useOutbox();
  const snapshot = useOutboxSnapshot();
  const { typed, setTyped, isRestored, forget } = useTypedResults(matches[0]);
  const [errors, setErrors] = useState({});

  function rowOf(match) {
    const unsent = lastEntryIfOfType(entriesOfMatch(snapshot, match.id), "recordResult");
    const { entry: typedEntry, seenResult } = typed[match.id] ?? {};
    const command = typedEntry && { ...commandOf({ match, entry: typedEntry }), seenResult };
    return {
      match,
      unsent,
      entry: typedEntry ?? savedEntryOf({ match, unsent }),
      error: typedEntry ? errors[match.id] : unsent?.refusal,
      isOvertaken: Boolean(command) && isOvertakenResult(command, match),
      // A row that was locked meanwhile stays open while it holds digits, so they can be taken out.
      isOpen: canEnterResult(userId, match, today) || Boolean(typedEntry),
    };
  }

  const rows = matches.map(rowOf);
  const rowsToSave = rows.filter((row) => isChanged(row) || row.unsent?.refusal);

  function setRow(match, entry, error) {
    setTyped((entries) => {
      const seenResult = entries[match.id]?.seenResult ?? seenResultOf(match);
      return { ...entries, [match.id]: entry && { entry, seenResult } };
    });
    setErrors((messages) => ({ ...messages, [match.id]: error }));
  }

  function change(match, entry) {
    setRow(match, isChanged({ ...rowOf(match), entry }) ? entry : null, null);
  }

  function discard({ match }) {
    setRow(match, null, null);
  }

  function keep(row) {
    discard(row);
    change(row.match, row.entry);
  }

  async function saveRow({ match, entry }) {
    try {
      const { isSent } = await sendDeskCommand(outbox, match, commandOf({ match, entry }));
      // Digits typed during the save are a new change.
      setTyped((entries) =>
        entries[match.id]?.entry === entry ? { ...entries, [match.id]: null } : entries,
      );
      return isSent ? "sent" : "waiting";
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      setErrors((messages) => ({ ...messages, [match.id]: error.message }));
      return "refused";
    }
  }

  async function save() {
    for (const row of rowsToSave) setRow(row.match, row.entry, rowFaultOf(row));
    if (rowsToSave.some((row) => row.isOvertaken || rowFaultOf(row))) {
      throw invalidInput("Controlla le partite segnate in rosso.");
    }

    const outcomes = await Promise.all(rowsToSave.map(saveRow));
    const count = (outcome) => outcomes.filter((other) => other === outcome).length;
    const counts = { sentCount: count("sent"), waitingCount: count("waiting") };
    if (count("refused") > 0) throw refusedRowsError(count("refused"), counts);
    return counts;
  }

  return {
    rows,
    rowsToSave,
    isRestored: rowsToSave.some(({ match }) => isRestored(match.id)),
    change,
    keep,
    discard,
    save,
    forget: () => forget(matches.map(({ id }) => id)),
  };
}
