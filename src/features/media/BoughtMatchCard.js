import { useNavigation } from "@react-navigation/native";
import { ListCard } from "../../components/ListCard.js";
import { ListRow } from "../../components/ListRow.js";
import { Pill } from "../../components/Pill.js";
import { matchTitleOf } from "../../football/matches/labels.js";
import { useToday } from "../../hooks/useNow.js";
import { colors } from "../../theme/tokens.js";
import { formatShortDay } from "../../utils/dates.js";
import { BoughtPhotoRow } from "./BoughtPhoto.js";
import { productLabelOf } from "./labels.js";
import { Thumbnail } from "./Thumbnail.js";
import { VideoRow, WatchButton } from "./VideoRow.js";

/** All that the reader has bought of one match, as `groupByMatch` gives it. */
export function BoughtMatchCard({ group }) {
  const navigation = useNavigation();
  const today = useToday();
  const { id: matchId, match, photos, videos, refunds } = group;

  function openPhoto(index) {
    navigation.navigate("PhotoViewer", { matchId, firstIndex: index, boughtPhotos: photos });
  }

  return (
    <ListCard>
      <ListRow
        title={matchTitleOf(match)}
        subtitle={`${match.competition.name} · ${formatShortDay(match.day, today)}`}
        onPress={() => navigation.navigate("Match", { matchId, tab: "media" })}
      />
      {videos.map((video) => (
        <VideoRow key={video.id} video={video}>
          <WatchButton video={video} match={match} />
        </VideoRow>
      ))}
      {photos.map((photo, index) => (
        <BoughtPhotoRow
          key={photo.id}
          photo={photo}
          number={index + 1}
          onOpen={() => openPhoto(index)}
        />
      ))}
      {refunds.map((purchase) => (
        <ListRow
          key={purchase.id}
          title={productLabelOf(purchase.productId)}
          leading={<Thumbnail icon="arrow-undo-outline" />}
          trailing={<Pill label="Rimborsato" color={colors.secondary} />}
        />
      ))}
    </ListCard>
  );
}
