import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { Card } from "../../components/Card.js";
import { Icon } from "../../components/Icon.js";
import { ListRow } from "../../components/ListRow.js";
import { Text } from "../../components/Text.js";
import { countOf } from "../../utils/numbers.js";
import { isDeskEntry, matchIdsOf } from "./entries.js";
import { STATUS_LOOKS } from "./OutboxStatus.js";
import { sendingStatusOf } from "./sendingStatus.js";
import { StorageFaultNotice, UnreadableEntriesNotice } from "./StorageProblems.js";
import { useOutboxSnapshot, useSendingStatus, useUnsentEntries } from "./useOutbox.js";

const MAX_SHOWN = 3;

function WaitingMatch({ matchId }) {
  const navigation = useNavigation();
  const entries = useUnsentEntries(matchId);
  const { state, label } = useSendingStatus(matchId);
  const route = entries.every(isDeskEntry) ? "MatchDesk" : "Console";
  return (
    <ListRow
      leading={<Icon name={STATUS_LOOKS[state].icon} color={STATUS_LOOKS[state].color} size={22} />}
      title={entries[0].matchTitle}
      subtitle={label}
      onPress={() => navigation.navigate(route, { matchId })}
    />
  );
}

// What was just sent changes the matches that are listed under this notice.
function useRefreshOnceSent(isAllSent) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  useEffect(() => {
    if (!isAllSent || !navigation.isFocused()) return;
    queryClient.refetchQueries({ type: "active", stale: true }, { cancelRefetch: false });
  }, [isAllSent, navigation, queryClient]);
}

/** Lists the first matches with entries still on the phone, starting with those that are stopped. */
export function OutboxNotice() {
  const snapshot = useOutboxSnapshot();
  const matchIds = matchIdsOf(snapshot.entries);
  const stoppedIds = matchIds.filter((id) => sendingStatusOf(snapshot, id).state === "stopped");
  const shownIds = [...new Set([...stoppedIds, ...matchIds])].slice(0, MAX_SHOWN);
  useRefreshOnceSent(matchIds.length === 0);

  if (matchIds.length === 0) return <UnreadableEntriesNotice />;
  return (
    <>
      <StorageFaultNotice />
      <Card list title="Ancora sul telefono">
        <Text variant="meta">
          {`${countOf(matchIds.length, "partita", "partite")}. Tieni l'app aperta finché non è tutto inviato.`}
        </Text>
        {shownIds.map((id) => (
          <WaitingMatch key={id} matchId={id} />
        ))}
      </Card>
    </>
  );
}
