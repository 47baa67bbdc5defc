import matchRecords from "./002-matchRecords.js";

/** In order. docs/upgrading.md tells how to add one. */
export const MIGRATIONS = [matchRecords];
