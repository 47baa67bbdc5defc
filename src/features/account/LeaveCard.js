import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { ListCard } from "../../components/ListCard.js";
import { ListRow } from "../../components/ListRow.js";
import { ErrorNotice } from "../../components/Notice.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useIsOffline } from "../../hooks/useConnection.js";
import { useServices } from "../../hooks/useServices.js";
import { useUnsent } from "../../hooks/useUnsent.js";
import { colors } from "../../theme/tokens.js";
import { countOf } from "../../utils/numbers.js";
import { useAccountActions } from "./useAccountActions.js";

const OFFLINE_QUESTION = {
  title: "Uscire senza connessione?",
  message:
    "Per rientrare servirà il segnale. Le notifiche di questo account possono arrivare finché non riapri l'app con la connessione.",
  confirmLabel: "Esci",
};

function unsentQuestionOf(count) {
  return {
    title: "Uscire senza aver inviato tutto?",
    message: `Hai ${countOf(count, "operazione", "operazioni")} da inviare. Tutto resta su questo telefono, ma parte solo quando rientri con lo stesso account.`,
    confirmLabel: "Esci",
  };
}

export function LeaveCard() {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const { userId, isGuest } = useAccount();
  const isOffline = useIsOffline();
  const { countUnsent } = useUnsent();
  const signOut = useMutation({ mutationFn: useAccountActions().signOut });
  if (!userId) return null;

  async function leave() {
    const count = countUnsent();
    const question = count > 0 ? unsentQuestionOf(count) : isOffline && OFFLINE_QUESTION;
    if (!question || (await dialogs.confirm(question))) signOut.mutate();
  }

  return (
    <>
      <ErrorNotice error={signOut.error} />
      <ListCard>
        {!isGuest && (
          <ListRow
            icon="log-out-outline"
            title="Esci"
            trailing={null}
            disabled={signOut.isPending}
            onPress={leave}
          />
        )}
        <ListRow
          icon="trash-outline"
          color={colors.red}
          title={isGuest ? "Elimina i miei dati" : "Elimina account"}
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </ListCard>
    </>
  );
}
