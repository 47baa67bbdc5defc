import { useKeepAwake } from "expo-keep-awake";
import { timelineOf } from "../../../functions/domain/match/events.js";
import { ScrollPage } from "../../components/Page.js";
import { ConsoleControls } from "../../features/console/ConsoleControls.js";
import { ConsoleMenu } from "../../features/console/ConsoleMenu.js";
import { CoveredMatch } from "../../features/console/CoveredMatch.js";
import { EventList } from "../../features/console/EventList.js";
import { MatchHeading } from "../../features/console/MatchHeading.js";
import { useCoveredMatch } from "../../features/console/useCoveredMatch.js";
import { LineupsCard } from "../../features/lineups/LineupsCard.js";

const TITLE = "Console diretta";

function Console() {
  const { record, refresh } = useCoveredMatch();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <ScrollPage
      title={TITLE}
      actions={<ConsoleMenu />}
      footer={<ConsoleControls />}
      onRefresh={refresh}
    >
      <MatchHeading />
      <EventList events={timelineOf(record).reverse()} />
      <LineupsCard />
    </ScrollPage>
  );
}

export default function ConsoleScreen({ route }) {
  return (
    <CoveredMatch matchId={route.params.matchId} title={TITLE}>
      <Console />
    </CoveredMatch>
  );
}
