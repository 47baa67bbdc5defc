import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { aPhone, openTab, tap } from "../support/phone.js";
import { aGameToday, openFromEditorTab, tapGoalAt, untilAllIsSent } from "../support/pitch.js";

test("a goal entered at minute 23 shows in Live as 1–0, with an entry at 23'", async () => {
  // Under Jest a list draws only its first rows, so this league sorts before those of other tests.
  const game = await aGameToday({ name: "Amichevoli", lastNames: ["Rossi"] });
  await aPhone({ user: game.editor });

  await openFromEditorTab(game, "Console diretta");
  await tap("Calcio d'inizio");
  await tapGoalAt(game.home, 23);
  await tap("Rossi");
  await tap("Indietro");
  await tap("Indietro");
  await openTab("Diretta");

  const scoreline = new RegExp(`^${game.home} 1–0 ${game.away}`);
  const row = await screen.findByRole("button", { name: scoreline });
  await waitFor(() => expect(row).toHaveTextContent(/23'.*Rossi/));
  await tap(scoreline);
  expect(await screen.findByLabelText(/^23', Gol.*Rossi/)).toBeOnTheScreen();
});

test("a double tap on the goal key counts one goal", async () => {
  const game = await aGameToday();
  await game.send({ type: "start" });
  await aPhone({ user: game.editor });
  await openFromEditorTab(game, "Console diretta");
  const goalKey = await screen.findByRole("button", { name: `Gol ${game.home}` });

  await act(async () => {
    fireEvent.press(goalKey);
    fireEvent.press(goalKey);
  });

  await tap("Lo indico dopo");
  await untilAllIsSent();
  expect((await game.readMatch()).homeScore).toBe(1);
});
