import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { onInit } from "firebase-functions/core";
import { features } from "./features/index.js";
import { cloudFunctionsOf } from "./lib/cloudFunctions.js";

/**
 * Every Cloud Function, on the services that an entry point makes: `stores`, `sandboxUntil`,
 * `pushSender`, `fileStore` and `apps`. They are made when an instance starts, since a deploy cannot
 * read the `secrets`.
 */
export function createFunctions({ app, createServices, secrets = [] }) {
  const context = { db: getFirestore(app), auth: getAuth(app), now: Date.now };
  onInit(() => Object.assign(context, createServices()));

  const functions = {};
  for (const [name, feature] of Object.entries(features)) {
    Object.assign(functions, cloudFunctionsOf(name, feature, context, { secrets }));
  }
  return functions;
}
