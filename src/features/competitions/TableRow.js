import { useNavigation } from "@react-navigation/native";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Icon } from "../../components/Icon.js";
import { Row } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { useTextScale } from "../../components/useTextScale.js";
import { FormChips, OUTCOMES, spokenFormOf } from "../../football/results/FormChips.js";
import { Crest } from "../../football/teams/Crest.js";
import { colors, radius, space, tint } from "../../theme/tokens.js";
import { countOf, formatSigned, UNKNOWN } from "../../utils/numbers.js";

const MIN_FULL_TABLE_WIDTH = 350;

function Points({ row }) {
  return (
    <Text variant="smallFigure" color={colors.cyan}>
      {row.points}
    </Text>
  );
}

function Count({ row, field }) {
  return (
    <Text variant="cell" color={colors.secondary}>
      {row[field]}
    </Text>
  );
}

function Goals({ row: { gf, ga } }) {
  return (
    <>
      <Text variant="cell">{formatSigned(gf - ga)}</Text>
      <Text variant="tab" color={colors.secondary} numberOfLines={1}>{`${gf}:${ga}`}</Text>
    </>
  );
}

function Form({ row }) {
  return <FormChips form={row.form} />;
}

function Move({ row: { placesGained } }) {
  if (placesGained === 0) return null;
  const [icon, color] = placesGained > 0 ? ["caret-up", colors.green] : ["caret-down", colors.red];
  return (
    <Row gap={0}>
      <Icon name={icon} color={color} size={12} />
      <Text variant="pill" color={color}>
        {Math.abs(placesGained)}
      </Text>
    </Row>
  );
}

function LiveScore({ row: { liveResult } }) {
  if (!liveResult) return null;
  const { color } = OUTCOMES[liveResult.outcome];
  return (
    <View style={[styles.liveScore, { backgroundColor: tint(color, 0.14) }]}>
      <Text variant="pill" color={color}>{`${liveResult.gf}–${liveResult.ga}`}</Text>
    </View>
  );
}

const MOVE = { title: "", width: 28, Cell: Move };
const LIVE_SCORE = { title: "Ora", width: 46, Cell: LiveScore };
const POINTS = { title: "Pt", width: 34, Cell: Points };
const PLAYED = { title: "G", width: 24, Cell: Count, field: "played" };
const OUTCOME_COUNTS = [
  { title: "V", width: 22, Cell: Count, field: "won" },
  { title: "N", width: 22, Cell: Count, field: "drawn" },
  { title: "P", width: 22, Cell: Count, field: "lost" },
];
const GOALS = { title: "Reti", width: 40, Cell: Goals };
const FORM = { title: "Ultime 5", width: 130, Cell: Form };

/** The columns after the team in a `view` of the table. With large text, some give way to its name. */
export function useTableColumns(view) {
  const { width } = useWindowDimensions();
  const textScale = useTextScale();
  const scaled = (column) => ({ ...column, width: column.width * textScale });
  const hasRoom = width / textScale >= MIN_FULL_TABLE_WIDTH;
  if (view === "form") return hasRoom ? [scaled(POINTS), FORM] : [FORM];
  if (view === "live") {
    const totals = hasRoom ? [PLAYED, GOALS] : [];
    return [MOVE, LIVE_SCORE, POINTS, ...totals].map(scaled);
  }

  const outcomes = hasRoom ? OUTCOME_COUNTS : [];
  return [POINTS, PLAYED, ...outcomes, GOALS].map(scaled);
}

function spokenLiveOf({ liveResult, placesGained }) {
  const places = countOf(Math.abs(placesGained), "posizione", "posizioni");
  return [
    liveResult && `in campo, ${liveResult.gf} a ${liveResult.ga}`,
    placesGained > 0 && `guadagna ${places}`,
    placesGained < 0 && `perde ${places}`,
  ];
}

function spokenRowOf(row, team, zone) {
  if (row.position === null) return `${team.name}, esclusa dalla classifica`;
  const figures = [
    `${row.position}° ${team.name}`,
    countOf(row.points, "punto", "punti"),
    ...("placesGained" in row ? spokenLiveOf(row) : []),
    `giocate ${row.played}, vinte ${row.won}, pareggiate ${row.drawn}, perse ${row.lost}`,
    `gol fatti ${row.gf}, subiti ${row.ga}`,
    zone && `zona ${zone.label}`,
  ];
  return `${figures.filter(Boolean).join(", ")}. ${spokenFormOf(row.form)}`;
}

/** A table that stands among others has a `name`. */
export function TableHeadings({ name, columns }) {
  return (
    <Row aria-hidden={!name} gap={0} style={styles.headings}>
      <Text variant={name ? "cardTitle" : "label"} style={styles.name}>
        {name ?? "Squadra"}
      </Text>
      {columns.map(({ title, width }) => (
        <Text key={title} aria-hidden variant="label" align="center" style={{ width }}>
          {title}
        </Text>
      ))}
    </Row>
  );
}

export function TableRow({ competition, row, zone, isPenalised, columns }) {
  const navigation = useNavigation();
  const team = competition.teams[row.teamId];
  const isRanked = row.position !== null;
  return (
    <Touchable
      role="link"
      label={spokenRowOf(row, team, zone)}
      onPress={() =>
        navigation.navigate("Team", { teamId: row.teamId, competitionId: competition.id })
      }
      style={styles.row}
    >
      {zone && <View style={[styles.zone, { backgroundColor: zone.color }]} />}
      <Text
        variant="keyCell"
        color={zone?.color ?? colors.secondary}
        maxFontSizeMultiplier={1.3}
        style={styles.position}
      >
        {row.position ?? UNKNOWN}
      </Text>
      <Crest team={team} size={22} />
      <Text
        variant="cell"
        color={isRanked ? colors.text : colors.secondary}
        numberOfLines={2}
        style={styles.name}
      >
        {isPenalised ? `${team.shortName}*` : team.shortName}
      </Text>
      {isRanked &&
        columns.map(({ title, width, Cell, field }) => (
          <View key={title} style={[styles.cell, { width }]}>
            <Cell row={row} field={field} />
          </View>
        ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  headings: { paddingHorizontal: 6, paddingBottom: space.small },
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 6,
    paddingVertical: space.tiny,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  zone: { position: "absolute", left: 0, top: 6, bottom: 6, width: 3, borderRadius: 2 },
  position: { width: 24, textAlign: "center" },
  name: { flex: 1, marginLeft: 6 },
  cell: { alignItems: "center" },
  liveScore: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: radius.small },
});
