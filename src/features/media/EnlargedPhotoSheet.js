import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button.js";
import { readNextPage } from "../../components/QueryList.js";
import { Sheet } from "../../components/Sheet.js";
import { space } from "../../theme/tokens.js";
import { PhotoPager } from "./PhotoPager.js";

function buttonFor({ id }, { chosenIds, count, ownedIds, awaitedIds }) {
  if (ownedIds.has(id)) return { label: "È già tua", disabled: true };
  if (awaitedIds.has(id)) return { label: "Pagamento in attesa", disabled: true };
  if (chosenIds.includes(id)) {
    return { label: "Scelta: tocca per toglierla", icon: "checkmark-circle", variant: "secondary" };
  }
  const isFull = count > 1 && chosenIds.length === count;
  return {
    label: isFull ? `Hai già scelto ${count} foto` : "Scegli questa foto",
    disabled: isFull,
  };
}

/** The `photos` query, large, over a pack's `choice`, which can go on from here. */
export function EnlargedPhotoSheet({ photos, index, choice, onIndexChange, onToggle, onClose }) {
  const photo = photos.data[index];
  return (
    <Sheet
      tall
      title={`Foto ${index + 1}`}
      subtitle={`Scelte: ${choice.chosenIds.length} di ${choice.count}`}
      onClose={onClose}
    >
      <View style={styles.pager}>
        <PhotoPager
          photos={photos.data}
          index={index}
          onIndexChange={onIndexChange}
          onEndReached={() => readNextPage(photos)}
        />
      </View>
      <Button {...buttonFor(photo, choice)} onPress={() => onToggle(photo)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, marginHorizontal: -space.gutter },
});
