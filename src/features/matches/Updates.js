import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { formatMinute } from "../../../functions/domain/match/clock.js";
import { Card } from "../../components/Card.js";
import { Row, Stack } from "../../components/Layout.js";
import { ListRow } from "../../components/ListRow.js";
import { Text } from "../../components/Text.js";
import { colors, radius, space } from "../../theme/tokens.js";
import { countOf } from "../../utils/numbers.js";
import { useEntitlement } from "../billing/useEntitlement.js";

export function Update({ update }) {
  return (
    <Row accessible gap={space.medium} style={styles.update}>
      <Text variant="strong" color={colors.cyan}>
        {formatMinute(update)}
      </Text>
      <Stack grow>
        <Text>{update.text}</Text>
      </Stack>
    </Row>
  );
}

function whyNotRead(query) {
  if (query.fetchStatus === "paused") return { subtitle: "Serve la connessione" };
  if (!query.error) return { subtitle: "Caricamento…" };
  return {
    subtitle: "Caricamento non riuscito: tocca per riprovare",
    onPress: () => query.refetch(),
  };
}

/** Says how many updates there are, to a reader who may not read them or has not got them yet. */
export function MissingUpdates({ count, query }) {
  const navigation = useNavigation();
  const { isSubscribed, pendingQuery } = useEntitlement();
  const locked = {
    icon: "lock-closed-outline",
    subtitle: "Il racconto del cronista è per gli abbonati",
    onPress: () => navigation.navigate("Paywall"),
  };

  return (
    <Card list>
      <ListRow
        icon="chatbox-ellipses-outline"
        title={`${countOf(count, "aggiornamento", "aggiornamenti")} dal campo`}
        {...(isSubscribed || pendingQuery ? whyNotRead(pendingQuery ?? query) : locked)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  update: {
    alignItems: "flex-start",
    padding: space.medium,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
});
