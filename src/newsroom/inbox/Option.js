import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Icon } from "../../components/Icon.js";
import { Row, Stack } from "../../components/Layout.js";
import { Pill } from "../../components/Pill.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useServices } from "../../hooks/useServices.js";
import { colors, radius, space, tint } from "../../theme/tokens.js";
import {
  competitionNameOf,
  detailsOf,
  factLabelOf,
  kickoffLabelOf,
  newsOf,
  subjectOf,
  titleOf,
} from "./labels.js";
import { SanctionSummary } from "./SanctionSummary.js";

function Fact({ fact }) {
  if (fact.kind === "result")
    return (
      <Text variant="figure" align="right" style={styles.score}>
        {factLabelOf(fact)}
      </Text>
    );
  return (
    <Pill label={factLabelOf(fact)} color={fact.kind === "change" ? colors.cyan : colors.amber} />
  );
}

/** A match with what would be stored in it. Until that `isStored`, it warns of what would be lost. */
function MatchSummary({ option, today, isStored }) {
  const { match, fact, verdict, unknownNames = [] } = option;
  const showsStanding = !isStored && verdict !== "new";
  return (
    <Stack grow gap={2}>
      <Row>
        <Text variant="strong" style={styles.title}>
          {titleOf(match)}
        </Text>
        {fact && <Fact fact={fact} />}
      </Row>
      <Text variant="meta">{`${match.competitionName} · ${kickoffLabelOf(match, today)}`}</Text>
      {detailsOf(option, today).map((detail) => (
        <Text key={detail} variant="meta" color={colors.text}>
          {detail}
        </Text>
      ))}
      {unknownNames.length > 0 && (
        <Text variant="meta" color={colors.amber}>
          {`Marcatori non riconosciuti: ${unknownNames.join(", ")}`}
        </Text>
      )}
      {showsStanding && (
        <Text variant="pill" color={fact && verdict !== "known" ? colors.red : colors.secondary}>
          {`Da noi: ${match.standing}`}
        </Text>
      )}
    </Stack>
  );
}

export function OptionSummary(props) {
  return props.option.sanction ? <SanctionSummary {...props} /> : <MatchSummary {...props} />;
}

/** Gives what a tap on an option does: it accepts it, or opens a match that needs work by hand. */
export function useChooseOption({ itemId, nameOf, onAccept }) {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const { userId } = useAccount();

  return async function choose(option) {
    const { match, verdict } = option;
    if (verdict === "byHand") return navigation.navigate("MatchDesk", { matchId: match.id });
    if (!match || match.ownerId === userId || match.competitionOwnerId !== userId)
      return onAccept([{ itemId, option }]);

    const answer = await dialogs.choose({
      title: `La partita è affidata a ${nameOf(match.ownerId)}`,
      message: "Puoi mandare una proposta, oppure riprenderla e salvare subito.",
      options: [
        { label: "Proponi", value: "propose" },
        { label: "Riprendi e salva", value: "takeBack" },
      ],
    });
    return answer && onAccept([{ itemId, option, takesBack: answer === "takeBack" }]);
  };
}

/** One of the things that a doubtful line may mean. */
export function Candidate({ option, today, onPress }) {
  const opensMatch = option.verdict === "byHand";
  const what = opensMatch ? "apri la partita" : newsOf(option, today);
  return (
    <Touchable
      label={`${subjectOf(option)}, ${competitionNameOf(option)}: ${what}`}
      onPress={onPress}
      style={styles.candidate}
    >
      {!opensMatch && <Icon name="radio-button-off" size={22} />}
      <OptionSummary option={option} today={today} />
      {opensMatch && <Icon name="chevron-forward" size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  score: { maxWidth: 88 },
  candidate: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.small,
    padding: space.medium,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: tint(colors.cyan, 0.35),
    backgroundColor: tint(colors.cyan, 0.08),
  },
});
