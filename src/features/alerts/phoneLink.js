import { SECOND } from "../../../functions/domain/time.js";
import { callServer } from "../../lib/callServer.js";
import { withDeadline } from "../../lib/errors.js";
import { readStoredJson, storeJson } from "../../lib/storedJson.js";

const ATTACHMENT_KEY = "alertAttachment";
const TOKEN_DEADLINE = 20 * SECOND;

/**
 * Decides whose alerts this phone gets. It notes an attachment before making it and forgets it only
 * once the server has, so one that could not be undone for lack of signal is undone the next time.
 */
export function createPhoneLink({ firebase, push, storage }) {
  let lastChange = Promise.resolve();

  async function detachUnless(isStillRight) {
    const attachment = await readStoredJson(storage, ATTACHMENT_KEY);
    if (!attachment?.token || isStillRight(attachment)) return;
    await callServer(firebase, "alerts.detachPhone", { token: attachment.token });
    await storeJson(storage, ATTACHMENT_KEY, null);
  }

  async function attach(userId) {
    const token = await withDeadline(push.getToken(), TOKEN_DEADLINE);
    await detachUnless((attachment) => attachment.token === token);
    await storeJson(storage, ATTACHMENT_KEY, { token, userId });
    const phone = { token, platform: push.platform };
    await callServer(firebase, "alerts.attachPhone", phone, { asUserId: userId });
  }

  /** Attaches the phone to an account, or to none with null. Changes are made one at a time. */
  function attachTo(userId) {
    async function change() {
      await detachUnless((attachment) => attachment.userId === userId);
      if (userId) await attach(userId);
      return userId;
    }
    lastChange = lastChange.then(change, change);
    return lastChange;
  }

  return { attachTo };
}
