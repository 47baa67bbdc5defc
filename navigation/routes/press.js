import ColumnScreen from "../../src/screens/ColumnScreen.js";
import ColumnsScreen from "../../src/screens/ColumnsScreen.js";
import ColumnFormScreen from "../../src/screens/editor/ColumnFormScreen.js";
import MyColumnsScreen from "../../src/screens/editor/MyColumnsScreen.js";
import RatingsFormScreen from "../../src/screens/editor/RatingsFormScreen.js";
import ReportFormScreen from "../../src/screens/editor/ReportFormScreen.js";
import TeamAnalysisFormScreen from "../../src/screens/editor/TeamAnalysisFormScreen.js";

export const pressRoutes = [
  {
    name: "Columns",
    component: ColumnsScreen,
    path: "rubriche",
    tab: { label: "Rubriche", icon: "newspaper-outline" },
  },
  { name: "Column", component: ColumnScreen, path: "rubrica/:columnId" },
  { name: "MyColumns", component: MyColumnsScreen, editorOnly: true },
  { name: "ColumnForm", component: ColumnFormScreen, editorOnly: true, modal: true },
  { name: "RatingsForm", component: RatingsFormScreen, editorOnly: true, modal: true },
  { name: "ReportForm", component: ReportFormScreen, editorOnly: true, modal: true },
  { name: "TeamAnalysisForm", component: TeamAnalysisFormScreen, editorOnly: true, modal: true },
];
