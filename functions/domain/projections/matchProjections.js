import { feedDocumentsOf } from "../alerts/feed.js";
import { scheduleEntryOf } from "../competitions/schedule.js";
import { publicTimelineOf } from "../match/events.js";
import { fixtureEntryOf } from "../match/fixtureEntry.js";
import { weekendEntryOf, weekendPathOf } from "../match/weekend.js";
import { stageMatchOf } from "../stages/stageMatch.js";
import { ledgerEntryOf } from "../standings/result.js";
import { mondayOf } from "../time.js";
import { statsEntriesOf } from "./statsEntries.js";

/** Every collection that `entriesOf` writes to. */
export const SHARED_COLLECTIONS = [
  "schedules",
  "fixtureLists",
  "calendarWeeks",
  "ledgers",
  "teamMatches",
  "teamStats",
  "playerStats",
  "weekends",
];

/** The documents that belong to one match and follow from its state, by path. */
export function documentsOf(state) {
  const { match, record } = state;
  const documents = { [`matches/${match.id}`]: match, ...feedDocumentsOf(state) };
  if (record.revision > 0) documents[`matchRecords/${match.id}`] = record;
  for (const event of publicTimelineOf(record)) {
    documents[`matches/${match.id}/events/${event.id}`] = { ...event, matchId: match.id };
  }
  return documents;
}

/**
 * A match's entries in documents that many matches share, by the document's path. Each is stored
 * under `matches.<matchId>`, so a correction replaces it and nothing is counted up or down.
 */
export function entriesOf(state) {
  const { match } = state;
  const entries = {
    [`schedules/${match.competitionId}`]: scheduleEntryOf(match),
    [`fixtureLists/${match.competitionId}`]: fixtureEntryOf(state),
    [`calendarWeeks/${mondayOf(match.day)}`]: match.day,
    ...statsEntriesOf(state),
    [weekendPathOf(match)]: weekendEntryOf(match),
  };
  const finished = ledgerEntryOf(state);
  const ledgerEntry = match.stage ? { ...finished, stageMatch: stageMatchOf(match) } : finished;
  if (ledgerEntry) entries[`ledgers/${match.competitionId}`] = ledgerEntry;
  return entries;
}
