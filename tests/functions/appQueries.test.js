import { readdirSync } from "node:fs";
import { deleteApp, initializeApp } from "firebase/app";
import { collection, connectFirestoreEmulator, getFirestore } from "firebase/firestore";
import { LOOPBACK } from "../../dev/emulators/suites.js";
import { missedGoalTargets } from "../../src/football/matches/queries.js";
import { pageOf, readFromServer } from "../../src/lib/firestore.js";
import { missingIndexOf } from "../support/indexes.js";
import { withRules } from "../support/rules.js";

const DAY = "2026-10-18";
const TOPICS = ["team:aurora", "competition:eccellenza"];
const OWNED_COLLECTIONS = ["grounds", "clubs", "teams", "players"];
const COLLECTIONS = ["competitions", ...OWNED_COLLECTIONS];
const MATCH_LISTS = ["today", "overdue", "upcoming", "withoutResult", "postponed", "played"];

// The parameters that give each shape of a source's query. The others take plain ids.
const SHAPES = {
  heirSource: [
    ["players", "riva"],
    ["teams", "aurora"],
  ],
  namesakePlayersSource: ["Ugo", null].map((firstName) => [
    { firstName, lastName: "Riva", teamId: "aurora" },
  ]),
  teamsDaySources: [[DAY, "me", ["aurora"]]],
  liveOfTeamsSources: [["me", ["aurora"]]],
  neighbouringDaySource: [
    [DAY, "next"],
    [DAY, "previous"],
  ],
  correspondentMatchesSource: [["me", ["aurora"]]],
  columnPlayersSource: [[["riva"]]],
  firstOrLastSeasonSource: [["asc"], ["desc"]],
  editorMatchesSource: MATCH_LISTS.flatMap((list) =>
    [null, "aurora"].map((teamId) => ["me", { list, day: DAY, teamId }]),
  ),
  ownedSource: [
    ...OWNED_COLLECTIONS.flatMap((name) =>
      ["", "aur"].map((typed) => ["me", name, { typed, shelf: "active" }]),
    ),
    ["me", "players", { typed: "", shelf: "hidden" }],
  ],
  liveOfCompetitionsSources: [["me", TOPICS]],
  liveSources: [["me", TOPICS]],
  nextMatchSources: [["me", TOPICS, []]],
  unsettledSources: [["me", TOPICS]],
  teamFixturesSource: [["aurora", DAY]],
  feedSources: [["me", TOPICS]],
  searchSources: COLLECTIONS.flatMap((name) =>
    ["", "aur u15"].map((typed) => [name, { typed, season: "2026/27", maxResults: 5 }]),
  ),
  wholeNameSource: [["clubs", "Aurora"]],
  clubMatchesSource: [[["aurora"], DAY]],
  suggestionSources: [["teams", { category: "u15", maxResults: 5 }]],
};

const sourceMakers = readdirSync("src", { recursive: true })
  .filter((file) => file.endsWith("/queries.js"))
  .flatMap((file) => Object.entries(require(`../../src/${file}`)))
  .filter(([name]) => /Sources?$/.test(name));

const { projectId } = withRules();
const meter = global.firestoreMeter;
let db;

beforeAll(() => {
  db = getFirestore(initializeApp({ projectId }));
  connectFirestoreEmulator(db, LOOPBACK, meter.suite.ports.firestore, {
    mockUserToken: { sub: "me" },
  });
});

afterAll(async () => {
  await deleteApp(db.app);
});

test.each(sourceMakers)("%s passes the rules and has its indexes", async (name, makeSources) => {
  const sources = (SHAPES[name] ?? [["me", "id"]]).flatMap((parameters) =>
    makeSources(...parameters),
  );
  const targets = sources.map((source) =>
    source.pageSize ? pageOf(db, source, null) : source.target(db),
  );

  for (const target of targets) await readFromServer(target);

  const queryTargets = targets.filter(({ type }) => type !== "document");
  expect(meter.take().queries.map(missingIndexOf)).toEqual(queryTargets.map(() => null));
});

test("the check for missed goals passes the rules and needs no index of its own", async () => {
  const leading = { homeTeamId: "aurora", latestEvents: [{ type: "goal", teamId: "aurora" }] };
  const matches = Array.from({ length: 10 }, (_, index) => {
    return { ...leading, id: `match-${index}`, homeScore: index + 1, awayScore: 0 };
  });

  await Promise.all(missedGoalTargets(db, matches).map(readFromServer));

  expect(meter.take().queries.map(missingIndexOf)).toEqual([null]);
});

test("a query with no limit is noticed", async () => {
  await expect(readFromServer(collection(db, "players"))).rejects.toMatchObject({
    code: "permission-denied",
  });
});

test("a query with no index is noticed", () => {
  const orderBy = ["venue", "day"].map((fieldPath) => ({
    field: { fieldPath },
    direction: "ASCENDING",
  }));

  expect(missingIndexOf({ from: [{ collectionId: "matches" }], orderBy })).toBe(
    "matches: venue ASCENDING, day ASCENDING",
  );
});
