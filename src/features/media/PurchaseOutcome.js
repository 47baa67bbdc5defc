import { useNavigation } from "@react-navigation/native";
import { EmptyState } from "../../components/EmptyState.js";
import { ScrollPage } from "../../components/Page.js";
import { useAccount } from "../../hooks/useAccount.js";
import { colors } from "../../theme/tokens.js";
import { GuestNotice } from "./GuestNotice.js";

const OUTCOMES = {
  granted: {
    icon: "checkmark",
    color: colors.green,
    title: "Acquisto completato",
    sentence: "Lo ritrovi quando vuoi in «I miei acquisti», nel Profilo.",
  },
  pending: {
    icon: "time-outline",
    color: colors.amber,
    title: "Pagamento in attesa",
    sentence: "Appena lo store lo approva trovi tutto in «I miei acquisti», nel Profilo.",
  },
  credited: {
    icon: "ticket-outline",
    title: "Il pagamento è diventato un credito",
    sentence:
      "Nel frattempo un contenuto scelto è diventato tuo o è uscito dalla vendita. Scegli di nuovo, senza pagare.",
  },
};

export function PurchaseOutcome({ outcome }) {
  const navigation = useNavigation();
  const { isGuest } = useAccount();
  const action =
    outcome === "pending"
      ? { label: "Ho capito", onPress: () => navigation.goBack() }
      : { label: "Vai ai miei acquisti", onPress: () => navigation.replace("MyMedia") };
  return (
    <ScrollPage title="Acquisto">
      <EmptyState {...OUTCOMES[outcome]} action={action} />
      {isGuest && <GuestNotice />}
    </ScrollPage>
  );
}
