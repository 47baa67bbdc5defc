import { aLineup, anEvent, aResult } from "../../../tests/support/league.js";
import {
  afterMinutes,
  aScheduledLeg,
  aScheduledMatch,
  play,
  TO_EXTRA_TIME,
  TO_LAST_PERIOD,
  TO_SECOND_HALF,
} from "../../../tests/support/matchState.js";
import { goalBandsOf } from "../stats/goalBands.js";
import { teamPerformanceOf } from "../stats/teamMatch.js";
import { formatMinute, minuteAt } from "./clock.js";
import { fullScoreOf } from "./deciders.js";
import { withMatch } from "./matchRecord.js";
import { appearancesOf } from "./pitch.js";
import { aggregateNoteOf, formatFullScore, verdictNoteOf } from "./resultLabels.js";

const FINISH = { type: "finish" };
const FOUR_TWO = { homeScore: 4, awayScore: 2 };
const LATE_GOAL = anEvent("goal", "aurora", { minute: 102 });

const aLeg = (...commands) => play(aScheduledLeg(), ...commands);

function minutesWithChangeAt(minute, tie) {
  const change = anEvent("substitution", "aurora", {
    minute,
    playerId: "neri",
    playerOutId: "riva",
  });
  const lineup = aLineup("home", ["zoff", "riva"], ["neri"]);
  const state = play(aScheduledLeg(tie), lineup, ...TO_LAST_PERIOD, change, FINISH);
  return appearancesOf(state).map(({ minutesPlayed }) => minutesPlayed);
}

describe("extra time", () => {
  test("gives 95 and 25 minutes for a change at 95', and the others 120", () => {
    expect(minutesWithChangeAt(95)).toEqual([120, 95, 25]);
  });

  test("gives 90 and 30 minutes for a change just before it", () => {
    expect(minutesWithChangeAt(91)).toEqual([120, 90, 30]);
  });

  test("lasts as long as its round says", () => {
    expect(minutesWithChangeAt(95, { rules: { extraPeriodLength: 10 } })).toEqual([110, 95, 15]);
  });

  test("gives nobody more than 120 minutes, however long the match is set to be", () => {
    const leg = aScheduledLeg();
    const competition = { ...leg.match.competition, matchLength: 100 };
    const commands = [aLineup("home", ["zoff"]), ...TO_LAST_PERIOD, FINISH];

    const state = play(withMatch(leg, { competition }), ...commands);

    expect(appearancesOf(state)).toMatchObject([{ minutesPlayed: 120 }]);
  });

  test("reads 102' in its twelfth minute", () => {
    expect(formatMinute(minuteAt(aLeg(...TO_EXTRA_TIME).match, afterMinutes(11.5)))).toBe("102'");
  });

  test("puts a goal at 102' in the last band", () => {
    const { scoredAt } = teamPerformanceOf(aLeg(...TO_EXTRA_TIME, LATE_GOAL, FINISH), "home");

    expect(goalBandsOf(scoredAt).counts).toEqual([0, 0, 0, 0, 0, 1]);
  });

  test("is undone with the whistle that led to it", () => {
    const undo = { type: "removeEvent", eventId: "whistle" };

    const { match } = aLeg(...TO_SECOND_HALF, { id: "whistle", type: "endRegularTime" }, undo);

    expect(match).toEqual(aLeg(...TO_SECOND_HALF).match);
  });

  test("is refused in a league", () => {
    expect(() => play(aScheduledMatch(), ...TO_EXTRA_TIME)).toThrow("non prevede i supplementari");
  });
});

describe("a stated result", () => {
  test("adds no field to a league match", () => {
    const { match } = play(aScheduledMatch(), {
      ...aResult(1, 1),
      extraTime: false,
      shootOut: null,
    });

    expect(Object.keys(match)).toEqual(Object.keys(aScheduledMatch().match));
  });

  test("keeps the extra time that was covered live", () => {
    const { match } = aLeg(...TO_EXTRA_TIME, aResult(1, 0));

    expect(formatFullScore(fullScoreOf(match))).toBe("1–0 d.t.s.");
  });

  test.each([aResult(2, 1), { type: "takeBack" }])(
    "loses its shoot-out to a later $type",
    (command) => {
      const { match } = aLeg({ ...aResult(1, 1), shootOut: FOUR_TWO }, command);

      expect(match).not.toHaveProperty("shootOut");
    },
  );

  test.each([
    ["after a win", {}, { ...aResult(2, 1), shootOut: FOUR_TWO }, "già decisa"],
    [
      "in a first leg",
      { rules: { legs: 2 } },
      { ...aResult(1, 1), shootOut: FOUR_TWO },
      "non prevede",
    ],
    ["that is level", {}, { ...aResult(1, 1), shootOut: { homeScore: 3, awayScore: 3 } }, "parità"],
  ])("takes no shoot-out %s", (_, tie, result, message) => {
    expect(() => play(aScheduledLeg(tie), result)).toThrow(message);
  });
});

describe("a second leg after a 1–2", () => {
  function secondLeg({ rules, ...tie }, ...commands) {
    const firstLeg = { homeScore: 1, awayScore: 2 };
    return play(
      aScheduledLeg({ leg: 2, firstLeg, rules: { legs: 2, ...rules }, ...tie }),
      ...commands,
    ).match;
  }

  test("shows the first leg before it is played", () => {
    expect(aggregateNoteOf(secondLeg({}))).toBe("Andata 1–2");
  });

  test("shows the aggregate beside its score", () => {
    expect(aggregateNoteOf(secondLeg({}, aResult(2, 0)))).toBe("Andata 1–2 · Totale 3–2");
  });

  test("names no winner while it is played", () => {
    expect(verdictNoteOf(secondLeg({}, { type: "start" }))).toBeNull();
  });

  test.each([
    ["Passa Borgo", {}, aResult(0, 0)],
    ["Passa Aurora per i gol in trasferta", { rules: { awayGoals: true } }, aResult(1, 0)],
    ["Vince Aurora ai supplementari", { prize: "title" }, { ...aResult(2, 0), extraTime: true }],
    ["Si salva Aurora ai rigori", { prize: "safety" }, { ...aResult(1, 0), shootOut: FOUR_TWO }],
    [
      "Passa Borgo per il miglior piazzamento",
      { rules: { ifLevel: "betterPlaced" }, betterPlacedId: "borgo" },
      aResult(1, 0),
    ],
    ["Esito dei rigori in attesa", {}, aResult(1, 0)],
  ])("can read «%s»", (note, tie, result) => {
    expect(verdictNoteOf(secondLeg(tie, result))).toBe(note);
  });
});
