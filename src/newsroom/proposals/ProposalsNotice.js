import { useNavigation } from "@react-navigation/native";
import { Card } from "../../components/Card.js";
import { Icon } from "../../components/Icon.js";
import { ListRow } from "../../components/ListRow.js";
import { colors } from "../../theme/tokens.js";
import { countOf } from "../../utils/numbers.js";
import { useProposals } from "./useProposals.js";

/** Redazione's way to the proposals, for as long as there are any. */
export function ProposalsNotice() {
  const navigation = useNavigation();
  const { pending, answered } = useProposals();
  const acceptedCount = answered.filter(({ status }) => status === "accepted").length;
  const declinedCount = answered.length - acceptedCount;
  const counts = [
    pending.length > 0 && `${pending.length} in attesa`,
    acceptedCount > 0 && countOf(acceptedCount, "accettata", "accettate"),
    declinedCount > 0 && countOf(declinedCount, "rifiutata", "rifiutate"),
  ].filter(Boolean);
  if (counts.length === 0) return null;

  const color = pending.length > 0 ? colors.amber : colors.cyan;
  return (
    <Card list>
      <ListRow
        leading={<Icon name="file-tray-full-outline" color={color} size={22} />}
        title="Proposte"
        subtitle={counts.join(" · ")}
        onPress={() => navigation.navigate("Proposals")}
      />
    </Card>
  );
}
