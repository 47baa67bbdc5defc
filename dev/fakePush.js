import { newId } from "../src/lib/newId.js";
import { readStoredJson, storeJson } from "../src/lib/storedJson.js";

const POLLING_INTERVAL = 1000;

/**
 * Stands in for src/services/push.js, with the stand-in push service at `url`. What the phone's
 * system would remember is kept in `storage`. `person` does what someone holding the phone would.
 */
export function createFakePush({ url, storage }) {
  const recall = (name) => readStoredJson(storage, `fakePush.${name}`);
  const remember = (name, value) => storeJson(storage, `fakePush.${name}`, value);
  const tapListeners = new Set();

  async function getPermission() {
    return (await recall("permission")) ?? "undetermined";
  }

  async function requestPermission() {
    if ((await getPermission()) === "undetermined") {
      await remember("permission", (await recall("answer")) ?? "granted");
    }
    return getPermission();
  }

  async function getToken() {
    if (!(await recall("token"))) await remember("token", `fake-${newId()}`);
    return recall("token");
  }

  async function readInbox() {
    const token = await recall("token");
    return token ? (await fetch(`${url}/inboxes/${token}`)).json() : [];
  }

  function onMessage(listener) {
    let heardIds = null;

    async function poll() {
      const inbox = await readInbox();
      heardIds ??= (await recall("heardIds")) ?? [];
      for (const { id, kind, matchId, title, body } of inbox) {
        if (heardIds.includes(id)) continue;
        heardIds.push(id);
        listener({ id, kind, matchId, title, body });
        await remember("heardIds", heardIds);
      }
    }

    // The stand-in service restarts when its sources change; the next poll finds it again.
    const timer = setInterval(() => poll().catch(() => {}), POLLING_INTERVAL);
    return () => clearInterval(timer);
  }

  async function handOverTap() {
    const tapped = await recall("tapped");
    if (!tapped || tapListeners.size === 0) return;
    await remember("tapped", null);
    for (const listener of tapListeners) listener(tapped);
  }

  function onTap(listener) {
    tapListeners.add(listener);
    handOverTap();
    return () => tapListeners.delete(listener);
  }

  const person = {
    willAnswer: (permission) => remember("answer", permission),

    /** The alerts in the phone's tray, where a message replaces the one with its tag. */
    async readTray() {
      const byTag = new Map((await readInbox()).map((message) => [message.tag, message]));
      return [...byTag.values()];
    },

    async tap({ id, kind, matchId }) {
      await remember("tapped", { id, kind, matchId });
      await handOverTap();
    },
  };

  return {
    platform: "android",
    getPermission,
    requestPermission,
    openSettings: () => remember("permission", "granted"),
    getToken,
    giveUpToken: () => remember("token", null),
    onMessage,
    onTap,
    person,
  };
}
