import { useQueryClient } from "@tanstack/react-query";
import { useLiveQuery } from "../../hooks/useFirestore.js";
import { keyOf } from "../../lib/queryKeys.js";
import { columnSource } from "./queries.js";

function listedColumn(queryClient, columnId) {
  for (const { state } of queryClient.getQueryCache().findAll({ queryKey: keyOf("columns") })) {
    const column = state.data?.pages.flat().find(({ id }) => id === columnId);
    if (column) return { initialData: column, initialDataUpdatedAt: state.dataUpdatedAt };
  }
  return {};
}

/** A published entry. One that a list has read already opens at once, and with no signal too. */
export function useColumn(columnId) {
  const queryClient = useQueryClient();
  return useLiveQuery(columnSource(columnId), listedColumn(queryClient, columnId));
}
