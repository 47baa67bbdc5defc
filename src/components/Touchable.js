import { Pressable, StyleSheet } from "react-native";
import { SECOND } from "../../functions/domain/time.js";
import { sizes } from "../theme/tokens.js";
import { isDoubleTap } from "../utils/doubleTap.js";

// Shared by all controls: a double tap's second touch lands on whatever the first one put there.
let lastTouch = null;
let lastTap = null;

// The time is the touch's own, since a busy phone handles it late.
function noteTouch({ nativeEvent, timeStamp }) {
  const { pageX, pageY } = nativeEvent.changedTouches[0];
  lastTouch = { x: pageX, y: pageY, at: timeStamp };
}

// A screen reader or a keyboard presses with no touch, and an old one must not stand in for it.
function touchOf(press) {
  return press?.timeStamp - lastTouch?.at < SECOND ? lastTouch : null;
}

function pressOnce(event, { onPress, repeats }) {
  const touch = touchOf(event);
  lastTouch = null;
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
      onTouchStart={noteTouch}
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
