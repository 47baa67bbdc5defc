import { fireEvent, render, screen } from "@testing-library/react-native";
import { doubleTap, touch } from "../../tests/support/touches.js";
import { Touchable } from "./Touchable.js";

let pressed;

beforeEach(() => {
  pressed = [];
  const keyProps = (label) => ({ label, onPress: () => pressed.push(label) });
  render(
    <>
      <Touchable {...keyProps("Rossi")} />
      <Touchable {...keyProps("Neri")} />
      <Touchable repeats {...keyProps("Più")} />
    </>,
  );
});

test("a double tap presses once", async () => {
  await doubleTap("Rossi");

  expect(pressed).toEqual(["Rossi"]);
});

test.each(["Neri", "Più"])("a double tap spares %s, which came under the thumb", async (other) => {
  await doubleTap("Rossi", other);

  expect(pressed).toEqual(["Rossi"]);
});

test("a second tap half a second later counts", async () => {
  await touch("Rossi");
  await touch("Rossi", { after: 500 });

  expect(pressed).toEqual(["Rossi", "Rossi"]);
});

test("a quick tap on the next row counts", async () => {
  await touch("Rossi", { y: 500 });
  await touch("Neri", { y: 544, after: 150 });

  expect(pressed).toEqual(["Rossi", "Neri"]);
});

test("a key that repeats counts each quick tap", async () => {
  await doubleTap("Più");

  expect(pressed).toEqual(["Più", "Più"]);
});

test("a screen reader's press is never half of a double tap", async () => {
  await touch("Rossi");

  fireEvent.press(screen.getByRole("button", { name: "Neri" }));

  expect(pressed).toEqual(["Rossi", "Neri"]);
});

test.each([
  ["a mouse's double click presses once", [1, 2], ["Rossi"]],
  ["a mouse's two single clicks both count", [1, 1], ["Rossi", "Rossi"]],
])("%s", (_, clickCounts, expected) => {
  for (const detail of clickCounts) {
    const nativeEvent = { pageX: 9, pageY: 9, pointerType: "mouse", detail };
    fireEvent.press(screen.getByRole("button", { name: "Rossi" }), { timeStamp: 0, nativeEvent });
  }

  expect(pressed).toEqual(expected);
});
