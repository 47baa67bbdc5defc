import { readStandings } from "../../dev/readStandings.js";
import { edit } from "../support/forms.js";
import { aLeague, aPlayer, send } from "../support/league.js";
import { aHomeWinBy } from "../support/playedMatches.js";
import { aServer } from "../support/server.js";

const server = aServer();
let editor;
let league;

beforeAll(async () => {
  editor = await server.anEditor();
});

beforeEach(async () => {
  league = await aLeague(editor);
});

const change = (kind, id, changes) => edit(server, editor, kind, id, changes);
const readMatch = (matchId) => server.read(`matches/${matchId}`);

describe("a change reaches every copy", () => {
  async function expectNowhere(oldName) {
    const documents = [];
    for (const collection of [
      ...(await server.db.listCollections()),
      server.db.collectionGroup("events"),
    ]) {
      documents.push(...(await collection.get()).docs);
    }
    const holders = documents.filter((snapshot) =>
      JSON.stringify(snapshot.data()).includes(oldName),
    );
    expect(holders.map(({ ref }) => ref.path)).toEqual([]);
  }

  async function aMatchWonBy(playerFields) {
    const playerId = await aPlayer(editor, league.teams.Aurora, playerFields);
    const matchId = await league.aMatch();
    await send(editor, matchId, aHomeWinBy(playerId, 1));
    return { playerId, matchId };
  }

  test("of a club's name", async () => {
    await change("Club", league.teams.Aurora, { name: "Aurroa" });
    const { playerId, matchId } = await aMatchWonBy();

    await change("Club", league.teams.Aurora, { name: "Alba" });

    await expectNowhere("Aurroa");
    expect((await readMatch(matchId)).homeTeam.name).toBe("Alba");
    expect((await server.read(`players/${playerId}`)).teamName).toBe("Alba");
  });

  test("of a competition's name", async () => {
    await change("Competition", league.id, { name: "Ecelenza" });
    const { matchId } = await aMatchWonBy();

    await change("Competition", league.id, { name: "Eccellenza" });

    await expectNowhere("Ecelenza");
    expect((await readMatch(matchId)).competition.name).toBe("Eccellenza");
  });

  test("of a player's name", async () => {
    const { playerId } = await aMatchWonBy({ lastName: "Rosssi" });

    await change("Player", playerId, { lastName: "Rossi" });

    await expectNowhere("Rosssi");
    expect((await readStandings(server.db, league.id)).scorers[0].name).toBe("Mario Rossi");
  });

  test("of the length of a competition's matches", async () => {
    const matchId = await league.aMatch();

    await change("Competition", league.id, { matchLength: 70 });

    expect((await readMatch(matchId)).competition.matchLength).toBe(70);
  });
});
