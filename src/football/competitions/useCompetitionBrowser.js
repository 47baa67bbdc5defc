import { useState } from "react";
import { areaOf, listingsMatching } from "../../../functions/domain/competitions/directory.js";
import { groupBy } from "../../../functions/domain/groupBy.js";
import { nameKey } from "../../../functions/domain/search.js";
import { useDirectory } from "./useDirectory.js";
import { useSeasonChoice } from "./useSeasonChoice.js";

/** Those of one category, level and province stand together. */
function groupsOf(listings) {
  const groups = groupBy(listings, (listing) => `${listing.category} ${nameKey(areaOf(listing))}`);
  return [...groups].map(([id, competitions]) => ({ id, competitions }));
}

/** A season's competitions in groups, narrowed by a category and by what is typed. */
export function useCompetitionBrowser() {
  const [typed, setTyped] = useState("");
  const [chosenCategory, chooseCategory] = useState(null);
  const { seasons, season, chooseSeason } = useSeasonChoice();
  const query = useDirectory(season);
  const found = listingsMatching(query.data ?? [], typed);
  const categories = [...new Set(found.map((listing) => listing.category))];
  const category = categories.includes(chosenCategory) ? chosenCategory : null;
  const groups = groupsOf(found.filter((listing) => !category || listing.category === category));
  const choices = { seasons, season, chooseSeason, categories, category, chooseCategory };
  return { query, groups, typed, setTyped, ...choices };
}
