import { act, screen, waitFor } from "@testing-library/react-native";
import { signInWithEmailAndPassword } from "firebase/auth";
import { timelineOf } from "../../functions/domain/match/events.js";
import { addDays } from "../../functions/domain/time.js";
import { OFFLINE_CACHE_KEY } from "../../src/lib/offlineCache.js";
import { today } from "../../src/utils/dates.js";
import { backend } from "../support/backend.js";
import { aLineup, anEvent, aResult, send } from "../support/league.js";
import { openMatchDesk, typeResult } from "../support/newsroom.js";
import { aPhone, openTab, tap, type } from "../support/phone.js";
import {
  aGameToday,
  openFromEditorTab,
  tapGoalAt,
  untilAllIsSent,
  untilStored,
} from "../support/pitch.js";

async function tapEach(...names) {
  for (const name of names) await tap(name);
}

async function storedEventsOf(game) {
  const timeline = timelineOf(await game.readRecord());
  return timeline.map((event) => [event.minute, event.type, event.playerName]);
}

function signInOn(phone, { email, password }) {
  return act(() => signInWithEmailAndPassword(phone.services.firebase.auth, email, password));
}

test("with the signal cut, restarts and lost replies, each tap is stored once", async () => {
  const game = await aGameToday({ lastNames: ["Rossi", "Neri"] });
  await game.send(aLineup("home", [game.players.Rossi], [game.players.Neri]));
  const phone = await aPhone({ user: game.editor });
  await openFromEditorTab(game, "Console diretta");
  await screen.findByText("1 titolare · 1 in panchina");

  await phone.setSignal("none");
  await tap("Calcio d'inizio");
  await tapGoalAt(game.home, 12);
  await tap("1 Rossi");
  await tapGoalAt(game.away, 30);
  await tapEach("Altro giocatore", "Nuovo giocatore");
  await type("Cognome", "Ospite");
  await tap(/ggiungi alla rosa/);
  await phone.restartApp();
  await openTab("Redazione");
  await tap(/6 da inviare/);
  expect(screen.getByText("1–1")).toBeOnTheScreen();
  await phone.setSignal("good");
  await untilAllIsSent();

  await phone.setSignal("oneWay");
  await tapEach("Fine 1° tempo", "Sostituzione", `Sostituzione ${game.home}`, "1 Rossi", "2 Neri");
  await tapEach("Inizio 2° tempo", `Gol ${game.home}`, "2 Neri", /^Annulla Gol/);
  await tapEach("Autogol", `Autogol ${game.home}`);
  await type("Minuto", "80");
  await tapEach("2 Neri", "Fischio finale");
  await waitFor(async () => expect((await game.readMatch()).status).toBe("finished"));
  expect(screen.getByText("9 da inviare")).toBeOnTheScreen();
  expect(await screen.findByText(/Parte solo con l'app aperta/)).toBeOnTheScreen();
  await phone.killApp();
  await phone.setSignal("good");
  await phone.openApp();
  await openFromEditorTab(game, "Console diretta");
  await untilAllIsSent();

  expect(await game.readMatch()).toMatchObject({ homeScore: 1, awayScore: 2 });
  expect(await storedEventsOf(game)).toEqual([
    [0, "periodStart", null],
    [12, "goal", "Rossi"],
    [30, "goal", "Ospite"],
    [45, "substitution", "Neri"],
    [45, "periodEnd", null],
    [46, "periodStart", null],
    [80, "ownGoal", "Neri"],
    [90, "final", null],
  ]);
});

test("a match that was only listed can be covered with no signal", async () => {
  const game = await aGameToday();
  const phone = await aPhone({ user: game.editor });
  await openTab("Redazione");
  await screen.findByText("Apri la console");
  await phone.setSignal("none");

  await tapEach("Apri la console", "Calcio d'inizio", `Gol ${game.home}`);

  expect(screen.getByText(/^La rosa arriva appena c'è segnale/)).toBeOnTheScreen();
  await tap("Lo indico dopo");
  await phone.setSignal("good");
  await untilAllIsSent();
  expect(await game.readMatch()).toMatchObject({ status: "live", homeScore: 1, awayScore: 0 });
});

test("an account's matches and waiting taps never pass to the next account", async () => {
  const [game, colleague] = await Promise.all([aGameToday(), backend.anEditor("Bruno Collega")]);
  const phone = await aPhone({ user: game.editor });
  await openFromEditorTab(game, "Console diretta");
  await untilAllIsSent();
  await phone.setSignal("none");
  await tap("Calcio d'inizio");
  await act(() => phone.services.firebase.auth.signOut());
  await phone.setSignal("good");

  await signInOn(phone, colleague);
  await openTab("Redazione");
  await screen.findByRole("button", { name: "Crea una competizione" });

  expect(screen.queryByText("Ancora sul telefono")).toBeNull();
  expect(phone.storage.entries.has(`matchStates:${game.editor.id}`)).toBe(false);
  expect(await game.readRecord()).toBeUndefined();
  await signInOn(phone, game.editor);
  await waitFor(async () => expect((await game.readMatch()).status).toBe("live"));
  expect((await game.readRecord()).events).toMatchObject([{ createdBy: game.editor.id }]);
});

test("a phone that cannot store a tap says so", async () => {
  const game = await aGameToday();
  const { storage } = await aPhone({ user: game.editor });
  await openFromEditorTab(game, "Console diretta");
  jest.spyOn(storage, "setItem").mockRejectedValue(new Error("The disk is full."));

  await tap("Calcio d'inizio");

  expect(await screen.findByText(/Il telefono non riesce a salvare/)).toBeOnTheScreen();
});

test("refused events stay with their reason until they are repaired or dropped", async () => {
  const game = await aGameToday({ lastNames: ["Rossi", "Neri", "Verdi"] });
  const { Rossi, Neri, Verdi } = game.players;
  await game.send(aLineup("home", [Rossi, Neri], [Verdi]), { type: "start" });
  const phone = await aPhone({ user: game.editor });
  await openFromEditorTab(game, "Console diretta");
  await untilAllIsSent();
  await phone.setSignal("none");
  await tapEach("Sostituzione", `Sostituzione ${game.home}`, "1 Rossi", "3 Verdi");
  await tapEach("Fine 1° tempo", "Inizio 2° tempo");
  const sendingOff = anEvent("red", game.homeId, { minute: 1, playerId: Rossi });
  await game.send(sendingOff, { type: "endFirstHalf" });

  await phone.setSignal("good");

  expect(await screen.findByText(/Rossi non è in campo/)).toBeOnTheScreen();
  await tapEach("Correggi", "Esce", "2 Neri", "Salva");
  expect(await screen.findByText(/non puoi chiudere il primo tempo/)).toBeOnTheScreen();
  await tap("Scarta");
  await untilAllIsSent();
  expect((await game.readRecord()).events.slice(3)).toMatchObject([
    { type: "substitution", playerOutId: Neri, playerId: Verdi },
    { type: "periodStart", period: 2 },
  ]);
});

test("the clock that was set outlives a suspension and a final whistle taken back", async () => {
  const game = await aGameToday();
  await aPhone({ user: game.editor });
  await openFromEditorTab(game, "Console diretta");
  await tapEach("Calcio d'inizio", "Cronometro");
  await type("Minuto", "45");
  await tap("Regola il cronometro");

  await tapEach("Altre azioni", "Sospendi la partita", "Riprendi la partita");
  await tapEach("Altre azioni", "Fischio finale anticipato", "Annulla il fischio finale");
  await tapEach("Ammonizione", `Ammonizione ${game.away}`, "Lo indico dopo");
  await untilAllIsSent();

  expect(await storedEventsOf(game)).toEqual([
    [0, "periodStart", null],
    [45, "yellow", null],
  ]);
});

test("the final whistle asks first, and a no leaves the match live", async () => {
  const game = await aGameToday();
  await game.send({ type: "start" }, { type: "endFirstHalf" }, { type: "startSecondHalf" });
  const { services } = await aPhone({ user: game.editor });
  await openFromEditorTab(game, "Console diretta");
  services.dialogs.confirm.mockResolvedValue(false);

  await tap("Fischio finale");
  await untilAllIsSent();

  expect(services.dialogs.confirm.mock.calls).toMatchObject([[{ title: "Fischio finale?" }]]);
  expect((await game.readMatch()).status).toBe("live");
});

test("with no signal a line-up starts from the last one, and a misspelt player is found", async () => {
  const game = await aGameToday({ lastNames: ["Neri", "Rossi"] });
  const { Neri, Rossi } = game.players;
  const lastMatchId = await game.league.aMatch(game.away, game.home, { day: addDays(today(), -7) });
  await send(game.editor, lastMatchId, aLineup("away", [Neri]));
  const phone = await aPhone({ user: game.editor });
  await openMatchDesk(game.home);
  await untilStored(phone, `matchStates:${game.editor.id}`, Neri);
  await untilStored(phone, OFFLINE_CACHE_KEY, Rossi);
  await phone.setSignal("none");

  await tap("Distinte");
  await tapEach("Parti dall'ultima distinta", "Altro giocatore", "Nuovo giocatore");
  await type("Cognome", "Rosi");
  await tap(/^Rossi/);
  await tap("Rossi in panchina", "checkbox");
  await type("Maglia di Rossi", "1");
  await type("Allenatore", "Mister Blu");
  await type("Arbitro", "Gialli di Lodi");
  await tap("Salva le distinte");
  await screen.findByText(/Due giocatori hanno lo stesso numero di maglia/);
  await type("Maglia di Rossi", "14");
  await tap("Salva le distinte");
  await phone.setSignal("good");

  await waitFor(async () => expect(await game.readRecord()).toBeDefined());
  const players = [
    { playerId: Neri, shirtNumber: 1, starter: true },
    { playerId: Rossi, shirtNumber: 14, starter: false },
  ];
  expect(await game.readRecord()).toMatchObject({
    lineups: { home: { coach: "Mister Blu", players }, away: null },
    referee: "Gialli di Lodi",
  });
});

test("a match that was never live gets its result, and then its scorer", async () => {
  const game = await aGameToday({ lastNames: ["Rossi"], liveCovered: false });
  await aPhone({ user: game.editor });

  await openFromEditorTab(game, "Console diretta");
  await tap("Inserisci risultato ed eventi");
  await typeResult(game.home, 1, game.away, 1);
  await tapEach("Salva il risultato", new RegExp(`^Gol, ${game.home}`));
  await type("Minuto", "30");
  await tapEach("Giocatore", "Rossi", "Salva");
  await tapEach(new RegExp(`^Gol, ${game.away}`), "Togli l'evento", "Chiudi le correzioni");
  await untilAllIsSent();

  expect(await storedEventsOf(game)).toEqual([[30, "goal", "Rossi"]]);
  expect(await game.readMatch()).toMatchObject({
    status: "finished",
    homeScore: 1,
    awayScore: 0,
    reopened: false,
  });
});

describe("a refused form keeps what was typed", () => {
  async function aReopenedGame() {
    const game = await aGameToday({ lastNames: ["Rossi", "Neri", "Verdi"] });
    const { Rossi, Neri, Verdi } = game.players;
    const change = anEvent("substitution", game.homeId, {
      minute: 60,
      playerOutId: Rossi,
      playerId: Neri,
    });
    await game.send(
      aLineup("home", [Rossi], [Neri, Verdi]),
      aResult(0, 0),
      { type: "reopen" },
      change,
    );
    await aPhone({ user: game.editor });
    return game;
  }

  test("121 minutes", async () => {
    const game = await aReopenedGame();
    await openFromEditorTab(game, "Minuti giocati");
    await type("Minuti di Neri", "35");
    await type("Minuti di Rossi", "121");

    await tap("Salva i minuti");

    expect(
      await screen.findByText("Minuti giocati: serve un numero intero da 0 a 120."),
    ).toBeOnTheScreen();
    await type("Minuti di Rossi", "");
    await tap("Salva i minuti");
    await waitFor(async () => {
      expect((await game.readRecord()).minutesOverrides).toEqual({ [game.players.Neri]: 35 });
    });
  });

  test("taking off a player who is not on the pitch", async () => {
    const game = await aReopenedGame();
    await openFromEditorTab(game, "Eventi e correzioni");
    await tap("Aggiungi un evento");
    await tap("Sostituzione", "radio");
    await tap(game.home, "radio");
    await tapEach("Esce", "1 Rossi", "Entra", "3 Verdi");
    await type("Minuto", "70");

    await tap("Salva");

    expect(await screen.findByText("Sostituzione al 70': Rossi non è in campo.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Minuto")).toHaveDisplayValue("70");
    expect(screen.getByLabelText("Entra")).toHaveAccessibilityValue({ text: "Verdi" });
  });
});
