import { screen, waitFor } from "@testing-library/react-native";
import { rosterSource } from "../../src/football/players/queries.js";
import { aUniqueWord, backend } from "../support/backend.js";
import { aSendingOff } from "../support/discipline.js";
import { aPhone, openTab, tap, type } from "../support/phone.js";
import { savedCacheOf } from "../support/storage.js";

const UNCONFIRMED = "Squalificato: 1 giornata, da confermare";

let editor, club, scene;

beforeEach(async () => {
  editor = await backend.anEditor();
  club = aUniqueWord();
  scene = await aSendingOff(editor, [club, aUniqueWord()]);
});

test("a subscriber finds a ban on the competition, and on its player", async () => {
  await aPhone({
    user: await backend.aSubscriber(),
    link: `tribunetta://competizione/${scene.competitionId}`,
  });

  await tap(/Squalificati e diffidati/);
  await screen.findByText("Cartellini noti in 1 partita su 1.");
  await tap(`Mario Rossi, ${UNCONFIRMED}`);

  expect(await screen.findByLabelText(`Eccellenza Girone A, ${UNCONFIRMED}`)).toBeOnTheScreen();
});

test("a subscriber finds a ban with the team's squad", async () => {
  await aPhone({ user: await backend.aSubscriber(), link: `tribunetta://squadra/${scene.teamId}` });

  await tap("Rosa", "tab");

  expect(await screen.findByLabelText(`Mario Rossi, ${UNCONFIRMED}`)).toBeOnTheScreen();
});

test("the desk accepts the judge's three matches, shortens them, and lifts them", async () => {
  await aPhone({ user: editor });
  await openTab("Redazione");
  await tap(/In arrivo/);
  await type("Testo da leggere", scene.aNotice("SQUALIFICA PER TRE GARE", `ROSSI MARIO (${club})`));
  await tap("Leggi il testo");
  await tap("Accetta 1 novità sicura");
  await tap("Fatto");
  await tap("Indietro");

  await tap("Competizioni", "tab");
  await tap(/Eccellenza Girone A/);
  await tap("Gestione", "tab");
  await tap("Squalificati e diffidati");
  await tap("Mario Rossi, Squalificato: 3 giornate");
  await type("Giornate", "2");
  await tap("Salva");
  await tap("Mario Rossi, Squalificato: 2 giornate");
  await tap("Revoca", "radio");
  await tap("Salva");

  expect(await screen.findByText("Non risultano squalificati né diffidati")).toBeOnTheScreen();
});

async function openLineups() {
  await openTab("Redazione");
  await tap("Apri la console");
  await tap(new RegExp(club));
}

test("Distinte warns of a banned player after a restart with no signal, and still saves", async () => {
  const rosterKey = JSON.stringify(rosterSource(scene.teamId).key);
  const phone = await aPhone({ user: editor });
  await openLineups();
  await screen.findByText("Squalifica da confermare");
  await waitFor(() => expect(savedCacheOf(phone.storage)).toContain(rosterKey));
  await phone.setSignal("none");
  await phone.restartApp();

  await openLineups();
  await tap("Mario Rossi titolare", "checkbox");
  await screen.findByText("Risulta squalificato: Mario Rossi");
  await tap("Salva le distinte");

  expect(await screen.findByText(/^1 titolare/)).toBeOnTheScreen();
});
