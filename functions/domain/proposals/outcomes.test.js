import { aLineup, anEvent, aResult, randomId } from "../../../tests/support/league.js";
import {
  aFinishedMatch,
  afterMinutes,
  aLiveMatch,
  aScheduledLeg,
  aScheduledMatch,
  play,
  someKicks,
  TO_LAST_PERIOD,
  TO_SHOOT_OUT,
} from "../../../tests/support/matchState.js";
import { commandSchema } from "../match/commandSchema.js";
import { fullScoreOf } from "../match/deciders.js";
import { inMatchOrder, isGoal } from "../match/events.js";
import { appearancesOf } from "../match/pitch.js";
import { formatFullScore } from "../match/resultLabels.js";
import { outcomesOf } from "./outcomes.js";

const START = { type: "start" };
const FINISH = { type: "finish", at: afterMinutes(110) };
const PEOPLE = { riva: { name: "riva" }, neri: { name: "neri" } };

function aGoal(teamId, minute, playerId) {
  const command = anEvent("goal", teamId, { minute, playerId });
  return { ...command, at: afterMinutes(minute), seenEventIds: [] };
}

const TWO_ONE = [aGoal("aurora", 10, "riva"), aGoal("borgo", 20), aGoal("aurora", 30, "neri")];
const STATED = play(aScheduledMatch(), aResult(2, 1));

function outcomesFor(state, ...taps) {
  const commands = taps.map((tap) =>
    commandSchema.parse({ id: randomId(), at: afterMinutes(0), ...tap }),
  );
  const proposal = { id: "proposal", senderId: "dario", commands };
  return outcomesOf(state, proposal, { now: afterMinutes(200), people: PEOPLE });
}

function scoresOf(outcomes) {
  return outcomes.map(({ state }) => formatFullScore(fullScoreOf(state.match)));
}

function goalsIn({ state }) {
  const goals = inMatchOrder(state.record.events).filter(isGoal);
  return goals.map(({ minute, playerId }) => `${minute} ${playerId}`);
}

test("three late goals make a stated 2–1 a 2–1 with minutes and scorers", () => {
  const outcomes = outcomesFor(STATED, START, ...TWO_ONE, FINISH);

  expect(scoresOf(outcomes)).toEqual(["2–1"]);
  expect(goalsIn(outcomes[0])).toEqual(["10 riva", "20 null", "30 neri"]);
});

test("with four goals the owner has both scores to choose from", () => {
  const outcomes = outcomesFor(STATED, START, ...TWO_ONE, aGoal("aurora", 40), FINISH);

  expect(scoresOf(outcomes)).toEqual(["2–1", "3–1"]);
});

test("a 0–2 against a stated 2–1 is offered as 0–2, never 2–2", () => {
  const outcomes = outcomesFor(STATED, START, aGoal("borgo", 10), aGoal("borgo", 20));

  expect(scoresOf(outcomes)).toEqual(["2–1", "0–2"]);
});

test("taps that stop before the final whistle may have fewer goals", () => {
  expect(scoresOf(outcomesFor(STATED, START, TWO_ONE[0]))).toEqual(["2–1"]);
});

test("taps that end with fewer goals contradict the result", () => {
  expect(scoresOf(outcomesFor(STATED, START, TWO_ONE[0], FINISH))).toEqual(["2–1", "1–0"]);
});

test("a goal to which the desk gave another minute is not counted again", () => {
  const timed = play(aScheduledMatch(), aResult(1, 0), { type: "reopen" }, aGoal("aurora", 20));

  expect(scoresOf(outcomesFor(timed, START, TWO_ONE[0], FINISH))).toEqual(["1–0"]);
});

test("a goal that was tapped and undone fills nothing", () => {
  const undo = { type: "removeEvent", eventId: TWO_ONE[0].id };

  const [outcome] = outcomesFor(STATED, START, TWO_ONE[0], undo);

  expect(outcome.state.record.events).toEqual(STATED.record.events);
});

test("undoing a goal that had arrived leaves the stated result", () => {
  const stated = aLiveMatch(TWO_ONE[0], aResult(1, 0));

  const outcomes = outcomesFor(stated, { type: "removeEvent", eventId: TWO_ONE[0].id });

  expect(outcomes.map(goalsIn)).toEqual([["null null"]]);
});

