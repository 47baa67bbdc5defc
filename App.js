import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Navigator } from "./navigation/Navigator.js";
import { ErrorBoundary } from "./src/components/ErrorBoundary.js";
import { QueryProvider } from "./src/components/QueryProvider.js";
import { StorageGate } from "./src/components/StorageGate.js";
import { ToastProvider } from "./src/components/Toast.js";
import { UpdateRequest } from "./src/components/UpdateRequest.js";
import { AccountProvider } from "./src/features/account/AccountProvider.js";
import { AlertsProvider } from "./src/features/alerts/AlertsProvider.js";
import { BillingProvider } from "./src/features/billing/BillingProvider.js";
import { ServicesContext } from "./src/hooks/useServices.js";
import { OutboxProvider } from "./src/newsroom/outbox/OutboxProvider.js";
import { UploadsProvider } from "./src/newsroom/uploads/UploadsProvider.js";
import { FONT_FILES } from "./src/theme/fontFiles.js";
import { colors } from "./src/theme/tokens.js";

function DataProviders({ children }) {
  return (
    <AccountProvider>
      <BillingProvider>
        <OutboxProvider>
          <UploadsProvider>
            <AlertsProvider>{children}</AlertsProvider>
          </UploadsProvider>
        </OutboxProvider>
      </BillingProvider>
    </AccountProvider>
  );
}

export default function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StorageGate>
              <QueryProvider>
                <ErrorBoundary>
                  <ToastProvider>
                    <DataProviders>
                      <UpdateRequest>
                        <Navigator />
                      </UpdateRequest>
                    </DataProviders>
                  </ToastProvider>
                </ErrorBoundary>
              </QueryProvider>
            </StorageGate>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
