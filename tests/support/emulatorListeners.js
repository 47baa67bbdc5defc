import { URL, URLSearchParams } from "node:url";
import { LOOPBACK, TEST_SUITE } from "../../dev/emulators/suites.js";
import { httpBytes } from "../../dev/httpBytes.js";

const EMULATOR_URL = `http://${LOOPBACK}:${TEST_SUITE.ports.firestore}`;
const CHANNEL_PATH = "/google.firestore.v1.Firestore/Listen/channel";

// A channel skips as many messages as it has already had: up to two for each listener.
const REPEATS = 3;

const databaseOf = (projectId) => `projects/${projectId}/databases/(default)`;

/** All of a phone's listeners share a channel. The request that opens one has no id yet. */
export function channelIdOf(url) {
  const { pathname, searchParams } = new URL(url, EMULATOR_URL);
  return pathname === CHANNEL_PATH ? searchParams.get("SID") : null;
}

export function opensChannel(url) {
  return url.startsWith(CHANNEL_PATH) && channelIdOf(url) === null;
}

export function channelIdInReply({ body }) {
  return body.toString().match(/\["c","([^"]+)"/)?.[1];
}

/** The listeners that a request starts, which Firestore's protocol calls targets. */
export function targetsAddedBy(url, body) {
  if (!url.startsWith(CHANNEL_PATH)) return [];
  return [...new URLSearchParams(body.toString())]
    .filter(([name]) => name.endsWith("___data__"))
    .flatMap(([, message]) => JSON.parse(message).addTarget ?? []);
}

// A `verify` changes nothing, but the emulator answers it as it does a write.
async function verify(projectId, path, { exists }) {
  const { status } = await httpBytes(
    `${EMULATOR_URL}/v1/${databaseOf(projectId)}/documents:commit`,
    {
      method: "POST",
      headers: { authorization: "Bearer owner", "content-type": "application/json" },
      bytes: JSON.stringify({ writes: [{ verify: path, currentDocument: { exists } }] }),
    },
  );
  return status === 200;
}

/**
 * Unlike Firestore, the emulator can lose a write that lands while it sets a listener up. Once it
 * has answered the request that adds the target, this makes it send what the target now holds.
 */
export async function resendTarget(projectId, { documents, query }) {
  const path = query
    ? `${query.parent}/${query.structuredQuery.from[0].collectionId}/any`
    : documents.documents[0];
  const isMissing = await verify(projectId, path, { exists: false });
  if (!isMissing) await verify(projectId, path, { exists: true });
}

/**
 * The emulator never forgets the listeners of a phone that was cut off. It runs their queries again
 * at every write, so each test would slow down all the later ones.
 */
export async function removeTargets(projectId, channelId, targetIds) {
  const database = databaseOf(projectId);
  const removals = Array(REPEATS).fill(targetIds).flat();
  const form = new URLSearchParams({ count: removals.length, ofs: 0 });
  for (const [index, removeTarget] of removals.entries()) {
    form.append(`req${index}___data__`, JSON.stringify({ database, removeTarget }));
  }
  const address = new URLSearchParams({ VER: 8, RID: 1, AID: 0, SID: channelId });
  await httpBytes(`${EMULATOR_URL}${CHANNEL_PATH}?${address}`, {
    method: "POST",
    headers: { "content-type": "application/x-www-form-urlencoded" },
    bytes: form.toString(),
  });
}