test("an unnamed goal takes the desk's scorer whom no other tap names", () => {
  const scorers = { home: [{ playerId: "riva" }, { playerId: "neri" }], away: [] };
  const stated = play(aScheduledMatch(), { ...aResult(2, 0), scorers });

  const [outcome] = outcomesFor(stated, aGoal("aurora", 10), aGoal("aurora", 30, "riva"));

  expect(goalsIn(outcome)).toEqual(["10 neri", "30 riva"]);
});

test("taps that end the match at 30' give its starters 30 minutes", () => {
  const taps = [aLineup("home", ["riva", "neri"]), START, ...TWO_ONE, { ...FINISH, endMinute: 30 }];

  const [{ state }] = outcomesFor(STATED, ...taps);

  expect(appearancesOf(state).map(({ minutesPlayed }) => minutesPlayed)).toEqual([30, 30]);
});

test("a proposed result that differs is a choice between the two", () => {
  expect(scoresOf(outcomesFor(STATED, aResult(1, 1)))).toEqual(["2–1", "1–1"]);
});

test("a match that nobody has touched is played through by the taps", () => {
  const [{ state }] = outcomesFor(aScheduledMatch(), START, ...TWO_ONE, FINISH);

  expect(state.match).toMatchObject({ status: "finished", homeScore: 2, awayScore: 1 });
});

test("a card that the new owner entered too is left out", () => {
  const aCard = () => anEvent("yellow", "aurora", { playerId: "riva" });
  const card = aCard();

  const [{ leftOut }] = outcomesFor(aLiveMatch(aCard()), card);

  expect(leftOut).toEqual({ [card.id]: "C'era già." });
});

test("an early whistle sets the minutes of a match that the owner had whistled too", () => {
  const finished = aFinishedMatch(aLineup("home", ["riva"]));

  const [{ state }] = outcomesFor(finished, { ...FINISH, endMinute: 30 });

  expect(appearancesOf(state)).toMatchObject([{ minutesPlayed: 30 }]);
});

test("an early whistle cannot be undone to put a typed result into Live", () => {
  const [{ state }] = outcomesFor(STATED, { ...FINISH, id: "early", endMinute: 30 });

  expect(() => play(state, { type: "removeEvent", eventId: "early" })).toThrow(
    "mai stata in diretta",
  );
});

test("a goal whose scorer is gone still counts", () => {
  expect(outcomesFor(aLiveMatch(), aGoal("aurora", 10, "gone")).map(goalsIn)).toEqual([
    ["10 null"],
  ]);
});

describe("late taps of a tie", () => {
  const FOUR_TWO = someKicks("oo oo ox ox");
  const statedShootOut = (homeScore, awayScore) => ({
    ...aResult(0, 0),
    extraTime: true,
    shootOut: { homeScore, awayScore },
  });

  test("give a stated 1–0 its extra time", () => {
    const stated = play(aScheduledLeg(), aResult(1, 0));

    const outcomes = outcomesFor(stated, ...TO_LAST_PERIOD, aGoal("aurora", 112), FINISH);

    expect(scoresOf(outcomes)).toEqual(["1–0 d.t.s."]);
  });

  test("complete the kicks of a stated shoot-out", () => {
    const stated = play(
      aScheduledLeg(),
      ...TO_SHOOT_OUT,
      ...FOUR_TWO.slice(0, 3),
      statedShootOut(4, 2),
    );

    const outcomes = outcomesFor(stated, ...FOUR_TWO.slice(3), FINISH);

    expect(outcomes.map(({ state }) => state.match.shootOut.kicks.length)).toEqual([8]);
  });

  test("offer both shoot-outs when they differ", () => {
    const stated = play(aScheduledLeg(), statedShootOut(2, 4));

    const outcomes = outcomesFor(stated, ...TO_SHOOT_OUT, ...FOUR_TWO, FINISH);

    expect(scoresOf(outcomes)).toEqual(["0–0 (2–4 d.c.r.)", "0–0 (4–2 d.c.r.)"]);
  });

  test("offer a win in normal time without the stated shoot-out", () => {
    const stated = play(aScheduledLeg(), statedShootOut(2, 4));

    const outcomes = outcomesFor(stated, START, aGoal("aurora", 10), FINISH);

    expect(scoresOf(outcomes)).toEqual(["0–0 (2–4 d.c.r.)", "1–0"]);
  });
});
