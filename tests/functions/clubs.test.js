import { upload } from "../../dev/mediaCalls.js";
import { renamedFrom } from "../../functions/domain/teams/club.js";
import { readQuery } from "../../functions/lib/documents.js";
import { edit } from "../support/forms.js";
import { aLeague, aResult, aTeam, send } from "../support/league.js";
import { aJpeg, statusOf } from "../support/media.js";
import { aServer } from "../support/server.js";

const server = aServer();
let editor;

beforeAll(async () => {
  editor = await server.anEditor();
});

const change = (kind, id, changes) => edit(server, editor, kind, id, changes);
const readTeam = (id) => server.read(`teams/${id}`);
const readClub = (id) => server.read(`clubs/${id}`);

async function readFollowedIds(reader) {
  const follows = await readQuery(server.db.collection("follows").where("userId", "==", reader.id));
  return follows.map(({ targetId }) => targetId).sort();
}

describe("a new team", () => {
  test("never joins a club for having its name", async () => {
    const clubId = await aTeam(editor, { name: "Aurora" });

    const teamId = await aTeam(editor, { name: "Aurora", category: "u15" });

    expect((await readTeam(teamId)).clubId).not.toBe(clubId);
  });

  test("may be its club's second in a category", async () => {
    const clubId = await aTeam(editor, { name: "Valdirana" });

    const teamId = await aTeam(editor, { name: "Valdirana sq.B", clubId });

    expect(await readTeam(teamId)).toMatchObject({ clubId, name: "Valdirana sq.B" });
  });

  test("that is a second team founds a club without its suffix", async () => {
    const id = await aTeam(editor, { name: "Valdirana sq.B" });

    expect((await readClub(id)).name).toBe("Valdirana");
  });

  test("corrected after a lost reply corrects its new club too", async () => {
    const form = { id: "resent", version: 0, formId: "form" };
    const save = (name) =>
      editor.call("newsroom.saveTeam", { ...form, fields: { name, category: "u18" } });
    await save("Aurroa");

    await save("Aurora");

    expect((await readClub("resent")).name).toBe("Aurora");
  });
});

describe("a club's crest", () => {
  let clubId, youthId, crestUrl;

  beforeEach(async () => {
    clubId = await aTeam(editor);
    youthId = await aTeam(editor, { clubId, category: "u15" });
    await upload(editor, "crest", clubId, await aJpeg());
    ({ crestUrl } = await readClub(clubId));
  });

  test("is given to all its teams", async () => {
    expect(await readTeam(youthId)).toMatchObject({ crestUrl: expect.stringContaining(crestUrl) });
  });

  test("stays up when a team leaves the club", async () => {
    await change("Team", youthId, { clubId: await aTeam(editor, { name: "Borgo" }) });

    expect(await statusOf(crestUrl)).toBe(200);
  });
});

describe("a club that is renamed for 2027/28", () => {
  let league, nextId, clubId, matchId, reader;

  const nameIn = async (competitionId) =>
    (await server.read(`competitions/${competitionId}`)).teams[clubId].name;

  beforeAll(async () => {
    league = await aLeague(editor, { teamNames: ["Aurora", "Borgo"] });
    clubId = league.teams.Aurora;
    matchId = await league.aMatch();
    await send(editor, matchId, aResult(1, 0));
    nextId = (await aLeague(editor, { teamNames: [], season: "2027/28", teamIds: [clubId] })).id;
    reader = await server.aReader();
    await reader.call("alerts.followClub", { clubId });

    const newName = { name: "Alba", shortName: null, season: "2027/28" };
    await change("Club", clubId, renamedFrom(await readClub(clubId), newName));
  });

  test("has the new name in that season", async () => {
    expect(await nameIn(nextId)).toBe("Alba");
  });

  test("keeps the old name in the table and matches of 2026/27", async () => {
    expect(await nameIn(league.id)).toBe("Aurora");
    expect((await server.read(`matches/${matchId}`)).homeTeam.name).toBe("Aurora");
  });

  test("keeps its followers", async () => {
    expect(await readFollowedIds(reader)).toEqual([clubId]);
  });

  test("is found by both names", async () => {
    expect((await readTeam(clubId)).searchWords).toMatchObject({ aurora: true, alba: true });
  });

  test("can still have its old name corrected", async () => {
    await change("Club", clubId, { formerNames: [{ name: "L'Aurora", lastSeason: "2026/27" }] });

    expect([await nameIn(league.id), await nameIn(nextId)]).toEqual(["L'Aurora", "Alba"]);
  });
});

