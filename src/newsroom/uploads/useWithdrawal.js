import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useToast } from "../../components/Toast.js";
import { useCall } from "../../hooks/useServer.js";
import { useServices } from "../../hooks/useServices.js";
import { messageOf } from "../../lib/errors.js";

/** The photos that an editor has ticked, and `withdraw(mediaIds)`, which asks first. */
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
    mutationFn: (mediaIds) => call("media.withdrawItems", { matchId, mediaIds }),
    onSuccess(reply, mediaIds) {
      untick(mediaIds);
      toast("Non più in vendita.");
    },
    onError: (error) => toast(messageOf(error), "error"),
  });

  async function withdraw(mediaIds) {
    const isSure = await dialogs.confirm({
      title: "Togliere dalla vendita?",
      message:
        "Chi ha già acquistato conserva tutto. Per tornare a vendere dovrai ricaricare i file.",
      confirmLabel: "Togli",
      destructive: true,
    });
    if (isSure) mutation.mutate(mediaIds);
  }

  return { chosenIds, toggle, withdraw, isBusy: mutation.isPending };
}
