import { unpackBracket } from "../../functions/domain/stages/publicBracket.js";
import { anImporter, dumpWithoutAcceptances } from "../support/importing.js";
import { aLeague } from "../support/league.js";
import { aServer } from "../support/server.js";
import { setUpOnce } from "../support/setUpOnce.js";

const HEADER = "Turno;Data;Casa;Ospite;Risultato";
const DRAW = [
  HEADER,
  "1;10/05/2026;Aurora;Borgo;4-5 dcr",
  "1;11/05/2026;Colle;Dora;RINV.",
  "Finale;24/05/2026;Borgo;Vincente Colle-Dora;",
];

const server = aServer();
let editor, cup, desk;

async function readTies() {
  const { stages } = unpackBracket(await server.read(`brackets/${cup.id}`));
  return stages[0].rounds.flatMap(({ ties }) => ties);
}

setUpOnce(server, async () => {
  editor = await server.anEditor();
  cup = await aLeague(editor, {
    name: "Coppa",
    formula: "cup",
    season: "2025/26",
    teamNames: ["Borgo"],
  });
  desk = anImporter(server, editor, { competitionId: cup.id });
});

test("the score before a shoot-out has to be told", async () => {
  await expect(desk.save(DRAW)).rejects.toThrow("com'era finita prima dei rigori?");
});

describe("a cup's sheet", () => {
  beforeEach(() => desk.saveAnswering(DRAW, "1–1 (3–4 d.c.r.)"));

  test("keeps the shoot-out out of the score", async () => {
    expect(await desk.findMatch("101 Aurora–Borgo")).toMatchObject({
      homeScore: 1,
      awayScore: 1,
      shootOut: { homeScore: 3, awayScore: 4 },
    });
  });

  test("postpones a match on its own day", async () => {
    expect(await desk.findMatch("101 Colle–Dora")).toMatchObject({
      status: "postponed",
      day: "2026-05-11",
    });
  });

  test("makes a final that waits for a winner", async () => {
    const [, , final] = await readTies();

    expect(final.sides).toMatchObject([
      { teamId: cup.teams.Borgo },
      { label: "Vincente 1° turno, gara 2" },
    ]);
  });

  test("asks and changes nothing the second time", async () => {
    const before = await dumpWithoutAcceptances(server);

    expect(await desk.save(DRAW)).toMatchObject({ added: 0, changed: 0 });
    expect(await dumpWithoutAcceptances(server)).toEqual(before);
  });

  test("is finished by a later one that names the finalist", async () => {
    await desk.save([HEADER, "1;17/05/2026;Colle;Dora;0-1", "Finale;24/05/2026;Dora;Borgo;2-0"]);

    expect(await desk.findMatch("103 Borgo–Dora")).toMatchObject({ homeScore: 0, awayScore: 2 });
  });
});

test("a pair that meets twice plays one tie of two legs", async () => {
  await desk.save([
    HEADER,
    "Finale;10/05/2026;Aurora;Borgo;1-0",
    "Finale;17/05/2026;Borgo;Aurora;3-0",
  ]);

  expect(await readTies()).toMatchObject([{ winnerId: cup.teams.Borgo, reason: "aggregate" }]);
});

test("a winner may be named by its tie", async () => {
  await desk.save([
    HEADER,
    "Semifinale;10/05/2026;Aurora;Borgo;2-1 dts",
    "Semifinale;10/05/2026;Colle;Dora;0-1",
    "Finale;24/05/2026;Vincente semifinale 2;Vincente gara 1;",
  ]);

  expect(await desk.fixtures()).toContain("103 Dora–Aurora");
});

describe("in a league", () => {
  let league;

  beforeEach(async () => {
    const { id } = await aLeague(editor, { season: "2025/26", teamNames: [] });
    league = anImporter(server, editor, { competitionId: id });
  });

  test("named rounds after the matchdays become its play-off", async () => {
    await league.save([
      HEADER,
      "1;21/09/2025;Aurora;Colle;",
      "3;05/10/2025;Dora;Aurora;",
      "Finale;24/05/2026;Aurora;Colle;",
    ]);

    expect(await league.fixtures()).toEqual([
      "1 Aurora–Colle",
      "101 Aurora–Colle",
      "3 Dora–Aurora",
    ]);
  });

  test("a cup's sheet is not taken for matchdays", async () => {
    const { questions } = await league.preview(DRAW);

    expect(questions[0]).toMatchObject({
      title: "In quale competizione va questo foglio?",
      answer: cup.id,
    });
  });
});
