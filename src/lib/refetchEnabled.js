/** Reads a screen's queries again. `refetch` alone would also run one that is locked or unopened. */
export function refetchEnabled(queries) {
  return Promise.all(queries.filter((query) => query.isEnabled).map((query) => query.refetch()));
}
