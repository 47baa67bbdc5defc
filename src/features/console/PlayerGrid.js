import { StyleSheet, View } from "react-native";
import { Icon } from "../../components/Icon.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { colors, radius, space, tint } from "../../theme/tokens.js";

/** A shirt is found by its number, so it is narrow; a player with no number needs room for the name. */
export function PlayerTile({ player: { name, shirtNumber }, icon, onPress }) {
  return (
    <View style={[styles.cell, !shirtNumber && !icon && styles.wideCell]}>
      <Touchable
        label={shirtNumber ? `${shirtNumber} ${name}` : name}
        onPress={onPress}
        style={styles.tile}
      >
        {icon && <Icon name={icon} size={24} />}
        {shirtNumber ? (
          <Text variant="figure" color={colors.cyan} style={styles.number}>
            {shirtNumber}
          </Text>
        ) : null}
        <Text variant="pill" align="center" numberOfLines={3}>
          {name}
        </Text>
      </Touchable>
    </View>
  );
}

export function PlayerGrid({ players, onPick, children }) {
  return (
    <View style={styles.grid}>
      {players.map((player) => (
        <PlayerTile key={player.id} player={player} onPress={() => onPick(player)} />
      ))}
      {children}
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
    paddingHorizontal: 2,
    paddingVertical: space.tiny,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: tint(colors.cyan, 0.08),
  },
  number: { marginBottom: -space.tiny },
});
