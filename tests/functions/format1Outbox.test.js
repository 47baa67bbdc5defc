import { migrateStorage } from "../../src/lib/migrateStorage.js";
import { aMigratedServer, readFormatFile } from "../support/formats.js";
import { aLogger, anOutbox } from "../support/outbox.js";
import { aStorage } from "../support/storage.js";

let reporter, outbox;

beforeAll(async () => {
  const server = await aMigratedServer(1);
  // The outbox goes by the real clock.
  server.letTimePass(Date.now() - server.context.now());
  reporter = server.users.reporter;

  const storage = aStorage(readFormatFile(1, "reporterPhone"));
  await migrateStorage({ storage, logger: aLogger() });
  outbox = await anOutbox({ storage, userId: reporter.id, server: { call: reporter.call } });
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
