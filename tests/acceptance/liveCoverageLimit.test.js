import { screen } from "@testing-library/react-native";
import { aPhone, tap } from "../support/phone.js";
import { aGameToday, openFromEditorTab } from "../support/pitch.js";

const REFUSAL = "Questa competizione non ha la diretta: inserisci il risultato finale.";

test("a match with no live coverage cannot be started, on the phone or on the server", async () => {
  const game = await aGameToday({ liveCovered: false });
  await aPhone({ user: game.editor });

  await openFromEditorTab(game, "Console diretta");
  await tap("Calcio d'inizio");

  expect(await screen.findByText(REFUSAL)).toBeOnTheScreen();
  await expect(game.send({ type: "start" })).rejects.toThrow(REFUSAL);
  expect(await game.readMatch()).toMatchObject({ status: "scheduled", homeScore: null });
});
