import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Icon } from "../../components/Icon.js";
import { Row } from "../../components/Layout.js";
import { Notice } from "../../components/Notice.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { useAccount } from "../../hooks/useAccount.js";
import { colors, sizes, space } from "../../theme/tokens.js";
import { factLabelOf, GROUPS, newsOf, spellingNoteOf, subjectOf } from "./labels.js";
import { Candidate, OptionSummary, useChooseOption } from "./Option.js";
import { isStored } from "./useAcceptance.js";

const MAX_SOURCE_LINES = 8;

function Outcome({ outcome, nameOf, onUndo }) {
  const { status, option, isSpellingKept } = outcome;
  if (status === "sending") return <ActivityIndicator color={colors.cyan} style={styles.outcome} />;

  const sentence = status === "saved" ? "Salvato." : `Proposto a ${nameOf(option.match.ownerId)}.`;
  return (
    <Row style={styles.outcome}>
      <Icon name="checkmark-circle" color={colors.green} />
      <Text variant="pill" color={colors.green} style={styles.grow}>
        {isSpellingKept ? `${sentence} ${spellingNoteOf(option)}` : sentence}
      </Text>
      <Button
        compact
        variant="plain"
        label="Annulla"
        aria-label={`Annulla ${subjectOf(option)}`}
        onPress={() => onUndo(outcome)}
      />
    </Row>
  );
}

function SureItem({ item, outcome, today, nameOf, onAccept, onLeaveOut }) {
  const { userId } = useAccount();
  const [option] = item.options;
  const { match } = option;
  const isTaken = outcome?.status !== "leftOut";
  return (
    <>
      <Touchable
        role="checkbox"
        aria-checked={isTaken}
        label={`${subjectOf(option)}: ${newsOf(option, today)}`}
        onPress={() => onLeaveOut(item.id, isTaken)}
        style={styles.choice}
      >
        <Icon name={isTaken ? "checkbox" : "square-outline"} size={22} />
        <OptionSummary option={option} today={today} />
      </Touchable>
      {item.group === "colleague" && (
        <Row>
          <Text
            variant="meta"
            style={styles.grow}
          >{`Andrà come proposta a ${nameOf(match.ownerId)}.`}</Text>
          {match.competitionOwnerId === userId && (
            <Button
              compact
              variant="secondary"
              label="Riprendi e salva"
              onPress={() => onAccept([{ itemId: item.id, option, takesBack: true }])}
            />
          )}
        </Row>
      )}
    </>
  );
}

function replaceLabelOf({ verdict, fact }) {
  if (verdict === "byHand") return "Apri la partita";
  return fact?.kind === "result" ? `Salva ${factLabelOf(fact)}` : "Salva questo";
}

function OpenQuestion({ item, today, nameOf, onAccept, onLeaveOut }) {
  const choose = useChooseOption({ itemId: item.id, nameOf, onAccept });
  const leaveOut = () => onLeaveOut(item.id, true);
  if (item.doubt) {
    return (
      <>
        <Text color={colors.amber}>{item.doubt}</Text>
        {item.options.map((option, index) => (
          <Candidate key={index} option={option} today={today} onPress={() => choose(option)} />
        ))}
        {item.group === "doubt" && (
          <Button compact variant="plain" label="Ignora" onPress={leaveOut} />
        )}
      </>
    );
  }
  const [option] = item.options;
  return (
    <>
      <Row>
        <OptionSummary option={option} today={today} />
      </Row>
      {item.group === "notOwn" && (
        <Text variant="meta">Può salvarlo solo chi gestisce la competizione.</Text>
      )}
      {item.group === "different" && (
        <Row>
          <Button
            compact
            variant="plain"
            label="Tieni il nostro"
            onPress={leaveOut}
            style={styles.grow}
          />
          <Button
            compact
            variant="secondary"
            label={replaceLabelOf(option)}
            onPress={() => choose(option)}
            style={styles.grow}
          />
        </Row>
      )}
    </>
  );
}

function Body(props) {
  const { item, outcome, today, onLeaveOut } = props;
  if (isStored(outcome) || ["sending", "refused"].includes(outcome?.status)) {
    return (
      <>
        <Row>
          <OptionSummary option={outcome.option} today={today} isStored />
        </Row>
        {outcome.status === "refused" ? <Refused outcome={outcome} /> : <Outcome {...props} />}
      </>
    );
  }
  if (GROUPS[item.group].isSure) return <SureItem {...props} />;
  if (outcome?.status !== "leftOut") return <OpenQuestion {...props} />;
  return (
    <Row>
      <Text variant="meta" style={styles.grow}>
        Non cambia niente.
      </Text>
      <Button
        compact
        variant="plain"
        label="Riesamina"
        onPress={() => onLeaveOut(item.id, false)}
      />
    </Row>
  );
}

function Refused({ outcome: { message, option } }) {
  const navigation = useNavigation();
  const open = () => navigation.navigate("MatchDesk", { matchId: option.match.id });
  return (
    <>
      <Notice tone="error">{`Non salvato. ${message}`}</Notice>
      {option.match && (
        <Button compact variant="secondary" label="Apri la partita" onPress={open} />
      )}
    </>
  );
}

/** What some lines would change, under the lines themselves. A weekend has hundreds. */
export const ItemCard = memo(function ItemCard(props) {
  const { group, lines } = props.item;
  return (
    <Card style={[styles.card, { borderTopColor: GROUPS[group].color }]}>
      <Text variant="meta" numberOfLines={MAX_SOURCE_LINES} style={styles.source}>
        {lines.join("\n")}
      </Text>
      <Body {...props} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.small, paddingVertical: space.medium },
  source: { paddingLeft: space.small, borderLeftWidth: 2, borderLeftColor: colors.edge },
  choice: { flexDirection: "row", alignItems: "center", gap: space.medium },
  outcome: { minHeight: sizes.target },
  grow: { flex: 1 },
});
