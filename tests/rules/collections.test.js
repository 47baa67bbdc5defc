import { EVERYONE, withRules } from "../support/rules.js";

const { store, whoMay } = withRules();

const LIST_LIMITS = {
  brackets: 100,
  clubs: 100,
  columns: 100,
  competitions: 300,
  directories: 20,
  feed: 100,
  grounds: 100,
  liveShards: 100,
  matches: 1000,
  "matches/derby/events": 500,
  media: 100,
  players: 200,
  seasons: 100,
  teams: 300,
};
const NEVER_LISTED = [
  "matchRevisions",
  "matchdayLists",
  "scorerLists",
  "stagePlans",
  "tables",
  "weeks",
];
const PUBLIC = [...Object.keys(LIST_LIMITS), ...NEVER_LISTED];
const GRANTED = ["credits", "entitlements", "purchases", "roles"];
const SERVER_ONLY = [
  "acceptances",
  "alertJobs",
  "alertLogs",
  "categoryScorers",
  "checkouts",
  "columnDrafts",
  "columnNames",
  "commentaries",
  "competitionStats",
  "competitionWeeks",
  "coverages",
  "dailyCounts",
  "dataFormat",
  "discardedFiles",
  "discipline",
  "fixtureLists",
  "guestPasses",
  "hiddenPlayers",
  "invitations",
  "importedRows",
  "leaderboardIndex",
  "leaderboardSquads",
  "ledgers",
  "likelyPairs",
  "matchChanges",
  "matchRecords",
  "mediaOrders",
  "mediaOriginals",
  "mediaUploads",
  "merges",
  "phoneLists",
  "playerAliases",
  "playerDetails",
  "playerStats",
  "pushTokens",
  "receipts",
  "reports",
  "sanctions",
  "schedules",
  "spellings",
  "staleCopies",
  "teamAnalyses",
  "teamMatches",
  "teamStats",
  "textIndex",
  "tombstones",
  "weekends",
  "users/owner/anythingElse",
  "anythingElse",
];

// Its id and fields name the owner in every way that a rule could look for.
const OWNED = { ownerId: "owner", userId: "owner" };

beforeEach(async () => {
  await store("entitlements/subscriber", { userId: "subscriber", active: true });
});

describe.each(PUBLIC)("%s", (collection) => {
  test("can be read by anyone", async () => {
    expect(await whoMay((db) => db.doc(`${collection}/owner`).get())).toEqual(EVERYONE);
  });

  test("cannot be listed whole", async () => {
    expect(await whoMay((db) => db.collection(collection).get())).toEqual([]);
  });
});

describe.each(Object.entries(LIST_LIMITS))("a list of %s", (collection, limit) => {
  test(`can ask for ${limit}`, async () => {
    expect(await whoMay((db) => db.collection(collection).limit(limit).get())).toEqual(EVERYONE);
  });

  test("cannot ask for more", async () => {
    const tooMany = limit + 1;

    expect(await whoMay((db) => db.collection(collection).limit(tooMany).get())).toEqual([]);
  });
});

test("the events of all matches cannot be listed together", async () => {
  expect(await whoMay((db) => db.collectionGroup("events").limit(1).get())).toEqual([]);
});

describe.each(GRANTED)("%s", (collection) => {
  test("can be read only by their own user", async () => {
    await store(`${collection}/guest`, { userId: "guest" });

    expect(await whoMay((db) => db.doc(`${collection}/guest`).get())).toEqual(["guest"]);
    expect(await whoMay((db) => db.collection(collection).get())).toEqual([]);
  });
});

describe.each(SERVER_ONLY)("%s", (collection) => {
  test("can be read only by the server", async () => {
    await store(`${collection}/owner`, OWNED);

    expect(await whoMay((db) => db.doc(`${collection}/owner`).get())).toEqual([]);
    expect(await whoMay((db) => db.collection(collection).get())).toEqual([]);
  });
});

describe.each([...PUBLIC, ...GRANTED, ...SERVER_ONLY])("%s", (collection) => {
  test("can be written only by the server", async () => {
    const path = `${collection}/owner`;
    expect(await whoMay((db) => db.doc(path).set(OWNED))).toEqual([]);

    await store(path, OWNED);

    expect(await whoMay((db) => db.doc(path).update({ name: "Aurora" }))).toEqual([]);
    expect(await whoMay((db) => db.doc(path).delete())).toEqual([]);
  });
});

test.each(["purchases", "credits"])("only their buyer can list an account's %s", async (name) => {
  const list = (db) => db.collection(name).where("userId", "==", "guest").get();

  expect(await whoMay(list)).toEqual(["guest"]);
});

test("only the editor who made a change sees how far it has got", async () => {
  const list = (db) => db.collection("staleCopies").where("editorId", "==", "owner").get();

  expect(await whoMay(list)).toEqual(["owner"]);
});

test("nobody can make themselves an editor", async () => {
  expect(await whoMay((db, userId) => db.doc(`roles/${userId}`).set({ role: "editor" }))).toEqual(
    [],
  );
});

test("a correspondent cannot give themselves another club", async () => {
  await store("roles/reader", { role: "reader", clubIds: ["aurora"] });

  expect(await whoMay((db) => db.doc("roles/reader").update({ clubIds: ["borgo"] }))).toEqual([]);
});

test("nobody can make themselves a subscriber, or stay one for longer", async () => {
  const entitle = (db, userId) =>
    db.doc(`entitlements/${userId}`).set({ userId, active: true, expiresAt: 4e12 });

  expect(await whoMay(entitle)).toEqual([]);
});
