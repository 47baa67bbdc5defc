import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { focusManager, onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { act, render } from "@testing-library/react-native";
import { initializeApp } from "firebase/app";
import { connectFirestoreEmulator, getFirestore } from "firebase/firestore";
import { LOOPBACK, TEST_SUITE } from "../../dev/emulators/suites.js";
import { ServicesContext } from "../../src/hooks/useServices.js";
import { createQueryClient } from "../../src/lib/queryClient.js";

const Stack = createNativeStackNavigator();
// Building a query needs a database, but opens no connection.
const SERVICES = { firebase: { db: getFirestore(initializeApp({ projectId: "demo-unused" })) } };
connectFirestoreEmulator(SERVICES.firebase.db, LOOPBACK, TEST_SUITE.ports.firestore);

export function letTimePass(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** One screen on fake timers, with no server: for what takes minutes, or counts renders. */
export async function showLoneScreen(component, { logger = console } = {}) {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  render(
    <ServicesContext value={{ ...SERVICES, logger }}>
      <QueryClientProvider client={createQueryClient(logger)}>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="Lone" component={component} />
          </Stack.Navigator>
        </NavigationContainer>
      </QueryClientProvider>
    </ServicesContext>,
  );
  await letTimePass(1);
}
