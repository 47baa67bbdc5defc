import { formatOwnResult } from "./labels.js";

test("an away win has the side's goals first", () => {
  expect(formatOwnResult("away", { gf: 2, ga: 1 })).toBe("2–1");
});

test("a shoot-out won away has the side's kicks first", () => {
  const shootOut = { homeScore: 2, awayScore: 4 };

  expect(formatOwnResult("away", { gf: 1, ga: 1, shootOut })).toBe("1–1 (4–2 d.c.r.)");
});
