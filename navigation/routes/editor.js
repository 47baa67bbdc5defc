import ArticlesToReviewScreen from "../../src/screens/editor/ArticlesToReviewScreen.js";
import AwardFormScreen from "../../src/screens/editor/AwardFormScreen.js";
import ClubDeskScreen from "../../src/screens/editor/ClubDeskScreen.js";
import ClubFormScreen from "../../src/screens/editor/ClubFormScreen.js";
import ColumnFormScreen from "../../src/screens/editor/ColumnFormScreen.js";
import CompetitionDeskScreen from "../../src/screens/editor/CompetitionDeskScreen.js";
import CompetitionFormScreen from "../../src/screens/editor/CompetitionFormScreen.js";
import ConsoleScreen from "../../src/screens/editor/ConsoleScreen.js";
import CorrespondentsScreen from "../../src/screens/editor/CorrespondentsScreen.js";
import DuplicatesScreen from "../../src/screens/editor/DuplicatesScreen.js";
import EditorScreen from "../../src/screens/editor/EditorScreen.js";
import EventFormScreen from "../../src/screens/editor/EventFormScreen.js";
import GroundDeskScreen from "../../src/screens/editor/GroundDeskScreen.js";
import GroundFormScreen from "../../src/screens/editor/GroundFormScreen.js";
import GroupRulesFormScreen from "../../src/screens/editor/GroupRulesFormScreen.js";
import GroupsFormScreen from "../../src/screens/editor/GroupsFormScreen.js";
import ImportScreen from "../../src/screens/editor/ImportScreen.js";
import InboxScreen from "../../src/screens/editor/InboxScreen.js";
import LineupScreen from "../../src/screens/editor/LineupScreen.js";
import MatchCoverageScreen from "../../src/screens/editor/MatchCoverageScreen.js";
import MatchdayCoverageScreen from "../../src/screens/editor/MatchdayCoverageScreen.js";
import MatchDeskScreen from "../../src/screens/editor/MatchDeskScreen.js";
import MatchEventsScreen from "../../src/screens/editor/MatchEventsScreen.js";
import MatchFormScreen from "../../src/screens/editor/MatchFormScreen.js";
import MatchHistoryScreen from "../../src/screens/editor/MatchHistoryScreen.js";
import MediaUploadScreen from "../../src/screens/editor/MediaUploadScreen.js";
import MergeScreen from "../../src/screens/editor/MergeScreen.js";
import MinutesScreen from "../../src/screens/editor/MinutesScreen.js";
import MyColumnsScreen from "../../src/screens/editor/MyColumnsScreen.js";
import NewNameFormScreen from "../../src/screens/editor/NewNameFormScreen.js";
import OwnedListScreen from "../../src/screens/editor/OwnedListScreen.js";
import PlayerDeskScreen from "../../src/screens/editor/PlayerDeskScreen.js";
import PlayerFormScreen from "../../src/screens/editor/PlayerFormScreen.js";
import ProposalsScreen from "../../src/screens/editor/ProposalsScreen.js";
import RatingsFormScreen from "../../src/screens/editor/RatingsFormScreen.js";
import HandOverRequestsScreen from "../../src/screens/editor/HandOverRequestsScreen.js";
import ReportFormScreen from "../../src/screens/editor/ReportFormScreen.js";
import RescheduleFormScreen from "../../src/screens/editor/RescheduleFormScreen.js";
import ResultFormScreen from "../../src/screens/editor/ResultFormScreen.js";
import ResultsGridScreen from "../../src/screens/editor/ResultsGridScreen.js";
import RoundFormScreen from "../../src/screens/editor/RoundFormScreen.js";
import SeasonCoverageScreen from "../../src/screens/editor/SeasonCoverageScreen.js";
import SeasonEndScreen from "../../src/screens/editor/SeasonEndScreen.js";
import SanctionFormScreen from "../../src/screens/editor/SanctionFormScreen.js";
import SanctionsScreen from "../../src/screens/editor/SanctionsScreen.js";
import TableRulesFormScreen from "../../src/screens/editor/TableRulesFormScreen.js";
import TeamAnalysisFormScreen from "../../src/screens/editor/TeamAnalysisFormScreen.js";
import TeamDeskScreen from "../../src/screens/editor/TeamDeskScreen.js";
import TeamFormScreen from "../../src/screens/editor/TeamFormScreen.js";
import UpdateFormScreen from "../../src/screens/editor/UpdateFormScreen.js";
import UsualStageFormScreen from "../../src/screens/editor/UsualStageFormScreen.js";
import WeekendScreen from "../../src/screens/editor/WeekendScreen.js";

