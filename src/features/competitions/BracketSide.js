import { StyleSheet, View } from "react-native";
import { Icon } from "../../components/Icon.js";
import { Row } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { formatPosition } from "../../football/results/labels.js";
import { Crest } from "../../football/teams/Crest.js";
import { colors } from "../../theme/tokens.js";

const CREST_SIZE = 24;

// A team is missing while a saved competition is older than its bracket.
export function sideNameOf({ teamId, label }, teams) {
  return teams[teamId]?.shortName ?? label ?? "…";
}

/** A team with its place, or the words that stand for one. `children` follow it on the line. */
export function BracketSide({ side, teams, isThrough, isOut, children }) {
  const team = teams[side.teamId];
  return (
    <Row style={styles.side}>
      {team ? (
        <Crest team={team} size={CREST_SIZE} />
      ) : (
        <View style={styles.unknown}>
          <Icon name="shield-outline" color={colors.hint} />
        </View>
      )}
      <Text
        variant={isThrough ? "cardTitle" : "body"}
        color={team && !isOut ? colors.text : colors.secondary}
        style={styles.name}
      >
        {sideNameOf(side, teams)}
        {side.place ? <Text variant="meta">{` \u00a0${formatPosition(side.place)}`}</Text> : null}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  side: { minHeight: 32 },
  unknown: { width: CREST_SIZE, alignItems: "center" },
  name: { flex: 1 },
});
