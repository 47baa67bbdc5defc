import { readStandings } from "../../dev/readStandings.js";
import { addDays, dayOf } from "../../functions/domain/time.js";
import { inItalian } from "../support/dates.js";
import { edit } from "../support/forms.js";
import { acceptItem, readItems } from "../support/inbox.js";
import { aCurrentLeague, aPlayer, aResult, send } from "../support/league.js";
import { aServer } from "../support/server.js";

const TODAY = dayOf(Date.now());

let server;
let desk;
let league;
let matchId;

beforeEach(async () => {
  server = aServer();
  desk = await server.anEditor();
  league = await aCurrentLeague(desk, { teamNames: ["Aurora", "Borgo"] });
  matchId = await league.aMatch("Aurora", "Borgo", { day: TODAY });
});

const readMatch = () => server.read(`matches/${matchId}`);
const read = (text) => readItems(desk, text);
const accept = (item, fields) => acceptItem(desk, item, fields);

async function readAndAccept(text, fields) {
  return accept((await read(text))[0], fields);
}

async function assignToReporter() {
  const reporter = await server.anEditor("Dario Cronista");
  await desk.call("newsroom.assignMatch", { matchId, assignees: { ownerId: reporter.id } });
  return reporter;
}

function aChange(day) {
  return `VARIAZIONI AL PROGRAMMA GARE\nA 1 A AURORA BORGO ${inItalian(day)} 18:00 LE QUERCE`;
}

test("a reader may not use the inbox", async () => {
  const reader = await server.aReader();

  await expect(reader.call("inbox.read", { source: { text: "a" } })).rejects.toMatchObject({
    code: "permission-denied",
  });
});

test("an accepted message reaches the table, with its scorers on their rosters' sides", async () => {
  await aPlayer(desk, league.teams.Aurora, { lastName: "Rossi" });
  await aPlayer(desk, league.teams.Borgo, { lastName: "Neri" });

  await readAndAccept("aurora borgo 2-1\nreti: Neri (rig), 2 Rossi");

  expect((await readStandings(server.db, league.id)).scorers).toMatchObject([
    { name: "Mario Rossi", teamId: league.teams.Aurora, goals: 2 },
    { name: "Mario Neri", teamId: league.teams.Borgo, penalties: 1 },
  ]);
});

test("nothing of a message's text, sender or number is stored", async () => {
  await readAndAccept(
    `[${inItalian(TODAY)}, 23:50] Zebedeo +39 333 7654321: Aurora-Borgo 2-1 evviva`,
  );

  expect(await readMatch()).toMatchObject({ homeScore: 2, awayScore: 1 });
  expect(JSON.stringify(await server.dump())).not.toMatch(/Zebedeo|7654321|evviva/);
});

test.each(["Aurora-Borgo 2-1", "Aurora-Borgo rinviata", aChange(addDays(TODAY, 1))])(
  "the same text twice has nothing new: %j",
  async (text) => {
    await readAndAccept(text);

    expect(await read(text)).toMatchObject([{ group: "known" }]);
  },
);

test("a change moves its match to the new day, time and ground", async () => {
  await readAndAccept(aChange(addDays(TODAY, 1)));

  expect(await readMatch()).toMatchObject({
    day: addDays(TODAY, 1),
    time: "18:00",
    venue: "Le Querce",
  });
});

test("a change gives a postponed match its recovery", async () => {
  await send(desk, matchId, { type: "postpone" });

  await readAndAccept(aChange(addDays(TODAY, 10)));

  expect(await readMatch()).toMatchObject({ status: "scheduled", isRecovery: true });
});

test("a result saved since the reading is not overwritten", async () => {
  const [item] = await read("Aurora-Borgo 2-1");
  await send(desk, matchId, aResult(0, 0));

  expect(await accept(item)).toMatchObject({ status: "refused" });
  expect(await readMatch()).toMatchObject({ homeScore: 0, awayScore: 0 });
});

test("a different result is stored when the editor names the one that it replaces", async () => {
  await send(desk, matchId, aResult(0, 0));
  const [item] = await read("Aurora-Borgo 2-1");

  await accept(item, { replaces: "0–0" });

  expect(item.group).toBe("different");
  expect(await readMatch()).toMatchObject({ homeScore: 2, awayScore: 1 });
});

