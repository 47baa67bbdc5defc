import { useVideoPlayer } from "expo-video";
import { useEffect, useRef, useState } from "react";
import { useCall } from "../../hooks/useServer.js";
import { streamVideo } from "./streamVideo.js";

/** A player that streams a bought video, as `{ player, error, retry }`. */
export function useBoughtVideo(mediaId) {
  const call = useCall();
  const player = useVideoPlayer(null);
  const stream = useRef(null);
  const [error, setError] = useState(null);

  useEffect(() => {
    const fetchUrl = async () => (await call("media.getOriginal", { mediaId })).url;
    stream.current = streamVideo(player, { fetchUrl, onError: setError });
    return stream.current.stop;
  }, [call, mediaId, player]);

  function retry() {
    setError(null);
    stream.current.retry();
  }

  return { player, error, retry };
}
