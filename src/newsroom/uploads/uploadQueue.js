import { SECOND } from "../../../functions/domain/time.js";
import { isFault, messageOf } from "../../lib/errors.js";
import { readStoredJson, storeJson } from "../../lib/storedJson.js";
import { isOnSale, isUnderWay, needsItsFile, statusAfter } from "./uploadStatus.js";

const UPLOADS_AT_ONCE = 2;
const RESUME_AFTER = 15 * SECOND;

/**
 * An editor's uploads, sent a few at a time through `send(upload, { onProgress, signal })` and kept
 * across restarts. `abandon(upload)` tells the server that one will never finish, and
 * `onIdle(uploads)` is called when a match's photos, or its video, have all ended.
 */
export function createUploadQueue({ storage, files, logger }, { userId, send, abandon, onIdle }) {
  const storageKey = `uploads:${userId}`;
  const listeners = new Set();
  const controllers = new Map();
  let uploads = [];
  let isRunning = false;
  let resumeTimer;

  const withStatus = (...statuses) => uploads.filter(({ status }) => statuses.includes(status));

  function withChanges(isAffected, changes) {
    return uploads.map((upload) => (isAffected(upload) ? { ...upload, ...changes } : upload));
  }

  function show(newUploads) {
    uploads = newUploads;
    for (const listener of listeners) listener();
  }

  function save(newUploads) {
    show(newUploads);
    const unfinished = uploads.filter((upload) => !isOnSale(upload));
    storeJson(storage, storageKey, unfinished.length > 0 ? unfinished : null).catch((error) => {
      logger.error("The uploads could not be stored", error);
    });
  }

  function release(upload) {
    files.discard(upload.file);
    if (!isOnSale(upload) && upload.wasStarted) abandon(upload);
  }

  function reportIfLast({ targetId, kind }) {
    const alike = uploads.filter((upload) => upload.targetId === targetId && upload.kind === kind);
    if (!alike.some(isUnderWay)) onIdle(alike);
  }

  async function outcomeOf(upload, signal) {
    const onProgress = (progress) => show(withChanges(({ id }) => id === upload.id, { progress }));
    try {
      const { isRepeat } = await send(upload, { onProgress, signal });
      return { status: isRepeat ? "repeat" : "done", progress: 1 };
    } catch (error) {
      if (isFault(error) && !signal.aborted) logger.error("An upload failed", error);
      return { status: statusAfter(error), problem: messageOf(error) };
    }
  }

  async function run(upload) {
    const isThis = ({ id }) => id === upload.id;
    const controller = new AbortController();
    controllers.set(upload.id, controller);
    save(withChanges(isThis, { status: "sending", wasStarted: true }));

    const outcome = await outcomeOf(upload, controller.signal);
    controllers.delete(upload.id);
    if (controller.signal.aborted) return;

    save(withChanges(isThis, outcome));
    if (!needsItsFile(outcome)) release(uploads.find(isThis));
    if (outcome.status === "interrupted") resumeLater();
    startWaiting();
    reportIfLast(upload);
  }

  // An interrupted upload keeps its slot, so with no signal the others wait instead of failing.
  function startWaiting() {
    if (!isRunning) return;
    const freeSlots = Math.max(UPLOADS_AT_ONCE - withStatus("sending", "interrupted").length, 0);
    for (const upload of withStatus("waiting").slice(0, freeSlots)) run(upload);
  }

  function sendAgain(isAffected) {
    show(withChanges(isAffected, { status: "waiting" }));
    startWaiting();
  }

  function resume() {
    sendAgain(({ status }) => status === "interrupted");
  }

  function resumeLater() {
    clearTimeout(resumeTimer);
    resumeTimer = setTimeout(resume, RESUME_AFTER);
  }

  return {
    getUploads: () => uploads,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async start() {
      isRunning = true;
      uploads = (await readStoredJson(storage, storageKey)) ?? [];
      files.discardAllBut(uploads.filter(needsItsFile).map(({ file }) => file));
      sendAgain(isUnderWay);
    },

    stop() {
      isRunning = false;
      clearTimeout(resumeTimer);
      for (const controller of controllers.values()) controller.abort();
    },

    /** They take their places in the gallery in this order, whichever arrives first. */
    add(added) {
      const firstAt = Math.max(Date.now(), ...uploads.map(({ pickedAt }) => pickedAt + 1));
      const waiting = added.map((upload, index) => {
        return { ...upload, pickedAt: firstAt + index, status: "waiting", progress: 0 };
      });
      save([...uploads, ...waiting]);
      startWaiting();
    },

    /** Cancels those that are under way, and takes them all off the list. */
    remove(ids) {
      const removed = uploads.filter(({ id }) => ids.includes(id));
      save(uploads.filter((upload) => !removed.includes(upload)));
      for (const upload of removed.filter(needsItsFile)) {
        controllers.get(upload.id)?.abort();
        release(upload);
      }
      startWaiting();
      if (removed.some(isUnderWay)) reportIfLast(removed.find(isUnderWay));
    },

    retry: (ids) => sendAgain(({ id, status }) => ids.includes(id) && status === "failed"),
    resume,
  };
}
