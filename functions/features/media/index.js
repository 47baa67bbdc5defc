import { deleteDiscardedFiles } from "./discardedFiles.js";
import { getOriginal, getThumbnail } from "./getOriginal.js";
import { listSales } from "./listSales.js";
import { placeOrder } from "./placeOrder.js";
import { removeEmblem } from "./removeEmblem.js";
import { spendCredit } from "./spendCredit.js";
import { cleanUncheckedVideos } from "./uncheckedVideos.js";
import { cancelUpload, finishUpload, startUpload, sweepUploads } from "./uploads.js";
import { listWithdrawn, removeForEveryone, withdrawItems } from "./withdrawItems.js";

export const media = {
  actions: {
    startUpload,
    finishUpload,
    cancelUpload,
    withdrawItems,
    removeForEveryone,
    listWithdrawn,
    listSales,
    removeEmblem,
    placeOrder,
    spendCredit,
    getOriginal,
    getThumbnail,
  },
  schedules: {
    cleanUncheckedVideos: { schedule: "every 60 minutes", handler: cleanUncheckedVideos },
    sweepUploads: { schedule: "every day 04:00", handler: sweepUploads },
    deleteDiscardedFiles: { schedule: "every 15 minutes", handler: deleteDiscardedFiles },
  },
  // Each call has 512 MiB to process a photo, and time for the store to join a 20 GB video.
  options: { memory: "2GiB", concurrency: 4, timeoutSeconds: 540 },
};
