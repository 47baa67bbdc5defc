import { invalidInput, notPossibleNow } from "../../../functions/domain/refusal.js";
import { SECOND } from "../../../functions/domain/time.js";
import { aStorage } from "../../../tests/support/storage.js";
import { Unreachable } from "../../lib/errors.js";
import { createUploadQueue } from "./uploadQueue.js";

jest.useFakeTimers();

const settle = () => jest.advanceTimersByTimeAsync(0);

async function aQueueOf(ids, storage = aStorage()) {
  const transfers = {};
  const abandonedIds = [];
  const files = { discard: jest.fn(), discardAllBut: jest.fn() };
  const onIdle = jest.fn();

  function send(upload, { signal, onProgress }) {
    return new Promise((resolve, fail) => {
      transfers[upload.id] = { upload, finish: (reply = {}) => resolve(reply), fail, onProgress };
      signal.addEventListener("abort", fail);
    });
  }
  const abandon = ({ id }) => abandonedIds.push(id);
  const queue = createUploadQueue({ storage, files }, { userId: "anna", send, abandon, onIdle });
  await queue.start();
  queue.add(ids.map((id) => ({ id, targetId: "derby", file: `${id}.jpg` })));

  async function statuses() {
    await settle();
    return queue.getUploads().map(({ status }) => status);
  }
  return { queue, transfers, statuses, files, abandonedIds, storage, onIdle };
}

test("two files are sent at a time", async () => {
  const { statuses } = await aQueueOf(["a", "b", "c"]);

  expect(await statuses()).toEqual(["sending", "sending", "waiting"]);
});

test("each file has its own progress", async () => {
  const { queue, transfers } = await aQueueOf(["a", "b"]);
  transfers.b.onProgress(0.4);

  expect(queue.getUploads().map(({ progress }) => progress)).toEqual([0, 0.4]);
});

test("files picked together say in which order", async () => {
  const { transfers } = await aQueueOf(["a", "b"]);

  expect(transfers.a.upload.pickedAt).toBeLessThan(transfers.b.upload.pickedAt);
});

test("one failure does not stop the others", async () => {
  const { transfers, statuses } = await aQueueOf(["a", "b", "c"]);
  transfers.a.fail(notPossibleNow("Non ora."));
  transfers.b.finish();

  expect(await statuses()).toEqual(["failed", "done", "sending"]);
});

test("with no signal the other files keep waiting", async () => {
  const { transfers, statuses } = await aQueueOf(["a", "b", "c"]);
  transfers.a.fail(new Unreachable());
  transfers.b.fail(new Unreachable());

  expect(await statuses()).toEqual(["interrupted", "interrupted", "waiting"]);
});

test("an interrupted file is sent again by itself", async () => {
  const { transfers, statuses } = await aQueueOf(["a"]);
  transfers.a.fail(new Unreachable());

  await jest.advanceTimersByTimeAsync(15 * SECOND);

  expect(await statuses()).toEqual(["sending"]);
});

test("a cancelled file gives its turn to the next", async () => {
  const { queue, statuses } = await aQueueOf(["a", "b", "c"]);
  queue.remove(["a"]);

  expect(await statuses()).toEqual(["sending", "sending"]);
});

test("the server is told of the cancelled files that it knows", async () => {
  const { queue, abandonedIds } = await aQueueOf(["a", "b", "c"]);
  queue.remove(["a", "b", "c"]);

  expect(abandonedIds).toEqual(["a", "b"]);
});

test("a retry sends what failed, but not a file that is no picture", async () => {
  const { queue, transfers, statuses } = await aQueueOf(["a", "b"]);
  transfers.a.fail(invalidInput("Non è una foto."));
  transfers.b.fail(notPossibleNow("Non ora."));
  await settle();

  queue.retry(["a", "b"]);

  expect(await statuses()).toEqual(["refused", "sending"]);
});

test.each([
  ["published", ({ transfers }) => transfers.a.finish()],
  ["skipped as a repeat", ({ transfers }) => transfers.a.finish({ isRepeat: true })],
  ["refused", ({ transfers }) => transfers.a.fail(invalidInput("Non è una foto."))],
  ["cancelled", ({ queue }) => queue.remove(["a"])],
])("a file that is %s leaves no copy on the phone", async (ending, end) => {
  const sending = await aQueueOf(["a"]);

  end(sending);
  await settle();

  expect(sending.files.discard.mock.calls).toEqual([["a.jpg"]]);
});

test("a match's photos are shown while its video is still on its way", async () => {
  const { queue, transfers, onIdle } = await aQueueOf(["a"]);
  queue.add([{ id: "film", targetId: "derby", kind: "video" }]);

  transfers.a.finish();
  await settle();

  expect(onIdle).toHaveBeenCalledTimes(1);
});

describe("after a restart", () => {
  async function aRestartedQueue() {
    const { queue, transfers, storage } = await aQueueOf(["a", "b", "c"]);
    transfers.a.finish();
    transfers.b.fail(invalidInput("Non è una foto."));
    await settle();
    queue.stop();
    return aQueueOf([], storage);
  }

  test("what was under way goes on, and a failure is still shown", async () => {
    const { queue } = await aRestartedQueue();

    expect(queue.getUploads()).toMatchObject([
      { id: "b", status: "refused", problem: "Non è una foto." },
      { id: "c", status: "sending" },
    ]);
  });

  test("only the copies that are still to be sent stay on the phone", async () => {
    const { files } = await aRestartedQueue();

    expect(files.discardAllBut).toHaveBeenCalledWith(["c.jpg"]);
  });
});
