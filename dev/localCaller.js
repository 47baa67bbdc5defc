import { FORMAT } from "../functions/domain/format.js";
import { features } from "../functions/features/index.js";
import { runAction } from "../functions/lib/runAction.js";

// A callable carries JSON, sends undefined as null, and cannot send NaN.
function overTheWire(value) {
  const text = JSON.stringify(value, (key, field) => {
    if (Number.isNaN(field)) throw new Error(`"${key}" is NaN, which a callable cannot carry.`);
    return field ?? null;
  });
  return JSON.parse(text);
}

/** Calls "feature.action" in this process, as the user whose verified token is `auth`. */
export function localCaller(context, auth) {
  return async function call(name, input) {
    const [feature, action] = name.split(".");
    const data = { action, input: overTheWire(input), format: FORMAT };
    return overTheWire(await runAction(features[feature], context, { auth, data }));
  };
}
