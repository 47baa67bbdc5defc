import { useState } from "react";
import { seasonAfter, seasonEndingAround } from "../../../functions/domain/competitions/season.js";
import { Button } from "../../components/Button.js";
import { ErrorNotice, Notice } from "../../components/Notice.js";
import { Page } from "../../components/Page.js";
import { QueryList } from "../../components/QueryList.js";
import { Text } from "../../components/Text.js";
import { useToday } from "../../hooks/useNow.js";
import { Menu, MutationRow } from "../../newsroom/desk/Menu.js";
import { DestinationSheet } from "../../newsroom/seasonEnd/DestinationSheet.js";
import { describeSquadMoves } from "../../newsroom/seasonEnd/labels.js";
import { SeasonCard, StartedCard } from "../../newsroom/seasonEnd/SeasonCard.js";
import { useSeasonEnd } from "../../newsroom/seasonEnd/useSeasonEnd.js";

const NO_COMPETITIONS = {
  icon: "leaf-outline",
  title: "Nessuna competizione da chiudere",
  sentence: "Per un'altra stagione, apri una sua competizione e vai in Gestione.",
};

export default function SeasonEndScreen({ route }) {
  const today = useToday();
  const season = route.params?.season ?? seasonEndingAround(today);
  const nextSeason = seasonAfter(season);
  const { query, open, placements, starting, moving, ...end } = useSeasonEnd(season);
  const [moved, setMoved] = useState(null);
  const hasWork = open.length > 0;

  function renderItem({ item }) {
    if (item.next) return <StartedCard competition={item} season={nextSeason} />;
    return (
      <SeasonCard
        competition={item}
        placements={placements}
        isWanted={open.includes(item)}
        onWant={(isWanted) => end.want(item, isWanted)}
        onMove={setMoved}
      />
    );
  }

  function choose(destinationId) {
    end.place(moved, destinationId);
    setMoved(null);
  }

  const introduction = (
    <Text variant="meta">
      La proposta viene da classifiche e spareggi. Tocca una squadra per spostarla. La {season} non
      cambia.
    </Text>
  );
  const squads = end.hasYouth && (
    <>
      <Menu>
        <MutationRow
          icon="trending-up-outline"
          title="Fai salire le rose giovanili"
          subtitle="A campionati finiti. Nessuno sale due volte."
          mutation={moving}
          onPress={end.moveSquadsUp}
        />
      </Menu>
      {moving.data && <Notice tone="success">{describeSquadMoves(moving.data)}</Notice>}
    </>
  );
  const startButton = hasWork && (
    <>
      <ErrorNotice error={starting.error} />
      <Button
        label={`Crea la stagione ${nextSeason}`}
        busy={starting.isPending}
        onPress={end.start}
      />
    </>
  );

  return (
    <Page title={`Fine stagione ${season}`} query={query} footer={startButton}>
      <QueryList
        query={query}
        empty={NO_COMPETITIONS}
        header={hasWork ? introduction : squads}
        footer={hasWork && squads}
        renderItem={renderItem}
      />
      {moved && (
        <DestinationSheet
          placement={moved}
          placements={placements}
          open={open}
          onChoose={choose}
          onClose={() => setMoved(null)}
        />
      )}
    </Page>
  );
}
