import { once } from "node:events";
import express from "express";
import { LOOPBACK } from "../../dev/emulators/suites.js";
import { serveLink } from "../../functions/features/links/serveLink.js";

/** What a browser gets for a link to `server`, as `{ status, type, text }`. */
export async function openLink(server, path) {
  const site = express()
    .use((request, response) => serveLink(server.context, request, response))
    .listen(0, LOOPBACK);
  await once(site, "listening");
  try {
    const reply = await fetch(`http://${LOOPBACK}:${site.address().port}/${path}`);
    return {
      status: reply.status,
      type: reply.headers.get("content-type"),
      text: await reply.text(),
    };
  } finally {
    site.close();
  }
}
