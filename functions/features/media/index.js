import { getOriginal } from "./getOriginal.js";
import { placeOrder } from "./placeOrder.js";
import { removeEmblem } from "./removeEmblem.js";
import { finishUpload, startUpload, sweepUploads } from "./uploads.js";
import { withdrawItems } from "./withdrawItems.js";

export const media = {
  actions: { startUpload, finishUpload, withdrawItems, removeEmblem, placeOrder, getOriginal },
  schedules: { sweepUploads: { schedule: "every day 04:00", handler: sweepUploads } },
  // Each call has 512 MiB to process a photo, and time for the store to copy a 5 GB video.
  options: { memory: "2GiB", concurrency: 4, timeoutSeconds: 540 },
};
