import { useState } from "react";
import { hasLeague } from "../../../functions/domain/competitions/competition.js";
import { CATEGORY_LABELS } from "../../../functions/domain/teams/categories.js";
import { Page, ScrollPage } from "../../components/Page.js";
import { QueryState } from "../../components/QueryState.js";
import { Segments } from "../../components/Segments.js";
import { competitionSource } from "../../football/competitions/queries.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useLiveQuery } from "../../hooks/useFirestore.js";
import { CompetitionMatches } from "../../newsroom/competitionDesk/CompetitionMatches.js";
import { CompetitionSettings } from "../../newsroom/competitionDesk/CompetitionSettings.js";
import { CompetitionTeams } from "../../newsroom/competitionDesk/CompetitionTeams.js";
import { CopiesProgress } from "../../newsroom/desk/CopiesProgress.js";
import { DELETED, subtitleOf } from "../../newsroom/desk/labels.js";
import { OwnerNotice } from "../../newsroom/desk/OwnerNotice.js";
import { CompetitionStages } from "../../newsroom/stages/CompetitionStages.js";

const SECTIONS = [
  { value: "matches", label: "Partite", Content: CompetitionMatches },
  { value: "stages", label: "Fasi", Content: CompetitionStages },
  { value: "teams", label: "Squadre", Content: CompetitionTeams },
  { value: "settings", label: "Gestione", Content: CompetitionSettings },
];

export default function CompetitionDeskScreen({ route }) {
  const { userId } = useAccount();
  const query = useLiveQuery(competitionSource(route.params.competitionId));
  const [chosen, setSection] = useState(route.params.section);
  const competition = query.data;

  if (!competition || competition.ownerId !== userId) {
    return (
      <ScrollPage title={competition?.name ?? "Competizione"} query={query}>
        <QueryState query={query} missing={DELETED}>
          {({ ownerId }) => <OwnerNotice ownerId={ownerId} />}
        </QueryState>
      </ScrollPage>
    );
  }

  const hasStages = competition.stageNames?.length > 0;
  const awaitsDraw = !hasLeague(competition) && !hasStages;
  if (awaitsDraw && !chosen) setSection("stages");

  const sections = SECTIONS.filter(({ value }) => value !== "stages" || hasStages || awaitsDraw);
  const { Content, value: section } = sections.find(({ value }) => value === chosen) ?? sections[0];
  return (
    <Page
      title={competition.name}
      subtitle={subtitleOf(competition, CATEGORY_LABELS[competition.category], competition.season)}
      query={query}
      toolbar={<Segments options={sections} value={section} onChange={setSection} />}
    >
      <Content competition={competition} />
      <CopiesProgress />
    </Page>
  );
}
