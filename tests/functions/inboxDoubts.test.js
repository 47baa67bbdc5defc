import { addDays, dayOf } from "../../functions/domain/time.js";
import { inItalian } from "../support/dates.js";
import { acceptItem, readItems } from "../support/inbox.js";
import { aCurrentLeague, aResult, send } from "../support/league.js";
import { aServer } from "../support/server.js";

const TODAY = dayOf(Date.now());

let desk, league, matchId;

beforeEach(async () => {
  desk = await aServer().anEditor();
  league = await aCurrentLeague(desk, { teamNames: ["Aurora", "Borgo"] });
  matchId = await league.aMatch("Aurora", "Borgo", { day: TODAY });
});

const read = (text) => readItems(desk, text);
const readAndAccept = async (text) => acceptItem(desk, (await read(text))[0]);

describe("a message that fits the same clubs' matches in two categories", () => {
  const MESSAGE = "Aurora-Borgo 2-1";
  let youthMatchId;

  beforeEach(async () => {
    const youth = await aCurrentLeague(desk, {
      name: "Under 15 Girone A",
      category: "u15",
      teamNames: ["Aurora", "Borgo"],
      clubIds: league.teams,
    });
    youthMatchId = await youth.aMatch("Aurora", "Borgo", { day: TODAY });
  });

  test("is a doubt even if one of them happens to have that result", async () => {
    await send(desk, matchId, aResult(2, 1));

    expect(await read(MESSAGE)).toMatchObject([{ group: "doubt" }]);
  });

  test("is known if both have that result", async () => {
    await send(desk, matchId, aResult(2, 1));
    await send(desk, youthMatchId, aResult(2, 1));

    expect(await read(MESSAGE)).toMatchObject([{ group: "known" }]);
  });

  test("is known once it was answered", async () => {
    await readAndAccept(MESSAGE);

    expect(await read(MESSAGE)).toMatchObject([{ group: "known" }]);
  });

  test("is a doubt again when someone sends the same words later", async () => {
    const sentAt = (time, sender) => `[${inItalian(TODAY)}, ${time}] ${sender}: ${MESSAGE}`;
    await readAndAccept(sentAt("18:00", "Ada"));

    const items = await read([sentAt("18:00", "Ada"), sentAt("19:30", "Bice")].join("\n"));

    expect(items).toMatchObject([{ group: "known" }, { group: "doubt" }]);
  });

  test("is a doubt again when it also fits a match that was not offered", async () => {
    await readAndAccept(MESSAGE);
    const fields = { name: "Under 17", category: "u17", teamNames: ["Aurora", "Borgo"] };
    const third = await aCurrentLeague(desk, { ...fields, clubIds: league.teams });
    await third.aMatch("Aurora", "Borgo", { day: TODAY });

    expect(await read(MESSAGE)).toMatchObject([{ group: "doubt" }]);
  });

  test("is a doubt again when its answer is undone, even one that changed nothing", async () => {
    await send(desk, matchId, aResult(2, 1));
    const [{ options }] = await read(MESSAGE);
    const stored = options.find(({ match }) => match.id === matchId);
    const { id } = await acceptItem(desk, { options: [stored] });

    await desk.call("inbox.undo", { id, matchId, answerId: stored.answerId });

    expect(await read(MESSAGE)).toMatchObject([{ group: "doubt" }]);
  });
});

test("a message that questions the stored result is a doubt", async () => {
  await send(desk, matchId, aResult(2, 1));
  const texts = ["Aurora-Borgo 2-1", "scusate era il primo tempo"];

  const items = await read(
    texts.map((text) => `[${inItalian(TODAY)}, 18:00] Ada: ${text}`).join("\n"),
  );

  expect(items).toMatchObject([{ group: "doubt" }]);
});

test("a nickname that another club once had does not hide a message behind that club's result", async () => {
  await readAndAccept("Aurora - Gialloneri 1-1");
  const other = await aCurrentLeague(desk, { name: "Girone B", teamNames: ["Colle", "Dune"] });
  await other.aMatch("Colle", "Dune", { day: TODAY });

  expect(await read("Colle - Gialloneri 1-1")).toMatchObject([{ group: "doubt" }]);
});

test("an answer that brought its match forward is not asked for again", async () => {
  const other = await aCurrentLeague(desk, { name: "Girone B", teamNames: ["Colle", "Dune"] });
  await other.aMatch("Colle", "Dune", { day: addDays(TODAY, 5) });

  await readAndAccept("Colle - Dune vinto 2-1");

  expect(await read("Colle - Dune vinto 2-1")).toMatchObject([{ group: "known" }]);
});

test("a row with no ground does not take that of another date", async () => {
  const rowOf = (days) => `AURORA BORGO ${inItalian(addDays(TODAY, days))} 18:00`;

  const [{ options }] = await read(
    `VARIAZIONI AL PROGRAMMA GARE\nA 1 A ${rowOf(1)} LE QUERCE\nA 1 A ${rowOf(2)}`,
  );

  expect(options.map(({ fact }) => fact.venue)).toEqual(["Le Querce", null]);
});
