import { hasLeague } from "../../functions/domain/competitions/competition.js";
import { unpackTable } from "../../functions/domain/standings/publicTable.js";
import { Page, ScrollPage } from "../components/Page.js";
import { QueryState } from "../components/QueryState.js";
import { Segments } from "../components/Segments.js";
import { BracketTab } from "../features/competitions/BracketTab.js";
import { MatchdaysTab } from "../features/competitions/MatchdaysTab.js";
import { ScorersTab } from "../features/competitions/ScorersTab.js";
import { TableTab } from "../features/competitions/TableTab.js";
import { FollowButton } from "../features/follows/FollowButton.js";
import { tableSource } from "../football/competitions/queries.js";
import { useLiveQuery } from "../hooks/useFirestore.js";

const TABLE = { value: "table", label: "Classifica", Content: TableTab };
const BRACKET = { value: "bracket", label: "Tabellone", Content: BracketTab };
const MATCHDAYS = { value: "matchdays", label: "Giornate", Content: MatchdaysTab };
const SCORERS = { value: "scorers", label: "Marcatori", Content: ScorersTab };

const MISSING = {
  icon: "trophy-outline",
  title: "Competizione non trovata",
  sentence: "Potrebbe essere stata eliminata dalla redazione.",
};

function tabsOf(competition) {
  const { stageNames = [] } = competition;
  if (!hasLeague(competition)) return [BRACKET, { ...MATCHDAYS, label: "Partite" }, SCORERS];
  if (stageNames.length === 0) return [TABLE, MATCHDAYS, SCORERS];

  const label = ["Play-off", "Play-out"].find((name) => stageNames.includes(name)) ?? "Fasi";
  return [TABLE, { ...BRACKET, label }, MATCHDAYS, SCORERS];
}

export default function CompetitionScreen({ navigation, route }) {
  const { competitionId, matchday, tab = matchday && MATCHDAYS.value } = route.params;
  const query = useLiveQuery(tableSource(competitionId), { select: unpackTable });
  const competition = query.data;

  if (!competition) {
    return (
      <ScrollPage title="Competizione" query={query}>
        <QueryState query={query} missing={MISSING} />
      </ScrollPage>
    );
  }
  const tabs = tabsOf(competition);
  const { Content, value } = tabs.find((option) => option.value === tab) ?? tabs[0];
  const choose = (chosen) => navigation.setParams({ tab: chosen });
  return (
    <Page
      title={competition.name}
      subtitle={`Stagione ${competition.season}`}
      actions={<FollowButton targetType="competition" target={competition} />}
      query={query}
      toolbar={<Segments options={tabs} value={value} onChange={choose} />}
    >
      <Content
        key={`${competitionId} ${matchday}`}
        competition={competition}
        firstMatchday={Number(matchday)}
      />
    </Page>
  );
}
