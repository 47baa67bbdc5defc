import { StyleSheet, View } from "react-native";
import { Icon } from "../../components/Icon.js";
import { Picture } from "../../components/Picture.js";
import { colors, radius } from "../../theme/tokens.js";

/** A square picture. Its icon shows until the picture has loaded, or when there is none. */
export function Thumbnail({ url, size = 48, icon = "image-outline", color = colors.hint }) {
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Icon name={icon} color={color} />
      {url ? <Picture uri={url} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.small,
    backgroundColor: colors.track,
  },
});
