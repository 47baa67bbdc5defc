import { useNavigation, useRoute } from "@react-navigation/native";
import {
  daysAround,
  entriesIn,
  nearestDay,
} from "../../../functions/domain/competitions/schedule.js";
import { addDays, mondayOf } from "../../../functions/domain/time.js";
import { competitionSource, scheduleSource } from "../../football/competitions/queries.js";
import { useFirestoreQuery, useLivePagedQuery, useLiveQuery } from "../../hooks/useFirestore.js";
import { useToday } from "../../hooks/useNow.js";
import { joinQueries } from "../../lib/joinQueries.js";
import { calendarDaySource, calendarWeekSource, neighbouringDaySource } from "./queries.js";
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
  const schedule = useLiveQuery(scheduleSource(competitionId), { enabled: isFiltered });
  const scheduledDays = entriesIn(schedule.data).map((entry) => entry.day);
  const day = chosenDay ?? nearestDay(scheduledDays, today);
  const week = useLiveQuery(calendarWeekSource(mondayOf(day)), { enabled: showsAll });

  // The week or the schedule says which days have matches, so an empty day is never read.
  const days = showsAll ? week : schedule;
  const daysWithMatches = showsAll ? entriesIn(week.data) : scheduledDays;
  const hasMatches = daysWithMatches.includes(day);
  const matches = useLivePagedQuery(calendarDaySource(day, competitionId), {
    enabled: hasMatches,
    // Yesterday's results are still coming in, and a late match runs past midnight.
    isLive: day === today || day === addDays(today, -1),
  });
  const looksBeyondWeek = showsAll && week.data !== undefined && !hasMatches;

  return {
    day,
    today,
    chooseDay: (chosen) => navigation.setParams({ day: chosen }),
    daysWithMatches,
    daysAround: useDaysAround(daysWithMatches, day, { looksBeyondWeek }),
    isFiltered,
    competition: competition.data,
    schedule: schedule.data,
    chooseCompetition,
    query: hasMatches ? matches : joinQueries([days], () => []),
  };
}
