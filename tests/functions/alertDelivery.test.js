import { HOUR, MINUTE } from "../../functions/domain/time.js";
import { FOLLOWS_PER_PAGE } from "../../functions/features/alerts/audience.js";
import { resumeAlerts } from "../../functions/features/alerts/sendAlerts.js";
import { acquireLease } from "../../functions/features/alerts/lease.js";
import { aMatchDay } from "../support/alerts.js";
import { attachPhone } from "../support/follows.js";
import { anEvent } from "../support/league.js";

// With two follows each, one fan's follows fall on both sides of the first page's end.
const MORE_THAN_A_PAGE = FOLLOWS_PER_PAGE / 2 + 10;

let day;
let goal;
let goalEvent;

const reachedTokens = () => day.pushSender.deliveries.map(({ token }) => token).sort();

beforeEach(async () => {
  day = await aMatchDay();
  goal = anEvent("goal", day.Aurora);
  await day.play({ type: "start" });
  await day.enter(goal);
  [goalEvent] = await day.readEvents();
});

test("a trigger that runs side by side and once more later reaches each phone once", async () => {
  const tokens = await day.aCrowd(MORE_THAN_A_PAGE);

  await Promise.all([day.fire(goalEvent), day.fire(goalEvent), day.fire(goalEvent)]);
  await day.fire(goalEvent);

  expect(reachedTokens()).toEqual(tokens);
});

test("a sender that fails halfway is resumed, and reaches each phone once", async () => {
  const tokens = await day.aCrowd(MORE_THAN_A_PAGE);
  const { send, deliver } = day.pushSender;
  send.mockImplementationOnce(deliver).mockRejectedValueOnce(new Error("Cut off"));
  await expect(day.fire(goalEvent)).rejects.toThrow("Cut off");

  await day.fire(goalEvent);

  expect(reachedTokens()).toEqual(tokens);
});

test("only the phones that failed are tried again", async () => {
  const tokens = await day.aCrowd(3);
  day.pushSender.failing.add(tokens[1]);
  await expect(day.fire(goalEvent)).rejects.toThrow("could not be sent yet");

  day.pushSender.failing.clear();
  await day.fire(goalEvent);

  expect(reachedTokens()).toEqual(tokens);
});

test("triggers that come out of order still send in order", async () => {
  const fan = await day.aFan(["team", day.Aurora]);
  await day.enter(anEvent("goal", day.Borgo));

  for (const event of (await day.readEvents()).reverse()) await day.fire(event);

  expect(fan.titles()).toEqual(["Gol Aurora!", "Gol Borgo!"]);
});

test("a goal that is undone before its alert leaves is never heard of", async () => {
  const fan = await day.aFan(["team", day.Aurora]);

  await day.play({ type: "removeEvent", eventId: goal.id });

  expect(fan.titles()).toEqual([]);
});

test("a goal that is undone while its alert leaves is taken back afterwards", async () => {
  const fan = await day.aFan(["team", day.Aurora]);
  day.pushSender.send.mockImplementationOnce(async (message, phones) => {
    await day.play({ type: "removeEvent", eventId: goal.id });
    return day.pushSender.deliver(message, phones);
  });

  await day.fire(goalEvent);

  expect(fan.titles()).toEqual(["Gol Aurora!", "Gol annullato"]);
});

test("the work of a function that died is taken over", async () => {
  const fan = await day.aFan(["team", day.Aurora]);
  await acquireLease(day.server.context, day.matchId);

  day.server.letTimePass(3 * MINUTE);
  await resumeAlerts(day.server.context);

  expect(fan.titles()).toEqual(["Gol Aurora!"]);
});

test("after an outage of half an hour the result is sent, and the goals are not", async () => {
  const fan = await day.aFan(["team", day.Aurora]);
  await day.enter({ type: "finish" });

  day.server.letTimePass(30 * MINUTE);
  await day.fire(goalEvent);

  expect(fan.titles()).toEqual(["Risultato finale"]);
});

test("an alert that has waited for hours is dropped", async () => {
  const fan = await day.aFan(["team", day.Aurora]);
  await day.enter({ type: "finish" });

  day.server.letTimePass(2 * HOUR);
  await day.fire(goalEvent);

  expect(fan.titles()).toEqual([]);
  expect(await day.readEvents()).toEqual([]);
});

test("each phone of a follower is reached", async () => {
  const fan = await day.aFan(["team", day.Aurora]);
  await attachPhone(day.server, fan, "tablet");

  await day.fire(goalEvent);

  expect(reachedTokens()).toEqual([fan.token, "tablet"]);
});

test("a dead token is forgotten, and its account's other phone is kept", async () => {
  const fan = await day.aFan(["team", day.Aurora]);
  await attachPhone(day.server, fan, "tablet");
  day.pushSender.dead.add(fan.token);

  await day.fire(goalEvent);

  expect(await day.server.read(`pushTokens/${fan.token}`)).toBeUndefined();
  expect(await day.server.read(`phoneLists/${fan.id}`)).toEqual({
    phones: [{ token: "tablet", platform: "android" }],
  });
});
