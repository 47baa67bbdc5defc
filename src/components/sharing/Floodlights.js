import { StyleSheet } from "react-native";
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from "react-native-svg";
import { colors } from "../../theme/tokens.js";

/** A ground at night: two beams from the top corners, and the centre circle around the foot. */
export function Floodlights({ width, height, footRoom }) {
  const middle = width / 2;
  const horizon = height - 2 * footRoom;
  const reach = height * 0.8;
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="night" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.pageGlow} />
          <Stop offset="0.7" stopColor={colors.page} />
        </LinearGradient>
        <LinearGradient id="beam" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.cyan} stopOpacity={0.13} />
          <Stop offset="1" stopColor={colors.blue} stopOpacity={0} />
        </LinearGradient>
        <LinearGradient
          id="chalk"
          gradientUnits="userSpaceOnUse"
          x1="0"
          y1={horizon}
          x2="0"
          y2={height}
        >
          <Stop offset="0" stopColor={colors.cyan} stopOpacity={0} />
          <Stop offset="1" stopColor={colors.cyan} stopOpacity={0.22} />
        </LinearGradient>
        <RadialGradient id="glow">
          <Stop offset="0" stopColor={colors.cyan} stopOpacity={0.6} />
          <Stop offset="0.35" stopColor={colors.blue} stopOpacity={0.26} />
          <Stop offset="1" stopColor={colors.blue} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={width} height={height} fill="url(#night)" />
      <Path d={`M0 0L${width * 0.25} ${reach}H${width * 1.3}Z`} fill="url(#beam)" />
      <Path d={`M${width} 0L${width * 0.75} ${reach}H${width * -0.3}Z`} fill="url(#beam)" />
      <Circle cx={0} cy={0} r={170} fill="url(#glow)" />
      <Circle cx={width} cy={0} r={170} fill="url(#glow)" />
      <Ellipse cx={middle} cy={height + 50} rx={width} ry={150} fill="url(#glow)" />
      <G fill="none" stroke="url(#chalk)">
        <Ellipse cx={middle} cy={height} rx={width * 0.36} ry={footRoom} />
        <Path d={`M${middle} ${horizon}V${height - footRoom}`} />
      </G>
    </Svg>
  );
}
