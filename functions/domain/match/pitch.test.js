import { aLineup, anEvent, aResult } from "../../../tests/support/league.js";
import {
  aFinishedMatch,
  afterMinutes,
  aLiveMatch,
  aScheduledMatch,
  play,
} from "../../../tests/support/matchState.js";
import { appearancesOf } from "./pitch.js";
import { withRecord } from "./matchRecord.js";

const LINEUP = aLineup("home", ["neri", "sala"], ["riva", "testa"]);
const change = (playerOutId, playerId, minute, addedTime) =>
  anEvent("substitution", "aurora", { playerOutId, playerId, minute, addedTime });
const card = (type, playerId, minute) => anEvent(type, "aurora", { playerId, minute });
const minutesIn = (state) =>
  Object.fromEntries(
    appearancesOf(state).map(({ playerId, minutesPlayed }) => [playerId, minutesPlayed]),
  );
const minutesAfter = (...events) => minutesIn(aFinishedMatch(LINEUP, ...events));

test.each([
  [{ category: "u17" }, 90],
  [{ category: "u16" }, 80],
  [{ category: "u15" }, 80],
  [{ category: "u14" }, 80],
  [{ category: "u15", matchLength: 70 }, 70],
])("a starter in %j plays %i minutes", (competition, minutes) => {
  expect(minutesIn(play(aScheduledMatch(competition), LINEUP, aResult(0, 0))).neri).toBe(minutes);
});

test("an unused substitute has no Appearance", () => {
  expect(Object.keys(minutesAfter())).toEqual(["neri", "sala"]);
});

test("a change at 60' gives 60 and 30", () => {
  expect(minutesAfter(change("neri", "riva", 60))).toMatchObject({ neri: 60, riva: 30 });
});

test("a change at 46', as one in the interval reads, gives 45 minutes each", () => {
  expect(minutesAfter(change("neri", "riva", 46))).toMatchObject({ neri: 45, riva: 45 });
});

describe("a change at 20' and a final whistle at 30'", () => {
  const changed = aLiveMatch(LINEUP, change("neri", "riva", 20));
  const whistle = { id: "final", type: "finish", at: afterMinutes(29.5) };
  const endedThere = play(changed, { ...whistle, endMinute: 30 });

  test("give 30, 20 and 10 minutes if the match ended there", () => {
    expect(minutesIn(endedThere)).toEqual({ sala: 30, neri: 20, riva: 10 });
  });

  test("give the full length if the whistle carries no answer", () => {
    expect(minutesIn(play(changed, whistle))).toEqual({ sala: 90, neri: 20, riva: 70 });
  });

  test("give the full length again once that whistle is taken back", () => {
    const undo = { type: "removeEvent", eventId: "final" };

    expect(minutesIn(play(endedThere, undo, { type: "finish" })).sala).toBe(90);
  });
});

test("whoever comes on at 90+3' has 1 minute", () => {
  expect(minutesAfter(change("neri", "riva", 90, 3))).toMatchObject({ neri: 90, riva: 1 });
});

test("on at 60' and sent off at 74' is 14 minutes", () => {
  expect(minutesAfter(change("neri", "riva", 60), card("red", "riva", 74)).riva).toBe(14);
});

test("off at the interval and sent off on the bench at 62' is 45 minutes", () => {
  expect(minutesAfter(change("neri", "riva", 46), card("red", "neri", 62)).neri).toBe(45);
});

test("a second yellow ends a player's minutes", () => {
  expect(minutesAfter(card("yellow", "neri", 20), card("yellow", "neri", 55)).neri).toBe(55);
});

test("a booking on the bench gives no Appearance", () => {
  expect(minutesAfter(card("yellow", "riva", 30))).toEqual({ neri: 90, sala: 90 });
});

test("substitutions have no cap, and a player may come back on", () => {
  const changes = [10, 30, 50, 70].flatMap((minute) => [
    change("neri", "riva", minute),
    change("riva", "neri", minute + 10),
  ]);

  expect(minutesAfter(...changes)).toMatchObject({ neri: 50, riva: 40 });
});

