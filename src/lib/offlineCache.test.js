import { QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";
import { aStorage } from "../../tests/support/storage.js";
import { MAX_CACHED_CHARACTERS, offlineCacheOptions } from "./offlineCache.js";

jest.useFakeTimers();

function aClient({ keepOffline = true } = {}) {
  return new QueryClient({ defaultOptions: { queries: { meta: { keepOffline } } } });
}

async function saved(queryClient) {
  const storage = aStorage();
  await persistQueryClientSave({ queryClient, ...offlineCacheOptions(storage) });
  return storage;
}

async function afterRestart(previousClient) {
  const queryClient = new QueryClient();
  await persistQueryClientRestore({
    queryClient,
    ...offlineCacheOptions(await saved(previousClient)),
  });
  return queryClient;
}

const keysIn = (queryClient) => queryClient.getQueriesData({}).map(([[name]]) => name);
const textFilling = (share) => "x".repeat(MAX_CACHED_CHARACTERS * share);

test("data that asks to be kept outlasts two restarts in which nobody opens it", async () => {
  const queryClient = aClient();
  queryClient.setQueryData(["sunday"], ["derby"], { updatedAt: 1000 });

  const restarted = await afterRestart(await afterRestart(queryClient));

  expect(restarted.getQueryState(["sunday"])).toMatchObject({
    data: ["derby"],
    dataUpdatedAt: 1000,
  });
});

test("data that does not ask, as locked content does not, is never saved", async () => {
  const queryClient = aClient({ keepOffline: false });
  queryClient.setQueryData(["ratings"], [7.5]);

  expect(keysIn(await afterRestart(queryClient))).toEqual([]);
});

test("data whose refetch failed is still saved", async () => {
  const queryClient = aClient();
  queryClient.setQueryData(["sunday"], ["derby"]);
  await queryClient.prefetchQuery({
    queryKey: ["sunday"],
    queryFn: () => Promise.reject(new Error("No answer")),
  });

  const restarted = await afterRestart(queryClient);

  expect(restarted.getQueryState(["sunday"])).toMatchObject({ data: ["derby"], error: null });
});

test("a full cache drops its oldest data", async () => {
  const queryClient = aClient();
  queryClient.setQueryData(["oldest"], textFilling(0.4), { updatedAt: 1 });
  queryClient.setQueryData(["newest"], textFilling(0.4), { updatedAt: 3 });
  queryClient.setQueryData(["older"], textFilling(0.4), { updatedAt: 2 });

  expect(keysIn(await afterRestart(queryClient))).toEqual(["newest", "older"]);
});

test("one entry too large to keep does not cost the others", async () => {
  const queryClient = aClient();
  queryClient.setQueryData(["small"], "x", { updatedAt: 1 });
  queryClient.setQueryData(["huge"], textFilling(1), { updatedAt: 2 });

  expect(keysIn(await afterRestart(queryClient))).toEqual(["small"]);
});

test("thousands of small entries fill the cache up to its bound and no further", async () => {
  const queryClient = aClient();
  for (let number = 0; number < 5000; number += 1) queryClient.setQueryData([number], "x");

  const { length } = [...(await saved(queryClient)).entries.values()].join("");

  expect(length).toBeGreaterThan(MAX_CACHED_CHARACTERS - 1000);
  expect(length).toBeLessThanOrEqual(MAX_CACHED_CHARACTERS);
});

test("only the first five pages of a long list are saved", async () => {
  const queryClient = aClient();
  const pageParams = [1, 2, 3, 4, 5, 6, 7];
  queryClient.setQueryData(["sunday"], { pages: pageParams.map((number) => [number]), pageParams });

  expect((await afterRestart(queryClient)).getQueryData(["sunday"])).toEqual({
    pages: [[1], [2], [3], [4], [5]],
    pageParams: [1, 2, 3, 4, 5],
  });
});

describe("a cache that holds a calendar and a live match", () => {
  let queryClient, storage, options, calendar;

  const writtenKeys = () => storage.setItem.mock.calls.map(([key]) => key);

  async function save() {
    await Promise.all([persistQueryClientSave(options), jest.runOnlyPendingTimersAsync()]);
  }

  beforeEach(async () => {
    queryClient = aClient();
    storage = aStorage();
    options = { queryClient, ...offlineCacheOptions(storage) };
    calendar = { toJSON: jest.fn(() => ["derby"]) };
    queryClient.setQueryData(["calendar"], calendar);
    queryClient.setQueryData(["live"], "0-0");
    await save();
    jest.spyOn(storage, "setItem");
  });

  test("writes only the match after a goal", async () => {
    queryClient.setQueryData(["live"], "1-0");

    await save();

    expect(writtenKeys()).toEqual(['offlineCache:["live"]']);
  });

  test("does not turn the calendar into text again after a goal", async () => {
    queryClient.setQueryData(["live"], "1-0");

    await save();

    expect(calendar.toJSON).toHaveBeenCalledTimes(1);
  });

  test("writes only the last of several quick changes", async () => {
    queryClient.setQueryData(["live"], "1-0");
    persistQueryClientSave(options);
    queryClient.setQueryData(["live"], "2-0");

    await save();

    expect(storage.setItem.mock.calls).toEqual([
      [expect.any(String), expect.stringContaining("2-0")],
    ]);
  });

  test("writes nothing again after a restart", async () => {
    options = { queryClient: new QueryClient(), ...offlineCacheOptions(storage) };
    await persistQueryClientRestore(options);

    await save();

    expect(writtenKeys()).toEqual([]);
  });

  test("removes what the app has forgotten, as it does on signing out", async () => {
    queryClient.removeQueries({ queryKey: ["calendar"] });

    await save();

    expect([...storage.entries.keys()]).toEqual(['offlineCache:["live"]']);
  });

  test("tries a write that failed again at the next save", async () => {
    storage.setItem.mockRejectedValueOnce(new Error("The disk is full."));
    queryClient.setQueryData(["live"], "1-0");
    await save();

    await save();

    expect(storage.entries.get('offlineCache:["live"]')).toContain("1-0");
  });

  test("keeps the calendar when the match's text is damaged", async () => {
    storage.entries.set('offlineCache:["live"]', '{"state":{"da');
    const restarted = new QueryClient();

    await persistQueryClientRestore({ queryClient: restarted, ...offlineCacheOptions(storage) });

    expect(keysIn(restarted)).toEqual(["calendar"]);
  });
});
