import { httpBytes } from "../../dev/httpBytes.js";
import { LOOPBACK, TEST_SUITE } from "../../dev/emulators/suites.js";

const DATABASE = `projects/${TEST_SUITE.projectId}/databases/(default)`;
const CHANNEL_URL = `http://${LOOPBACK}:${TEST_SUITE.ports.firestore}/google.firestore.v1.Firestore/Listen/channel`;

// A channel skips as many messages as it has already had: up to two for each listener.
const REPEATS = 3;

/**
 * The Firestore emulator never forgets the listeners of a phone that was cut off. It runs their
 * queries again at every write, so each test would slow down all the later ones. This notes a
 * phone's listeners from the bytes that it sends, and removes them when its app is killed.
 */
export function trackListeners() {
  const channelIds = new Set();
  const targetIds = new Set();

  function note(bytes) {
    const text = bytes.toString();
    for (const [, id] of text.matchAll(/Listen\/channel\?\S*\bSID=([^&\s]+)/g)) channelIds.add(id);
    for (const [, id] of text.matchAll(/targetId%22%3A(\d+)/g)) targetIds.add(Number(id));
  }

  async function removeAll() {
    const removals = Array(REPEATS)
      .fill([...targetIds])
      .flat();
    const fields = removals.map((removeTarget, index) => {
      return `req${index}___data__=${encodeURIComponent(JSON.stringify({ database: DATABASE, removeTarget }))}`;
    });
    const bytes = Buffer.from([`count=${fields.length}`, "ofs=0", ...fields].join("&"));
    const headers = { "content-type": "application/x-www-form-urlencoded" };
    for (const channelId of channelIds) {
      await httpBytes(`${CHANNEL_URL}?VER=8&RID=1&AID=0&SID=${channelId}`, {
        method: "POST",
        headers,
        bytes,
      });
    }
    channelIds.clear();
  }

  return { note, removeAll };
}
