import { anEvent, aResult } from "../../../tests/support/league.js";
import {
  aFinishedMatch,
  afterMinutes,
  aLiveMatch,
  aScheduledMatch,
  play,
} from "../../../tests/support/matchState.js";
import { resultOf } from "../standings/result.js";
import { DAY } from "../time.js";
import { minuteAt } from "./clock.js";
import { withMatch } from "./matchRecord.js";
import { isLive } from "./status.js";

const RESCHEDULE = { type: "reschedule", day: "2026-11-25", time: null };
const IN_STATUS = {
  scheduled: () => aScheduledMatch(),
  live: () => aLiveMatch(),
  halftime: () => aLiveMatch({ type: "endFirstHalf" }),
  suspended: () => aLiveMatch({ type: "suspend" }),
  finished: () => aFinishedMatch(),
  postponed: () => play(aScheduledMatch(), { type: "postpone" }),
};
const ALLOWED_MOVES = [
  ["scheduled", "start", "live"],
  ["scheduled", "postpone", "postponed"],
  ["live", "endFirstHalf", "halftime"],
  ["live", "suspend", "suspended"],
  ["live", "finish", "finished"],
  ["halftime", "startSecondHalf", "live"],
  ["halftime", "suspend", "suspended"],
  ["suspended", "resume", "live"],
  ["suspended", "reschedule", "suspended"],
  ["postponed", "reschedule", "scheduled"],
  ["postponed", "undoPostponement", "scheduled"],
];
const MOVE_TYPES = [...new Set(ALLOWED_MOVES.map(([, type]) => type))];
const FORBIDDEN_MOVES = Object.keys(IN_STATUS)
  .flatMap((status) => MOVE_TYPES.map((type) => [status, type]))
  .filter(
    ([status, type]) => !ALLOWED_MOVES.some((move) => move[0] === status && move[1] === type),
  );

test.each(ALLOWED_MOVES)("from %s, %s leads to %s", (status, type, nextStatus) => {
  expect(play(IN_STATUS[status](), { ...RESCHEDULE, type }).match.status).toBe(nextStatus);
});

test.each(FORBIDDEN_MOVES)("from %s, %s is refused", (status, type) => {
  expect(() => play(IN_STATUS[status](), { ...RESCHEDULE, type })).toThrow(
    /^La partita .*: non puoi/,
  );
});

test("only a live-covered competition can go live", () => {
  expect(() => play(aScheduledMatch({ liveCovered: false }), { type: "start" })).toThrow(
    "non ha la diretta",
  );
});

test.each([
  ["suspended", { type: "resume" }],
  ["finished", { type: "removeEvent", eventId: "final" }],
])("a %s match does not go live again once its competition is not covered", (status, command) => {
  const state = IN_STATUS[status]();
  const competition = { ...state.match.competition, liveCovered: false };

  expect(() => play(withMatch(state, { competition }), command)).toThrow("non ha la diretta");
});

test("a match that nobody has started is not in Live", () => {
  expect(isLive(IN_STATUS.scheduled().match)).toBe(false);
});

test("a match at half-time stays in Live", () => {
  expect(isLive(IN_STATUS.halftime().match)).toBe(true);
});

test("a suspended match counts for nothing", () => {
  expect(resultOf(aLiveMatch(anEvent("goal", "aurora"), { type: "suspend" }).match)).toBeNull();
});

test("a match suspended at half-time resumes at half-time", () => {
  expect(play(IN_STATUS.halftime(), { type: "suspend" }, { type: "resume" }).match.status).toBe(
    "halftime",
  );
});

