import { randomUUID } from "node:crypto";
import { FORMAT } from "../../functions/domain/format.js";
import { Refusal } from "../../functions/domain/refusal.js";
import { setRole, syncRoleClaim } from "../../functions/features/accounts/roles.js";
import { httpBytes } from "../httpBytes.js";
import { functionUrlOf, LOOPBACK } from "./suites.js";

export const PASSWORD = "una-password-lunga";

async function postJson(url, data, headers) {
  const { body } = await httpBytes(url, {
    method: "POST",
    headers: { "content-type": "application/json", ...headers },
    bytes: JSON.stringify(data),
  });
  return JSON.parse(body);
}

/** Calls "feature.action" on the Functions emulator over HTTP, as the app does. */
export function remoteCaller(suite, idToken) {
  const headers = idToken ? { authorization: `Bearer ${idToken}` } : {};
  return async function call(name, input) {
    const [feature, action] = name.split(".");
    const body = { data: { action, input, format: FORMAT } };
    const { result, error } = await postJson(functionUrlOf(suite, feature), body, headers);
    if (!error) return result;
    const code = error.status.toLowerCase().replaceAll("_", "-");
    throw new Refusal(code, error.message, error.details?.fields, error.details?.reason);
  };
}

export async function signInRemotely(suite, { email, password }) {
  const origin = `http://${LOOPBACK}:${suite.ports.auth}`;
  const url = `${origin}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=demo`;
  const { localId, idToken } = await postJson(url, { email, password, returnSecureToken: true });
  return { id: localId, email, password, idToken, call: remoteCaller(suite, idToken) };
}

async function createLogin({ auth }, profile) {
  const login = { email: `${randomUUID()}@tribunetta.test`, password: PASSWORD };
  const { uid } = await auth.createUser({ ...login, ...profile });
  return { ...login, uid };
}

export async function createRemoteReader(suite, context, displayName = "Lia Lettrice") {
  return signInRemotely(suite, await createLogin(context, { displayName }));
}

export async function createRemoteEditor(suite, context, displayName = "Rita Redattrice") {
  const login = await createLogin(context, { displayName, emailVerified: true });
  await setRole(context, login.uid, "editor");
  // The emulator would run the trigger too, but only after every trigger queued before it.
  await syncRoleClaim(context, { params: { userId: login.uid } });
  return signInRemotely(suite, login);
}
