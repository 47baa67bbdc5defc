import { aLiveMatch } from "../../../tests/support/matchState.js";
import { hasLateTap, withWaitingEntries } from "./entries.js";

const tappedAt = (at) => ({ command: { at } });

test("a tap still unsent after five seconds is late", () => {
  expect(hasLateTap([tappedAt(1000)], 6000)).toBe(true);
});

test("a tap that was just made is not late yet", () => {
  expect(hasLateTap([tappedAt(1000)], 2000)).toBe(false);
});

test("a command that this app does not know leaves its match as it is", () => {
  const state = aLiveMatch();

  expect(withWaitingEntries(state, [{ command: { id: "kick", type: "shootOut" } }])).toBe(state);
});
