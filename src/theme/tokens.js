/** A "#RRGGBB" colour at an opacity from 0 to 1. */
export function tint(color, opacity) {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, "0");
}

/** The faint fill and outline of a pill, a notice or a disc. */
export function tintedBox(color) {
  return { backgroundColor: tint(color, 0.1), borderColor: tint(color, 0.3) };
}

const WHITE = "#FFFFFF";
const CYAN = "#00D4FF";

export const colors = {
  page: "#0A0F1E",
  pageGlow: "#0D1F3C",
  card: "#0D1526",
  tabBar: "#0E1528",
  cyan: CYAN,
  sky: "#00BFFF",
  blue: "#0075FF",
  green: "#00FF9D",
  amber: "#FFB800",
  red: "#FF6B6B",
  text: WHITE,
  secondary: "#9AA3B2",
  hint: tint(WHITE, 0.5),
  outline: tint(CYAN, 0.15),
  edge: tint(CYAN, 0.35),
  track: tint(WHITE, 0.05),
  hairline: tint(WHITE, 0.08),
  backdrop: tint("#000000", 0.65),
};

export const space = { tiny: 4, small: 8, medium: 12, gutter: 16, large: 24, wide: 32, huge: 48 };

export const radius = { small: 8, control: 12, card: 16, pill: 20 };

export const sizes = { target: 44, button: 52, row: 56, icon: 20 };

export const fonts = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  figure: "Rajdhani_700Bold",
  wordmark: "Cinzel_700Bold",
};

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  cardTitle: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  strong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  article: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 26 },
  meta: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16, color: colors.secondary },
  pill: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fonts.semibold, fontSize: 10, lineHeight: 14 },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: "uppercase",
    color: colors.secondary,
  },
  cell: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, fontVariant: ["tabular-nums"] },
  keyCell: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18, fontVariant: ["tabular-nums"] },
  smallFigure: { fontFamily: fonts.figure, fontSize: 20, lineHeight: 24 },
  figure: { fontFamily: fonts.figure, fontSize: 26, lineHeight: 32 },
  score: { fontFamily: fonts.figure, fontSize: 44, lineHeight: 52 },
};

export const glow = { boxShadow: `0 4px 20px ${tint(colors.sky, 0.3)}` };
