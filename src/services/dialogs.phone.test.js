import { Alert } from "react-native";
import { dialogs } from "./dialogs.js";

const QUESTION = { title: "Fischio finale?", confirmLabel: "È finita" };

async function pressAfter(milliseconds, label) {
  await jest.advanceTimersByTimeAsync(milliseconds);
  const [, , buttons] = Alert.alert.mock.lastCall;
  buttons.find(({ text }) => text === label).onPress();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Alert, "alert").mockImplementation(() => {});
});

test("a question that was read gets its answer", async () => {
  const answer = dialogs.confirm(QUESTION);

  await pressAfter(900, "È finita");

  expect(await answer).toBe(true);
});

test("a question answered by the double tap that raised it is asked again", async () => {
  const answer = dialogs.confirm(QUESTION);

  await pressAfter(180, "È finita");
  await pressAfter(900, "Annulla");

  expect(await answer).toBe(false);
});
