import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState, useSyncExternalStore } from "react";
import { MAX_ITEMS_AT_ONCE } from "../../../functions/domain/shop/media.js";
import { useLeaveGuard } from "../../components/forms/useLeaveGuard.js";
import { useCall } from "../../hooks/useServer.js";
import { useServices } from "../../hooks/useServices.js";
import { newId } from "../../lib/newId.js";
import { sendFile } from "./sendFile.js";
import { createUploadQueue, isUnderWay } from "./uploadQueue.js";

/** The uploads of a screen, which end with it. `picking` is a mutation of `{ kind, hasConsent }`. */
export function useMatchUploads(matchId) {
  const { files } = useServices();
  const call = useCall();
  const queryClient = useQueryClient();
  const [queue] = useState(() =>
    createUploadQueue({
      send: ({ file, ...upload }, options) => sendFile({ call, files }, upload, file, options),
      onIdle: () => queryClient.invalidateQueries({ queryKey: ["media"] }),
    }),
  );
  const uploads = useSyncExternalStore(queue.subscribe, queue.getUploads);

  useEffect(() => () => queue.cancel(), [queue]);
  useLeaveGuard(uploads.some(isUnderWay), "I caricamenti in corso saranno annullati.");

  const picking = useMutation({
    async mutationFn({ kind, hasConsent }) {
      const picked =
        kind === "video" ? await files.pickVideo() : await files.pickPhotos(MAX_ITEMS_AT_ONCE);
      queue.add(picked.map((file) => ({ id: newId(), kind, targetId: matchId, hasConsent, file })));
    },
  });

  return { uploads, queue, picking };
}
