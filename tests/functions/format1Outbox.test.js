import { migrateStorage } from "../../src/lib/migrateStorage.js";
import { aMigratedServer, readFormatFile } from "../support/formats.js";
import { send } from "../support/league.js";
import { aLogger, anOutbox } from "../support/outbox.js";
import { aStorage } from "../support/storage.js";

let reporter, outbox;

async function startStoredOutbox({ id, call }, texts = readFormatFile(1, "reporterPhone")) {
  const storage = aStorage(texts);
  await migrateStorage({ storage, logger: aLogger() });
  return anOutbox({ storage, userId: id, server: { call } });
}

beforeAll(async () => {
  const server = await aMigratedServer(1);
  // The outbox goes by the real clock.
  server.letTimePass(Date.now() - server.context.now());
  reporter = server.users.reporter;
  outbox = await startStoredOutbox(reporter);
});

afterAll(() => outbox.stop());

test("the taps that waited on a phone in format 1 reach their match", async () => {
  const boxScore = await reporter.call("stats.getBoxScore", { matchId: "aurora-colle" });

  expect(boxScore).toMatchObject({
    goals: [
      { minute: 8, playerName: "Fabio Leone" },
      { minute: 11, playerName: "Mario Rossi" },
      { minute: 15, playerName: "Deiana" },
    ],
    home: { substitutions: [{ minute: 17, playerId: "verdi", playerOutId: "bianchi" }] },
  });
});

test("its refused tap stays on the phone, with its reason and the taps held behind it", () => {
  expect(outbox.getSnapshot().entries).toMatchObject([
    { refusal: "Sostituzione al 45+2': Gino Neri non è in campo." },
    { label: "Ammonizione 45+2' · Borgo" },
    { label: "Ammonizione 45+2' · Remo Fiore" },
  ]);
});

test("if the desk has entered the result meanwhile, its taps fill it as a proposal", async () => {
  const matchId = "aurora-colle";
  const score = { homeScore: 2, awayScore: 1 };
  const server = await aMigratedServer(1);
  server.letTimePass(Date.now() - server.context.now());
  const { desk } = server.users;
  await desk.call("newsroom.assignMatch", { matchId, assignees: { ownerId: null } });
  await send(desk, matchId, { type: "recordResult", ...score });

  (await startStoredOutbox(server.users.reporter)).stop();
  const [proposal] = (await server.db.collection("proposals").get()).docs;
  await desk.call("proposals.accept", { id: proposal.id, score });

  const { goals } = await desk.call("stats.getBoxScore", { matchId });
  expect(goals.map(({ playerName }) => playerName)).toEqual([
    "Fabio Leone",
    "Mario Rossi",
    "Deiana",
  ]);
});

test("taps that it had marked as refused for being late become one proposal", async () => {
  const server = await aMigratedServer(1);
  const texts = readFormatFile(1, "reporterPhone");
  const refusal = "Solo il redattore che ne è responsabile può fare questa modifica.";
  const refused = JSON.parse(texts["outbox:reporter"])
    .filter(({ matchId }) => matchId === "aurora-colle")
    .map((entry) => ({ ...entry, refusal }));
  texts["outbox:reporter"] = JSON.stringify(refused);

  (await startStoredOutbox(server.users.reporter, texts)).stop();

  const [proposal] = (await server.db.collection("proposals").get()).docs;
  const { commands, newPlayers } = proposal.data();
  expect([...commands, ...newPlayers]).toHaveLength(refused.length);
});
