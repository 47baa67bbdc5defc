import { useMutation } from "@tanstack/react-query";
import { MAX_ITEMS_AT_ONCE } from "../../../functions/domain/shop/media.js";
import { matchTitleOf } from "../../football/matches/labels.js";
import { useServices } from "../../hooks/useServices.js";
import { newId } from "../../lib/newId.js";
import { useUploads } from "./useUploads.js";

const REPLACEMENT_QUESTION = {
  title: "Sostituire il video?",
  message:
    "Quello attuale resta in vendita fino alla fine del caricamento. Poi anche chi lo ha acquistato vedrà il nuovo.",
  confirmLabel: "Scegli il video",
};

/** A match's uploads. `picking` is a mutation of `{ kind, hasConsent, isReplacement }`. */
export function useMatchUploads(matchId, match) {
  const { files, dialogs } = useServices();
  const { uploads, queue } = useUploads();

  const picking = useMutation({
    async mutationFn(choice) {
      if (choice.isReplacement && !(await dialogs.confirm(REPLACEMENT_QUESTION))) return;
      const isVideo = choice.kind === "video";
      const picked = isVideo ? await files.pickVideo() : await files.pickPhotos(MAX_ITEMS_AT_ONCE);
      const target = {
        targetId: matchId,
        matchTitle: match ? matchTitleOf(match) : "Foto e video",
      };
      queue.add(picked.map((file) => ({ id: newId(), ...choice, ...target, file })));
    },
  });

  return { uploads: uploads.filter(({ targetId }) => targetId === matchId), queue, picking };
}
