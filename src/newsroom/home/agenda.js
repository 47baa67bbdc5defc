import { isCalledOff } from "../../../functions/domain/match/resultEntry.js";
import { isLive } from "../../../functions/domain/match/status.js";

const ASSIGNMENTS_A_WEEKEND = 4;

const AGENDA_TITLES = {
  today: "Oggi",
  overdue: "Risultati mancanti",
  upcoming: "Prossime partite",
};

/** Whether a match needs no result, at least for now. */
export function isSettled(match) {
  if (isCalledOff(match)) return !isLive(match);
  return match.status === "finished" || match.status === "postponed";
}

const earliestFirst = (first, second) => first.kickoff - second.kickoff;
const settledLast = (first, second) => Number(isSettled(first)) - Number(isSettled(second));

const ORDERS = {
  today: (first, second) => settledLast(first, second) || earliestFirst(first, second),
  overdue: (first, second) => earliestFirst(second, first),
  upcoming: earliestFirst,
};

function sectionOf(match, day) {
  if (match.day === day) return "today";
  if (match.day > day) return "upcoming";
  return isSettled(match) ? null : "overdue";
}

export function rowOf(match) {
  return { id: match.id, match };
}

/**
 * The agenda's rows: `{ id, title }`, `{ id, match }`, and `{ id, moreOf }` where a list has
 * more to read. `lists` holds a `{ data, hasNextPage, dataUpdatedAt }` for each section. They may
 * have been read on an earlier day, so a match goes where it belongs on this one.
 */
export function agendaRowsOf(lists, day) {
  const oldestFirst = Object.values(lists).sort(
    (first, second) => first.dataUpdatedAt - second.dataUpdatedAt,
  );
  const copies = oldestFirst.flatMap(({ data = [] }) => data);
  const matches = [...new Map(copies.map((match) => [match.id, match])).values()];

  return Object.entries(AGENDA_TITLES).flatMap(([section, title]) => {
    const rows = matches
      .filter((match) => sectionOf(match, day) === section)
      .sort(ORDERS[section])
      .map(rowOf);
    if (lists[section].hasNextPage) rows.push({ id: `more ${section}`, moreOf: lists[section] });
    return rows.length === 0 ? [] : [{ id: `title ${section}`, title }, ...rows];
  });
}

function isAssignedTo(editorId, match) {
  return !isSettled(match) && match.ownerId === editorId && match.competitionOwnerId !== editorId;
}

/** Of an agenda's rows, the next matches that a desk has given this editor to cover. */
export function nextAssignmentsOf(rows, editorId, day) {
  return rows
    .map(({ match }) => match)
    .filter((match) => match?.day >= day && isAssignedTo(editorId, match))
    .slice(0, ASSIGNMENTS_A_WEEKEND);
}
