import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { otherSide, teamOn } from "../../../functions/domain/match/sides.js";
import { HOUR } from "../../../functions/domain/time.js";
import { Figure } from "../../components/Figure.js";
import { Row } from "../../components/Layout.js";
import { ListCard } from "../../components/ListCard.js";
import { ListRow } from "../../components/ListRow.js";
import { Text } from "../../components/Text.js";
import { formatDayAndMonth, formatResult } from "../../football/results/labels.js";
import { useServerQuery } from "../../hooks/useServer.js";
import { space } from "../../theme/tokens.js";
import { partsOfDay } from "../../utils/dates.js";

function Totals({ match: { homeTeam, awayTeam }, totals: { won, drawn, lost } }) {
  return (
    <Row style={styles.totals}>
      <Figure value={won} label={`Vittorie ${homeTeam.shortName}`} />
      <Figure value={drawn} label="Pareggi" />
      <Figure value={lost} label={`Vittorie ${awayTeam.shortName}`} />
    </Row>
  );
}

/** The `meeting` is as the home side of the coming `match` lists it. */
function MeetingRow({ match, meeting: { matchId, day, side, result, competitionName } }) {
  const navigation = useNavigation();
  const [host, guest] = [side, otherSide(side)].map((one) => teamOn(match, one).shortName);
  const score = formatResult(side, result);
  const date = `${formatDayAndMonth(day)} ${partsOfDay(day).year}`;
  const subtitle = [date, competitionName, result.isAwarded && "a tavolino"]
    .filter(Boolean)
    .join(" · ");
  return (
    <ListRow
      label={`${host} – ${guest} ${score}, ${subtitle}`}
      title={`${host} – ${guest}`}
      subtitle={subtitle}
      trailing={
        <Text aria-hidden variant="smallFigure" align="right" style={styles.score}>
          {score}
        </Text>
      }
      onPress={() => navigation.push("Match", { matchId })}
    />
  );
}

/** The two sides' earlier matches, in any season and competition. */
export function MeetingsCard({ match }) {
  const sides = { teamId: match.homeTeamId, opponentId: match.awayTeamId };
  const { data } = useServerQuery("stats.getMeetings", sides, { staleTime: HOUR });
  if (!data || data.latest.length === 0) return null;

  return (
    <ListCard title="I precedenti">
      <Totals match={match} totals={data.totals} />
      {data.latest.map((meeting) => (
        <MeetingRow key={meeting.matchId} match={match} meeting={meeting} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  totals: { alignItems: "flex-start", paddingVertical: space.medium },
  score: { maxWidth: 96 },
});
