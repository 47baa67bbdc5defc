import { anImporter, dumpWithoutAcceptances } from "../support/importing.js";
import { aLeague, aTeam } from "../support/league.js";
import { aPrintedCalendar } from "../support/printedCalendar.js";
import { aServer } from "../support/server.js";
import { setUpOnce } from "../support/setUpOnce.js";

const HEADER = "Giornata;Data;Casa;Ospite";
const [ONE, OTHER] = ["1;20/09/2026;Aurora;Borgo", "1;20/09/2026;Colle;Dora"];
const TWO_GIRONI = [`${HEADER};Girone`, `${ONE};A`, `${OTHER};B`];
const TWO_CATEGORIES = [`${HEADER};Categoria`, `${ONE};Under 15`, `${ONE};Under 17`];

const server = aServer();
let editor, inbox;

async function matchesByCompetition() {
  const matches = await inbox.stored("matches");
  return matches.map(({ competition, homeTeam }) => `${competition.name}: ${homeTeam.name}`).sort();
}

async function aDeskOf(fields) {
  const { id } = await aLeague(editor, { teamNames: [], ...fields });
  return anImporter(server, editor, { competitionId: id });
}

setUpOnce(server, async () => {
  editor = await server.anEditor();
  inbox = anImporter(server, editor);
});

describe("each girone goes to its own competition", () => {
  test("which is made beside the one that the import began in", async () => {
    const desk = await aDeskOf({ name: "Eccellenza Girone A" });

    await desk.save(TWO_GIRONI);

    expect(await matchesByCompetition()).toEqual([
      "Eccellenza Girone A: Aurora",
      "Eccellenza Girone B: Colle",
    ]);
  });

  test("whose category is asked once where the sheet has none", async () => {
    await inbox.saveAnswering(TWO_GIRONI, "Under 16");

    expect(await matchesByCompetition()).toEqual([
      "Under 16 Girone A: Aurora",
      "Under 16 Girone B: Colle",
    ]);
  });

  test("and a club that plays in two categories is one club", async () => {
    await inbox.save(TWO_CATEGORIES);

    expect([(await inbox.stored("clubs")).length, (await inbox.stored("teams")).length]).toEqual([
      2, 4,
    ]);
  });

  test("and the same sheet again changes nothing", async () => {
    await inbox.save(TWO_CATEGORIES);
    const before = await dumpWithoutAcceptances(server);

    await inbox.save(TWO_CATEGORIES);

    expect(await dumpWithoutAcceptances(server)).toEqual(before);
  });

  test("and is not offered another girone's", async () => {
    const desk = await aDeskOf({ name: "Eccellenza Girone A" });

    const { questions } = await desk.preview(TWO_GIRONI);

    expect(questions[1].options.map(({ value }) => value)).toEqual(["new", "skip"]);
  });

  test("unless the editor leaves it out", async () => {
    await inbox.saveAnswering(TWO_CATEGORIES, "Non importare questa parte");

    expect(await matchesByCompetition()).toEqual(["Under 17: Aurora"]);
  });
});

test("the federation's printed calendar makes its competition and both halves", async () => {
  await inbox.save([aPrintedCalendar({ teams: ["AURORA", "BORGO", "COLLE", "DORA"] })]);

  expect(await inbox.stored("competitions")).toMatchObject([
    { category: "u17", level: "regional" },
  ]);
  expect(await inbox.fixtures()).toHaveLength(12);
});

test("a colleague's girone is neither written nor made again unasked", async () => {
  await aLeague(await server.anEditor(), { name: "Under 15", category: "u15", teamNames: [] });

  const { questions } = await inbox.preview(TWO_CATEGORIES);

  expect(questions[0]).toMatchObject({
    answer: null,
    options: [{ value: "new" }, { value: "skip" }],
  });
});

