import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { Keyboard, Linking, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { HOUR } from "../../functions/domain/time.js";
import { useAccount } from "../hooks/useAccount.js";
import { useServices } from "../hooks/useServices.js";
import { callServer, onAppTooOld } from "../lib/callServer.js";
import { keyOf } from "../lib/queryKeys.js";
import { colors, space } from "../theme/tokens.js";
import { Button } from "./Button.js";
import { EmptyState } from "./EmptyState.js";
import { Stack } from "./Layout.js";
import { Notice } from "./Notice.js";
import { OverModals } from "./OverModals.js";

function RequestPage({ onPutOff }) {
  const { storeUrl } = useServices();
  const { isEditor } = useAccount();
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="arrow-up-circle-outline"
          title="Serve la nuova versione"
          sentence="Questa versione di Tribunetta non può più salvare, acquistare né aprire i contenuti per abbonati. Account, seguiti e acquisti restano tuoi."
        />
        {isEditor && (
          <Notice icon="cloud-upload-outline">
            {
              "Eventi e risultati che inserisci restano sul telefono e partono dopo l'aggiornamento. Non disinstallare l'app."
            }
          </Notice>
        )}
      </ScrollView>
      <Stack gap={space.small} style={styles.footer}>
        <Button label="Aggiorna l'app" onPress={() => Linking.openURL(storeUrl)} />
        <Button compact variant="plain" label="Più tardi" onPress={onPutOff} />
      </Stack>
    </View>
  );
}

// Any call can bring the news. A reader of scores alone makes no other, so the app also asks.
function useIsTooOld() {
  const { firebase } = useServices();
  const [isTooOld, setIsTooOld] = useState(false);
  useEffect(() => onAppTooOld(() => setIsTooOld(true)), []);
  useQuery({
    queryKey: keyOf("accounts.checkApp"),
    queryFn: () => callServer(firebase, "accounts.checkApp"),
    staleTime: HOUR,
    notifyOnChangeProps: [],
  });
  return isTooOld;
}

/**
 * Covers its children when the server finds the app too old. It can be put off until the next
 * launch, so that a reporter who cannot update at the ground goes on tapping.
 */
export function UpdateRequest({ children }) {
  const isTooOld = useIsTooOld();
  const [isPutOff, setIsPutOff] = useState(false);
  const isShown = isTooOld && !isPutOff;

  return (
    <>
      <View aria-hidden={isShown} collapsable={false} style={styles.app}>
        {children}
      </View>
      {isShown && (
        <OverModals coversScreen>
          <RequestPage onPutOff={() => setIsPutOff(true)} />
        </OverModals>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  page: { position: "absolute", inset: 0, backgroundColor: colors.page },
  content: { flexGrow: 1, paddingHorizontal: space.gutter },
  footer: { padding: space.gutter },
});
