import { announceLeftMoves } from "../../storage/moveNotes.js";
import { attachPhone, detachPhone } from "./phones.js";
import { resumeAlerts, sendQueuedAlerts } from "./sendAlerts.js";
import { followClub, startFollowing } from "./startFollowing.js";

export const alerts = {
  actions: { startFollowing, followClub, attachPhone, detachPhone },
  triggers: {
    sendQueuedAlerts: { on: "created", document: "alertJobs/{jobId}", handler: sendQueuedAlerts },
  },
  schedules: {
    resumeAlerts: { schedule: "every 2 minutes", handler: resumeAlerts },
    announceLeftMoves: { schedule: "every 2 minutes", handler: announceLeftMoves },
  },
  options: { timeoutSeconds: 300, concurrency: 8 },
  // One goal's alert opens the app on thousands of phones, and each attaches itself.
  actionOptions: { concurrency: 80 },
};
