import { aLineup, anEvent } from "../../../tests/support/league.js";
import { aFinishedMatch, aScheduledMatch, play } from "../../../tests/support/matchState.js";
import { withRatings } from "../match/rating.js";
import { matchTalliesOf } from "./matchTallies.js";
import { figuresOf } from "./tally.js";

const STARTS = aLineup("home", ["rossi"], ["verdi"]);
const SITS = aLineup("home", ["verdi"], ["rossi"]);
const AWARD = { type: "award", awarded: { homeScore: 0, awayScore: 3 } };

const byRossi = (type, minute = 10) => anEvent(type, "aurora", { playerId: "rossi", minute });

function aChange(playerOutId, playerId, time) {
  return anEvent("substitution", "aurora", { playerOutId, playerId, ...time });
}

function figuresOfRossi(...states) {
  return figuresOf(states.map((state) => matchTalliesOf(state, "home").rossi));
}

function ratedMatches(...ratings) {
  return ratings.map((rating) => withRatings(aFinishedMatch(STARTS), { rossi: rating }));
}

test("a goal, a penalty and 70+90 minutes are 2 goals, 1 penalty and 160 minutes", () => {
  const first = aFinishedMatch(STARTS, byRossi("goal"), aChange("rossi", "verdi", { minute: 70 }));
  const second = aFinishedMatch(STARTS, byRossi("penaltyGoal"));

  expect(figuresOfRossi(first, second)).toMatchObject({ goals: 2, penalties: 1, minutes: 160 });
});

test("two goals and an own goal are 2 goals", () => {
  const match = aFinishedMatch(STARTS, byRossi("goal"), byRossi("goal"), byRossi("ownGoal"));

  expect(figuresOfRossi(match)).toMatchObject({ goals: 2, ownGoals: 1 });
});

test("a missed penalty is neither a goal nor a penalty scored", () => {
  const match = aFinishedMatch(STARTS, byRossi("penaltyMiss"));

  expect(figuresOfRossi(match)).toMatchObject({ goals: 0, penalties: 0, missedPenalties: 1 });
});

test("coming on at 90+3' is 1 appearance of 1 minute", () => {
  const match = aFinishedMatch(SITS, aChange("verdi", "rossi", { minute: 90, addedTime: 3 }));

  expect(figuresOfRossi(match)).toMatchObject({ appearances: 1, starts: 0, minutes: 1 });
});

test("an unused substitute has no tally", () => {
  expect(Object.keys(matchTalliesOf(aFinishedMatch(SITS), "home"))).toEqual(["verdi"]);
});

test("a card on the bench counts, and is no appearance", () => {
  const match = aFinishedMatch(SITS, byRossi("red"));

  expect(figuresOfRossi(match)).toMatchObject({ reds: 1, appearances: 0, minutes: 0 });
});

test("a second yellow is one sending-off, even with its red card entered too", () => {
  const cards = [byRossi("yellow", 20), byRossi("yellow", 60), byRossi("red", 60)];

  expect(figuresOfRossi(aFinishedMatch(STARTS, ...cards))).toMatchObject({ yellows: 1, reds: 1 });
});

test("6 goals without a line-up and 1 in 90 minutes are 7 goals and 1 per 90", () => {
  const aHatTrick = () => aFinishedMatch(byRossi("goal"), byRossi("goal"), byRossi("goal"));

  const figures = figuresOfRossi(aHatTrick(), aHatTrick(), aFinishedMatch(STARTS, byRossi("goal")));

  expect(figures).toMatchObject({
    goals: 7,
    goalsPer90: 1,
    goalsPerMatch: 1,
    appearances: 1,
    matchesWithoutLineup: 2,
  });
});

test("with no line-up at all, appearances, minutes and ratios are unknown", () => {
  const figures = figuresOfRossi(aFinishedMatch(byRossi("goal")));

  expect(figures).toMatchObject({ goals: 1, appearances: null, minutes: null, goalsPer90: null });
});

test("minutes set to 0 give no ratio per 90", () => {
  const override = { type: "overrideMinutes", playerId: "rossi", minutes: 0 };
  const match = play(aFinishedMatch(STARTS, byRossi("goal")), override);

  expect(figuresOfRossi(match)).toMatchObject({ appearances: 1, minutes: 0, goalsPer90: null });
});

test("a ratio rounds half up: 1 goal in 80 minutes is 1.13 per 90", () => {
  const match = aFinishedMatch(STARTS, byRossi("goal"), aChange("rossi", "verdi", { minute: 80 }));

  expect(figuresOfRossi(match).goalsPer90).toBe(1.13);
});

test("6, 6.5 and no rating give no average", () => {
  expect(figuresOfRossi(...ratedMatches(6, 6.5, null)).averageRating).toBeNull();
});

test("6, 6.5, no rating and 7 give an average of 6.5", () => {
  expect(figuresOfRossi(...ratedMatches(6, 6.5, null, 7)).averageRating).toBe(6.5);
});

describe("a clean sheet", () => {
  function keepersOf(state) {
    const tallies = Object.entries(matchTalliesOf(state, "home"));
    return tallies.filter(([, tally]) => tally.cleanSheets).map(([playerId]) => playerId);
  }

  test("is the substitute's when the keeper is changed at 5'", () => {
    const match = aFinishedMatch(STARTS, aChange("rossi", "verdi", { minute: 5 }));

    expect(keepersOf(match)).toEqual(["verdi"]);
  });

  test("is both keepers' when each plays a half", () => {
    const match = aFinishedMatch(STARTS, aChange("rossi", "verdi", { minute: 46 }));

    expect(keepersOf(match)).toEqual(["rossi", "verdi"]);
  });

  test("is a share of the matches of which the keeper played half", () => {
    const cameOnEarly = aFinishedMatch(SITS, aChange("verdi", "rossi", { minute: 5 }));
    const cameOnLate = aFinishedMatch(SITS, aChange("verdi", "rossi", { minute: 88 }));
    const conceded = aFinishedMatch(STARTS, anEvent("goal", "borgo"));

    expect(figuresOfRossi(cameOnEarly, cameOnLate, conceded).cleanSheetShare).toBe(50);
  });
});

test("a player keeps what they did on the pitch when the result is awarded", () => {
  const match = play(aFinishedMatch(STARTS, byRossi("goal")), AWARD);

  expect(figuresOfRossi(match)).toMatchObject({ goals: 1, minutes: 90, cleanSheets: 1 });
});

test.each([
  ["a win on the pitch that is awarded 0–3", "aurora", { homeScore: 0, awayScore: 3 }, 0],
  ["a defeat that is awarded 3–0", "borgo", { homeScore: 3, awayScore: 0 }, 100],
  ["a match that both lose", "aurora", { homeScore: 3, awayScore: 0, bothLose: true }, 0],
])("matches won follow the table in %s", (_, scoringTeamId, awarded, winShare) => {
  const played = aFinishedMatch(STARTS, anEvent("goal", scoringTeamId));

  expect(figuresOfRossi(play(played, { type: "award", awarded })).winShare).toBe(winShare);
});

test("a match awarded without being played gives nobody an appearance", () => {
  expect(matchTalliesOf(play(aScheduledMatch(), STARTS, AWARD), "home")).toEqual({});
});

test("a void match is no part of the share of matches won", () => {
  const won = aFinishedMatch(STARTS, byRossi("goal"));
  const voided = { ...won, match: { ...won.match, voidReason: "withdrawn" } };

  expect(figuresOfRossi(won, voided)).toMatchObject({ appearances: 2, winShare: 100 });
});
