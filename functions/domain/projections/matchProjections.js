import { feedDocumentsOf } from "../alerts/feed.js";
import { scheduleEntryOf } from "../competitions/schedule.js";
import { competitionWeekIdOf, weekEntryOf } from "../competitions/week.js";
import { disciplineEntryOf, disciplinePath } from "../discipline/entries.js";
import { publicTimelineOf } from "../match/events.js";
import { fixtureEntryOf } from "../match/fixtureEntry.js";
import { weekendEntryOf, weekendPathOf } from "../match/weekend.js";
import { liveShardOf } from "../match/liveShards.js";
import { isLive } from "../match/status.js";
import { stageMatchOf } from "../stages/stageMatch.js";
import { ledgerEntryOf } from "../standings/result.js";
import { statsEntriesOf } from "./statsEntries.js";

/** Every collection that `entriesOf` writes to. */
export const SHARED_COLLECTIONS = [
  "schedules",
  "fixtureLists",
  "competitionWeeks",
  "liveShards",
  "ledgers",
  "teamMatches",
  "teamStats",
  "playerStats",
  "discipline",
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
  const weekId = competitionWeekIdOf(match);
  const entries = {
    [`schedules/${match.competitionId}`]: scheduleEntryOf(match),
    [`fixtureLists/${match.competitionId}`]: fixtureEntryOf(state),
    [`competitionWeeks/${weekId}`]: weekEntryOf(match),
    ...statsEntriesOf(state),
    [weekendPathOf(match)]: weekendEntryOf(match),
  };
  if (isLive(match) && match.competition.liveCovered) {
    entries[`liveShards/${liveShardOf(match.competitionId)}`] = weekId;
  }
  const finished = ledgerEntryOf(state);
  const ledgerEntry = match.stage ? { ...finished, stageMatch: stageMatchOf(match) } : finished;
  if (ledgerEntry) entries[`ledgers/${match.competitionId}`] = ledgerEntry;
  const disciplineEntry = disciplineEntryOf(state);
  if (disciplineEntry) entries[disciplinePath(match.competitionId)] = disciplineEntry;
  return entries;
}
