import { useState } from "react";
import { areaOf, listingsMatching } from "../../../functions/domain/competitions/directory.js";
import { groupBy } from "../../../functions/domain/groupBy.js";
import { nameKey } from "../../../functions/domain/search.js";
import { firstYearOf, HOUR, seasonOf, seasonStartingIn } from "../../../functions/domain/time.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { useNow } from "../../hooks/useNow.js";
import { firstOrLastSeasonSource } from "./queries.js";
import { useDirectory } from "./useDirectory.js";

/** Every season from the last with a competition back to the first. */
function useSeasons() {
  const [first] = useFirestoreQuery(firstOrLastSeasonSource("asc")).data ?? [];
  const [last] = useFirestoreQuery(firstOrLastSeasonSource("desc")).data ?? [];
  if (!first || !last) return [];

  const lastYear = firstYearOf(last.season);
  const length = lastYear - firstYearOf(first.season) + 1;
  return Array.from({ length }, (_, yearsBack) => seasonStartingIn(lastYear - yearsBack));
}

/** Those of one category, level and province stand together. */
function groupsOf(listings) {
  const groups = groupBy(listings, (listing) => `${listing.category} ${nameKey(areaOf(listing))}`);
  return [...groups].map(([id, competitions]) => ({ id, competitions }));
}

/** A season's competitions in groups, narrowed by a category and by what is typed. */
export function useCompetitionBrowser() {
  const [typed, setTyped] = useState("");
  const [chosenSeason, chooseSeason] = useState(null);
  const [chosenCategory, chooseCategory] = useState(null);
  const seasons = useSeasons();
  const currentSeason = seasonOf(useNow(HOUR));

  // In summer the current season may have no competitions yet.
  const latestBegun = seasons.find((other) => other <= currentSeason) ?? seasons.at(-1);
  const season = chosenSeason ?? latestBegun ?? currentSeason;
  const query = useDirectory(season);
  const found = listingsMatching(query.data ?? [], typed);
  const categories = [...new Set(found.map((listing) => listing.category))];
  const category = categories.includes(chosenCategory) ? chosenCategory : null;
  const groups = groupsOf(found.filter((listing) => !category || listing.category === category));
  const choices = { seasons, season, chooseSeason, categories, category, chooseCategory };
  return { query, groups, typed, setTyped, ...choices };
}
