import { StyleSheet, View } from "react-native";
import { COLUMN_LABELS, MAX_COLUMN_PLAYERS } from "../../../functions/domain/writing/column.js";
import { Stack } from "../../components/Layout.js";
import { Poster, PosterPanel, PosterText } from "../../components/sharing/Poster.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { colors, fonts, space, tint } from "../../theme/tokens.js";
import { filingLabelOf } from "./labels.js";
import { placeAt } from "./Place.js";
import { columnPlayersSource } from "./queries.js";

const GAP = 6;

// No photo: a picture that has left the app cannot be taken back when a family asks.
function PlayerLine({ player, index, height }) {
  const { label, color } = placeAt(index);
  return (
    <PosterPanel style={[styles.line, { height, borderColor: tint(color, 0.3) }]}>
      <View style={[styles.place, { backgroundColor: color }]}>
        <PosterText size={30} font={fonts.figure} color={colors.page}>
          {label}
        </PosterText>
      </View>
      <Stack grow gap={0}>
        <PosterText size={19} font={fonts.figure} style={styles.name}>
          {player.name}
        </PosterText>
        <PosterText size={10} color={color}>
          {player.teamName}
        </PosterText>
      </Stack>
    </PosterPanel>
  );
}

export function TopPoster({ column, format }) {
  const { data: players = [] } = useFirestoreQuery(columnPlayersSource(column.playerIds));
  const height = format.room / MAX_COLUMN_PLAYERS - GAP;

  function renderPlayer(playerId, index) {
    const player = players.find(({ id }) => id === playerId);
    return player && <PlayerLine key={playerId} player={player} index={index} height={height} />;
  }

  return (
    <Poster
      format={format}
      kicker={`${filingLabelOf(column)} · ${column.season}`}
      title={COLUMN_LABELS.top5plus1}
    >
      <Stack gap={GAP}>{column.playerIds.map(renderPlayer)}</Stack>
    </Poster>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.medium,
    paddingRight: space.small,
  },
  place: { width: 48, alignSelf: "stretch", alignItems: "center", justifyContent: "center" },
  name: { textTransform: "uppercase" },
});
