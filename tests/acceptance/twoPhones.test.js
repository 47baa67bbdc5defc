import { screen, waitFor } from "@testing-library/react-native";
import { aLineup, anEvent } from "../support/league.js";
import { aPhone, tap, tapEach, type } from "../support/phone.js";
import { aGameToday, openFromEditorTab, untilAllIsSent } from "../support/pitch.js";

// A test draws one app at a time, so `game.send` stands for the reporter's other phone.
async function aLiveConsole() {
  const game = await aGameToday({ lastNames: ["Rossi", "Neri", "Verdi"] });
  await game.send(aLineup("home", [game.players.Rossi]), { type: "start" });
  const phone = await aPhone({ user: game.editor });
  await openFromEditorTab(game, "Console diretta");
  await screen.findByText("1 titolare · 0 in panchina");
  return { game, phone };
}

test("the Console shows the other phone's goal, and then its line-up", async () => {
  const { game } = await aLiveConsole();

  await game.send(anEvent("goal", game.homeId));
  expect(await screen.findByText("1–0")).toBeOnTheScreen();

  await game.send(aLineup("home", [game.players.Rossi], [game.players.Neri]));
  expect(await screen.findByText("1 titolare · 1 in panchina")).toBeOnTheScreen();
});

test("a goal that both phones entered counts once until the reporter says that they are two", async () => {
  const { game, phone } = await aLiveConsole();
  await phone.setSignal("none");
  await tap(`Gol ${game.home}`);
  await tap("Lo indico dopo");
  await game.send(anEvent("goal", game.homeId, { minute: 1 }));

  await phone.setSignal("good");

  await screen.findByText(/un gol o due\?/);
  expect((await game.readMatch()).homeScore).toBe(1);
  await tap("Sono due");
  await untilAllIsSent();
  expect((await game.readMatch()).homeScore).toBe(2);
});

test("changing a goal's minute keeps the scorer whom the other phone has named", async () => {
  const { game } = await aLiveConsole();
  const { id, event } = anEvent("goal", game.homeId);
  await game.send({ id, type: "addEvent", event });
  await tap(/^Gol 10', /);
  await type("Minuto", "12");
  const playerId = game.players.Rossi;
  await game.send({ type: "editEvent", eventId: id, event: { ...event, playerId } });

  await tap("Salva");

  await waitFor(async () => {
    expect((await game.readRecord()).events.at(-1)).toMatchObject({ minute: 12, playerId });
  });
});

test("bringing on an unlisted player keeps the one whom the other phone has listed", async () => {
  const { game, phone } = await aLiveConsole();
  await phone.setSignal("none");
  await game.send(aLineup("home", [game.players.Rossi], [game.players.Neri]));
  await tapEach("Sostituzione", `Sostituzione ${game.home}`, "1 Rossi");
  await tapEach("Altro giocatore", "Nuovo giocatore");
  await type("Cognome", "Deiana");
  await tap(/ggiungi alla rosa/);

  await phone.setSignal("good");

  await untilAllIsSent();
  const { lineups, people } = await game.readRecord();
  const names = lineups.home.players.map(({ playerId }) => people[playerId].name);
  expect(names).toEqual(["Rossi", "Neri", "Deiana"]);
});
