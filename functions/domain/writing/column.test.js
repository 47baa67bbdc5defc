import { aLineup, anEvent } from "../../../tests/support/league.js";
import {
  aFinishedMatch,
  aLiveMatch,
  aScheduledMatch,
  play,
} from "../../../tests/support/matchState.js";
import { aHomeWinBy } from "../../../tests/support/playedMatches.js";
import { aGem, aTop } from "../../../tests/support/press.js";
import { withRatings } from "../match/rating.js";
import { parseInput } from "../schema.js";
import { columnSchema, excerptOf, suggestedPlayers } from "./column.js";

const SIX = ["a", "b", "c", "d", "e", "f"];

const idsSuggestedFrom = (...states) => suggestedPlayers(states).map(({ id }) => id);
const aResultWithScorer = (playerId, goals) => play(aScheduledMatch(), aHomeWinBy(playerId, goals));

test("a Top 5+1 of six players needs no competition", () => {
  expect(parseInput(columnSchema, aTop(SIX))).toMatchObject({
    playerIds: SIX,
    competitionId: null,
  });
});

test.each([
  ["five players", ["a", "b", "c", "d", "e"]],
  ["seven players", [...SIX, "g"]],
  ["one player twice", ["a", "b", "c", "d", "e", "a"]],
  ["no list of players", undefined],
])("a Top 5+1 with %s is refused", (_, playerIds) => {
  expect(() => parseInput(columnSchema, aTop(playerIds))).toThrow("6 giocatori richiesti");
});

test.each([
  ["category", "Scegli una categoria."],
  ["matchday", "Giornata: serve un numero intero da 1 a 80."],
])("a Top 5+1 needs its %s", (field, message) => {
  expect(() => parseInput(columnSchema, aTop(SIX, { [field]: null }))).toThrow(message);
});

test("a Gemme entry needs a player", () => {
  expect(() => parseInput(columnSchema, aGem([]))).toThrow("Scegli almeno un giocatore.");
});

test("a title pasted on two lines becomes one", () => {
  expect(parseInput(columnSchema, aGem(["a"], { title: "Un talento\n vero" })).title).toBe(
    "Un talento vero",
  );
});

test("an excerpt is the first paragraph", () => {
  expect(excerptOf("Che giornata.\n\nIl resto.")).toBe("Che giornata.");
});

test("a long excerpt ends after a whole word", () => {
  expect(excerptOf("centrocampista ".repeat(30))).toBe(
    `${"centrocampista ".repeat(11)}centrocampista…`,
  );
});

test("an excerpt never ends in half an emoji, which Firestore cannot store", () => {
  expect(excerptOf(`a${"🔥".repeat(200)}`)).toBe(`a${"🔥".repeat(179)}…`);
});

test("the best rated are suggested first, then the scorers of matches with no ratings", () => {
  const played = aFinishedMatch(aLineup("home", ["Rossi", "Bianchi", "Neri"]));
  const rated = withRatings(played, { Rossi: 6, Bianchi: 8 });

  const ids = idsSuggestedFrom(
    aResultWithScorer("Gialli", 1),
    aResultWithScorer("Verdi", 3),
    rated,
  );

  expect(ids).toEqual(["Bianchi", "Rossi", "Verdi", "Gialli"]);
});

test("a boy who played in two gironi is suggested once", () => {
  expect(idsSuggestedFrom(aResultWithScorer("Verdi", 1), aResultWithScorer("Verdi", 2))).toEqual([
    "Verdi",
  ]);
});

test("an own goal or an unnamed goal suggests nobody", () => {
  const state = aFinishedMatch(
    anEvent("ownGoal", "aurora", { playerId: "Rossi" }),
    anEvent("goal", "aurora"),
  );

  expect(idsSuggestedFrom(state)).toEqual([]);
});

test("a match under way suggests nobody", () => {
  expect(idsSuggestedFrom(aLiveMatch(anEvent("goal", "aurora", { playerId: "Rossi" })))).toEqual(
    [],
  );
});
