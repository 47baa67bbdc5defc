import { StyleSheet, View } from "react-native";
import { messageOf } from "../lib/errors.js";
import { colors, radius, space } from "../theme/tokens.js";
import { EmptyState } from "./EmptyState.js";
import { Stack } from "./Layout.js";

export function Loading() {
  return (
    <Stack accessible role="progressbar" aria-label="Caricamento">
      {[1, 0.65, 0.35].map((opacity) => (
        <Stack key={opacity} style={[styles.ghostCard, { opacity }]}>
          <View style={[styles.ghostLine, styles.shortLine]} />
          <View style={styles.ghostLine} />
        </Stack>
      ))}
    </Stack>
  );
}

/** What stands in for a query that has no data: offline, failed, or still loading. */
export function QueryPlaceholder({ query }) {
  if (query.fetchStatus === "paused") {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        color={colors.amber}
        title="Serve la connessione"
        sentence="Questa pagina si caricherà da sola appena torna il segnale."
      />
    );
  }
  if (!query.error) return <Loading />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      color={colors.red}
      title="Caricamento non riuscito"
      sentence={messageOf(query.error)}
      action={{ label: "Riprova", variant: "secondary", onPress: () => query.refetch() }}
    />
  );
}

/** Calls `children` with the query's data once there is some. `missing` is shown for null. */
export function QueryState({ query, missing, children }) {
  if (query.data === undefined) return <QueryPlaceholder query={query} />;
  if (query.data === null && missing) return <EmptyState {...missing} />;
  return children(query.data);
}

const styles = StyleSheet.create({
  ghostCard: {
    padding: space.large,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  ghostLine: { height: 12, borderRadius: 6, backgroundColor: colors.hairline },
  shortLine: { width: "45%" },
});
