import { act, fireEvent, screen } from "@testing-library/react-native";
import { MINUTE } from "../../functions/domain/time.js";

// A touch carries its own time, so no test depends on how fast it runs.
let clock = 0;

/** Touches a control `after` milliseconds since the last touch, `y` points down the screen. */
export async function touch(name, { role = "button", after = MINUTE, y = 500 } = {}) {
  const control = await screen.findByRole(role, { name, disabled: false });
  clock += after;
  await act(async () => {
    fireEvent.press(control, { timeStamp: clock, nativeEvent: { pageX: 100, pageY: y } });
  });
}

/** A double tap on `first`, whose second touch finds `second` under the thumb. */
export async function doubleTap(first, second = first) {
  await touch(first);
  await touch(second, { after: 150, y: 506 });
}
