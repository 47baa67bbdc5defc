import { screen, waitFor } from "@testing-library/react-native";
import { readQuery } from "../../functions/lib/documents.js";
import { backend } from "../support/backend.js";
import { aLeague, aPlayer, aResult, send } from "../support/league.js";
import { openDesk } from "../support/newsroom.js";
import { aPhone, tap, tapEach } from "../support/phone.js";

/** A league of two, whose first team has won both matches. */
async function aDecidedLeague(desk, fields) {
  const league = await aLeague(desk, { season: "2025/26", ...fields });
  const [first, second] = fields.teamNames;
  await send(desk, await league.aMatch(first, second), aResult(1, 0));
  await send(desk, await league.aMatch(second, first, { matchday: 2 }), aResult(0, 1));
  return league;
}

async function openSeasonEnd(competitionName) {
  await openDesk("Competizioni", competitionName);
  await tap("Gestione", "tab");
  await tap("Fine stagione");
}

async function readNextTeamNames({ id }) {
  const seasons = await readQuery(
    backend.db.collection("competitions").where("seriesId", "==", id),
  );
  const { teams } = seasons.find(({ season }) => season === "2026/27");
  return Object.values(teams)
    .map(({ name }) => name)
    .sort();
}

test("the next season has the promoted, the relegated, and a team that the desk moves", async () => {
  const desk = await backend.anEditor();
  const upper = await aDecidedLeague(desk, {
    name: "Girone Alto",
    teamNames: ["Aurora", "Borgo"],
    zones: [{ kind: "relegation", from: 2, to: 2 }],
  });
  const lower = await aDecidedLeague(desk, {
    name: "Girone Basso",
    category: "promozione",
    teamNames: ["Colle", "Dora"],
    zones: [
      { kind: "promotion", from: 1, to: 1 },
      { kind: "relegation", from: 2, to: 2 },
    ],
  });
  await aPhone({ user: desk });
  await openSeasonEnd("Girone Alto");
  await screen.findByText("Va in Girone Alto · 1ª, promossa");

  await tap("Dora");
  await tap("Girone Basso", "radio");
  await tap("Crea la stagione 2026/27");

  expect(await screen.findAllByText("La 2026/27 è pronta, con 2 squadre")).toHaveLength(2);
  expect(await readNextTeamNames(upper)).toEqual(["Aurora", "Colle"]);
  expect(await readNextTeamNames(lower)).toEqual(["Borgo", "Dora"]);
});

test("a team that the desk has moved is still there after a restart", async () => {
  const desk = await backend.anEditor();
  await aLeague(desk, { name: "Girone Alto", teamNames: ["Aurora", "Borgo"] });
  const phone = await aPhone({ user: desk });
  await openSeasonEnd("Girone Alto");
  await tapEach("Mostra chi resta (2)", "Borgo");
  await tap("Nessuno dei miei gironi", "radio");

  await phone.restartApp();
  await openSeasonEnd("Girone Alto");

  expect(await screen.findByText("Esce dai tuoi gironi")).toBeOnTheScreen();
});

test("a competition that the desk has left out is still left out after a restart", async () => {
  const desk = await backend.anEditor();
  await aLeague(desk, { name: "Girone Alto", teamNames: ["Aurora", "Borgo"] });
  const phone = await aPhone({ user: desk });
  await openSeasonEnd("Girone Alto");
  await tap(/^Girone Alto/, "switch");

  await phone.restartApp();
  await openSeasonEnd("Girone Alto");

  expect(await screen.findByRole("switch", { name: /^Girone Alto/ })).not.toBeChecked();
});

test("youth squads move up only once the desk agrees, without those of unknown age", async () => {
  const desk = await backend.anEditor();
  const fields = { name: "Giovanissimi", category: "u15", teamNames: ["Aurora", "Borgo"] };
  const { teams } = await aDecidedLeague(desk, fields);
  await aPlayer(desk, teams.Aurora, { birthYear: 2011 });
  await aPlayer(desk, teams.Aurora, { lastName: "Verdi" });
  const phone = await aPhone({ user: desk });
  await openSeasonEnd("Giovanissimi");
  phone.services.dialogs.confirm.mockResolvedValueOnce(false);
  await tap("Crea la stagione 2026/27");
  await waitFor(() => expect(phone.services.dialogs.confirm).toHaveBeenCalledTimes(1));

  await tap("Fai salire le rose giovanili");

  expect(await screen.findByText(/^1 giocatore è salito\. 1 resta dov'è/)).toBeOnTheScreen();
});
