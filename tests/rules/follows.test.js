import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { followIdOf, newFollow } from "../../functions/domain/alerts/follow.js";
import { withRules } from "../support/rules.js";

const { as, store, whoMay } = withRules();

const target = { id: "aurora" };
const follow = newFollow({ userId: "reader", targetType: "team", target, now: 1 });
// The app's SDK refuses an object that was made outside the test file's sandbox.
const FOLLOW = JSON.parse(JSON.stringify(follow));
const PATH = `follows/${followIdOf(FOLLOW)}`;
const { notify } = FOLLOW;

test("only the server can create a follow", async () => {
  expect(await whoMay((db) => db.doc(PATH).set(FOLLOW))).toEqual([]);
});

test.each([
  ["read", (db) => db.doc(PATH).get()],
  ["list", (db) => db.collection("follows").where("userId", "==", "reader").get()],
  ["switch", (db) => db.doc(PATH).update({ "notify.goal": false })],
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

test.each([
  ["another user", { userId: "guest" }],
  ["another target", { targetId: "borgo" }],
  ["an extra topic", { topics: ["team:aurora", "team:borgo"] }],
  ["an extra field", { name: "Aurora" }],
  ["an extra switch", { notify: { ...notify, card: true } }],
  ["a missing switch", { notify: { start: true, goal: true, final: true } }],
  ...Object.keys(notify).map((kind) => [
    `a text as its ${kind} switch`,
    { notify: { ...notify, [kind]: "yes" } },
  ]),
])("a follow cannot be given %s", async (_, fields) => {
  await store(PATH, FOLLOW);

  await assertFails(as.reader.doc(PATH).update(fields));
});
