import { SIDES, teamOn } from "../../../functions/domain/match/sides.js";
import { Card } from "../../components/Card.js";
import { EmptyState } from "../../components/EmptyState.js";
import { ListRow } from "../../components/ListRow.js";
import { QueryState } from "../../components/QueryState.js";
import { Locked } from "../billing/Locked.js";
import { EventsCard } from "./EventsCard.js";
import { LineupCard } from "./LineupCard.js";
import { useBoxScore } from "./useBoxScore.js";

function isBlank({ home, away, referee, goals, missedPenalties, cards }) {
  const sideLists = [home, away].flatMap((side) => [side.starters, side.bench, side.substitutions]);
  const lists = [goals, missedPenalties, cards, ...sideLists];
  return referee === null && lists.every((list) => list.length === 0);
}

function BoxScore({ match, boxScore }) {
  if (isBlank(boxScore)) {
    return (
      <EmptyState
        icon="clipboard-outline"
        title="Ancora nessun tabellino"
        sentence="Formazioni, cambi e cartellini compaiono qui appena la redazione li inserisce."
      />
    );
  }
  return (
    <>
      <EventsCard title="Marcatori" match={match} events={boxScore.goals} />
      <EventsCard title="Rigori sbagliati" match={match} events={boxScore.missedPenalties} />
      {SIDES.map((side) => (
        <LineupCard
          key={side}
          team={teamOn(match, side)}
          competitionId={match.competitionId}
          lineup={boxScore[side]}
        />
      ))}
      <EventsCard title="Cartellini" match={match} events={boxScore.cards} />
      {boxScore.referee && (
        <Card list>
          <ListRow icon="stopwatch-outline" title={boxScore.referee} subtitle="Arbitro" />
        </Card>
      )}
    </>
  );
}

function SubscriberBoxScore({ match }) {
  return (
    <QueryState query={useBoxScore(match)}>
      {(boxScore) => <BoxScore match={match} boxScore={boxScore} />}
    </QueryState>
  );
}

export function BoxScoreTab({ match }) {
  return (
    <Locked
      title="Il tabellino è per gli abbonati"
      sentence="Formazioni, panchine, cambi, arbitro e i minuti giocati da ognuno."
    >
      <SubscriberBoxScore match={match} />
    </Locked>
  );
}
