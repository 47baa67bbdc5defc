import { groupsOf } from "../groupBy.js";
import { liveShardOf } from "./liveShards.js";

test("no shard holds more than a sixth of 120 competitions", () => {
  const ids = Array.from({ length: 120 }, (_, number) => `girone-${number}-2026`);

  const sizes = groupsOf(ids, liveShardOf).map(({ length }) => length);

  expect(Math.max(...sizes)).toBeLessThanOrEqual(20);
});
