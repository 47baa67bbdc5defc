import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { SIDES, teamIdOn, teamOn } from "../../../functions/domain/match/sides.js";
import { Button } from "../../components/Button.js";
import { Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { EVENT_LABELS } from "../../football/matches/labels.js";
import { newId } from "../../lib/newId.js";
import { sizes, space } from "../../theme/tokens.js";
import { intervalShotQuestionOf } from "../coveredMatch/unlikely.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";
import { momentOfTap } from "./moments.js";
import { NamingSheet } from "./NamingSheet.js";
import { TeamKey, TypeKey, WriteKey } from "./PadKeys.js";
import { SubstitutionSheet } from "./SubstitutionSheet.js";
import { useCommandKey } from "./useCommandKey.js";
import { UndoKey, WhistleKey } from "./WhistleKeys.js";

const TYPE_ROWS = [
  ["penaltyGoal", "penaltyMiss", "ownGoal"],
  ["yellow", "red", "substitution"],
];
const TALL_SCREEN = 740;
const TALL_KEY = 64;

function eventTappedNow(match, type, side) {
  return {
    id: newId(),
    type,
    teamId: teamIdOn(match, side),
    ...momentOfTap(type, match, Date.now()),
  };
}

function TeamQuestion({ type, minHeight, onCancel }) {
  return (
    <Stack gap={0} style={[styles.question, { minHeight }]}>
      <Text variant="heading" role="alert" align="center">
        {EVENT_LABELS[type]}
      </Text>
      <Text align="center">
        {type === "ownGoal" ? "Chi ha segnato nella propria porta?" : "Di quale squadra?"}
      </Text>
      <Button compact variant="plain" icon="close" label="Torna ai tasti" onPress={onCancel} />
    </Stack>
  );
}

/** The two big keys score a goal, unless another kind of event was chosen just before. */
export function EventPad() {
  const { match } = useCoveredMatch();
  const navigation = useNavigation();
  const key = useCommandKey();
  const [type, setType] = useState("goal");
  const [tapped, setTapped] = useState(null);
  const keyHeight = useWindowDimensions().height >= TALL_SCREEN ? TALL_KEY : sizes.button;
  const TappedSheet = tapped?.type === "substitution" ? SubstitutionSheet : NamingSheet;

  function tapTeam(side) {
    // A slow phone leaves the keys uncovered for a moment before it raises the sheet.
    if (tapped) return;

    const event = eventTappedNow(match, type, side);
    setType("goal");
    const command = { id: event.id, type: "addEvent", event };
    const question = intervalShotQuestionOf(match, command);
    // A substitution is recorded only once both its players are known.
    if (type === "substitution") setTapped(event);
    else key.mutate({ command, question, onDone: (added) => setTapped(added.event) });
  }

  return (
    <>
      {type === "goal" ? (
        TYPE_ROWS.map((types) => (
          <Row key={types[0]} style={{ minHeight: keyHeight }}>
            {types.map((keyType) => (
              <TypeKey key={keyType} type={keyType} onPress={() => setType(keyType)} />
            ))}
          </Row>
        ))
      ) : (
        <TeamQuestion
          type={type}
          minHeight={2 * keyHeight + space.small}
          onCancel={() => setType("goal")}
        />
      )}
      <Row style={{ minHeight: 1.5 * keyHeight }}>
        {SIDES.map((side) => (
          <TeamKey
            key={side}
            type={type}
            team={teamOn(match, side)}
            onPress={() => tapTeam(side)}
          />
        ))}
      </Row>
      <Row style={styles.lastRow}>
        <UndoKey />
        <WriteKey onPress={() => navigation.navigate("UpdateForm", { matchId: match.id })} />
        <WhistleKey />
      </Row>
      {tapped && <TappedSheet key={tapped.id} event={tapped} onClose={() => setTapped(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  question: { justifyContent: "flex-end" },
  lastRow: { minHeight: sizes.button },
});
