import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, tintedBox } from "../theme/tokens.js";
import { Picture } from "./Picture.js";
import { Text } from "./Text.js";

function initialsOf(name) {
  const [first, ...others] = name.trim().split(/\s+/);
  return [first, ...others.slice(-1)]
    .map(([initial]) => initial)
    .join("")
    .toUpperCase();
}

/** A person's photo, or their initials when there is none or it does not load. */
export function Avatar({ name, photoUrl, size = 40 }) {
  const [brokenUrl, setBrokenUrl] = useState(null);
  const circle = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View aria-hidden style={[styles.avatar, circle]}>
      {photoUrl && photoUrl !== brokenUrl ? (
        <Picture uri={photoUrl} onError={() => setBrokenUrl(photoUrl)} style={circle} />
      ) : (
        <Text
          variant="figure"
          color={colors.cyan}
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.55 }}
        >
          {initialsOf(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderWidth: 1,
    ...tintedBox(colors.cyan),
  },
});
