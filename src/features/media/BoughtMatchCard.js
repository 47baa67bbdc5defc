import { useNavigation } from "@react-navigation/native";
import { Fragment } from "react";
import { Card } from "../../components/Card.js";
import { Divider } from "../../components/Layout.js";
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
    <Card list>
      <ListRow
        title={matchTitleOf(match)}
        subtitle={`${match.competition.name} · ${formatShortDay(match.day, today)}`}
        onPress={() => navigation.navigate("Match", { matchId, tab: "media" })}
      />
      {videos.map((video) => (
        <Fragment key={video.id}>
          <Divider />
          <VideoRow video={video}>
            <WatchButton video={video} match={match} />
          </VideoRow>
        </Fragment>
      ))}
      {photos.map((photo, index) => (
        <Fragment key={photo.id}>
          <Divider />
          <BoughtPhotoRow photo={photo} number={index + 1} onOpen={() => openPhoto(index)} />
        </Fragment>
      ))}
      {refunds.map((purchase) => (
        <Fragment key={purchase.id}>
          <Divider />
          <ListRow
            title={productLabelOf(purchase.productId)}
            leading={<Thumbnail icon="arrow-undo-outline" />}
            trailing={<Pill label="Rimborsato" color={colors.secondary} />}
          />
        </Fragment>
      ))}
    </Card>
  );
}
