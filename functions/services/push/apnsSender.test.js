import { generateKeyPairSync } from "node:crypto";
import { once } from "node:events";
import { createSecureServer } from "node:http2";
import { connect, createServer } from "node:net";
import { json } from "node:stream/consumers";
import { importSPKI, jwtVerify } from "jose";
import forge from "node-forge";
import { createApnsSender } from "./apnsSender.js";

jest.mock("firebase-functions/logger");

const DATA = { id: "derby:goal:1", kind: "goal", matchId: "derby" };
const MESSAGE = { ...DATA, tag: "derby:1", title: "Gol Aurora!", body: "Aurora 1–0 Borgo" };
const REFUSALS_BY_TOKEN = {
  uninstalled: [410, "Unregistered"],
  malformed: [400, "BadDeviceToken"],
  wrongKey: [403, "InvalidProviderToken"],
  throttled: [429, "TooManyRequests"],
  broken: [500, "InternalServerError"],
  overloaded: [503, "ServiceUnavailable"],
};

const AS_PEM = {
  publicKeyEncoding: { type: "spki", format: "pem" },
  privateKeyEncoding: { type: "pkcs8", format: "pem" },
};
const signingKeys = generateKeyPairSync("ec", { namedCurve: "P-256", ...AS_PEM });
const serverKeys = generateKeyPairSync("rsa", { modulusLength: 2048, ...AS_PEM });
const ACCOUNT = {
  bundleId: "it.example.app",
  teamId: "TEAM",
  keyId: "KEY",
  privateKey: signingKeys.privateKey,
};

function aLoopbackCertificate() {
  const certificate = forge.pki.createCertificate();
  const name = [{ name: "commonName", value: "127.0.0.1" }];
  certificate.publicKey = forge.pki.publicKeyFromPem(serverKeys.publicKey);
  certificate.validity = { notBefore: new Date("2020-01-01"), notAfter: new Date("2120-01-01") };
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.setExtensions([{ name: "subjectAltName", altNames: [{ type: 7, ip: "127.0.0.1" }] }]);
  certificate.sign(forge.pki.privateKeyFromPem(serverKeys.privateKey), forge.md.sha256.create());
  return forge.pki.certificateToPem(certificate);
}

const cert = aLoopbackCertificate();
let server;
let sender;
let requests;

async function answer(request, response) {
  requests.push({ headers: request.headers, payload: await json(request) });
  const token = request.url.split("/").at(-1);
  const [status, reason] = REFUSALS_BY_TOKEN[token] ?? [200];
  if (token === "cutOff") request.stream.close();
  else response.writeHead(status).end(reason && JSON.stringify({ reason }));
}

beforeAll(async () => {
  server = createSecureServer({ cert, key: serverKeys.privateKey }, answer).listen(0, "127.0.0.1");
  await once(server, "listening");
  const loopback = { address: "127.0.0.1", port: server.address().port, ca: cert };
  sender = createApnsSender({ server: loopback, ...ACCOUNT });
});

beforeEach(() => {
  requests = [];
});

afterAll(async () => {
  await sender.close();
  server.close();
});

test("an alert is sent to the device, for our app, with its match under body", async () => {
  await sender.send(MESSAGE, ["alive"]);

  const [{ headers, payload }] = requests;
  expect(headers).toMatchObject({
    ":path": "/3/device/alive",
    "apns-topic": "it.example.app",
    "apns-push-type": "alert",
  });
  expect(payload).toEqual({
    aps: {
      alert: { title: "Gol Aurora!", body: "Aurora 1–0 Borgo" },
      sound: "default",
      "thread-id": "derby",
    },
    body: DATA,
  });
});

test("a quiet alert makes no sound and lights no screen", async () => {
  await sender.send({ ...MESSAGE, isQuiet: true }, ["alive"]);

  const { aps } = requests[0].payload;
  expect([aps.sound, aps["interruption-level"]]).toEqual([undefined, "passive"]);
});

test("a request is signed with the team's key", async () => {
  await sender.send(MESSAGE, ["alive"]);

  const token = requests[0].headers.authorization.replace("bearer ", "");
  const verified = await jwtVerify(token, await importSPKI(signingKeys.publicKey, "ES256"));
  expect(verified).toMatchObject({ protectedHeader: { kid: "KEY" }, payload: { iss: "TEAM" } });
});

test("messages with one tag, however long, share a collapse id that APNs accepts", async () => {
  const tag = "x".repeat(200);
  await sender.send({ ...MESSAGE, tag }, ["alive"]);
  await sender.send({ ...MESSAGE, tag, title: "Gol annullato" }, ["alive"]);

  const [first, second] = requests.map(({ headers }) => headers["apns-collapse-id"]);
  expect(first).toMatch(/^[\w-]{1,64}$/);
  expect(second).toBe(first);
});

test("a token that is gone is dead", async () => {
  const outcome = await sender.send(MESSAGE, ["alive", "uninstalled"]);

  expect(outcome).toEqual({ deadTokens: ["uninstalled"], failedTokens: [] });
});

test.each(["throttled", "overloaded", "broken", "cutOff"])(
  "%s is worth another try",
  async (token) => {
    const outcome = await sender.send(MESSAGE, ["alive", token]);

    expect(outcome).toEqual({ deadTokens: [], failedTokens: [token] });
  },
);

test.each(["malformed", "wrongKey"])(
  "%s neither kills the token nor is tried again",
  async (token) => {
    expect(await sender.send(MESSAGE, [token])).toEqual({ deadTokens: [], failedTokens: [] });
  },
);

describe("behind a network that can forget a connection", () => {
  let relay, sockets, isSilent, relayedSender;

  function silenceOpenConnections() {
    for (const socket of sockets) socket.unpipe();
  }

  beforeEach(async () => {
    sockets = [];
    isSilent = false;
    relay = createServer((socket) => {
      const onward = connect(server.address().port, "127.0.0.1");
      sockets.push(socket, onward);
      if (!isSilent) socket.pipe(onward).pipe(socket);
    }).listen(0, "127.0.0.1");
    await once(relay, "listening");
    const { port } = relay.address();
    // The limit also holds for a working connection, whose handshake a busy machine can delay.
    const relayed = { address: "127.0.0.1", port, ca: cert, requestTimeout: 5000 };
    relayedSender = createApnsSender({ server: relayed, ...ACCOUNT });
    await relayedSender.send(MESSAGE, ["alive"]);
  });

  afterEach(async () => {
    await relayedSender.close();
    for (const socket of sockets) socket.destroy();
    relay.close();
  });

  test("an alert that meets a silent connection arrives over a new one", async () => {
    silenceOpenConnections();

    const outcome = await relayedSender.send({ ...MESSAGE, title: "Gol Borgo!" }, ["alive"]);

    expect(outcome.failedTokens).toEqual([]);
    expect(requests.at(-1).payload.aps.alert.title).toBe("Gol Borgo!");
  });

  test("an alert is worth another try when the new connection is silent too", async () => {
    silenceOpenConnections();
    isSilent = true;

    const outcome = await relayedSender.send(MESSAGE, ["alive"]);

    expect(outcome).toEqual({ deadTokens: [], failedTokens: ["alive"] });
  });

  test("a connection that answers with a refusal is kept", async () => {
    const socketsBefore = [...sockets];

    await relayedSender.send(MESSAGE, ["uninstalled"]);
    await relayedSender.send(MESSAGE, ["alive"]);

    expect(sockets).toHaveLength(socketsBefore.length);
  });
});

test("no server is assumed", () => {
  expect(() => createApnsSender(ACCOUNT)).toThrow("The APNs sender needs its server's address.");
});
