import { categoryAndAreaOf, listingsIn } from "../../functions/domain/competitions/directory.js";
import { edit } from "../support/forms.js";
import { aLeague } from "../support/league.js";
import { aServer } from "../support/server.js";

const server = aServer();
let editor;

beforeAll(async () => {
  editor = await server.anEditor();
});

const aGirone = (fields) => aLeague(editor, { teamNames: [], ...fields });

test("a provincial girone is listed under its category, after the regional ones", async () => {
  await aGirone({ name: "Girone A", category: "u14", level: "regional" });
  await aGirone({ name: "Girone A", category: "u15", level: "provincial", province: "Trieste" });
  await aGirone({ name: "Girone Z", category: "u15", level: "regional" });
  await aGirone({ name: "Girone A", category: "terza" });

  const listings = listingsIn(await server.read("directories/2026"));

  expect(listings.map(categoryAndAreaOf)).toEqual([
    "Terza Categoria",
    "Under 15 regionali",
    "Under 15 provinciali, Trieste",
    "Under 14 regionali",
  ]);
});

test("a competition that is handed over is listed as its new owner's", async () => {
  const colleague = await server.anEditor();
  const { id } = await aGirone({ season: "2023/24" });

  await editor.call("newsroom.handOver", { kind: "competition", id, toEditorId: colleague.id });

  const listings = listingsIn(await server.read("directories/2023"));
  expect(listings).toMatchObject([{ ownerId: colleague.id }]);
});

describe("when a mistyped season is corrected", () => {
  let id;

  beforeAll(async () => {
    ({ id } = await aGirone({ season: "2042/43" }));
    await edit(server, editor, "Competition", id, { season: "2024/25" });
  });

  test("the competition is listed in the right one", async () => {
    expect(listingsIn(await server.read("directories/2024"))).toMatchObject([{ id }]);
  });

  test("readers are no longer offered the wrong one", async () => {
    expect((await server.db.doc("seasons/2042").get()).exists).toBe(false);
  });
});
