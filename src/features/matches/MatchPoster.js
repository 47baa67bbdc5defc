import { StyleSheet, View } from "react-native";
import { groupsOf } from "../../../functions/domain/groupBy.js";
import { formatMinute } from "../../../functions/domain/match/clock.js";
import { decidersOf } from "../../../functions/domain/match/deciders.js";
import { isGoal, scoringTeamId } from "../../../functions/domain/match/events.js";
import { isToBePlayed } from "../../../functions/domain/match/resultEntry.js";
import {
  aggregateNoteOf,
  formatDeciders,
  verdictNoteOf,
} from "../../../functions/domain/match/resultLabels.js";
import { SIDES, teamIdOn, teamOn } from "../../../functions/domain/match/sides.js";
import { isLive } from "../../../functions/domain/match/status.js";
import { placeOf } from "../../../functions/domain/teams/ground.js";
import { Row, Stack } from "../../components/Layout.js";
import { Poster, PosterPanel, PosterText } from "../../components/sharing/Poster.js";
import { formatRound, scoreLabelOf, scoreNoteOf } from "../../football/matches/labels.js";
import { useMatchEvents } from "../../football/matches/useMatch.js";
import { useStatusLabel } from "../../football/matches/useStatusLabel.js";
import { Crest } from "../../football/teams/Crest.js";
import { colors, fonts, radius, space, tint } from "../../theme/tokens.js";
import { capitalize, formatLongDay } from "../../utils/dates.js";

const MAX_SCORER_LINES = { post: 4, story: 7 };
const GOAL_NOTES = { penaltyGoal: " rig.", ownGoal: " aut." };

/** "Mario Rossi 12', 70' rig.", or "Mario Rossi (4)" when the minutes are unknown or too many. */
function describeScorer(goals) {
  const [{ playerName, type }] = goals;
  if (goals.length <= 2 && goals.every(({ minute }) => minute !== null)) {
    const minutes = goals.map((goal) => formatMinute(goal) + (GOAL_NOTES[goal.type] ?? ""));
    return `${playerName} ${minutes.join(", ")}`;
  }
  const count = goals.length > 1 ? ` (${goals.length})` : "";
  return playerName + count + (type === "ownGoal" ? GOAL_NOTES.ownGoal : "");
}

function scorerLinesOf(side, { match, events }, maxLines) {
  const goals = events
    .filter((event) => isGoal(event) && event.playerId)
    .filter((goal) => scoringTeamId(goal, match) === teamIdOn(match, side))
    .sort((first, second) => first.minute - second.minute || first.addedTime - second.addedTime);
  const lines = groupsOf(goals, ({ playerId }) => playerId).map(describeScorer);
  if (lines.length <= maxLines) return lines;
  return [...lines.slice(0, maxLines - 1), `e altri ${lines.length - maxLines + 1} marcatori`];
}

function Scorers({ match, maxLines }) {
  const { data: events = [] } = useMatchEvents(match);
  const sides = SIDES.map((side) => scorerLinesOf(side, { match, events }, maxLines));
  if (match.awarded || match.homeScore === null || sides.flat().length === 0) return null;
  return (
    <Row style={[styles.sides, styles.scorers]}>
      {sides.map((lines, index) => (
        <Stack key={SIDES[index]} grow gap={2}>
          {lines.map((line, position) => (
            <PosterText key={position} size={9.5} font={fonts.regular} align="center">
              {line}
            </PosterText>
          ))}
        </Stack>
      ))}
    </Row>
  );
}

function Score({ match }) {
  const figure = (isToBePlayed(match) ? match.time : scoreLabelOf(match)) ?? "–";
  return (
    <Row gap={0} style={styles.score}>
      <Crest team={match.homeTeam} size={76} />
      <PosterText
        size={figure.length > 3 ? 50 : 76}
        font={fonts.figure}
        align="center"
        style={styles.figure}
      >
        {figure}
      </PosterText>
      <Crest team={match.awayTeam} size={76} />
    </Row>
  );
}

export function MatchPoster({ match, format }) {
  const status = [useStatusLabel(match) ?? "In programma", formatDeciders(decidersOf(match))];
  const notes = [verdictNoteOf(match), aggregateNoteOf(match), ...scoreNoteOf(match).split("\n")];
  const note = notes.filter(Boolean).join(" · ");
  const place = placeOf(match);

  return (
    <Poster format={format} kicker={match.competition.name} title={formatRound(match)}>
      <PosterPanel>
        <View style={[styles.status, isLive(match) && styles.live]}>
          <PosterText size={11} font={fonts.bold} color={colors.page} style={styles.capitals}>
            {status.filter(Boolean).join(" ")}
          </PosterText>
        </View>
        <Score match={match} />
        <Row style={styles.sides}>
          {SIDES.map((side) => (
            <PosterText
              key={side}
              size={14}
              font={fonts.bold}
              align="center"
              numberOfLines={3}
              style={styles.name}
            >
              {teamOn(match, side).name}
            </PosterText>
          ))}
        </Row>
        <Scorers match={match} maxLines={MAX_SCORER_LINES[format.value]} />
      </PosterPanel>
      <Stack gap={2} style={styles.details}>
        {note ? (
          <PosterText size={10} color={colors.cyan} align="center" numberOfLines={2}>
            {note}
          </PosterText>
        ) : null}
        <PosterText size={12}>{capitalize(formatLongDay(match.day))}</PosterText>
        {place && (
          <PosterText size={10} font={fonts.regular} color={colors.secondary}>
            {place.name}
          </PosterText>
        )}
      </Stack>
    </Poster>
  );
}

const styles = StyleSheet.create({
  status: {
    alignSelf: "center",
    paddingHorizontal: space.gutter,
    paddingVertical: space.tiny,
    borderBottomLeftRadius: radius.small,
    borderBottomRightRadius: radius.small,
    backgroundColor: colors.cyan,
  },
  live: { backgroundColor: colors.red },
  capitals: { letterSpacing: 1.2, textTransform: "uppercase" },
  score: { height: 108, paddingHorizontal: space.large },
  figure: { flex: 1, marginHorizontal: -space.small },
  sides: { alignItems: "flex-start", paddingHorizontal: space.small, paddingBottom: space.medium },
  name: { flex: 1 },
  scorers: { paddingTop: space.medium, backgroundColor: tint(colors.cyan, 0.07) },
  details: { alignItems: "center", paddingTop: space.medium },
});
