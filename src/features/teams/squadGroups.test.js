import { squadGroupsOf } from "./squadGroups.js";

const aPlayer = (name, figures, position = "FW") => ({ name, position, figures });

function namesBy(column, players) {
  return squadGroupsOf(players, column)[0].players.map(({ name }) => name);
}

test("positions run from the goal forwards, and the unknown one comes last", () => {
  const players = [null, "FW", "GK"].map((position) => aPlayer("Rossi", { goals: 0 }, position));

  const titles = squadGroupsOf(players, "goals").map(({ title }) => title);

  expect(titles).toEqual(["Portieri", "Attaccanti", "Ruolo non noto"]);
});

test("an unknown figure sorts below zero", () => {
  const players = [
    aPlayer("Alberti", { minutes: null }),
    aPlayer("Bruni", { minutes: 0 }),
    aPlayer("Conti", { minutes: 90 }),
  ];

  expect(namesBy("minutes", players)).toEqual(["Conti", "Bruni", "Alberti"]);
});

test("cards sort by yellows and reds together", () => {
  const players = [
    aPlayer("Alberti", { yellows: 2, reds: 0 }),
    aPlayer("Bruni", { yellows: 1, reds: 2 }),
  ];

  expect(namesBy("cards", players)).toEqual(["Bruni", "Alberti"]);
});
