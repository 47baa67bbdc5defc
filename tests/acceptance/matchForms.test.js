import { screen, waitFor } from "@testing-library/react-native";
import { addDays } from "../../functions/domain/time.js";
import { today } from "../../src/utils/dates.js";
import { aLineup, anEvent, aPlayer, aResult, send } from "../support/league.js";
import { openMatchDesk, typeResult } from "../support/newsroom.js";
import { aPhone, tap, tapEach, type } from "../support/phone.js";
import { aGameToday, openFromEditorTab, untilAllIsSent, untilStored } from "../support/pitch.js";
import { savedCacheOf } from "../support/storage.js";

const REOPEN = { type: "reopen" };

let game;

async function openForm(name) {
  await aPhone({ user: game.editor });
  await openFromEditorTab(game, name);
}

async function expectRecord(fields) {
  await waitFor(async () => expect(await game.readRecord()).toMatchObject(fields));
}

describe("with no signal, a line-up that starts from the last one", () => {
  let phone;

  async function saveAndSend() {
    await tap("Salva le distinte");
    await phone.setSignal("good");
  }

  beforeEach(async () => {
    game = await aGameToday({ lastNames: ["Neri", "Rossi"] });
    const { Neri, Rossi } = game.players;
    const lastWeek = { day: addDays(today(), -7) };
    const lastMatchId = await game.league.aMatch(game.away, game.home, lastWeek);
    await send(game.editor, lastMatchId, aLineup("away", [Neri]));
    phone = await aPhone({ user: game.editor });
    await openMatchDesk(game.home);
    await untilStored(phone, `matchStates:${game.editor.id}`, Neri);
    await waitFor(() => expect(savedCacheOf(phone.storage)).toContain(Rossi));
    await phone.setSignal("none");
    await tapEach("Distinte", "Parti dall'ultima distinta");
  });

  test("is saved with its coach and the referee", async () => {
    await type("Allenatore", "Mister Blu");
    await type("Arbitro", "Gialli di Lodi");

    await saveAndSend();

    const players = [{ playerId: game.players.Neri, shirtNumber: 1, starter: true }];
    await expectRecord({
      lineups: { home: { coach: "Mister Blu", players }, away: null },
      referee: "Gialli di Lodi",
    });
  });

  test("takes the roster's player for a misspelt new one", async () => {
    await tapEach("Altro giocatore", "Nuovo giocatore");
    await type("Cognome", "Rosi");
    await tap(/^Rossi/);
    await tap("Rossi in panchina", "checkbox");
    await type("Maglia di Rossi", "14");

    await saveAndSend();

    const { Neri, Rossi } = game.players;
    const players = [{ playerId: Neri }, { playerId: Rossi, shirtNumber: 14, starter: false }];
    await expectRecord({ lineups: { home: { players } } });
  });

  test("refuses two players with one shirt number", async () => {
    await tap("Rossi in panchina", "checkbox");
    await type("Maglia di Rossi", "1");

    await tap("Salva le distinte");

    expect(await screen.findByText(/hanno lo stesso numero di maglia/)).toBeOnTheScreen();
  });
});

test("a line-up tells namesakes apart by their birth years", async () => {
  game = await aGameToday();
  await aPlayer(game.editor, game.homeId, { birthYear: 2001 });
  const playerId = await aPlayer(game.editor, game.homeId, { birthYear: 2004 });
  await openForm(/Distinte/);

  await tap("Mario Rossi (2004) titolare", "checkbox");
  await tap("Salva le distinte");

  await expectRecord({
    lineups: { home: { players: [{ playerId }] } },
    people: { [playerId]: { name: "Mario Rossi" } },
  });
});

describe("a match that was never live", () => {
  beforeEach(async () => {
    game = await aGameToday({ lastNames: ["Rossi"], liveCovered: false });
  });

  test("gets its result, and is then opened for its events", async () => {
    await openForm("Console diretta");
    await tapEach("Inserisci risultato ed eventi", "Inserisci il risultato");

    await typeResult(game.home, 2, game.away, 1);
    await tapEach("Salva", "Riapri per correggere");

    const result = { status: "finished", homeScore: 2, awayScore: 1, reopened: true };
    await waitFor(async () => expect(await game.readMatch()).toMatchObject(result));
  });

  test("gets the minute and the scorer of a goal", async () => {
    await game.send(aResult(1, 0), REOPEN);
    await openForm("Eventi e correzioni");

    await tap(new RegExp(`^Gol, ${game.home}`));
    await type("Minuto", "30");
    await tapEach("Giocatore", "Rossi", "Salva");
    await untilAllIsSent();

    expect(await game.readTimeline()).toEqual([[30, "goal", "Rossi"]]);
  });

  test("is closed again without a goal that was taken away", async () => {
    await game.send(aResult(1, 1), REOPEN);
    await openForm("Eventi e correzioni");

    await tapEach(new RegExp(`^Gol, ${game.away}`), "Togli l'evento", "Chiudi le correzioni");
    await untilAllIsSent();

    expect(await game.readMatch()).toMatchObject({ homeScore: 1, awayScore: 0, reopened: false });
  });
});

describe("after a match in which Neri came on for Rossi", () => {
  beforeEach(async () => {
    game = await aGameToday({ lastNames: ["Rossi", "Neri", "Verdi"] });
    const { Rossi, Neri, Verdi } = game.players;
    const lineup = aLineup("home", [Rossi], [Neri, Verdi]);
    const change = { minute: 60, playerOutId: Rossi, playerId: Neri };
    await game.send(lineup, aResult(0, 0), REOPEN, anEvent("substitution", game.homeId, change));
  });

  test("121 minutes are refused, and the form keeps what was typed", async () => {
    await openForm("Minuti giocati");
    await type("Minuti di Neri", "35");
    await type("Minuti di Rossi", "121");

    await tap("Salva i minuti");

    await screen.findByText("Minuti giocati: serve un numero intero da 0 a 120.");
    expect(screen.getByLabelText("Minuti di Neri")).toHaveDisplayValue("35");
  });

  test("only the minutes that are filled in are overridden", async () => {
    await openForm("Minuti giocati");
    await type("Minuti di Neri", "35");
    await type("Minuti di Rossi", "55");
    await type("Minuti di Rossi", "");

    await tap("Salva i minuti");

    await waitFor(async () => {
      expect((await game.readRecord()).minutesOverrides).toEqual({ [game.players.Neri]: 35 });
    });
  });

  test("taking Rossi off again is refused, and the form keeps what was typed", async () => {
    await openForm("Eventi e correzioni");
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
