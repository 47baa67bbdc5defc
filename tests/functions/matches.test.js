import { readStandings } from "../../dev/readStandings.js";
import { setRole } from "../../functions/features/accounts/roles.js";
import { refreshStaleSummaries } from "../../functions/storage/sharedDocuments.js";
import { aLeague, aLineup, anEvent, aPlayer, aResult, send } from "../support/league.js";
import { aServer } from "../support/server.js";

const START = { type: "start" };
const FINISH = { id: "final", type: "finish" };

let server;
let editor;
let league;
let matchId;
let aurora;

beforeEach(async () => {
  server = aServer();
  editor = await server.anEditor();
  league = await aLeague(editor, { teamNames: ["Aurora", "Borgo"] });
  matchId = await league.aMatch();
  aurora = league.teams.Aurora;
});

const playedCounts = async () =>
  (await readStandings(server.db, league.id)).table.map(({ played }) => played);

async function publicEvents() {
  const { docs } = await server.db.collection(`matches/${matchId}/events`).orderBy("minute").get();
  return docs.map((snapshot) => snapshot.data());
}

test("a goal stores its event and the score", async () => {
  const playerId = await aPlayer(editor, aurora);

  await send(editor, matchId, START, anEvent("goal", aurora, { minute: 23, playerId }));

  expect(await server.read(`matches/${matchId}`)).toMatchObject({
    status: "live",
    homeScore: 1,
    awayScore: 0,
  });
  expect((await publicEvents())[1]).toMatchObject({
    type: "goal",
    minute: 23,
    playerName: "Mario Rossi",
    createdBy: editor.id,
  });
});

test("undo deletes the public event", async () => {
  const goal = anEvent("goal", aurora);
  await send(editor, matchId, START, goal);

  await send(editor, matchId, { type: "removeEvent", eventId: goal.id });

  expect(await publicEvents()).toMatchObject([{ type: "periodStart" }]);
});

test("a goal sent twice at the same time counts once", async () => {
  const goal = anEvent("goal", aurora);
  await send(editor, matchId, START);

  await Promise.all([send(editor, matchId, goal), send(editor, matchId, goal)]);

  expect((await server.read(`matches/${matchId}`)).homeScore).toBe(1);
});

test("no public document of a match names a player who only played", async () => {
  const [playerOutId, playerId] = [
    await aPlayer(editor, aurora),
    await aPlayer(editor, aurora, { lastName: "Neri" }),
  ];

  await send(
    editor,
    matchId,
    aLineup("home", [playerOutId], [playerId]),
    START,
    anEvent("substitution", aurora, { playerOutId, playerId }),
    FINISH,
  );

  const published = JSON.stringify([
    await server.read(`matches/${matchId}`),
    await publicEvents(),
    await readStandings(server.db, league.id),
  ]);
  expect(published).not.toMatch(new RegExp(`${playerOutId}|${playerId}`));
});

test("a live match is not in the table", async () => {
  await send(editor, matchId, START, anEvent("goal", aurora));

  expect(await playedCounts()).toEqual([0, 0]);
});

test.each([
  ["a final whistle that is undone", { type: "removeEvent", eventId: "final" }],
  ["a result that is taken back", { type: "takeBack" }],
])("%s leaves the table", async (_, command) => {
  await send(editor, matchId, START, FINISH);
  expect(await playedCounts()).toEqual([1, 1]);

  await send(editor, matchId, command);

  expect(await playedCounts()).toEqual([0, 0]);
});

test("a correction reaches the table and the scorers", async () => {
  const playerId = await aPlayer(editor, aurora);
  await send(editor, matchId, START, FINISH);

  await send(editor, matchId, { type: "reopen" }, anEvent("penaltyGoal", aurora, { playerId }));

  expect(await readStandings(server.db, league.id)).toMatchObject({
    table: [
      { teamId: aurora, played: 1, points: 3 },
      { played: 1, points: 0 },
    ],
    scorers: [{ playerId, goals: 1, penalties: 1 }],
  });
});

test("nine results at once give the right table", async () => {
  const matchIds = [matchId];
  for (let matchday = 2; matchday <= 9; matchday += 1)
    matchIds.push(await league.aMatch("Aurora", "Borgo", { matchday }));

  await Promise.all(matchIds.map((id) => send(editor, id, aResult(2, 1))));

  expect((await readStandings(server.db, league.id)).table[0]).toMatchObject({
    played: 9,
    points: 27,
    gf: 18,
    ga: 9,
  });
});

test("a table that a dying function left behind is brought up to date by the schedule", async () => {
  await server.db
    .doc(`ledgers/${league.id}`)
    .update({ "rules.penalties": [{ teamId: aurora, points: 2 }], stale: true });

  await refreshStaleSummaries(server.context);

  expect((await readStandings(server.db, league.id)).table.at(-1)).toMatchObject({
    teamId: aurora,
    points: -2,
  });
});

test.each([
  [
    "minute 131",
    () => anEvent("goal", aurora, { minute: 131 }),
    "Minuto: serve un numero intero da 0 a 130.",
  ],
  [
    "an event after the final",
    () => anEvent("goal", aurora),
    "La partita è terminata: riaprila per correggere gli eventi.",
  ],
  [
    "a move that the status forbids",
    () => ({ type: "postpone" }),
    "La partita è terminata: non puoi rinviarla.",
  ],
  [
    "a player who does not exist",
    () => aLineup("home", ["nobody"]),
    "Uno dei giocatori indicati non esiste più.",
  ],
])("%s is refused, and nothing sent with it is stored", async (_, aCommand, message) => {
  await send(editor, matchId, START, FINISH);
  const before = await server.dump();

  await expect(
    send(editor, matchId, { type: "setReferee", referee: "Bruni" }, aCommand()),
  ).rejects.toThrow(message);

  expect(await server.dump()).toEqual(before);
});

describe.each([
  ["matches.applyCommands", { commands: [{ id: "kickoff", ...START }] }],
  ["matches.getRecord", {}],
])("%s", (action, input) => {
  async function aFormerEditor() {
    await setRole(server.context, editor.id, "reader");
    return editor;
  }

  test("answers the match's owner", async () => {
    expect((await editor.call(action, { matchId, ...input })).match.id).toBe(matchId);
  });

  test("tells the server's time", async () => {
    const serverTime = Date.UTC(2026, 9, 18, 13, 30);
    server.context.now = () => serverTime;

    expect(await editor.call(action, { matchId, ...input })).toMatchObject({ serverTime });
  });

  test.each([
    ["a stranger", async () => server.stranger, "unauthenticated"],
    ["a subscriber", () => server.aSubscriber(), "permission-denied"],
    ["another editor", () => server.anEditor(), "permission-denied"],
    [
      "an owner whose role was removed, though the claim lives on",
      aFormerEditor,
      "permission-denied",
    ],
  ])("is refused to %s", async (_, aCaller, code) => {
    const caller = await aCaller();

    await expect(caller.call(action, { matchId, ...input })).rejects.toMatchObject({ code });
  });
});
