import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "../../hooks/useServices.js";
import { keyOf } from "../../lib/queryKeys.js";
import { refreshQueries } from "../../lib/refreshQueries.js";
import { downloadNameOf } from "./useOriginalPhoto.js";

/** Drops this phone's copy of each photo that a credit stands in for, and reads its gallery again. */
export function useForgetRemovedPhotos(credits) {
  const { files } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    for (const { removed } of credits.filter((credit) => credit.removed)) {
      files.discardDownload(downloadNameOf(removed.mediaId));
      refreshQueries(queryClient, { queryKey: keyOf("media", removed.matchId) });
    }
  }, [credits, files, queryClient]);
}
