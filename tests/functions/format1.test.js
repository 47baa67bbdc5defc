import { httpBytes } from "../../dev/httpBytes.js";
import { readStandings } from "../../dev/readStandings.js";
import { findDifferences } from "../../scripts/recount/findDifferences.js";
import { aMigratedServer, readFormatFile } from "../support/formats.js";
import { anEvent, send } from "../support/league.js";

// What these tests assert must hold after every later migration, so none of them is ever loosened.

const ECCELLENZA = "30c9f292c9657136c06495d4";
const OLD = readFormatFile(1, "documents");

function oldIdsIn(collection) {
  return Object.keys(OLD)
    .map((path) => path.split("/"))
    .filter((parts) => parts.length === 2 && parts[0] === collection)
    .map(([, id]) => id);
}

function pick(object, fields) {
  return Object.fromEntries(fields.map((field) => [field, object[field]]));
}

let server, desk, reporter, subscriber, parent;

beforeAll(async () => {
  server = await aMigratedServer(1);
  ({ desk, reporter, subscriber, parent } = server.users);
});

async function documentsOf(user, collection) {
  const { docs } = await server.db.collection(collection).where("userId", "==", user.id).get();
  return docs.map((snapshot) => snapshot.data());
}

describe("matches", () => {
  const readState = (matchId) => desk.call("matches.getRecord", { matchId });

  test.each(oldIdsIn("matches"))("%s keeps its fixture, score and owners", async (id) => {
    const fixture = ["competitionId", "homeTeamId", "awayTeamId", "matchday", "day", "time"];
    const owners = ["ownerId", "reportOwnerId", "mediaOwnerId"];

    const { match } = await readState(id);

    const fields = [...fixture, "homeScore", "awayScore", ...owners];
    expect(match).toMatchObject(pick(OLD[`matches/${id}`], fields));
  });

  test.each(oldIdsIn("matchSheets"))("%s keeps its events, line-ups and ratings", async (id) => {
    const { events, lineups, ratings } = OLD[`matchSheets/${id}`];
    const gistOf = (event) => pick(event, ["type", "teamId", "minute", "addedTime"]);

    const { record } = await readState(id);

    expect(record).toMatchObject({ events: events.map(gistOf), lineups, ratings });
  });

  test.each([
    ["monte-aurora", { status: "scheduled" }],
    ["colle-fonte", { status: "postponed" }],
    ["monte-pievevecchia", { status: "finished", isRecovery: true }],
    ["aurora-colle", { status: "live", clock: { period: 1, stoppedAt: null } }],
    ["borgo-pieve", { status: "halftime" }],
    ["pievevecchia-borgo", { status: "suspended" }],
    ["borgo-colle", { status: "finished", awarded: { homeScore: 3, awayScore: 0 } }],
    ["pieve-fonte", { status: "finished", awarded: { bothLose: true } }],
    ["fonte-monte", { status: "finished", reopened: true }],
  ])("%s still stands at %j", async (id, standing) => {
    expect((await readState(id)).match).toMatchObject(standing);
  });

  test("minutes follow the substitutions, the red cards and the reporter's override", async () => {
    const { home, away } = await subscriber.call("stats.getBoxScore", { matchId: "aurora-borgo" });

    const lines = [...home.starters, ...home.bench, ...away.starters];
    const minutes = Object.fromEntries(lines.map((line) => [line.playerId, line.minutes]));
    expect(minutes).toMatchObject({ bianchi: 60, verdi: 30, ferri: 85, longo: 70, sala: 80 });
  });
});

describe("tables", () => {
  test.each(oldIdsIn("standings"))("%s keeps its table and scorers", async (id) => {
    const { table, scorers } = OLD[`standings/${id}`];

    expect(await readStandings(server.db, id)).toMatchObject({
      table,
      scorers: scorers.map((scorer) => pick(scorer, ["name", "teamId", "goals", "penalties"])),
    });
  });

  test("the old documents, whose names nothing would keep up to date, are gone", async () => {
    expect((await server.db.collection("standings").get()).size).toBe(0);
  });
});

describe("profiles", () => {
  const readPlayer = (playerId) => subscriber.call("stats.getPlayerProfile", { playerId });
  const shownPlayerIds = oldIdsIn("players").filter((id) => !OLD[`players/${id}`].hidden);

  test.each(shownPlayerIds)("%s keeps his name, team and details", async (id) => {
    const { player } = await readPlayer(id);

    expect(player).toMatchObject({
      ...pick(OLD[`players/${id}`], ["name", "teamId", "teamName"]),
      ...pick(OLD[`playerDetails/${id}`], ["birthYear", "position", "strengths"]),
    });
  });

  test("a career adds up both seasons", async () => {
    const { career } = await readPlayer("rossi");

    expect(career).toMatchObject({ appearances: 3, minutes: 270, goals: 4, ratedMatches: 2 });
  });

  test("a transferred player's seasons stay with the teams that he played for", async () => {
    const { seasons } = await readPlayer("marini");

    expect(seasons).toMatchObject([
      { season: "2024/25", spells: [{ team: { name: "Colle" } }] },
      { season: "2025/26", spells: [{ team: { name: "Pieve" } }] },
    ]);
  });

  test.each(oldIdsIn("teamMatches"))("team %s keeps its competitions", async (teamId) => {
    const matches = Object.values(OLD[`teamMatches/${teamId}`].matches);

    const { competitions } = await subscriber.call("stats.getTeamProfile", { teamId });

    expect(new Set(competitions.map(({ id }) => id))).toEqual(
      new Set(matches.map(({ competition }) => competition.id)),
    );
  });

  test("a team's season explains its penalty", async () => {
    const { season } = await subscriber.call("stats.getTeamProfile", { teamId: "aurora" });

    expect(season).toMatchObject({
      records: { overall: { position: 1, points: 3, won: 1, drawn: 1 } },
      penalties: [{ points: 1, reason: "Tesseramento irregolare" }],
    });
  });
});

