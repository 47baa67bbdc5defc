import { useMatchRecord } from "./useMatchRecord.js";
import { useRosters } from "./useRosters.js";

/** Loads what the Console needs to open on a match with no signal. It shows nothing. */
export function KeepForPitch({ match }) {
  useMatchRecord(match.id);
  useRosters(match, []);
  return null;
}
