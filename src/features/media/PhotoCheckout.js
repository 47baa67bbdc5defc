import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { consumableOf } from "../../../functions/domain/shop/media.js";
import { PHOTO_PACKS } from "../../../functions/domain/shop/products.js";
import { Icon } from "../../components/Icon.js";
import { Row } from "../../components/Layout.js";
import { Page } from "../../components/Page.js";
import { Segments } from "../../components/Segments.js";
import { Text } from "../../components/Text.js";
import { useToast } from "../../components/Toast.js";
import { Touchable } from "../../components/Touchable.js";
import { useTextScale } from "../../components/useTextScale.js";
import { colors, radius, sizes, space } from "../../theme/tokens.js";
import { useStorePrices } from "../billing/useStorePrices.js";
import { EnlargedPhotoSheet } from "./EnlargedPhotoSheet.js";
import { packLabelOf, PHOTOS_OFF_SALE } from "./labels.js";
import { PayButton } from "./PayButton.js";
import { PhotoGrid } from "./PhotoGrid.js";
import { Thumbnail } from "./Thumbnail.js";
import { countLeftToBuy, useAwaitedIds, useMatchPhotos } from "./useMatchMedia.js";

function PackSegments({ pack, countLeft, onChange }) {
  const { data: prices } = useStorePrices();
  // In large text three prices do not fit, and the pay button says the chosen one.
  const showsPrices = useTextScale() <= 1.1;
  const packs = PHOTO_PACKS.filter((option) => option === pack || option.count <= countLeft);
  const options = packs.map((option) => ({
    value: option.id,
    label: [packLabelOf(option), showsPrices && prices?.[option.id]].filter(Boolean).join(" · "),
  }));
  return (
    <Segments options={options} value={pack.id} onChange={(id) => onChange(consumableOf(id))} />
  );
}

/** A place for each photo of a pack. Tapping a filled one empties it. */
function ChosenPhotos({ photos, count, onRemove }) {
  const emptyPlaces = Array.from({ length: count - photos.length }, (unused, index) => index);
  return (
    <Row>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.places}
      >
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            label={`Togli la ${index + 1}ª scelta`}
            onPress={() => onRemove(photo)}
          >
            <Thumbnail url={photo.thumbnailUrl} size={sizes.target} />
            <View style={styles.cross}>
              <Icon name="close" color={colors.text} size={14} />
            </View>
          </Touchable>
        ))}
        {emptyPlaces.map((place) => (
          <Thumbnail key={place} size={sizes.target} />
        ))}
      </ScrollView>
      <Text variant="strong" aria-live="polite">{`${photos.length} di ${count}`}</Text>
    </Row>
  );
}

export function PhotoCheckout({ matchId, firstPack, firstIds = [], owned, buying }) {
  const toast = useToast();
  const photos = useMatchPhotos(matchId);
  const awaitedIds = useAwaitedIds();
  const [pack, setPack] = useState(firstPack);
  const [pickedIds, setPickedIds] = useState(firstIds);
  const [enlargedIndex, setEnlargedIndex] = useState(null);
  const chosen = pickedIds
    .map((id) => photos.data?.find((photo) => photo.id === id))
    .filter((photo) => photo && !owned.ids.has(photo.id))
    .slice(0, pack.count);
  const chosenIds = chosen.map((photo) => photo.id);

  function toggle({ id }) {
    if (buying.isPending) return;
    if (chosenIds.includes(id)) setPickedIds(chosenIds.filter((other) => other !== id));
    else if (chosen.length < pack.count) setPickedIds([...chosenIds, id]);
    else if (pack.count === 1) setPickedIds([id]);
    else toast(`Hai già scelto ${pack.count} foto: togline una per cambiarla.`, "info");
  }

  return (
    <Page
      title="Scegli le foto"
      subtitle="Alta risoluzione, senza filigrana"
      query={photos}
      toolbar={
        <PackSegments pack={pack} countLeft={countLeftToBuy(photos, owned)} onChange={setPack} />
      }
      footer={
        <>
          <ChosenPhotos photos={chosen} count={pack.count} onRemove={toggle} />
          <PayButton product={pack} items={chosen} buying={buying} />
        </>
      }
    >
      <PhotoGrid
        query={photos}
        ownedIds={owned.ids}
        awaitedIds={awaitedIds}
        chosenIds={chosenIds}
        onPress={toggle}
        onEnlarge={setEnlargedIndex}
        empty={PHOTOS_OFF_SALE}
      />
      {enlargedIndex !== null && enlargedIndex < photos.data.length && (
        <EnlargedPhotoSheet
          photos={photos}
          index={enlargedIndex}
          choice={{ chosenIds, count: pack.count, ownedIds: owned.ids, awaitedIds }}
          onIndexChange={setEnlargedIndex}
          onToggle={toggle}
          onClose={() => setEnlargedIndex(null)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1 },
  places: { gap: space.small },
  cross: {
    position: "absolute",
    top: 2,
    right: 2,
    borderRadius: radius.small,
    backgroundColor: colors.backdrop,
  },
});
