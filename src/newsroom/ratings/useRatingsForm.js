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
 * Rates the `stored` performances one after the other. `kept` holds the ratings and comments that
 * differ from the stored ones; those of a player who has since left the line-up are not sent.
 */
export function useRatingsForm(matchId, stored, kept) {
  const saveRatings = useSaveRatings();
  const [selection, setSelection] = useState({ playerId: null, isTapped: false });
  const isChanged = (field, { playerId }) => playerId in (kept[field].value ?? {});

  function valueOf(field, performance) {
    return isChanged(field, performance)
      ? kept[field].value[performance.playerId]
      : performance[field];
  }

  const performances = stored.map((performance) => ({
    ...performance,
    rating: valueOf("rating", performance),
    comment: valueOf("comment", performance) ?? "",
  }));
  const chosen =
    performances.find(({ playerId }) => playerId === selection.playerId) ??
    performances.find(({ rating }) => rating === null) ??
    performances[0];
  const index = performances.indexOf(chosen);
  const next = performances[index + 1];

  function change(field, value) {
    const changes = { ...kept[field].value, [chosen.playerId]: value };
    if ((value || null) === stored[index][field]) delete changes[chosen.playerId];
    kept[field].keep(Object.keys(changes).length > 0 ? changes : null);
  }

  function moveOn() {
    setSelection({ playerId: (next ?? chosen).playerId, isTapped: false });
  }

  function rate(rating) {
    if (saveRatings.isPending) return;
    change("rating", rating);
    moveOn();
  }

  function writeComment(text) {
    if (!saveRatings.isPending) change("comment", text);
  }

  function changesOf(field) {
    const changed = performances.filter((performance) => isChanged(field, performance));
    return Object.fromEntries(
      changed.map((performance) => [performance.playerId, performance[field]]),
    );
  }

  function save(callbacks) {
    const changes = { ratings: changesOf("rating"), comments: changesOf("comment") };
    saveRatings.mutate({ matchId, ...changes }, callbacks);
  }

  return {
    performances,
    chosen,
    reachedId: selection.isTapped ? null : selection.playerId,
    choose: (playerId) => setSelection({ playerId, isTapped: true }),
    rate,
    writeComment,
    moveOn: next && moveOn,
    save,
    isSaving: saveRatings.isPending,
  };
}
