import { act, screen, waitFor } from "@testing-library/react-native";
import { signInWithEmailAndPassword } from "firebase/auth";
import { MINUTE } from "../../functions/domain/time.js";
import { backend } from "../support/backend.js";
import { aLineup, anEvent } from "../support/league.js";
import { aPhone, movePhoneClock, openTab, tap, tapEach, type } from "../support/phone.js";
import { aGameToday, tapGoalAt, untilAllIsSent } from "../support/pitch.js";

const START = { type: "start" };
const HALF_TIME = { type: "endFirstHalf" };
const UP_TO_SECOND_HALF = [START, HALF_TIME, { type: "startSecondHalf" }];

let game;
let phone;

/** Rossi and Neri play for the home side, and Verdi is on its bench. */
async function aGameWithALineup() {
  const created = await aGameToday({ lastNames: ["Rossi", "Neri", "Verdi"] });
  const { Rossi, Neri, Verdi } = created.players;
  await created.send(aLineup("home", [Rossi, Neri], [Verdi]));
  return created;
}

async function openConsole() {
  await openTab("Redazione");
  await tap("Apri la console");
  await screen.findByText("2 titolari · 1 in panchina");
}

async function openConsoleAfter(...commands) {
  game = await aGameWithALineup();
  await game.send(...commands);
  phone = await aPhone({ user: game.editor });
  await openConsole();
}

test("an own goal scores for the opponents", async () => {
  await openConsoleAfter(START);

  await tapEach("Autogol", `Autogol ${game.home}`);
  await type("Minuto", "20");
  await tap("2 Neri");
  await untilAllIsSent();

  expect(await game.readMatch()).toMatchObject({ homeScore: 0, awayScore: 1 });
  expect(await game.readTimeline()).toContainEqual([20, "ownGoal", "Neri"]);
});

test("a substitution at half-time is timed at 46'", async () => {
  await openConsoleAfter(START, HALF_TIME);

  await tapEach("Sostituzione", `Sostituzione ${game.home}`, "1 Rossi", "3 Verdi");
  await untilAllIsSent();

  expect(await game.readTimeline()).toContainEqual([46, "substitution", "Verdi"]);
});

test("the clock that was set times the next event", async () => {
  await openConsoleAfter(START);
  await tap("Cronometro");
  await type("Minuto", "45");
  await tap("Regola il cronometro");

  await tapEach("Ammonizione", `Ammonizione ${game.away}`, "Lo indico dopo");
  await untilAllIsSent();

  expect(await game.readTimeline()).toContainEqual([45, "yellow", null]);
});

test.each([
  ["a suspension", "Sospendi la partita", "Riprendi la partita"],
  ["a final whistle that is taken back", "Fischio finale anticipato", "Annulla il fischio finale"],
])("the clock outlives %s", async (_, stopKey, goOnKey) => {
  await openConsoleAfter(START, { type: "setClock", minute: 45 });

  await tapEach("Altre azioni", stopKey, goOnKey);
  await tapEach(`Gol ${game.away}`, "Lo indico dopo");
  await untilAllIsSent();

  expect(await game.readTimeline()).toEqual([
    [0, "periodStart", null],
    [45, "goal", null],
  ]);
});

test("the final whistle asks first, and a no leaves the match live", async () => {
  await openConsoleAfter(...UP_TO_SECOND_HALF);
  const { choose } = phone.services.dialogs;
  choose.mockResolvedValue(null);

  await tap("Fischio finale");
  await untilAllIsSent();

  // The second half's clock has been running since before the app opened.
  const title = expect.stringMatching(/^È finita al minuto (4[6-9]|5\d)\?$/);
  expect(choose.mock.calls).toMatchObject([[{ title }]]);
  expect((await game.readMatch()).status).toBe("live");
});

test("a phone that cannot store a tap says so", async () => {
  await openConsoleAfter(START);
  jest.spyOn(phone.storage, "setItem").mockRejectedValue(new Error("The disk is full."));
  jest.spyOn(phone.services.logger, "error").mockImplementationOnce(() => {});

  await tap("Fine 1° tempo");

  expect(await screen.findByText(/Il telefono non riesce a salvare/)).toBeOnTheScreen();
});

test("taps whose replies were lost are sent again after a restart, and stored once", async () => {
  await openConsoleAfter(START);
  await phone.setSignal("oneWay");
  await tapGoalAt(game.home, 12);
  await tapEach("1 Rossi", `Gol ${game.home}`, "2 Neri", /^Annulla Gol/, "Fine 1° tempo");
  await waitFor(async () => expect((await game.readMatch()).status).toBe("halftime"));
  expect(await screen.findByText("6 da inviare")).toBeOnTheScreen();

  await phone.killApp();
  await phone.setSignal("good");
  await phone.openApp();
  await openConsole();
  await untilAllIsSent();

  expect(await game.readTimeline()).toEqual([
    [0, "periodStart", null],
    [12, "goal", "Rossi"],
    [45, "periodEnd", null],
  ]);
});

