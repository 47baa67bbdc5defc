import { screen, waitFor } from "@testing-library/react-native";
import { aLineup } from "../support/league.js";
import { aPhone, tap, type } from "../support/phone.js";
import { aGameToday, openFromEditorTab, tapGoalAt, untilAllIsSent } from "../support/pitch.js";

/** Rossi plays, and Neri is on the bench. */
async function aConsoleInPlay() {
  const game = await aGameToday({ lastNames: ["Rossi", "Neri"] });
  await game.send(aLineup("home", [game.players.Rossi], [game.players.Neri]), { type: "start" });
  const phone = await aPhone({ user: game.editor });
  await openFromEditorTab(game, "Console diretta");
  return { game, phone };
}

test("an unused substitute's goal asks «Era entrato?», and a yes records his change", async () => {
  const { game } = await aConsoleInPlay();
  await tapGoalAt(game.home, 30);
  await tap("2 Neri");
  await screen.findByText("Era entrato?");

  await tap("Sì, era entrato");
  await type("Minuto", "20");
  await tap("1 Rossi");

  await waitFor(() => expect(screen.queryByText("Era entrato?")).toBeNull());
  await untilAllIsSent();
  expect((await game.readRecord()).events.slice(1)).toMatchObject([
    { type: "goal", minute: 30, playerId: game.players.Neri },
    { type: "substitution", minute: 20, playerOutId: game.players.Rossi },
  ]);
});

test("125' is asked about, and a no leaves the minute to be typed again", async () => {
  const { game, phone } = await aConsoleInPlay();
  phone.services.dialogs.confirm.mockResolvedValue(false);
  await tapGoalAt(game.home, 125);

  await tap("1 Rossi");

  expect(await screen.findByText("Correggi il minuto.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Minuto")).toHaveDisplayValue("125");
});
