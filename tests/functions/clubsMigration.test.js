import { migrate } from "../../scripts/migrate/migrate.js";
import { aServerWithFormat, readFormatFile } from "../support/formats.js";

const MORE_TEAMS = {
  "libertas-1": { name: "Libertas", category: "u15" },
  "libertas-2": { name: "Libertas", category: "u15" },
  "libertas-3": { name: "Libertas", category: "u17" },
  "stella-1": { name: "Stella", category: "u15", crestUrl: "https://files.example/red.webp" },
  "stella-2": { name: "Stella", category: "u17", crestUrl: "https://files.example/blue.webp" },
  "borgo-b": { name: "Borgo sq.B", category: "eccellenza" },
  "pieve-u17": { name: "Pieve", category: "u17" },
};

let server;

beforeAll(async () => {
  server = await aServerWithFormat(1);
  const db = server.uncheckedDb;
  const model = { ...readFormatFile(1, "documents")["teams/fonte"], competitionIds: [] };
  for (const [id, fields] of Object.entries(MORE_TEAMS)) {
    await db.doc(`teams/${id}`).set({ ...model, ...fields, id });
  }
  await migrate({ db });
});

const readTeam = (id) => server.read(`teams/${id}`);

async function countClubsOf(teamIds) {
  const teams = await Promise.all(teamIds.map(readTeam));
  return new Set(teams.map(({ clubId }) => clubId)).size;
}

test.each([
  ["sides with one name and ground", ["aurora", "aurora-u14"]],
  ["a first team and its sq.B", ["borgo", "borgo-b"]],
])("%s become one club", async (_, teamIds) => {
  expect(await countClubsOf(teamIds)).toBe(1);
});

test.each([
  ["Pieve and Pieve Vecchia", ["pieve", "pievevecchia"]],
  ["namesakes of which two share a category", ["libertas-1", "libertas-2", "libertas-3"]],
  ["namesakes with different crests", ["stella-1", "stella-2"]],
  ["namesakes of different editors", ["pieve", "pieve-u17"]],
])("%s stay apart", async (_, teamIds) => {
  expect(await countClubsOf(teamIds)).toBe(teamIds.length);
});

test("a team keeps its name and crest", async () => {
  expect(await readTeam("stella-2")).toMatchObject(MORE_TEAMS["stella-2"]);
});

test("the venue of most home matches becomes a team's usual ground", async () => {
  expect((await readTeam("aurora")).ground).toMatchObject({
    name: "Stadio dei Pini",
    address: null,
  });
});

test("two clubs' Comunale are two grounds", async () => {
  const [borgo, colle] = await Promise.all(["borgo", "colle"].map(readTeam));

  expect(borgo.ground.id).not.toBe(colle.ground.id);
});

test("a side whose ground is unknown is not given its first team's", async () => {
  expect((await readTeam("borgo-b")).ground).toBeNull();
});

test("every match keeps the place that it had", async () => {
  const { docs } = await server.db.collection("matches").get();

  const names = docs.map((match) => match.get("ground")?.name ?? null);

  expect(names).toEqual(docs.map((match) => match.get("venue")));
});
