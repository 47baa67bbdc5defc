import { ScrollView, StyleSheet, View } from "react-native";
import { Icon } from "../../components/Icon.js";
import { Row } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { colors, radius, sizes, space } from "../../theme/tokens.js";
import { Thumbnail } from "./Thumbnail.js";

/** A place for each photo of a pack. Tapping a filled one empties it. */
export function ChosenPhotos({ photos, count, onRemove }) {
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
