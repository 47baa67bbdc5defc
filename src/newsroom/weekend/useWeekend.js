import { MINUTE } from "../../../functions/domain/time.js";
import { useServerQuery } from "../../hooks/useServer.js";
import { refetchEvery } from "../../lib/queryClient.js";

/** The editor's matchdays around a Saturday, as `weekendProgressOf` gives them. */
export function useWeekend(saturday) {
  const options = { enabled: Boolean(saturday), ...refetchEvery(MINUTE) };
  return useServerQuery("matches.getWeekend", { saturday }, options);
}
