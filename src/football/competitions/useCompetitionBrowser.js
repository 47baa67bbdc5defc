import { useState } from "react";
import { CATEGORIES } from "../../../functions/domain/teams/categories.js";
import { competitionSearchText } from "../../../functions/domain/competitions/competition.js";
import { compareNames, matchesSearch } from "../../../functions/domain/search.js";
import { firstYearOf, HOUR, seasonOf, seasonStartingIn } from "../../../functions/domain/time.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { useNow } from "../../hooks/useNow.js";
import { firstOrLastSeasonSource, seasonCompetitionsSource } from "./queries.js";

/** Every season from the last with a competition back to the first. */
function useSeasons() {
  const [first] = useFirestoreQuery(firstOrLastSeasonSource("asc")).data ?? [];
  const [last] = useFirestoreQuery(firstOrLastSeasonSource("desc")).data ?? [];
  if (!first || !last) return [];

  const lastYear = firstYearOf(last.season);
  const length = lastYear - firstYearOf(first.season) + 1;
  return Array.from({ length }, (_, yearsBack) => seasonStartingIn(lastYear - yearsBack));
}

function groupsOf(competitions, typed) {
  const found = competitions
    .filter((competition) => matchesSearch(competitionSearchText(competition), typed))
    .sort((first, second) => compareNames(first.name, second.name));
  return CATEGORIES.map((category) => ({
    id: category,
    competitions: found.filter((competition) => competition.category === category),
  })).filter((group) => group.competitions.length > 0);
}

/** A season's competitions by category, narrowed by what is typed. */
export function useCompetitionBrowser() {
  const [typed, setTyped] = useState("");
  const [chosenSeason, chooseSeason] = useState(null);
  const seasons = useSeasons();
  const currentSeason = seasonOf(useNow(HOUR));

  // In summer the current season may have no competitions yet.
  const latestBegun = seasons.find((other) => other <= currentSeason) ?? seasons.at(-1);
  const season = chosenSeason ?? latestBegun ?? currentSeason;
  const query = useFirestoreQuery(seasonCompetitionsSource(season));
  const groups = groupsOf(query.data ?? [], typed);
  return { query, groups, seasons, season, chooseSeason, typed, setTyped };
}
