import { useEffect, useState } from "react";
import { Linking, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useServices } from "../hooks/useServices.js";
import { migrateStorage } from "../lib/migrateStorage.js";
import { colors, space } from "../theme/tokens.js";
import { EmptyState } from "./EmptyState.js";

function BlockedPage(props) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView contentContainerStyle={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

/** Holds its children back until the phone's storage has the shape that they read and write. */
export function StorageGate({ children }) {
  const { storage, logger, storeUrl } = useServices();
  const [status, setStatus] = useState("migrating");

  useEffect(() => {
    if (status !== "migrating") return;
    migrateStorage({ storage, logger }).then(setStatus, (error) => {
      logger.error("The storage could not be migrated", error);
      setStatus("failed");
    });
  }, [status, storage, logger]);

  if (status === "newer") {
    return (
      <BlockedPage
        icon="arrow-up-circle-outline"
        title="Serve la nuova versione"
        sentence="I dati su questo telefono sono di una versione più recente di Tribunetta. Aggiorna l'app, senza disinstallarla, e li ritrovi tutti."
        action={{ label: "Aggiorna l'app", onPress: () => Linking.openURL(storeUrl) }}
      />
    );
  }
  if (status === "failed") {
    return (
      <BlockedPage
        icon="phone-portrait-outline"
        color={colors.red}
        title="Dati non aggiornati"
        sentence="Il telefono non riesce ad aggiornare i dati salvati. Non hai perso niente: libera spazio, senza disinstallare l'app, e riprova."
        action={{ label: "Riprova", onPress: () => setStatus("migrating") }}
      />
    );
  }
  return status === "ready" ? children : null;
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: space.gutter },
});
