import { onDocumentCreated, onDocumentWritten } from "firebase-functions/firestore";
import { HttpsError, onCall, onRequest } from "firebase-functions/https";
import * as logger from "firebase-functions/logger";
import { onSchedule } from "firebase-functions/scheduler";
import { REGION } from "../domain/region.js";
import { Refusal } from "../domain/refusal.js";
import { ITALY } from "../domain/time.js";
import { createCallLimit } from "./callLimit.js";
import { requireCurrentData } from "./dataFormat.js";
import { runAction } from "./runAction.js";

// A new project's quota can refuse a function that may grow past 10 instances.
const DEFAULT_OPTIONS = { region: REGION, memory: "512MiB", maxInstances: 10 };
const TRIGGER_KINDS = { created: onDocumentCreated, written: onDocumentWritten };
const SERVER_FAULT = new Refusal("internal", "Il server ha avuto un problema. Riprova tra poco.");

// The client library appends the HTTP status to `message`, so the text travels in `details`.
function toHttpsError({ code, message, fields, reason }) {
  return new HttpsError(code, message, { message, fields, reason });
}

function callableOf(feature, context, options) {
  const countCall = createCallLimit(context.now);
  return onCall({ ...options, ...feature.actionOptions }, async (request) => {
    try {
      countCall(request.auth);
      return await runAction(feature, context, request);
    } catch (error) {
      if (error.damage) logger.error("A stored document is damaged", error.damage);
      if (error instanceof Refusal) throw toHttpsError(error);
      logger.error("An action failed", error);
      throw toHttpsError(SERVER_FAULT);
    }
  });
}

// While the data has another format this throws, so a trigger is run again later, a store sends its
// notification again, and a schedule waits for its next turn.
function onCurrentData(handler, context) {
  return async (...parameters) => {
    await requireCurrentData(context);
    return handler(context, ...parameters);
  };
}

/**
 * The Cloud Functions of one feature. Its actions share one callable, so that an instance which
 * is warm for one of them is warm for all.
 */
export function cloudFunctionsOf(featureName, feature, context, deployOptions) {
  const options = { ...DEFAULT_OPTIONS, ...feature.options, ...deployOptions };
  const functions = {};

  if (feature.actions) functions[featureName] = callableOf(feature, context, options);

  for (const [name, { on, document, handler }] of Object.entries(feature.triggers ?? {})) {
    const triggerOptions = { ...options, document, retry: true };
    functions[name] = TRIGGER_KINDS[on](triggerOptions, onCurrentData(handler, context));
  }
  for (const [name, handler] of Object.entries(feature.endpoints ?? {})) {
    functions[name] = onRequest(options, onCurrentData(handler, context));
  }
  for (const [name, { schedule, handler }] of Object.entries(feature.schedules ?? {})) {
    const scheduleOptions = { ...options, schedule, timeZone: ITALY };
    functions[name] = onSchedule(scheduleOptions, onCurrentData(handler, context));
  }
  return functions;
}