test("a match that was only listed can be covered with no signal", async () => {
  game = await aGameToday();
  phone = await aPhone({ user: game.editor });
  await openTab("Redazione");
  await screen.findByText("Apri la console");
  await phone.setSignal("none");

  await tapEach("Apri la console", "Calcio d'inizio", `Gol ${game.home}`);

  expect(await screen.findByText(/^La rosa arriva appena c'è segnale/)).toBeOnTheScreen();
  await tap("Lo indico dopo");
  await phone.setSignal("good");
  await untilAllIsSent();
  expect(await game.readMatch()).toMatchObject({ status: "live", homeScore: 1, awayScore: 0 });
});

describe("with no signal", () => {
  beforeEach(async () => {
    await openConsoleAfter(...UP_TO_SECOND_HALF);
    await phone.setSignal("none");
  });

  test("a goal shows in the Console at once", async () => {
    await tapEach(`Gol ${game.home}`, "Lo indico dopo");

    expect(await screen.findByText("1–0")).toBeOnTheScreen();
  });

  test("a goal outlasts a restart, and is sent when the signal returns", async () => {
    await tapGoalAt(game.home, 60);
    await tap("1 Rossi");
    await phone.restartApp();
    await openTab("Redazione");
    await tap(/2 da inviare/);
    await screen.findByText("1–0");

    await phone.setSignal("good");
    await untilAllIsSent();

    expect(await game.readTimeline()).toContainEqual([60, "goal", "Rossi"]);
  });

  test("a scorer who is in no roster can be added", async () => {
    await tapGoalAt(game.away, 60);
    await tapEach("Altro giocatore", "Nuovo giocatore");
    await type("Cognome", "Ospite");
    await tap(/ggiungi alla rosa/);

    await phone.setSignal("good");
    await untilAllIsSent();

    expect(await game.readTimeline()).toContainEqual([60, "goal", "Ospite"]);
  });

  test("a final whistle that keeps waiting says that the app must stay open", async () => {
    await tap("Fischio finale");

    movePhoneClock(MINUTE);

    expect(await screen.findByText(/Parte solo con l'app aperta/)).toBeOnTheScreen();
  });
});

describe("after a sign-out with a tap still waiting", () => {
  function signInAs({ email, password }) {
    return act(() => signInWithEmailAndPassword(phone.services.firebase.auth, email, password));
  }

  beforeEach(async () => {
    await openConsoleAfter(START);
    await phone.setSignal("none");
    await tap("Fine 1° tempo");
    await act(() => phone.services.firebase.auth.signOut());
    await phone.setSignal("good");
    await signInAs(await backend.anEditor("Bruno Collega"));
  });

  test("the next account gets neither the match nor the tap", async () => {
    await openTab("Redazione");
    await screen.findByRole("button", { name: "Crea una competizione" });

    expect(screen.queryByText("Ancora sul telefono")).toBeNull();
    expect(phone.storage.entries.has(`matchStates:${game.editor.id}`)).toBe(false);
    expect((await game.readMatch()).status).toBe("live");
  });

  test("the tap is sent in its owner's name when they sign in again", async () => {
    await signInAs(game.editor);

    await waitFor(async () => expect((await game.readMatch()).status).toBe("halftime"));
    expect((await game.readRecord()).events.at(-1).createdBy).toBe(game.editor.id);
  });
});

describe("a waiting tap that the server refuses", () => {
  beforeEach(async () => {
    await openConsoleAfter(START);
    await phone.setSignal("none");
  });

  test("is stored once it is corrected", async () => {
    const { Rossi, Neri, Verdi } = game.players;
    await tapEach("Sostituzione", `Sostituzione ${game.home}`, "1 Rossi", "3 Verdi");
    await game.send(anEvent("red", game.homeId, { minute: 1, playerId: Rossi }));
    await phone.setSignal("good");
    await screen.findByText(/Rossi non è in campo/);

    await tapEach("Correggi", "Esce", "2 Neri", "Salva");
    await untilAllIsSent();

    const substitution = { type: "substitution", playerOutId: Neri, playerId: Verdi };
    expect((await game.readRecord()).events.at(-1)).toMatchObject(substitution);
  });

  test("lets the later ones through once it is dropped", async () => {
    await tapEach("Cronometro", "Regola il cronometro", "Fine 1° tempo", "Inizio 2° tempo");
    await game.send(HALF_TIME);
    await phone.setSignal("good");
    await screen.findByText(/non puoi regolare il cronometro/);

    await tap("Scarta");
    await untilAllIsSent();

    expect(await game.readTimeline()).toEqual([
      [0, "periodStart", null],
      [45, "periodEnd", null],
      [46, "periodStart", null],
    ]);
  });
});
