import {
  afterMinutes,
  aScheduledLeg,
  aScheduledMatch,
  play,
} from "../../../tests/support/matchState.js";
import { HOUR, MINUTE } from "../time.js";
import { messageOfAlert } from "./alertMessages.js";
import { alertsRaisedBy } from "./alerts.js";
import { announce } from "./announcements.js";

const START = { type: "start" };
const FINISH = { id: "whistle", type: "finish" };
const CLEAR = { type: "takeBack" };
const REOPEN = { type: "reopen" };
const HOME_GOAL = { type: "goal", teamId: "aurora", minute: 23 };

const aGoal = (fields) => ({ id: "goal", type: "addEvent", event: { ...HOME_GOAL, ...fields } });
const editing = (fields) => ({ type: "editEvent", eventId: "goal", event: aGoal(fields).event });
const undoing = (eventId) => ({ type: "removeEvent", eventId });
const aResult = (homeScore, awayScore) => ({ type: "recordResult", homeScore, awayScore });
const anAward = (homeScore, awayScore) => ({ type: "award", awarded: { homeScore, awayScore } });

/** A match whose alerts are sent as soon as they are raised, and the phone of a topic's follower. */
function aFollowedMatch(topic = "team:aurora") {
  let state = aScheduledMatch();
  let log = { startedIds: [], claims: [] };
  let now = afterMinutes(0);
  let revision = 0;
  const received = [];
  const textOf = ({ title, body }) => `${title.replace("Eccellenza · ", "")} | ${body}`;

  function become(next) {
    revision += 1;
    for (const alert of alertsRaisedBy(state, next, now)) {
      const started = announce({ alert, revision, queuedAt: now }, next, log);
      log = started?.log ?? log;
      if (started?.alert.topics.includes(topic)) received.push(messageOfAlert(started.alert, next));
    }
    state = next;
  }

  return {
    become,
    enter(...commands) {
      for (const command of commands) become(play(state, { at: now, ...command }));
      return state;
    },
    wait(milliseconds) {
      now += milliseconds;
    },
    received,
    onScreen: () => [
      ...new Map(received.map((message) => [message.tag, textOf(message)])).values(),
    ],
  };
}

const STARTED = "Si comincia | Aurora – Borgo · Girone A";

test.each([
  [
    "a goal is moved to the other team",
    [START, aGoal(), editing({ teamId: "borgo" })],
    [STARTED, "Rettifica: gol Borgo | 23' · Ora Aurora 0–1 Borgo"],
  ],
  [
    "a goal is moved, and moved back",
    [START, aGoal(), editing({ teamId: "borgo" }), editing()],
    [STARTED, "Rettifica: gol Aurora | 23' · Ora Aurora 1–0 Borgo"],
  ],
  [
    "a goal's scorer was wrong",
    [START, aGoal({ playerId: "verdi" }), editing({ playerId: "rossi" })],
    [STARTED, "Rettifica: gol Aurora | 23' rossi · Ora Aurora 1–0 Borgo"],
  ],
  [
    "the final whistle is undone",
    [START, FINISH, undoing("whistle")],
    [STARTED, "Non è ancora finita | Aurora 0–0 Borgo"],
  ],
  [
    "the final whistle is undone, and blown again",
    [START, FINISH, undoing("whistle"), { type: "finish" }],
    [STARTED, "Risultato finale | Aurora 0–0 Borgo · Girone A"],
  ],
  [
    "the match is cleared",
    [START, aGoal(), FINISH, CLEAR],
    [
      "Partita non iniziata | Aurora – Borgo",
      "Gol annullato | Aurora – Borgo",
      "Risultato annullato | Aurora – Borgo",
    ],
  ],
  [
    "1–3 is corrected to 3–1",
    [aResult(1, 3), aResult(3, 1)],
    ["Risultato corretto | Aurora 3–1 Borgo · Girone A"],
  ],
  [
    "a result is awarded",
    [aResult(2, 1), anAward(0, 3)],
    ["Risultato a tavolino | Aurora 0–3 Borgo · Girone A"],
  ],
])("a phone shows the truth after %s", (_, commands, texts) => {
  const match = aFollowedMatch();

  match.enter(...commands);

  expect(match.onScreen()).toEqual(texts);
});

