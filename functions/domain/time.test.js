import { dayOf, kickoffOf, mondayOf, seasonOf, timeOf } from "./time.js";

test.each([
  ["2026-10-18", "2026-10-18T09:00:00Z"],
  ["2026-10-25", "2026-10-25T10:00:00Z"],
])("11:00 on %s is %s and shows as 11:00", (day, utcTime) => {
  const kickoff = kickoffOf(day, "11:00");

  expect(kickoff).toBe(Date.parse(utcTime));
  expect(timeOf(kickoff)).toBe("11:00");
});

test("half past midnight in Italy belongs to the Italian day", () => {
  expect(dayOf(Date.parse("2026-10-17T22:30:00Z"))).toBe("2026-10-18");
});

test("a kick-off with no time stays on its day", () => {
  expect(dayOf(kickoffOf("2026-10-25", null))).toBe("2026-10-25");
});

test("Sunday closes the week that began on Monday", () => {
  expect(mondayOf("2026-10-25")).toBe("2026-10-19");
});

test.each([
  ["2027-06-30T12:00:00Z", "2026/27"],
  ["2027-07-01T12:00:00Z", "2027/28"],
])("%s is in season %s", (utcTime, season) => {
  expect(seasonOf(Date.parse(utcTime))).toBe(season);
});
