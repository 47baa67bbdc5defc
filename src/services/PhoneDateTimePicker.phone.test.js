import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { PhoneDateTimePicker } from "./PhoneDateTimePicker.js";

const KICKOFF = Date.parse("2026-10-18T15:00+02:00");
const LATER = Date.parse("2026-10-18T17:30+02:00");

function aPicker(onPick) {
  return (
    <PhoneDateTimePicker
      title="Orario"
      mode="time"
      instant={KICKOFF}
      onPick={onPick}
      onClose={jest.fn()}
    />
  );
}

const nativePicker = () => screen.getByTestId("phonePicker");

test("gives the instant that was picked", () => {
  const onPick = jest.fn();
  render(aPicker(onPick));

  fireEvent(nativePicker(), "valueChange", {}, new Date(LATER));
  if (Platform.OS === "ios") fireEvent.press(screen.getByText("Conferma"));

  expect(onPick).toHaveBeenCalledWith(LATER);
});

// Android's dialog goes back to its first value when it is given a new value or handler.
if (Platform.OS === "android") {
  test("an open dialog is given nothing new when the screen behind it renders", () => {
    render(aPicker(jest.fn()));
    const firstProps = nativePicker().props;

    screen.rerender(aPicker(jest.fn()));

    expect(nativePicker().props).toEqual(firstProps);
  });
}
