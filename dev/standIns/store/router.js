import { json, Router } from "express";
import { DEV_SUITE, functionUrlOf, TEST_SUITE } from "../../emulators/suites.js";
import { EVENTS, newPurchase, PRICES } from "./purchases.js";
import { STORE_NAME, transactionOf } from "./storeClient.js";

async function notifyServer(standInsPort, purchase) {
  const suite = [DEV_SUITE, TEST_SUITE].find(({ ports }) => ports.standIns === standInsPort);
  const response = await fetch(`${functionUrlOf(suite, "storeNotifications")}/${STORE_NAME}`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify(transactionOf(purchase)),
  });
  if (!response.ok) throw new Error(`The server answered a notification with ${response.status}.`);
}

/** An app store that takes no money. A shopper is an account of the store, not of the app. */
export function createStoreRouter() {
  const purchases = new Map();
  const router = Router().use(json());

  router.param("transactionId", (request, response, next, transactionId) => {
    request.purchase = purchases.get(transactionId);
    if (request.purchase) next();
    else response.sendStatus(404);
  });

  router.get("/prices", (request, response) => response.json(PRICES));

  router.post("/purchases", ({ body }, response) => {
    const purchase = newPurchase(body);
    purchases.set(purchase.transactionId, purchase);
    response.json(purchase);
  });

  router.get("/purchases", ({ query }, response) => {
    response.json([...purchases.values()].filter(({ shopperId }) => shopperId === query.shopperId));
  });

  router.get("/refunds", (request, response) => {
    response.json([...purchases.values()].filter(({ state }) => state === "refunded"));
  });

  router.get("/purchases/:transactionId", ({ purchase }, response) => response.json(purchase));

  router.post("/purchases/:transactionId/finish", ({ purchase }, response) => {
    response.json(Object.assign(purchase, { isFinished: true }));
  });

  router.post("/purchases/:transactionId/events", async ({ purchase, body, socket }, response) => {
    Object.assign(purchase, EVENTS[body.event](purchase));
    if (body.notifies) await notifyServer(socket.localPort, purchase);
    response.json(purchase);
  });

  router.get(["/terms", "/privacy"], (request, response) => {
    response.type("text").send("Nella versione per gli store, qui si apre la pagina dell'editore.");
  });

  router.get("/app", (request, response) => {
    response.type("text").send("Nella versione per gli store, qui si apre la pagina dell'app.");
  });

  return router;
}
