import { refreshStaleSummaries } from "../../storage/sharedDocuments.js";
import { applyCommands, applyToMatches } from "./applyCommands.js";
import { getUpdates, saveUpdate } from "./commentary.js";
import { getRecord } from "./getRecord.js";
import { getWeekend } from "./getWeekend.js";
import { getHistory } from "./history.js";
import { restore } from "./restore.js";

export const matches = {
  actions: {
    applyCommands,
    applyToMatches,
    getRecord,
    getWeekend,
    getHistory,
    restore,
    getUpdates,
    saveUpdate,
  },
  urgentActions: ["applyCommands"],
  schedules: {
    refreshStaleSummaries: { schedule: "every 5 minutes", handler: refreshStaleSummaries },
  },
};
