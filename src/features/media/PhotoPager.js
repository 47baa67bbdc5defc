import { useRef, useState } from "react";
import { FlatList, Image, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { IconButton } from "../../components/Button.js";
import { colors, sizes, space } from "../../theme/tokens.js";
import { useOriginalPhoto } from "./useOriginalPhoto.js";

const MAX_ZOOM = 5;

/** Its children grow around two fingers, and spring back when the fingers lift. */
function PinchToZoom({ width, height, children }) {
  const zoom = useSharedValue(1);
  const focus = useSharedValue({ x: 0, y: 0 });

  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => focus.set({ x: focalX - width / 2, y: focalY - height / 2 }))
    .onUpdate(({ scale }) => zoom.set(Math.min(Math.max(scale, 1), MAX_ZOOM)))
    .onFinalize(() => zoom.set(withTiming(1)));

  const zoomed = useAnimatedStyle(() => ({
    transform: [
      { translateX: focus.get().x * (1 - zoom.get()) },
      { translateY: focus.get().y * (1 - zoom.get()) },
      { scale: zoom.get() },
    ],
  }));

  return (
    <GestureDetector gesture={pinch}>
      <View collapsable={false}>
        <Animated.View style={[{ width, height }, zoomed]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

// Each sharper picture covers the one before as it arrives.
function Photo({ photo, number, width, height }) {
  const original = useOriginalPhoto(photo);
  const layers = [photo.thumbnailUrl, photo.previewUrl, original.uri].filter(Boolean);
  return (
    <View accessible role="img" aria-label={`Foto ${number}`} style={styles.photo}>
      <PinchToZoom width={width} height={height}>
        {layers.map((uri) => (
          <Image
            key={uri}
            source={{ uri }}
            resizeMode="contain"
            resizeMethod="resize"
            resizeMultiplier={2}
            style={StyleSheet.absoluteFill}
          />
        ))}
      </PinchToZoom>
    </View>
  );
}

/** Photos one to a screen, turned by a swipe or by the arrows. */
export function PhotoPager({ photos, index, onIndexChange, onEndReached }) {
  const list = useRef(null);
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const [firstIndex] = useState(index);

  function followScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    const shownIndex = Math.round(contentOffset.x / layoutMeasurement.width);
    if (photos[shownIndex]) onIndexChange(shownIndex);
  }

  function goTo(newIndex) {
    list.current.scrollToIndex({ index: newIndex, animated: false });
    onIndexChange(newIndex);
  }

  return (
    <View style={styles.pager} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <FlatList
        ref={list}
        horizontal
        pagingEnabled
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
          <Photo photo={item} number={position + 1} width={width} height={height} />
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
