import AlertsIntroScreen from "../../src/screens/AlertsIntroScreen.js";
import FollowPickerScreen from "../../src/screens/FollowPickerScreen.js";
import HomeScreen from "../../src/screens/HomeScreen.js";
import MyFollowsScreen from "../../src/screens/MyFollowsScreen.js";

export const homeRoutes = [
  { name: "Home", component: HomeScreen, tab: { label: "Home", icon: "home-outline" } },
  { name: "FollowPicker", component: FollowPickerScreen },
  { name: "MyFollows", component: MyFollowsScreen },
  { name: "AlertsIntro", component: AlertsIntroScreen, modal: true },
];
