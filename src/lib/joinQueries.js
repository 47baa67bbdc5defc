/**
 * Several queries as the one that a Page or a QueryList takes. Its data is what `join` makes of
 * the list of theirs, once all have some.
 */
export function joinQueries(queries, join = (data) => data) {
  const data = queries.map((query) => query.data);
  const updateTimes = queries.map(({ dataUpdatedAt }) => dataUpdatedAt).filter(Boolean);
  return {
    data: data.includes(undefined) ? undefined : join(data),
    dataUpdatedAt: updateTimes.length > 0 ? Math.min(...updateTimes) : 0,
    error: queries.find(({ error }) => error)?.error ?? null,
    fetchStatus: queries.some(({ fetchStatus }) => fetchStatus === "paused") ? "paused" : "idle",
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
