import { once } from "node:events";
import { connect, createServer } from "node:net";
import { LOOPBACK } from "../../dev/emulators/suites.js";
import { trackListeners } from "./leftListeners.js";

/**
 * Relays a phone's connections to the emulators, so that a test can really cut them. The signal is
 * "good"; "none", which the phone knows of; "dead", where nothing ever answers; or "oneWay", where
 * a call reaches the server and its reply is lost.
 */
export async function aProxy(emulatorPorts) {
  let signal = "good";
  const sockets = new Set();
  const listeners = new Set();
  const servers = [];
  const firestoreListeners = trackListeners();

  function keep(socket) {
    sockets.add(socket);
    return socket.on("error", () => socket.destroy()).on("close", () => sockets.delete(socket));
  }

  function relay(phoneSide, port) {
    keep(phoneSide);
    if (signal === "none") phoneSide.destroy();
    if (signal === "none" || signal === "dead") return;

    const serverSide = keep(connect(port, LOOPBACK));
    phoneSide.on("close", () => serverSide.destroy()).pipe(serverSide);
    phoneSide.on("data", firestoreListeners.note);
    const losesReply = signal === "oneWay" && port === emulatorPorts.functions;
    if (losesReply) serverSide.once("data", () => phoneSide.destroy());
    else serverSide.pipe(phoneSide);
  }

  const ports = {};
  for (const name of ["auth", "firestore", "functions"]) {
    const server = createServer((socket) => relay(socket, emulatorPorts[name])).listen(0, LOOPBACK);
    await once(server, "listening");
    servers.push(server);
    ports[name] = server.address().port;
  }

  function setSignal(newSignal) {
    signal = newSignal;
    for (const socket of sockets) socket.resetAndDestroy();
    for (const listener of listeners) listener({ isConnected: signal !== "none" });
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
    await firestoreListeners.removeAll();
    setSignal(signalBefore);
  }

  function close() {
    for (const server of servers) server.close();
    for (const socket of sockets) socket.destroy();
  }

  return { ports, network: { addEventListener }, setSignal, endApp, close };
}
