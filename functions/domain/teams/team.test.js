import { foundClub, renamedFrom, withSpelling } from "./club.js";
import { isSameSuffix, splitTeamName } from "./team.js";

const AURORA = foundClub({ id: "aurora", ownerId: "rita", name: "Aurora" });

test.each(["sq.B", "Sq. C", "(squadra B)", "B", "“B”"])("%s marks a second team", (suffix) => {
  expect(splitTeamName(`Valdirana ${suffix}`)).toEqual({ clubName: "Valdirana", suffix });
});

test.each(["Pratosecco 1931", "Valdirana F.C.", "Real Club", "B"])("%s is all name", (name) => {
  expect(splitTeamName(name)).toEqual({ clubName: name, suffix: null });
});

test("sq.A is the team with no suffix", () => {
  expect(isSameSuffix("sq.A", null)).toBe(true);
});

test("a club cannot take two new names for one season", () => {
  const newName = { name: "Alba", shortName: null, season: "2027/28" };
  const renamed = { ...AURORA, ...renamedFrom(AURORA, newName) };

  expect(() => renamedFrom(renamed, { ...newName, name: "Sera" })).toThrow("stagione successiva");
});

test("a spelling is remembered once", () => {
  const club = withSpelling(withSpelling(AURORA, "Pol. Aurora"), "POL AURORA");

  expect(club.spellings).toEqual(["Pol. Aurora"]);
});
