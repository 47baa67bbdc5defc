import { StyleSheet, View } from "react-native";
import { Icon } from "../../components/Icon.js";
import { Row, Stack } from "../../components/Layout.js";
import { Touchable } from "../../components/Touchable.js";
import { colors, radius, sizes, space } from "../../theme/tokens.js";
import { GroupCard } from "./GroupCard.js";
import { TieCard } from "./TieCard.js";

const KNOB = 26;

/** A group, or ties joined by a line whose knob leads to the tie that their winners play next. */
export function Branch({ branch, competition, highlightedId, onFollow }) {
  const { page, contests, next } = branch;
  if (!page.round) {
    return <GroupCard group={contests[0]} stage={page.stage} competition={competition} />;
  }

  return (
    <Row gap={0} style={[styles.branch, next && styles.withLine]}>
      <Stack grow gap={space.small}>
        {contests.map((tie) => (
          <TieCard
            key={tie.id}
            tie={tie}
            round={page.round}
            teams={competition.teams}
            isHighlighted={tie.id === highlightedId}
          />
        ))}
      </Stack>
      {next && (
        <Touchable
          label={`Vai a ${next.tie.name}`}
          onPress={() => onFollow(next)}
          style={styles.link}
        >
          <View style={contests.length > 1 ? styles.fork : styles.line} />
          <View style={styles.knob}>
            <Icon name="chevron-forward" size={16} />
          </View>
        </Touchable>
      )}
    </Row>
  );
}

const lineToKnob = { position: "absolute", left: 0, width: sizes.target / 2 };

const styles = StyleSheet.create({
  branch: { alignItems: "stretch" },
  withLine: { marginRight: -space.small, marginBottom: space.small },
  link: { alignItems: "center" },
  line: { ...lineToKnob, top: "50%", height: 1, backgroundColor: colors.edge },
  fork: {
    ...lineToKnob,
    top: "25%",
    bottom: "25%",
    borderWidth: 1,
    borderLeftWidth: 0,
    borderColor: colors.edge,
    borderTopRightRadius: radius.control,
    borderBottomRightRadius: radius.control,
  },
  knob: {
    width: KNOB,
    height: KNOB,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: KNOB / 2,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
});
