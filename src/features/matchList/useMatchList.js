import { useState } from "react";
import {
  seriesIdsIn,
  teamIdsIn,
  topicsOfFollows,
} from "../../../functions/domain/alerts/follow.js";
import { inListOrder } from "../../football/matches/inListOrder.js";
import { useConnectionCheck } from "../../football/matches/useConnectionCheck.js";
import { useAccount } from "../../hooks/useAccount.js";
import { SAFETY_REFETCH } from "../../hooks/useFirestore.js";
import { useLiveQueries } from "../../hooks/useFirestoreQueries.js";
import { joinQueries } from "../../lib/joinQueries.js";
import { uniqueById } from "../../utils/uniqueById.js";
import { useFollows } from "../follows/useFollows.js";
import { categoryFilterOf, idsToKeepOf, sectionsOf } from "./sections.js";

function distinctMatchesOf(queries) {
  return uniqueById(queries.flatMap(({ data }) => data ?? []));
}

/**
 * What a MatchList shows. `playing` is a query of the competitions to list, each with its
 * `matchCount`. Matches are read only for those that are open, from `sourceOf(competitionId)`, and
 * for the reader's teams, from `teamSourcesOf(userId, teamIds)`. `isLive` says that scores are moving.
 * `canGrow` says that matches join the list while it is read, which must not fold its first cards.
 */
export function useMatchList(playing, { sourceOf, teamSourcesOf, isLive, canGrow }) {
  const { userId } = useAccount();
  const topics = topicsOfFollows(useFollows().data ?? []);
  const [chosenCategory, chooseCategory] = useState(null);
  const [choices, setChoices] = useState({});
  const [keptOpenIds, setKeptOpenIds] = useState([]);
  const options = isLive ? SAFETY_REFETCH : {};

  const competitions = playing.data ?? [];
  const filter = categoryFilterOf(competitions, chosenCategory);
  const followedSeriesIds = seriesIdsIn(topics);
  const sections = sectionsOf(competitions, {
    category: filter.value,
    followedSeriesIds,
    choices,
    keptOpenIds,
  });
  const openIds = sections.filter(({ isOpen }) => isOpen).map(({ id }) => id);
  const idsToKeep = canGrow ? idsToKeepOf(openIds, choices) : [];
  if (idsToKeep.join() !== keptOpenIds.join()) setKeptOpenIds(idsToKeep);
  const queries = useLiveQueries(openIds.map(sourceOf), options);

  // Above a lone competition, the reader's matches would only be said twice.
  const teamIds = sections.length > 1 ? teamIdsIn(topics) : [];
  const teamQueries = useLiveQueries(teamSourcesOf(userId, teamIds), options);
  const isListed = (match) => sections.some(({ id }) => id === match.competitionId);

  const matchQueries = [...queries, ...teamQueries];
  const connectionError = useConnectionCheck(distinctMatchesOf(matchQueries), { enabled: isLive });

  // The offline banner tells the age of the scores on screen, where there are any.
  const scores = joinQueries(matchQueries);
  const everything = {
    data: playing.data,
    dataUpdatedAt: scores.dataUpdatedAt || playing.dataUpdatedAt,
    error: playing.error ?? scores.error ?? connectionError,
  };

  return {
    playing,
    everything,
    filter: { ...filter, choose: chooseCategory },
    ownMatches: inListOrder(distinctMatchesOf(teamQueries).filter(isListed)),
    sections: sections.map((section) => {
      return { ...section, query: queries[openIds.indexOf(section.id)] };
    }),
    setOpen: (id, isOpen) => setChoices((earlier) => ({ ...earlier, [id]: isOpen })),
  };
}
