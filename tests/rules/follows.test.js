import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { followIdOf, newFollow } from "../../functions/domain/alerts/follow.js";
import { EVERYONE, withRules } from "../support/rules.js";

const { as, store, whoMay } = withRules();

function aFollow(userId, targetType = "team") {
  const target = { id: "aurora", seriesId: "girone-a", teamId: "borgo" };
  return newFollow({ userId, targetType, target, now: 1 });
}

const pathOf = (follow) => `follows/${followIdOf(follow)}`;
const write = (db, follow) => db.doc(pathOf(follow)).set(follow);

const FOLLOW = aFollow("reader");
const PATH = pathOf(FOLLOW);
const { notify } = FOLLOW;

test.each(["competition", "team", "player"])("any account can follow a %s", async (targetType) => {
  const allowed = await whoMay((db, name) => write(db, aFollow(name, targetType)));

  expect(allowed).toEqual(EVERYONE.filter((name) => name !== "stranger"));
});

test("nobody can follow in another's name", async () => {
  expect(await whoMay((db) => write(db, FOLLOW))).toEqual(["reader"]);
});

test.each([
  ["read", (db) => db.doc(PATH).get()],
  ["list", (db) => db.collection("follows").where("userId", "==", "reader").get()],
  ["change", (db) => db.doc(PATH).update({ "notify.goal": false })],
  ["claim", (db, userId) => db.doc(PATH).update({ userId })],
  ["delete", (db) => db.doc(PATH).delete()],
])("only its owner can %s a follow", async (_, attempt) => {
  await store(PATH, FOLLOW);

  expect(await whoMay(attempt)).toEqual(["reader"]);
});

test("nobody can list a team's followers", async () => {
  const list = (db) => db.collection("follows").where("targetId", "==", "aurora").get();

  expect(await whoMay(list)).toEqual([]);
});

test("ending a follow that is already gone is no error", async () => {
  await assertSucceeds(as.reader.doc(PATH).delete());
});

test("the same target cannot be followed twice under another id", async () => {
  await assertFails(as.reader.doc(`${PATH}-again`).set(FOLLOW));
});

test.each(Object.keys(FOLLOW))("a follow without %s is refused", async (field) => {
  const { [field]: left, ...rest } = FOLLOW;

  await assertFails(as.reader.doc(PATH).set(rest));
});

test.each([
  ["an unknown kind of target", { targetType: "squad", topics: ["squad:aurora"] }],
  ["a malformed target id", { targetId: "a b", topics: ["team:a b"] }],
  ["an endless target id", { targetId: "a".repeat(129), topics: [`team:${"a".repeat(129)}`] }],
  ["a player and no squad", { targetType: "player", topics: ["player:aurora"] }],
  [
    "a player and a team's topic",
    { targetType: "player", topics: ["player:aurora", "team:borgo"] },
  ],
  [
    "a player and two squads",
    { targetType: "player", topics: ["player:aurora", "squad:a", "squad:b"] },
  ],
])("a follow with %s is refused", async (_, fields) => {
  await assertFails(write(as.reader, { ...FOLLOW, ...fields }));
});

describe.each([
  ["another user", { userId: "guest" }],
  ["another target than its id's", { targetId: "borgo", topics: ["team:borgo"] }],
  ["an extra topic", { topics: ["team:aurora", "team:borgo"] }],
  ["an extra field", { name: "Aurora" }],
  ["an extra switch", { notify: { ...notify, card: true } }],
  ["a missing switch", { notify: { start: true, goal: true, final: true } }],
  ...Object.keys(notify).map((kind) => [
    `a text as its ${kind} switch`,
    { notify: { ...notify, [kind]: "yes" } },
  ]),
  ["a text as its date", { createdAt: "today" }],
])("a follow with %s", (_, fields) => {
  test("cannot be created", async () => {
    await assertFails(as.reader.doc(PATH).set({ ...FOLLOW, ...fields }));
  });

  test("cannot come of an update", async () => {
    await store(PATH, FOLLOW);

    await assertFails(as.reader.doc(PATH).update(fields));
  });
});
