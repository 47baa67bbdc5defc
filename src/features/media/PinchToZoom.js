import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const MAX_ZOOM = 5;

/** Its children grow around two fingers, and spring back when the fingers lift. */
export function PinchToZoom({ width, height, children }) {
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
    <GestureDetector gesture={pinch} touchAction="pan-x">
      <View collapsable={false}>
        <Animated.View style={[{ width, height }, zoomed]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
