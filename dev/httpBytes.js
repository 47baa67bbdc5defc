import { once } from "node:events";
import { request } from "node:http";

/** Sends and receives bytes. The phone presets of Jest replace fetch with one that cannot. */
export async function httpBytes(url, { method = "GET", headers, bytes } = {}) {
  const outgoing = request(url, { method, headers, agent: false }).end(bytes);
  const [response] = await once(outgoing, "response");
  const body = Buffer.concat(await response.toArray());
  return { status: response.statusCode, headers: response.headers, body };
}
