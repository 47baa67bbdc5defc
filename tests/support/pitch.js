import { screen, waitFor } from "@testing-library/react-native";
import { timelineOf } from "../../functions/domain/match/events.js";
import { isLive } from "../../functions/domain/match/status.js";
import { today } from "../../src/utils/dates.js";
import { aUniqueWord, backend } from "./backend.js";
import { aCurrentLeague, aPlayer, send } from "./league.js";
import { openMatchDesk } from "./newsroom.js";
import { tap, type } from "./phone.js";

const games = [];

// Every phone's Live tab would show a match that a test left running.
afterEach(async () => {
  for (const game of games.splice(0)) {
    if (isLive(await game.readMatch())) await game.send({ type: "takeBack" });
  }
});

/**
 * A new editor's match of today, between the clubs named `home` and `away`. The home side has a
 * player for each of `lastNames`, and `players` gives their ids.
 */
export async function aGameToday({ lastNames = [], ...competition } = {}) {
  const editor = await backend.anEditor();
  const [home, away] = [aUniqueWord(), aUniqueWord()];
  const league = await aCurrentLeague(editor, { teamNames: [home, away], ...competition });
  const matchId = await league.aMatch(home, away, { matchday: 2, day: today() });
  const players = {};
  for (const lastName of lastNames) {
    players[lastName] = await aPlayer(editor, league.teams[home], { firstName: null, lastName });
  }

  const game = {
    editor,
    league,
    home,
    away,
    homeId: league.teams[home],
    awayId: league.teams[away],
    players,
    matchId,
    send: (...commands) => send(editor, matchId, ...commands),
    readMatch: () => backend.read(`matches/${matchId}`),
    readRecord: () => backend.read(`matchRecords/${matchId}`),
    async readTimeline() {
      const timeline = timelineOf(await game.readRecord());
      return timeline.map((event) => [event.minute, event.type, event.playerName]);
    },
  };
  games.push(game);
  return game;
}

/** Goes from the Editor tab to one of the match's screens, such as "Console diretta". */
export async function openFromEditorTab({ home }, screenName) {
  await openMatchDesk(home);
  await tap(screenName);
}

export async function tapGoalAt(teamName, minute) {
  await tap(`Gol ${teamName}`);
  await type("Minuto", String(minute));
}

/** The offline cache is written at most once a second, so storage can lag behind the screen. */
export async function untilStored(phone, key, text) {
  await waitFor(() => expect(phone.storage.entries.get(key)).toContain(text));
}

export async function untilAllIsSent() {
  await screen.findByText("Tutto inviato");
}
