import { screen } from "@testing-library/react-native";
import origin from "../formats/1/origin.json";
import reporterPhone from "../formats/1/reporterPhone.json";
import { backend } from "../support/backend.js";
import { openMatchDesk } from "../support/newsroom.js";
import { aPhone, openTab, tap } from "../support/phone.js";
import { aStorage } from "../support/storage.js";

let editor, clock;

beforeAll(async () => {
  editor = await backend.anEditor();
  const realNow = Date.now;
  const timeSinceWritten = realNow() - Date.parse(origin.writtenAt);
  clock = jest.spyOn(Date, "now").mockImplementation(() => realNow() - timeSinceWritten);
});

afterAll(() => clock.mockRestore());

// The backend is shared, so a new editor stands in for the reporter. With no signal, all that the
// app shows comes from what the first release stored.
function anUpdatedPhone() {
  const texts = JSON.parse(JSON.stringify(reporterPhone).replaceAll("reporter", editor.id));
  return aPhone({ user: editor, signal: "none", services: { storage: aStorage(texts) } });
}

test("a match kept in format 1 opens with its waiting taps on top", async () => {
  await anUpdatedPhone();

  await openTab("Redazione");
  await tap(/6 da inviare/);

  expect(await screen.findByText("2–1")).toBeOnTheScreen();
});

test("ratings given in format 1 open", async () => {
  await anUpdatedPhone();

  await openMatchDesk("Pieve", "Giocate");
  await tap("Pagelle");

  expect(await screen.findByLabelText("Bruno Marini, voto 7,5")).toBeOnTheScreen();
});

test("a report typed in format 1 opens", async () => {
  await anUpdatedPhone();

  await openMatchDesk("Pieve", "Giocate");
  await tap("Cronaca");

  expect(await screen.findByLabelText("Testo")).toHaveDisplayValue(
    "Primo tempo senza emozioni. Nella ripresa segna Bruno Marini.",
  );
});

test("a column begun in format 1 opens", async () => {
  await anUpdatedPhone();

  await openTab("Rubriche");
  await tap("Le mie rubriche");
  await tap("I migliori della terza");

  expect(await screen.findByLabelText("Testo")).toHaveDisplayValue("Ne mancano ancora cinque.");
});
