import { generateRegion } from "./generateRegion.js";
import { withIncidents } from "./incidents.js";

const SATURDAY = Date.parse("2027-01-09T12:00+01:00");
const LEAGUE = {
  id: "u19",
  name: "Juniores",
  category: "u19",
  liveCovered: false,
  teamCount: 6,
  firstClub: 0,
};

const region = generateRegion({
  seed: 1,
  now: SATURDAY,
  ownerId: "desk",
  leagues: [LEAGUE],
  seasonCount: 1,
});
const [awarded, postponed, moved] = withIncidents(region, {
  competitionId: "u19-2026",
  now: SATURDAY,
})
  .matches.map(({ match }) => match)
  .filter(({ matchday }) => matchday === 6);

test("one match of the last matchday is awarded", () => {
  expect(awarded.awarded).toMatchObject({ homeScore: 0, awayScore: 3 });
});

test("one is postponed, with no score", () => {
  expect(postponed).toMatchObject({ status: "postponed", homeScore: null });
});

test("one is recovered on the first day when its league does not play", () => {
  expect(moved).toMatchObject({ isRecovery: true, day: "2027-01-11", time: null });
});
