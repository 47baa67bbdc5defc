import { StyleSheet } from "react-native";
import { verdictNoteOf } from "../../../functions/domain/match/resultLabels.js";
import { isShootOutOver, isTurnOf, kicksOn } from "../../../functions/domain/match/shootOut.js";
import { otherSide, SIDES, teamOn } from "../../../functions/domain/match/sides.js";
import { Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { sizes, space } from "../../theme/tokens.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";
import { KickKey } from "./PadKeys.js";
import { useCommandKey } from "./useCommandKey.js";
import { UndoKey, WhistleKey } from "./WhistleKeys.js";

function promptOf(match) {
  const { kicks } = match.shootOut;
  if (kicks.length === 0) return "1° rigore: chi comincia?";
  if (isShootOutOver(kicks))
    return verdictNoteOf({ ...match, status: "finished" }) ?? "Rigori finiti";

  const side = otherSide(kicks.at(-1).side);
  return `${kicksOn(side, kicks).length + 1}° rigore di ${teamOn(match, side).shortName}`;
}

function SideKeys({ side }) {
  const { match } = useCoveredMatch();
  const key = useCommandKey();
  const { kicks } = match.shootOut;
  const number = kicksOn(side, kicks).length + 1;
  return (
    <Stack grow gap={space.small}>
      {[false, true].map((isScored) => (
        <KickKey
          key={String(isScored)}
          team={teamOn(match, side)}
          isScored={isScored}
          disabled={!isTurnOf(side, kicks)}
          onPress={() => key.mutate({ command: { type: "addKick", side, number, isScored } })}
        />
      ))}
    </Stack>
  );
}

/** Each side keeps its keys in place, and only those of the side that kicks next answer. */
export function ShootOutPad() {
  const { match } = useCoveredMatch();
  return (
    <>
      <Text variant="cardTitle" aria-live="polite" align="center">
        {promptOf(match)}
      </Text>
      <Row>
        {SIDES.map((side) => (
          <SideKeys key={side} side={side} />
        ))}
      </Row>
      <Row style={styles.lastRow}>
        <UndoKey />
        {isShootOutOver(match.shootOut.kicks) && <WhistleKey />}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  lastRow: { minHeight: sizes.button },
});
