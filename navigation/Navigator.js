import { DarkTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState } from "react";
import { withErrorBoundary } from "../src/components/ErrorBoundary.js";
import { useAccount } from "../src/hooks/useAccount.js";
import { useServices } from "../src/hooks/useServices.js";
import { colors } from "../src/theme/tokens.js";
import { createLinking } from "./linking.js";
import { routesFor } from "./routes/index.js";
import { Tabs } from "./Tabs.js";

const Stack = createNativeStackNavigator();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.cyan, background: colors.page, card: colors.card },
};

export function Navigator() {
  const { linkUrl } = useServices();
  const [linking] = useState(() => createLinking(linkUrl));
  const screens = routesFor(useAccount()).filter((route) => !route.tab);

  return (
    <NavigationContainer theme={THEME} linking={linking}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {screens.map(({ name, component, modal }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            layout={withErrorBoundary}
            options={{ presentation: modal ? "fullScreenModal" : undefined }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
