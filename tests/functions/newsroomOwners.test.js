import { aGemAbout, edit, publish } from "../support/forms.js";
import { aLeague, aPlayer, aResult, aTeam, create, randomId, send } from "../support/league.js";
import { aServer } from "../support/server.js";
import { setUpOnce } from "../support/setUpOnce.js";

const REFUSED = { code: "permission-denied" };

const server = aServer();
let desk;
let reporter;
let photographer;
let league;
let matchId;

beforeAll(async () => {
  desk = await server.anEditor("desk");
  reporter = await server.anEditor("reporter");
  photographer = await server.anEditor("photographer");
});

setUpOnce(server, async () => {
  league = await aLeague(desk, { teamNames: ["Aurora", "Borgo"] });
  matchId = await league.aMatch();
});

const handOver = (from, kind, id, to) =>
  from.call("newsroom.handOver", { kind, id, toEditorId: to.id });
const assign = (assignees) => desk.call("newsroom.assignMatch", { matchId, assignees });

/** The names of the owners of a match, of its report and of its media. */
async function ownersOf(id) {
  const { ownerId, reportOwnerId, mediaOwnerId } = await server.read(`matches/${id}`);
  const nameOf = (editorId) =>
    [desk, reporter, photographer].find((editor) => editor.id === editorId).displayName;
  return [ownerId, reportOwnerId, mediaOwnerId].map(nameOf);
}

describe("a handover", () => {
  test("lets the colleague change a team, and no longer its first owner", async () => {
    await handOver(desk, "team", league.teams.Aurora, reporter);

    await edit(server, reporter, "Team", league.teams.Aurora, { suffix: "sq.B" });

    await expect(
      edit(server, desk, "Team", league.teams.Aurora, { suffix: "sq.C" }),
    ).rejects.toMatchObject(REFUSED);
    expect((await server.read(`teams/${league.teams.Aurora}`)).name).toBe("Aurora sq.B");
  });

  test("of a team takes its owner's players along, and nobody else's", async () => {
    const ownId = await aPlayer(desk, league.teams.Aurora);
    const othersId = await aPlayer(desk, league.teams.Aurora);
    await handOver(desk, "player", othersId, photographer);

    await handOver(desk, "team", league.teams.Aurora, reporter);

    expect((await server.read(`players/${ownId}`)).ownerId).toBe(reporter.id);
    expect((await server.read(`players/${othersId}`)).ownerId).toBe(photographer.id);
  });

  test("of a competition takes along the parts of its matches that were not assigned", async () => {
    await assign({ mediaOwnerId: photographer.id });

    await handOver(desk, "competition", league.id, reporter);

    expect(await ownersOf(matchId)).toEqual(["reporter", "reporter", "photographer"]);
    expect((await server.read(`matches/${matchId}`)).editorIds).not.toContain(desk.id);
  });

  test("of a match moves only the parts that the reporter holds", async () => {
    await assign({ ownerId: reporter.id });

    await handOver(reporter, "match", matchId, photographer);

    expect(await ownersOf(matchId)).toEqual(["photographer", "desk", "desk"]);
  });

  test("of a column gives its draft to the colleague", async () => {
    const columnId = await aGemAbout(desk, await aPlayer(desk, league.teams.Aurora));

    await handOver(desk, "column", columnId, reporter);

    expect((await server.read(`columnDrafts/${columnId}`)).ownerId).toBe(reporter.id);
  });

  test.each(["competition", "match", "player", "column"])(
    "of a %s is refused to another editor",
    async (kind) => {
      const player = await aPlayer(desk, league.teams.Aurora);
      const ids = {
        competition: league.id,
        match: matchId,
        player,
        column: await aGemAbout(desk, player),
      };

      await expect(handOver(reporter, kind, ids[kind], reporter)).rejects.toMatchObject(REFUSED);
    },
  );

  test("to someone who is no editor is refused", async () => {
    const reader = await server.aReader();

    await expect(handOver(desk, "competition", league.id, reader)).rejects.toThrow(
      "non fa parte della redazione",
    );
  });
});

