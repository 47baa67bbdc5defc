import { detachPhone } from "./phones.js";
import { resumeAlerts, sendQueuedAlerts } from "./sendAlerts.js";

export const alerts = {
  actions: { detachPhone },
  triggers: {
    sendQueuedAlerts: { on: "created", document: "alertJobs/{jobId}", handler: sendQueuedAlerts },
  },
  schedules: {
    resumeAlerts: { schedule: "every 2 minutes", handler: resumeAlerts },
  },
  options: { timeoutSeconds: 300, concurrency: 8 },
};
