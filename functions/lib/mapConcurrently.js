import pMap from "p-map";

const CONCURRENCY = 10;

/** Runs `work` on each item, a few at a time, and gives the outcomes in the items' order. */
export function mapConcurrently(items, work) {
  return pMap(items, (item) => work(item), { concurrency: CONCURRENCY });
}
