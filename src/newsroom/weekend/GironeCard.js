import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { ListRow } from "../../components/ListRow.js";
import { Text } from "../../components/Text.js";
import { formatMatchday } from "../../football/matches/labels.js";
import { colors, space } from "../../theme/tokens.js";
import { countOf } from "../../utils/numbers.js";
import { MissingMatches } from "./MissingMatches.js";

function colorOf({ done, total, missing }) {
  if (missing > 0) return colors.amber;
  return done === total ? colors.green : colors.secondary;
}

/** One matchday of the weekend. It opens its grid, and unfolds to show what is missing. */
export function GironeCard({ girone, saturday }) {
  const navigation = useNavigation();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const { competitionId, matchday, name, round, done, total, postponed, missing } = girone;
  const grid = { competitionId, matchday, saturday };
  const details = [
    round ?? formatMatchday(matchday),
    postponed > 0 && countOf(postponed, "rinviata", "rinviate"),
  ];

  const count = (
    <Text
      variant="smallFigure"
      color={colorOf(girone)}
      style={styles.count}
    >{`${done} di ${total}`}</Text>
  );
  const unfold = (
    <IconButton
      icon={isUnfolded ? "chevron-up" : "chevron-down"}
      label={`Che cosa manca in ${name}`}
      aria-expanded={isUnfolded}
      onPress={() => setIsUnfolded(!isUnfolded)}
    />
  );

  return (
    <Card list style={styles.card}>
      <ListRow
        leading={count}
        title={name}
        subtitle={details.filter(Boolean).join(" · ")}
        trailing={missing > 0 ? unfold : null}
        onPress={() => navigation.navigate("ResultsGrid", grid)}
      />
      {isUnfolded && missing > 0 && <MissingMatches {...grid} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: space.tiny },
  count: { minWidth: space.huge },
});
