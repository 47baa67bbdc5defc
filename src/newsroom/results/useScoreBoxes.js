import { useState } from "react";
import { boxesOf, boxKeyOf, nextEmptyBox, previousBox, withTyped } from "./entries.js";

/**
 * `propsOf(row, side)` for each score's input. A digit moves the focus on to the next empty box,
 * and deleting in an empty box moves it back.
 */
export function useScoreBoxes(rows, change) {
  const [inputs] = useState(() => new Map());
  const boxes = boxesOf(rows);
  const [firstKey] = useState(() => boxes.find((box) => box.text === "")?.key);
  const focus = (box) => inputs.get(box?.key)?.focus();

  return function propsOf({ match, entry }, side) {
    const key = boxKeyOf(match, side);

    function type(text) {
      const next = withTyped(entry, side, text);
      change(match, next);
      const isLonger = text.length > entry[side].length;
      if (isLonger && next[side] !== entry[side]) focus(nextEmptyBox(boxes, key));
    }

    function stepBack({ nativeEvent }) {
      if (nativeEvent.key === "Backspace" && entry[side] === "") focus(previousBox(boxes, key));
    }

    function remember(input) {
      inputs.set(key, input);
    }

    return {
      ref: remember,
      value: entry[side],
      autoFocus: key === firstKey,
      onChangeText: type,
      onKeyPress: stepBack,
    };
  };
}
