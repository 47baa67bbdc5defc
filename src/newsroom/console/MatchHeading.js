import { StyleSheet } from "react-native";
import { takesShootOut } from "../../../functions/domain/match/deciders.js";
import { Row } from "../../components/Layout.js";
import { Notice } from "../../components/Notice.js";
import { Scoreboard } from "../../football/matches/Scoreboard.js";
import { sizes, space } from "../../theme/tokens.js";
import { OutboxProblems } from "../coveredMatch/OutboxProblems.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";
import { OutboxStatus } from "../outbox/OutboxStatus.js";
import { MatchProposals } from "../proposals/MatchProposals.js";
import { ClockButton } from "./ClockButton.js";
import { DoubledEventQuestion } from "./DoubledEventQuestion.js";

/** The score as the reporter has it, and how much of it has reached the server. */
export function MatchHeading() {
  const { match, record } = useCoveredMatch();
  const [doubledEvent] = record.doubledEvents;
  return (
    <>
      <OutboxProblems matchId={match.id} />
      {doubledEvent && <DoubledEventQuestion key={doubledEvent.id} event={doubledEvent} />}
      <Scoreboard compact match={match} />
      <Row style={styles.status}>
        <OutboxStatus matchId={match.id} />
        {match.status === "live" && !match.shootOut && <ClockButton />}
      </Row>
      {match.shootOut && !takesShootOut(match) && (
        <Notice tone="warning">
          Con questi gol la sfida è già decisa, e i rigori non contano. Controlla il risultato.
        </Notice>
      )}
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
