import { useEffect, useEffectEvent, useState } from "react";
import { z } from "../../../functions/domain/schema.js";
import { useKeptOnPhone } from "../../hooks/useKeptOnPhone.js";
import { entrySchema } from "./entries.js";

const KEPT = {
  name: "results",
  schema: z.record(z.string(), z.object({ entry: entrySchema, seenResult: z.string() })),
};

/**
 * Like `useState`, for what is typed on a match's matchday, which outlasts the app. By match id it
 * holds null or `{ entry, seenResult }`: the row, and the match as it was at the first digit.
 */
export function useTypedResults(anyMatch) {
  const [id] = useState(`${anyMatch?.competitionId}:${anyMatch?.matchday}`);
  const kept = useKeptOnPhone(KEPT, id);
  const [typed, setTyped] = useState({});
  const [found, setFound] = useState(null);
  if (found === null && kept.value !== undefined) {
    setFound(kept.value ?? {});
    setTyped({ ...kept.value, ...typed });
  }

  function keepWithout(matchIds) {
    const rows = Object.entries(typed).filter(
      ([matchId, row]) => row && !matchIds.includes(matchId),
    );
    kept.keep(rows.length > 0 ? Object.fromEntries(rows) : null);
  }

  const keepAll = useEffectEvent(() => keepWithout([]));
  useEffect(() => {
    if (found) keepAll();
  }, [typed, found]);

  const isRestored = (matchId) => Boolean(typed[matchId] && found?.[matchId]);
  return { typed, setTyped, isRestored, forget: keepWithout };
}
