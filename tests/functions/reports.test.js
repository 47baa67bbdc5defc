import { HOUR } from "../../functions/domain/time.js";
import { aLeague, aResult, send } from "../support/league.js";
import { A_REPORT, aForm } from "../support/press.js";
import { aServer } from "../support/server.js";

let server, editor, matchId;

beforeEach(async () => {
  server = aServer();
  editor = await server.anEditor("Rita Redattrice");
  matchId = await (await aLeague(editor, { teamNames: ["Aurora", "Borgo"] })).aMatch();
});

const publish = (form = aForm(matchId, A_REPORT)) => editor.call("reports.publishReport", form);
const readReport = () => editor.call("reports.getReport", { matchId });
const readMark = async () => (await server.read(`matches/${matchId}`)).reportPublishedAt;

test("a report can be drafted before its match is over", async () => {
  expect(await editor.call("reports.saveReport", aForm(matchId, A_REPORT))).toMatchObject({
    status: "draft",
  });
});

test("a report cannot be published while its match is being played", async () => {
  await send(editor, matchId, { type: "start" });

  await expect(publish()).rejects.toThrow("La partita è in corso: non puoi pubblicare la cronaca.");
});

describe("of a finished match", () => {
  beforeEach(() => send(editor, matchId, aResult(1, 0)));

  test("a subscriber gets the report with its analysis and byline", async () => {
    const subscriber = await server.aSubscriber();
    await publish();

    expect(await subscriber.call("reports.getReport", { matchId })).toMatchObject({
      ...A_REPORT,
      authorName: "Rita Redattrice",
    });
  });

  test("the public match says only when the report came out", async () => {
    const before = await server.read(`matches/${matchId}`);

    await publish();

    const { publishedAt } = await readReport();
    expect(await server.read(`matches/${matchId}`)).toEqual({
      ...before,
      reportPublishedAt: publishedAt,
    });
  });

  test("withdrawing the report takes its mark off the match", async () => {
    await publish();

    await editor.call("reports.withdrawReport", { id: matchId });

    expect(await readMark()).toBeNull();
  });

  test("a correction keeps the date and notes its own", async () => {
    await publish();
    const publishedAt = await readMark();
    server.letTimePass(HOUR);

    await publish(aForm(matchId, { ...A_REPORT, analysis: "" }, 1));

    const report = await readReport();
    expect(report).toMatchObject({ publishedAt, analysis: null });
    expect(report.correctedAt).toBeGreaterThanOrEqual(publishedAt + HOUR);
  });

  test("a correction shows on the public match, so that open reports are read again", async () => {
    await publish();

    await publish(aForm(matchId, { ...A_REPORT, body: "Segna Luca Neri." }, 1));

    const { correctedAt } = await readReport();
    expect((await server.read(`matches/${matchId}`)).reportCorrectedAt).toBe(correctedAt);
  });

  test("publishing twice is no correction", async () => {
    const form = aForm(matchId, A_REPORT);

    await publish(form);
    await publish(form);

    expect((await readReport()).correctedAt).toBeNull();
  });

  test("taking the result back withdraws the report and keeps its text", async () => {
    await publish();

    await send(editor, matchId, { type: "takeBack" });

    await expect(readReport()).rejects.toMatchObject({ code: "not-found" });
    expect(await editor.call("reports.getReportDraft", { id: matchId })).toMatchObject({
      status: "draft",
      fields: A_REPORT,
    });
  });

  test("a text over the limit is refused with the limit", async () => {
    const form = aForm(matchId, { ...A_REPORT, body: "a".repeat(15001) });

    await expect(publish(form)).rejects.toThrow("Testo: al massimo 15000 caratteri.");
  });
});
