import { useNavigation } from "@react-navigation/native";
import { Button } from "../../components/Button.js";
import { Row, Stack } from "../../components/Layout.js";
import { matchTitleOf } from "../../football/matches/labels.js";

/** Opens what is on sale as its buyers get it. */
export function CheckButtons({ match, video, hasPhotos }) {
  const navigation = useNavigation();
  const matchId = match.id;

  function browse() {
    navigation.navigate("PhotoViewer", { matchId, firstIndex: 0, isSeller: true });
  }

  function watch() {
    const title = matchTitleOf(match);
    navigation.navigate("Video", { matchId, mediaId: video.id, title, isSeller: true });
  }

  if (!hasPhotos && !video) return null;
  return (
    <Row>
      {hasPhotos && (
        <Stack grow>
          <Button variant="secondary" compact label="Sfoglia le foto" onPress={browse} />
        </Stack>
      )}
      {video && (
        <Stack grow>
          <Button variant="secondary" compact label="Guarda il video" onPress={watch} />
        </Stack>
      )}
    </Row>
  );
}
