import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useCall } from "../../hooks/useServer.js";
import { useOutbox } from "../outbox/useOutbox.js";

// The form shows the match with its waiting taps, such as the final whistle, so those go first.
function useSaveRatings() {
  const outbox = useOutbox();
  const call = useCall();
  return useMutation({
    async mutationFn(input) {
      await outbox.requireSent(input.matchId);
      await call("reports.saveRatings", input);
    },
  });
}

/**
 * Rates the `stored` performances one after the other. `kept` holds the ratings that differ from
 * the stored ones; those of a player who has since left the line-up are not sent.
 */
export function useRatingsForm(matchId, stored, kept) {
  const saveRatings = useSaveRatings();
  const [selection, setSelection] = useState({ playerId: null, isTapped: false });
  const changes = kept.value ?? {};
  const isChanged = ({ playerId }) => playerId in changes;

  const performances = stored.map((performance) =>
    isChanged(performance)
      ? { ...performance, rating: changes[performance.playerId] }
      : performance,
  );
  const chosen =
    performances.find(({ playerId }) => playerId === selection.playerId) ??
    performances.find(({ rating }) => rating === null) ??
    performances[0];

  function rate(rating) {
    if (saveRatings.isPending) return;

    const index = performances.indexOf(chosen);
    const nextChanges = { ...changes, [chosen.playerId]: rating };
    if (rating === stored[index].rating) delete nextChanges[chosen.playerId];
    kept.keep(Object.keys(nextChanges).length > 0 ? nextChanges : null);

    const next = performances[index + 1] ?? chosen;
    setSelection({ playerId: next.playerId, isTapped: false });
  }

  function save(callbacks) {
    const changed = performances.filter(isChanged);
    const ratings = Object.fromEntries(changed.map(({ playerId, rating }) => [playerId, rating]));
    saveRatings.mutate({ matchId, ratings }, callbacks);
  }

  return {
    performances,
    chosen,
    reachedId: selection.isTapped ? null : selection.playerId,
    choose: (playerId) => setSelection({ playerId, isTapped: true }),
    rate,
    save,
    isSaving: saveRatings.isPending,
    error: saveRatings.error,
  };
}
