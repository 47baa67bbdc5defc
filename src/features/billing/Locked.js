import { useNavigation } from "@react-navigation/native";
import { EmptyState } from "../../components/EmptyState.js";
import { QueryPlaceholder } from "../../components/QueryState.js";
import { useEntitlement } from "./useEntitlement.js";

/** Its children for a subscriber. Anyone else sees `title`, `sentence` and the way to the Paywall. */
export function Locked({ title, sentence, children }) {
  const navigation = useNavigation();
  const { isSubscribed, pendingQuery } = useEntitlement();
  if (isSubscribed) return children;
  if (pendingQuery) return <QueryPlaceholder query={pendingQuery} />;

  const action = { label: "Abbonati", onPress: () => navigation.navigate("Paywall") };
  return (
    <EmptyState icon="lock-closed-outline" title={title} sentence={sentence} action={action} />
  );
}
