import { StyleSheet, View } from "react-native";
import { Row } from "../../components/Layout.js";
import {
  CUT_NOTE_HEIGHT,
  CutNote,
  Poster,
  PosterPanel,
  PosterText,
} from "../../components/sharing/Poster.js";
import { Crest } from "../../football/teams/Crest.js";
import { colors, fonts, space, tint } from "../../theme/tokens.js";
import { formatSigned } from "../../utils/numbers.js";
import { zoneAt } from "./tableNotes.js";

const MAX_ROWS = 22;
const MAX_ROW_HEIGHT = 40;
const HEADINGS_HEIGHT = 16;

const COLUMNS = [
  { title: "G", valueOf: (row) => row.played },
  { title: "V", valueOf: (row) => row.won },
  { title: "N", valueOf: (row) => row.drawn },
  { title: "P", valueOf: (row) => row.lost },
  { title: "DR", valueOf: (row) => formatSigned(row.gf - row.ga) },
];

function Cell(props) {
  return <PosterText color={colors.secondary} align="center" style={styles.cell} {...props} />;
}

function TeamLine({ row, competition: { teams, zones, penalties }, height }) {
  const team = teams[row.teamId];
  const zone = zoneAt(zones, row.position);
  const size = Math.min(13, height * 0.62);
  const penalty = penalties
    .filter(({ teamId }) => teamId === row.teamId)
    .reduce((sum, { points }) => sum + points, 0);

  return (
    <Row gap={0} style={[styles.line, { height }, row.position % 2 === 1 && styles.striped]}>
      {zone && <View style={[styles.zone, { backgroundColor: zone.color }]} />}
      <Cell size={size + 2} font={fonts.figure} color={zone?.color ?? colors.secondary}>
        {row.position}
      </Cell>
      <Crest team={team} size={Math.min(26, height - 3)} />
      <PosterText size={size} style={styles.name}>
        {penalty > 0 ? `${team.shortName} (−${penalty})` : team.shortName}
      </PosterText>
      <Cell size={size * 1.28} font={fonts.figure} color={colors.cyan}>
        {row.points}
      </Cell>
      {COLUMNS.map(({ title, valueOf }) => (
        <Cell key={title} size={size} font={fonts.figure}>
          {valueOf(row)}
        </Cell>
      ))}
    </Row>
  );
}

export function TablePoster({ competition, rows, title, format }) {
  const ranked = rows.filter(({ position }) => position !== null);
  const shown = ranked.slice(0, MAX_ROWS);
  const room = format.room - HEADINGS_HEIGHT - CUT_NOTE_HEIGHT;
  const height = Math.min(MAX_ROW_HEIGHT, room / shown.length);
  return (
    <Poster format={format} kicker={`${competition.name} · ${competition.season}`} title={title}>
      <PosterPanel>
        <Row gap={0} style={[styles.line, styles.headings]}>
          {["PT", ...COLUMNS.map((column) => column.title)].map((heading) => (
            <Cell key={heading} size={7.5}>
              {heading}
            </Cell>
          ))}
        </Row>
        {shown.map((row) => (
          <TeamLine key={row.teamId} row={row} competition={competition} height={height} />
        ))}
      </PosterPanel>
      <CutNote shown={shown.length} total={ranked.length} noun="squadre" />
    </Poster>
  );
}

const styles = StyleSheet.create({
  headings: { height: HEADINGS_HEIGHT, justifyContent: "flex-end" },
  line: { paddingHorizontal: space.tiny },
  striped: { backgroundColor: tint(colors.cyan, 0.06) },
  zone: { position: "absolute", left: 0, top: 0, bottom: 0, width: 3 },
  name: { flex: 1, marginLeft: 6 },
  cell: { width: 24 },
});
