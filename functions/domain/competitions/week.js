import { groupBy } from "../groupBy.js";
import { packRows, unpackRows } from "../packing.js";
import { mondayOf } from "../time.js";
import { entriesIn } from "./schedule.js";

const LISTING_FIELDS = ["seriesId", "name", "category", "listOrder", "matchCounts"];

/** Names the matches of one competition in one week. No competition's id holds a dot. */
export function competitionWeekIdOf({ day, competitionId }) {
  return `${mondayOf(day)}.${competitionId}`;
}

export function partsOfCompetitionWeek(competitionWeekId) {
  const [monday, competitionId] = competitionWeekId.split(".");
  return { monday, competitionId };
}

/** What a competition's week holds for each match. Playing the match changes none of it. */
export function weekEntryOf({ day, competition: { seriesId, name, category, listOrder } }) {
  return { day, seriesId, name, category, listOrder };
}

/** What the public week says of a competition, or undefined once it has no match there. */
export function weekListingOf(competitionWeek) {
  const entries = entriesIn(competitionWeek);
  if (entries.length === 0) return undefined;

  const days = [...groupBy(entries, ({ day }) => day)];
  const matchCounts = Object.fromEntries(days.map(([day, ofDay]) => [day, ofDay.length]));
  return packRows([{ ...entries[0], matchCounts }], LISTING_FIELDS);
}

/** The competitions of a public week, which may be null. Each has its `matchCounts` by day. */
export function competitionsIn(week) {
  return Object.entries(week?.competitions ?? {}).map(([id, text]) => {
    const [listing] = unpackRows(text, LISTING_FIELDS);
    return { ...listing, id };
  });
}

/** The days on which any of a week's competitions plays. */
export function daysPlayedBy(competitions) {
  return [...new Set(competitions.flatMap(({ matchCounts }) => Object.keys(matchCounts)))];
}

/** Those of a week's competitions that play on `day`, each with its `matchCount`. */
export function playingOn(competitions, day) {
  return competitions
    .filter(({ matchCounts }) => day in matchCounts)
    .map((competition) => ({ ...competition, matchCount: competition.matchCounts[day] }));
}
