import { StyleSheet } from "react-native";
import { Row } from "../../components/Layout.js";
import { Scoreboard } from "../../football/matches/Scoreboard.js";
import { sizes, space } from "../../theme/tokens.js";
import { OutboxProblems } from "../coveredMatch/OutboxProblems.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";
import { OutboxStatus } from "../outbox/OutboxStatus.js";
import { MatchProposals } from "../proposals/MatchProposals.js";
import { ClockButton } from "./ClockButton.js";
import { DoubledGoalQuestion } from "./DoubledGoalQuestion.js";

/** The score as the reporter has it, and how much of it has reached the server. */
export function MatchHeading() {
  const { match, record } = useCoveredMatch();
  const [doubledGoal] = record.doubledGoals;
  return (
    <>
      <OutboxProblems matchId={match.id} />
      {doubledGoal && <DoubledGoalQuestion key={doubledGoal.id} goal={doubledGoal} />}
      <Scoreboard compact match={match} />
      <Row style={styles.status}>
        <OutboxStatus matchId={match.id} />
        {match.status === "live" && <ClockButton />}
      </Row>
      <MatchProposals matchId={match.id} statuses={["pending"]} />
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    justifyContent: "space-between",
    minHeight: sizes.target,
    marginVertical: -space.small,
    marginRight: -space.medium,
  },
});
