import { useNavigation } from "@react-navigation/native";
import { usePendingMedia } from "../billing/usePendingPayments.js";
import { PhotoOffers, PricesProblem, VideoOffer } from "./Offers.js";
import { PendingPaymentsCard } from "./PendingPaymentsCard.js";
import { PhotoGrid } from "./PhotoGrid.js";
import {
  countLeftToBuy,
  useAwaitedIds,
  useMatchPhotos,
  useMatchVideo,
  useOwnedMedia,
} from "./useMatchMedia.js";

const NO_PHOTOS = {
  icon: "images-outline",
  title: "Ancora nessuna foto",
  sentence: "Se a bordo campo c'è un nostro fotografo, le trovi qui dopo la partita.",
};

export function MediaTab({ match, header }) {
  const navigation = useNavigation();
  const photos = useMatchPhotos(match.id);
  const videoOnSale = useMatchVideo(match.id);
  const owned = useOwnedMedia(match.id);
  const awaitedIds = useAwaitedIds();
  const payments = usePendingMedia().filter(({ matchId }) => matchId === match.id);
  const video = owned.video ?? videoOnSale.data;
  const hasOffers = Boolean(videoOnSale.data) || photos.data?.length > 0;

  function openPhoto(photo, index) {
    navigation.navigate("PhotoViewer", { matchId: match.id, firstIndex: index });
  }

  return (
    <PhotoGrid
      query={photos}
      ownedIds={owned.ids}
      awaitedIds={awaitedIds}
      onPress={openPhoto}
      onRefresh={() => Promise.all([photos.refetch(), videoOnSale.refetch()])}
      empty={NO_PHOTOS}
      header={
        <>
          {header}
          <PendingPaymentsCard payments={payments} />
          {hasOffers && <PricesProblem />}
          {video && <VideoOffer match={match} video={video} isOwned={owned.ids.has(video.id)} />}
          <PhotoOffers matchId={match.id} countLeft={countLeftToBuy(photos, owned)} />
        </>
      }
    />
  );
}
