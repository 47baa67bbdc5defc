import { percentileOf, rankAmongPeers } from "./percentiles.js";
import { figuresOf } from "./tally.js";

function aPlayer(playerId, { position = "FW", minutes = 900, goals = 0 } = {}) {
  const tally = { appearances: 10, starts: 10, minutes, goalsInAppearances: goals, ratings: [] };
  return { playerId, position, figures: figuresOf([tally]) };
}

function fourPeers(position) {
  return [1, 2, 3, 9].map((goals) => aPlayer(`peer-${goals}`, { position, goals }));
}

test("beating 3 of 4 others is the 75th percentile", () => {
  expect(percentileOf(5, [1, 2, 3, 9])).toBe(75);
});

test("being level with everyone is the 50th percentile", () => {
  expect(percentileOf(0, [0, 0, 0, 0])).toBe(50);
});

test("peers whose value is unknown are not beaten", () => {
  expect(percentileOf(5, [6, 6, 7, 7, null, null])).toBe(0);
});

test("an unknown value has no percentile", () => {
  expect(percentileOf(null, [1, 2, 3, 4])).toBeNull();
});

test("peers share the position and have played 270 minutes", () => {
  const outsiders = [aPlayer("back", { position: "DF" }), aPlayer("reserve", { minutes: 269 })];

  const ranking = rankAmongPeers("rossi", [
    aPlayer("rossi", { goals: 5 }),
    ...fourPeers(),
    ...outsiders,
  ]);

  expect(ranking.peerCount).toBe(4);
  expect(ranking.metrics[0]).toEqual({ metric: "goalsPer90", value: 0.5, percentile: 75 });
});

test("a goalkeeper is ranked on clean sheets instead of goals", () => {
  const players = [aPlayer("rossi", { position: "GK" }), ...fourPeers("GK")];

  expect(rankAmongPeers("rossi", players).metrics[0].metric).toBe("cleanSheetShare");
});

test.each([
  ["unknownPosition", [aPlayer("rossi", { position: null }), ...fourPeers(null)]],
  ["fewMinutes", [aPlayer("rossi", { minutes: 269 }), ...fourPeers()]],
  ["fewPeers", [aPlayer("rossi"), ...fourPeers().slice(1)]],
])("there is no ranking in the case of %s", (obstacle, players) => {
  expect(rankAmongPeers("rossi", players)).toEqual({ obstacle });
});
