import { useMatchSheet } from "./useMatchSheet.js";
import { useRosters } from "./useRosters.js";

/** Loads what the Console needs to open on a match with no signal. It shows nothing. */
export function KeepForPitch({ match }) {
  useMatchSheet(match.id);
  useRosters(match, []);
  return null;
}
