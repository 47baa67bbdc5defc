import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { Card } from "../../components/Card.js";
import { Divider } from "../../components/Layout.js";
import { ListRow } from "../../components/ListRow.js";
import { ErrorNotice } from "../../components/Notice.js";
import { useAccount } from "../../hooks/useAccount.js";
import { colors } from "../../theme/tokens.js";
import { useAccountActions } from "./useAccountActions.js";

export function LeaveCard() {
  const navigation = useNavigation();
  const { userId, isGuest } = useAccount();
  const signOut = useMutation({ mutationFn: useAccountActions().signOut });
  if (!userId) return null;

  return (
    <>
      <ErrorNotice error={signOut.error} />
      <Card list>
        {!isGuest && (
          <>
            <ListRow
              icon="log-out-outline"
              title="Esci"
              trailing={null}
              disabled={signOut.isPending}
              onPress={() => signOut.mutate()}
            />
            <Divider />
          </>
        )}
        <ListRow
          icon="trash-outline"
          color={colors.red}
          title={isGuest ? "Elimina i miei dati" : "Elimina account"}
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </Card>
    </>
  );
}
