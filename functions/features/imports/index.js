import { IMPORT_SECONDS } from "../../domain/spreadsheets/limits.js";
import { importSpreadsheet } from "./importSpreadsheet.js";
import { previewSpreadsheet } from "./previewSpreadsheet.js";

export const imports = {
  actions: { previewSpreadsheet, importSpreadsheet },
  // A large spreadsheet takes nearly all of the default memory.
  options: { memory: "1GiB", timeoutSeconds: IMPORT_SECONDS, concurrency: 1, maxInstances: 5 },
};
