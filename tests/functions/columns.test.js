import { aLeague, randomId, send } from "../support/league.js";
import { aHomeWinBy } from "../support/playedMatches.js";
import { aForm, aGem, aTop, somePlayers } from "../support/press.js";
import { aServer } from "../support/server.js";

const FILING = { category: "eccellenza", season: "2026/27", matchday: 1 };
const ID = "entry";

let server, editor, league, six;

beforeEach(async () => {
  server = aServer();
  editor = await server.anEditor();
  league = await aLeague(editor, { teamNames: ["Aurora", "Borgo"] });
  six = await somePlayers(editor, league.teams.Aurora, [
    "Rossi",
    "Bianchi",
    "Verdi",
    "Neri",
    "Gialli",
    "Viola",
  ]);
});

const publish = (fields) => editor.call("columns.publish", aForm(ID, fields));
const listMine = (user = editor, after = null) => user.call("columns.listMine", { after });

test.each(["save", "publish"])("%s refuses five players, and stores nothing", async (action) => {
  const form = aForm(ID, aTop(six.slice(0, 5)));

  await expect(editor.call(`columns.${action}`, form)).rejects.toThrow("6 giocatori richiesti");
  expect((await listMine()).columns).toEqual([]);
});

test("a published Top 5+1 holds its players' ids in order, and none of their names", async () => {
  await publish(aTop(six));

  const column = await server.read(`columns/${ID}`);
  expect(column).toMatchObject({ ...FILING, playerIds: six });
  expect(JSON.stringify(column)).not.toContain("Rossi");
});

test("publishing the same form twice makes one entry", async () => {
  const form = aForm(ID, aTop(six));

  await editor.call("columns.publish", form);
  await editor.call("columns.publish", form);

  expect((await listMine()).columns).toMatchObject([{ id: ID, status: "published" }]);
});

test("a player who does not exist is refused", async () => {
  await expect(publish(aGem(["nobody"]))).rejects.toThrow("Uno dei giocatori non esiste più.");
});

test.each([
  [{ category: "u15" }, "La competizione è di un'altra categoria."],
  [{ season: "2024/25" }, "La competizione è di un'altra stagione."],
  [{ competitionId: "none" }, "La competizione non esiste più."],
])("an entry with %j does not fit its competition", async (fields, message) => {
  await expect(publish(aTop(six, { competitionId: league.id, ...fields }))).rejects.toThrow(
    message,
  );
});

test("an entry is in the feed only while it is published", async () => {
  await publish(aTop(six));
  expect(await server.read(`feed/column-${ID}`)).toBeDefined();

  await editor.call("columns.withdraw", { id: ID });

  expect(await server.read(`feed/column-${ID}`)).toBeUndefined();
});

test("deleting an entry leaves nothing of it", async () => {
  const before = await server.dump();
  await publish(aTop(six));

  await editor.call("columns.remove", { id: ID });

  expect(await server.dump()).toEqual(before);
});

test("a colleague cannot delete an entry", async () => {
  const colleague = await server.anEditor();
  await publish(aTop(six));

  await expect(colleague.call("columns.remove", { id: ID })).rejects.toMatchObject({
    code: "permission-denied",
  });
});

test("a colleague's list has none of an editor's entries", async () => {
  await publish(aTop(six));

  expect((await listMine(await server.anEditor())).columns).toEqual([]);
});

test("21 entries saved in the same instant come in two pages, each entry once", async () => {
  server.context.now = () => 1000;
  const ids = Array.from({ length: 21 }, randomId);
  await Promise.all(ids.map((id) => editor.call("columns.save", aForm(id, aTop(six)))));

  const first = await listMine();
  const second = await listMine(editor, first.next);

  expect([...first.columns, ...second.columns].map(({ id }) => id).sort()).toEqual(ids.sort());
  expect(second.next).toBeNull();
});

test.each(["save", "listMine", "suggestPlayers", "remove"])(
  "a subscriber is refused %s",
  async (action) => {
    const subscriber = await server.aSubscriber();
    const input = { ...FILING, ...aForm(ID, aTop(six)) };

    await expect(subscriber.call(`columns.${action}`, input)).rejects.toThrow(
      "riservata alla redazione",
    );
  },
);

describe("suggestions", () => {
  async function suggestedNames(filing) {
    return (await editor.call("columns.suggestPlayers", filing)).map(({ name }) => name);
  }

  async function letBianchiScoreElsewhere(competition, fixture) {
    const other = await aLeague(editor, {
      name: "Girone B",
      teamNames: ["Colle", "Dora"],
      ...competition,
    });
    await send(editor, await other.aMatch("Colle", "Dora", fixture), aHomeWinBy(six[1], 2));
  }

  beforeEach(async () => {
    await send(editor, await league.aMatch(), aHomeWinBy(six[0], 1));
  });

  test("span the gironi of a category", async () => {
    await letBianchiScoreElsewhere();

    expect(await suggestedNames(FILING)).toEqual(["Mario Bianchi", "Mario Rossi"]);
  });

  test("keep to one girone when it is named", async () => {
    await letBianchiScoreElsewhere();

    expect(await suggestedNames({ ...FILING, competitionId: league.id })).toEqual(["Mario Rossi"]);
  });

  test.each([
    ["category", { category: "u17" }, {}],
    ["season", { season: "2025/26" }, {}],
    ["matchday", {}, { matchday: 2 }],
  ])("leave out another %s", async (_, competition, fixture) => {
    await letBianchiScoreElsewhere(competition, fixture);

    expect(await suggestedNames(FILING)).toEqual(["Mario Rossi"]);
  });
});

describe("what does not fit a Top 5+1", () => {
  const findMisfits = (fields) =>
    editor.call("columns.findMisfits", { ...FILING, playerIds: [six[0]], ...fields });

  test("is nothing for a played matchday and a player of the category", async () => {
    await send(editor, await league.aMatch(), aHomeWinBy(six[1], 1));

    expect(await findMisfits()).toEqual({ isMatchdayPlayed: true, outsiders: [] });
  });

  test("is the matchday and the player when it is filed under another category", async () => {
    await send(editor, await league.aMatch(), aHomeWinBy(six[0], 1));

    expect(await findMisfits({ category: "u17" })).toEqual({
      isMatchdayPlayed: false,
      outsiders: [{ name: "Mario Rossi", category: "eccellenza" }],
    });
  });

  test("is not a player of another team who has played in the category", async () => {
    const juniors = await aLeague(editor, { category: "u19", teamNames: ["Colle", "Dora"] });
    await send(editor, await juniors.aMatch(), aHomeWinBy(six[0], 1));

    expect((await findMisfits({ category: "u19" })).outsiders).toEqual([]);
  });
});
