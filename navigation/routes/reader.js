import CalendarScreen from "../../src/screens/CalendarScreen.js";
import CompetitionScreen from "../../src/screens/CompetitionScreen.js";
import CompetitionsScreen from "../../src/screens/CompetitionsScreen.js";
import LiveScreen from "../../src/screens/LiveScreen.js";
import MatchScreen from "../../src/screens/MatchScreen.js";

export const readerRoutes = [
  {
    name: "Calendar",
    component: CalendarScreen,
    path: "calendario",
    tab: { label: "Calendario", icon: "calendar-outline" },
  },
  {
    name: "Live",
    component: LiveScreen,
    path: "diretta",
    tab: { label: "Diretta", icon: "radio-outline" },
  },
  { name: "Match", component: MatchScreen, path: "partita/:matchId" },
  { name: "Competitions", component: CompetitionsScreen, path: "competizioni" },
  { name: "Competition", component: CompetitionScreen, path: "competizione/:competitionId" },
];
