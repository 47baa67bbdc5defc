import { arrayUnion, doc, runTransaction } from "firebase/firestore";
import { SECOND } from "../../../functions/domain/time.js";
import { callServer } from "../../lib/callServer.js";
import { withDeadline } from "../../lib/errors.js";
import { readStoredJson, storeJson } from "../../lib/storedJson.js";

const ATTACHMENT_KEY = "alertAttachment";
const STEP_DEADLINE = 20 * SECOND;

/**
 * Decides whose alerts this phone gets. It notes an attachment before making it and forgets it only
 * once the server has, so one that could not be undone for lack of signal is undone the next time.
 */
export function createPhoneLink({ firebase, push, storage }) {
  let lastChange = Promise.resolve();

  function release(token) {
    return callServer(firebase, "alerts.detachPhone", { token });
  }

  // A batch would stay queued past its deadline, and could land after the phone was detached.
  function claim(token, userId) {
    const { db } = firebase;
    const { platform } = push;
    const phones = arrayUnion({ token, platform });

    async function write(transaction) {
      transaction.set(doc(db, "pushTokens", token), { userId, platform });
      transaction.set(doc(db, "phoneLists", userId), { phones }, { merge: true });
    }

    return withDeadline(runTransaction(db, write, { maxAttempts: 1 }), STEP_DEADLINE);
  }

  async function detachUnless(isStillRight) {
    const attachment = await readStoredJson(storage, ATTACHMENT_KEY);
    if (!attachment?.token || isStillRight(attachment)) return;
    await release(attachment.token);
    await storeJson(storage, ATTACHMENT_KEY, null);
  }

  async function attach(userId) {
    const token = await withDeadline(push.getToken(), STEP_DEADLINE);
    await detachUnless((attachment) => attachment.token === token);
    await storeJson(storage, ATTACHMENT_KEY, { token, userId });
    try {
      await claim(token, userId);
    } catch (error) {
      if (error.code !== "permission-denied") throw error;
      // A token can outlive the app's storage, and still belong to an account of an earlier install.
      await release(token);
      await claim(token, userId);
    }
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
