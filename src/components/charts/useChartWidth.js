import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { space } from "../../theme/tokens.js";

/** A chart's width, and the `onLayout` that measures it. Until then it is that of a page's card. */
export function useChartWidth() {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width - 4 * space.gutter);

  function onLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0) setWidth(layout.width);
  }

  return { width, onLayout };
}
