import { once } from "node:events";
import { createServer } from "node:http";
import { Agent } from "node:https";
import { connect } from "node:net";
import { json } from "node:stream/consumers";
import { deleteApp, initializeApp } from "firebase-admin/app";
import { getMessaging } from "firebase-admin/messaging";
import { HOUR } from "../../domain/time.js";
import { createFcmSender } from "./fcmSender.js";

jest.mock("firebase-functions/logger");

const DATA = { id: "derby:goal:1", tag: "derby:1", kind: "goal", matchId: "derby" };
const MESSAGE = { ...DATA, title: "Gol Aurora!", body: "Aurora 1–0 Borgo" };
const credential = { getAccessToken: async () => ({ access_token: "access", expires_in: 3600 }) };

function fcmError(code, status, errorCode) {
  const details = [{ "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError", errorCode }];
  const error = { code, status, details: errorCode && details };
  return (response) => response.writeHead(code).end(JSON.stringify({ error }));
}

const ANSWERS_BY_TOKEN = {
  alive: (response) => response.end(JSON.stringify({ name: "projects/demo/messages/1" })),
  uninstalled: fcmError(404, "NOT_FOUND", "UNREGISTERED"),
  wrongProject: fcmError(404, "NOT_FOUND"),
  malformed: fcmError(400, "INVALID_ARGUMENT", "INVALID_ARGUMENT"),
  foreign: fcmError(403, "PERMISSION_DENIED", "SENDER_ID_MISMATCH"),
  throttled: fcmError(429, "RESOURCE_EXHAUSTED", "QUOTA_EXCEEDED"),
  overloaded: fcmError(503, "UNAVAILABLE", "UNAVAILABLE"),
  badGateway: (response) => response.writeHead(502).end("<html>Bad Gateway</html>"),
  cutOff: (response) => response.destroy(),
};

let server;
let sender;
let requests;

beforeEach(async () => {
  requests = [];
  server = createServer(async (request, response) => {
    const { message } = await json(request);
    requests.push({ path: request.url, authorization: request.headers.authorization, message });
    ANSWERS_BY_TOKEN[message.token](response);
  }).listen(0, "127.0.0.1");
  await once(server, "listening");

  sender = createFcmSender({
    url: `http://127.0.0.1:${server.address().port}`,
    projectId: "demo",
    credential,
  });
});

afterEach(() => {
  server.close().closeAllConnections();
});

// Its host cannot be set, so it gets an agent that connects to the test's server and nowhere else.
async function sendWithFirebaseAdmin(message) {
  const httpAgent = new Agent();
  httpAgent.createConnection = () => connect(server.address().port, "127.0.0.1");
  const app = initializeApp({ projectId: "demo", credential, httpAgent }, "messaging");
  await getMessaging(app).send(message);
  await deleteApp(app);
}

test("an alert is a data message, with the keys that expo-notifications shows", async () => {
  await sender.send(MESSAGE, ["alive"]);

  expect(requests[0].message).toEqual({
    token: "alive",
    data: {
      title: "Gol Aurora!",
      message: "Aurora 1–0 Borgo",
      tag: "derby:1",
      channelId: "matches",
      body: '{"id":"derby:goal:1","kind":"goal","matchId":"derby"}',
    },
    android: { priority: "high", ttl: "7200s" },
  });
});

test("the request is the one that Firebase's own client makes for that data", async () => {
  await sender.send(MESSAGE, ["alive"]);
  const [ours] = requests;

  const android = { priority: "high", ttl: 2 * HOUR };
  await sendWithFirebaseAdmin({ token: "alive", data: ours.message.data, android });

  expect(ours).toEqual(requests[1]);
});

test("an unregistered token is dead", async () => {
  const outcome = await sender.send(MESSAGE, ["alive", "uninstalled"]);

  expect(outcome).toEqual({ deadTokens: ["uninstalled"], failedTokens: [] });
});

test.each(["throttled", "overloaded", "badGateway", "cutOff"])(
  "%s is worth another try",
  async (token) => {
    const outcome = await sender.send(MESSAGE, ["alive", token]);

    expect(outcome).toEqual({ deadTokens: [], failedTokens: [token] });
  },
);

test.each(["malformed", "foreign", "wrongProject"])(
  "%s neither kills the token nor is tried again",
  async (token) => {
    expect(await sender.send(MESSAGE, [token])).toEqual({ deadTokens: [], failedTokens: [] });
  },
);

test("a quiet alert names the channel that makes no sound", async () => {
  await sender.send({ ...MESSAGE, isQuiet: true }, ["alive"]);

  expect(requests[0].message.data.channelId).toBe("corrections");
});
