import { useState } from "react";
import { boxesOf, boxKeyOf, nextEmptyBox, previousBox, textIn, withTyped } from "./entries.js";

/**
 * `propsOf(row, field)` for each score's input. A digit moves the focus on to the next empty box,
 * and deleting in an empty box moves it back.
 */
export function useScoreBoxes(rows, change) {
  const [inputs] = useState(() => new Map());
  const boxes = boxesOf(rows);
  const [autoFocusKey, setAutoFocusKey] = useState(() => boxes.find((box) => box.text === "")?.key);

  // A shoot-out's boxes appear only with the digit that levels the tie.
  function focus(box) {
    const input = inputs.get(box?.key);
    if (input) input.focus();
    else setAutoFocusKey(box?.key);
  }

  return function propsOf(row, field) {
    const key = boxKeyOf(row.match, field);
    const value = textIn(row.entry, field);

    function type(text) {
      const entry = withTyped(row.entry, field, text);
      change(row.match, entry);
      const typedRows = rows.map((other) => (other === row ? { ...row, entry } : other));
      const isLonger = text.length > value.length;
      if (isLonger && entry[field] !== value) focus(nextEmptyBox(boxesOf(typedRows), key));
    }

    function stepBack({ nativeEvent }) {
      if (nativeEvent.key === "Backspace" && value === "") focus(previousBox(boxes, key));
    }

    function remember(input) {
      inputs.set(key, input);
    }

    return {
      ref: remember,
      value,
      autoFocus: key === autoFocusKey,
      onChangeText: type,
      onKeyPress: stepBack,
    };
  };
}
