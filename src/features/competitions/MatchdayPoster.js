import { StyleSheet, View } from "react-native";
import { decidersOf } from "../../../functions/domain/match/deciders.js";
import { formatDeciders } from "../../../functions/domain/match/resultLabels.js";
import { isLive } from "../../../functions/domain/match/status.js";
import { Row } from "../../components/Layout.js";
import {
  CUT_NOTE_HEIGHT,
  CutNote,
  Poster,
  PosterPanel,
  PosterText,
} from "../../components/sharing/Poster.js";
import { isLoser } from "../../football/matches/isLoser.js";
import { formatRound, scoreLabelOf } from "../../football/matches/labels.js";
import { useStatusLabel } from "../../football/matches/useStatusLabel.js";
import { Crest } from "../../football/teams/Crest.js";
import { colors, fonts, tint } from "../../theme/tokens.js";
import { formatBriefDay } from "../../utils/dates.js";

const MAX_MATCHES = 11;
const MAX_ROW_HEIGHT = 56;

/** What stands under a score or a time. A plain final result needs nothing. */
function noteOf(match, statusLabel) {
  if (match.awarded?.bothLose) return "Persa da entrambe";
  if (match.status === "finished" && !match.awarded) return formatDeciders(decidersOf(match));
  return statusLabel ?? formatBriefDay(match.day);
}

function Outcome({ match, height }) {
  const statusLabel = useStatusLabel(match);
  const figure = scoreLabelOf(match) ?? (statusLabel ? null : match.time);
  const note = noteOf(match, statusLabel);
  const size = Math.min(24, note ? (height - 10) / 1.25 : height * 0.65);
  return (
    <View style={styles.outcome}>
      {figure && (
        <PosterText size={size} font={fonts.figure}>
          {figure}
        </PosterText>
      )}
      {note && (
        <PosterText
          size={7.5}
          color={isLive(match) ? colors.red : colors.cyan}
          align="center"
          numberOfLines={2}
        >
          {note}
        </PosterText>
      )}
    </View>
  );
}

function Name({ team, hasLost, size, align }) {
  const color = hasLost ? colors.secondary : colors.text;
  return (
    <PosterText size={size} color={color} align={align} numberOfLines={2} style={styles.name}>
      {team.shortName}
    </PosterText>
  );
}

export function MatchdayPoster({ matches, format }) {
  const { name, season } = matches[0].competition;
  const shown = matches.slice(0, MAX_MATCHES);
  const height = Math.min(MAX_ROW_HEIGHT, (format.room - CUT_NOTE_HEIGHT) / shown.length);
  const crestSize = Math.min(26, height - 6);
  const nameSize = Math.min(11, height / 3);
  return (
    <Poster format={format} kicker={`${name} · ${season}`} title={formatRound(matches[0])}>
      <PosterPanel>
        {shown.map((match, index) => (
          <Row key={match.id} gap={6} style={[styles.line, index > 0 && styles.ruled, { height }]}>
            <Name
              size={nameSize}
              team={match.homeTeam}
              hasLost={isLoser("home", match)}
              align="right"
            />
            <Crest team={match.homeTeam} size={crestSize} />
            <Outcome match={match} height={height} />
            <Crest team={match.awayTeam} size={crestSize} />
            <Name size={nameSize} team={match.awayTeam} hasLost={isLoser("away", match)} />
          </Row>
        ))}
      </PosterPanel>
      <CutNote shown={shown.length} total={matches.length} noun="partite" />
    </Poster>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: 6 },
  ruled: { borderTopWidth: 1, borderTopColor: colors.hairline },
  name: { flex: 1 },
  outcome: {
    width: 62,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: tint(colors.cyan, 0.1),
  },
});
