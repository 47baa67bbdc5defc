import { readStandings } from "../../dev/readStandings.js";
import { aLeague, anEvent, aResult, randomId, send } from "../support/league.js";
import { aServer } from "../support/server.js";

const ONE_NIL = { homeScore: 1, awayScore: 0 };

const server = aServer();
let desk;
let reporter;
let league;
let matchId;

beforeAll(async () => {
  desk = await server.anEditor();
  reporter = await server.anEditor("Dario Cronista");
});

beforeEach(async () => {
  league = await aLeague(desk, { teamNames: ["Aurora", "Borgo"] });
  matchId = await league.aMatch();
  await send(desk, matchId, aResult(1, 0));
});

const aTap = (type, fields) => ({ ...anEvent(type, league.teams.Aurora, fields), at: Date.now() });
const accept = (id, editor = desk) => editor.call("proposals.accept", { id, score: ONE_NIL });
const readProposal = (id) => server.read(`proposals/${id}`);
const readEvents = async () => (await server.read(`matchRecords/${matchId}`)).events;

async function propose(commands = [aTap("goal")], newPlayers = []) {
  const proposal = { matchId, kind: "taps", commands, newPlayers };
  return (await reporter.call("proposals.send", proposal)).id;
}

function proposeNewScorer() {
  const player = { id: randomId(), fields: { lastName: "Deiana", teamId: league.teams.Aurora } };
  return propose([aTap("goal", { playerId: player.id })], [player]);
}

test("a proposal changes nothing in the match", async () => {
  await propose();

  expect(await readEvents()).toMatchObject([{ minute: null }]);
});

test("an accepted proposal's events are stored as its sender's", async () => {
  await accept(await propose());

  expect(await readEvents()).toMatchObject([{ minute: 10, createdBy: reporter.id }]);
});

test("later taps join the sender's pending proposal, and a resend adds nothing", async () => {
  const [goal, card] = [aTap("goal"), aTap("yellow")];
  const id = await propose([goal]);

  await propose([goal, card]);

  expect((await readProposal(id)).commands).toMatchObject([{ id: goal.id }, { id: card.id }]);
});

test("a resend does not bring a declined proposal back", async () => {
  const goal = aTap("goal");
  const id = await propose([goal]);
  await desk.call("proposals.decline", { id });

  expect(await propose([goal])).toBeNull();
  expect(await readProposal(id)).toMatchObject({ status: "declined", decidedBy: desk.id });
});

test("a declined proposal can still be accepted", async () => {
  const id = await propose();
  await desk.call("proposals.decline", { id });

  await accept(id);

  expect(await readEvents()).toMatchObject([{ minute: 10 }]);
});

test("taps that tell nothing new make no proposal", async () => {
  expect(await propose([{ id: randomId(), type: "start", at: Date.now() }])).toBeNull();
});

test("a score that the owner has not seen is not stored", async () => {
  const id = await propose();
  await send(desk, matchId, aResult(3, 3));

  await expect(accept(id)).rejects.toThrow("ricontrolla la proposta");
});

test("taps for a cleared match wait until it has a result again", async () => {
  await send(desk, matchId, { type: "takeBack" });
  const id = await propose();
  const score = { homeScore: null, awayScore: null };
  await expect(desk.call("proposals.accept", { id, score })).rejects.toThrow("ripristinala");

  await send(desk, matchId, aResult(1, 0));
  await accept(id);

  expect(await readEvents()).toMatchObject([{ minute: 10 }]);
});

test("a player added at the pitch joins the roster with the proposal", async () => {
  await accept(await proposeNewScorer());

  const { scorers } = await readStandings(server.db, league.id);
  expect(scorers).toMatchObject([{ name: "Deiana", goals: 1 }]);
});

test("an accepted proposal keeps no player's name", async () => {
  const id = await proposeNewScorer();

  await accept(id);

  expect(JSON.stringify(await readProposal(id))).not.toContain("Deiana");
});

test.each(["preview", "accept", "decline"])("its sender cannot %s it", async (action) => {
  const id = await propose();

  await expect(reporter.call(`proposals.${action}`, { id, score: ONE_NIL })).rejects.toMatchObject({
    code: "permission-denied",
  });
});

test("a reader cannot send one", async () => {
  const reader = await server.aReader();
  const proposal = { matchId, kind: "taps", commands: [aTap("goal")] };

  await expect(reader.call("proposals.send", proposal)).rejects.toThrow("riservata alla redazione");
});

test("it follows its match to a new owner", async () => {
  const id = await propose();
  const colleague = await server.anEditor();

  await desk.call("newsroom.assignMatch", { matchId, assignees: { ownerId: colleague.id } });

  expect((await readProposal(id)).readerIds).toEqual([reporter.id, colleague.id, desk.id]);
});

test("a declined proposal keeps no player's name", async () => {
  const id = await proposeNewScorer();

  await desk.call("proposals.decline", { id });

  expect(JSON.stringify(await readProposal(id))).not.toContain("Deiana");
});

test("accepted after all, it stores its new player's goal with no scorer", async () => {
  const id = await proposeNewScorer();
  await desk.call("proposals.decline", { id });

  await accept(id);

  expect(await readEvents()).toMatchObject([{ minute: 10, playerId: null }]);
});
