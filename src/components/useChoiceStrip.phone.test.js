import { fireEvent, render, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { Chips } from "./Chips.js";
import { Segments } from "./Segments.js";

const OPTIONS = [
  { value: "timeline", label: "Eventi" },
  { value: "media", label: "Media" },
];

function layOut(element, layout) {
  fireEvent(element, "layout", { nativeEvent: { layout } });
}

test.each([
  ["Segments", Segments],
  ["Chips", Chips],
])("%s scroll to a chosen option that lies beyond the edge", (_, Choices) => {
  render(<Choices options={OPTIONS} value="media" />);
  const strip = screen.UNSAFE_getByType(ScrollView);
  strip.instance.scrollTo.mockClear();

  layOut(strip, { x: 0, width: 300 });
  layOut(screen.getByLabelText("Media"), { x: 320, width: 60 });

  expect(strip.instance.scrollTo.mock.calls).toEqual([[{ x: 200 }]]);
});