describe("the hidden top scorer", () => {
  let playerId;

  beforeAll(async () => {
    [{ playerId }] = (await readStandings(server.db, "u15-2025")).scorers;
  });

  test("keeps his goals, under his initials", async () => {
    const profile = await subscriber.call("stats.getPlayerProfile", { playerId });

    expect(profile).toMatchObject({ player: { name: "T. Z." }, career: { goals: 2 } });
  });

  test("keeps his name for his editor", async () => {
    const player = await desk.call("newsroom.getPlayer", { playerId });

    expect(player).toMatchObject({ lastName: "Zanetti", birthYear: 2011, hidden: true });
  });

  test("is still followed", async () => {
    const follows = await documentsOf(parent, "follows");

    expect(follows.map(({ targetId }) => targetId)).toContain(playerId);
  });

  test("is still the subject of his column", async () => {
    expect((await server.read("columns/gem")).playerIds).toEqual([playerId]);
  });
});

describe("writing", () => {
  test.each(["aurora-borgo", "aurora-lago-2024"])("%s keeps its report", async (matchId) => {
    const report = await subscriber.call("reports.getReport", { matchId });

    expect(report).toMatchObject(OLD[`reports/${matchId}`].published);
  });

  test("a published column is unchanged", async () => {
    expect(await server.read("columns/top")).toMatchObject(OLD["columns/top"]);
  });

  test("readers get the published analysis, not its later draft", async () => {
    const { analysis } = await subscriber.call("stats.getTeamProfile", { teamId: "aurora" });

    expect(analysis).toBe("Difende a quattro e riparte.");
  });

  test("the later draft of an analysis opens for its writer", async () => {
    expect(await desk.call("reports.getAnalysisDraft", { id: "aurora" })).toMatchObject({
      status: "changed",
      fields: { body: "Da ottobre difende a tre." },
    });
  });

  test("an unpublished report opens for its writer", async () => {
    expect(await reporter.call("reports.getReportDraft", { id: "pieve-aurora" })).toMatchObject({
      status: "draft",
      fields: { title: "Un punto a testa", body: "Primo tempo senza emozioni." },
    });
  });

  test("an unpublished column opens for its writer", async () => {
    expect(await desk.call("columns.getDraft", { id: "gem-draft" })).toMatchObject({
      status: "draft",
      fields: { title: "Il prossimo talento", playerIds: ["orlandi"] },
    });
  });
});

describe("readers", () => {
  test("follows keep their targets and switches", async () => {
    expect(await documentsOf(subscriber, "follows")).toMatchObject([
      { targetType: "competition", targetId: "eccellenza-2024", notify: { goal: false } },
      { targetType: "player", targetId: "rossi", notify: { start: false, goal: true } },
    ]);
  });

  test("a player's follow hears of moved matches and photos, and a league's does not", async () => {
    expect(await documentsOf(subscriber, "follows")).toMatchObject([
      { targetType: "competition", notify: { change: false, photos: false } },
      { targetType: "player", notify: { change: true, photos: true } },
    ]);
  });

  test.each(oldIdsIn("pushTokens"))("phone %s keeps its account", async (token) => {
    expect(await server.read(`pushTokens/${token}`)).toMatchObject(OLD[`pushTokens/${token}`]);
  });

  test("a lapsed subscription unlocks nothing", async () => {
    const reading = parent.call("reports.getReport", { matchId: "aurora-borgo" });

    await expect(reading).rejects.toMatchObject({ code: "permission-denied" });
  });

  test.each([
    ["photos_1", "image/jpeg"],
    ["match_video", "video/mp4"],
  ])("a purchase of %s still downloads", async (productId, contentType) => {
    const purchases = await documentsOf(parent, "purchases");
    const [mediaId] = purchases.find((purchase) => purchase.productId === productId).mediaIds;

    const { url } = await parent.call("media.getOriginal", { mediaId });

    const download = await httpBytes(url);
    expect(download).toMatchObject({ status: 200, headers: { "content-type": contentType } });
  });

  test("a refunded photo stays locked", async () => {
    const [{ mediaIds }] = await documentsOf(subscriber, "purchases");

    const download = subscriber.call("media.getOriginal", { mediaId: mediaIds[0] });

    await expect(download).rejects.toMatchObject({ code: "permission-denied" });
  });
});

describe("once the live match has had a goal and its whistles", () => {
  let afterMatch;

  beforeAll(async () => {
    afterMatch = await aMigratedServer(1);
    const goal = anEvent("goal", "aurora", { minute: 17, playerId: "rossi" });
    const whistles = ["endFirstHalf", "startSecondHalf", "finish"].map((type) => ({ type }));
    await send(afterMatch.users.reporter, "aurora-colle", goal, ...whistles);
  });

  test("the table counts its goals from before and after the migration", async () => {
    const { table } = await readStandings(afterMatch.db, ECCELLENZA);

    expect(table[0]).toMatchObject({ teamId: "aurora", played: 3, gf: 5, ga: 2, points: 6 });
  });

  test("a recount finds no difference", async () => {
    expect(await findDifferences(afterMatch.db)).toEqual([]);
  });
});
