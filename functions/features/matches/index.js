import { applyCommands } from "./applyCommands.js";
import { getSheet } from "./getSheet.js";
import { refreshStaleSummaries } from "./summaries.js";

export const matches = {
  actions: { applyCommands, getSheet },
  schedules: {
    refreshStaleSummaries: { schedule: "every 5 minutes", handler: refreshStaleSummaries },
  },
};
