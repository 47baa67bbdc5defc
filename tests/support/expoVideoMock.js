import { useState } from "react";
import { View } from "react-native";
import { aVideoPlayer } from "./videoPlayer.js";

export function useVideoPlayer() {
  const [player] = useState(aVideoPlayer);
  return player;
}

export function VideoView({ player }) {
  return <View testID="video" player={player} />;
}
