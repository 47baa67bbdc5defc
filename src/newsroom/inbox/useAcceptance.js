import { useMutation } from "@tanstack/react-query";
import { useCallback, useState } from "react";
import { useToast } from "../../components/Toast.js";
import { useCall } from "../../hooks/useServer.js";
import { messageOf } from "../../lib/errors.js";
import { newId } from "../../lib/newId.js";
import { callsFor } from "./calls.js";
import { countLabelOf } from "./labels.js";

export function isStored(outcome) {
  return ["saved", "proposed"].includes(outcome?.status);
}

function decisionOf({ option, takesBack = false }) {
  const { sanction, match, fact, verdict, spelling, answerId } = option;
  if (sanction) return { sanction, replaces: option.replaces, answerId };

  const { id: matchId, homeTeamId, awayTeamId } = match;
  const replaces = verdict === "different" ? match.standing : null;
  return { matchId, homeTeamId, awayTeamId, fact, replaces, takesBack, spelling, answerId };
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
    const calls = callsFor(choices);
    let refusedCount = 0;
    try {
      while (calls.length > 0) {
        const [{ action, chunk }] = calls;
        const input = { id, decisions: chunk.map(decisionOf) };
        const reply = await call(action, input);
        note(calls.shift().chunk, (index) => reply.outcomes[index]);
        refusedCount += reply.outcomes.filter(({ status }) => status === "refused").length;
      }
    } finally {
      const unsent = calls.flatMap(({ chunk }) => chunk);
      note(unsent, () => ({ status: null }));
    }
    if (refusedCount > 0) {
      toast(`${countLabelOf("refused", refusedCount)}: il motivo è nel primo gruppo.`, "error");
    }
  }

  async function takeBack(outcome) {
    const { option, sanctionId } = outcome;
    const part = sanctionId ? { sanctionId } : { matchId: option.match.id };
    const { keptTitles } = await call("inbox.undo", { id, ...part, answerId: option.answerId });
    if (keptTitles.length > 0)
      toast("Nel frattempo c'è stata una modifica: resta com'è.", "warning");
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
