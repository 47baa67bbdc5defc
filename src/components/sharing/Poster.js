import { StyleSheet, View } from "react-native";
import { colors, fonts, radius, space, tint } from "../../theme/tokens.js";
import { Text } from "../Text.js";
import { TAGLINE, Wordmark } from "../Wordmark.js";
import { Floodlights } from "./Floodlights.js";

export const POSTER_WIDTH = 360;

export const CUT_NOTE_HEIGHT = 18;
const HEAD_HEIGHT = 54;
const FOOT_HEIGHT = 44;

function formatOf(value, label, height, margin) {
  return { value, label, height, margin, room: height - 2 * margin - HEAD_HEIGHT - FOOT_HEIGHT };
}

/** A 4:5 post, and a 9:16 story, whose ends the networks cover. `room` is the height of the content. */
export const POSTER_FORMATS = [
  formatOf("post", "Post", 450, 12),
  formatOf("story", "Storia", 640, 60),
];

/** A picture looks the same from every phone, so its text ignores the reader's size. */
export function PosterText({ size, font = fonts.semibold, style, ...props }) {
  const lettering = { fontFamily: font, fontSize: size, lineHeight: size * 1.25 };
  return <Text allowFontScaling={false} numberOfLines={1} style={[lettering, style]} {...props} />;
}

export function PosterPanel({ style, ...props }) {
  return <View style={[styles.panel, style]} {...props} />;
}

/** Under a list that is longer than the picture. `noun` is a plural, such as "partite". */
export function CutNote({ shown, total, noun }) {
  if (shown === total) return null;

  return (
    <PosterText size={9} color={colors.secondary} align="center" style={styles.cutNote}>
      {`${shown} ${noun} su ${total}: le altre sono nell'app`}
    </PosterText>
  );
}

/** The frame of a picture to share, in one of the `POSTER_FORMATS`. */
export function Poster({ format, kicker, title, children }) {
  const { height, margin } = format;
  return (
    <View style={[styles.poster, { height, paddingVertical: margin }]}>
      <Floodlights width={POSTER_WIDTH} height={height} footRoom={margin + FOOT_HEIGHT - 2} />
      <View style={styles.head}>
        <PosterText size={10} color={colors.cyan} style={styles.kicker}>
          {kicker}
        </PosterText>
        <PosterText size={title.length > 22 ? 20 : 28} font={fonts.figure} style={styles.title}>
          {title}
        </PosterText>
      </View>
      <View style={styles.content}>{children}</View>
      <View style={styles.foot}>
        <Wordmark size={17} />
        <PosterText size={8} font={fonts.regular} color={colors.secondary}>
          {TAGLINE}
        </PosterText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { width: POSTER_WIDTH, paddingHorizontal: space.gutter, backgroundColor: colors.page },
  head: { height: HEAD_HEIGHT, alignItems: "center", justifyContent: "center" },
  kicker: { letterSpacing: 1.2, textTransform: "uppercase" },
  title: { letterSpacing: 0.5, textTransform: "uppercase" },
  content: { flex: 1, justifyContent: "center" },
  foot: { height: FOOT_HEIGHT, alignItems: "center", justifyContent: "flex-end" },
  cutNote: { marginTop: space.tiny },
  panel: {
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: tint(colors.cyan, 0.25),
    backgroundColor: tint(colors.card, 0.88),
    overflow: "hidden",
  },
});
