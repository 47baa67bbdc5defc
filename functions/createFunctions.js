import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { features } from "./features/index.js";
import { cloudFunctionsOf } from "./lib/cloudFunctions.js";

/**
 * Every Cloud Function, built on the services that an entry point hands in: `stores`,
 * `pushSender` and `fileStore`. `optionsByFeature` adds deploy options, such as secrets.
 */
export function createFunctions({ app, services, optionsByFeature = {} }) {
  const context = { db: getFirestore(app), auth: getAuth(app), now: Date.now, ...services };
  const functions = {};
  for (const [name, feature] of Object.entries(features)) {
    Object.assign(functions, cloudFunctionsOf(name, feature, context, optionsByFeature[name]));
  }
  return functions;
}
