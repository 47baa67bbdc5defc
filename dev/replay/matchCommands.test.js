import { appearancesOf } from "../../functions/domain/match/pitch.js";
import { resultOf } from "../../functions/domain/standings/result.js";
import { matchTalliesOf } from "../../functions/domain/stats/matchTallies.js";
import { aScheduledLeg, aScheduledMatch, play } from "../../tests/support/matchState.js";
import { commandsOfMatch } from "./matchCommands.js";

const IDS = {
  team: (side) => (side === "home" ? "aurora" : "borgo"),
  player: (side, name) => name ?? null,
};
const LINEUPS = {
  home: [
    { player: "rossi", starter: true },
    { player: "verdi", starter: false },
    { player: "neri", starter: false },
  ],
  away: [],
};

const anEvent = (type, minute, player) => ({ type, minute, side: "home", player });

function aChange(minute, player, playerOut) {
  return { ...anEvent("substitution", minute, player), playerOut };
}

function replay(fields, start = aScheduledMatch()) {
  const match = { homeScore: 0, awayScore: 0, lineups: LINEUPS, ...fields };
  return play(start, ...commandsOfMatch(match, 45, IDS));
}

function minutesAfter(...events) {
  const appearances = appearancesOf(replay({ events }));
  return Object.fromEntries(appearances.map(({ name, minutesPlayed }) => [name, minutesPlayed]));
}

test("events may be listed in any order", () => {
  const minutes = minutesAfter(aChange(80, "neri", "verdi"), aChange(30, "verdi", "rossi"));

  expect(minutes).toEqual({ rossi: 30, verdi: 50, neri: 10 });
});

test("a player may come on and be sent off in one minute", () => {
  const minutes = minutesAfter(anEvent("red", 60, "verdi"), aChange(60, "verdi", "rossi"));

  expect(minutes).toEqual({ rossi: 60, verdi: 1 });
});

test("a player may go off and be sent off in one minute", () => {
  const minutes = minutesAfter(anEvent("red", 60, "rossi"), aChange(60, "verdi", "rossi"));

  expect(minutes).toEqual({ rossi: 60, verdi: 30 });
});

test("a player may come on and go off in one minute", () => {
  const minutes = minutesAfter(aChange(60, "neri", "verdi"), aChange(60, "verdi", "rossi"));

  expect(minutes).toEqual({ rossi: 60, verdi: 1, neri: 30 });
});

test("a second yellow sends off even where the first is not listed", () => {
  const secondYellow = { ...anEvent("red", 70, "rossi"), secondYellow: true };

  expect(minutesAfter(secondYellow)).toEqual({ rossi: 70 });
});

test("the score stands where the events tell only some of its goals", () => {
  const { match } = replay({ homeScore: 2, awayScore: 1, events: [anEvent("goal", 10, "rossi")] });

  expect(resultOf(match)).toMatchObject({ homeScore: 2, awayScore: 1 });
});

test("a goal with no minute counts for its scorer", () => {
  const state = replay({ homeScore: 1, events: [{ type: "goal", side: "home", player: "rossi" }] });

  expect(matchTalliesOf(state, "home").rossi.goals).toBe(1);
});

test("a match with events and no score counts for nothing", () => {
  const events = [anEvent("goal", 10, "rossi")];

  expect(replay({ homeScore: null, awayScore: null, events }).match.status).toBe("suspended");
});

test("a match with neither score nor events stays scheduled", () => {
  expect(replay({ homeScore: null, awayScore: null, events: [] }).match.status).toBe("scheduled");
});

test("an awarded match leaves its players what they did on the pitch", () => {
  const state = replay({ awayScore: 3, awarded: true, events: [anEvent("goal", 10, "rossi")] });

  expect(resultOf(state.match)).toMatchObject({ homeScore: 0, awayScore: 3 });
  expect(matchTalliesOf(state, "home").rossi).toMatchObject({ goals: 1, minutes: 90 });
});

test("a leg is played through its extra time to its shoot-out", () => {
  const leg = { extraTime: true, shootOut: [4, 2], events: [aChange(95, "verdi", "rossi")] };

  const state = replay(leg, aScheduledLeg());

  expect(state.match.shootOut).toMatchObject({ homeScore: 4, awayScore: 2 });
  expect(appearancesOf(state).map(({ minutesPlayed }) => minutesPlayed)).toEqual([95, 25]);
});
