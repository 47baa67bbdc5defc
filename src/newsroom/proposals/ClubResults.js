import { useMutation } from "@tanstack/react-query";
import {
  formatFullScore,
  haveSameFullScore,
} from "../../../functions/domain/match/resultLabels.js";
import { teamOn } from "../../../functions/domain/match/sides.js";
import {
  hasOtherTeams,
  isFromClub,
  resultOf,
} from "../../../functions/domain/proposals/clubResults.js";
import { Button } from "../../components/Button.js";
import { ErrorNotice, Notice } from "../../components/Notice.js";
import { useToast } from "../../components/Toast.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useLiveQuery } from "../../hooks/useFirestore.js";
import { useCall } from "../../hooks/useServer.js";
import { countOf } from "../../utils/numbers.js";
import { matchProposalsSource } from "./queries.js";

/** "Franco Neri (Aurora)" */
export function correspondentNameOf({ club }, match) {
  if (hasOtherTeams(match, club.teamIds)) return club.senderName;
  const teamNames = club.sides.map((side) => teamOn(match, side).shortName);
  return `${club.senderName} (${teamNames.join(" e ")})`;
}

/** What other correspondents say of the match of a club's proposal. */
export function OtherClubResults({ proposal, match }) {
  const { userId } = useAccount();
  const { data: proposals = [] } = useLiveQuery(matchProposalsSource(userId, match.id));

  return proposals
    .filter((other) => isFromClub(other) && other.id !== proposal.id && other.status !== "declined")
    .map((other) => {
      const agrees = haveSameFullScore(resultOf(other), resultOf(proposal));
      const verdict = agrees ? "conferma" : `dice invece ${formatFullScore(resultOf(other))}`;
      return (
        <Notice key={other.id} tone={agrees ? "success" : "warning"}>
          {`${correspondentNameOf(other, match)} ${verdict}.`}
        </Notice>
      );
    });
}

function describeOutcome({ accepted, left }) {
  const done = `${countOf(accepted, "risultato accettato", "risultati accettati")}.`;
  return left > 0
    ? `${done} ${countOf(left, "partita resta", "partite restano")} da decidere.`
    : done;
}

/** One key for all the listed results of clubs. The server leaves out any that is in doubt. */
export function AcceptClubResults({ pending }) {
  const call = useCall();
  const toast = useToast();
  const results = pending.filter(
    (proposal) => isFromClub(proposal) && proposal.newPlayers.length === 0,
  );
  const accepting = useMutation({
    mutationFn: () =>
      call("correspondents.acceptUndisputed", {
        matchIds: results.map(({ matchId }) => matchId),
        seenCommandIds: results.map((proposal) => resultOf(proposal).id),
      }),
    onSuccess: (outcome) => toast(describeOutcome(outcome), outcome.left > 0 ? "info" : "success"),
  });
  if (results.length < 2) return null;

  return (
    <>
      <Button
        icon="checkmark-done"
        label="Accetta quelli senza dubbi"
        busy={accepting.isPending}
        onPress={() => accepting.mutate()}
      />
      <ErrorNotice error={accepting.error} />
    </>
  );
}
