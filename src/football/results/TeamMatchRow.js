import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { MINUTE } from "../../../functions/domain/time.js";
import { Row, Stack } from "../../components/Layout.js";
import { Pill } from "../../components/Pill.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { useNow, useToday } from "../../hooks/useNow.js";
import { colors, space } from "../../theme/tokens.js";
import { formatRound, statusLabelOf } from "../matches/labels.js";
import { CrestLink } from "../teams/CrestLink.js";
import { OUTCOMES } from "./FormChips.js";
import { formatDayAndVenue, formatOwnResult } from "./labels.js";
import { ResultChip } from "./ResultChip.js";

function remarksOn({ matchday, stage, isRecovery, voidReason, result }) {
  const remarks = [
    isRecovery ? `Recupero ${formatRound({ matchday, stage })}` : stage?.round,
    result?.isAwarded && "A tavolino",
    voidReason && "Non vale per la classifica",
  ];
  return remarks.filter(Boolean);
}

/** "Borgo, vinta 2–1, Dom 18 ott · Casa" */
export function spokenResultOf(match, today) {
  const { opponent, side, result } = match;
  const outcome = `${OUTCOMES[result.outcome].word} ${formatOwnResult(side, result)}`;
  return [opponent.name, outcome, formatDayAndVenue(match, today), ...remarksOn(match)].join(", ");
}

function TimeOrStatus({ match }) {
  const now = useNow(MINUTE);
  if (match.status === "live") return <Pill label="In corso" color={colors.red} pulsing />;

  const status = statusLabelOf(match, now);
  if (!status) return <Text variant="smallFigure">{match.time}</Text>;
  return (
    <Text variant="pill" color={colors.amber} align="right" style={styles.status}>
      {status}
    </Text>
  );
}

/** A match as one side lists it. `spokenDetails` say what the children and `trailing` show. */
export function TeamMatchRow({ match, spokenDetails = [], trailing, children }) {
  const navigation = useNavigation();
  const today = useToday();
  const { matchId, competition, opponent, result } = match;
  return (
    <Row gap={0} style={styles.row}>
      <CrestLink team={opponent} competitionId={competition.id} />
      <Touchable
        label={result ? [spokenResultOf(match, today), ...spokenDetails].join(", ") : undefined}
        onPress={() => navigation.navigate("Match", { matchId })}
        style={styles.match}
      >
        <Stack grow gap={2}>
          <Text variant="strong">{opponent.name}</Text>
          <Text variant="meta">{formatDayAndVenue(match, today)}</Text>
          {remarksOn(match).map((remark) => (
            <Text key={remark} variant="meta" color={colors.amber}>
              {remark}
            </Text>
          ))}
          {children}
        </Stack>
        {result ? <ResultChip match={match} /> : <TimeOrStatus match={match} />}
        {trailing}
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginLeft: -space.small },
  match: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.small,
    paddingVertical: space.small,
  },
  status: { maxWidth: 96 },
});
