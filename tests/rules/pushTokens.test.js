import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { EVERYONE, withRules } from "../support/rules.js";

const { as, store, whoMay } = withRules();

const TOKEN = "installation:APA91-token_of_a_phone";
const PATH = `pushTokens/${TOKEN}`;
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
])("only its owner can %s a token", async (_, attempt) => {
  await store(PATH, PHONE);

  expect(await whoMay(attempt)).toEqual(["reader"]);
});

test("only the server can delete a token", async () => {
  await store(PATH, PHONE);

  expect(await whoMay((db) => db.doc(PATH).delete())).toEqual([]);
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

describe("an account's list of phones", () => {
  const LIST_PATH = "phoneLists/reader";
  const LISTED = { token: TOKEN, platform: "android" };
  const TABLET = { token: "tablet", platform: "ios" };
  const writeList = (db, phones) => db.doc(LIST_PATH).set({ phones });

  beforeEach(() => store(PATH, PHONE));

  test("can be written only by its owner", async () => {
    expect(await whoMay((db) => writeList(db, [LISTED]))).toEqual(["reader"]);
  });

  test("can be read only by the server", async () => {
    await store(LIST_PATH, { phones: [LISTED] });

    expect(await whoMay((db) => db.doc(LIST_PATH).get())).toEqual([]);
  });

  test("takes a second phone", async () => {
    await store(LIST_PATH, { phones: [TABLET] });

    await assertSucceeds(writeList(as.reader, [TABLET, LISTED]));
  });

  test("takes no token that another account holds", async () => {
    await store(PATH, { ...PHONE, userId: "guest" });

    await assertFails(writeList(as.reader, [LISTED]));
  });

  test("takes no 51st phone", async () => {
    const phones = Array(50).fill(TABLET);
    await store(LIST_PATH, { phones });

    await assertFails(writeList(as.reader, [...phones, LISTED]));
  });

  test.each([
    ["a token that nobody holds", { phones: [TABLET] }],
    ["another token before its own", { phones: [TABLET, LISTED] }],
    ["another platform than its token's", { phones: [{ ...LISTED, platform: "ios" }] }],
    ["an extra field on a phone", { phones: [{ ...LISTED, model: "Pixel" }] }],
    ["an extra field", { phones: [LISTED], name: "Lia" }],
  ])("is refused with %s", async (_, list) => {
    await assertFails(as.reader.doc(LIST_PATH).set(list));
  });
});
