import { once } from "node:events";
import { createServer, request } from "node:http";
import { LOOPBACK } from "../../dev/emulators/suites.js";
import { createDateCorrector } from "./documentDates.js";
import {
  channelIdInReply,
  channelIdOf,
  opensChannel,
  removeTargets,
  resendTarget,
  targetsAddedBy,
} from "./emulatorListeners.js";

async function forward({ url, method, headers, socket }, body, port) {
  const outgoing = request({ host: LOOPBACK, port, path: url, method, headers, agent: false });
  outgoing.on("error", () => socket.destroy()).end(body);
  // Only its reply names a new channel, whose listeners must be removed even if the phone is cut off.
  if (!opensChannel(url)) socket.on("close", () => outgoing.destroy());
  const [reply] = await once(outgoing, "response");
  const replyBody = Buffer.concat(await reply.toArray());
  return { status: reply.statusCode, headers: reply.headers, body: replyBody };
}

/**
 * Relays a phone's requests to the emulators, so that a test can really cut them. The signal is
 * "good"; "none", which the phone knows of; "dead", where nothing ever answers; or "oneWay", where
 * a call reaches the server and its reply is lost.
 */
export async function aProxy({ projectId, ports: emulatorPorts }) {
  let signal = "good";
  let silentChannelIds = [];
  const channelIds = new Set();
  const openings = [];
  const targetIds = new Set();
  const sockets = new Set();
  const listeners = new Set();
  const servers = [];
  const correctDates = createDateCorrector();

  function accept(socket) {
    sockets.add(socket);
    socket.on("close", () => sockets.delete(socket));
    if (signal === "none") socket.destroy();
  }

  async function relay(incoming, response, emulator) {
    if (signal === "dead") return;
    const body = Buffer.concat(await incoming.toArray());
    const channelId = channelIdOf(incoming.url);
    const targets = targetsAddedBy(incoming.url, body);
    if (channelId) channelIds.add(channelId);
    for (const { targetId } of targets) targetIds.add(targetId);

    const replying = forward(incoming, body, emulatorPorts[emulator]);
    if (opensChannel(incoming.url)) openings.push(replying);
    const reply = await replying;
    await Promise.all(targets.map((target) => resendTarget(projectId, target)));
    if (channelId && incoming.method === "GET" && reply.status === 200) {
      reply.body = correctDates(reply.body);
      delete reply.headers["content-length"];
    }

    if (silentChannelIds.includes(channelId)) return;
    if (signal === "oneWay" && emulator !== "firestore") response.destroy();
    else response.writeHead(reply.status, reply.headers).end(reply.body);
  }

  const ports = {};
  for (const emulator of ["auth", "firestore", "functions"]) {
    const server = createServer({ keepAliveTimeout: 0 }, (incoming, response) => {
      relay(incoming, response, emulator).catch(() => response.destroy());
    });
    await once(server.on("connection", accept).listen(0, LOOPBACK), "listening");
    servers.push(server);
    ports[emulator] = server.address().port;
  }

  function setSignal(newSignal) {
    signal = newSignal;
    for (const socket of sockets) socket.destroy();
    for (const listener of listeners) listener({ isConnected: signal !== "none" });
  }

  // As when a mobile network forgets one connection and tells nobody. New ones still work.
  function silenceListeners() {
    silentChannelIds = [...channelIds];
  }

  function addEventListener(listener) {
    listeners.add(listener);
    listener({ isConnected: signal !== "none" });
    return () => listeners.delete(listener);
  }

  // The app is cut off first, since Firestore fails on a removal that it did not ask for.
  async function endApp(deleteApp) {
    const signalBefore = signal;
    setSignal("none");
    await deleteApp();
    for (const reply of await Promise.all(openings.splice(0))) {
      await removeTargets(projectId, channelIdInReply(reply), [...targetIds]);
    }
    setSignal(signalBefore);
  }

  function close() {
    for (const server of servers) server.close();
    for (const socket of sockets) socket.destroy();
  }

  return { ports, network: { addEventListener }, setSignal, silenceListeners, endApp, close };
}
