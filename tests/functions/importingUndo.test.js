import { anImporter } from "../support/importing.js";
import { aResult, send } from "../support/league.js";
import { aServer } from "../support/server.js";

const TITLE = "Under 15 girone A";
const CALENDAR = [
  TITLE,
  "Giornata;Data;Casa;Ospite;Campo;Indirizzo;Risultato",
  "1;21/09/2025;Aurora;Borgo;Dei Pini;Via Alta 4;2-1",
  "1;21/09/2025;Colle;Dora;;;",
];
const RESULTS = [TITLE, "Data;Casa;Ospite;Risultato", "21/09/2025;Colle;Dora;0-3"];

let server, editor, inbox;

const undo = () => editor.call("inbox.undo", { id: "accepted" });

beforeEach(async () => {
  server = aServer();
  editor = await server.anEditor();
  inbox = anImporter(server, editor, { acceptanceId: "accepted" });
});

test("undoing a calendar removes all that it made", async () => {
  await inbox.save(CALENDAR);

  await undo();

  const collections = ["competitions", "clubs", "teams", "grounds", "matches", "importedRows"];
  expect((await Promise.all(collections.map(inbox.stored))).flat()).toEqual([]);
});

test("undoing a calendar keeps and names a match that has changed since", async () => {
  await inbox.save(CALENDAR);
  await send(editor, (await inbox.findMatch("1 Colle–Dora")).id, aResult(1, 1));

  expect(await undo()).toEqual({ keptTitles: ["Colle – Dora"] });
  expect(await inbox.fixtures()).toEqual(["1 Colle–Dora"]);
});

test.each([
  ["a swap of home and away", "1;21/09/2025;Dora;Colle"],
  ["a new matchday", "2;21/09/2025;Colle;Dora"],
])("undoing a sheet takes back %s", async (_, row) => {
  await anImporter(server, editor).save(CALENDAR);
  const { changed } = await inbox.save([TITLE, "Giornata;Data;Casa;Ospite", row]);

  await undo();

  expect(changed).toBe(1);
  expect(await inbox.fixtures()).toEqual(["1 Aurora–Borgo", "1 Colle–Dora"]);
});

describe("a sheet of results that was undone", () => {
  beforeEach(async () => {
    await anImporter(server, editor).save(CALENDAR);
    await inbox.save(RESULTS);
    await undo();
  });

  test("leaves its matches as they were", async () => {
    expect(await inbox.findMatch("1 Colle–Dora")).toMatchObject({ status: "scheduled" });
  });

  test("can be imported again", async () => {
    expect(await inbox.save(RESULTS)).toMatchObject({ changed: 1 });
  });
});
