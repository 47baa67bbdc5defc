import { isWaitingForSignal } from "./entries.js";

const tappedAt = (at, refusal = null) => ({ command: { at }, refusal });

test("a tap still unsent after five seconds is waiting for signal", () => {
  expect(isWaitingForSignal([tappedAt(1000)], 6000)).toBe(true);
});

test("a tap that was just made is not waiting for signal yet", () => {
  expect(isWaitingForSignal([tappedAt(1000)], 2000)).toBe(false);
});

test("taps behind a refused one wait for the reporter, not for signal", () => {
  expect(isWaitingForSignal([tappedAt(1000, "Non si può."), tappedAt(1000)], 6000)).toBe(false);
});
