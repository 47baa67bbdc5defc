import { readStandings } from "../../dev/readStandings.js";
import { aMigratedServer } from "../support/formats.js";
import { aGemAbout, publish } from "../support/forms.js";
import { aLeague, aLineup, aPlayer, aResult, aTeam, randomId, send } from "../support/league.js";
import { anUpdate } from "../support/press.js";
import { aServer } from "../support/server.js";

describe("the articles to review", () => {
  let server, owner, league, Aurora, playerId, matchId;

  const articles = () => owner.call("newsroom.listArticlesToReview", { playerId });
  const aReport = (fields, action = "reports.publishReport") =>
    publish(owner, action, { title: "Tre punti", body: "Vince l'Aurora.", ...fields }, matchId);

  beforeEach(async () => {
    server = aServer();
    owner = await server.anEditor();
    league = await aLeague(owner, { category: "u15", teamNames: ["Aurora", "Borgo"] });
    Aurora = league.teams.Aurora;
    playerId = await aPlayer(owner, Aurora, { firstName: "Tancredi", lastName: "Angiolillo" });
    matchId = await league.aMatch();
    await send(owner, matchId, aResult(1, 0));
  });

  test("are the columns about the player, and the reports and analyses with the surname", async () => {
    const columnId = await aGemAbout(owner, playerId, { title: "Un talento" });
    await aReport({ body: "Decide ANGIOLILLO, di testa." });
    await publish(owner, "reports.publishAnalysis", { body: "Tutto passa da Angiolillo." }, Aurora);

    const common = { ownerId: owner.id, isLikely: true };
    expect(await articles()).toEqual([
      { kind: "analysis", id: Aurora, title: "Aurora", ...common },
      { kind: "column", id: columnId, title: "Un talento", ...common },
      { kind: "report", id: matchId, title: "Aurora – Borgo", ...common },
    ]);
  });

  test("include a title about a team that he has left", async () => {
    await aReport({ title: "Decide Angiolillo" });
    const teamId = await aTeam(owner, { name: "Lontana", category: "u16" });

    await owner.call("newsroom.transferPlayer", { playerId, teamId });

    expect(await articles()).toMatchObject([{ kind: "report", id: matchId }]);
  });

  test("include a team-mate's rating whose comment names him, until it is corrected", async () => {
    const mateId = await aPlayer(owner, Aurora);
    const comment = (text) =>
      owner.call("reports.saveRatings", { matchId, ratings: {}, comments: { [mateId]: text } });
    await send(owner, matchId, aLineup("home", [mateId]));

    await comment("Serve l'assist ad Angiolillo.");
    expect(await articles()).toMatchObject([{ kind: "ratings", id: matchId, isLikely: true }]);

    await comment("Serve l'assist.");
    expect(await articles()).toEqual([]);
  });

  test("include an update that names him, until it is removed", async () => {
    const liveId = await league.aMatch("Borgo", "Aurora", { matchday: 2 });
    await send(owner, liveId, { type: "start" });

    await owner.call("matches.saveUpdate", anUpdate(liveId, "Palo di Angiolillo."));
    expect(await articles()).toMatchObject([{ kind: "commentary", id: liveId, isLikely: true }]);

    await owner.call("matches.saveUpdate", anUpdate(liveId, null));
    expect(await articles()).toEqual([]);
  });

  test("include a draft", async () => {
    await aReport({ analysis: "Angiolillo parte largo." }, "reports.saveReport");

    expect(await articles()).toMatchObject([{ kind: "report", id: matchId }]);
  });

  test("give nothing of a colleague's draft but whom to ask", async () => {
    const colleague = await server.anEditor();
    const gem = { kind: "gemme", playerIds: [playerId], title: "Riservato", body: "Corre." };
    await publish(colleague, "columns.save", gem);

    expect(await articles()).toMatchObject([
      { title: "Bozza non pubblicata", ownerId: colleague.id },
    ]);
  });

  test("put his full name before a surname that may be someone else's", async () => {
    const otherId = await aPlayer(owner, league.teams.Borgo);
    await aGemAbout(owner, otherId, { title: "Parla mister Angiolillo" });
    await aGemAbout(owner, otherId, { title: "Come Tancredi Angiolillo" });

    expect(await articles()).toMatchObject([
      { title: "Come Tancredi Angiolillo", isLikely: true },
      { title: "Parla mister Angiolillo", isLikely: false },
    ]);
  });

  describe("once the name is taken out of a report", () => {
    const correct = (action) =>
      owner.call(action, { id: matchId, version: 1, formId: randomId(), fields: { body: "1–0." } });

    beforeEach(() => aReport({ body: "Segna Angiolillo." }));

    test("keep it while readers still get the old text", async () => {
      await correct("reports.saveReport");

      expect(await articles()).toHaveLength(1);
    });

    test("drop it when the correction is published", async () => {
      await correct("reports.publishReport");

      expect(await articles()).toEqual([]);
    });
  });

  test("cost no more reads when there are more texts", async () => {
    async function readsOfTheList() {
      const readsBefore = global.firestoreMeter.totals.reads;
      await articles();
      return global.firestoreMeter.totals.reads - readsBefore;
    }

    const withNoText = await readsOfTheList();
    const otherId = await aPlayer(owner, Aurora);
    await Promise.all([aReport(), aGemAbout(owner, otherId), aGemAbout(owner, otherId)]);

    expect(await readsOfTheList()).toBe(withNoText);
  });

  test("keep no word of a deleted text in their index", async () => {
    const id = await aGemAbout(owner, playerId);

    await owner.call("columns.remove", { id });

    expect((await server.db.collection("textIndex").get()).size).toBe(0);
  });
});

test("a text that the first release stored is found", async () => {
  const server = await aMigratedServer(1);
  const [{ playerId }] = (await readStandings(server.db, "u15-2025")).scorers;

  const articles = await server.users.desk.call("newsroom.listArticlesToReview", { playerId });

  expect(articles).toMatchObject([{ kind: "column", id: "gem" }]);
});
