import { entriesIn } from "../competitions/schedule.js";
import { partsOfCompetitionWeek } from "../competitions/week.js";

// A whole region kicks off in the same minute, and writes to one document wait for each other.
// Each shard costs a reader of Live one read.
export const LIVE_SHARD_COUNT = 12;

/** The id of the document that lists a competition's live matches, among those of others. */
export function liveShardOf(competitionId) {
  let hash = 0;
  for (const character of competitionId) hash = (hash * 31 + character.charCodeAt(0)) % 65_521;
  return String(hash % LIVE_SHARD_COUNT);
}

/** The `{ competitionId, monday }` of each match in a shard, which may be null. */
export function liveMatchesIn(shard) {
  return entriesIn(shard).map(partsOfCompetitionWeek);
}
