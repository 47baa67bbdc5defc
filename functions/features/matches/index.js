import { refreshStaleSummaries } from "../../storage/sharedDocuments.js";
import { applyCommands } from "./applyCommands.js";
import { getRecord } from "./getRecord.js";

export const matches = {
  actions: { applyCommands, getRecord },
  urgentActions: ["applyCommands"],
  schedules: {
    refreshStaleSummaries: { schedule: "every 5 minutes", handler: refreshStaleSummaries },
  },
};
