import { isGoal } from "../../../functions/domain/match/events.js";
import { Notice } from "../../components/Notice.js";
import { ScrollPage } from "../../components/Page.js";
import { CorrectionControls } from "../../newsroom/console/CorrectionControls.js";
import { EventList } from "../../newsroom/console/EventList.js";
import { MatchHeading } from "../../newsroom/console/MatchHeading.js";
import { OffPitchQuestion } from "../../newsroom/console/OffPitchQuestion.js";
import { ResultCard } from "../../newsroom/console/ResultCard.js";
import { CoveredMatch } from "../../newsroom/coveredMatch/CoveredMatch.js";
import { useCoveredMatch } from "../../newsroom/coveredMatch/useCoveredMatch.js";
import { LineupsCard } from "../../newsroom/lineups/LineupsCard.js";

const TITLE = "Eventi e correzioni";

function MatchEvents() {
  const { match, record, refresh } = useCoveredMatch();
  const hasBlankGoals = record.events.some((event) => isGoal(event) && event.playerId === null);

  return (
    <ScrollPage
      title={TITLE}
      footer={match.homeScore !== null && <CorrectionControls />}
      onRefresh={refresh}
    >
      <MatchHeading />
      <OffPitchQuestion />
      {match.status === "scheduled" && <ResultCard />}
      {match.reopened && hasBlankGoals && (
        <Notice>Tocca un gol per indicare marcatore e minuto.</Notice>
      )}
      <EventList />
      <LineupsCard />
    </ScrollPage>
  );
}

export default function MatchEventsScreen({ route }) {
  return (
    <CoveredMatch matchId={route.params.matchId} title={TITLE}>
      <MatchEvents />
    </CoveredMatch>
  );
}
