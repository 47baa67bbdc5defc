import { anEvent } from "../../../tests/support/league.js";
import { aLiveMatch, play } from "../../../tests/support/matchState.js";
import { withRecord } from "./matchRecord.js";

const byRiva = (type, minute) => anEvent(type, "aurora", { playerId: "riva", minute });

function edited({ id, event }, changes) {
  return { type: "editEvent", eventId: id, event: { ...event, ...changes } };
}

test.each([
  ["a red card", [byRiva("red", 30)]],
  ["a second yellow", [byRiva("yellow", 10), byRiva("yellow", 30)]],
])("a goal after its scorer's %s is refused", (_, cards) => {
  expect(() => aLiveMatch(...cards, byRiva("goal", 60))).toThrow(
    "riva, espulso al 30', non può aver tirato al 60'.",
  );
});

test("a red card cannot be moved before its player's goal", () => {
  const red = byRiva("red", 70);

  expect(() => aLiveMatch(byRiva("goal", 60), red, edited(red, { minute: 30 }))).toThrow(
    "espulso al 30'",
  );
});

test.each([20, 30, null])("a player sent off at 30' can be given a goal at minute %s", (minute) => {
  expect(aLiveMatch(byRiva("red", 30), byRiva("goal", minute)).match.homeScore).toBe(1);
});

test("a third yellow is refused", () => {
  expect(() => aLiveMatch(...[20, 30, 10].map((minute) => byRiva("yellow", minute)))).toThrow(
    "riva ha già due ammonizioni.",
  );
});

test("a second red is refused", () => {
  expect(() => aLiveMatch(byRiva("red", 20), byRiva("red", 30))).toThrow(
    "riva è già stato espulso.",
  );
});

describe("a match stored with a goal at 23+4' by a player who was sent off at 15'", () => {
  const goal = byRiva("goal", 10);
  const moment = { minute: 23, addedTime: 4 };
  const sound = aLiveMatch(goal, byRiva("red", 15));
  const stored = withRecord(sound, {
    events: sound.record.events.map((event) =>
      event.id === goal.id ? { ...event, ...moment } : event,
    ),
  });

  test("takes the next goal", () => {
    expect(play(stored, anEvent("goal", "borgo")).match).toMatchObject({
      homeScore: 1,
      awayScore: 1,
    });
  });

  test.each([{ playerId: "neri" }, { minute: 27, addedTime: 0 }])(
    "takes the correction %j by itself",
    (changes) => {
      const { record } = play(stored, edited(goal, { ...moment, ...changes }));

      expect(record.events[1]).toMatchObject(changes);
    },
  );
});
