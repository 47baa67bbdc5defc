import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useAccount } from "../../hooks/useAccount.js";
import { readAllKept } from "../../hooks/useKeptOnPhone.js";
import { useCall } from "../../hooks/useServer.js";
import { useServices } from "../../hooks/useServices.js";
import { userKeyOf } from "../../lib/queryKeys.js";
import { COLUMN_DRAFT } from "../drafts/draftKinds.js";

const asSummaries = (kept) =>
  kept.map(({ id, value }) => ({ ...value.fields, id, status: "kept" }));

/** The editor's entries: first those with changes that only this phone has, then the server's. */
export function useMyColumns() {
  const call = useCall();
  const { storage } = useServices();
  const { userId } = useAccount();
  const enabled = useIsFocused();

  const query = useInfiniteQuery({
    queryKey: userKeyOf(userId, "columns.listMine"),
    queryFn: ({ pageParam }) => call("columns.listMine", { after: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.columns),
    enabled,
  });
  const { data: kept = [] } = useQuery({
    queryKey: userKeyOf(userId, "keptColumns"),
    queryFn: () => readAllKept(storage, userId, COLUMN_DRAFT.kept),
    select: asSummaries,
    networkMode: "always",
    staleTime: 0,
    enabled,
  });

  const keptIds = kept.map(({ id }) => id);
  const saved = (query.data ?? []).filter(({ id }) => !keptIds.includes(id));
  return { query, columns: [...kept, ...saved] };
}
