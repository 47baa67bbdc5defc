import { applyCommands } from "./applyCommands.js";
import { getRecord } from "./getRecord.js";
import { refreshStaleSummaries } from "./summaries.js";

export const matches = {
  actions: { applyCommands, getRecord },
  schedules: {
    refreshStaleSummaries: { schedule: "every 5 minutes", handler: refreshStaleSummaries },
  },
};
