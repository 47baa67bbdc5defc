import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { colors, radius, space, tint } from "../../theme/tokens.js";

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
export function PlayerGrid({ players, onPick }) {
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

const styles = StyleSheet.create({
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
