import { refreshStaleSummaries } from "../../storage/sharedDocuments.js";
import { applyCommands, applyToMatches } from "./applyCommands.js";
import { getRecord } from "./getRecord.js";
import { getHistory } from "./history.js";
import { restore } from "./restore.js";

export const matches = {
  actions: { applyCommands, applyToMatches, getRecord, getHistory, restore },
  urgentActions: ["applyCommands"],
  schedules: {
    refreshStaleSummaries: { schedule: "every 5 minutes", handler: refreshStaleSummaries },
  },
};
