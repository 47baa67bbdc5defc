import { useKeepAwake } from "expo-keep-awake";
import { ScrollPage } from "../../components/Page.js";
import { ConsoleControls } from "../../newsroom/console/ConsoleControls.js";
import { ConsoleMenu } from "../../newsroom/console/ConsoleMenu.js";
import { EventList } from "../../newsroom/console/EventList.js";
import { MatchHeading } from "../../newsroom/console/MatchHeading.js";
import { OffPitchQuestion } from "../../newsroom/console/OffPitchQuestion.js";
import { CoveredMatch } from "../../newsroom/coveredMatch/CoveredMatch.js";
import { useCoveredMatch } from "../../newsroom/coveredMatch/useCoveredMatch.js";
import { LineupsCard } from "../../newsroom/lineups/LineupsCard.js";
import { MatchProposals } from "../../newsroom/proposals/MatchProposals.js";

const TITLE = "Console diretta";

function Console() {
  const { refresh } = useCoveredMatch();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <ScrollPage
      title={TITLE}
      actions={<ConsoleMenu />}
      footer={<ConsoleControls />}
      onRefresh={refresh}
    >
      <MatchHeading />
      <OffPitchQuestion />
      <EventList newestFirst />
      <LineupsCard />
    </ScrollPage>
  );
}

export default function ConsoleScreen({ route }) {
  const { matchId } = route.params;
  return (
    <CoveredMatch matchId={matchId} title={TITLE} whenClosed={<MatchProposals matchId={matchId} />}>
      <Console />
    </CoveredMatch>
  );
}
