import { once } from "node:events";
import { request } from "node:http";

/** Sends and receives bytes on a new connection: a busy test could reuse one that has closed. */
export async function httpBytes(url, { method = "GET", headers, bytes } = {}) {
  const outgoing = request(url, { method, headers, agent: false }).end(bytes);
  const [response] = await once(outgoing, "response");
  const body = Buffer.concat(await response.toArray());
  return { status: response.statusCode, headers: response.headers, body };
}
