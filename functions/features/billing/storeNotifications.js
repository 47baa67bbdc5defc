import { Refusal } from "../../domain/refusal.js";
import { requireStore, storeReply } from "./stores.js";
import { syncFromHint } from "./syncPurchase.js";

const DONE = 200;
const SEND_AGAIN = 503;
const STATUS_OF_REFUSAL = { unauthenticated: 401, "failed-precondition": 404 };

async function statusFor(context, request) {
  const storeName = request.path.split("/").at(-1);
  try {
    const hint = await storeReply(requireStore(context, storeName).readNotification(request));
    const isDone = hint === null || (await syncFromHint(context, storeName, hint));
    return isDone ? DONE : SEND_AGAIN;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return STATUS_OF_REFUSAL[error.code] ?? SEND_AGAIN;
  }
}

/** Where a store tells of renewals, failed payments and refunds. The path ends with its name. */
export async function storeNotifications(context, request, response) {
  response.sendStatus(request.method === "POST" ? await statusFor(context, request) : 405);
}
