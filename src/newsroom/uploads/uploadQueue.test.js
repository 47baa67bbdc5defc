import { setImmediate as settle } from "node:timers/promises";
import { createUploadQueue } from "./uploadQueue.js";

function aQueueOf(...ids) {
  const transfers = {};
  function send({ id }, { signal, onProgress }) {
    return new Promise((finish, fail) => {
      transfers[id] = { finish, fail, onProgress };
      signal.addEventListener("abort", fail);
    });
  }
  const queue = createUploadQueue({ send, onIdle: () => {} });
  queue.add(ids.map((id) => ({ id })));

  async function statuses() {
    await settle();
    return queue.getUploads().map(({ status }) => status);
  }
  return { queue, transfers, statuses };
}

test("two files are sent at a time", async () => {
  expect(await aQueueOf("a", "b", "c").statuses()).toEqual(["sending", "sending", "waiting"]);
});

test("each file has its own progress", () => {
  const { queue, transfers } = aQueueOf("a", "b");
  transfers.b.onProgress(0.4);

  expect(queue.getUploads().map(({ progress }) => progress)).toEqual([0, 0.4]);
});

test("one failure does not stop the others", async () => {
  const { transfers, statuses } = aQueueOf("a", "b", "c");
  transfers.a.fail(new Error("cut off"));
  transfers.b.finish();

  expect(await statuses()).toEqual(["failed", "done", "sending"]);
});

test("a cancelled file gives its turn to the next", async () => {
  const { queue, statuses } = aQueueOf("a", "b", "c");
  queue.cancel(["a"]);

  expect(await statuses()).toEqual(["cancelled", "sending", "sending"]);
});

test("cancelling everything starts nothing more", async () => {
  const { queue, statuses } = aQueueOf("a", "b", "c");
  queue.cancel();

  expect(await statuses()).toEqual(["cancelled", "cancelled", "cancelled"]);
});

test("a file that is no picture is not tried again", async () => {
  const { queue, transfers, statuses } = aQueueOf("a");
  transfers.a.fail({ code: "invalid-argument" });
  await settle();

  queue.retry();

  expect(await statuses()).toEqual(["refused"]);
});

test("a retry sends only what did not arrive", async () => {
  const { queue, transfers, statuses } = aQueueOf("a", "b");
  transfers.a.finish();
  transfers.b.fail(new Error("cut off"));
  await settle();

  queue.retry();

  expect(await statuses()).toEqual(["done", "sending"]);
});
