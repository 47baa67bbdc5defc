import * as logger from "firebase-functions/logger";
import { notPossibleNow, Refusal } from "../../domain/refusal.js";

export function requireStore({ stores }, storeName) {
  if (!Object.hasOwn(stores, storeName) || !stores[storeName]) {
    throw notPossibleNow("Gli acquisti da questo store non sono disponibili al momento.");
  }
  return stores[storeName];
}

/** What a call to a store's adapter gives. When the store fails, the caller may try again later. */
export async function storeReply(promise) {
  try {
    return await promise;
  } catch (error) {
    if (error instanceof Refusal) throw error;
    logger.warn(`A store did not answer: ${error.message}`);
    throw new Refusal("unavailable", "Lo store non risponde. Riprova tra poco.");
  }
}
