import ArticlesToReviewScreen from "../../src/screens/editor/ArticlesToReviewScreen.js";
import AwardFormScreen from "../../src/screens/editor/AwardFormScreen.js";
import CompetitionDeskScreen from "../../src/screens/editor/CompetitionDeskScreen.js";
import CompetitionFormScreen from "../../src/screens/editor/CompetitionFormScreen.js";
import EditorScreen from "../../src/screens/editor/EditorScreen.js";
import MatchCoverageScreen from "../../src/screens/editor/MatchCoverageScreen.js";
import MatchDeskScreen from "../../src/screens/editor/MatchDeskScreen.js";
import MatchFormScreen from "../../src/screens/editor/MatchFormScreen.js";
import MatchdayCoverageScreen from "../../src/screens/editor/MatchdayCoverageScreen.js";
import NewSeasonFormScreen from "../../src/screens/editor/NewSeasonFormScreen.js";
import PlayerDeskScreen from "../../src/screens/editor/PlayerDeskScreen.js";
import PlayerFormScreen from "../../src/screens/editor/PlayerFormScreen.js";
import RescheduleFormScreen from "../../src/screens/editor/RescheduleFormScreen.js";
import ResultFormScreen from "../../src/screens/editor/ResultFormScreen.js";
import ResultsGridScreen from "../../src/screens/editor/ResultsGridScreen.js";
import TableRulesFormScreen from "../../src/screens/editor/TableRulesFormScreen.js";
import TeamDeskScreen from "../../src/screens/editor/TeamDeskScreen.js";
import TeamFormScreen from "../../src/screens/editor/TeamFormScreen.js";

const routes = [
  { name: "Editor", component: EditorScreen, tab: { label: "Redazione", icon: "create-outline" } },
  { name: "ArticlesToReview", component: ArticlesToReviewScreen },
  { name: "CompetitionDesk", component: CompetitionDeskScreen },
  { name: "MatchDesk", component: MatchDeskScreen },
  { name: "PlayerDesk", component: PlayerDeskScreen },
  { name: "TeamDesk", component: TeamDeskScreen },
  { name: "CompetitionForm", component: CompetitionFormScreen, modal: true },
  { name: "TableRulesForm", component: TableRulesFormScreen, modal: true },
  { name: "NewSeasonForm", component: NewSeasonFormScreen, modal: true },
  { name: "TeamForm", component: TeamFormScreen, modal: true },
  { name: "PlayerForm", component: PlayerFormScreen, modal: true },
  { name: "MatchForm", component: MatchFormScreen, modal: true },
  { name: "MatchCoverage", component: MatchCoverageScreen, modal: true },
  { name: "MatchdayCoverage", component: MatchdayCoverageScreen, modal: true },
  { name: "ResultsGrid", component: ResultsGridScreen, modal: true },
  { name: "ResultForm", component: ResultFormScreen, modal: true },
  { name: "RescheduleForm", component: RescheduleFormScreen, modal: true },
  { name: "AwardForm", component: AwardFormScreen, modal: true },
];

export const deskRoutes = routes.map((route) => ({ ...route, editorOnly: true }));
