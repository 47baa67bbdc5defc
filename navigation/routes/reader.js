import AlertsIntroScreen from "../../src/screens/AlertsIntroScreen.js";
import CalendarScreen from "../../src/screens/CalendarScreen.js";
import CategoryScorersScreen from "../../src/screens/CategoryScorersScreen.js";
import ClubScreen from "../../src/screens/ClubScreen.js";
import ColumnScreen from "../../src/screens/ColumnScreen.js";
import ColumnsScreen from "../../src/screens/ColumnsScreen.js";
import CompareScreen from "../../src/screens/CompareScreen.js";
import CompetitionScreen from "../../src/screens/CompetitionScreen.js";
import CompetitionsScreen from "../../src/screens/CompetitionsScreen.js";
import DeleteAccountScreen from "../../src/screens/DeleteAccountScreen.js";
import DisplayNameScreen from "../../src/screens/DisplayNameScreen.js";
import FollowPickerScreen from "../../src/screens/FollowPickerScreen.js";
import HomeScreen from "../../src/screens/HomeScreen.js";
import JoinClubScreen from "../../src/screens/JoinClubScreen.js";
import LeaderboardScreen from "../../src/screens/LeaderboardScreen.js";
import LiveScreen from "../../src/screens/LiveScreen.js";
import MatchScreen from "../../src/screens/MatchScreen.js";
import MyFollowsScreen from "../../src/screens/MyFollowsScreen.js";
import MyMediaScreen from "../../src/screens/MyMediaScreen.js";
import OpponentScreen from "../../src/screens/OpponentScreen.js";
import PasswordResetScreen from "../../src/screens/PasswordResetScreen.js";
import PaywallScreen from "../../src/screens/PaywallScreen.js";
import PhotoViewerScreen from "../../src/screens/PhotoViewerScreen.js";
import PlayerScreen from "../../src/screens/PlayerScreen.js";
import ProfileScreen from "../../src/screens/ProfileScreen.js";
import PurchaseScreen from "../../src/screens/PurchaseScreen.js";
import RegisterScreen from "../../src/screens/RegisterScreen.js";
import SignInScreen from "../../src/screens/SignInScreen.js";
import SuspensionsScreen from "../../src/screens/SuspensionsScreen.js";
import TeamCalendarScreen from "../../src/screens/TeamCalendarScreen.js";
import TeamScreen from "../../src/screens/TeamScreen.js";
import VideoScreen from "../../src/screens/VideoScreen.js";

export const READER_ROUTES = [
  { name: "Home", component: HomeScreen, tab: { label: "Home", icon: "home-outline" } },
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
  {
    name: "Columns",
    component: ColumnsScreen,
    path: "rubriche",
    tab: { label: "Rubriche", icon: "newspaper-outline" },
  },
  {
    name: "Profile",
    component: ProfileScreen,
    path: "profilo",
    tab: { label: "Profilo", icon: "person-outline" },
  },
  { name: "FollowPicker", component: FollowPickerScreen },
  { name: "MyFollows", component: MyFollowsScreen },
  { name: "Match", component: MatchScreen, path: "partita/:matchId" },
  { name: "Competitions", component: CompetitionsScreen, path: "competizioni" },
  {
    name: "Competition",
    component: CompetitionScreen,
    path: "competizione/:competitionId/:matchday?",
  },
  { name: "Column", component: ColumnScreen, path: "rubrica/:columnId" },
  { name: "Player", component: PlayerScreen, path: "giocatore/:playerId" },
  { name: "Club", component: ClubScreen, path: "societa/:clubId" },
  { name: "Team", component: TeamScreen, path: "squadra/:teamId" },
  { name: "TeamCalendar", component: TeamCalendarScreen, path: "calendario/:teamId" },
  { name: "Compare", component: CompareScreen },
  { name: "Opponent", component: OpponentScreen },
  { name: "Suspensions", component: SuspensionsScreen },
  { name: "Leaderboard", component: LeaderboardScreen, path: "migliori" },
  { name: "CategoryScorers", component: CategoryScorersScreen, path: "marcatori" },
  { name: "PhotoViewer", component: PhotoViewerScreen },
  { name: "Purchase", component: PurchaseScreen },
  { name: "MyMedia", component: MyMediaScreen, path: "acquisti" },
  { name: "Video", component: VideoScreen },
  { name: "AlertsIntro", component: AlertsIntroScreen, modal: true },
  { name: "SignIn", component: SignInScreen, modal: true },
  { name: "Register", component: RegisterScreen, modal: true },
  { name: "PasswordReset", component: PasswordResetScreen, modal: true },
  { name: "DisplayName", component: DisplayNameScreen, modal: true },
  { name: "JoinClub", component: JoinClubScreen, path: "invito/:code", modal: true },
  { name: "DeleteAccount", component: DeleteAccountScreen, modal: true },
  { name: "Paywall", component: PaywallScreen, modal: true },
];