export const EDITOR_ROUTES = [
  { name: "Editor", component: EditorScreen, tab: { label: "Redazione", icon: "create-outline" } },
  { name: "Inbox", component: InboxScreen },
  { name: "MyColumns", component: MyColumnsScreen },
  { name: "ArticlesToReview", component: ArticlesToReviewScreen },
  { name: "CompetitionDesk", component: CompetitionDeskScreen },
  { name: "MatchDesk", component: MatchDeskScreen },
  { name: "PlayerDesk", component: PlayerDeskScreen },
  { name: "OwnedList", component: OwnedListScreen },
  { name: "GroundDesk", component: GroundDeskScreen },
  { name: "Sanctions", component: SanctionsScreen },
  { name: "ClubDesk", component: ClubDeskScreen },
  { name: "TeamDesk", component: TeamDeskScreen },
  { name: "Correspondents", component: CorrespondentsScreen },
  { name: "Weekend", component: WeekendScreen },
  { name: "Duplicates", component: DuplicatesScreen },
  { name: "Merge", component: MergeScreen },
  { name: "HandOverRequests", component: HandOverRequestsScreen },
  { name: "SeasonEnd", component: SeasonEndScreen },
  { name: "Console", component: ConsoleScreen },
  { name: "MatchEvents", component: MatchEventsScreen },
  { name: "MatchHistory", component: MatchHistoryScreen },
  { name: "Proposals", component: ProposalsScreen },
  { name: "MediaUpload", component: MediaUploadScreen },
  { name: "ColumnForm", component: ColumnFormScreen, modal: true },
  { name: "RatingsForm", component: RatingsFormScreen, modal: true },
  { name: "ReportForm", component: ReportFormScreen, modal: true },
  { name: "TeamAnalysisForm", component: TeamAnalysisFormScreen, modal: true },
  { name: "CompetitionForm", component: CompetitionFormScreen, modal: true },
  { name: "TableRulesForm", component: TableRulesFormScreen, modal: true },
  { name: "SanctionForm", component: SanctionFormScreen, modal: true },
  { name: "UsualStageForm", component: UsualStageFormScreen, modal: true },
  { name: "RoundForm", component: RoundFormScreen, modal: true },
  { name: "GroupsForm", component: GroupsFormScreen, modal: true },
  { name: "GroupRulesForm", component: GroupRulesFormScreen, modal: true },
  { name: "GroundForm", component: GroundFormScreen, modal: true },
  { name: "ClubForm", component: ClubFormScreen, modal: true },
  { name: "NewNameForm", component: NewNameFormScreen, modal: true },
  { name: "TeamForm", component: TeamFormScreen, modal: true },
  { name: "PlayerForm", component: PlayerFormScreen, modal: true },
  { name: "MatchForm", component: MatchFormScreen, modal: true },
  { name: "MatchCoverage", component: MatchCoverageScreen, modal: true },
  { name: "MatchdayCoverage", component: MatchdayCoverageScreen, modal: true },
  { name: "SeasonCoverage", component: SeasonCoverageScreen, modal: true },
  { name: "ResultsGrid", component: ResultsGridScreen, modal: true },
  { name: "ResultForm", component: ResultFormScreen, modal: true },
  { name: "RescheduleForm", component: RescheduleFormScreen, modal: true },
  { name: "AwardForm", component: AwardFormScreen, modal: true },
  { name: "EventForm", component: EventFormScreen, modal: true },
  { name: "UpdateForm", component: UpdateFormScreen, modal: true },
  { name: "Lineup", component: LineupScreen, modal: true },
  { name: "Minutes", component: MinutesScreen, modal: true },
  { name: "Import", component: ImportScreen, modal: true },
];
