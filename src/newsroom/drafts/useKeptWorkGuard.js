import { useLeaveGuard } from "../../components/forms/useLeaveGuard.js";

const STAYS_ON_PHONE = "Le modifiche restano solo su questo telefono: le ritrovi quando torni qui.";

/** Asks before work of `useKeptOnPhone` is left. Returns `close()`, which leaves without asking. */
export function useKeptWorkGuard(kept) {
  return useLeaveGuard(Boolean(kept.value), kept.hasFailed ? {} : { message: STAYS_ON_PHONE });
}