describe("a match stopped at 1–0 on 58' and moved to another day", () => {
  // Played three days ago, so that it can resume today.
  const sunday = (minutes) => afterMinutes(minutes) - 3 * DAY;
  const suspended = play(
    aScheduledMatch(),
    { type: "start", at: sunday(0) },
    anEvent("goal", "aurora"),
    { type: "endFirstHalf", at: sunday(45) },
    { type: "startSecondHalf", at: sunday(60) },
    { type: "suspend", at: sunday(72.5) },
  );

  test("resumes at 1–0 on 58'", () => {
    const { match } = play(suspended, RESCHEDULE, { type: "resume", at: afterMinutes(0) });

    expect(match).toMatchObject({ status: "live", day: RESCHEDULE.day, homeScore: 1 });
    expect(minuteAt(match, afterMinutes(0)).minute).toBe(58);
  });

  test("counts for nothing meanwhile", () => {
    expect(resultOf(play(suspended, RESCHEDULE).match)).toBeNull();
  });

  test("is cleared if it is to be replayed from the start", () => {
    const { match, record } = play(suspended, { ...RESCHEDULE, fromStart: true });

    expect(match).toMatchObject({ status: "scheduled", homeScore: null, clock: null });
    expect(record.events).toEqual([]);
  });
});

test("an undone postponement leaves the match as it was, with no «Recupero»", () => {
  const { match } = play(IN_STATUS.postponed(), { type: "undoPostponement" });

  expect(match).toMatchObject({ status: "scheduled", day: "2026-10-18", isRecovery: false });
});

test("a postponement undone after its new day was set gives the match its old day back", () => {
  const { match } = play(IN_STATUS.postponed(), RESCHEDULE, { type: "undoPostponement" });

  expect(match).toMatchObject({ day: "2026-10-18", time: "15:00", isRecovery: false });
});

test("a recovery whose old day is unknown only stops being one", () => {
  const { match, record } = aScheduledMatch();

  const undone = play(
    { match: { ...match, isRecovery: true }, record },
    { type: "undoPostponement" },
  );

  expect(undone.match).toMatchObject({ day: "2026-10-18", isRecovery: false });
});

test("a match that is put off to later the same day is no recovery", () => {
  const { match } = play(IN_STATUS.postponed(), { ...RESCHEDULE, day: "2026-10-18" });

  expect(match.isRecovery).toBe(false);
});

test("a postponed match keeps its matchday and becomes a recovery", () => {
  expect(play(IN_STATUS.postponed(), RESCHEDULE).match).toMatchObject({
    matchday: 1,
    isRecovery: true,
    time: null,
  });
});

test.each([
  ["a result on the wrong match", () => play(aScheduledMatch(), aResult(2, 1))],
  ["a start made by mistake", () => aLiveMatch()],
])("%s can be taken back", (_, aMistake) => {
  const { match } = play(aMistake(), { type: "takeBack" });

  expect(match).toMatchObject({ status: "scheduled", homeScore: null, awayScore: null });
});

test("undoing the final whistle makes the match live again, with its clock running", () => {
  const secondHalf = [{ type: "endFirstHalf" }, { type: "startSecondHalf", at: afterMinutes(70) }];

  const { match } = play(aFinishedMatch(...secondHalf), { type: "removeEvent", eventId: "final" });

  expect(match.status).toBe("live");
  expect(minuteAt(match, afterMinutes(112))).toEqual({ minute: 88, addedTime: 0 });
});

test("undoing the start of the second half goes back to half-time", () => {
  const state = aLiveMatch({ type: "endFirstHalf" }, { id: "restart", type: "startSecondHalf" });

  expect(play(state, { type: "removeEvent", eventId: "restart" }).match.status).toBe("halftime");
});

test("the kick-off cannot be undone from under other events", () => {
  const state = aLiveMatch(anEvent("goal", "aurora"));

  expect(() => play(state, { type: "removeEvent", eventId: "kickoff" })).toThrow(
    "togli prima gli altri eventi",
  );
});

test("the final whistle locks the events", () => {
  expect(() => play(aFinishedMatch(), anEvent("goal", "aurora"))).toThrow(
    "riaprila per correggere",
  );
});

test("a reopened match takes a missed goal and stays out of Live", () => {
  const finished = aFinishedMatch(
    anEvent("goal", "aurora"),
    anEvent("goal", "borgo", { minute: 70 }),
  );

  const { match } = play(finished, { type: "reopen" }, anEvent("goal", "aurora", { minute: 30 }));

  expect(match).toMatchObject({ status: "finished", homeScore: 2, awayScore: 1 });
  expect(match.latestEvents.map(({ minute }) => minute)).toEqual([10, 30, 70]);
});
