import { screen } from "@testing-library/react-native";
import { aUniqueWord, backend } from "../support/backend.js";
import { aLeague, aResult, send } from "../support/league.js";
import { aPhone, openTab, tap, type } from "../support/phone.js";
import { somePlayers } from "../support/press.js";

const LEAGUE_NAME = aUniqueWord();
const FIVE_SCORERS = ["Rossi", "Bianchi", "Verdi", "Neri", "Gialli"];
const KEEPER = aUniqueWord();

let editor, playerIds;

beforeAll(async () => {
  const desk = await backend.anEditor();
  const league = await aLeague(desk, { name: LEAGUE_NAME, teamNames: ["Aurora", "Borgo"] });
  playerIds = await somePlayers(desk, league.teams.Aurora, [...FIVE_SCORERS, KEEPER]);
  const home = playerIds.slice(0, 5).map((playerId) => ({ playerId }));
  await send(desk, await league.aMatch(), { ...aResult(5, 0), scorers: { home, away: [] } });
});

beforeEach(async () => {
  editor = await backend.anEditor();
});

async function openMyColumns() {
  await openTab("Rubriche");
  await tap("Le mie rubriche");
}

async function writeTopOfFiveSuggestedPlayers() {
  await openMyColumns();
  await tap("Nuova Top 5+1");
  await tap("Competizione");
  await type("Cerca una competizione", LEAGUE_NAME);
  await tap(LEAGUE_NAME);
  await type("Giornata", "1");
  for (const lastName of FIVE_SCORERS) await tap(`Mario ${lastName}`, "checkbox");
  await type("Titolo", "I migliori");
  await type("Testo", "Che giornata.");
}

const storedColumns = async () => (await editor.call("columns.listMine", {})).columns;

test("saving a Top 5+1 with 5 players is blocked with «6 giocatori richiesti»", async () => {
  await aPhone({ user: editor });
  await writeTopOfFiveSuggestedPlayers();

  await tap("Salva bozza");

  expect(await screen.findByText("6 giocatori richiesti")).toBeOnTheScreen();
  expect(screen.getByLabelText("Testo")).toHaveDisplayValue("Che giornata.");
  expect(await storedColumns()).toEqual([]);
});

test("a Top 5+1 left at five outlasts the app", async () => {
  const phone = await aPhone({ user: editor });
  await writeTopOfFiveSuggestedPlayers();

  await phone.restartApp();
  await openMyColumns();
  await tap("I migliori");

  expect(await screen.findAllByRole("checkbox", { checked: true })).toHaveLength(5);
});

test("a Top 5+1 is published once a search has given it its sixth", async () => {
  await aPhone({ user: editor });
  await writeTopOfFiveSuggestedPlayers();

  await tap("Aggiungi un giocatore");
  await type("Cerca un giocatore", KEEPER);
  await tap(`Mario ${KEEPER}`);
  await tap("Pubblica");

  await screen.findByText("Rubrica pubblicata.");
  const [{ id }] = await storedColumns();
  expect(await backend.read(`columns/${id}`)).toMatchObject({ matchday: 1, playerIds });
  expect(await screen.findByText("Pubblicata")).toBeOnTheScreen();
});

test("a Top 5+1 warns of players who are not of its category", async () => {
  await aPhone({ user: editor });
  await writeTopOfFiveSuggestedPlayers();

  await tap("Under 15", "radio");

  expect(
    await screen.findByText(/^Non risultano in Under 15: Mario Rossi \(Eccellenza\)/),
  ).toBeOnTheScreen();
});
