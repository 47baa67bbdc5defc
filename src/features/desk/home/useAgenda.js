import { competitionOwnerIdOf } from "../../../../functions/domain/coverage.js";
import { useAccount } from "../../../hooks/useAccount.js";
import { agendaRowsOf, isSettled } from "./agenda.js";
import { useEditorMatches } from "./useEditorMatches.js";

function isAssignedTo(editorId, match) {
  return (
    !isSettled(match) && match.ownerId === editorId && competitionOwnerIdOf(match) !== editorId
  );
}

/**
 * Today's matches, then missing results, then what is to come. `query` stands for the three lists,
 * and `nextAssignment` is the next match that a desk has given this editor to cover.
 */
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
  const toCome = rows.map(({ match }) => match).filter((match) => match?.day >= scope.day);

  return {
    rows,
    query: unreadList ?? lists.upcoming,
    nextAssignment: toCome.find((match) => isAssignedTo(userId, match)),
  };
}
