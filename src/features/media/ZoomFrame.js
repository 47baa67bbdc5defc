import { useEffect } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { dragged, WHOLE_PHOTO, zoomed } from "./zoom.js";

const DOUBLE_TAP_SCALE = 2.5;
const TAP_SLOP = 16;

/**
 * Its children grow with a pinch or a double tap, can then be dragged, and stay where they are put
 * until `isZoomed` is turned off. `aspectRatio` is that of the photo which they show.
 */
export function ZoomFrame({ width, height, aspectRatio, isZoomed, onZoomedChange, children }) {
  const view = useSharedValue(WHOLE_PHOTO);
  const photoWidth = Math.min(width, height * aspectRatio);
  const frame = { width, height, photoWidth, photoHeight: photoWidth / aspectRatio };

  useEffect(() => {
    if (!isZoomed) view.set(WHOLE_PHOTO);
  }, [isZoomed, view]);

  const pinch = Gesture.Pinch()
    .withTestId("pinch")
    .onChange(({ scaleChange, focalX, focalY }) => {
      view.set(zoomed(view.get(), scaleChange, { x: focalX, y: focalY }, frame));
    })
    .onEnd(() => scheduleOnRN(onZoomedChange, view.get().scale > 1));

  const drag = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      view.set(dragged(view.get(), { x: changeX, y: changeY }, frame));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(TAP_SLOP)
    .onEnd((point) => {
      if (!isZoomed) view.set(zoomed(WHOLE_PHOTO, DOUBLE_TAP_SCALE, point, frame));
      scheduleOnRN(onZoomedChange, !isZoomed);
    });

  const placement = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View collapsable={false}>
        <Animated.View style={[{ width, height }, placement]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
