import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { chunksOf } from "../../../functions/domain/chunks.js";
import { POSITION_LABELS } from "../../../functions/domain/players/player.js";
import { Avatar } from "../../components/Avatar.js";
import { Card } from "../../components/Card.js";
import { Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { colors, radius, space, tint } from "../../theme/tokens.js";
import { countOf } from "../../utils/numbers.js";

const MAX_ACROSS = 4;
// Any larger, and a long surname would break in a back four on a small phone.
const MAX_NAME_SCALE = 1.2;

function Player({ player: { playerId, name, position } }) {
  const navigation = useNavigation();
  return (
    <Touchable
      label={position ? `${name}, ${POSITION_LABELS[position]}` : name}
      onPress={() => navigation.navigate("Player", { playerId })}
      style={styles.player}
    >
      <Avatar name={name} size={34} />
      <Text variant="tab" align="center" maxFontSizeMultiplier={MAX_NAME_SCALE}>
        {name}
      </Text>
    </Touchable>
  );
}

/** Too many for one row are shared out evenly: five stand as three and two. */
function Line({ players }) {
  if (players.length === 0) return null;

  const rowCount = Math.ceil(players.length / MAX_ACROSS);
  return chunksOf(players, Math.ceil(players.length / rowCount)).map((row) => (
    <Row key={row[0].playerId} gap={2} style={styles.line}>
      {row.map((player) => (
        <Player key={player.playerId} player={player} />
      ))}
    </Row>
  ));
}

export function ElevenCard({ eleven: { players, matchCount } }) {
  const playersAt = (wanted) => players.filter(({ position }) => position === wanted);
  const unplaced = playersAt(null);
  return (
    <Card title="Probabile formazione">
      <Stack style={styles.pitch}>
        <View style={styles.penaltyArea} />
        <View style={styles.centreCircle} />
        {Object.keys(POSITION_LABELS).map((position) => (
          <Line key={position} players={playersAt(position)} />
        ))}
        {unplaced.length > 0 && (
          <Text variant="label" align="center">
            Ruolo non noto
          </Text>
        )}
        <Line players={unplaced} />
      </Stack>
      <Text variant="meta">
        {`Chi ha giocato di più, senza gli squalificati. Su ${countOf(matchCount, "partita", "partite")} con formazione: le ultime pesano di più.`}
      </Text>
    </Card>
  );
}

const marking = {
  position: "absolute",
  alignSelf: "center",
  borderWidth: 1,
  borderColor: tint(colors.green, 0.14),
};

const styles = StyleSheet.create({
  pitch: {
    overflow: "hidden",
    paddingVertical: space.medium,
    paddingHorizontal: space.tiny,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: tint(colors.green, 0.2),
    backgroundColor: tint(colors.green, 0.04),
  },
  penaltyArea: { ...marking, top: -1, width: 150, height: 72 },
  centreCircle: { ...marking, bottom: -48, width: 96, height: 96, borderRadius: 48 },
  line: { alignItems: "flex-start", justifyContent: "center" },
  player: { flex: 1, maxWidth: 96, alignItems: "center", gap: space.tiny },
});
