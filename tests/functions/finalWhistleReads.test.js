import { aSendingOff } from "../support/discipline.js";
import { aLineup, anEvent, send } from "../support/league.js";
import { aServer } from "../support/server.js";

test("a league's final whistle takes six reads, with a goal and a card to count", async () => {
  const desk = await aServer().anEditor();
  const { nextId, teamId, playerId } = await aSendingOff(desk);
  const events = ["goal", "yellow"].map((type) => anEvent(type, teamId, { playerId }));
  await send(desk, nextId, aLineup("home", [playerId]), { type: "start" }, ...events);
  const readsBefore = global.firestoreMeter.totals.reads;

  await send(desk.withoutTriggers, nextId, { type: "finish" });

  expect(global.firestoreMeter.totals.reads - readsBefore).toBe(6);
});
