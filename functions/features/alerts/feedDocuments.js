import { reportItemOf, resultItemOf } from "../../domain/feed.js";

/** The feed items that follow from a match's `{ match, sheet }`, by path. */
export function feedDocumentsOf(state) {
  const { id, status, reportPublishedAt } = state.match;
  const documents = {};
  if (status === "finished") documents[`feed/result-${id}`] = resultItemOf(state);
  if (reportPublishedAt) documents[`feed/report-${id}`] = reportItemOf(state);
  return documents;
}