test("a corrected misspelling reaches every team and every season", async () => {
  const clubId = await aTeam(editor, { name: "Aurroa" });
  const teamNames = ["Aurroa sq.B", "Borgo"];
  const clubIds = { "Aurroa sq.B": clubId };
  const matchId = await (await aLeague(editor, { teamNames, clubIds, season: "2020/21" })).aMatch();

  await change("Club", clubId, { name: "Aurora" });

  expect((await server.read(`matches/${matchId}`)).homeTeam.name).toBe("Aurora sq.B");
});

test("following a club follows its teams, but for an archived one", async () => {
  const clubId = await aTeam(editor);
  const youthId = await aTeam(editor, { clubId, category: "u15" });
  const id = await aTeam(editor, { clubId, category: "femminile" });
  await editor.call("newsroom.setArchived", { kind: "team", id, archived: true });
  const reader = await server.aReader();

  await reader.call("alerts.followClub", { clubId });

  expect(await readFollowedIds(reader)).toEqual([clubId, youthId].sort());
});

describe("a club", () => {
  test("cannot be deleted while it has a team", async () => {
    const deleting = editor.call("newsroom.deleteClub", { id: await aTeam(editor) });

    await expect(deleting).rejects.toThrow("ha delle squadre");
  });

  test("outlives its first team", async () => {
    const id = await aTeam(editor);
    await aTeam(editor, { clubId: id, category: "u15" });

    await editor.call("newsroom.deleteTeam", { id });

    expect((await readClub(id)).name).toBe("Aurora");
  });

  test("stays with its owner when one of its two teams is handed over", async () => {
    const id = await aTeam(editor);
    await aTeam(editor, { clubId: id, category: "u15" });
    const { id: toEditorId } = await server.anEditor();

    await editor.call("newsroom.handOver", { kind: "team", id, toEditorId });

    expect((await readClub(id)).ownerId).toBe(editor.id);
  });
});

describe("an imported team", () => {
  async function clubIdsAfterImport(home, away) {
    const { id: competitionId } = await aLeague(editor, { teamNames: [], category: "u14" });
    const source = { text: `Giornata;Data;Casa;Ospite\n1;18/10/2026;${home};${away}` };
    await editor.call("imports.importSpreadsheet", { competitionId, kind: "calendar", source });
    const { teamIds } = await server.read(`competitions/${competitionId}`);
    return Promise.all(teamIds.map(async (id) => (await readTeam(id)).clubId));
  }

  test("is proposed to the club that has its spelling", async () => {
    const clubId = await aTeam(editor, { name: "Montebrullo" });
    await change("Club", clubId, { spellings: ["Brullo Monte 1921"] });

    expect(await clubIdsAfterImport("BRULLO MONTE 1921", "Pratosecco")).toContain(clubId);
  });

  test("has to be asked about when two clubs have its name", async () => {
    await aTeam(editor, { name: "Libertas" });
    await aTeam(editor, { name: "Libertas" });

    await expect(clubIdsAfterImport("Libertas", "Ponte")).rejects.toThrow("Indica se «Libertas»");
  });

  test("with sq.B is another team of its club, never a spelling of the first", async () => {
    const clubIds = await clubIdsAfterImport("Roccafumo", "Roccafumo sq.B");

    expect(clubIds).toEqual([clubIds[0], clubIds[0]]);
  });
});
