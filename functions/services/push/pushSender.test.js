import { createPushSender } from "./pushSender.js";

jest.mock("firebase-functions/logger");

const MESSAGE = { title: "Gol Aurora!" };
const PHONES = [
  { token: "pixel", platform: "android" },
  { token: "iphone", platform: "ios" },
];

function aSender(outcome) {
  return { send: jest.fn(async () => ({ deadTokens: [], failedTokens: [], ...outcome })) };
}

test("each phone goes to the sender of its platform", async () => {
  const senders = { android: aSender(), ios: aSender() };

  await createPushSender(senders).send(MESSAGE, PHONES);

  expect(senders.android.send.mock.calls).toEqual([[MESSAGE, ["pixel"]]]);
  expect(senders.ios.send.mock.calls).toEqual([[MESSAGE, ["iphone"]]]);
});

test("when one sender throws, only its phones are to be tried again", async () => {
  const android = { send: () => Promise.reject(new Error("No access token")) };
  const pushSender = createPushSender({ android, ios: aSender({ deadTokens: ["iphone"] }) });

  expect(await pushSender.send(MESSAGE, PHONES)).toEqual({
    deadTokens: ["iphone"],
    failedTokens: ["pixel"],
  });
});

test("a platform with no sender keeps its tokens and is not tried again", async () => {
  const pushSender = createPushSender({ android: aSender(), ios: null });

  expect(await pushSender.send(MESSAGE, PHONES)).toEqual({ deadTokens: [], failedTokens: [] });
});
