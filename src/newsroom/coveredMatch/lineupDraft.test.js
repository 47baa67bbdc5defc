import { commandsForChanges, withPlayer, withToggledPlace } from "./lineupDraft.js";

const ROSSI = { id: "rossi", name: "Rossi" };
const starter = (playerId, shirtNumber) => ({ playerId, shirtNumber, starter: true });

test("a new starter takes the first free shirt", () => {
  const players = withToggledPlace([starter("alba", 1), starter("neri", 3)], ROSSI, true);

  expect(players.at(-1)).toEqual({
    playerId: "rossi",
    name: "Rossi",
    shirtNumber: 2,
    starter: true,
  });
});

test("a starter moved to the bench keeps their shirt", () => {
  expect(withToggledPlace([starter("rossi", 9)], ROSSI, false)).toEqual([
    { playerId: "rossi", shirtNumber: 9, starter: false },
  ]);
});

test("choosing the place that a player has takes them out", () => {
  expect(withToggledPlace([starter("rossi", 9)], ROSSI, true)).toEqual([]);
});

test("a twelfth player found by search goes to the bench, from shirt 12", () => {
  const eleven = Array.from({ length: 11 }, (_, index) => starter(`player${index}`, null));

  expect(withPlayer(eleven, ROSSI).at(-1)).toMatchObject({ shirtNumber: 12, starter: false });
});

test("only the side that was changed is sent", () => {
  const before = {
    home: { coach: null, players: [{ ...starter("rossi", 9), name: "Rossi" }] },
    away: { coach: null, players: [] },
    referee: null,
  };
  const after = {
    home: { coach: null, players: [starter("rossi", 9)] },
    away: { coach: "Verdi", players: [] },
    referee: null,
  };

  expect(commandsForChanges(before, after)).toEqual([
    { type: "setLineup", side: "away", lineup: after.away, base: before.away },
  ]);
});
