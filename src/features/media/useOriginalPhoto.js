import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { notPossibleNow } from "../../../functions/domain/refusal.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useCall } from "../../hooks/useServer.js";
import { useServices } from "../../hooks/useServices.js";
import { keyOf } from "../../lib/queryKeys.js";

export function downloadNameOf(mediaId) {
  return `tribunetta-${mediaId.slice(0, 13)}.jpg`;
}

/**
 * A bought photo's full-resolution file on this phone. It is downloaded once: at the first
 * `download()`, which resolves to its address or to null if cancelled, or at once if `enabled`.
 */
export function useOriginalPhoto(photo, { enabled = false } = {}) {
  const { files } = useServices();
  const call = useCall();
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState(0);
  const queryKey = keyOf("originalPhoto", useAccount().userId, photo?.id);

  async function fetchFile({ signal }) {
    const name = downloadNameOf(photo.id);
    const downloaded = files.findDownload(name);
    if (downloaded) return downloaded;

    setProgress(0);
    const { url } = await call("media.getOriginal", { mediaId: photo.id });
    try {
      return await files.download(url, name, { onProgress: setProgress, signal });
    } catch {
      throw notPossibleNow("Download interrotto. Controlla la connessione e lo spazio libero.");
    }
  }

  const file = useQuery({
    queryKey,
    queryFn: fetchFile,
    enabled,
    networkMode: "always",
    gcTime: 0,
  });

  async function download() {
    const { data, error } = await file.refetch({ cancelRefetch: false });
    if (error) throw error;
    return data ?? null;
  }

  const cancel = () => queryClient.cancelQueries({ queryKey });
  return {
    uri: file.data,
    error: file.error,
    isDownloading: file.isFetching,
    progress,
    download,
    cancel,
    retry: () => file.refetch(),
  };
}
