import { FORMAT } from "../functions/domain/format.js";
import { features } from "../functions/features/index.js";
import { runAction } from "../functions/lib/runAction.js";
import { finishCopies } from "../functions/storage/refreshCopies.js";
import { ACTION_TAGS, COPIED_TAGS } from "../src/lib/serverActions.js";

// A callable carries JSON, sends undefined as null, and cannot send NaN.
function overTheWire(value) {
  const text = JSON.stringify(value, (key, field) => {
    if (Number.isNaN(field)) throw new Error(`"${key}" is NaN, which a callable cannot carry.`);
    return field ?? null;
  });
  return JSON.parse(text);
}

/** Calls "feature.action" in this process, as the user whose verified token is `auth`. */
export function callerWithoutTriggers(context, auth) {
  return async function call(name, input) {
    const [feature, action] = name.split(".");
    const data = { action, input: overTheWire(input), format: FORMAT };
    return overTheWire(await runAction(features[feature], context, { auth, data }));
  };
}

/** The same, but a call ends only once the copies are refreshed, which a trigger would do later. */
export function localCaller(context, auth) {
  const callAlone = callerWithoutTriggers(context, auth);
  return async function call(name, input) {
    const reply = await callAlone(name, input);
    if (ACTION_TAGS[name]?.some((tag) => COPIED_TAGS.includes(tag))) await finishCopies(context);
    return reply;
  };
}