describe("Affida", () => {
  test("leaves all three parts to the competition's owner by default", async () => {
    expect(await ownersOf(matchId)).toEqual(["desk", "desk", "desk"]);
  });

  test("lets each editor write only their part", async () => {
    await assign({ ownerId: reporter.id, mediaOwnerId: photographer.id });
    const report = { title: "Vince l'Aurora", body: "Basta un gol." };

    await expect(send(desk, matchId, aResult(1, 0))).rejects.toMatchObject(REFUSED);
    await expect(send(photographer, matchId, aResult(1, 0))).rejects.toMatchObject(REFUSED);
    await expect(send(reporter, matchId, aResult(1, 0))).resolves.toMatchObject({
      match: { homeScore: 1 },
    });
    await expect(publish(reporter, "reports.publishReport", report, matchId)).rejects.toMatchObject(
      REFUSED,
    );
  });

  test("keeps a part that it does not name", async () => {
    await assign({ ownerId: reporter.id });

    await assign({ mediaOwnerId: photographer.id });

    expect(await ownersOf(matchId)).toEqual(["reporter", "desk", "photographer"]);
  });

  test("is taken back when the reporter's phone dies, and the desk enters the result", async () => {
    await assign({ ownerId: reporter.id });
    await send(reporter, matchId, { type: "start" });

    await assign({ ownerId: null });
    const { match } = await send(desk, matchId, aResult(2, 0));

    expect(match).toMatchObject({ status: "finished", homeScore: 2, editorIds: [desk.id] });
  });

  test("covers one whole matchday and no other", async () => {
    const sameDayId = await league.aMatch("Borgo", "Aurora");
    const laterId = await league.aMatch("Borgo", "Aurora", { matchday: 2 });
    const assignees = { reportOwnerId: reporter.id };

    await desk.call("newsroom.assignMatchday", {
      competitionId: league.id,
      matchday: 1,
      assignees,
    });

    expect(await ownersOf(matchId)).toEqual(["desk", "reporter", "desk"]);
    expect(await ownersOf(sameDayId)).toEqual(["desk", "reporter", "desk"]);
    expect(await ownersOf(laterId)).toEqual(["desk", "desk", "desk"]);
  });

  test("is not for the reporter to change", async () => {
    await assign({ ownerId: reporter.id });
    const input = { matchId, assignees: { mediaOwnerId: reporter.id } };

    await expect(reporter.call("newsroom.assignMatch", input)).rejects.toMatchObject(REFUSED);
  });

  test("names editors only", async () => {
    const reader = await server.aReader();

    await expect(assign({ ownerId: reader.id })).rejects.toThrow("non fa parte della redazione");
  });

  test("does not let the reporter move the match into a competition of their own", async () => {
    await assign({ ownerId: reporter.id });
    const competitionId = await create(reporter, "Competition", league.fields);

    await expect(edit(server, reporter, "Match", matchId, { competitionId })).rejects.toMatchObject(
      REFUSED,
    );
  });
});

describe("an assigned reporter", () => {
  const AWARD = { type: "award", awarded: { homeScore: 0, awayScore: 3 } };

  test("may change the kick-off and the ground", async () => {
    const changes = { day: "2026-10-17", time: "18:00", venue: "Comunale" };
    await assign({ ownerId: reporter.id });

    await edit(server, reporter, "Match", matchId, changes);

    expect(await server.read(`matches/${matchId}`)).toMatchObject(changes);
  });

  test.each([
    ["teams", ({ Aurora, Borgo }) => ({ homeTeamId: Borgo, awayTeamId: Aurora })],
    ["matchday", () => ({ matchday: 2 })],
  ])("may not change the %s", async (_, changesFor) => {
    await assign({ ownerId: reporter.id });

    const saving = edit(server, reporter, "Match", matchId, changesFor(league.teams));

    await expect(saving).rejects.toThrow("solo chi cura la competizione");
  });

  test("may not award the match", async () => {
    await assign({ ownerId: reporter.id });

    await expect(send(reporter, matchId, AWARD)).rejects.toMatchObject(REFUSED);
  });

  test("may not remove the desk's award by clearing the match", async () => {
    await send(desk, matchId, AWARD);
    await assign({ ownerId: reporter.id });

    await expect(send(reporter, matchId, { type: "takeBack" })).rejects.toMatchObject(REFUSED);
  });
});

describe("a player added at the pitch", () => {
  async function addAtPitch(id, teamId = league.teams.Aurora) {
    await assign({ ownerId: reporter.id });
    return reporter.call("newsroom.addPlayerAtPitch", {
      id,
      matchId,
      fields: { lastName: "Rosi", teamId },
    });
  }

  test("passes to the team's owner", async () => {
    expect(await addAtPitch(randomId())).toMatchObject({ name: "Rosi", ownerId: desk.id });
  });

  test("keeps the desk's correction when the reporter's phone sends them again", async () => {
    const { id } = await addAtPitch(randomId());
    await edit(server, desk, "Player", id, { lastName: "Rossi" });

    await addAtPitch(id);

    expect((await server.read(`players/${id}`)).name).toBe("Rossi");
  });

  test("joins one of the two teams", async () => {
    await expect(addAtPitch(randomId(), await aTeam(desk))).rejects.toThrow(
      "non gioca questa partita",
    );
  });
});