test("an answer about a spelling places the next message with no question", async () => {
  await readAndAccept("Aurora - Lupi Grigi 2-1");
  await send(desk, matchId, { type: "takeBack" });

  expect(await read("aurora lupi grigi 3-0")).toMatchObject([{ group: "result" }]);
});

describe("a colleague's match", () => {
  test("stays as it is until its owner accepts the proposal", async () => {
    const reporter = await assignToReporter();
    await readAndAccept(aChange(addDays(TODAY, 1)));
    expect(await readMatch()).toMatchObject({ day: TODAY });

    const [{ id }] = (await server.db.collection("proposals").get()).docs;
    await reporter.call("proposals.accept", { id, score: { homeScore: null, awayScore: null } });

    expect(await readMatch()).toMatchObject({ day: addDays(TODAY, 1) });
  });

  test("does not take the proposed result once its teams have swapped sides", async () => {
    await assignToReporter();
    await readAndAccept("Aurora-Borgo 2-1");
    await desk.call("newsroom.assignMatch", { matchId, assignees: { ownerId: null } });
    const swapped = { homeTeamId: league.teams.Borgo, awayTeamId: league.teams.Aurora };
    await edit(server, desk, "Match", matchId, swapped);

    const [{ id }] = (await server.db.collection("proposals").get()).docs;
    const { outcomes } = await desk.call("proposals.preview", { id });

    expect(outcomes).toMatchObject([{ score: { homeScore: null, awayScore: null } }]);
  });

  test("is not proposed twice", async () => {
    await assignToReporter();
    await readAndAccept("Aurora-Borgo 2-1");

    expect(await read("Aurora-Borgo 2-1")).toMatchObject([{ group: "known" }]);
  });

  test("is proposed a correction of a result that waits", async () => {
    await send(desk, matchId, { type: "postpone" });
    await assignToReporter();
    await readAndAccept("Aurora-Borgo 2-1", { replaces: "rinviata" });

    expect(await read("Aurora-Borgo 3-1")).toMatchObject([{ group: "different" }]);
  });

  test("gets its result at once if the desk takes it back", async () => {
    await assignToReporter();

    await readAndAccept("Aurora-Borgo 2-1", { takesBack: true });

    expect(await readMatch()).toMatchObject({ ownerId: desk.id, homeScore: 2 });
  });

  test("cannot be taken by an editor who does not own its competition", async () => {
    desk = await server.anEditor();

    expect(await readAndAccept("Aurora-Borgo 2-1", { takesBack: true })).toMatchObject({
      status: "refused",
    });
  });
});

describe("undoing an acceptance", () => {
  test("takes back its results and its spellings", async () => {
    const { id } = await readAndAccept("Aurora - Lupi Grigi 2-1");

    await desk.call("inbox.undo", { id });

    expect(await readMatch()).toMatchObject({ status: "scheduled", homeScore: null });
    expect(await read("Aurora - Lupi Grigi 2-1")).toMatchObject([{ group: "doubt" }]);
  });

  test("leaves a match that has changed since, and names it", async () => {
    const { id } = await readAndAccept("Aurora-Borgo 2-1");
    await send(desk, matchId, aResult(3, 1));

    expect(await desk.call("inbox.undo", { id })).toEqual({ keptTitles: ["Aurora – Borgo"] });
    expect(await readMatch()).toMatchObject({ homeScore: 3 });
  });

  test("withdraws its proposals", async () => {
    await assignToReporter();
    const { id } = await readAndAccept("Aurora-Borgo 2-1");

    await desk.call("inbox.undo", { id });

    expect((await server.db.collection("proposals").get()).size).toBe(0);
  });

  test("gives a match that was taken back to its reporter again", async () => {
    const reporter = await assignToReporter();
    const { id } = await readAndAccept("Aurora-Borgo 2-1", { takesBack: true });

    await desk.call("inbox.undo", { id });

    expect(await readMatch()).toMatchObject({ ownerId: reporter.id, homeScore: null });
  });

  test("is refused to another editor", async () => {
    const { id } = await readAndAccept("Aurora-Borgo 2-1");
    const other = await server.anEditor();

    await expect(other.call("inbox.undo", { id })).rejects.toMatchObject({
      code: "permission-denied",
    });
  });
});
