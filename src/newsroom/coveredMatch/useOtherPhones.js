import { useEffect } from "react";
import { goalCountOf } from "../../../functions/domain/match/statedResult.js";
import { useMatch } from "../../football/matches/useMatch.js";
import { useLiveQuery } from "../../hooks/useFirestore.js";
import { matchStateIn } from "../outbox/outboxStore.js";
import { useOutboxSnapshot, useSendingStatus } from "../outbox/useOutbox.js";
import { matchRevisionSource } from "./queries.js";

/**
 * Calls `refresh` when another phone changes a kept match. Its record is locked content that no
 * phone may listen to, so a goal is noticed in the public score, and all else in the revision.
 */
export function useOtherPhones(matchId, refresh) {
  const kept = matchStateIn(useOutboxSnapshot(), matchId);
  const { data: match } = useMatch(matchId);
  const revision = useLiveQuery(matchRevisionSource(matchId)).data?.revision;
  const goalCount = match && goalCountOf(match);
  // The reply to this phone's own taps brings the record anyway.
  const isSending = useSendingStatus(matchId).state === "waiting";
  const isBehind = revision > kept.record.revision || goalCount > goalCountOf(kept.match);

  useEffect(() => {
    if (isBehind && !isSending) refresh();
  }, [isBehind, isSending, revision, goalCount, refresh]);
}