test("a phone shows the truth after a cleared match is restored", () => {
  const match = aFollowedMatch();
  const played = match.enter(START, aGoal(), FINISH);
  match.wait(HOUR);
  match.enter(CLEAR);

  match.become(played);

  expect(match.onScreen()).toEqual([
    "Partita ripristinata | Aurora 1–0 Borgo",
    "Rettifica: gol Aurora | 23' · Ora Aurora 1–0 Borgo",
    "Risultato finale | Aurora 1–0 Borgo · Girone A",
  ]);
});

test("a phone rings once for a cleared match, however many alerts it replaces", () => {
  const match = aFollowedMatch();
  match.enter(START, aGoal(), FINISH);
  const count = match.received.length;

  match.enter(CLEAR);

  const ringing = match.received.slice(count).filter(({ isQuiet }) => !isQuiet);
  expect(ringing).toMatchObject([{ title: "Eccellenza · Risultato annullato" }]);
});

test("the follower of a wrong scorer hears that the goal was then undone", () => {
  const match = aFollowedMatch("player:verdi");

  match.enter(START, aGoal({ playerId: "verdi" }), editing({ playerId: "rossi" }), undoing("goal"));

  expect(match.onScreen()).toEqual(["Gol annullato | Aurora 0–0 Borgo"]);
});

test("no two messages share an id, so none is dropped as a repeat", () => {
  const match = aFollowedMatch();

  match.enter(aResult(1, 3), aResult(3, 1), aResult(3, 2));

  expect(new Set(match.received.map(({ id }) => id)).size).toBe(3);
});

test.each([
  ["a goal's minute is corrected", [START, aGoal()], [editing({ minute: 21 })]],
  [
    "a scorer whom the alert never named is corrected",
    [START, aGoal()],
    [editing({ playerId: "verdi" }), editing({ playerId: "rossi" })],
  ],
  [
    "a goal that nobody heard of is undone",
    [START, { ...aGoal(), at: afterMinutes(-6) }],
    [undoing("goal")],
  ],
  [
    "a finished match's scorer is corrected",
    [START, aGoal({ playerId: "verdi" }), FINISH],
    [REOPEN, editing({ playerId: "rossi" })],
  ],
])("nothing is sent when %s", (_, earlier, commands) => {
  const match = aFollowedMatch();
  match.enter(...earlier);
  const count = match.received.length;

  match.enter(...commands);

  expect(match.received).toHaveLength(count);
});

test.each([
  [12 * HOUR, "Risultato corretto | Aurora 1–0 Borgo · Girone A"],
  [12 * HOUR + MINUTE, "Risultato finale | Aurora 0–0 Borgo · Girone A"],
])("a goal that is added %i ms after the final alert leaves: %s", (delay, text) => {
  const match = aFollowedMatch();
  match.enter(START, FINISH);

  match.wait(delay);
  match.enter(REOPEN, aGoal());

  expect(match.onScreen()).toEqual([STARTED, text]);
});

describe("a tie's result", () => {
  const aShootOut = (homeScore, awayScore) => ({
    ...aResult(1, 1),
    shootOut: { homeScore, awayScore },
  });

  function onScreenAfter(...commands) {
    const match = aFollowedMatch();
    match.become(aScheduledLeg());
    match.enter(...commands);
    return match.onScreen();
  }

  test("says who goes through, and why", () => {
    expect(onScreenAfter(aShootOut(4, 2))).toEqual([
      "Risultato finale | Aurora 1–1 (4–2 d.c.r.) Borgo · Passa Aurora ai rigori · Girone A",
    ]);
  });

  test("is replaced when only its shoot-out is corrected", () => {
    expect(onScreenAfter(aShootOut(4, 2), aShootOut(2, 4))).toEqual([
      "Risultato corretto | Aurora 1–1 (2–4 d.c.r.) Borgo · Passa Borgo ai rigori · Girone A",
    ]);
  });
});
