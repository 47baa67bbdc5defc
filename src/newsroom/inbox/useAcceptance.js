import { useMutation } from "@tanstack/react-query";
import { useCallback, useState } from "react";
import { chunksOf } from "../../../functions/domain/chunks.js";
import { groupBy } from "../../../functions/domain/groupBy.js";
import { MAX_DECISIONS } from "../../../functions/domain/notices/limits.js";
import { MINUTE } from "../../../functions/domain/time.js";
import { useToast } from "../../components/Toast.js";
import { useCall } from "../../hooks/useServer.js";
import { messageOf } from "../../lib/errors.js";
import { newId } from "../../lib/newId.js";

export function isStored(outcome) {
  return ["saved", "proposed"].includes(outcome?.status);
}

function decisionOf({ option: { match, fact, verdict, spelling }, takesBack = false }) {
  const { id: matchId, homeTeamId, awayTeamId } = match;
  const replaces = verdict === "different" ? match.standing : null;
  return { matchId, homeTeamId, awayTeamId, fact, replaces, takesBack, spelling };
}

// A girone's matches travel together, so that its table is worked out once.
function byCompetition(choices) {
  return [...groupBy(choices, ({ option }) => option.match.competitionName).values()].flat();
}

/**
 * All that an editor accepts of one reading. A choice is `{ itemId, option, takesBack }`, and
 * `outcomes` has by item what became of it: its `status` is the server's, "sending" or "leftOut".
 */
export function useAcceptance() {
  const call = useCall();
  const toast = useToast();
  const [id] = useState(newId);
  const [outcomes, setOutcomes] = useState({});

  const note = useCallback((choices, outcomeOf) => {
    const noted = choices.map((choice, index) => [
      choice.itemId,
      { ...choice, ...outcomeOf(index) },
    ]);
    setOutcomes((earlier) => ({ ...earlier, ...Object.fromEntries(noted) }));
  }, []);

  async function send(choices) {
    const chunks = chunksOf(byCompetition(choices), MAX_DECISIONS);
    try {
      while (chunks.length > 0) {
        const input = { id, decisions: chunks[0].map(decisionOf) };
        const reply = await call("inbox.accept", input, { timeout: 2 * MINUTE });
        note(chunks.shift(), (index) => reply.outcomes[index]);
      }
    } finally {
      note(chunks.flat(), () => ({ status: null }));
    }
  }

  async function takeBack(outcome) {
    const { keptTitles } = await call("inbox.undo", { id, matchId: outcome.option.match.id });
    if (keptTitles.length > 0)
      toast("La partita è cambiata nel frattempo: resta com'è.", "warning");
    else note([outcome], () => ({ status: outcome.isSure ? "leftOut" : null }));
  }

  // Taps come faster than replies. The scope sends them one after the other.
  const accepting = useMutation({
    scope: { id },
    onMutate: (choices) => note(choices, () => ({ status: "sending" })),
    mutationFn: send,
  });
  const undoing = useMutation({
    scope: { id },
    mutationFn: takeBack,
    onError: (error) => toast(messageOf(error), "error"),
  });
  const setLeftOut = useCallback(
    (itemId, isLeftOut) => note([{ itemId }], () => ({ status: isLeftOut ? "leftOut" : null })),
    [note],
  );

  return {
    id,
    outcomes,
    error: accepting.error,
    accept: accepting.mutate,
    undoOne: undoing.mutate,
    setLeftOut,
  };
}
