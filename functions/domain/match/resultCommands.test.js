import { anEvent, aResult } from "../../../tests/support/league.js";
import {
  aFinishedMatch,
  aLiveMatch,
  aScheduledMatch,
  play,
} from "../../../tests/support/matchState.js";
import { ledgerEntryOf } from "../standings/result.js";
import { isGoal } from "./events.js";

const AWARD = { type: "award", awarded: { homeScore: 0, awayScore: 3 } };
const WITH_RIVA = { ...aResult(2, 1), scorers: { home: [{ playerId: "riva" }], away: [] } };
const aRecordedMatch = (...commands) => play(aScheduledMatch({ liveCovered: false }), ...commands);

test("saving 2–1 stores status, score and three goals with no minute or scorer", () => {
  const { match, record } = aRecordedMatch(aResult(2, 1));

  expect(match).toMatchObject({ status: "finished", homeScore: 2, awayScore: 1 });
  expect(record.events).toMatchObject(
    Array(3).fill({ type: "goal", minute: null, playerId: null }),
  );
});

test("naming scorers fills in those goals", () => {
  const { record } = aRecordedMatch(aResult(2, 1), WITH_RIVA);

  expect(record.events.map(({ playerId }) => playerId)).toEqual(["riva", null, null]);
});

test("a corrected score keeps the scorers who were named", () => {
  const { record } = aRecordedMatch(WITH_RIVA, aResult(1, 0));

  expect(record.events.map(({ playerId }) => playerId)).toEqual(["riva"]);
});

test("a score below the goals already told is refused", () => {
  expect(() => aRecordedMatch(WITH_RIVA, aResult(0, 1))).toThrow(
    "Aurora ha 1 gol con minuto o marcatore",
  );
});

test("an own goal among a side's scorers belongs to the other side's player", () => {
  const scorers = { home: [{ type: "ownGoal", playerId: "neri" }], away: [] };

  const { match, record } = aRecordedMatch({ ...aResult(1, 0), scorers });

  expect(match.homeScore).toBe(1);
  expect(record.events).toMatchObject([{ teamId: "borgo", playerId: "neri" }]);
});

test("a result for a match left live keeps its goals and adds the rest", () => {
  const { match, record } = aLiveMatch(anEvent("goal", "aurora", { minute: 23 }), aResult(2, 0));

  expect(match.status).toBe("finished");
  expect(record.events.filter(isGoal).map(({ minute }) => minute)).toEqual([23, null]);
});

test("a result does not overwrite a match that was covered to its end", () => {
  expect(() => play(aFinishedMatch(), aResult(3, 0))).toThrow("riaprila");
});

test("an awarded result counts in the table, and players keep their goals", () => {
  expect(ledgerEntryOf(aRecordedMatch(WITH_RIVA, AWARD))).toMatchObject({
    result: { homeScore: 0, awayScore: 3 },
    goals: [{ playerId: "riva" }],
  });
});

test("an unplayed match whose award is overturned is scheduled again", () => {
  expect(aRecordedMatch(AWARD, { type: "award", awarded: null }).match).toMatchObject({
    status: "scheduled",
    homeScore: null,
  });
});
