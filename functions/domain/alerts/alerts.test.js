import { afterMinutes, aScheduledMatch, play } from "../../../tests/support/matchState.js";
import { withMatch } from "../match/matchRecord.js";
import { DAY, MINUTE } from "../time.js";
import { isCorrection, messageOfAlert } from "./alertMessages.js";
import { alertsRaisedBy } from "./alerts.js";

const NOW = afterMinutes(0);
const START = { id: "start", type: "start" };
const FINISH = { id: "finish", type: "finish" };
const RESULT = { id: "result", type: "recordResult", homeScore: 2, awayScore: 1 };
const UNDO = { id: "undo", type: "removeEvent", eventId: "goal" };

function aGoal(fields, commandFields) {
  const event = { type: "goal", teamId: "aurora", minute: 23, ...fields };
  return { id: "goal", type: "addEvent", event, ...commandFields };
}

const NAMING = aGoal({ playerId: "rossi" }, { id: "naming", type: "editEvent", eventId: "goal" });

function after(commands) {
  return play(aScheduledMatch(), ...commands);
}

/** The alerts that the last of the commands raises. */
function alertsOf(...commands) {
  return alertsRaisedBy(after(commands.slice(0, -1)), after(commands), NOW);
}

function textsOf(...commands) {
  const messages = alertsOf(...commands).map((alert) => messageOfAlert(alert, after(commands)));
  return messages.map(({ title, body }) => `${title} | ${body}`);
}

describe("what an alert says", () => {
  const award = { id: "award", type: "award", awarded: { homeScore: 0, awayScore: 3 } };

  test.each([
    ["a kick-off", [START], "Si comincia | Aurora – Borgo · Girone A"],
    ["a goal", [START, aGoal({ playerId: "rossi" })], "Gol Aurora! | Aurora 1–0 Borgo · 23' rossi"],
    [
      "a penalty",
      [START, aGoal({ type: "penaltyGoal" })],
      "Gol Aurora! | Aurora 1–0 Borgo · 23' su rigore",
    ],
    [
      "an own goal",
      [START, aGoal({ type: "ownGoal" })],
      "Gol Borgo! | Aurora 0–1 Borgo · 23' (autogol)",
    ],
    ["an undone goal", [START, aGoal(), UNDO], "Gol annullato | Aurora 0–0 Borgo"],
    [
      "the final whistle",
      [START, aGoal(), FINISH],
      "Risultato finale | Aurora 1–0 Borgo · Girone A",
    ],
    ["a result entered whole", [RESULT], "Risultato finale | Aurora 2–1 Borgo · Girone A"],
    ["an awarded result", [award], "Risultato a tavolino | Aurora 0–3 Borgo · Girone A"],
  ])("%s", (_, commands, text) => {
    expect(textsOf(...commands)).toEqual([`Eccellenza · ${text}`]);
  });

  test.each([
    ["u15", "Under 15 · Gol Aurora!"],
    ["u17", "Under 17 · Gol Aurora!"],
    ["other", "Girone A · Gol Aurora!"],
  ])("a title names the category %s", (category, title) => {
    const [alert] = alertsOf(START, aGoal());
    const state = play(aScheduledMatch({ category }), START, aGoal());

    expect(messageOfAlert(alert, state).title).toBe(title);
  });

  test("a goal gives the score that it made, even when another has followed", () => {
    const [alert] = alertsOf(START, aGoal());
    const later = after([START, aGoal(), aGoal({ teamId: "borgo" }, { id: "reply" })]);

    expect(messageOfAlert(alert, later).body).toBe("Aurora 1–0 Borgo · 23'");
  });

  test("a final whistle that was taken back says nothing", () => {
    const [alert] = alertsOf(START, FINISH);
    const later = after([START, FINISH, { ...UNDO, eventId: "finish" }]);

    expect(messageOfAlert(alert, later)).toBeNull();
  });
});

