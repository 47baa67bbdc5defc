import { aLineup, anEvent } from "../../../tests/support/league.js";
import { aLiveMatch, play } from "../../../tests/support/matchState.js";
import { statsEntriesOf } from "./statsEntries.js";

test("a live goal changes no statistics document", () => {
  const before = aLiveMatch(aLineup("home", ["rossi"]));
  const after = play(before, anEvent("goal", "aurora", { playerId: "rossi" }));

  expect(statsEntriesOf(after)).toEqual(statsEntriesOf(before));
});

test("a suspended match is listed for its teams and counts for nothing", () => {
  const suspended = aLiveMatch(aLineup("home", ["rossi"]), { type: "suspend" });

  expect(statsEntriesOf(suspended)).toEqual({
    "teamMatches/aurora": expect.objectContaining({ status: "suspended", result: null }),
    "teamMatches/borgo": expect.objectContaining({ status: "suspended", result: null }),
  });
});
