import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { Card } from "../../components/Card.js";
import { Icon } from "../../components/Icon.js";
import { ListRow } from "../../components/ListRow.js";
import { Text } from "../../components/Text.js";
import { statusOf } from "./OutboxStatus.js";
import { StorageFaultNotice } from "./StorageFaultNotice.js";
import { useOutboxSnapshot } from "./useOutbox.js";

const MAX_SHOWN = 3;

function WaitingMatch({ entries }) {
  const navigation = useNavigation();
  const [{ matchId, matchTitle }] = entries;
  const { icon, color, label } = statusOf(entries);
  return (
    <ListRow
      leading={<Icon name={icon} color={color} size={22} />}
      title={matchTitle}
      subtitle={label}
      onPress={() => navigation.navigate("Console", { matchId })}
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

/** Lists the first matches with taps that are still on the phone, if there are any. */
export function OutboxNotice() {
  const { entries } = useOutboxSnapshot();
  useRefreshOnceSent(entries.length === 0);
  if (entries.length === 0) return null;

  const matchIds = [...new Set(entries.map(({ matchId }) => matchId))].slice(0, MAX_SHOWN);
  return (
    <>
      <StorageFaultNotice />
      <Card list title="Ancora sul telefono">
        <Text variant="meta">{"Tieni l'app aperta finché non è tutto inviato."}</Text>
        {matchIds.map((id) => (
          <WaitingMatch key={id} entries={entries.filter(({ matchId }) => matchId === id)} />
        ))}
      </Card>
    </>
  );
}
