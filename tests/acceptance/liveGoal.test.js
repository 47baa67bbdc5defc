import { QueryClientProvider, timeoutManager } from "@tanstack/react-query";
import { act, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { SECOND } from "../../functions/domain/time.js";
import { aUniqueWord } from "../support/backend.js";
import { aLeague, anEvent, send } from "../support/league.js";
import { aPhone, openTab, tap } from "../support/phone.js";
import { aGameToday, openFromEditorTab, tapGoalAt } from "../support/pitch.js";

// Under Jest a list draws only its first rows, so this league sorts before those of other tests.
const aFirstLeagueName = () => `Amichevoli ${aUniqueWord()}`;

// Other tests' live matches can fold a card at any time, unless the reader opened it.
async function openLiveOf(leagueName) {
  await openTab("Diretta");
  const name = new RegExp(`^${leagueName},`);
  await screen.findByRole("button", { name });
  if (screen.queryByRole("button", { name, expanded: true })) await tap(name);
  await tap(name);
}

async function untilNothingLoads() {
  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
  await waitFor(() => expect(client.isFetching()).toBe(0));
}

test("a goal entered at minute 23 shows in Live as 1–0, with an entry at 23'", async () => {
  const name = aFirstLeagueName();
  const game = await aGameToday({ name, lastNames: ["Rossi"] });
  await aPhone({ user: game.editor });

  await openFromEditorTab(game, "Console diretta");
  await tap("Calcio d'inizio");
  await tapGoalAt(game.home, 23);
  await tap("Rossi");
  await tap("Indietro");
  await tap("Indietro");
  await openLiveOf(name);

  const scoreline = new RegExp(`^${game.home} 1–0 ${game.away}`);
  const row = await screen.findByRole("button", { name: scoreline });
  await waitFor(() => expect(row).toHaveTextContent(/23'.*Rossi/));
  await tap(scoreline);
  expect(await screen.findByLabelText(/^23', Gol.*Rossi/)).toBeOnTheScreen();
});

test("a goal that a silent connection missed shows at Live's 30-second refetch", async () => {
  const intervals = jest.spyOn(timeoutManager, "setInterval").mock.calls;
  const name = aFirstLeagueName();
  const game = await aGameToday({ name });
  await game.send({ type: "start" });
  const phone = await aPhone();
  await openLiveOf(name);
  const row = await screen.findByRole("button", { name: new RegExp(`^${game.home} 0–0`) });
  await untilNothingLoads();
  phone.silenceListeners();
  await game.send(anEvent("goal", game.homeId));
  expect(row).toHaveTextContent(/0–0/);

  for (const [tick, delay] of [...intervals]) {
    if (delay === 30 * SECOND) act(tick);
  }

  await waitFor(() => expect(row).toHaveTextContent(/1–0/));
});

test("Live keeps its rows while a match of another week kicks off", async () => {
  const [name, otherName] = [aFirstLeagueName(), aFirstLeagueName()];
  const game = await aGameToday({ name });
  const other = await aLeague(game.editor, { name: otherName, season: "2025/26" });
  // This file runs on both presets at once, and the week must be new to each phone.
  const day = Platform.select({ ios: "2025-10-18", android: "2025-10-25" });
  const otherId = await other.aMatch("Aurora", "Borgo", { day });
  await game.send({ type: "start" });
  await aPhone();
  await openLiveOf(name);
  const row = await screen.findByRole("button", { name: new RegExp(`^${game.home} 0–0`) });

  await send(game.editor, otherId, { type: "start" });
  await screen.findByRole("button", { name: new RegExp(`^${otherName},`) });

  expect(row).toBeOnTheScreen();
  await send(game.editor, otherId, { type: "takeBack" });
});
