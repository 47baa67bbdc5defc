import { competitionsIn } from "../../../functions/domain/competitions/week.js";
import { groupBy } from "../../../functions/domain/groupBy.js";
import { liveMatchesIn } from "../../../functions/domain/match/liveShards.js";
import {
  liveOfCompetitionSource,
  liveOfTeamsSources,
  liveShardsSource,
  weekSource,
} from "../../football/matches/queries.js";
import { SAFETY_REFETCH, useLiveQuery } from "../../hooks/useFirestore.js";
import { useLiveQueries } from "../../hooks/useFirestoreQueries.js";
import { joinQueries } from "../../lib/joinQueries.js";
import { useMatchList } from "../matchList/useMatchList.js";

/** The shards say which matches are live, and those matches' weeks name their competitions. */
function useLiveCompetitions() {
  const shards = useLiveQuery(liveShardsSource(), SAFETY_REFETCH);
  const matches = (shards.data ?? []).flatMap(liveMatchesIn);
  const mondays = [...new Set(matches.map(({ monday }) => monday))];
  const weeks = useLiveQueries(mondays.map(weekSource), {
    ...SAFETY_REFETCH,
    select: competitionsIn,
  });

  const listed = weeks.flatMap(({ data }) => data ?? []);
  const competitions = [];
  for (const [id, ofCompetition] of groupBy(matches, (match) => match.competitionId)) {
    const competition = listed.find((other) => other.id === id);
    if (competition) competitions.push({ ...competition, matchCount: ofCompetition.length });
  }
  const joined = joinQueries([shards, ...weeks], () => competitions);
  // What is listed stays on screen while the week of a match that has just kicked off is read.
  return competitions.length > 0 ? { ...joined, data: competitions } : joined;
}

export function useLiveMatches() {
  return useMatchList(useLiveCompetitions(), {
    sourceOf: liveOfCompetitionSource,
    teamSourcesOf: liveOfTeamsSources,
    isLive: true,
    canGrow: true,
  });
}