describe("taps that arrive together with the end of the match", () => {
  function typesOf(sent, together) {
    const alerts = alertsRaisedBy(after(sent), after([...sent, ...together]), NOW);
    return alerts.map(({ type }) => type);
  }

  test("a last-minute goal is announced before the result", () => {
    expect(typesOf([START], [aGoal(), FINISH])).toEqual(["goal", "final"]);
  });

  test("an undone goal is taken back before the result", () => {
    expect(typesOf([START, aGoal()], [UNDO, FINISH])).toEqual(["goalCorrection", "final"]);
  });

  test("a scorer's followers hear of the goal", () => {
    expect(typesOf([START, aGoal()], [NAMING, FINISH])).toEqual(["scorer", "final"]);
  });

  test("the goals of a result that the desk enters over a live match are not announced", () => {
    expect(typesOf([START], [RESULT])).toEqual(["final"]);
  });
});

describe("what is no news", () => {
  const reopen = { id: "reopen", type: "reopen" };

  test.each([
    ["a card", [START, aGoal({ type: "red" })]],
    [
      "the second half",
      [START, { id: "a", type: "endFirstHalf" }, { id: "b", type: "startSecondHalf" }],
    ],
    ["a goal that arrives late", [START, aGoal({}, { at: NOW - 6 * MINUTE })]],
    ["a kick-off that arrives late", [{ ...START, at: NOW - 6 * MINUTE }]],
    ["a goal added to a reopened match", [START, FINISH, reopen, aGoal()]],
    ["a goal removed from a reopened match", [START, aGoal(), FINISH, reopen, UNDO]],
    ["a scorer named in a reopened match", [START, aGoal(), FINISH, reopen, NAMING]],
    ["closing the corrections", [START, FINISH, reopen, { id: "close", type: "close" }]],
    ["a corrected result", [RESULT, { ...RESULT, id: "correction", homeScore: 3 }]],
    ["taking a match back", [START, aGoal(), { id: "back", type: "takeBack" }]],
  ])("%s", (_, commands) => {
    expect(alertsOf(...commands).filter((alert) => !isCorrection(alert))).toEqual([]);
  });

  test("a result entered the day after", () => {
    expect(alertsRaisedBy(after([]), after([RESULT]), NOW + DAY)).toEqual([]);
  });

  test("a report on a match of last month", () => {
    const now = NOW + 30 * DAY;
    const reported = withMatch(after([RESULT]), { reportPublishedAt: now });

    expect(alertsRaisedBy(after([RESULT]), reported, now)).toEqual([]);
  });
});

describe("who hears", () => {
  const FIXTURE_TOPICS = ["competition:league", "team:aurora", "team:borgo"];

  test("a goal is for the league, both teams and its scorer", () => {
    const [{ topics }] = alertsOf(START, aGoal({ playerId: "rossi" }));

    expect(topics).toEqual([...FIXTURE_TOPICS, "player:rossi"]);
  });

  test("an own goal is not news for its author's followers", () => {
    const [{ topics }] = alertsOf(START, aGoal({ type: "ownGoal", playerId: "rossi" }));

    expect(topics).toEqual(FIXTURE_TOPICS);
  });

  test("naming the scorer is only for those of their followers who have heard nothing", () => {
    expect(alertsOf(START, aGoal(), NAMING)).toMatchObject([
      { type: "scorer", topics: ["player:rossi"], exceptTopics: FIXTURE_TOPICS },
    ]);
  });

  test("a corrected scorer's followers hear of the goal, unless the wrong name told them", () => {
    expect(alertsOf(START, aGoal({ playerId: "verdi" }), NAMING)).toMatchObject([
      { type: "goalCorrection" },
      { topics: ["player:rossi"], exceptTopics: [...FIXTURE_TOPICS, "player:verdi"] },
    ]);
  });

  test("a correction that keeps the scorer is for nobody", () => {
    expect(alertsOf(START, aGoal({ playerId: "rossi", minute: 21 }), NAMING)).toEqual([]);
  });
});
