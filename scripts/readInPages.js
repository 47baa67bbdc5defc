/** Yields the snapshots of an ordered query, a page at a time. */
export async function* readInPages(query, pageSize) {
  let { docs } = await query.limit(pageSize).get();
  while (docs.length > 0) {
    yield docs;
    ({ docs } = await query.startAfter(docs.at(-1)).limit(pageSize).get());
  }
}
