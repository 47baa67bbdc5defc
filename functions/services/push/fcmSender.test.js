import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { createFcmSender } from "./fcmSender.js";

jest.mock("firebase-functions/logger");

const DATA = { id: "derby:goal:1", tag: "derby:1", kind: "goal", matchId: "derby" };
const MESSAGE = { ...DATA, title: "Gol Aurora!", body: "Aurora 1–0 Borgo" };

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
    credential: { getAccessToken: async () => ({ access_token: "access", expires_in: 3600 }) },
  });
});

afterEach(() => {
  server.close().closeAllConnections();
});

test("an alert is sent with its tag, channel and match", async () => {
  await sender.send(MESSAGE, ["alive"]);

  expect(requests).toEqual([
    {
      path: "/v1/projects/demo/messages:send",
      authorization: "Bearer access",
      message: {
        token: "alive",
        notification: { title: "Gol Aurora!", body: "Aurora 1–0 Borgo" },
        data: DATA,
        android: {
          priority: "high",
          ttl: "7200s",
          notification: { tag: "derby:1", channel_id: "matches" },
        },
      },
    },
  ]);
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
