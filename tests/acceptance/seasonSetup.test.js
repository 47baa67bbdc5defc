import { screen } from "@testing-library/react-native";
import { doubleRoundRobin } from "../../dev/demo/roundRobin.js";
import { addDays } from "../../functions/domain/time.js";
import { aUniqueWord, backend } from "../support/backend.js";
import { aPhone, openTab, tap, type } from "../support/phone.js";

const uniqueWords = (length) => Array.from({ length }, aUniqueWord);

function calendarOf(clubs) {
  const rows = doubleRoundRobin(clubs).flatMap((pairs, round) =>
    pairs.map((pair) => [round + 1, addDays("2021-09-05", 7 * round), ...pair]),
  );
  return [["Giornata", "Data", "Casa", "Ospite"], ...rows];
}

function rostersOf(clubs) {
  const rows = uniqueWords(400).map((surname, index) => [clubs[index % clubs.length], surname]);
  return [["Squadra", "Cognome"], ...rows];
}

async function importCells(rows) {
  await type("Celle copiate dal foglio", rows.map((cells) => cells.join("\t")).join("\n"));
  await tap("Controlla le celle");
  await tap(/^Importa \d+ righe/);
}

test("a league of 18 teams, 306 matches and 400 players takes one form and two imports", async () => {
  const clubs = uniqueWords(18);
  await aPhone({ user: await backend.anEditor() });
  await openTab("Redazione");

  await tap("Crea una competizione");
  await type("Nome", "Promozione Girone D");
  await tap("Promozione", "radio");
  await type("Stagione", "2021/22");
  await tap("Salva");

  await tap("Importa il calendario");
  await importCells(calendarOf(clubs));
  expect(await screen.findByText("306 partite aggiunte, 18 squadre nuove.")).toBeOnTheScreen();
  await tap("Fatto");

  await tap("Squadre", "tab");
  await tap("Importa le rose");
  await importCells(rostersOf(clubs));
  expect(await screen.findByText("400 giocatori aggiunti.")).toBeOnTheScreen();
  await tap("Fatto");

  await tap(clubs[0]);
  expect(await screen.findByText("Rosa (23)")).toBeOnTheScreen();
});
