import { useNavigation } from "@react-navigation/native";
import { RefusedEntry } from "../outbox/RefusedEntry.js";
import { StorageFaultNotice } from "../outbox/StorageFaultNotice.js";

const REPAIR_FORMS = { addEvent: "EventForm", editEvent: "EventForm", setLineup: "Lineup" };

/** What the reporter must act on before a match's `entries` are safe. Usually nothing. */
export function OutboxProblems({ entries, canRepair = true }) {
  const navigation = useNavigation();
  const refused = entries.find(({ refusal }) => refusal);
  const form = canRepair && REPAIR_FORMS[refused?.command?.type];
  const repair = () =>
    navigation.navigate(form, { matchId: refused.matchId, refusedId: refused.id });

  return (
    <>
      <StorageFaultNotice />
      {refused && (
        <RefusedEntry
          entry={refused}
          heldEntries={entries.filter((entry) => entry !== refused)}
          onRepair={form ? repair : undefined}
        />
      )}
    </>
  );
}
