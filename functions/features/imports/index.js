import { IMPORT_SECONDS } from "../../domain/sheets/limits.js";
import { importSheet, previewSheet } from "./importSheet.js";

export const imports = {
  actions: { previewSheet, importSheet },
  // A large sheet takes most of an instance's memory.
  options: { timeoutSeconds: IMPORT_SECONDS, concurrency: 1, maxInstances: 5 },
};
