import { useRef, useState } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { IconButton } from "../../components/Button.js";
import { Icon } from "../../components/Icon.js";
import { Picture } from "../../components/Picture.js";
import { colors, sizes, space } from "../../theme/tokens.js";
import { useOriginalPhoto } from "./useOriginalPhoto.js";
import { ZoomFrame } from "./ZoomFrame.js";

// Each sharper picture covers the one before as it arrives.
function Photo({ photo, number, ...frame }) {
  const original = useOriginalPhoto(photo);
  const layers = [photo.thumbnailUrl, photo.previewUrl, original.uri].filter(Boolean);
  return (
    <View accessible role="img" aria-label={`Foto ${number}`} style={styles.photo}>
      <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
        <Icon name="image-outline" color={colors.hint} size={48} />
      </View>
      <ZoomFrame aspectRatio={photo.width / photo.height} {...frame}>
        {layers.map((uri) => (
          <Picture key={uri} uri={uri} contentFit="contain" style={styles.layer} />
        ))}
      </ZoomFrame>
    </View>
  );
}

/** Photos one to a screen, turned by a swipe or by the arrows. */
export function PhotoPager({ photos, index, onIndexChange, onEndReached }) {
  const list = useRef(null);
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const [firstIndex] = useState(index);
  const [zoomedId, setZoomedId] = useState(null);

  function followScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    const shownIndex = Math.round(contentOffset.x / layoutMeasurement.width);
    if (photos[shownIndex]) onIndexChange(shownIndex);
  }

  function goTo(newIndex) {
    list.current.scrollToIndex({ index: newIndex, animated: false });
    setZoomedId(null);
    onIndexChange(newIndex);
  }

  return (
    <View style={styles.pager} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <FlatList
        ref={list}
        horizontal
        pagingEnabled
        scrollEnabled={zoomedId !== photos[index].id}
        showsHorizontalScrollIndicator={false}
        data={photos}
        initialScrollIndex={firstIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(data, position) => ({
          length: width,
          offset: width * position,
          index: position,
        })}
        renderItem={({ item, index: position }) => (
          <Photo
            photo={item}
            number={position + 1}
            width={width}
            height={height}
            isZoomed={item.id === zoomedId}
            onZoomedChange={(isZoomed) => setZoomedId(isZoomed ? item.id : null)}
          />
        )}
        onScroll={followScroll}
        onEndReached={onEndReached}
      />
      {index > 0 && (
        <IconButton
          repeats
          icon="chevron-back"
          label="Foto precedente"
          color={colors.text}
          onPress={() => goTo(index - 1)}
          style={[styles.arrow, styles.previous]}
        />
      )}
      {index < photos.length - 1 && (
        <IconButton
          repeats
          icon="chevron-forward"
          label="Foto successiva"
          color={colors.text}
          onPress={() => goTo(index + 1)}
          style={[styles.arrow, styles.next]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  photo: { overflow: "hidden" },
  placeholder: { alignItems: "center", justifyContent: "center" },
  // A picture is decoded at the size of its view. This one is twice as large as it looks, for zooming.
  layer: {
    position: "absolute",
    top: "-50%",
    left: "-50%",
    width: "200%",
    height: "200%",
    transform: [{ scale: 0.5 }],
  },
  arrow: {
    position: "absolute",
    bottom: space.gutter,
    borderRadius: sizes.target / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  previous: { left: space.gutter },
  next: { right: space.gutter },
});
