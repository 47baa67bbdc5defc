import { useNavigation } from "@react-navigation/native";
import { Button } from "../../components/Button.js";
import { ListRow } from "../../components/ListRow.js";
import { matchTitleOf } from "../../football/matches/labels.js";
import { colors } from "../../theme/tokens.js";
import { describeItem, VIDEO_TITLE } from "./labels.js";
import { Thumbnail } from "./Thumbnail.js";

/** A match's video, with its one action as `children`. */
export function VideoRow({ video, children }) {
  return (
    <ListRow
      title={VIDEO_TITLE}
      subtitle={describeItem(video)}
      leading={<Thumbnail icon="videocam-outline" color={colors.cyan} />}
      trailing={children}
    />
  );
}

export function WatchButton({ video, match }) {
  const navigation = useNavigation();
  const watch = () =>
    navigation.navigate("Video", {
      matchId: video.matchId,
      mediaId: video.id,
      title: matchTitleOf(match),
    });
  return <Button compact icon="play" label="Guarda" onPress={watch} />;
}
