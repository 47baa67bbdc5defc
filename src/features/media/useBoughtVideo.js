import { focusManager, onlineManager } from "@tanstack/react-query";
import { useVideoPlayer } from "expo-video";
import { useEffect, useEffectEvent, useRef, useState } from "react";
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

  const retryWithSignal = useEffectEvent((isOnline) => {
    if (error && isOnline && focusManager.isFocused()) retry();
  });
  useEffect(() => onlineManager.subscribe((isOnline) => retryWithSignal(isOnline)), []);

  return { player, error, retry };
}
