import { publicTimelineOf } from "../../../functions/domain/match/events.js";
import { anEvent } from "../../../tests/support/league.js";
import { aLiveMatch } from "../../../tests/support/matchState.js";
import { timelineEntriesOf } from "./timelineEntries.js";

// Firestore gives the events in no order. The first entry, the kick-off, is left out.
function entriesAfter(...commands) {
  const { match, record } = aLiveMatch(...commands);
  return timelineEntriesOf(match, publicTimelineOf(record).reverse()).slice(1);
}

const captionsAfter = (...commands) => entriesAfter(...commands).map(({ caption }) => caption);

test("each goal shows the score at its minute, whatever the order of entry", () => {
  const late = anEvent("goal", "aurora", { minute: 40 });
  const early = anEvent("penaltyGoal", "borgo", { minute: 5 });

  expect(captionsAfter(late, early)).toEqual(["Rigore · 0–1", "Gol · 1–1"]);
});

test("a goal at 45+2' counts in the half-time score, and one at 46' does not", () => {
  const captions = captionsAfter(
    anEvent("goal", "aurora", { minute: 45, addedTime: 2 }),
    { type: "endFirstHalf" },
    { type: "startSecondHalf" },
    anEvent("goal", "aurora", { minute: 46 }),
  );

  expect(captions).toEqual([
    "Gol · 1–0",
    "Fine primo tempo · 1–0",
    "Inizio secondo tempo",
    "Gol · 2–0",
  ]);
});

test("an own goal stands on the side that it counts for", () => {
  expect(entriesAfter(anEvent("ownGoal", "aurora"))).toMatchObject([
    { side: "away", caption: "Autogol · 0–1" },
  ]);
});

test("a card stands on its player's side", () => {
  expect(entriesAfter(anEvent("red", "aurora"))).toMatchObject([{ side: "home" }]);
});

test("a second yellow is told from a first", () => {
  const booking = (minute) => anEvent("yellow", "borgo", { minute, playerId: "neri" });

  expect(captionsAfter(booking(10), booking(30))).toEqual(["Ammonizione", "Doppia ammonizione"]);
});

test("no score along the way is invented when a goal has no minute", () => {
  const untimed = anEvent("goal", "borgo", { minute: null });

  expect(captionsAfter(anEvent("goal", "aurora"), untimed)).toEqual(["Gol", "Gol"]);
});
