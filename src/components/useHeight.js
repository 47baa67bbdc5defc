import { useState } from "react";

/** The `height` of the view that is given `onLayout`. */
export function useHeight() {
  const [height, setHeight] = useState(0);
  return { height, onLayout: ({ nativeEvent }) => setHeight(nativeEvent.layout.height) };
}
