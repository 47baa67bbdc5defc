import { deleteApp, initializeApp } from "firebase/app";
import { connectFirestoreEmulator, getFirestore } from "firebase/firestore";
import { LOOPBACK, TEST_SUITE } from "../../dev/emulators/suites.js";
import { calendarDaySource } from "../../src/features/calendar/queries.js";
import { pageOf, readFromServer } from "../../src/lib/firestore.js";
import { aLeague } from "../support/league.js";
import { aServer } from "../support/server.js";

const SUNDAY = "2026-10-18";
const leagues = {};
let db;

/** Reads a source to its end, a single match a page, so that every step goes through a cursor. */
async function readAllPages(source, cursor = null) {
  const [match] = await readFromServer(pageOf(db, { ...source, pageSize: 1 }, cursor));
  return match ? [match, ...(await readAllPages(source, source.cursorOf(match)))] : [];
}

beforeAll(async () => {
  const server = aServer();
  const editor = await server.anEditor();
  for (const category of ["u14", "other", "u19"]) {
    const league = await aLeague(editor, {
      category,
      name: `Girone ${category}`,
      teamNames: [..."ABCDEF"],
    });
    await league.aMatch("A", "B", { day: SUNDAY, time: null });
    await league.aMatch("C", "D", { day: SUNDAY, time: "11:00" });
    await league.aMatch("E", "F", { day: SUNDAY, time: "11:00" });
    leagues[category] = league;
  }
  await leagues.u19.aMatch("B", "C", { day: "2026-10-25", matchday: 2 });

  db = getFirestore(initializeApp({ projectId: server.db.projectId }));
  connectFirestoreEmulator(db, LOOPBACK, TEST_SUITE.ports.firestore);
});

afterAll(() => deleteApp(db.app));

test("a day's pages hold each match once, from the top category down", async () => {
  const matches = await readAllPages(calendarDaySource(SUNDAY));

  expect(matches.map(({ competition }) => competition.category).join(" ")).toBe(
    "u19 u19 u19 u14 u14 u14 other other other",
  );
});

test("one competition's pages go by kick-off, and a match with no time comes last", async () => {
  const matches = await readAllPages(calendarDaySource(SUNDAY, leagues.u19.id));

  expect(matches.map(({ time }) => time)).toEqual(["11:00", "11:00", null]);
});
