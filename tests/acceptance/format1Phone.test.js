import { screen, waitFor } from "@testing-library/react-native";
import documents from "../formats/1/documents.json";
import guestPhone from "../formats/1/guestPhone.json";
import origin from "../formats/1/origin.json";
import reporterPhone from "../formats/1/reporterPhone.json";
import { backend } from "../support/backend.js";
import { randomId } from "../support/league.js";
import { openDesk, openMatchDesk } from "../support/newsroom.js";
import { aPhone, movePhoneClock, openTab, tap } from "../support/phone.js";
import { aStorage } from "../support/storage.js";

let editor;

beforeAll(async () => {
  editor = await backend.anEditor();
});

beforeEach(() => movePhoneClock(Date.parse(origin.writtenAt) - Date.now()));

function withReplaced(value, oldText, newText) {
  return JSON.parse(JSON.stringify(value).replaceAll(oldText, newText));
}

// The backend is shared, so a new editor stands in for the reporter. With no signal, all that the
// app shows comes from what the first release stored.
function anUpdatedPhone() {
  const texts = withReplaced(reporterPhone, "reporter", editor.id);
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

test("an analysis typed in format 1 opens", async () => {
  await anUpdatedPhone();

  await openDesk("Squadre", "Pieve");
  await tap("Analisi della squadra");

  expect(await screen.findByLabelText("Analisi")).toHaveDisplayValue("Gioca tutto sulle fasce.");
});

test("a calendar saved in format 1 opens with no signal", async () => {
  await aPhone({
    signal: "none",
    services: { storage: aStorage({ offlineCache: guestPhone.offlineCache }) },
  });

  await openTab("Calendario");

  expect(await screen.findByRole("button", { name: /^Aurora \d–\d Colle/ })).toBeOnTheScreen();
});

test("a guest's pass of format 1 brings their follow to the account that signs in", async () => {
  const { pass, email } = JSON.parse(guestPhone.guestPass);
  const guestId = randomId();
  const reader = await backend.aReader();
  const stored = withReplaced(documents, pass.guestId, guestId);
  for (const path of [`guestPasses/${guestId}`, `follows/${guestId}:team:monte`]) {
    await backend.db.doc(path).set(stored[path]);
  }
  const texts = withReplaced(withReplaced(guestPhone, pass.guestId, guestId), email, reader.email);

  await aPhone({ user: reader, services: { storage: aStorage(texts) } });

  const readFollow = () => backend.read(`follows/${reader.id}:team:monte`);
  await waitFor(async () => expect(await readFollow()).toMatchObject({ userId: reader.id }));
});
