import { useNavigation } from "@react-navigation/native";
import { Notice } from "../../components/Notice.js";
import { StoppedEntry } from "../outbox/StoppedEntry.js";
import { StorageFaultNotice } from "../outbox/StorageProblems.js";
import { useSendingStatus, useUnsentEntries } from "../outbox/useOutbox.js";

const TAP_FORMS = { addEvent: "EventForm", editEvent: "EventForm", setLineup: "Lineup" };
const DESK_FORMS = { recordResult: "ResultForm", award: "AwardForm", reschedule: "RescheduleForm" };

// A desk form saves a new command after all the others, so it can repair only the last entry.
function repairFormOf(entry, entries) {
  const type = entry?.refusal ? entry.command?.type : undefined;
  return TAP_FORMS[type] ?? (entry === entries.at(-1) ? DESK_FORMS[type] : undefined);
}

/** What stops a match's entries from reaching the server, signal aside. Usually nothing. */
export function OutboxProblems({ matchId, canRepair = true }) {
  const navigation = useNavigation();
  const entries = useUnsentEntries(matchId);
  const { state, explanation, stoppedEntry } = useSendingStatus(matchId);
  const form = canRepair && repairFormOf(stoppedEntry, entries);
  const repair = () => navigation.navigate(form, { matchId, refusedId: stoppedEntry.id });

  return (
    <>
      <StorageFaultNotice />
      {stoppedEntry && (
        <StoppedEntry
          entry={stoppedEntry}
          reason={stoppedEntry.refusal ?? explanation}
          heldEntries={
            stoppedEntry.updateChange ? [] : entries.filter((entry) => entry !== stoppedEntry)
          }
          onRepair={form ? repair : undefined}
        />
      )}
      {state === "stopped" && !stoppedEntry && <Notice tone="error">{explanation}</Notice>}
    </>
  );
}
