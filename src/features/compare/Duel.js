import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Avatar } from "../../components/Avatar.js";
import { IconButton } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { SERIES_COLORS } from "../../components/charts/Legend.js";
import { Row } from "../../components/Layout.js";
import { QueryPlaceholder } from "../../components/QueryState.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { roleAndYearOf } from "../../football/players/metrics.js";
import { colors, space } from "../../theme/tokens.js";
import { Comparison } from "./Comparison.js";
import { defaultSeasonOf, seasonsPlayedBy, teamsOf } from "./contenders.js";
import { RivalPickerSheet } from "./RivalPickerSheet.js";

/** One of the two players, edged with their colour in the charts. */
function ContenderCard({ player, teams, color, onChange }) {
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
      {teams.map((team) => (
        <Touchable key={team.id} onPress={() => navigation.navigate("Team", { teamId: team.id })}>
          <Text variant="pill" color={color} align="center">
            {team.name}
          </Text>
        </Touchable>
      ))}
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

/** `query` has the two players' profiles. `onReplace` takes a place, 0 or 1, and a player's id. */
export function Duel({ query, firstSeason, onReplace }) {
  const [placeToFill, setPlaceToFill] = useState(null);
  const [chosenSeason, setChosenSeason] = useState(firstSeason);
  const profiles = query.data;
  if (!profiles) return <QueryPlaceholder query={query} />;

  function fillPlace({ id }) {
    onReplace(placeToFill, id);
    setPlaceToFill(null);
  }

  const seasons = profiles.flatMap(seasonsPlayedBy);
  const season = seasons.includes(chosenSeason) ? chosenSeason : defaultSeasonOf(profiles);
  return (
    <>
      <Row>
        {SERIES_COLORS.map((color, place) => (
          <ContenderCard
            key={color}
            player={profiles[place].player}
            teams={teamsOf(profiles[place], season)}
            color={color}
            onChange={() => setPlaceToFill(place)}
          />
        ))}
      </Row>
      <Comparison
        profiles={profiles}
        seasons={seasons}
        season={season}
        onChangeSeason={setChosenSeason}
      />
      {placeToFill !== null && (
        <RivalPickerSheet
          player={profiles[1 - placeToFill].player}
          onPick={fillPlace}
          onClose={() => setPlaceToFill(null)}
        />
      )}
    </>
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
