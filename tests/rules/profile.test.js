import { createHash } from "node:crypto";
import { assertFails } from "@firebase/rules-unit-testing";
import { withRules } from "../support/rules.js";

const { as, store, whoMay } = withRules();

const PATH = "users/reader";
const PROFILE = { email: "reader@tribunetta.test", displayName: "Lia", createdAt: 1 };

test("only its owner can create a profile", async () => {
  expect(await whoMay((db) => db.doc(PATH).set(PROFILE))).toEqual(["reader"]);
});

test.each([
  ["read", (db) => db.doc(PATH).get()],
  ["rename", (db) => db.doc(PATH).update({ displayName: "Lia Verdi" })],
])("only its owner can %s a profile", async (_, attempt) => {
  await store(PATH, PROFILE);

  expect(await whoMay(attempt)).toEqual(["reader"]);
});

test.each([
  ["list", (db) => db.collection("users").get()],
  ["delete", (db) => db.doc(PATH).delete()],
])("only the server can %s profiles", async (_, attempt) => {
  await store(PATH, PROFILE);

  expect(await whoMay(attempt)).toEqual([]);
});

test("a deleted account cannot write a profile", async () => {
  await store(`tombstones/${createHash("sha256").update("reader").digest("hex")}`, {});

  await assertFails(as.reader.doc(PATH).set(PROFILE));
});

test("a guest has no profile", async () => {
  await assertFails(as.guest.doc("users/guest").set({ ...PROFILE, email: null }));
});

test.each(Object.keys(PROFILE))("a profile without %s is refused", async (field) => {
  const { [field]: left, ...rest } = PROFILE;

  await assertFails(as.reader.doc(PATH).set(rest));
});

test("the day of registration cannot be changed", async () => {
  await store(PATH, PROFILE);

  await assertFails(as.reader.doc(PATH).update({ createdAt: 2 }));
});

describe.each([
  ["a role", { role: "editor" }],
  ["another's email", { email: "owner@tribunetta.test" }],
  ["an empty name", { displayName: "" }],
  ["a name of 61 letters", { displayName: "a".repeat(61) }],
  ["a number as its name", { displayName: 7 }],
  ["a text as its date", { createdAt: "today" }],
])("a profile with %s", (_, fields) => {
  test("cannot be created", async () => {
    await assertFails(as.reader.doc(PATH).set({ ...PROFILE, ...fields }));
  });

  test("cannot come of an update", async () => {
    await store(PATH, PROFILE);

    await assertFails(as.reader.doc(PATH).update(fields));
  });
});
