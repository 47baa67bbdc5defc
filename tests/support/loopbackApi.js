import express from "express";
import { once } from "node:events";
import { LOOPBACK } from "../../dev/emulators/suites.js";
import { storeNotifications } from "../../functions/features/billing/storeNotifications.js";

const servers = [];

afterEach(() => {
  for (const server of servers.splice(0)) server.close().closeAllConnections();
});

/** Serves an Express app on loopback until the end of the test, and gives its address. */
export async function serve(app) {
  const server = app.listen(0, LOOPBACK);
  servers.push(server);
  await once(server, "listening");
  return `http://${LOOPBACK}:${server.address().port}`;
}

/** Posts a store's notification to the server's endpoint, and gives the HTTP status. */
export async function deliver(context, storeName, { headers, body }) {
  const endpoint = (request, response) => storeNotifications(context, request, response);
  const url = await serve(express().use(express.json(), endpoint));
  const response = await fetch(`${url}/${storeName}`, {
    method: "POST",
    headers: { "content-type": "application/json", ...headers },
    body: JSON.stringify(body),
  });
  return response.status;
}
