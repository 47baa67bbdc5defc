import { useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { sideOf } from "../../../functions/domain/match/sides.js";
import { Button } from "../../components/Button.js";
import { Row, Stack } from "../../components/Layout.js";
import { Sheet } from "../../components/Sheet.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { colors, radius, space, tint } from "../../theme/tokens.js";
import { candidatesFor } from "../coveredMatch/candidates.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";
import { NoPlayers } from "../lineups/NoPlayers.js";
import { PlayerFinder } from "../lineups/PlayerFinder.js";

const QUESTIONS = {
  goal: "Chi ha segnato?",
  penaltyGoal: "Chi ha segnato?",
  ownGoal: "Chi ha fatto autogol?",
  penaltyMiss: "Chi ha sbagliato il rigore?",
  yellow: "Chi è stato ammonito?",
  red: "Chi è stato espulso?",
  substitution: "Chi entra?",
};

function PlayerTile({ player: { name, shirtNumber }, onPress }) {
  return (
    <Touchable
      label={shirtNumber ? `${shirtNumber} ${name}` : name}
      onPress={onPress}
      style={[styles.tile, shirtNumber && styles.shirt]}
    >
      {shirtNumber ? (
        <Text variant="figure" color={colors.cyan} style={styles.number}>
          {shirtNumber}
        </Text>
      ) : null}
      <Text variant="pill" align="center" numberOfLines={3}>
        {name}
      </Text>
    </Touchable>
  );
}

/** Shirts are found by number, four to a row. Bare names and large text need more room. */
function PlayerGrid({ players, onPick }) {
  const { fontScale } = useWindowDimensions();
  const isWide = fontScale > 1 || players.every(({ shirtNumber }) => !shirtNumber);
  return (
    <View style={styles.grid}>
      {players.map((player) => (
        <View key={player.id} style={[styles.cell, isWide && styles.wideCell]}>
          <PlayerTile player={player} onPress={() => onPick(player)} />
        </View>
      ))}
    </View>
  );
}

function Candidates({ groups, onPick }) {
  if (groups.length === 0) return <NoPlayers />;
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Stack>
        {groups.map(({ title, players }) => (
          <Stack key={title} gap={space.small}>
            <Text variant="label">{title}</Text>
            <PlayerGrid players={players} onPick={onPick} />
          </Stack>
        ))}
      </Stack>
    </ScrollView>
  );
}

/** Asks who an event's `field` is. `children` follow the players; `skip` is the props of a Button. */
export function PlayerSheet({
  event,
  field = "playerId",
  subtitle,
  skip,
  onPick,
  onClose,
  children,
}) {
  const { match, record, rosters } = useCoveredMatch();
  const [isFinding, setIsFinding] = useState(false);
  const title = field === "playerOutId" ? "Chi esce?" : QUESTIONS[event.type];

  function pickFound(player) {
    setIsFinding(false);
    onPick(player);
  }

  // Both returns are the same Sheet to React: iOS cannot present a modal while another is leaving.
  if (isFinding) {
    return (
      <Sheet tall title={title} subtitle={subtitle} onClose={() => setIsFinding(false)}>
        <PlayerFinder side={sideOf(match, event.teamId)} onPick={pickFound} />
      </Sheet>
    );
  }
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <Candidates
        groups={candidatesFor({ match, record }, event, field, rosters)}
        onPick={onPick}
      />
      {children}
      <Row>
        <Button
          compact
          variant="secondary"
          label="Altro giocatore"
          onPress={() => setIsFinding(true)}
          style={styles.half}
        />
        {skip && <Button compact variant="secondary" {...skip} style={styles.half} />}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1, alignSelf: "stretch" },
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -3 },
  cell: { width: "25%", padding: 3 },
  wideCell: { width: "33.33%" },
  tile: {
    flexGrow: 1,
    minHeight: 56,
    alignItems: "center",
    paddingHorizontal: 3,
    paddingVertical: space.tiny,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: tint(colors.cyan, 0.08),
  },
  shirt: { justifyContent: "flex-start" },
  number: { marginBottom: -space.tiny },
});
