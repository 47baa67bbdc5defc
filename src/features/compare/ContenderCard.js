import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Avatar } from "../../components/Avatar.js";
import { IconButton } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { roleAndYearOf } from "../../football/players/metrics.js";
import { colors, space } from "../../theme/tokens.js";

/** One of the two players, edged with their colour in the charts. */
export function ContenderCard({ player, color, onChange }) {
  const navigation = useNavigation();
  return (
    <Card style={[styles.card, { borderTopColor: color }]}>
      <Touchable
        onPress={() => navigation.navigate("Player", { playerId: player.id })}
        style={styles.player}
      >
        <Avatar name={player.name} photoUrl={player.photoUrl} size={48} />
        <Text variant="cardTitle" align="center">
          {player.name}
        </Text>
        <Text variant="meta" align="center">
          {roleAndYearOf(player)}
        </Text>
      </Touchable>
      <Touchable onPress={() => navigation.navigate("Team", { teamId: player.teamId })}>
        <Text variant="pill" color={color} align="center">
          {player.teamName}
        </Text>
      </Touchable>
      <IconButton
        icon="swap-horizontal"
        label={`Cambia ${player.name}`}
        color={colors.secondary}
        onPress={onChange}
        style={styles.change}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignSelf: "stretch",
    justifyContent: "center",
    paddingHorizontal: space.small,
    paddingTop: space.medium,
    paddingBottom: space.small,
    gap: 0,
  },
  player: { flexGrow: 1, alignItems: "center", justifyContent: "flex-start", gap: space.tiny },
  change: { position: "absolute", top: 0, right: 0 },
});
