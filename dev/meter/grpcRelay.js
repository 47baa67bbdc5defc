import { once } from "node:events";
import { connect, createServer } from "node:http2";
import { LOOPBACK } from "../emulators/suites.js";

// A gRPC message follows one byte of flags and four of length.
const PREFIX_LENGTH = 5;
const SESSION_OPTIONS = { maxSessionMemory: 1000 };

function onMessages(stream, listener) {
  let pending = Buffer.alloc(0);
  stream.on("data", (chunk) => {
    pending = Buffer.concat([pending, chunk]);
    while (pending.length >= PREFIX_LENGTH) {
      const end = PREFIX_LENGTH + pending.readUInt32BE(1);
      if (pending.length < end) return;
      listener(pending.subarray(PREFIX_LENGTH, end));
      pending = pending.subarray(end);
    }
  });
}

function relayCall(client, server) {
  let trailers = {};
  server.on("response", (headers) => {
    if (client.destroyed) return;
    const isWholeReply = "grpc-status" in headers;
    client.respond(headers, { endStream: isWholeReply, waitForTrailers: !isWholeReply });
    if (!isWholeReply) server.pipe(client);
  });
  server.on("trailers", (received) => {
    trailers = received;
  });
  client.on("wantTrailers", () => client.sendTrailers(trailers));
  client.on("close", () => server.destroy());
  client.on("error", () => server.destroy());
  server.on("error", () => client.destroy());
  client.pipe(server);
}

/**
 * Passes gRPC calls on to a port on loopback, unchanged. `watchCall(method)` gives
 * `{ onRequest, onReply }`, which see the bytes of each message of that call. `silence(method)`
 * passes no more replies to that method's open calls. `lose(method, isLast)` drops the replies to
 * its latest call, up to the one that `isLast`.
 */
export async function startGrpcRelay(targetPort, watchCall) {
  const relay = createServer(SESSION_OPTIONS).listen(0, LOOPBACK);
  const sessions = [];
  const openCalls = new Set();
  let upstream;

  relay.on("session", (session) => sessions.push(session));
  relay.on("stream", (client, headers) => {
    upstream ??= connect(`http://${LOOPBACK}:${targetPort}`, SESSION_OPTIONS);
    const server = upstream.request(headers);
    const call = { method: headers[":path"].split("/").at(-1), client, server };
    openCalls.add(call);
    client.on("close", () => openCalls.delete(call));

    const { onRequest, onReply } = watchCall(call.method);
    onMessages(client, onRequest);
    onMessages(server, onReply);
    relayCall(client, server);
  });
  await once(relay, "listening");

  function silence(method) {
    for (const call of openCalls) {
      if (call.method === method) call.server.unpipe();
    }
  }

  async function lose(method, isLast) {
    const { client, server } = [...openCalls].findLast((call) => call.method === method);
    server.unpipe().resume();
    await new Promise((resolve) => onMessages(server, (bytes) => isLast(bytes) && resolve()));
    server.pipe(client);
  }

  function stop() {
    relay.close();
    for (const session of sessions) session.destroy();
    upstream?.destroy();
  }

  return { port: relay.address().port, silence, lose, stop };
}
