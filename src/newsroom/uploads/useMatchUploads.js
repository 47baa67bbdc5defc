import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState, useSyncExternalStore } from "react";
import { MAX_ITEMS_AT_ONCE } from "../../../functions/domain/shop/media.js";
import { useLeaveGuard } from "../../components/forms/useLeaveGuard.js";
import { useServices } from "../../hooks/useServices.js";
import { callServer } from "../../lib/callServer.js";
import { newId } from "../../lib/newId.js";
import { keyOf } from "../../lib/queryKeys.js";
import { sendFile } from "./sendFile.js";
import { createUploadQueue, isUnderWay } from "./uploadQueue.js";

/** The uploads of a screen, which end with it. `picking` is a mutation of `{ kind, hasConsent }`. */
export function useMatchUploads(matchId) {
  const { files, firebase } = useServices();
  // Not `useCall`: the gallery is read again once, after the last upload.
  const call = (name, input, options) => callServer(firebase, name, input, options);
  const queryClient = useQueryClient();
  const [queue] = useState(() =>
    createUploadQueue({
      send: ({ file, ...upload }, options) => sendFile({ call, files }, upload, file, options),
      onIdle: () => queryClient.invalidateQueries({ queryKey: keyOf("media") }),
    }),
  );
  const uploads = useSyncExternalStore(queue.subscribe, queue.getUploads);

  useEffect(() => () => queue.cancel(), [queue]);
  useLeaveGuard(uploads.some(isUnderWay), { message: "I caricamenti in corso saranno annullati." });

  const picking = useMutation({
    async mutationFn({ kind, hasConsent }) {
      const picked =
        kind === "video" ? await files.pickVideo() : await files.pickPhotos(MAX_ITEMS_AT_ONCE);
      queue.add(picked.map((file) => ({ id: newId(), kind, targetId: matchId, hasConsent, file })));
    },
  });

  return { uploads, queue, picking };
}
