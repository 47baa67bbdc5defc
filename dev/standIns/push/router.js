import { json, Router } from "express";

/** Stands in for FCM and APNs: it keeps each token's messages until that phone asks for them. */
export function createPushRouter() {
  const inboxes = new Map();

  function deliver({ body: { message, tokens } }, response) {
    for (const token of tokens) inboxes.set(token, [...(inboxes.get(token) ?? []), message]);
    response.sendStatus(204);
  }

  function readInbox({ params }, response) {
    response.set("cache-control", "no-store").json(inboxes.get(params.token) ?? []);
  }

  return Router()
    .post("/messages", json({ limit: "1mb" }), deliver)
    .get("/inboxes/:token", readInbox);
}
