import { Pressable, StyleSheet } from "react-native";
import { sizes } from "../theme/tokens.js";
import { isDoubleTap } from "../utils/doubleTap.js";

// Shared by all controls: a double tap's second touch lands on whatever the first one put there.
let lastTap = null;

// The time is the touch's own, since a busy phone handles it late. A screen reader makes no touch.
function touchOf({ nativeEvent = {}, timeStamp } = {}) {
  const { pageX, pageY, pointerType, detail: clickCount } = nativeEvent;
  if (pageX === undefined) return null;
  const isSingleClick = pointerType === "mouse" && clickCount < 2;
  return { x: pageX, y: pageY, at: timeStamp, isSingleClick };
}

function pressOnce(event, { onPress, repeats }) {
  const touch = touchOf(event);
  if (touch && lastTap && isDoubleTap(lastTap, touch)) return;

  lastTap = repeats ? null : touch;
  onPress?.(event);
}

/**
 * Anything that can be tapped: large enough for a thumb, and it shows that it was pressed. A double
 * tap is one tap, unless it begins on a control that `repeats`, such as a stepper's key.
 */
export function Touchable({ role = "button", label, disabled, repeats, onPress, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={(event) => pressOnce(event, { onPress, repeats })}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target, justifyContent: "center" },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
