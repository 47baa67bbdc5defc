import { useState } from "react";
import { Page, ScrollPage } from "../components/Page.js";
import { QueryState } from "../components/QueryState.js";
import { Segments } from "../components/Segments.js";
import { MatchdaysTab } from "../features/competitions/MatchdaysTab.js";
import { ScorersTab } from "../features/competitions/ScorersTab.js";
import { TableTab } from "../features/competitions/TableTab.js";
import { FollowButton } from "../features/follows/FollowButton.js";
import { competitionSource, standingsSource } from "../football/competitions/queries.js";
import { useLiveQuery } from "../hooks/useFirestore.js";

const TABS = [
  { value: "table", label: "Classifica", Content: TableTab },
  { value: "matchdays", label: "Giornate", Content: MatchdaysTab },
  { value: "scorers", label: "Marcatori", Content: ScorersTab },
];

const MISSING = {
  icon: "trophy-outline",
  title: "Competizione non trovata",
  sentence: "Potrebbe essere stata eliminata dalla redazione.",
};

export default function CompetitionScreen({ route }) {
  const { competitionId } = route.params;
  const [tab, setTab] = useState("table");
  const query = useLiveQuery(competitionSource(competitionId));
  const standings = useLiveQuery(standingsSource(competitionId));
  const competition = query.data;

  if (!competition) {
    return (
      <ScrollPage title="Competizione" query={query}>
        <QueryState query={query} missing={MISSING} />
      </ScrollPage>
    );
  }
  const { Content } = TABS.find(({ value }) => value === tab);
  return (
    <Page
      title={competition.name}
      subtitle={`Stagione ${competition.season}`}
      actions={<FollowButton targetType="competition" target={competition} />}
      query={standings}
      toolbar={<Segments options={TABS} value={tab} onChange={setTab} />}
    >
      <Content key={competitionId} competition={competition} standings={standings} />
    </Page>
  );
}