test("a sheet with no title goes to the competition that has its teams", async () => {
  await aLeague(editor, { name: "Girone X", teamNames: ["Aurora", "Borgo"] });
  await aLeague(editor, { name: "Girone Y", teamNames: ["Colle", "Dora"] });

  await inbox.save([HEADER, OTHER]);

  expect(await matchesByCompetition()).toEqual(["Girone Y: Colle"]);
});

test("one club's own calendar is of the team that the editor picks", async () => {
  const desk = await aDeskOf({ teamNames: ["Aurora"] });

  await desk.saveAnswering(
    ["Data;Avversario;Casa", "20/09/2026;Borgo;casa", "27/09/2026;Colle;trasferta"],
    "Aurora",
  );

  expect(await desk.fixtures()).toEqual(["1 Aurora–Borgo", "2 Colle–Aurora"]);
});

describe("a ground with its address", () => {
  const SHEET = [`${HEADER};Campo;Indirizzo`, `${ONE};Dei Pini;Via Alta 4`];
  const GROUND = { name: "Dei Pini", address: "Via Alta 4" };

  test("becomes a new club's own", async () => {
    await (await aDeskOf()).save(SHEET);

    const club = (await inbox.stored("clubs")).find(({ name }) => name === "Aurora");
    expect(club.ground).toMatchObject(GROUND);
    expect(await inbox.stored("matches")).toMatchObject([{ ground: GROUND, groundId: null }]);
  });

  test("is given to the match of a team that was already there", async () => {
    await (await aDeskOf({ teamNames: ["Aurora"] })).save(SHEET);

    expect(await inbox.stored("matches")).toMatchObject([{ ground: GROUND }]);
  });
});

describe("a column that the app does not know", () => {
  const SHEET = [`${HEADER};Com'è finita`, `${ONE};2-1`];

  test("has to be confirmed", async () => {
    await expect((await aDeskOf()).save(SHEET)).rejects.toThrow("colonna «Com'è finita»");
  });

  test("is remembered once the editor has named it", async () => {
    const desk = await aDeskOf();
    const { key } = (await desk.preview(SHEET)).columns.at(-1);
    await desk.save(SHEET, { [key]: "result" });

    const { columns } = await desk.preview(SHEET);

    expect(columns.at(-1)).toMatchObject({ field: "result", isDoubt: false });
  });
});

describe("no question is asked about", () => {
  test("a club's second team", async () => {
    const desk = await aDeskOf();

    await desk.save([HEADER, "1;20/09/2026;AURORA;AURORA sq.B"]);

    expect(await inbox.stored("clubs")).toMatchObject([{ name: "Aurora" }]);
  });

  test("near names that play on one day", async () => {
    const desk = await aDeskOf();

    const { questions } = await desk.preview([HEADER, ONE, "1;20/09/2026;Real Borgo;Dora"]);

    expect(questions).toEqual([]);
  });

  test("a spelling that the editor has explained before", async () => {
    const desk = await aDeskOf({ teamNames: ["Atletico Aurora"] });
    const sheet = [HEADER, "1;20/09/2026;Atl. Aurora;Borgo"];
    await desk.saveAnswering(sheet, "Atletico Aurora (già iscritta)");

    expect((await desk.preview(sheet)).questions).toEqual([]);
  });
});

test("a team of the category that is listed nowhere is suggested", async () => {
  await aTeam(editor, { name: "Atletico Aurora" });

  const { questions } = await (await aDeskOf()).preview([HEADER, ONE]);

  expect(questions[0].options[0].label).toBe("Atletico Aurora (Eccellenza)");
});

test("a preview reads no more in a region with more teams", async () => {
  const desk = await aDeskOf();
  async function countReads() {
    const before = global.firestoreMeter.totals.reads;
    await desk.preview([HEADER, ONE]);
    return global.firestoreMeter.totals.reads - before;
  }
  const alone = await countReads();

  await aLeague(editor, { teamNames: ["Colle", "Dora", "Erta"] });

  expect(await countReads()).toBe(alone);
});
