import { competitionSearchText } from "../../../functions/domain/competitions/competition.js";
import { matchesSearch } from "../../../functions/domain/search.js";
import { teamSearchText } from "../../../functions/domain/teams/team.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { searchSource } from "./queries.js";

const SEARCH_TEXTS = {
  competitions: competitionSearchText,
  teams: teamSearchText,
  players: (player) => player.name,
};

/** The server matches only the start of two of the typed words. This checks all of them. */
export function narrowResults(collectionName, found, typed) {
  return found.filter((document) => matchesSearch(SEARCH_TEXTS[collectionName](document), typed));
}

/** A query of the public documents that match a text which has stopped changing. */
export function useSettledSearch(collectionName, text, { maxResults, ...options } = {}) {
  return useFirestoreQuery(searchSource(collectionName, text, maxResults), {
    select: (found) => narrowResults(collectionName, found, text),
    ...options,
  });
}
