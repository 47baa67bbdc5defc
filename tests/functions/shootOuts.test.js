import { aLeague, aResult, send } from "../support/league.js";
import { someKicks, TO_SHOOT_OUT } from "../support/matchState.js";
import { aServer } from "../support/server.js";
import { aTie } from "../support/ties.js";

const FOUR_TWO = { homeScore: 4, awayScore: 2 };
const TAPS = [...TO_SHOOT_OUT, ...someKicks("oo oo ox ox"), { id: "final", type: "finish" }];

const server = aServer();
let desk;
let matchId;

const readMatch = () => server.read(`matches/${matchId}`);

beforeEach(async () => {
  desk = await server.anEditor();
  matchId = await (await aLeague(desk, { teamNames: ["Aurora", "Borgo"] })).aMatch();
  await server.uncheckedDb.doc(`matches/${matchId}`).update({ tie: aTie() });
});

async function undoLastChange() {
  const { changes } = await desk.call("matches.getHistory", { matchId });
  await desk.call("matches.restore", { matchId, revision: changes[0].revision });
}

test("a cleared match is restored with its extra time and its kicks", async () => {
  await send(desk, matchId, ...TAPS);
  const { shootOut } = await readMatch();
  await send(desk, matchId, { type: "takeBack" });

  await undoLastChange();

  expect(await readMatch()).toMatchObject({
    extraTime: true,
    shootOut: { ...FOUR_TWO, kicks: shootOut.kicks },
  });
});

test("a match restored to before its result has no shoot-out", async () => {
  await send(desk, matchId, { ...aResult(0, 0), shootOut: FOUR_TWO });

  await undoLastChange();

  expect(await readMatch()).not.toHaveProperty("shootOut");
});

test("the owner can take a proposal's shoot-out over the stated one", async () => {
  await send(desk, matchId, { ...aResult(0, 0), shootOut: { homeScore: 2, awayScore: 4 } });
  const reporter = await server.anEditor();
  const commands = TAPS.map((tap) => ({ ...tap, at: Date.now() }));
  const { id } = await reporter.call("proposals.send", { matchId, kind: "taps", commands });
  const { outcomes } = await desk.call("proposals.preview", { id });

  await desk.call("proposals.accept", { id, score: outcomes[1].score });

  expect((await readMatch()).shootOut).toMatchObject(FOUR_TWO);
});

test("Home's news has the shoot-out's score, and not its kicks", async () => {
  await send(desk, matchId, ...TAPS);

  expect((await server.read(`feed/result-${matchId}`)).match.shootOut).toEqual(FOUR_TWO);
});
