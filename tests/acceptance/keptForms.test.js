import { screen, waitFor } from "@testing-library/react-native";
import { aPhone, tap, type } from "../support/phone.js";
import { aGameToday, openFromEditorTab } from "../support/pitch.js";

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
