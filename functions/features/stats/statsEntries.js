/** A match's entries in the statistics documents of its teams and players, by path. */
export function statsEntriesOf() {
  return {};
}

export const STATS_SUMMARIES = {};
