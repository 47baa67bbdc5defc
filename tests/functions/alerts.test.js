import { aMatchDay } from "../support/alerts.js";
import { publishReport } from "../support/follows.js";
import { aLineup, anEvent, aPlayer, aResult } from "../support/league.js";

const START = { type: "start" };
const FINISH = { type: "finish" };

let day;

function naming(goal, playerId) {
  return { type: "editEvent", eventId: goal.id, event: { ...goal.event, playerId } };
}

beforeEach(async () => {
  day = await aMatchDay();
});

test("a team's follower hears of the start, each goal, the result and the report", async () => {
  const fan = await day.aFan(["team", day.Aurora]);

  await day.play(START, anEvent("goal", day.Aurora), anEvent("goal", day.Borgo), FINISH);
  await publishReport(day.editor, day.matchId);
  await day.fireAll();

  expect(fan.titles()).toEqual([
    "Si comincia",
    "Gol Aurora!",
    "Gol Borgo!",
    "Risultato finale",
    "Nuova cronaca",
  ]);
});

test("a follower of another team hears nothing", async () => {
  const fan = await day.aFan(["team", day.Colle]);

  await day.play(START, FINISH);

  expect(fan.titles()).toEqual([]);
});

test("a switch that is off stops only its own kind", async () => {
  const fan = await day.aFan(["team", day.Aurora, { goal: false }]);

  await day.play(START, anEvent("goal", day.Aurora), FINISH);

  expect(fan.titles()).toEqual(["Si comincia", "Risultato finale"]);
});

test("following both teams, the league and the scorer gives one alert an event", async () => {
  const league = ["competition", day.league.id, { start: true, goal: true }];
  const fan = await day.aFan(["team", day.Aurora], ["team", day.Borgo], league, [
    "player",
    day.rossi,
  ]);

  await day.play(START, anEvent("goal", day.Aurora, { playerId: day.rossi }));

  expect(fan.titles()).toEqual(["Si comincia", "Gol Aurora!"]);
});

test("of the goals, a player's follower hears only of that player's", async () => {
  const parent = await day.aFan(["player", day.rossi]);
  const goalOfRossi = anEvent("goal", day.Aurora, { playerId: day.rossi });

  await day.play(START, anEvent("goal", day.Borgo), goalOfRossi, FINISH);

  expect(parent.titles()).toEqual(["Si comincia", "Gol Aurora!", "Risultato finale"]);
});

test("a scorer named after the tap leaves every follower with one alert for the goal", async () => {
  const parent = await day.aFan(["player", day.rossi]);
  const fan = await day.aFan(["team", day.Aurora], ["player", day.rossi]);
  const goal = anEvent("goal", day.Aurora);

  await day.play(START, goal, naming(goal, day.rossi));

  expect(fan.titles()).toEqual(["Si comincia", "Gol Aurora!"]);
  expect(parent.titles()).toEqual(["Si comincia", "Gol Aurora!"]);
});

test("a scorer named at the second try still reaches their followers", async () => {
  const verdi = await aPlayer(day.editor, day.Aurora, { lastName: "Verdi" });
  const parent = await day.aFan(["player", day.rossi, { start: false }]);
  const goal = anEvent("goal", day.Aurora);

  await day.play(START, goal, naming(goal, verdi), naming(goal, day.rossi));

  expect(parent.titles()).toEqual(["Gol Aurora!"]);
});

test("the follower of a youngster who plays up hears of that match's start and result", async () => {
  const playerId = await aPlayer(day.editor, day.Colle, { lastName: "Neri" });
  const parent = await day.aFan(["player", playerId]);

  await day.play(aLineup("home", [playerId]), START, anEvent("goal", day.Aurora), FINISH);

  expect(parent.titles()).toEqual(["Si comincia", "Risultato finale"]);
});

test("a player's followers move with a transfer", async () => {
  const playerId = await aPlayer(day.editor, day.Colle, { lastName: "Neri" });
  const parent = await day.aFan(["player", playerId]);

  await day.editor.call("newsroom.transferPlayer", { playerId, teamId: day.Borgo });
  await day.play(START);

  expect(parent.titles()).toEqual(["Si comincia"]);
});

test("an undone goal's alert is replaced by one with the same tag", async () => {
  const fan = await day.aFan(["team", day.Aurora, { start: false }]);
  const goal = anEvent("goal", day.Aurora);

  await day.play(START, goal, { type: "removeEvent", eventId: goal.id });

  const tag = `${day.matchId}:${goal.id}`;
  expect(fan.alerts()).toMatchObject([
    { title: "Eccellenza · Gol Aurora!", tag },
    { title: "Eccellenza · Gol annullato", tag },
  ]);
});

test("a corrected result replaces the alert of each follower who got the wrong one", async () => {
  const playerId = await aPlayer(day.editor, day.Colle, { lastName: "Neri" });
  const parent = await day.aFan(["player", playerId]);
  await day.play(aLineup("home", [playerId]), aResult(1, 3));

  await day.play(aLineup("home", []), aResult(3, 1));

  const tag = `${day.matchId}:final`;
  expect(parent.alerts()).toMatchObject([
    { body: expect.stringContaining("Aurora 1–3 Borgo"), tag },
    { body: expect.stringContaining("Aurora 3–1 Borgo"), tag },
  ]);
});

test("a result that is corrected before its alert leaves is announced once", async () => {
  const fan = await day.aFan(["team", day.Aurora]);
  await day.enter(aResult(1, 3));

  await day.play(aResult(3, 1));

  expect(fan.alerts()).toMatchObject([{ body: expect.stringContaining("Aurora 3–1 Borgo") }]);
});

test("a correction that fails on a phone is tried again", async () => {
  const fan = await day.aFan(["team", day.Aurora]);
  await day.play(aResult(1, 3));
  day.pushSender.failing.add(fan.token);
  await expect(day.play({ type: "takeBack" })).rejects.toThrow("could not be sent yet");

  day.pushSender.failing.clear();
  await day.fireAll();

  expect(fan.titles()).toEqual(["Risultato finale", "Risultato annullato"]);
});

test("a report that is withdrawn and published again is announced once", async () => {
  const fan = await day.aFan(["team", day.Aurora, { start: false, final: false }]);
  await day.play(START, FINISH);
  await publishReport(day.editor, day.matchId);
  await day.fireAll();

  await day.editor.call("reports.withdrawReport", { id: day.matchId });
  await publishReport(day.editor, day.matchId);
  await day.fireAll();

  expect(fan.titles()).toEqual(["Nuova cronaca"]);
});

describe("detaching a phone", () => {
  test("needs only its token, and stops its alerts", async () => {
    const fan = await day.aFan(["team", day.Aurora]);

    await day.server.stranger.call("alerts.detachPhone", { token: fan.token });
    await day.play(START);

    expect(fan.titles()).toEqual([]);
  });

  test("refuses a token that is a path", async () => {
    const detaching = day.server.stranger.call("alerts.detachPhone", {
      token: "some-phone/users/someone",
    });

    await expect(detaching).rejects.toMatchObject({ code: "invalid-argument" });
  });
});
