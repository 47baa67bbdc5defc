import { screen, waitFor } from "@testing-library/react-native";
import { backend } from "../support/backend.js";
import { aLeague, aResult, send } from "../support/league.js";
import { openDesk, openMatchDesk } from "../support/newsroom.js";
import { aPhone, tap, type } from "../support/phone.js";
import { A_REPORT, aForm } from "../support/press.js";

const SAVED_DRAFT = "Bozza salvata: la vedi solo tu";

let editor, matchId;

beforeEach(async () => {
  editor = await backend.anEditor();
  const league = await aLeague(editor, { teamNames: ["Aurora", "Borgo"] });
  matchId = await league.aMatch();
  await send(editor, matchId, aResult(1, 0));
});

async function openReportForm() {
  await openMatchDesk("Aurora", "Giocate");
  await tap("Cronaca");
}

async function aPhoneWithTypedReport() {
  const phone = await aPhone({ user: editor });
  await openReportForm();
  await type("Titolo", "Basta un gol");
  await type("Testo", "Dal telefono.");
  return phone;
}

const readDraft = () => editor.call("reports.getReportDraft", { id: matchId });

test("the preview shows what was typed as an article", async () => {
  await aPhoneWithTypedReport();

  await tap("Anteprima", "tab");

  expect(await screen.findByRole("heading", { name: "Basta un gol" })).toBeOnTheScreen();
});

test("a published report is read on its match", async () => {
  await aPhoneWithTypedReport();
  await type("Analisi", "Ha vinto il pressing.");

  await tap("Pubblica");
  await tap("Vedi come i lettori");
  await tap("Cronaca", "tab");

  expect(await screen.findByText("Dal telefono.")).toBeOnTheScreen();
  expect(await screen.findByText("Ha vinto il pressing.")).toBeOnTheScreen();
});

test("typed text comes back after the app is killed", async () => {
  const phone = await aPhoneWithTypedReport();

  await phone.restartApp();
  await openReportForm();

  expect(await screen.findByLabelText("Testo")).toHaveDisplayValue("Dal telefono.");
});

test("a second account on the phone sees none of the typed text", async () => {
  const colleague = await backend.anEditor();
  const phone = await aPhoneWithTypedReport();
  await editor.call("newsroom.assignMatch", {
    matchId,
    assignees: { reportOwnerId: colleague.id },
  });

  await phone.restartApp({ user: colleague });
  await openReportForm();

  expect(await screen.findByLabelText("Testo")).toHaveDisplayValue("");
});

test("a report started with no signal is saved when it returns", async () => {
  const phone = await aPhone({ user: editor });
  await openMatchDesk("Aurora", "Giocate");
  await screen.findByText("Cronaca");
  await phone.setSignal("none");
  await tap("Cronaca");
  await type("Titolo", "Basta un gol");
  await type("Testo", "Senza campo.");

  await phone.setSignal("good");
  await tap("Salva bozza");

  await screen.findByText(SAVED_DRAFT);
  expect((await readDraft()).fields.body).toBe("Senza campo.");
});

test("a save whose reply was lost is made again with no conflict", async () => {
  const phone = await aPhoneWithTypedReport();
  await phone.setSignal("oneWay");
  await tap("Salva bozza");
  await screen.findByText("Il server non risponde. Controlla la connessione e riprova.");

  await phone.setSignal("good");
  await type("Testo", "Dal telefono, ancora.");
  await tap("Salva bozza");

  await screen.findByText(SAVED_DRAFT);
  expect(await readDraft()).toMatchObject({
    version: 2,
    fields: { body: "Dal telefono, ancora." },
  });
});

test("a phone that cannot store the text says so", async () => {
  const phone = await aPhoneWithTypedReport();
  phone.storage.setItem = () => Promise.reject(new Error("The disk is full."));

  await type("Testo", "Ancora una riga.");

  expect(
    await screen.findByText("Il telefono non riesce a tenere le modifiche: salvale"),
  ).toBeOnTheScreen();
});

describe("saving over a newer version says so, and the writer", () => {
  beforeEach(async () => {
    await aPhoneWithTypedReport();
    await editor.call("reports.saveReport", aForm(matchId, { ...A_REPORT, body: "Dal tablet." }));
    await tap("Salva bozza");
    await screen.findByText("Nel frattempo è stata salvata una versione più recente.");
  });

  test("can keep their own", async () => {
    await tap("Tieni la mia");
    await tap("Salva bozza");

    await screen.findByText(SAVED_DRAFT);
    expect((await readDraft()).fields.body).toBe("Dal telefono.");
  });

  test("can take the newer one", async () => {
    await tap("Scarta la mia");

    await waitFor(() => expect(screen.getByLabelText("Testo")).toHaveDisplayValue("Dal tablet."));
    expect(await screen.findByText(SAVED_DRAFT)).toBeOnTheScreen();
  });
});

test("a withdrawn report is gone for readers and stays in its form", async () => {
  await editor.call("reports.publishReport", aForm(matchId, A_REPORT));
  await aPhone({ user: editor });
  await openReportForm();

  await tap("Ritira dalla pubblicazione");

  await screen.findByText(SAVED_DRAFT);
  expect(screen.getByLabelText("Testo")).toHaveDisplayValue(A_REPORT.body);
  await expect(editor.call("reports.getReport", { matchId })).rejects.toMatchObject({
    code: "not-found",
  });
});

test("a team's analysis is published and then read on its page", async () => {
  await aPhone({ user: editor });
  await openDesk("Squadre", "Aurora");
  await tap("Analisi della squadra");

  await type("Analisi", "Difende a tre.");
  await tap("Pubblica");
  await tap("Vedi come i lettori");

  expect(await screen.findByText("Difende a tre.")).toBeOnTheScreen();
});
