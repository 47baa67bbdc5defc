import { StyleSheet } from "react-native";
import { colors, fonts, tint } from "../theme/tokens.js";
import { Text } from "./Text.js";

export const TAGLINE = "Il calcio della tua regione";

export function Wordmark({ size = 24 }) {
  const lettering = [styles.lettering, { fontSize: size, lineHeight: size * 1.3 }];
  return (
    <Text maxFontSizeMultiplier={1} style={lettering}>
      Tribun
      <Text maxFontSizeMultiplier={1} style={[lettering, styles.ending]}>
        etta
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  lettering: { fontFamily: fonts.wordmark, letterSpacing: 1 },
  ending: { color: colors.cyan, textShadowColor: tint(colors.cyan, 0.6), textShadowRadius: 10 },
});
