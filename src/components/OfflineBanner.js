import { StyleSheet } from "react-native";
import { MINUTE } from "../../functions/domain/time.js";
import { useIsOffline } from "../hooks/useConnection.js";
import { useNow } from "../hooks/useNow.js";
import { Unreachable } from "../lib/errors.js";
import { colors, space, tint } from "../theme/tokens.js";
import { formatAge } from "../utils/dates.js";
import { Icon } from "./Icon.js";
import { Row } from "./Layout.js";
import { Text } from "./Text.js";

function Banner({ cause, updatedAt }) {
  const now = useNow(MINUTE);
  return (
    <Row accessible role="alert" style={styles.banner}>
      <Icon name="cloud-offline-outline" color={colors.amber} size={16} />
      <Text variant="pill" color={colors.amber} style={styles.text}>
        {updatedAt ? `${cause} · dati aggiornati ${formatAge(updatedAt, now)}` : cause}
      </Text>
    </Row>
  );
}

/** Shown with no signal, and when `query` could not be renewed. It says how old the data is. */
export function OfflineBanner({ query }) {
  const isOffline = useIsOffline();
  const isOutdated = Boolean(query?.error) && query.data !== undefined;
  if (!isOffline && !isOutdated) return null;

  const hasNoConnection = isOffline || query.error instanceof Unreachable;
  const cause = hasNoConnection ? "Sei offline" : "Aggiornamento non riuscito";
  return <Banner cause={cause} updatedAt={query?.dataUpdatedAt} />;
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: "center",
    marginBottom: space.small,
    paddingHorizontal: space.gutter,
    paddingVertical: space.small,
    backgroundColor: tint(colors.amber, 0.1),
  },
  text: { flexShrink: 1 },
});
