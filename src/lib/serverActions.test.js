import { QueryClient } from "@tanstack/react-query";
import { features } from "../../functions/features/index.js";
import { keyOf, QUERY_TAGS, userKeyOf } from "./queryKeys.js";
import { ACTION_TAGS, refreshAfter } from "./serverActions.js";

function isRefreshedAfter(action, key) {
  const queryClient = new QueryClient();
  queryClient.setQueryData(key, []);
  refreshAfter(queryClient, action);
  return queryClient.getQueryState(key).isInvalidated;
}

const tagsIn = (table) => new Set(Object.values(table).flat());

test("the server's actions are exactly those declared as a query or as a change", () => {
  const actions = Object.entries(features).flatMap(([feature, { actions = {} }]) =>
    Object.keys(actions).map((action) => `${feature}.${action}`),
  );
  const queries = Object.keys(QUERY_TAGS).filter((name) => name.includes("."));

  expect([...queries, ...Object.keys(ACTION_TAGS)].sort()).toEqual(actions.sort());
});

test("queries and actions name the same tags", () => {
  expect(tagsIn(ACTION_TAGS)).toEqual(tagsIn(QUERY_TAGS));
});

test("a query that is not declared gets no key", () => {
  expect(() => keyOf("referees")).toThrow('Add the query "referees"');
});

test("saving a team refreshes the editor's own lists", () => {
  expect(isRefreshedAfter("newsroom.saveTeam", userKeyOf("anna", "owned", "teams"))).toBe(true);
});

test.each(["competitions", "tables", "matchday", "players"])(
  "saving a team refreshes the query %s, which holds a copy of its name",
  (name) => {
    expect(isRefreshedAfter("newsroom.saveTeam", keyOf(name))).toBe(true);
  },
);

test("publishing a column refreshes Home's news", () => {
  expect(isRefreshedAfter("columns.publish", userKeyOf("anna", "news", "feed"))).toBe(true);
});

test("saving a match leaves the rosters alone", () => {
  expect(isRefreshedAfter("newsroom.saveMatch", keyOf("roster", "aurora"))).toBe(false);
});

test("a read refreshes nothing, not even itself", () => {
  const key = userKeyOf("anna", "stats.getBoxScore", { matchId: "derby" });

  expect(isRefreshedAfter("stats.getBoxScore", key)).toBe(false);
});

test("a reply that was on its way during a change does not count as fresh", async () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const queryKey = userKeyOf("anna", "matches.getWeekend");
  const reading = queryClient.query({ queryKey, queryFn: async () => [] });

  refreshAfter(queryClient, "matches.applyCommands", { refetchType: "none" });
  await reading;

  expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true);
});

test("a saved query that the app no longer has is passed over", () => {
  expect(isRefreshedAfter("newsroom.saveTeam", ["referees"])).toBe(false);
});
