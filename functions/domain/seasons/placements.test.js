import { placementsOf, teamIdsPlacedIn } from "./placements.js";

/** `fates` has the fate of each team, by its id. */
function aLeague(id, category, fates, fields) {
  const entrants = Object.entries(fates).map(([teamId, fate]) => ({ teamId, fate }));
  return {
    id,
    category,
    formula: "league",
    level: null,
    province: null,
    next: null,
    entrants,
    ...fields,
  };
}

function nextTeams(competitions, options) {
  const placements = placementsOf(competitions, options);
  return competitions.map((one) => teamIdsPlacedIn(one, placements).sort().join(" "));
}

const UPPER = aLeague("upper", "eccellenza", { a: null, b: "lostPlayout", c: "relegation" });
const NORTH = aLeague("north", "promozione", { d: "promotion", e: "playoff" });
const SOUTH = aLeague("south", "promozione", { f: "wonPlayoff", g: null });

test("relegated teams fill the places that the promoted leave", () => {
  expect(nextTeams([UPPER, NORTH, SOUTH])).toEqual(["a d f", "b e", "c g"]);
});

test("the editor's choice wins, and the other proposals make room for it", () => {
  const choices = { "upper b": "south", "north e": null };

  expect(nextTeams([UPPER, NORTH, SOUTH], { choices })).toEqual(["a d f", "c", "b g"]);
});

test("a first team leaves for a category that the editor does not have", () => {
  const league = aLeague("only", "eccellenza", { a: "promotion", b: null, c: "relegation" });

  expect(nextTeams([league])).toEqual(["b"]);
});

test("nobody goes down from Terza Categoria, and a withdrawn team leaves", () => {
  expect(nextTeams([aLeague("last", "terza", { a: "relegation", b: "withdrawn" })])).toEqual(["a"]);
});

test("a youth team changes level, and never category", () => {
  const regional = aLeague("regional", "u15", { a: "promotion" }, { level: "regional" });
  const provincial = aLeague("provincial", "u15", { b: "promotion" }, { level: "provincial" });

  expect(nextTeams([aLeague("older", "u16", {}), regional, provincial])).toEqual(["", "a b", ""]);
});

test("a team stays in its province when it can", () => {
  const far = aLeague("far", "terza", { x: "withdrawn" }, { province: "Udine" });
  const near = aLeague("near", "terza", {}, { province: "Trieste" });
  const upper = aLeague("upper", "seconda", { a: "relegation" }, { province: "Trieste" });

  expect(nextTeams([upper, far, near])).toEqual(["", "", "a"]);
});

test("a team that is in a season made earlier gets no second place", () => {
  const started = { ...UPPER, next: { teamIds: ["a", "b", "e"] } };

  expect(nextTeams([started, NORTH])).toEqual(["a b e", "c"]);
});
