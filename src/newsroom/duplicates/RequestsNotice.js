import { Card } from "../../components/Card.js";
import { Icon } from "../../components/Icon.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useLiveQuery } from "../../hooks/useFirestore.js";
import { colors } from "../../theme/tokens.js";
import { LinkRow } from "../desk/Menu.js";
import { receivedRequestsSource } from "./queries.js";

/** Redazione's way to the colleagues' requests, for as long as there are any. */
export function RequestsNotice() {
  const { data: requests = [] } = useLiveQuery(receivedRequestsSource(useAccount().userId));
  if (requests.length === 0) return null;
  return (
    <Card list>
      <LinkRow
        leading={<Icon name="hand-left-outline" color={colors.amber} size={22} />}
        title="Schede richieste"
        subtitle={`${requests.length} in attesa`}
        to="HandOverRequests"
      />
    </Card>
  );
}
