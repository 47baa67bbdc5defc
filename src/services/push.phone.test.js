import { waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { standInsUrlOf, TEST_SUITE } from "../../dev/emulators/suites.js";
import { createFakePush } from "../../dev/fakePush.js";
import { createFakePushSender } from "../../dev/standIns/push/fakePushSender.js";
import { aStorage } from "../../tests/support/storage.js";
import { createPush } from "./push.js";

jest.mock("expo-notifications", () => require("../../tests/support/expoNotificationsMock.js"));

const TAPPED = { id: "derby:goal:1", kind: "goal", matchId: "derby" };
const GOAL = { ...TAPPED, title: "Gol Aurora!", body: "Aurora 1–0 Borgo" };
const FINAL = { ...GOAL, id: "derby:final:2", kind: "final", title: "Risultato finale" };

function onExpoNotifications() {
  const system = Notifications.aNewSystem();
  return { push: createPush(), ...system };
}

function onTheStandIn() {
  const url = `${standInsUrlOf(TEST_SUITE)}/push`;
  const push = createFakePush({ url, storage: aStorage() });

  async function deliver(message) {
    await createFakePushSender(url).send(message, [{ token: await push.getToken() }]);
  }

  return { push, deliver, ...push.person };
}

describe.each([
  ["the real Push", onExpoNotifications],
  ["the stand-in Push", onTheStandIn],
])("%s", (_, aPushService) => {
  test("has no permission until it asks", async () => {
    expect(await aPushService().push.getPermission()).toBe("undetermined");
  });

  test.each(["granted", "denied"])("gives and keeps the answer %s", async (answer) => {
    const { push, willAnswer } = aPushService();
    await willAnswer(answer);

    expect(await push.requestPermission()).toBe(answer);
    expect(await push.getPermission()).toBe(answer);
  });

  test("has a token and a platform that the rules accept", async () => {
    const { push } = aPushService();

    expect(await push.getToken()).toMatch(/^[\w:.-]{16,}$/);
    expect(push.platform).toMatch(/^(android|ios)$/);
  });

  test("keeps its token until it gives it up", async () => {
    const { push } = aPushService();
    const token = await push.getToken();
    expect(await push.getToken()).toBe(token);

    await push.giveUpToken();

    expect(await push.getToken()).not.toBe(token);
  });

  test("passes each message on once", async () => {
    const { push, deliver } = aPushService();
    const listener = jest.fn();
    const stop = push.onMessage(listener);

    for (const message of [GOAL, GOAL, FINAL]) await deliver(message);

    await waitFor(() => expect(listener).toHaveBeenLastCalledWith(FINAL));
    stop();
    expect(listener.mock.calls).toEqual([[GOAL], [FINAL]]);
  });

  test("tells of a tap those who still listen", async () => {
    const { push, tap } = aPushService();
    const [stopped, listening] = [jest.fn(), jest.fn()];
    const stop = push.onTap(stopped);
    push.onTap(listening);
    stop();

    await tap(GOAL);

    expect(listening.mock.calls).toEqual([[TAPPED]]);
    expect(stopped).not.toHaveBeenCalled();
  });

  test("hands over the tap that started the app, once", async () => {
    const { push, tap } = aPushService();
    const [first, later] = [jest.fn(), jest.fn()];
    await tap(GOAL);

    push.onTap(first);
    await waitFor(() => expect(first.mock.calls).toEqual([[TAPPED]]));
    push.onTap(later);
    await tap(FINAL);

    expect(later.mock.calls).toMatchObject([[{ id: FINAL.id }]]);
  });
});

describe("the real Push alone", () => {
  test("shows an alert while the app is in front, under its tag", async () => {
    const { deliver, banners } = onExpoNotifications();

    await deliver({ ...GOAL, tag: "derby:1" });

    expect(banners).toEqual([
      { tag: "derby:1", title: "Gol Aurora!", body: "Aurora 1–0 Borgo", data: TAPPED },
    ]);
  });

  test("does not show an alert's repeat", async () => {
    const { deliver, banners } = onExpoNotifications();

    for (const message of [GOAL, GOAL, FINAL]) await deliver(message);

    expect(banners.map(({ title }) => title)).toEqual(["Gol Aurora!", "Risultato finale"]);
  });

  test("shows no banner for a quiet alert", async () => {
    const { deliver, banners } = onExpoNotifications();

    for (const message of [{ ...GOAL, isQuiet: true }, FINAL]) await deliver(message);

    expect(banners.map(({ title }) => title)).toEqual(["Risultato finale"]);
  });

  test("has made Android's channels by the time it asks", async () => {
    const { push, channelsAtPrompt } = onExpoNotifications();

    await push.requestPermission();

    expect(channelsAtPrompt()).toEqual(Platform.OS === "android" ? ["matches", "corrections"] : []);
  });
});
