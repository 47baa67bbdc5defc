import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button.js";
import { Chip } from "../../components/Chips.js";
import { Row } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";

/** Up to two rows, which outlast a change of filters. A third takes the place of the second. */
export function useTickedPlayers() {
  const [players, setPlayers] = useState([]);
  const has = ({ playerId }) => players.some((player) => player.playerId === playerId);

  function toggle(row) {
    if (has(row)) setPlayers(players.filter(({ playerId }) => playerId !== row.playerId));
    else setPlayers([...players.slice(0, 1), row]);
  }

  return { players, has, toggle };
}

export function CompareBar({ ticked, season }) {
  const navigation = useNavigation();
  const [first, second] = ticked.players;

  function compare() {
    navigation.navigate("Compare", {
      playerId: first.playerId,
      otherPlayerId: second.playerId,
      season,
    });
  }

  return (
    <>
      <Row>
        {ticked.players.map((player) => (
          <Chip
            key={player.playerId}
            selected
            icon="close"
            label={player.name}
            aria-label={`Togli ${player.name} dal confronto`}
            onPress={() => ticked.toggle(player)}
            style={styles.half}
          />
        ))}
        {!second && (
          <Text variant="meta" style={styles.half}>
            Spunta un altro giocatore per il confronto.
          </Text>
        )}
      </Row>
      {second && <Button icon="git-compare-outline" label="Confronta" onPress={compare} />}
    </>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});
