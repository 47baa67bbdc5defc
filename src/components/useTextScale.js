import { useWindowDimensions } from "react-native";
import { MAX_TEXT_SCALE } from "./Text.js";

/** How much larger than normal text is drawn, for a column whose width must grow with it. */
export function useTextScale() {
  return Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
}
