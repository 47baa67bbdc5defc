import { Refusal } from "../../functions/domain/refusal.js";
import { findDifferences } from "../../scripts/recount/findDifferences.js";
import { aGemAbout, edit } from "../support/forms.js";
import { aLeague, aLineup, aPlayer, create, send } from "../support/league.js";
import { aPhotoOnSale } from "../support/media.js";
import { aServer } from "../support/server.js";

const CALENDAR = "Giornata;Data;Casa;Ospite\n1;18/10/2026;Aurora;Borgo";
const ROSTER = "Squadra;Cognome\nAurora;Neri";

let server;
let editor;
let league;

beforeEach(async () => {
  server = aServer();
  editor = await server.anEditor();
  league = await aLeague(editor);
  // The recount needs a competition that no test deletes.
  await create(editor, "Competition", { ...league.fields, teamIds: [] });
});

const remove = (kind, id) => editor.call(`newsroom.delete${kind}`, { id });
const importing = (kind, text) =>
  editor.call("imports.importSpreadsheet", { competitionId: league.id, kind, source: { text } });

// Each gives two calls that cannot both have their way.
const RIVALS = {
  async "deleting a player, and a line-up that names him"() {
    const playerId = await aPlayer(editor, league.teams.Aurora);
    const matchId = await league.aMatch();
    return [
      () => remove("Player", playerId),
      () => send(editor, matchId, aLineup("home", [playerId])),
    ];
  },
  async "deleting a player, and a column about him"() {
    const playerId = await aPlayer(editor, league.teams.Aurora);
    return [() => remove("Player", playerId), () => aGemAbout(editor, playerId)];
  },
  "deleting a team, and adding a player to it": () => [
    () => remove("Team", league.teams.Aurora),
    () => aPlayer(editor, league.teams.Aurora),
  ],
  "deleting a team, and importing its roster": () => [
    () => remove("Team", league.teams.Aurora),
    () => importing("roster", ROSTER),
  ],
  "deleting a team, and importing its matches": () => [
    () => remove("Team", league.teams.Aurora),
    () => importing("calendar", CALENDAR),
  ],
  "deleting a competition, and importing its matches": () => [
    () => remove("Competition", league.id),
    () => importing("calendar", CALENDAR),
  ],
  async "deleting a competition, and a column about it"() {
    const playerId = await aPlayer(editor, league.teams.Aurora);
    return [
      () => remove("Competition", league.id),
      () => aGemAbout(editor, playerId, { competitionId: league.id }),
    ];
  },
  async "deleting a match, and putting its photo on sale"() {
    const matchId = await league.aMatch();
    return [() => remove("Match", matchId), () => aPhotoOnSale(editor, matchId)];
  },
  "saving one fixture from two phones": () => [() => league.aMatch(), () => league.aMatch()],
  "saving a fixture, and importing it": () => [
    () => league.aMatch(),
    () => importing("calendar", CALENDAR),
  ],
  async "saving a fixture, and moving its twin to that matchday"() {
    const twinId = await league.aMatch("Aurora", "Borgo", { matchday: 2 });
    return [() => league.aMatch(), () => edit(server, editor, "Match", twinId, { matchday: 1 })];
  },
};

/** Runs `fast` whole once `slow` has made every check that comes before its transaction. */
function overtake(slow, fast) {
  const { db } = server;
  const spy = jest.spyOn(db, "runTransaction").mockImplementation(async (work) => {
    spy.mockRestore();
    await fast();
    return db.runTransaction(work);
  });
  return slow();
}

describe.each(Object.keys(RIVALS))("%s", (name) => {
  test.each([
    ["first", 0, 1],
    ["second", 1, 0],
  ])("the %s is refused when the other overtakes it", async (_, slow, fast) => {
    const calls = await RIVALS[name]();

    await expect(overtake(calls[slow], calls[fast])).rejects.toThrow(Refusal);

    expect(await findDifferences(server.db)).toEqual([]);
  });
});

test.each([
  "deleting a player, and a line-up that names him",
  "deleting a team, and adding a player to it",
  "saving one fixture from two phones",
])("%s, side by side: one wins", async (name) => {
  const calls = await RIVALS[name]();

  const outcomes = await Promise.allSettled(calls.map((call) => call()));

  expect(outcomes.map(({ reason }) => reason).filter(Boolean)).toEqual([expect.any(Refusal)]);
  expect(await findDifferences(server.db)).toEqual([]);
});

test("deleting the matches to play keeps one whose photo has just gone on sale", async () => {
  const matchId = await league.aMatch();

  const outcome = await overtake(
    () => editor.call("newsroom.deleteFixtures", { competitionId: league.id }),
    () => aPhotoOnSale(editor, matchId),
  );

  expect(outcome).toEqual({ deleted: 0, kept: 1 });
});

test("a player who is added while his team is handed over goes with it", async () => {
  const colleague = await server.anEditor();
  const handover = { kind: "team", id: league.teams.Aurora, toEditorId: colleague.id };

  await overtake(
    () => editor.call("newsroom.handOver", handover),
    () => aPlayer(editor, league.teams.Aurora),
  );

  const { docs: players } = await server.db.collection("players").get();
  expect(players.map((player) => player.get("ownerId"))).toEqual([colleague.id]);
});
