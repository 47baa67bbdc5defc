import { placeOf } from "../../../functions/domain/teams/ground.js";
import { Row } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { formatKickoff } from "../../football/matches/labels.js";
import { Scoreboard } from "../../football/matches/Scoreboard.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useToday } from "../../hooks/useNow.js";
import { KeepForPitch } from "../coveredMatch/KeepForPitch.js";
import { OutboxProblems } from "../coveredMatch/OutboxProblems.js";
import { OutboxStatus } from "../outbox/OutboxStatus.js";
import { useUnsentEntries } from "../outbox/useOutbox.js";
import { MatchProposals } from "../proposals/MatchProposals.js";
import { CoverageMenu } from "./CoverageMenu.js";
import { FixtureMenu } from "./FixtureMenu.js";
import { ContentMenu, HistoryMenu, PitchMenu } from "./WorkMenus.js";

/** All that an editor can do with a match, by the parts of it that they own. */
export function MatchDesk({ match }) {
  const today = useToday();
  const { userId } = useAccount();
  const isOwner = match.ownerId === userId;
  const hasUnsent = useUnsentEntries(match.id).length > 0;
  return (
    <>
      <OutboxProblems matchId={match.id} canRepair={isOwner} />
      <Scoreboard match={match} compact>
        <Text variant="meta" align="center">
          {[formatKickoff(match, today), placeOf(match)?.name].filter(Boolean).join(" · ")}
        </Text>
      </Scoreboard>
      {hasUnsent && (
        <Row>
          <OutboxStatus matchId={match.id} />
        </Row>
      )}
      <MatchProposals matchId={match.id} statuses={["pending"]} />
      {isOwner && <KeepForPitch match={match} />}
      {isOwner && <PitchMenu match={match} />}
      <ContentMenu match={match} editorId={userId} />
      <CoverageMenu match={match} editorId={userId} />
      <FixtureMenu match={match} editorId={userId} />
      {(isOwner || match.competitionOwnerId === userId) && <HistoryMenu match={match} />}
      <MatchProposals matchId={match.id} statuses={["accepted", "declined"]} />
    </>
  );
}
