import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { withErrorBoundary } from "../src/components/ErrorBoundary.js";
import { Icon } from "../src/components/Icon.js";
import { Text } from "../src/components/Text.js";
import { Touchable } from "../src/components/Touchable.js";
import { useOpenTappedAlerts } from "../src/features/alerts/useOpenTappedAlerts.js";
import { useRefreshNewsOnAlert } from "../src/features/home/useRefreshNewsOnAlert.js";
import { useAccount } from "../src/hooks/useAccount.js";
import { colors, space } from "../src/theme/tokens.js";
import { routesFor } from "./routes/index.js";

const Tab = createBottomTabNavigator();
const BAR_HEIGHT = 58;

// The library's own button would take the second touch of a double tap that closes a form.
function tabButton({ href, hoverEffect, pressOpacity, ...pressableProps }) {
  return <Touchable {...pressableProps} />;
}

function optionsOf({ label, icon }) {
  return {
    title: label,
    tabBarAccessibilityLabel: label,
    tabBarButtonTestID: `tab-${label}`,
    tabBarIcon: ({ color }) => <Icon name={icon} color={color} size={22} />,
    tabBarLabel: ({ color }) => (
      <Text variant="tab" color={color} allowFontScaling={false} style={styles.label}>
        {label}
      </Text>
    ),
  };
}

export function Tabs() {
  const tabs = routesFor(useAccount()).filter((route) => route.tab);
  const { bottom } = useSafeAreaInsets();
  useOpenTappedAlerts();
  useRefreshNewsOnAlert();
  const screenOptions = {
    headerShown: false,
    tabBarActiveTintColor: colors.cyan,
    tabBarInactiveTintColor: colors.secondary,
    tabBarButton: tabButton,
    tabBarLabelPosition: "below-icon",
    tabBarHideOnKeyboard: true,
    tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
  };

  return (
    <Tab.Navigator screenOptions={screenOptions} screenLayout={withErrorBoundary}>
      {tabs.map(({ name, component, tab }) => (
        <Tab.Screen key={name} name={name} component={component} options={optionsOf(tab)} />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.tabBar, borderTopColor: colors.outline, paddingTop: 2 },
  // The label may use its button's padding: six tabs have to fit a 360-point screen.
  label: { marginHorizontal: -space.small, textAlign: "center" },
});
