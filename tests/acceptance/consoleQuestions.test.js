import { screen, waitFor } from "@testing-library/react-native";
import { verdictNoteOf } from "../../functions/domain/match/resultLabels.js";
import { backend } from "../support/backend.js";
import { aLineup } from "../support/league.js";
import { TO_SECOND_HALF } from "../support/matchState.js";
import { aPhone, tap, type } from "../support/phone.js";
import { aGameToday, openFromEditorTab, tapGoalAt, untilAllIsSent } from "../support/pitch.js";
import { aTie } from "../support/ties.js";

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

test("a level tie goes to a shoot-out, a tap a kick, with no signal", async () => {
  const game = await aGameToday();
  const tie = aTie({ rules: { extraPeriodLength: null } });
  await backend.db.doc(`matches/${game.matchId}`).update({ tie });
  await game.send(...TO_SECOND_HALF, { type: "setClock", minute: 90 });
  const phone = await aPhone({ user: game.editor });
  await openFromEditorTab(game, "Console diretta");
  await screen.findByText("Fine primo tempo · 0–0");
  await phone.setSignal("none");

  await tap("Rigori");
  for (let round = 1; round <= 3; round += 1) {
    await tap(`Rigore segnato ${game.away}`);
    await tap(`Rigore sbagliato ${game.home}`);
  }
  await tap("Fischio finale");
  await screen.findByText("(0–3 d.c.r.)");
  await phone.setSignal("good");

  await untilAllIsSent();
  expect(verdictNoteOf(await game.readMatch())).toBe(`Passa ${game.away} ai rigori`);
});
