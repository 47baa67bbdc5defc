import { SECOND } from "../../domain/time.js";

export const STORE_TIMEOUT = 10 * SECOND;

/**
 * One call to a store's API, a POST if it has a `body`. It is never repeated here: the phone, the
 * store's notifications and the scheduled checks all try again later, which suits a throttled API.
 */
export async function storeRequest(url, { token, body }) {
  const response = await fetch(url, {
    method: body ? "POST" : "GET",
    headers: { authorization: `Bearer ${token}`, "content-type": "application/json" },
    body: body && JSON.stringify(body),
    redirect: "error",
    signal: AbortSignal.timeout(STORE_TIMEOUT),
  });
  const text = await response.text();
  const isJson = text !== "" && response.headers.get("content-type")?.includes("json");
  return { ok: response.ok, status: response.status, body: isJson ? JSON.parse(text) : {} };
}

/** The error leaves the address out, since it may hold a purchase token. */
export function requireSuccess(storeLabel, { ok, status, body }) {
  if (!ok) throw new Error(`${storeLabel} answered ${status}: ${JSON.stringify(body)}`);
  return body;
}
