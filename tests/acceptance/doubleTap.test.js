import { screen } from "@testing-library/react-native";
import { backend } from "../support/backend.js";
import { aLineup, aPlayer, aTeam, randomId } from "../support/league.js";
import { aPhone, openTab, tap, tapEach, type } from "../support/phone.js";
import { aGameToday, openFromEditorTab, tapGoalAt, untilAllIsSent } from "../support/pitch.js";
import { aForm, aGem } from "../support/press.js";
import { doubleTap, touch } from "../support/touches.js";

describe("in the Console", () => {
  let game;

  beforeEach(async () => {
    game = await aGameToday({ lastNames: ["Rossi", "Neri"] });
    await game.send(aLineup("home", [game.players.Rossi], [game.players.Neri]), { type: "start" });
    await aPhone({ user: game.editor });
    await openFromEditorTab(game, "Console diretta");
  });

  test("a goal entered with double taps counts once", async () => {
    await doubleTap(`Gol ${game.home}`);
    await doubleTap("1 Rossi", `Gol ${game.away}`);

    await untilAllIsSent();
    expect(await game.readMatch()).toMatchObject({ homeScore: 1, awayScore: 0 });
  });

  test("a double tap that closes a sheet does not end the half", async () => {
    await tap(`Gol ${game.home}`);

    await doubleTap("Lo indico dopo", "Fine 1° tempo");

    await untilAllIsSent();
    expect((await game.readMatch()).status).toBe("live");
  });

  test("a double tap on who goes off does not choose who comes on", async () => {
    await tap("Sostituzione");
    await tap(`Sostituzione ${game.home}`);

    await doubleTap("1 Rossi", "2 Neri");

    await untilAllIsSent();
    expect(screen.getByRole("heading", { name: "Chi entra?" })).toBeOnTheScreen();
  });

  test("two quick taps on a minute's key move it by two", async () => {
    await tapGoalAt(game.home, 20);

    await doubleTap("Un minuto dopo");

    expect(screen.getByLabelText("Minuto")).toHaveDisplayValue("22");
  });
});

test("a double tap that adds a player does not save the line-up under the sheet", async () => {
  const game = await aGameToday();
  await aPhone({ user: game.editor });
  await openFromEditorTab(game, /Distinte/);
  await tap("Altro giocatore");
  await tap("Nuovo giocatore");
  await type("Cognome", "Nuovo");

  await doubleTap(/ggiungi alla rosa/, "Salva le distinte");

  expect(screen.getByRole("checkbox", { name: "Nuovo titolare" })).toBeChecked();
});

test("a double tap on Segui leaves the team followed", async () => {
  const teamId = await aTeam(await backend.anEditor());
  const phone = await aPhone({ link: `tribunetta://squadra/${teamId}` });
  await phone.storage.setItem("alertsOffered", "true");

  await doubleTap(/^Segui /, /^Non seguire più/);

  await touch(/^Notifiche di/);
  expect(screen.getByRole("switch", { name: "Gol" })).toBeChecked();
});

test("a double tap on Pubblica opens no new form", async () => {
  const editor = await backend.anEditor();
  const gem = aGem([await aPlayer(editor, await aTeam(editor))], { title: "Una bozza" });
  await editor.call("columns.save", aForm(randomId(), gem));
  await aPhone({ user: editor });
  await openTab("Rubriche");
  await tapEach("Le mie rubriche", "Una bozza");

  await doubleTap("Pubblica", "Nuova Top 5+1");

  expect(await screen.findByText("Pubblicata")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Salva bozza" })).not.toBeOnTheScreen();
});
