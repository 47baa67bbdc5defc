import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useToast } from "../../components/Toast.js";
import { useCall } from "../../hooks/useServer.js";
import { useServices } from "../../hooks/useServices.js";
import { messageOf } from "../../lib/errors.js";

const OFF_SALE = {
  action: "media.withdrawItems",
  question: {
    title: "Togliere dalla vendita?",
    message:
      "Chi ha già acquistato conserva tutto. Per tornare a vendere dovrai ricaricare i file.",
    confirmLabel: "Togli",
  },
  doneMessage: "Non più in vendita.",
};

const TAKEDOWN = {
  action: "media.removeForEveryone",
  question: {
    title: "Rimuovere per tutti?",
    message:
      "Serve quando viene ritirato un consenso. Cancelliamo anche gli originali: chi li ha acquistati li perde, viene avvisato e riceve un credito. Non si può annullare.",
    confirmLabel: "Rimuovi per tutti",
  },
  doneMessage: "Rimozione completata.",
};

/**
 * The photos that an editor has ticked, with `withdraw(mediaIds)` and `removeForEveryone(mediaIds)`,
 * which ask first.
 */
export function useWithdrawal(matchId) {
  const { dialogs } = useServices();
  const toast = useToast();
  const call = useCall();
  const [chosenIds, setChosenIds] = useState([]);

  function untick(mediaIds) {
    setChosenIds((ids) => ids.filter((id) => !mediaIds.includes(id)));
  }

  function toggle({ id }) {
    if (chosenIds.includes(id)) untick([id]);
    else setChosenIds([...chosenIds, id]);
  }

  const mutation = useMutation({
    mutationFn: ({ action, mediaIds }) => call(action, { matchId, mediaIds }),
    onSuccess(reply, { mediaIds, doneMessage }) {
      untick(mediaIds);
      toast(doneMessage);
    },
    onError: (error) => toast(messageOf(error), "error"),
  });

  async function askAndRun({ question, ...removal }, mediaIds) {
    const isSure = await dialogs.confirm({ ...question, destructive: true });
    if (isSure) mutation.mutate({ ...removal, mediaIds });
  }

  return {
    chosenIds,
    toggle,
    withdraw: (mediaIds) => askAndRun(OFF_SALE, mediaIds),
    removeForEveryone: (mediaIds) => askAndRun(TAKEDOWN, mediaIds),
    isBusy: mutation.isPending,
  };
}
