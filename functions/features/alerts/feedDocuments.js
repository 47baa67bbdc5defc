/** The feed items that follow from a match's `{ match, sheet }`, by path. */
export function feedDocumentsOf() {
  return {};
}
