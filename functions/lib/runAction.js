import { FIRST_FORMAT, requireAppFormat } from "../domain/format.js";
import { Refusal } from "../domain/refusal.js";

/** Runs the action that a call names. A call's data is `{ action, input, format }`. */
export async function runAction(feature, context, { auth, data }) {
  requireAppFormat(data?.format ?? FIRST_FORMAT);
  const action = data?.action;
  if (typeof action !== "string" || !Object.hasOwn(feature.actions, action)) {
    throw new Refusal("unimplemented", "Questa funzione non è disponibile. Aggiorna l'app.");
  }
  const reply = await feature.actions[action](context, { auth, data: data.input });
  return reply ?? null;
}
