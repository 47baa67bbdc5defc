import { useNavigation } from "@react-navigation/native";
import { formatMinute } from "../../../functions/domain/match/clock.js";
import { isGoal } from "../../../functions/domain/match/events.js";
import { SIDES, teamOn } from "../../../functions/domain/match/sides.js";
import { isLive } from "../../../functions/domain/match/status.js";
import { SECOND } from "../../../functions/domain/time.js";
import { Card } from "../../components/Card.js";
import { EmptyState } from "../../components/EmptyState.js";
import { Row } from "../../components/Layout.js";
import { ListCard } from "../../components/ListCard.js";
import { ListRow } from "../../components/ListRow.js";
import { QueryState } from "../../components/QueryState.js";
import { Text } from "../../components/Text.js";
import { EventIcon } from "../../football/matches/EventIcon.js";
import { eventLabelOf } from "../../football/matches/labels.js";
import { Crest } from "../../football/teams/Crest.js";
import { refetchEvery } from "../../lib/queryClient.js";
import { Locked } from "../billing/Locked.js";
import { useLockedMatchQuery } from "../billing/useLockedQuery.js";
import { LineupCard } from "./LineupCard.js";

// A substitution changes nothing public, so there is nothing to listen to.
const WHILE_LIVE = refetchEvery(30 * SECOND);

function isBlank({ home, away, referee, goals, missedPenalties, cards }) {
  const sideLists = [home, away].flatMap((side) => [side.starters, side.bench, side.substitutions]);
  const lists = [goals, missedPenalties, cards, ...sideLists];
  return referee === null && lists.every((list) => list.length === 0);
}

function EventRow({ event, team }) {
  const navigation = useNavigation();
  const { playerId, playerName } = event;
  const nobody = isGoal(event) ? "Marcatore non indicato" : "Giocatore non indicato";
  const link = event.type === "ownGoal" ? "a favore di" : "·";
  return (
    <ListRow
      leading={<Crest team={team} />}
      title={playerName ?? nobody}
      subtitle={`${eventLabelOf(event)} ${link} ${team.shortName}`}
      onPress={playerId ? () => navigation.navigate("Player", { playerId }) : undefined}
      trailing={
        <Row>
          <Text variant="smallFigure">{formatMinute(event)}</Text>
          <EventIcon event={event} />
        </Row>
      }
    />
  );
}

function EventsCard({ title, match, events }) {
  return (
    <ListCard title={title}>
      {events.map((event) => (
        <EventRow key={event.id} event={event} team={teamOn(match, event.side)} />
      ))}
    </ListCard>
  );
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
  const query = useLockedMatchQuery("stats.getBoxScore", match, isLive(match) ? WHILE_LIVE : {});
  return (
    <QueryState query={query}>
      {(boxScore) => <BoxScore match={match} boxScore={boxScore} />}
    </QueryState>
  );
}

function teaserOf(match) {
  const teams = SIDES.map((side) => teamOn(match, side));
  const listed = teams.filter(({ id }) => match.lineupTeamIds.includes(id));
  if (listed.length === 2) return "Formazioni, panchine, cambi e i minuti giocati da ognuno.";
  if (listed.length === 1) return `Per questa partita c'è solo la formazione di ${listed[0].name}.`;
  return "Per questa partita non ci sono le formazioni. Con l'abbonamento vedi tutte quelle pubblicate.";
}

export function BoxScoreTab({ match }) {
  return (
    <Locked title="Il tabellino è per gli abbonati" sentence={teaserOf(match)}>
      <SubscriberBoxScore match={match} />
    </Locked>
  );
}
