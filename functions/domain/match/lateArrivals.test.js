import { anEvent, aResult, randomId } from "../../../tests/support/league.js";
import {
  afterMinutes,
  aLiveMatch,
  aScheduledLeg,
  aScheduledMatch,
  play,
  TO_SHOOT_OUT,
} from "../../../tests/support/matchState.js";
import { applyAll } from "./applyCommand.js";
import { seenResultOf } from "./resultEntry.js";

const STATED = play(aScheduledMatch(), aResult(1, 0));

function arrive(state, ...commands) {
  const withOwnIds = commands.map((command) => ({ ...command, id: randomId() }));
  return applyAll(state, withOwnIds, { editorId: "rita", now: afterMinutes(200) });
}

function aResultTypedOn({ match }) {
  return { ...aResult(2, 1), seenResult: seenResultOf(match) };
}

test("whistles that another phone has already blown change nothing", () => {
  const state = play(aScheduledLeg(), ...TO_SHOOT_OUT);

  const { match, record } = arrive(state, ...TO_SHOOT_OUT);

  expect([match, record.events]).toEqual([state.match, state.record.events]);
});

test.each([
  ["got another result", aScheduledMatch(), STATED],
  ["was cleared", STATED, aScheduledMatch()],
  ["was suspended", aLiveMatch(), aLiveMatch({ type: "suspend" })],
])("a result that waited while its match %s is not stored", (_, seen, stored) => {
  expect(() => arrive(stored, aResultTypedOn(seen))).toThrow(
    expect.objectContaining({ reason: "matchChanged" }),
  );
});

test.each([
  ["stayed as it was", STATED, STATED],
  ["got the same result", aScheduledMatch(), play(aScheduledMatch(), aResult(2, 1))],
  ["was played on", aLiveMatch(), aLiveMatch(anEvent("goal", "aurora"))],
])("a result that waited while its match %s is stored", (_, seen, stored) => {
  expect(arrive(stored, aResultTypedOn(seen)).match).toMatchObject({ homeScore: 2, awayScore: 1 });
});

test.each([
  ["a goal", anEvent("goal", "aurora")],
  ["a whistle", { type: "endFirstHalf" }],
])("%s that waited while its match was cleared is late, and so is proposed", (_, tap) => {
  expect(() => arrive(aLiveMatch({ type: "takeBack" }), { ...tap, at: afterMinutes(45) })).toThrow(
    expect.objectContaining({ reason: "matchChanged" }),
  );
});
