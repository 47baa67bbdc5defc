import { useServices } from "../../hooks/useServices.js";

/**
 * Gives the function to call before signing out. The phone gives up its token, which is not waited
 * for and may fail with no signal: AlertsProvider tells the server too, as soon as it can.
 */
export function useDetachPhone() {
  const { push } = useServices();
  return async function detachPhone() {
    push.giveUpToken().catch(() => {});
  };
}
