import { VideoView } from "expo-video";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../components/Button.js";
import { ErrorNotice } from "../components/Notice.js";
import { Page } from "../components/Page.js";
import { VIDEO_TITLE } from "../features/media/labels.js";
import { useBoughtVideo } from "../features/media/useBoughtVideo.js";
import { useLeaveOnceLost } from "../features/media/useLeaveOnceLost.js";
import { useOwnedMedia } from "../features/media/useMatchMedia.js";
import { VideoSpinner } from "../features/media/VideoSpinner.js";

const FULL_SCREEN = { enable: true, orientation: "landscape" };

// Drawing the view again can load its source again, which starts the video from the beginning.
const PlayerView = memo(function PlayerView({ player }) {
  return <VideoView player={player} fullscreenOptions={FULL_SCREEN} style={styles.video} />;
});

export default function VideoScreen({ route }) {
  const { matchId, mediaId, title, isSeller } = route.params;
  const { player, error, retry } = useBoughtVideo(mediaId);
  useLeaveOnceLost(useOwnedMedia(matchId), [mediaId], { wereBought: !isSeller });

  const footer = error && (
    <>
      <ErrorNotice error={error} />
      <Button variant="secondary" label="Riprova" onPress={retry} />
    </>
  );
  return (
    <Page title={VIDEO_TITLE} subtitle={title} footer={footer}>
      <PlayerView player={player} />
      {!error && <VideoSpinner player={player} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  video: { width: "100%", height: "100%" },
});
