import { FIRST_FORMAT, requireAppFormat } from "../domain/format.js";
import { Refusal } from "../domain/refusal.js";
import { requireCurrentData } from "./dataFormat.js";

/** After `afterAction(work, item)`, `finish` calls `work(context, items)` once, with all its items. */
function createEnding() {
  const itemsByWork = new Map();
  return {
    afterAction(work, item) {
      itemsByWork.set(work, (itemsByWork.get(work) ?? new Set()).add(item));
    },
    async finish(context) {
      for (const [work, items] of itemsByWork) await work(context, [...items]);
    },
  };
}

/**
 * Runs the action that a call names. A call's data is `{ action, input, format }`. A feature's
 * `urgentActions` start while the stored format is being checked, and await `formatCheck` before
 * they write.
 */
export async function runAction(feature, context, { auth, data }) {
  requireAppFormat(data?.format ?? FIRST_FORMAT);
  const action = data?.action;
  if (typeof action !== "string" || !Object.hasOwn(feature.actions, action)) {
    throw new Refusal("unimplemented", "Questa funzione non è disponibile. Aggiorna l'app.");
  }

  const formatCheck = requireCurrentData(context);
  if (!feature.urgentActions?.includes(action)) await formatCheck;
  const { afterAction, finish } = createEnding();
  const callContext = { ...context, callerId: auth?.uid, afterAction };
  const reply = feature.actions[action](callContext, { auth, data: data.input, formatCheck });
  // Data of another format can make the action fail first, for a reason that is not the true one.
  const [check] = await Promise.allSettled([formatCheck, reply]);
  if (check.status === "rejected") throw check.reason;
  const result = await reply;
  await finish(context);
  return result ?? null;
}
