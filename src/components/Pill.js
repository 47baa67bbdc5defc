import { useEffect, useState } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { colors, radius, space, tintedBox } from "../theme/tokens.js";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";

function PulsingDot({ color }) {
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fadeTo = (toValue) =>
      Animated.timing(opacity, {
        toValue,
        duration: 700,
        useNativeDriver: true,
        isInteraction: false,
      });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.25), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return <Animated.View style={[styles.dot, { backgroundColor: color, opacity }]} />;
}

export function Pill({ label, color = colors.cyan, icon, pulsing, style }) {
  return (
    <View style={[styles.pill, tintedBox(color), style]}>
      {pulsing && <PulsingDot color={color} />}
      {icon && <Icon name={icon} color={color} size={13} />}
      <Text variant="pill" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    borderRadius: radius.pill,
    borderWidth: 1,
    paddingHorizontal: 10,
    paddingVertical: space.tiny,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
  label: { flexShrink: 1 },
});
