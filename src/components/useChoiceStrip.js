import { useEffect, useRef, useState } from "react";

/**
 * A row of choices that scrolls sideways, and keeps the chosen `value` in sight. `stripProps` are
 * for its ScrollView, and `measure(option.value)` is the `onLayout` of each choice.
 */
export function useChoiceStrip(value) {
  const strip = useRef(null);
  const [stripWidth, setStripWidth] = useState(0);
  const [middles, setMiddles] = useState({});
  const chosenMiddle = middles[value];

  useEffect(() => {
    if (!stripWidth || !chosenMiddle) return;
    strip.current?.scrollTo({ x: Math.max(0, chosenMiddle - stripWidth / 2) });
  }, [stripWidth, chosenMiddle]);

  function measure(optionValue) {
    return ({ nativeEvent: { layout } }) => {
      setMiddles((known) => ({ ...known, [optionValue]: layout.x + layout.width / 2 }));
    };
  }

  const stripProps = {
    ref: strip,
    horizontal: true,
    showsHorizontalScrollIndicator: false,
    keyboardShouldPersistTaps: "handled",
    onLayout: ({ nativeEvent }) => setStripWidth(nativeEvent.layout.width),
  };
  return { stripProps, measure };
}
