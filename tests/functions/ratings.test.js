import { send } from "../support/league.js";
import { aMatchToWriteAbout } from "../support/press.js";
import { aServer } from "../support/server.js";
import { setUpOnce } from "../support/setUpOnce.js";

const server = aServer();
let editor, matchId, rossi, bianchi, verdi;

setUpOnce(server, async () => {
  editor = await server.anEditor();
  ({ matchId, rossi, bianchi, verdi } = await aMatchToWriteAbout(editor));
});

const rate = (user, ratings) => user.call("reports.saveRatings", { matchId, ratings });

async function storedRatings() {
  return (await server.read(`matchRecords/${matchId}`)).ratings;
}

test("a subscriber gets everyone who played, rated or not", async () => {
  const subscriber = await server.aSubscriber();
  await rate(editor, { [rossi]: 7.5 });

  expect(await subscriber.call("reports.getRatings", { matchId })).toMatchObject([
    { name: "Mario Rossi", rating: 7.5, goals: 1, minutesPlayed: 90 },
    { name: "Mario Bianchi", rating: null },
    { name: "Mario Neri", rating: null },
  ]);
});

test("the public match says only that it has ratings", async () => {
  const before = await server.read(`matches/${matchId}`);

  await rate(editor, { [rossi]: 7.5 });

  expect(await server.read(`matches/${matchId}`)).toEqual({ ...before, hasRatings: true });
});

test.each([6.3, 11])(
  "a rating of %s is refused under its player, and none is stored",
  async (rating) => {
    await expect(rate(editor, { [rossi]: 7, [bianchi]: rating })).rejects.toMatchObject({
      fields: { [`ratings.${bianchi}`]: "Il voto va da 1 a 10, a passi di 0,5." },
    });
    expect(await storedRatings()).toEqual({});
  },
);

test("a rating for an unused substitute is refused, and none is stored", async () => {
  await expect(rate(editor, { [rossi]: 7, [verdi]: 6 })).rejects.toThrow(
    "Mario Verdi non è sceso in campo",
  );
  expect(await storedRatings()).toEqual({});
});

test("two phones that rate different players keep both ratings", async () => {
  await rate(editor, { [rossi]: 7 });
  await rate(editor, { [bianchi]: 6 });

  expect(await storedRatings()).toEqual({ [rossi]: 7, [bianchi]: 6 });
});

test("reopening a match keeps its ratings", async () => {
  await rate(editor, { [rossi]: 7 });

  await send(editor, matchId, { type: "reopen" });

  expect((await editor.call("reports.getRatings", { matchId }))[0].rating).toBe(7);
});

test("a subscriber cannot rate", async () => {
  await expect(rate(await server.aSubscriber(), { [rossi]: 10 })).rejects.toMatchObject({
    code: "permission-denied",
  });
});

test("ratings belong to whoever is given the report, not to the match's owner", async () => {
  const writer = await server.anEditor();
  await editor.call("newsroom.assignMatch", { matchId, assignees: { reportOwnerId: writer.id } });

  await rate(writer, { [rossi]: 7 });

  await expect(rate(editor, { [rossi]: 4 })).rejects.toMatchObject({ code: "permission-denied" });
  expect(await storedRatings()).toEqual({ [rossi]: 7 });
});

describe("a rating's comment", () => {
  const comment = (comments) =>
    editor.call("reports.saveRatings", { matchId, ratings: {}, comments });
  const readFirst = async () => (await editor.call("reports.getRatings", { matchId }))[0];

  beforeEach(() => comment({ [rossi]: " Decide lui. " }));

  test("outlasts a change of the rating", async () => {
    await rate(editor, { [rossi]: 8 });

    expect(await readFirst()).toMatchObject({ rating: 8, comment: "Decide lui." });
  });

  test("is taken away by a blank one", async () => {
    await comment({ [rossi]: "" });

    expect((await readFirst()).comment).toBeNull();
  });

  test("is refused for an unused substitute", async () => {
    await expect(comment({ [verdi]: "Scalpita." })).rejects.toThrow("non è sceso in campo");
  });

  test("is not in the match's history", async () => {
    await send(editor, matchId, { type: "takeBack" });

    expect(JSON.stringify(await editor.call("matches.getHistory", { matchId }))).not.toContain(
      "Decide",
    );
  });
});
