import { readStandings } from "../../dev/readStandings.js";
import { aClubResult, aDerbyWithCorrespondents } from "../support/correspondents.js";
import { aResult, send } from "../support/league.js";
import { aServer } from "../support/server.js";
import { setUpOnce } from "../support/setUpOnce.js";

const server = aServer();
let desk;
let derby;

beforeAll(async () => {
  desk = await server.anEditor();
});

setUpOnce(server, async () => {
  derby = await aDerbyWithCorrespondents(server, desk);
});

describe("where agreed results are published at once", () => {
  beforeEach(() =>
    desk.call("correspondents.setPublishing", { competitionId: derby.league.id, publishes: true }),
  );

  test("two clubs that agree publish the result, each with its own scorers", async () => {
    const [riva, zola, mistaken] = [
      await derby.aScorer("Riva"),
      await derby.aScorer("Zola", "Borgo"),
      await derby.aScorer("Sau", "Borgo"),
    ];

    await derby.sendResult(derby.ofBorgo, aClubResult(1, 1, { away: [zola] }));
    await derby.sendResult(derby.ofAurora, aClubResult(1, 1, { home: [riva], away: [mistaken] }));

    expect(await derby.storedResult()).toBe("1-1");
    expect(await derby.storedScorers()).toEqual(["Riva", "Zola"]);
    expect(await derby.proposalOf(derby.ofBorgo)).toMatchObject({
      status: "accepted",
      decidedBy: null,
    });
  });

  test("two results sent at the same moment still meet", async () => {
    await Promise.all([derby.sendResult(derby.ofAurora), derby.sendResult(derby.ofBorgo)]);

    expect(await derby.storedResult()).toBe("2-1");
  });

  test("a typed name waits for the desk", async () => {
    const typed = derby.aNewScorer("Deiana");
    await derby.sendResult(derby.ofAurora, aClubResult(1, 0, { home: [typed.id] }), {
      newPlayers: [typed],
    });
    await derby.sendResult(derby.ofBorgo, aClubResult(1, 0));
    expect(await derby.storedScorers()).toEqual([null]);

    await derby.acceptOf(derby.ofAurora);

    expect(await derby.storedScorers()).toEqual(["Deiana"]);
  });

  test.each([
    ["one person for both clubs", () => [derby.teamIds]],
    ["one club and a person who speaks for both", () => [derby.teamIds, [derby.teamIds[0]]]],
    ["two people of one club", () => [[derby.teamIds[0]], [derby.teamIds[0]]]],
  ])("%s: no agreement", async (_, clubsOfSenders) => {
    for (const clubIds of clubsOfSenders())
      await derby.sendResult(await derby.aCorrespondent(...clubIds));

    expect(await derby.storedResult()).toBe("scheduled");
  });

  async function assignMatch() {
    const assignees = { ownerId: (await server.anEditor()).id };
    await desk.call("newsroom.assignMatch", { matchId: derby.matchId, assignees });
  }

  async function handOverLeague() {
    const toEditorId = (await server.anEditor()).id;
    await desk.call("newsroom.handOver", { kind: "competition", id: derby.league.id, toEditorId });
  }

  const OBSTACLES = {
    "the first club has changed its mind": () =>
      derby.sendResult(derby.ofAurora, aClubResult(3, 1)),
    "the first sender was removed": () =>
      desk.call("correspondents.remove", { clubId: derby.teamIds[0], userId: derby.ofAurora.id }),
    "the desk has declined the first": async () =>
      desk.call("proposals.decline", await derby.proposalOf(derby.ofAurora)),
    "the match has begun": () => send(desk, derby.matchId, { type: "start" }),
    "the match has a result": () => send(desk, derby.matchId, aResult(0, 0)),
    "the match is a reporter's": assignMatch,
    "the competition has a new owner": handOverLeague,
  };

  test.each(Object.keys(OBSTACLES))("nothing is published if %s", async (obstacle) => {
    await derby.sendResult(derby.ofAurora);
    await OBSTACLES[obstacle]();
    const before = await derby.storedResult();

    await derby.sendResult(derby.ofBorgo);

    expect(await derby.storedResult()).toBe(before);
    expect(await derby.proposalOf(derby.ofBorgo)).toMatchObject({ status: "pending" });
  });
});

describe("accepting all that is undisputed", () => {
  const seen = aClubResult(2, 1);
  const acceptAll = (editor = desk) =>
    editor.call("correspondents.acceptUndisputed", {
      matchIds: [derby.matchId],
      seenCommandIds: [seen.id],
    });

  beforeEach(() => derby.sendResult(derby.ofAurora, seen));

  test("takes one club's word", async () => {
    expect(await acceptAll()).toEqual({ accepted: 1, left: 0 });
    expect(await derby.storedResult()).toBe("2-1");
  });

  test.each([
    [
      "that the other club disputes",
      () => derby.sendResult(derby.ofBorgo, aClubResult(2, 2)),
      "scheduled",
    ],
    [
      "corrected since the editor saw it",
      () => derby.sendResult(derby.ofAurora, aClubResult(3, 1)),
      "scheduled",
    ],
    ["that differs from the stored one", () => send(desk, derby.matchId, aResult(3, 1)), "3-1"],
  ])("leaves a result %s", async (_, meanwhile, stored) => {
    await meanwhile();

    expect(await acceptAll()).toEqual({ accepted: 0, left: 1 });
    expect(await derby.storedResult()).toBe(stored);
  });

  test("leaves a result that would replace a stored scorer", async () => {
    const [zola, sau] = [await derby.aScorer("Zola", "Borgo"), await derby.aScorer("Sau", "Borgo")];
    await send(desk, derby.matchId, aClubResult(2, 1, { away: [zola] }));
    await derby.sendResult(derby.ofBorgo, aClubResult(2, 1, { away: [sau] }));

    expect(await acceptAll()).toEqual({ accepted: 0, left: 1 });
  });

  test("takes a girone's results in one call, and its table counts them all", async () => {
    const matchIds = [derby.matchId];
    for (let matchday = 2; matchday <= 8; matchday += 1) {
      const matchId = await derby.league.aMatch("Aurora", "Borgo", { matchday });
      await derby.sendResult(derby.ofAurora, seen, { matchId });
      matchIds.push(matchId);
    }

    await desk.call("correspondents.acceptUndisputed", { matchIds, seenCommandIds: [seen.id] });

    const { table } = await readStandings(server.db, derby.league.id);
    expect(table[0]).toMatchObject({ played: 8, points: 24 });
  });

  test("leaves a colleague's match", async () => {
    expect(await acceptAll(await server.anEditor())).toEqual({ accepted: 0, left: 1 });
  });
});
