import { QueryClient, QueryObserver } from "@tanstack/react-query";
import { refreshQueries } from "./refreshQueries.js";

const queryKey = ["photos"];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A screen's query of a server which, like Firestore, gives one reply to reads that overlap. */
function aGallery({ initialData } = {}) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const photos = [];
  let reply = null;

  async function answer() {
    const found = [...photos];
    await new Promise((resolve) => setTimeout(resolve, 100));
    reply = null;
    return found;
  }

  const queryFn = jest.fn(() => (reply ??= answer()));
  const observer = new QueryObserver(queryClient, { queryKey, queryFn, initialData });
  observer.subscribe(() => {});
  return { queryClient, photos, queryFn, shown: () => observer.getCurrentResult().data };
}

test.each([
  ["first read", undefined],
  ["later read", []],
])("a change made during a query's %s is shown", async (_name, initialData) => {
  const { queryClient, photos, shown } = aGallery({ initialData });

  photos.push("gol.jpg");
  refreshQueries(queryClient, { queryKey });
  await jest.runAllTimersAsync();

  expect(shown()).toEqual(["gol.jpg"]);
});

test("several changes made during one read cost one more read", async () => {
  const { queryClient, queryFn } = aGallery();

  refreshQueries(queryClient, { queryKey });
  refreshQueries(queryClient, { queryKey });
  await jest.runAllTimersAsync();

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test("a query that was not being read is read again once", async () => {
  const { queryClient, queryFn } = aGallery();
  await jest.runAllTimersAsync();

  refreshQueries(queryClient, { queryKey });
  await jest.runAllTimersAsync();

  expect(queryFn).toHaveBeenCalledTimes(2);
});
