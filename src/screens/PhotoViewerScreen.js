import { useState } from "react";
import { EmptyState } from "../components/EmptyState.js";
import { Page, ScrollPage } from "../components/Page.js";
import { readNextPage } from "../components/QueryList.js";
import { QueryState } from "../components/QueryState.js";
import { BoughtPhotoActions } from "../features/media/BoughtPhoto.js";
import { BuyPhotoButton } from "../features/media/BuyPhotoButton.js";
import { describeItem, PHOTOS_OFF_SALE } from "../features/media/labels.js";
import { PhotoPager } from "../features/media/PhotoPager.js";
import { useLeaveOnceLost } from "../features/media/useLeaveOnceLost.js";
import { useMatchPhotos, useOwnedMedia } from "../features/media/useMatchMedia.js";
import { useOriginalPhoto } from "../features/media/useOriginalPhoto.js";

/** Shows a match's gallery, or only the `boughtPhotos` that My Media hands over. */
export default function PhotoViewerScreen({ route }) {
  const { matchId, firstIndex, boughtPhotos, isSeller } = route.params;
  const gallery = useMatchPhotos(matchId, { enabled: !boughtPhotos });
  const owned = useOwnedMedia(matchId);
  // The pager keeps its place when the gallery changes, so the buttons go by place too.
  const [chosenIndex, setChosenIndex] = useState(firstIndex);

  const photos = boughtPhotos ?? gallery.data ?? [];
  const photoIds = photos.map(({ id }) => id);
  useLeaveOnceLost(owned, photoIds, { wereBought: Boolean(boughtPhotos) });

  const index = Math.min(chosenIndex, photos.length - 1);
  const photo = photos[index];
  const original = useOriginalPhoto(photo);
  if (!photo) {
    return (
      <ScrollPage title="Foto">
        <QueryState query={gallery}>{() => <EmptyState {...PHOTOS_OFF_SALE} />}</QueryState>
      </ScrollPage>
    );
  }

  const getsOriginal = isSeller || boughtPhotos || owned.ids.has(photo.id);
  const Actions = getsOriginal ? BoughtPhotoActions : BuyPhotoButton;
  return (
    <Page
      title={`Foto ${index + 1}`}
      subtitle={
        original.uri
          ? `Originale ${describeItem(photo)}`
          : `Anteprima di una foto ${photo.width} × ${photo.height}`
      }
      footer={<Actions key={photo.id} photo={photo} />}
    >
      <PhotoPager
        photos={photos}
        index={index}
        onIndexChange={setChosenIndex}
        onEndReached={boughtPhotos ? undefined : () => readNextPage(gallery)}
      />
    </Page>
  );
}
