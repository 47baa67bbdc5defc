import { screen } from "@testing-library/react-native";
import { isGoal, timelineOf } from "../../functions/domain/match/events.js";
import { backend } from "../support/backend.js";
import { aLineup, anEvent, aResult } from "../support/league.js";
import { openMatchDesk } from "../support/newsroom.js";
import { aPhone, openTab, tap, tapEach, type } from "../support/phone.js";
import { aGameToday, openFromEditorTab, tapGoalAt, untilAllIsSent } from "../support/pitch.js";

function assign({ editor, matchId }, ownerId) {
  return editor.call("newsroom.assignMatch", { matchId, assignees: { ownerId } });
}

async function storedGoalsOf(game) {
  const goals = timelineOf(await game.readRecord()).filter(isGoal);
  return goals.map(({ minute, playerName }) => `${minute} ${playerName}`);
}

/** A reporter taps a 2–1 with no signal. Then the desk takes the match back and saves 2–1. */
async function aMatchTakenBack() {
  const game = await aGameToday({ lastNames: ["Rossi", "Neri"] });
  const reporter = await backend.anEditor("Dario Cronista");
  await game.send(aLineup("home", [game.players.Rossi, game.players.Neri]));
  await assign(game, reporter.id);
  const phone = await aPhone({ user: reporter });
  await openFromEditorTab(game, "Console diretta");
  await screen.findByText("2 titolari · 0 in panchina");

  await phone.setSignal("none");
  await tap("Calcio d'inizio");
  await tapGoalAt(game.home, 12);
  await tap("1 Rossi");
  await tapGoalAt(game.away, 20);
  await tap("Lo indico dopo");
  await tapGoalAt(game.home, 30);
  await tap("2 Neri");
  await screen.findByText("7 da inviare");
  await assign(game, null);
  await game.send(aResult(2, 1));
  return { game, reporter, phone };
}

test("late taps reach the desk as one proposal, and one tap makes them the 2–1's goals", async () => {
  const { game, phone } = await aMatchTakenBack();
  await phone.setSignal("good");
  await screen.findByText("In attesa");
  await phone.killApp();

  await aPhone({ user: game.editor });
  await openTab("Redazione");
  await tap(/1 proposta in attesa/);
  await tap(/1 in attesa/);
  await tap("Accetta");

  await screen.findByText("Proposta accettata.");
  expect(await game.readMatch()).toMatchObject({ homeScore: 2, awayScore: 1 });
  expect(await storedGoalsOf(game)).toEqual(["12 Rossi", "20 null", "30 Neri"]);
});

test("taps for a match that came back finished are a proposal too, and its answer is shown", async () => {
  const { game, reporter, phone } = await aMatchTakenBack();
  await game.send({ type: "reopen" });
  await assign(game, reporter.id);

  await phone.setSignal("good");

  await screen.findByText("Il risultato resta 2–1.");
  const sent = await backend.db.collection("proposals").where("matchId", "==", game.matchId).get();
  await assign(game, null);
  await game.editor.call("proposals.decline", { id: sent.docs[0].id });
  expect(await screen.findByText("Rifiutata")).toBeOnTheScreen();
});

test("when late taps have another score, the desk is shown both and chooses", async () => {
  const [game, reporter] = await Promise.all([aGameToday(), backend.anEditor()]);
  await game.send(aResult(1, 0));
  const commands = [10, 30].map((minute) => ({
    ...anEvent("goal", game.homeId, { minute }),
    at: Date.now(),
  }));
  await reporter.call("proposals.send", { matchId: game.matchId, kind: "taps", commands });
  await aPhone({ user: game.editor });
  await openMatchDesk(game.home);

  await screen.findByText(/^Il risultato salvato è 1–0, la proposta dice 2–0/);
  await tap("È finita 2–0");

  await screen.findByText("Accettata");
  expect(await storedGoalsOf(game)).toEqual(["10 null", "30 null"]);
});

test("a goal beyond a saved result is asked about, and a no leaves the result", async () => {
  const game = await aGameToday();
  await game.send(aResult(0, 1), { type: "reopen" });
  const { services } = await aPhone({ user: game.editor });
  services.dialogs.confirm.mockResolvedValue(false);
  await openFromEditorTab(game, "Eventi e correzioni");
  await tap("Aggiungi un evento");
  await tap(game.home, "radio");
  await type("Minuto", "30");

  await tap("Salva");

  await screen.findByText("Il risultato salvato è 0–1: così diventerebbe 1–1.");
  expect(services.dialogs.confirm.mock.calls).toMatchObject([
    [{ confirmLabel: "Sì, è finita 1–1" }],
  ]);
  expect(await game.readMatch()).toMatchObject({ homeScore: 0, awayScore: 1 });
});

describe("a tap that is still on the phone", () => {
  async function aWaitingKickoff() {
    const game = await aGameToday();
    const phone = await aPhone({ user: game.editor });
    await openFromEditorTab(game, "Console diretta");
    await untilAllIsSent();
    await phone.setSignal("none");
    await tapEach("Calcio d'inizio", "Indietro");
    return phone;
  }

  test("shows on the match's other screens", async () => {
    await aWaitingKickoff();

    await tap("Vedi come i lettori");

    expect(await screen.findByText("1 da inviare")).toBeOnTheScreen();
  });

  test("is named before signing out", async () => {
    const { confirm } = (await aWaitingKickoff()).services.dialogs;
    confirm.mockResolvedValue(false);
    await tap("Indietro");
    await openTab("Profilo");

    await tap("Esci");

    expect(confirm.mock.lastCall[0].message).toMatch(/^Hai 1 operazione da inviare/);
  });
});

test("a cleared match is restored from its history", async () => {
  const game = await aGameToday();
  await game.send(aResult(2, 1));
  await aPhone({ user: game.editor });
  await openMatchDesk(game.home);
  await tap("Azzera la partita");
  await screen.findByText("La partita è di nuovo da giocare.");

  await tapEach("Cronologia", "Torna a prima di «Partita azzerata»");

  await screen.findByText("Partita ripristinata.");
  expect(await game.readMatch()).toMatchObject({ status: "finished", homeScore: 2, awayScore: 1 });
});
