function eachOnce(lists) {
  return [...new Map(lists.flat().map((item) => [item.id, item])).values()];
}

function compareIds(first, second) {
  return first.id < second.id ? -1 : 1;
}

/** The matches of several lists, each once, by kick-off. */
export function mergeMatches(lists) {
  return eachOnce(lists).sort(
    (first, second) => first.kickoff - second.kickoff || compareIds(first, second),
  );
}

/**
 * One page of the feed from the pages that its sources gave for the same cursor. What lies beyond
 * `pageSize` is left for the next page, since another source may hold something newer than it.
 */
export function mergeFeedPages(pages, pageSize) {
  return eachOnce(pages)
    .sort((first, second) => second.at - first.at || compareIds(second, first))
    .slice(0, pageSize);
}
