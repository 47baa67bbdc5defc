import ClubResultScreen from "../../src/screens/editor/ClubResultScreen.js";
import MyClubScreen from "../../src/screens/editor/MyClubScreen.js";

export const CORRESPONDENT_ROUTES = [
  { name: "MyClub", component: MyClubScreen, tab: { label: "Società", icon: "shield-outline" } },
  { name: "ClubResult", component: ClubResultScreen, modal: true },
];
