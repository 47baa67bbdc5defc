import { useNavigation } from "@react-navigation/native";
import { EmptyState } from "../../components/EmptyState.js";
import { ListCard } from "../../components/ListCard.js";
import { Notice } from "../../components/Notice.js";
import { QueryState } from "../../components/QueryState.js";
import { AnalysisCard } from "../../football/articles/AnalysisCard.js";
import { teamCompetitionsSource } from "../../football/competitions/queries.js";
import { CompetitionRow } from "../../football/pickers/EntityRows.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { Locked } from "../billing/Locked.js";
import { CompetitionSection } from "./CompetitionSection.js";
import { MatchesTab } from "./MatchesTab.js";
import { StatisticsTab } from "./StatisticsTab.js";
import { SummaryTab } from "./SummaryTab.js";

const TAB_CONTENTS = { summary: SummaryTab, matches: MatchesTab, statistics: StatisticsTab };

const EXCLUSIONS = {
  withdrawn: "La squadra si è ritirata: le sue partite non valgono per la classifica.",
  outOfRanking: "La squadra gioca fuori classifica: le sue partite non danno punti a nessuno.",
};

function NoMatchesYet({ analysis }) {
  return (
    <>
      <EmptyState
        icon="calendar-outline"
        title="Ancora nessuna partita"
        sentence="Risultati e statistiche compaiono quando esce il calendario."
      />
      <AnalysisCard analysis={analysis} />
    </>
  );
}

function Figures({ tab, ...section }) {
  const profile = section.query.data;
  if (!profile.competition) return <NoMatchesYet analysis={profile.analysis} />;

  const Content = TAB_CONTENTS[tab];
  const { exclusion } = profile.season;
  return (
    <CompetitionSection {...section}>
      {exclusion && <Notice>{EXCLUSIONS[exclusion]}</Notice>}
      <Content key={profile.competition.id} profile={profile} />
    </CompetitionSection>
  );
}

/** The way to the tables and results of a team's latest season, which need no subscription. */
function CompetitionsCard({ teamId }) {
  const navigation = useNavigation();
  const { data: newestFirst = [] } = useFirestoreQuery(teamCompetitionsSource(teamId));
  const competitions = newestFirst.filter(({ season }) => season === newestFirst[0].season);

  return (
    <ListCard>
      {competitions.map((competition) => (
        <CompetitionRow
          key={competition.id}
          entity={competition}
          subtitle={`Classifica e risultati ${competition.season}, gratis`}
          onPress={() => navigation.navigate("Competition", { competitionId: competition.id })}
        />
      ))}
    </ListCard>
  );
}

/** The locked tabs of a team's page: "summary", "matches" or "statistics". */
export function TeamProfile({ teamId, ...props }) {
  return (
    <Locked
      title="La scheda è per gli abbonati"
      sentence="Risultati, andamento in classifica, marcatori, minuti dei gol e l'analisi della redazione."
      freeAlternative={<CompetitionsCard teamId={teamId} />}
    >
      <QueryState query={props.query}>{() => <Figures {...props} />}</QueryState>
    </Locked>
  );
}
