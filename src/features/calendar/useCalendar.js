import { useNavigation, useRoute } from "@react-navigation/native";
import { unpackSchedule } from "../../../functions/domain/competitions/matchdayList.js";
import { daysAround, nearestDay } from "../../../functions/domain/competitions/schedule.js";
import {
  competitionsIn,
  daysPlayedBy,
  playingOn,
} from "../../../functions/domain/competitions/week.js";
import { addDays, mondayOf } from "../../../functions/domain/time.js";
import { competitionSource, scheduleSource } from "../../football/competitions/queries.js";
import { weekSource } from "../../football/matches/queries.js";
import { useFirestoreQuery, useLiveQuery } from "../../hooks/useFirestore.js";
import { useToday } from "../../hooks/useNow.js";
import { joinQueries } from "../../lib/joinQueries.js";
import { useMatchList } from "../matchList/useMatchList.js";
import { competitionDaySource, neighbouringDaySource, teamsDaySources } from "./queries.js";
import { useCompetitionFilter } from "./useCompetitionFilter.js";

// A week's days say nothing of the weeks around it, so the server is asked for what they lack.
function useDaysAround(days, day, { looksBeyondWeek }) {
  const known = daysAround(days, day);
  const monday = mondayOf(day);
  const before = useFirestoreQuery(neighbouringDaySource(monday, "previous"), {
    enabled: looksBeyondWeek && !known.previous,
  });
  const after = useFirestoreQuery(neighbouringDaySource(addDays(monday, 6), "next"), {
    enabled: looksBeyondWeek && !known.next,
  });
  if (!looksBeyondWeek) return known;
  return {
    previous: known.previous ?? before.data?.[0]?.day,
    next: known.next ?? after.data?.[0]?.day,
  };
}

/** All that the Calendar shows. Until a day is chosen, a competition opens on its nearest one. */
export function useCalendar() {
  const navigation = useNavigation();
  const chosenDay = useRoute().params?.day;
  const today = useToday();
  const { competitionId, chooseCompetition } = useCompetitionFilter();
  const isFiltered = Boolean(competitionId);
  const showsAll = competitionId === null;

  const competition = useFirestoreQuery(competitionSource(competitionId), { enabled: isFiltered });
  const schedule = useLiveQuery(scheduleSource(competitionId), {
    enabled: isFiltered,
    select: unpackSchedule,
  });
  const entries = schedule.data ?? [];
  const scheduledDays = entries.map((entry) => entry.day);
  const day = chosenDay ?? nearestDay(scheduledDays, today);
  const week = useLiveQuery(weekSource(mondayOf(day)), {
    enabled: showsAll,
    select: competitionsIn,
  });

  // The week or the schedule says who plays, so an empty day is never read.
  const matchCount = scheduledDays.filter((other) => other === day).length;
  const chosen = competition.data && matchCount > 0 ? [{ ...competition.data, matchCount }] : [];
  const playing = showsAll
    ? joinQueries([week], () => playingOn(week.data, day))
    : joinQueries([competition, schedule], () => chosen);
  const list = useMatchList(playing, {
    sourceOf: (id) => competitionDaySource(day, id),
    teamSourcesOf: (userId, teamIds) => teamsDaySources(day, userId, teamIds),
    // Yesterday's results are still coming in, and a late match runs past midnight.
    isLive: day === today || day === addDays(today, -1),
  });
  const daysWithMatches = showsAll ? daysPlayedBy(week.data ?? []) : scheduledDays;
  const looksBeyondWeek = showsAll && playing.data?.length === 0;

  return {
    day,
    today,
    chooseDay: (chosen) => navigation.setParams({ day: chosen }),
    daysWithMatches,
    daysAround: useDaysAround(daysWithMatches, day, { looksBeyondWeek }),
    isFiltered,
    competition: competition.data,
    entries,
    chooseCompetition,
    list,
  };
}
