import { liveFilterOf } from "./liveFilter.js";

const aMatch = (category, name) => ({ competitionId: name, competition: { category, name } });
const MATCHES = [aMatch("eccellenza", "Nord"), aMatch("eccellenza", "Sud"), aMatch("u17", "Élite")];

function shownFor(choices) {
  return liveFilterOf(MATCHES, choices).competition.matches.map((match) => match.competitionId);
}

test("only the categories being played are offered", () => {
  expect(liveFilterOf(MATCHES, {}).category.options).toEqual([
    { value: "eccellenza", label: "Eccellenza" },
    { value: "u17", label: "Under 17" },
  ]);
});

test("a category keeps all of its competitions", () => {
  expect(shownFor({ category: "eccellenza" })).toEqual(["Nord", "Sud"]);
});

test("a competition narrows its category", () => {
  expect(shownFor({ category: "eccellenza", competitionId: "Sud" })).toEqual(["Sud"]);
});

test("competitions are offered at once when a single category is being played", () => {
  const { options } = liveFilterOf(MATCHES.slice(0, 2), {}).competition;

  expect(options.map(({ label }) => label)).toEqual(["Nord", "Sud"]);
});

test("a category whose matches have ended stops filtering", () => {
  expect(shownFor({ category: "u15" })).toEqual(["Nord", "Sud", "Élite"]);
});
