import { useNavigation } from "@react-navigation/native";
import { Card } from "../../components/Card.js";
import { Icon } from "../../components/Icon.js";
import { ListRow } from "../../components/ListRow.js";
import { colors } from "../../theme/tokens.js";
import { countOf } from "../../utils/numbers.js";
import { useProposals } from "../proposals/useProposals.js";

/** Redazione's way to the inbox, with what waits there. */
export function InboxRow() {
  const navigation = useNavigation();
  const { pending, answered } = useProposals();
  const counts = [
    pending.length > 0 && `${countOf(pending.length, "proposta", "proposte")} in attesa`,
    answered.length > 0 && countOf(answered.length, "risposta", "risposte"),
  ].filter(Boolean);

  const color = pending.length > 0 ? colors.amber : colors.cyan;
  return (
    <Card list>
      <ListRow
        leading={<Icon name="file-tray-full-outline" color={color} size={22} />}
        title="In arrivo"
        subtitle={counts.join(" · ") || "Messaggi, comunicati, fogli"}
        onPress={() => navigation.navigate("Inbox")}
      />
    </Card>
  );
}
