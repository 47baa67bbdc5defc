import { screen, waitFor } from "@testing-library/react-native";
import { backend } from "../support/backend.js";
import { asCorrespondent } from "../support/correspondents.js";
import { openDesk, typeResult } from "../support/newsroom.js";
import { aPhone, openTab, tap, tapEach, type, untilGone } from "../support/phone.js";
import { aGameToday, openFromEditorTab } from "../support/pitch.js";
import { aStagedCompetition } from "../support/stages.js";

const ELEVEN = "Alti Bassi Conti Dini Elmi Fabbri Galli Leoni Mori Neri Orsi".split(" ");

async function aPhoneWithTicked(lastNames) {
  const game = await aGameToday({ lastNames });
  const phone = await aPhone({ user: game.editor });
  await openFromEditorTab(game, /Distinte/);
  for (const name of lastNames) await tap(`${name} titolare`, "checkbox");
  return { game, phone };
}

async function openNewEvent(game) {
  await openFromEditorTab(game, "Eventi e correzioni");
  await tap("Aggiungi un evento");
}

const unsavedKeysOn = ({ storage }) =>
  [...storage.entries.keys()].filter((key) => key.startsWith("unsaved:"));

test("eleven ticked starters outlast a restart, and are then saved", async () => {
  const { game, phone } = await aPhoneWithTicked(ELEVEN);

  await phone.restartApp();
  await openFromEditorTab(game, /Distinte/);
  await screen.findByText(/modifiche che non avevi ancora salvato/);
  await tap("Salva le distinte");

  await waitFor(async () =>
    expect((await game.readRecord()).lineups.home.players).toHaveLength(11),
  );
  expect(unsavedKeysOn(phone)).toEqual([]);
});

test("ticks that were left on purpose are not kept", async () => {
  const { phone } = await aPhoneWithTicked(["Rossi"]);

  await tap("Annulla");

  expect(unsavedKeysOn(phone)).toEqual([]);
});

test("an event being entered outlasts a restart, with its player", async () => {
  const game = await aGameToday({ lastNames: ["Rossi"] });
  await game.send({ type: "start" });
  const phone = await aPhone({ user: game.editor });
  await openNewEvent(game);
  await tap(game.home, "radio");
  await type("Minuto", "12");
  await tap("Giocatore");
  await tap("Rossi");

  await phone.restartApp();
  await openNewEvent(game);
  await screen.findByText("Rossi");
  await tap("Salva");

  await waitFor(async () =>
    expect(await game.readTimeline()).toContainEqual([12, "goal", "Rossi"]),
  );
});

test("a cup's draw outlasts a restart, and is then saved", async () => {
  const editor = await backend.anEditor();
  const fields = { name: "Coppa", formula: "cup", teamNames: ["Aurora", "Borgo"] };
  const cup = await aStagedCompetition(backend, editor, fields);
  const phone = await aPhone({ user: editor });
  await openDesk("Competizioni", "Coppa");
  await tapEach("Aggiungi un tabellone", "Inserisci il sorteggio", "Borgo", "Aurora");

  await phone.restartApp();
  await openDesk("Competizioni", "Coppa");
  await tap("Aggiungi un tabellone");
  await screen.findByText(/modifiche che non avevi ancora salvato/);
  await tap("Salva");
  await untilGone("Salva");

  const { stages } = await backend.read(`stagePlans/${cup.id}`);
  const sides = [{ teamId: cup.teams.Borgo }, { teamId: cup.teams.Aurora }];
  expect(stages).toMatchObject([{ rounds: [{ ties: [{ sides }] }] }]);
  expect(unsavedKeysOn(phone)).toEqual([]);
});

test("a club's typed result outlasts a restart, and is then sent", async () => {
  const game = await aGameToday();
  const official = await asCorrespondent(await backend.aReader(), game.editor, game.homeId);
  const phone = await aPhone({ user: official });
  await openTab("Società");
  await tap("Invia il risultato");
  await typeResult(game.home, 2, game.away, 1);

  await phone.restartApp();
  await openTab("Società");
  await tap("Invia il risultato");
  await screen.findByText(/non avevi ancora inviato/);
  await tap("Invia alla redazione");

  await screen.findByText("Il tuo 2–1 è arrivato in redazione.");
  expect(unsavedKeysOn(phone)).toEqual([]);
});
