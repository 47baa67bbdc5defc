import ConsoleScreen from "../../src/screens/editor/ConsoleScreen.js";
import EventFormScreen from "../../src/screens/editor/EventFormScreen.js";
import LineupScreen from "../../src/screens/editor/LineupScreen.js";
import MatchEventsScreen from "../../src/screens/editor/MatchEventsScreen.js";
import MinutesScreen from "../../src/screens/editor/MinutesScreen.js";

export const consoleRoutes = [
  { name: "Console", component: ConsoleScreen, editorOnly: true },
  { name: "MatchEvents", component: MatchEventsScreen, editorOnly: true },
  { name: "EventForm", component: EventFormScreen, editorOnly: true, modal: true },
  { name: "Lineup", component: LineupScreen, editorOnly: true, modal: true },
  { name: "Minutes", component: MinutesScreen, editorOnly: true, modal: true },
];
