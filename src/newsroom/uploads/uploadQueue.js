const UPLOADS_AT_ONCE = 2;

export function isUnderWay(upload) {
  return upload.status === "waiting" || upload.status === "sending";
}

export function canBeRetried(upload) {
  return upload.status === "failed" || upload.status === "cancelled";
}

// A file that is refused for what it is would be refused again.
function statusAfter(error, signal) {
  if (signal.aborted) return "cancelled";
  return error.code === "invalid-argument" ? "refused" : "failed";
}

/**
 * Sends uploads a few at a time through `send(upload, { onProgress, signal })`. Each has its own
 * `status` (waiting, sending, done, failed, refused or cancelled), so a failure costs no other.
 */
export function createUploadQueue({ send, onIdle }) {
  let uploads = [];
  const listeners = new Set();
  const controllers = new Map();

  function publish(newUploads) {
    uploads = newUploads;
    for (const listener of listeners) listener();
  }

  function update(isAffected, changes) {
    publish(uploads.map((upload) => (isAffected(upload) ? { ...upload, ...changes } : upload)));
  }

  async function run(upload) {
    const set = (changes) => update(({ id }) => id === upload.id, changes);
    const controller = new AbortController();
    const { signal } = controller;
    controllers.set(upload.id, controller);
    set({ status: "sending" });
    try {
      await send(upload, { signal, onProgress: (progress) => set({ progress }) });
      set({ status: "done", progress: 1 });
    } catch (error) {
      set({ status: statusAfter(error, signal), progress: 0, error });
    }
    controllers.delete(upload.id);
    startWaiting();
    if (controllers.size === 0) onIdle();
  }

  function startWaiting() {
    const waiting = uploads.filter((upload) => upload.status === "waiting");
    for (const upload of waiting.slice(0, UPLOADS_AT_ONCE - controllers.size)) run(upload);
  }

  return {
    getUploads: () => uploads,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    add(added) {
      const waiting = added.map((upload) => ({ ...upload, status: "waiting", progress: 0 }));
      publish([...uploads, ...waiting]);
      startWaiting();
    },

    cancel(ids = uploads.map(({ id }) => id)) {
      update(({ id, status }) => ids.includes(id) && status === "waiting", { status: "cancelled" });
      for (const id of ids) controllers.get(id)?.abort();
    },

    retry(ids = uploads.map(({ id }) => id)) {
      update((upload) => ids.includes(upload.id) && canBeRetried(upload), { status: "waiting" });
      startWaiting();
    },

    clearEnded: () => publish(uploads.filter(isUnderWay)),
  };
}
