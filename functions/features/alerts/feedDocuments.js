import { reportItemOf, resultItemOf } from "../../domain/feed.js";

export function feedPathsOf(matchId) {
  return { result: `feed/result-${matchId}`, report: `feed/report-${matchId}` };
}

/** The feed items that follow from a match's `{ match, record }`, by path. */
export function feedDocumentsOf(state) {
  const { id, status, reportPublishedAt } = state.match;
  const paths = feedPathsOf(id);
  const documents = {};
  if (status === "finished") documents[paths.result] = resultItemOf(state);
  if (reportPublishedAt) documents[paths.report] = reportItemOf(state);
  return documents;
}
