// A read that is under way may have missed a change, and its reply would count as fresh. Starting
// it anew is not enough: React Query lets a first read go on, and Firestore answers two reads of
// the same thing with one reply.
function refreshAfterReply(queryClient, { promise, queryKey }) {
  promise.then(
    () => queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false }),
    () => {},
  );
}

/**
 * Marks queries as out of date: the screen in front reads them again now, and the others when they
 * come back. `filters` are those of React Query's `invalidateQueries`.
 */
export function refreshQueries(queryClient, filters) {
  const underWay = queryClient.getQueryCache().findAll({ ...filters, fetchStatus: "fetching" });
  const refreshing = queryClient.invalidateQueries(filters);
  for (const query of underWay) refreshAfterReply(queryClient, query);
  return refreshing;
}
