import { View } from "react-native";
import { Avatar } from "../../components/Avatar.js";
import { Card } from "../../components/Card.js";
import { Divider, Row } from "../../components/Layout.js";
import { ListRow } from "../../components/ListRow.js";
import { PlayerRow } from "../../football/pickers/EntityRows.js";
import { Place } from "./Place.js";

function RankedPlayer({ player, index, onPress }) {
  const leading = (
    <Row>
      <Place index={index} />
      <Avatar name={player.name} photoUrl={player.photoUrl} size={36} />
    </Row>
  );
  return (
    <ListRow leading={leading} title={player.name} subtitle={player.teamName} onPress={onPress} />
  );
}

/** An entry's players in the writer's order. One who was deleted since leaves their place empty. */
export function ColumnPlayers({ column, players, onOpenPlayer }) {
  if (players.length === 0) return null;

  function renderPlayer(playerId, index) {
    const player = players.find(({ id }) => id === playerId);
    if (!player) return null;

    const onPress = onOpenPlayer && (() => onOpenPlayer(playerId));
    return (
      <View key={playerId}>
        {index > 0 && <Divider />}
        {column.kind === "top5plus1" ? (
          <RankedPlayer player={player} index={index} onPress={onPress} />
        ) : (
          <PlayerRow entity={player} onPress={onPress} />
        )}
      </View>
    );
  }

  return <Card list>{column.playerIds.map(renderPlayer)}</Card>;
}