test.each([
  ["riva non è in campo", [change("riva", "testa", 60)]],
  ["sala è già in campo", [change("neri", "sala", 60)]],
  ["ospite non è in distinta", [change("neri", "ospite", 60)]],
  ["riva è stato espulso", [card("red", "riva", 30), change("neri", "riva", 60)]],
])("a substitution is refused when %s", (cause, events) => {
  expect(() => aLiveMatch(LINEUP, ...events)).toThrow(`Sostituzione al 60': ${cause}.`);
});

test.each([
  ["neri non è in campo", [change("neri", "riva", 30), change("neri", "testa", 60)]],
  ["riva è già in campo", [change("neri", "riva", 30), change("sala", "riva", 60)]],
  ["sala non è in campo", [card("red", "sala", 30), change("sala", "riva", 60)]],
])("with no line-up, a substitution is still refused when %s", (cause, events) => {
  expect(() => aLiveMatch(...events)).toThrow(`Sostituzione al 60': ${cause}.`);
});

test("a line-up can follow the substitutions that it explains", () => {
  expect(minutesIn(aFinishedMatch(change("neri", "riva", 60), LINEUP)).riva).toBe(30);
});

test("a player cannot be in both line-ups", () => {
  expect(() => aLiveMatch(LINEUP, aLineup("away", ["neri"]))).toThrow(
    "già nella distinta avversaria",
  );
});

test("a player cannot have an event for the side that he is playing against", () => {
  expect(() => aLiveMatch(LINEUP, anEvent("goal", "borgo", { playerId: "neri" }))).toThrow(
    "ha un evento con l'altra",
  );
});

describe("an awarded match", () => {
  const award = { type: "award", awarded: { homeScore: 3, awayScore: 0 } };

  test("that was abandoned at 30' gives its starters 30 minutes", () => {
    expect(
      minutesIn(aLiveMatch(LINEUP, { type: "suspend", at: afterMinutes(29.5) }, award)).neri,
    ).toBe(30);
  });

  test("that was never played has no Appearances", () => {
    expect(minutesIn(play(aScheduledMatch(), LINEUP, award))).toEqual({});
  });
});

test("twelve starters are refused", () => {
  expect(() => aLiveMatch(aLineup("home", [..."abcdefghijkl"]))).toThrow(
    "I titolari sono al massimo 11.",
  );
});

describe("an editor's override", () => {
  const override = (playerId, minutes) => ({ type: "overrideMinutes", playerId, minutes });
  const finished = aFinishedMatch(LINEUP);

  test("survives later changes", () => {
    const corrected = play(
      finished,
      override("neri", 75),
      { type: "reopen" },
      change("neri", "riva", 60),
    );

    expect(minutesIn(corrected)).toMatchObject({ neri: 75, riva: 30 });
  });

  test("can be taken away", () => {
    expect(minutesIn(play(finished, override("neri", 75), override("neri", null))).neri).toBe(90);
  });

  test("of 121 minutes is refused", () => {
    expect(() => play(finished, override("neri", 121))).toThrow("da 0 a 120");
  });

  test("for an unused substitute is refused", () => {
    expect(() => play(finished, override("riva", 10))).toThrow("non è sceso in campo");
  });
});

test("reopening a match keeps its ratings", () => {
  const rated = withRecord(aFinishedMatch(LINEUP), { ratings: { neri: 7 } });

  const corrected = play(rated, { type: "reopen" }, anEvent("goal", "aurora"), { type: "close" });

  expect(appearancesOf(corrected)[0]).toMatchObject({ playerId: "neri", rating: 7 });
});

test("Appearances list the starters by shirt and then who came on, however they were entered", () => {
  const players = [
    { playerId: "riva", shirtNumber: 2, starter: false },
    { playerId: "neri", shirtNumber: 9, starter: true },
    { playerId: "sala", shirtNumber: 1, starter: true },
  ];
  const lineup = { type: "setLineup", side: "home", lineup: { players } };

  const appearances = appearancesOf(aFinishedMatch(lineup, change("neri", "riva", 60)));

  expect(appearances.map(({ playerId }) => playerId)).toEqual(["sala", "neri", "riva"]);
});
