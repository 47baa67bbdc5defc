import { listingsIn } from "../../functions/domain/competitions/directory.js";
import { unpackSchedule } from "../../functions/domain/competitions/matchdayList.js";
import { competitionsIn } from "../../functions/domain/competitions/week.js";
import { unpackScorers, unpackTable } from "../../functions/domain/standings/publicTable.js";
import { computeTable } from "../../functions/domain/standings/table.js";
import documents from "../../tests/formats/1/documents.json";
import { inVersion4 } from "./cacheVersion4.js";

const ECCELLENZA = "30c9f292c9657136c06495d4";

const aQuery = (queryKey, data) => ({ queryKey, state: { data, dataUpdatedAt: 1 } });

function migratedData(name, queries) {
  return inVersion4(queries).find(({ queryKey }) => queryKey[0] === name).state.data;
}

describe("standings saved by the first release", () => {
  const standings = documents[`standings/${ECCELLENZA}`];
  const competition = { ...documents[`competitions/${ECCELLENZA}`], tieOrders: [] };
  const queries = [
    aQuery(["standings", ECCELLENZA], standings),
    aQuery(["competitions", ECCELLENZA], competition),
  ];

  test("give the same table", () => {
    const table = unpackTable(migratedData("tables", queries));

    expect(computeTable(table, table.results)).toEqual(standings.table);
  });

  test("give the same scorers", () => {
    expect(unpackScorers(migratedData("scorerLists", queries))).toEqual(standings.scorers);
  });
});

test("a schedule saved by the first release keeps all of its matches", () => {
  const schedule = documents[`schedules/${ECCELLENZA}`];
  const stored = migratedData("matchdayLists", [aQuery(["schedules", ECCELLENZA], schedule)]);

  expect(unpackSchedule(stored)).toMatchObject(Object.values(schedule.matches));
});

test("an editor's competitions saved by the first release are still listed as theirs", () => {
  const competition = documents[`competitions/${ECCELLENZA}`];
  const key = ["user", competition.ownerId, "owned", "competitions", "active", null];
  const list = aQuery(key, { pages: [[competition]], pageParams: [null] });

  const { pages } = migratedData("allDirectories", [list]);

  expect(pages.flat().flatMap(listingsIn)).toMatchObject([
    {
      id: ECCELLENZA,
      name: "Eccellenza Girone A",
      category: "eccellenza",
      season: "2025/26",
      archived: false,
      ownerId: competition.ownerId,
    },
  ]);
});

test("a day whose matches were never read is not taken for a day of rest", () => {
  const week = aQuery(["calendarWeek", "2025-10-13"], { matches: { derby: "2025-10-18" } });

  expect(competitionsIn(migratedData("weeks", [week]))).toMatchObject([
    { name: "Altre partite", matchCounts: { "2025-10-18": 1 } },
  ]);
});
