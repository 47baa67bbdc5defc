import Ionicons from "@expo/vector-icons/Ionicons";
import { colors, sizes } from "../theme/tokens.js";

/** An Ionicons glyph. It is decoration: the control around it carries the label. */
export function Icon({ name, color = colors.cyan, size = sizes.icon }) {
  return <Ionicons name={name} color={color} size={size} aria-hidden />;
}
