import { useNavigation } from "@react-navigation/native";
import { PhotoOffers, PricesProblem, VideoOffer } from "./Offers.js";
import { PhotoGrid } from "./PhotoGrid.js";
import { countLeftToBuy, useMatchPhotos, useMatchVideo, useOwnedMedia } from "./useMatchMedia.js";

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
  const video = videoOnSale.data ?? owned.items.find((item) => item.kind === "video");
  const hasOffers = Boolean(videoOnSale.data) || photos.data?.length > 0;

  function openPhoto(photo) {
    navigation.navigate("PhotoViewer", { matchId: match.id, mediaId: photo.id });
  }

  return (
    <PhotoGrid
      query={photos}
      ownedIds={owned.ids}
      onPress={openPhoto}
      onRefresh={() => Promise.all([photos.refetch(), videoOnSale.refetch()])}
      empty={NO_PHOTOS}
      header={
        <>
          {header}
          {hasOffers && <PricesProblem />}
          {video && <VideoOffer match={match} video={video} isOwned={owned.ids.has(video.id)} />}
          <PhotoOffers matchId={match.id} countLeft={countLeftToBuy(photos, owned)} />
        </>
      }
    />
  );
}
