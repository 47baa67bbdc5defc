import { deleteApp, initializeApp } from "firebase/app";
import { connectFirestoreEmulator, getFirestore } from "firebase/firestore";
import { generateRegion } from "../../dev/demo/generateRegion.js";
import { storeRegion } from "../../dev/demo/storeRegion.js";
import { LOOPBACK } from "../../dev/emulators/suites.js";
import { CATEGORY_LABELS } from "../../functions/domain/teams/categories.js";
import { kickoffOf } from "../../functions/domain/time.js";
import { aLeague, aPlayer, aTeam } from "../support/league.js";
import { aSearcher, searchForEach } from "../support/search.js";
import { aServer } from "../support/server.js";

// Fifteen youth gironi, whose first clubs are three Atleticos.
const LEAGUES = ["u19", "u17", "u16", "u15", "u14"].flatMap((category) =>
  [..."ABC"].map((letter, index) => ({
    id: `${category}-${letter}`,
    name: `${CATEGORY_LABELS[category]} Regionali Girone ${letter}`,
    category,
    liveCovered: false,
    resultsOnly: true,
    teamCount: 2,
    firstClub: 11 * index,
  })),
);

const server = aServer();
let editor, region, db, search;

beforeAll(async () => {
  editor = await server.anEditor();
  const now = kickoffOf("2026-11-01", "12:00");
  region = generateRegion({ seed: 1, now, ownerId: editor.id, leagues: LEAGUES, seasonCount: 1 });
  await storeRegion(server.db, { ...region, players: [], matches: [] });
  db = getFirestore(initializeApp({ projectId: server.suite.projectId }));
  connectFirestoreEmulator(db, LOOPBACK, server.suite.ports.firestore);
  search = aSearcher(db, "2026/27");
});

afterAll(() => deleteApp(db.app));

const firstIdFor = async (typed) => (await search(typed)).targets[0]?.id;

test("every competition and team is in the first five for its name and category, in 30 reads", async () => {
  const found = await searchForEach(search, [...region.competitions, ...region.teams]);

  expect(found.worstPlace).toBeLessThanOrEqual(5);
  expect(found.mostReads).toBeLessThanOrEqual(30);
});

test.each([
  ["atletico pratolungo u16", "club-0-u16"],
  ["under16 pratolungo", "club-0-u16"],
  ["pratolungo juniores", "club-0-u19"],
  ["pratolungo allievi", "club-0-u17"],
  ["pratolungo giovanissimi", "club-0-u15"],
  ["pratolungo 2013", "club-0-u14"],
  ["Pratolungo classe 2013", "club-0-u14"],
  ["A.S.D. Atletico Pratolungo", "club-0"],
  ["juniores girone b", "u19-B-2026"],
  ["2012 girone c", "u15-C-2026"],
])("%s finds %s first", async (typed, id) => {
  expect(await firstIdFor(typed)).toBe(id);
});

test("with nothing typed, a category's competitions and then its teams are suggested", async () => {
  const { targets } = await search("", "u15");

  expect(targets.map(({ id }) => id)).toEqual([
    ...["u15-A-2026", "u15-B-2026", "u15-C-2026"],
    ...Array(6).fill(expect.stringMatching(/^club-\d+-u15$/)),
  ]);
});

test("a whole name is found among many longer ones", async () => {
  const teamId = region.teams[0].id;
  for (const end of "abcdefghil") await aPlayer(editor, teamId, { lastName: `Re${end}` });
  const playerId = await aPlayer(editor, teamId, { lastName: "Re" });

  expect(await firstIdFor("Mario Re")).toBe(playerId);
});

test("a team comes before those that have its name as their short name", async () => {
  await aTeam(editor, { name: "Audace Trieste", shortName: "Trieste", category: "u17" });
  const teamId = await aTeam(editor, { name: "Trieste Calcio", category: "u17" });

  expect(await firstIdFor("Trieste Calcio Under 17")).toBe(teamId);
});

test("a team comes before the gironi of the province that it is named after", async () => {
  await aLeague(editor, { name: "Girone D", category: "u15", province: "Roma", teamNames: [] });
  const teamId = await aTeam(editor, { name: "AS Roma", category: "u15" });

  expect(await firstIdFor("AS Roma Under 15")).toBe(teamId);
});

test("a competition that ended years ago is found by its whole name", async () => {
  const { id } = await aLeague(editor, {
    name: "Trofeo dei Gelsi",
    season: "2015/16",
    teamNames: [],
  });

  expect(await firstIdFor("trofeo dei gelsi")).toBe(id);
});

test("an archived competition is not found", async () => {
  const { id } = await aLeague(editor, { name: "Trofeo del Mulino", teamNames: [] });
  await editor.call("newsroom.setArchived", { kind: "competition", id, archived: true });

  expect((await search("Trofeo del Mulino")).targets).toEqual([]);
});
