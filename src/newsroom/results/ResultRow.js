import { StyleSheet, View } from "react-native";
import { allowsExtraTime } from "../../../functions/domain/match/deciders.js";
import { SIDES, teamOn } from "../../../functions/domain/match/sides.js";
import { IconButton } from "../../components/Button.js";
import { Chip } from "../../components/Chips.js";
import { Input } from "../../components/Input.js";
import { Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { matchTitleOf } from "../../football/matches/labels.js";
import { TieNotes } from "../../football/matches/TieNotes.js";
import { colors, fonts, sizes, space, typography } from "../../theme/tokens.js";
import { faultOf } from "./entries.js";
import { asksForShootOut, hasScore, matchOfRow, SHOOT_OUT_FIELDS } from "./tieEntries.js";

const BOX_WIDTH = 48;
const GAP = space.tiny;

export function ColumnHeadings() {
  return (
    <Row gap={GAP} aria-hidden style={styles.headings}>
      {["Casa", "Ospiti"].map((heading) => (
        <Text
          key={heading}
          variant="meta"
          align="center"
          allowFontScaling={false}
          style={styles.column}
        >
          {heading}
        </Text>
      ))}
      <View style={styles.scorers} />
    </Row>
  );
}

// Two digits are rare, and often a second tap by mistake: their colour says to look again.
function ScoreBox({ editable, value, ...input }) {
  return (
    <Input
      inputMode="numeric"
      maxLength={2}
      editable={editable}
      value={value}
      style={[
        styles.column,
        styles.box,
        value.length > 1 && styles.large,
        !editable && styles.closed,
      ]}
      {...input}
    />
  );
}

function ShootOutBoxes({ row, boxPropsOf }) {
  return (
    <Row gap={GAP}>
      <Stack grow>
        <Text variant="label" color={colors.cyan}>
          Rigori
        </Text>
      </Stack>
      {SIDES.map((side) => (
        <ScoreBox
          key={side}
          label={`Rigori ${teamOn(row.match, side).name}`}
          editable={row.isOpen}
          invalid={Boolean(row.error)}
          {...boxPropsOf(row, SHOOT_OUT_FIELDS[side])}
        />
      ))}
      <View style={styles.scorers} />
    </Row>
  );
}

/** What a leg adds to its score, and where that leaves its tie. */
function TieFields({ row, boxPropsOf, onChange }) {
  if (!hasScore(row.entry) || row.match.awarded) return <TieNotes match={row.match} />;

  const saved = matchOfRow(row);
  return (
    <>
      {asksForShootOut(row) && <ShootOutBoxes row={row} boxPropsOf={boxPropsOf} />}
      {allowsExtraTime(row.match) && (
        <Row>
          <Chip
            role="checkbox"
            label="Supplementari"
            aria-label={`Supplementari in ${matchTitleOf(row.match)}`}
            aria-checked={saved.extraTime}
            icon={saved.extraTime ? "checkbox" : "square-outline"}
            selected={saved.extraTime}
            disabled={!row.isOpen}
            onPress={() => onChange({ ...row.entry, extraTime: !saved.extraTime })}
          />
        </Row>
      )}
      <TieNotes match={saved} />
    </>
  );
}

/** `children` are the notes under the row. */
export function ResultRow({ row, boxPropsOf, onChange, onScorers, children }) {
  const { match, entry, error, isOpen, isOvertaken } = row;
  const takesScorers = isOpen && faultOf(entry) === null;

  return (
    <Stack gap={space.tiny} style={styles.row}>
      <Row gap={GAP}>
        <Stack grow gap={2}>
          {SIDES.map((side) => (
            <Text key={side} variant={side === "home" ? "strong" : "body"}>
              {teamOn(match, side).shortName}
            </Text>
          ))}
        </Stack>
        {SIDES.map((side) => (
          <ScoreBox
            key={side}
            label={`Gol ${teamOn(match, side).name}`}
            editable={isOpen}
            invalid={Boolean(error) || isOvertaken}
            {...boxPropsOf(row, side)}
          />
        ))}
        <IconButton
          icon={entry.scorers ? "football" : "football-outline"}
          label={`Marcatori di ${matchTitleOf(match)}`}
          color={takesScorers ? colors.cyan : colors.secondary}
          disabled={!takesScorers}
          onPress={onScorers}
          style={styles.scorers}
        />
      </Row>
      {match.tie && <TieFields row={row} boxPropsOf={boxPropsOf} onChange={onChange} />}
      {error ? (
        <Text variant="meta" role="alert" color={colors.red}>
          {error}
        </Text>
      ) : null}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  headings: { justifyContent: "flex-end", paddingVertical: space.small },
  row: { paddingVertical: space.small },
  column: { width: BOX_WIDTH },
  box: {
    paddingHorizontal: 0,
    paddingVertical: 0,
    textAlign: "center",
    fontFamily: fonts.figure,
    fontSize: typography.figure.fontSize,
  },
  large: { color: colors.amber },
  closed: { color: colors.secondary, borderColor: colors.hairline, backgroundColor: colors.track },
  scorers: { width: sizes.target, marginRight: -space.medium },
});
