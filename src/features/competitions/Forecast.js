import { StyleSheet } from "react-native";
import { Row, Stack } from "../../components/Layout.js";
import { ListCard } from "../../components/ListCard.js";
import { Pill } from "../../components/Pill.js";
import { Text } from "../../components/Text.js";
import { colors, space } from "../../theme/tokens.js";
import { formatGap } from "./bracketLabels.js";
import { BracketSide, sideNameOf } from "./BracketSide.js";

const CANCELLED = "Non si gioca";

function ForecastTie({ tie: { sides, gap, isCancelled }, teams }) {
  const names = sides.map((side) => sideNameOf(side, teams)).join(" contro ");
  const spoken = [names, formatGap(gap), isCancelled && CANCELLED].filter(Boolean).join(", ");
  return (
    <Row accessible aria-label={spoken} style={styles.tie}>
      <Stack grow gap={0}>
        <BracketSide side={sides[0]} teams={teams} isThrough={isCancelled} />
        <BracketSide side={sides[1]} teams={teams} isOut={isCancelled} />
      </Stack>
      <Stack gap={space.tiny} style={styles.gap}>
        {isCancelled && <Pill label={CANCELLED} color={colors.amber} />}
        <Text variant="meta" align="right">
          {formatGap(gap)}
        </Text>
      </Stack>
    </Row>
  );
}

/** A card for each of the `stages` of a league's forecast. */
export function Forecast({ stages = [], teams }) {
  return stages.map(({ id, name, ties }) => (
    <ListCard key={id} title={`${name}, se finisse oggi`}>
      {ties.map((tie) => (
        <ForecastTie key={tie.sides[0].place} tie={tie} teams={teams} />
      ))}
    </ListCard>
  ));
}

const styles = StyleSheet.create({
  tie: { paddingVertical: space.small },
  gap: { maxWidth: "42%", alignItems: "flex-end" },
});
