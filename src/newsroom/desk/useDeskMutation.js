import { MINUTE } from "../../../functions/domain/time.js";
import { useServerMutation } from "../../hooks/useServer.js";

// A rename or a handover replies only once it has reached each of a season's matches.
const CALL_OPTIONS = { timeout: 2 * MINUTE };

export function useDeskMutation(action) {
  return useServerMutation(`newsroom.${action}`, CALL_OPTIONS);
}
