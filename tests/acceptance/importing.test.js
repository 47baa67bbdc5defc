import { screen } from "@testing-library/react-native";
import { aUniqueWord, backend } from "../support/backend.js";
import { aLeague } from "../support/league.js";
import { openDesk } from "../support/newsroom.js";
import { aPhone, openTab, tap, type } from "../support/phone.js";

const CLUB = aUniqueWord();

async function pickCalendar(lines, size = 100) {
  const editor = await backend.anEditor();
  await aLeague(editor, { name: "Girone Z", teamNames: [CLUB] });
  const text = ["Giornata;Data;Casa;Ospite", ...lines].join("\n");
  const file = { name: "calendario.csv", size, readBase64: async () => btoa(text) };
  await aPhone({ user: editor, services: { spreadsheetPicker: { pick: async () => file } } });

  await openDesk("Competizioni", "Girone Z");
  await tap("Importa il calendario");
  await tap("Scegli un file CSV o XLSX");
}

test("a near-matching club is asked about, and then the file is imported", async () => {
  await pickCalendar([`1;20/09/2026;A.S.D. ${CLUB};${aUniqueWord()}`]);

  await tap(`${CLUB} (già iscritta)`, "radio");
  await tap("Importa 1 riga");

  expect(await screen.findByText("1 partita aggiunta, 1 squadra nuova.")).toBeOnTheScreen();
});

test("cells with no header go from the inbox into a new competition, once their columns are confirmed", async () => {
  await aPhone({ user: await backend.anEditor() });
  await openTab("Redazione");
  await tap(/In arrivo/);
  const home = aUniqueWord();
  const rowOf = (day) => [day, home, aUniqueWord(), "Under 14", "M"].join("\t");
  await type("Testo da leggere", ["20/09/2026", "27/09/2026"].map(rowOf).join("\n"));
  await tap("Leggi il testo");

  await tap("Conferma le colonne");
  await tap("Importa 2 righe");

  expect(
    await screen.findByText("2 partite aggiunte, 3 squadre nuove, 1 competizione nuova."),
  ).toBeOnTheScreen();
});

test("a wrong row is named, and nothing can be imported", async () => {
  await pickCalendar([`1;31/02/2027;${CLUB};Borgo`]);

  expect(await screen.findByText(/questa data non esiste/)).toBeOnTheScreen();
  expect(await screen.findByText("Riga 2")).toBeOnTheScreen();
  expect(screen.queryByText(/^Importa \d/)).toBeNull();
});

test("a file over 5 MB is refused on the phone", async () => {
  await pickCalendar([], 6_000_000);

  expect(await screen.findByText(/supera i 5 MB/)).toBeOnTheScreen();
});
