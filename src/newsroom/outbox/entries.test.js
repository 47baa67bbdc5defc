import { aLiveMatch } from "../../../tests/support/matchState.js";
import { hasLateTap, nextBatch, withWaitingEntries } from "./entries.js";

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

test("clearing a match is sent apart from the taps before and after it", () => {
  const [goal, clearing, start] = ["addEvent", "takeBack", "start"].map((type) => ({
    command: { type },
  }));

  expect(nextBatch([goal, clearing, start])).toEqual([goal]);
  expect(nextBatch([clearing, start])).toEqual([clearing]);
});

describe("an update", () => {
  const update = { updateChange: {} };
  const [goal, clearing, start] = ["addEvent", "takeBack", "start"].map((type) => ({
    command: { type },
  }));

  test("waits for the kick-off before it", () => {
    expect(nextBatch([{ ...start, refusal: "No." }, update])).toEqual([]);
  });

  test("lets a later goal go first", () => {
    expect(nextBatch([update, goal])).toEqual([goal]);
  });

  test("holds back no goal when it is refused", () => {
    expect(nextBatch([{ ...update, refusal: "No." }, goal])).toEqual([goal]);
  });

  test("goes before the match is cleared", () => {
    expect(nextBatch([update, clearing, start])).toEqual([update]);
  });
});
