import { useAccount } from "../../hooks/useAccount.js";
import { agendaRowsOf, nextAssignmentsOf } from "./agenda.js";
import { useEditorMatches } from "./useEditorMatches.js";

/** Today's matches, then missing results, then what is to come. `query` stands for all three. */
export function useAgenda(scope) {
  const { userId } = useAccount();
  const lists = {
    today: useEditorMatches("today", scope),
    overdue: useEditorMatches("overdue", scope),
    upcoming: useEditorMatches("upcoming", scope),
  };
  const unreadList = Object.values(lists).find(({ data }) => data === undefined);
  // Rows wait for the first reading of all three lists, so that none moves under the thumb.
  const rows =
    unreadList?.isFetching && !unreadList.isFetched ? [] : agendaRowsOf(lists, scope.day);

  return {
    rows,
    query: unreadList ?? lists.upcoming,
    nextAssignments: nextAssignmentsOf(rows, userId, scope.day),
  };
}
