import { useNavigation } from "@react-navigation/native";
import { EmptyState } from "../../components/EmptyState.js";
import { ScrollPage } from "../../components/Page.js";
import { useAccount } from "../../hooks/useAccount.js";
import { colors } from "../../theme/tokens.js";
import { GuestNotice } from "./GuestNotice.js";

export function PurchaseOutcome({ isPending }) {
  const navigation = useNavigation();
  const { isGuest } = useAccount();
  return (
    <ScrollPage title="Acquisto">
      {isPending ? (
        <EmptyState
          icon="time-outline"
          color={colors.amber}
          title="Pagamento in attesa"
          sentence="Appena lo store lo approva trovi tutto in «I miei acquisti», nel Profilo."
          action={{ label: "Ho capito", onPress: () => navigation.goBack() }}
        />
      ) : (
        <EmptyState
          icon="checkmark"
          color={colors.green}
          title="Acquisto completato"
          sentence="Lo ritrovi quando vuoi in «I miei acquisti», nel Profilo."
          action={{ label: "Vai ai miei acquisti", onPress: () => navigation.replace("MyMedia") }}
        />
      )}
      {isGuest && <GuestNotice />}
    </ScrollPage>
  );
}
