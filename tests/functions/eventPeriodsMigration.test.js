import { MINUTE } from "../../functions/domain/time.js";
import { migrate } from "../../scripts/migrate/migrate.js";
import { aServerWithFormat } from "../support/formats.js";
import { anEvent, send } from "../support/league.js";

const MATCH_ID = "aurora-colle";

let server, events;

// The first release stored each of these without a word.
beforeAll(async () => {
  server = await aServerWithFormat(1);
  const sheet = await server.uncheckedDb.doc(`matchSheets/${MATCH_ID}`).get();
  const { clockBefore, ...kickoff } = sheet.get("events")[0];
  const { clock } = await server.read(`matches/${MATCH_ID}`);

  function byRossi(id, type, minute, { addedTime = 0, clockMinutes = minute } = {}) {
    const happenedAt = clock.startedAt + clockMinutes * MINUTE;
    const player = { teamId: "aurora", playerId: "rossi" };
    return { ...kickoff, ...player, id, type, minute, addedTime, period: null, happenedAt };
  }

  const added = [
    ...[5, 6, 7].map((minute) => byRossi(`yellow-${minute}`, "yellow", minute)),
    byRossi("stray", "goal", 23, { addedTime: 4 }),
    byRossi("stoppage", "goal", 47),
    byRossi("secondHalf", "goal", 47, { clockMinutes: 64 }),
  ];
  await sheet.ref.update({ events: [...sheet.get("events"), ...added] });

  await migrate({ db: server.uncheckedDb });
  ({ events } = await server.read(`matchRecords/${MATCH_ID}`));
});

test.each([
  ["47 typed in first-half stoppage becomes 45+2'", "stoppage", [1, 45, 2]],
  ["47 typed later is in the second half", "secondHalf", [2, 47, 0]],
  ["23+4' stays as it was typed", "stray", [1, 23, 4]],
])("%s", (_, eventId, [period, minute, addedTime]) => {
  expect(events.find(({ id }) => id === eventId)).toMatchObject({ period, minute, addedTime });
});

test("a match with impossible events takes the next goal", async () => {
  const { awayScore } = await server.read(`matches/${MATCH_ID}`);

  const { match } = await send(server.users.reporter, MATCH_ID, anEvent("goal", "colle"));

  expect(match.awayScore).toBe(awayScore + 1);
});
