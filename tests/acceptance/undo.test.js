import { screen } from "@testing-library/react-native";
import { backend } from "../support/backend.js";
import { aPhone, tap } from "../support/phone.js";
import { aGameToday, openFromEditorTab, tapGoalAt, untilAllIsSent } from "../support/pitch.js";

test("undo takes the score back to 0–0 and removes the goal", async () => {
  const game = await aGameToday();
  await aPhone({ user: game.editor });
  await openFromEditorTab(game, "Console diretta");
  await tap("Calcio d'inizio");
  await tapGoalAt(game.home, 23);
  await tap("Lo indico dopo");
  await untilAllIsSent();
  expect(await game.readMatch()).toMatchObject({ homeScore: 1, awayScore: 0 });

  await tap("Annulla Gol 23'");

  expect(screen.getByText("0–0")).toBeOnTheScreen();
  expect(screen.queryByText("23'")).toBeNull();
  await untilAllIsSent();
  expect(await game.readMatch()).toMatchObject({ homeScore: 0, awayScore: 0, latestEvents: [] });
  const timeline = await backend.db.collection(`matches/${game.matchId}/events`).get();
  expect(timeline.docs.map((event) => event.get("type"))).toEqual(["periodStart"]);
});
