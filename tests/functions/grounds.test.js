import { placeOf } from "../../functions/domain/teams/ground.js";
import { edit } from "../support/forms.js";
import { aLeague, aResult, create, send } from "../support/league.js";
import { aServer } from "../support/server.js";
import { setUpOnce } from "../support/setUpOnce.js";

const GELSI = {
  name: "Comunale dei Gelsi",
  address: "Via dei Gelsi 4, Valdirana",
  surface: "grass",
};

const server = aServer();
let editor, league, clubId, usualId, otherId;

const change = (kind, id, changes) => edit(server, editor, kind, id, changes);
const readPlace = async (matchId) => placeOf(await server.read(`matches/${matchId}`));
const aHomeMatch = (fixture) => league.aMatch("Aurora", "Borgo", fixture);

beforeAll(async () => {
  editor = await server.anEditor();
});

setUpOnce(server, async () => {
  league = await aLeague(editor, { teamNames: ["Aurora", "Borgo"] });
  clubId = league.teams.Aurora;
  usualId = await create(editor, "Ground", GELSI);
  otherId = await create(editor, "Ground", { name: "Il Poggio" });
  await change("Club", clubId, { groundId: usualId });
});

test("a match carries the name, address and surface of its home club's ground", async () => {
  expect(await readPlace(await aHomeMatch())).toMatchObject(GELSI);
});

test("a match whose home team has no ground is given none", async () => {
  expect(await readPlace(await league.aMatch("Borgo", "Aurora"))).toBeNull();
});

describe("when a team moves to a ground of its own", () => {
  async function placeAfterMove(matchId) {
    await change("Team", clubId, { groundId: otherId });
    return (await readPlace(matchId)).name;
  }

  test("a match still to be played follows it", async () => {
    expect(await placeAfterMove(await aHomeMatch())).toBe("Il Poggio");
  });

  test("a played match stays where it was played", async () => {
    const matchId = await aHomeMatch();
    await send(editor, matchId, aResult(1, 0));

    expect(await placeAfterMove(matchId)).toBe(GELSI.name);
  });

  test("a match with a ground of its own stays there", async () => {
    expect(await placeAfterMove(await aHomeMatch({ groundId: usualId }))).toBe(GELSI.name);
  });
});

test("a corrected address reaches a match that was moved to that ground", async () => {
  const matchId = await aHomeMatch({ groundId: otherId });

  await change("Ground", otherId, { address: "Via Alta 1" });

  expect((await readPlace(matchId)).address).toBe("Via Alta 1");
});

test("a corrected address reaches the club's next matches", async () => {
  await change("Ground", usualId, { address: "Via Alta 1" });

  expect((await readPlace(await aHomeMatch())).address).toBe("Via Alta 1");
});

test("a venue that names the usual ground has its address", async () => {
  expect(await readPlace(await aHomeMatch({ venue: "COMUNALE DEI GELSI" }))).toMatchObject(GELSI);
});

test("a venue that names another place never has the usual ground's address", async () => {
  const matchId = await aHomeMatch();

  await change("Match", matchId, { venue: "Oratorio" });

  expect(await readPlace(matchId)).toEqual({ name: "Oratorio", address: null, surface: null });
});

test("a restored match is back at its earlier ground", async () => {
  const matchId = await aHomeMatch();
  await change("Match", matchId, { groundId: otherId });

  await editor.call("matches.restore", { matchId, revision: 1 });

  expect(await readPlace(matchId)).toMatchObject(GELSI);
});

test("a ground that is in use cannot be deleted", async () => {
  await aHomeMatch({ groundId: otherId });

  await expect(editor.call("newsroom.deleteGround", { id: otherId })).rejects.toThrow(
    "una partita",
  );
});
