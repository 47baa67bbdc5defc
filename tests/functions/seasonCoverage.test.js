import { handOverAll } from "../../functions/features/newsroom/staff/handOverAll.js";
import { aLeague, create, randomId } from "../support/league.js";
import { aServer } from "../support/server.js";
import { setUpOnce } from "../support/setUpOnce.js";

const server = aServer();
let desk;
let dario;
let ugo;
let league;
let matchId;

setUpOnce(server, async () => {
  [desk, dario, ugo] = await Promise.all([1, 2, 3].map(() => server.anEditor()));
  league = await aLeague(desk, { teamNames: ["Aurora", "Borgo"] });
  matchId = await league.aMatch();
});

const assignSeason = (ownerId) =>
  desk.call("newsroom.assignSeason", { competitionId: league.id, assignees: { ownerId } });
const assignMatch = (ownerId) =>
  desk.call("newsroom.assignMatch", { matchId, assignees: { ownerId } });
const ownerOf = async (id) => (await server.read(`matches/${id}`)).ownerId;

test("a season's assignee gets that part of its matches, and no other", async () => {
  await assignSeason(dario.id);

  expect(await server.read(`matches/${matchId}`)).toMatchObject({
    ownerId: dario.id,
    reportOwnerId: desk.id,
  });
});

test("they also get a match that is made later", async () => {
  await assignSeason(dario.id);

  expect(await ownerOf(await league.aMatch("Borgo", "Aurora"))).toBe(dario.id);
});

test("a match that was assigned on its own stays with its reporter", async () => {
  await assignMatch(ugo.id);

  await assignSeason(dario.id);

  expect(await ownerOf(matchId)).toBe(ugo.id);
});

test("a match that the desk took back stays the desk's", async () => {
  await assignSeason(dario.id);
  await assignMatch(null);

  await assignSeason(ugo.id);

  expect(await ownerOf(matchId)).toBe(desk.id);
});

test("the desk takes the season back", async () => {
  await assignSeason(dario.id);

  await assignSeason(null);

  expect(await ownerOf(matchId)).toBe(desk.id);
});

test("a match that moves to another competition leaves the assignee", async () => {
  const competitionId = await create(desk, "Competition", league.fields);
  await desk.call("newsroom.assignSeason", {
    competitionId: league.id,
    assignees: { mediaOwnerId: dario.id },
  });

  await desk.call("newsroom.saveMatch", {
    id: matchId,
    version: 1,
    formId: randomId(),
    fields: { competitionId },
  });

  expect(await server.read(`matches/${matchId}`)).toMatchObject({ mediaOwnerId: desk.id });
});

test("a wrong calendar can still be deleted at once", async () => {
  await assignSeason(dario.id);

  expect(await desk.call("newsroom.deleteFixtures", { competitionId: league.id })).toEqual({
    deleted: 1,
    kept: 0,
  });
});

test("the colleague who takes over from an editor gets their seasons too", async () => {
  await assignSeason(dario.id);

  await handOverAll(server.context, { fromEditorId: dario.id, toEditorId: ugo.id });

  expect(await ownerOf(await league.aMatch("Borgo", "Aurora"))).toBe(ugo.id);
});
