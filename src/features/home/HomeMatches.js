import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button.js";
import { Row } from "../../components/Layout.js";
import { SectionLabel } from "../../components/SectionLabel.js";
import { MatchRow } from "../../football/matches/MatchRow.js";
import { space } from "../../theme/tokens.js";

const SHOWN_WHEN_FOLDED = 3;

function Heading({ title, action }) {
  return (
    <Row style={[styles.heading, action && styles.headingWithAction]}>
      <SectionLabel>{title}</SectionLabel>
      {action && <Button compact variant="plain" style={styles.action} {...action} />}
    </Row>
  );
}

export function LiveNow({ matches, mayHaveMore, showAll }) {
  const navigation = useNavigation();
  if (matches.length === 0) return null;

  const action = mayHaveMore
    ? { label: "Mostra tutte", onPress: showAll }
    : { label: "Tutte le dirette", onPress: () => navigation.navigate("Live") };
  return (
    <>
      <Heading title="In campo ora" action={action} />
      {matches.map((match) => (
        <MatchRow key={match.id} match={match} showCompetition showEvents={matches.length <= 2} />
      ))}
    </>
  );
}

export function FoldedMatches({ title, matches }) {
  const [areAllShown, setAreAllShown] = useState(false);
  if (matches.length === 0) return null;

  const shown = areAllShown ? matches : matches.slice(0, SHOWN_WHEN_FOLDED);
  const action = matches.length > SHOWN_WHEN_FOLDED && {
    label: areAllShown ? "Mostra meno" : `Mostra tutte (${matches.length})`,
    onPress: () => setAreAllShown(!areAllShown),
  };
  return (
    <>
      <Heading title={title} action={action} />
      {shown.map((match) => (
        <MatchRow key={match.id} match={match} showCompetition showDay showPlace />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: "space-between" },
  // The button is taller than the label, and uses the gaps above and below it.
  headingWithAction: { marginVertical: -space.medium },
  action: { marginTop: space.small, paddingHorizontal: 0 },
});
