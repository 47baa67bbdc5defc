import { deleteApp, initializeApp } from "firebase/app";
import { connectFunctionsEmulator, getFunctions } from "firebase/functions";
import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { FORMAT } from "../../functions/domain/format.js";
import { callServer, onAppTooOld } from "./callServer.js";
import { Unreachable } from "./errors.js";

const SIGNED_OUT = { authStateReady: async () => {}, currentUser: null };

/** Makes one call through the real SDK to a server on loopback that handles it with `answer`. */
async function callAnsweredBy(answer, input = {}) {
  const server = createServer(answer).listen(0, "127.0.0.1");
  await once(server, "listening");
  const app = initializeApp({ projectId: "demo-calls" });
  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, "127.0.0.1", server.address().port);
  try {
    return await callServer({ auth: SIGNED_OUT, functions }, "matches.getRecord", input);
  } finally {
    server.close();
    await deleteApp(app);
  }
}

test("a call says which format the app speaks", async () => {
  const echo = async (request, response) => response.end(JSON.stringify(await json(request)));

  expect(await callAnsweredBy(echo)).toEqual({ action: "getRecord", input: {}, format: FORMAT });
});

test("a connection that is cut is bad signal", async () => {
  await expect(callAnsweredBy((request) => request.destroy())).rejects.toThrow(Unreachable);
});

test("a Wi-Fi login page is bad signal", async () => {
  const loginPage = (request, response) => response.end("<html></html>");

  await expect(callAnsweredBy(loginPage)).rejects.toThrow(Unreachable);
});

test.each([404, 500, 503])("a bare %i is the server's fault", async (status) => {
  const crash = (request, response) => response.writeHead(status).end();

  await expect(callAnsweredBy(crash)).rejects.toMatchObject({ name: "Refusal", code: "internal" });
});

test("an input that cannot be sent is the app's own error", async () => {
  await expect(callAnsweredBy(() => {}, { minute: NaN })).rejects.toThrow("cannot be encoded");
});

test("the app is told when the server finds it too old", async () => {
  const error = { status: "INTERNAL", details: { message: "Aggiorna.", reason: "appTooOld" } };
  const refuse = (request, response) => response.writeHead(500).end(JSON.stringify({ error }));
  const listener = jest.fn();
  onAppTooOld(listener);

  await expect(callAnsweredBy(refuse)).rejects.toThrow("Aggiorna.");

  expect(listener).toHaveBeenCalledTimes(1);
});
