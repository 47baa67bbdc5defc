import {
  addDays,
  dayOf,
  firstYearOf,
  MINUTE,
  mondayOf,
  seasonOf,
  timeOf,
} from "../../functions/domain/time.js";

const SHARE_OF_SEASON_PLAYED = 0.65;
const QUARTER_HOUR = 15 * MINUTE;
// Of six matches, one is over, one is to come, and two are in each half.
const MINUTES_SINCE_KICKOFF = [75, 15, 180, -120, 30, 90];

const earlierOf = (...days) => days.sort()[0];
const laterOf = (...days) => days.sort()[1];
const sundayOf = (day, weeksLater) => addDays(mondayOf(day), 6 + 7 * weeksLater);

export function firstYearOfSeasonAt(now) {
  return firstYearOf(seasonOf(now));
}

// In summer there are too few Sundays between today and the season's edge, so matchdays close up
// to one a day. The days next to today stay free for matches that run over midnight.
function dayInCurrentSeason({ round, currentRound, roundCount, now }) {
  const year = firstYearOfSeasonAt(now);
  const today = dayOf(now);
  const roundsAhead = round - currentRound;
  const sunday = sundayOf(today, roundsAhead);
  const closestToToday = addDays(today, roundsAhead + Math.sign(roundsAhead));

  if (roundsAhead < 0) {
    return earlierOf(laterOf(sunday, addDays(`${year}-07-01`, round)), closestToToday);
  }
  const roundsLeft = roundCount - round - 1;
  return laterOf(earlierOf(sunday, addDays(`${year + 1}-06-30`, -roundsLeft)), closestToToday);
}

/**
 * The `{ day, time }` of a round's match number `slot`. Past seasons start in September. The
 * current one is two thirds played on any date, and a league with live coverage is playing now.
 */
export function kickoffOfFixture({ league, seasonsAgo, round, roundCount, slot, now }) {
  const time = league.category.startsWith("u") ? "10:30" : "14:30";
  if (seasonsAgo > 0) {
    return { day: sundayOf(`${firstYearOfSeasonAt(now) - seasonsAgo}-09-10`, round), time };
  }
  const currentRound = Math.floor(roundCount * SHARE_OF_SEASON_PLAYED);
  if (round !== currentRound || !league.liveCovered) {
    return { day: dayInCurrentSeason({ round, currentRound, roundCount, now }), time };
  }
  const minutesAgo = MINUTES_SINCE_KICKOFF[slot % MINUTES_SINCE_KICKOFF.length];
  const kickoff = now - (now % QUARTER_HOUR) - minutesAgo * MINUTE;
  return { day: dayOf(kickoff), time: timeOf(kickoff) };
}
