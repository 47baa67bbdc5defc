import CompareScreen from "../../src/screens/CompareScreen.js";
import LeaderboardScreen from "../../src/screens/LeaderboardScreen.js";
import PlayerScreen from "../../src/screens/PlayerScreen.js";
import TeamScreen from "../../src/screens/TeamScreen.js";

export const statsRoutes = [
  { name: "Player", component: PlayerScreen, path: "giocatore/:playerId" },
  { name: "Team", component: TeamScreen, path: "squadra/:teamId" },
  { name: "Compare", component: CompareScreen },
  { name: "Leaderboard", component: LeaderboardScreen },
];
