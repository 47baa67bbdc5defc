import { useState } from "react";
import { firstYearOf, HOUR, seasonOf, seasonStartingIn } from "../../../functions/domain/time.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { useNow } from "../../hooks/useNow.js";
import { firstOrLastSeasonSource } from "./queries.js";

/** Every season from the last with a competition back to the first. */
function useSeasons() {
  const [first] = useFirestoreQuery(firstOrLastSeasonSource("asc")).data ?? [];
  const [last] = useFirestoreQuery(firstOrLastSeasonSource("desc")).data ?? [];
  if (!first || !last) return [];

  const lastYear = firstYearOf(last.season);
  const length = lastYear - firstYearOf(first.season) + 1;
  return Array.from({ length }, (_, yearsBack) => seasonStartingIn(lastYear - yearsBack));
}

/** A choice among the region's seasons. It starts on `firstSeason`, or on the one under way. */
export function useSeasonChoice(firstSeason) {
  const [chosenSeason, chooseSeason] = useState(firstSeason);
  const seasons = useSeasons();
  const currentSeason = seasonOf(useNow(HOUR));

  // In summer the current season may have no competitions yet.
  const latestBegun = seasons.find((other) => other <= currentSeason) ?? seasons.at(-1);
  return { seasons, season: chosenSeason ?? latestBegun ?? currentSeason, chooseSeason };
}
