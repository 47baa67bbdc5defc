import { aLeague, aLineup, aPlayer, send } from "../support/league.js";
import { aServer } from "../support/server.js";

const server = aServer();
let editor, rossi, firstMatchId, awayMatchId, nextMatchId;

async function lastLineupsOf(matchId) {
  return (await editor.call("matches.getRecord", { matchId })).lastLineups;
}

beforeAll(async () => {
  editor = await server.anEditor();
  const { teams, aMatch } = await aLeague(editor);
  rossi = await aPlayer(editor, teams.Aurora);
  const neri = await aPlayer(editor, teams.Aurora, { lastName: "Neri" });
  const verdi = await aPlayer(editor, teams.Colle, { lastName: "Verdi" });

  firstMatchId = await aMatch("Aurora", "Colle", { matchday: 1, day: "2026-10-04" });
  await send(editor, firstMatchId, aLineup("home", [neri]));
  awayMatchId = await aMatch("Borgo", "Aurora", { matchday: 2, day: "2026-10-11" });
  await send(editor, awayMatchId, aLineup("away", [rossi]));
  const unlistedMatchId = await aMatch("Colle", "Aurora", { matchday: 3, day: "2026-10-18" });
  await send(editor, unlistedMatchId, aLineup("home", [verdi]));
  nextMatchId = await aMatch("Aurora", "Borgo", { matchday: 4, day: "2026-10-25" });
});

test("the last line-up is that of the team's latest match in which it has one", async () => {
  expect((await lastLineupsOf(nextMatchId)).home).toEqual({
    day: "2026-10-11",
    opponentName: "Borgo",
    lineup: {
      coach: null,
      players: [{ playerId: rossi, name: "Mario Rossi", shirtNumber: 1, starter: true }],
    },
  });
});

test("a team that never had a line-up has no last one", async () => {
  expect((await lastLineupsOf(nextMatchId)).away).toBeNull();
});

test("a later match does not give the last line-up", async () => {
  expect((await lastLineupsOf(firstMatchId)).away).toBeNull();
});

test("a side that has its line-up needs no last one", async () => {
  expect((await lastLineupsOf(awayMatchId)).away).toBeNull();
});
