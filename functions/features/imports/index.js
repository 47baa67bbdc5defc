import { IMPORT_SECONDS } from "../../domain/spreadsheets/limits.js";
import { importSpreadsheet } from "./importSpreadsheet.js";
import { previewSpreadsheet } from "./previewSpreadsheet.js";

export const imports = {
  actions: { previewSpreadsheet, importSpreadsheet },
  // A large spreadsheet takes most of an instance's memory.
  options: { timeoutSeconds: IMPORT_SECONDS, concurrency: 1, maxInstances: 5 },
};
