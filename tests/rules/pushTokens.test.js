import { assertFails } from "@firebase/rules-unit-testing";
import { EVERYONE, withRules } from "../support/rules.js";

const { as, store, whoMay } = withRules();

const PATH = "pushTokens/installation:APA91-token_of_a_phone";
const PHONE = { userId: "reader", platform: "android" };

test("any account can attach a phone", async () => {
  const attach = (db, userId) => db.doc(`${PATH}-${userId}`).set({ userId, platform: "ios" });

  expect(await whoMay(attach)).toEqual(EVERYONE.filter((name) => name !== "stranger"));
});

test("nobody can attach a phone to another's account", async () => {
  expect(await whoMay((db, name) => db.doc(`${PATH}-${name}`).set(PHONE))).toEqual(["reader"]);
});

test.each([
  ["read", (db) => db.doc(PATH).get()],
  ["claim", (db, userId) => db.doc(PATH).set({ ...PHONE, userId })],
  ["delete", (db) => store(PATH, PHONE).then(() => db.doc(PATH).delete())],
])("only its owner can %s a token", async (_, attempt) => {
  await store(PATH, PHONE);

  expect(await whoMay(attempt)).toEqual(["reader"]);
});

test("nobody can list tokens", async () => {
  const list = (db, userId) => db.collection("pushTokens").where("userId", "==", userId).get();

  expect(await whoMay(list)).toEqual([]);
});

test("a token that would change the address it is sent to is refused", async () => {
  await assertFails(as.reader.doc(`${PATH}?to=other`).set(PHONE));
});

test("a token without a platform is refused", async () => {
  await assertFails(as.reader.doc(PATH).set({ userId: "reader" }));
});

describe.each([
  ["another user", { userId: "guest" }],
  ["an unknown platform", { platform: "web" }],
  ["an extra field", { model: "Pixel" }],
])("a token with %s", (_, fields) => {
  test("cannot be created", async () => {
    await assertFails(as.reader.doc(PATH).set({ ...PHONE, ...fields }));
  });

  test("cannot come of an update", async () => {
    await store(PATH, PHONE);

    await assertFails(as.reader.doc(PATH).update(fields));
  });
});
