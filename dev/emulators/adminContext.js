import { randomUUID } from "node:crypto";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { createServerStandIns } from "../standIns/serverStandIns.js";
import { adminEnvironmentOf } from "./environment.js";
import { standInsUrlOf } from "./suites.js";

/** The context that handlers take, on a suite's emulators and stand-ins. */
export function adminContextOf(suite) {
  Object.assign(process.env, adminEnvironmentOf(suite));
  const app = initializeApp({ projectId: suite.projectId }, randomUUID());
  const services = createServerStandIns(standInsUrlOf(suite));
  return { db: getFirestore(app), auth: getAuth(app), now: Date.now, ...services };
}
