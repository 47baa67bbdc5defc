import { hashKey } from "@tanstack/react-query";
import { uniqueById } from "../../utils/uniqueById.js";

function compareIds(first, second) {
  return first.id < second.id ? -1 : 1;
}

/** The matches of several lists, each once, by kick-off. */
export function mergeMatches(lists) {
  return uniqueById(lists.flat()).sort(
    (first, second) => first.kickoff - second.kickoff || compareIds(first, second),
  );
}

export function withTeamsFirst(matches, teamIds) {
  const isOfTeams = (match) => match.teamIds.some((teamId) => teamIds.includes(teamId));
  return [...matches.filter(isOfTeams), ...matches.filter((match) => !isOfTeams(match))];
}

export function isAboutAny(item, topics) {
  return item.topics.some((topic) => topics.includes(topic));
}

/**
 * One page of the feed from the pages that its sources gave for the same cursor. What lies beyond
 * `pageSize` is left for the next page, since another source may hold something newer than it.
 */
export function mergeFeedPages(pages, pageSize) {
  return uniqueById(pages.flat())
    .sort((first, second) => second.at - first.at || compareIds(second, first))
    .slice(0, pageSize);
}

/** Whether the feed's first page is out of date, now that one of its sources starts with `items`. */
export function changesFirstPage(firstPage, { topics, pageSize }, items) {
  const ofOtherSources = firstPage.filter((item) => !isAboutAny(item, topics));
  return hashKey(mergeFeedPages([items, ofOtherSources], pageSize)) !== hashKey(firstPage);
}
