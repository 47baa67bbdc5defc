import { useNavigation } from "@react-navigation/native";
import { formatMinute } from "../../../functions/domain/match/clock.js";
import { isGoal } from "../../../functions/domain/match/events.js";
import { teamOn } from "../../../functions/domain/match/sides.js";
import { Row } from "../../components/Layout.js";
import { ListCard } from "../../components/ListCard.js";
import { ListRow } from "../../components/ListRow.js";
import { Text } from "../../components/Text.js";
import { EventIcon } from "../../football/matches/EventIcon.js";
import { eventLabelOf } from "../../football/matches/labels.js";
import { Crest } from "../../football/teams/Crest.js";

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

export function EventsCard({ title, match, events }) {
  return (
    <ListCard title={title}>
      {events.map((event) => (
        <EventRow key={event.id} event={event} team={teamOn(match, event.side)} />
      ))}
    </ListCard>
  );
}
