import { screen, waitFor } from "@testing-library/react-native";
import { readStandings } from "../../dev/readStandings.js";
import { aUniqueWord, backend } from "../support/backend.js";
import { aLeague, aPlayer, aTeam, randomId, send } from "../support/league.js";
import { openDesk } from "../support/newsroom.js";
import { aPhone, openTab, tap, type } from "../support/phone.js";
import { aHomeWinBy } from "../support/playedMatches.js";

let desk, league, lastName, keptId, goneId;

async function expectGoals(goals) {
  await waitFor(async () => {
    const { scorers } = await readStandings(backend.db, league.id);
    expect(scorers.map((scorer) => scorer.goals)).toEqual(goals);
  });
}

async function openPlayers() {
  await aPhone({ user: desk });
  await openTab("Redazione");
  await tap("Giocatori", "tab");
}

beforeEach(async () => {
  desk = await backend.anEditor();
  league = await aLeague(desk, { teamNames: ["Aurora", "Borgo"] });
  lastName = aUniqueWord();
  keptId = await aPlayer(desk, league.teams.Aurora, { lastName });
  goneId = await aPlayer(desk, league.teams.Aurora, { firstName: null, lastName });
});

test("the desk merges a likely pair, and can take that back", async () => {
  await send(desk, await league.aMatch(), aHomeWinBy(keptId, 3));
  const anotherDay = { matchday: 2, day: "2026-10-25" };
  await send(desk, await league.aMatch("Aurora", "Borgo", anotherDay), aHomeWinBy(goneId, 2));
  await openPlayers();
  await tap("Possibili doppioni");

  await tap("Confronta e unisci");
  await screen.findByText("Una sola carriera: 2 partite e 5 gol");
  await tap("Unisci le schede");

  await screen.findByText("Nessun doppione in vista");
  await expectGoals([5]);

  await tap("Indietro");
  await tap(`Mario ${lastName}`);
  await tap("Annulla l'unione");

  await screen.findByText("Le schede sono di nuovo due.");
  await expectGoals([3, 2]);
});

test("a link to the player that went opens the one that stayed", async () => {
  await desk.call("newsroom.merge", { id: randomId(), kind: "player", keptId, goneId });

  await aPhone({ link: `tribunetta://giocatore/${goneId}` });

  expect(await screen.findByText(`Mario ${lastName}`)).toBeOnTheScreen();
});

test("a link to the team that went opens the one that stayed", async () => {
  const name = aUniqueWord();
  const pair = { keptId: await aTeam(desk, { name }), goneId: await aTeam(desk) };
  await desk.call("newsroom.merge", { id: randomId(), kind: "team", ...pair });

  await aPhone({ link: `tribunetta://squadra/${pair.goneId}` });

  expect(await screen.findByText(name)).toBeOnTheScreen();
});

test("the form warns before a second team of the same name and category", async () => {
  const name = aUniqueWord();
  await aTeam(desk, { name });
  await aPhone({ user: desk });
  await openDesk("Squadre", "Nuova squadra");

  await type("Nome", name);
  await tap("Eccellenza", "radio");

  expect(await screen.findByText(new RegExp(`^Esiste già ${name}`))).toBeOnTheScreen();
});

test("the form warns before a second player of the same name", async () => {
  await openPlayers();
  await screen.findByText(`Mario ${lastName}`);
  await tap("Nuovo giocatore");

  await type("Cognome", lastName);
  await type("Nome", "mario");

  expect(
    await screen.findByText(/^Esiste già Mario \w+ \(Aurora · Eccellenza\)/),
  ).toBeOnTheScreen();
});
