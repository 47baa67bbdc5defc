import { withRules } from "../support/rules.js";

const { store, whoMay } = withRules();

const PATH = "proposals/taps";
const PROPOSAL = {
  senderId: "otherEditor",
  readerIds: ["otherEditor", "owner"],
  status: "pending",
};

beforeEach(() => store(PATH, PROPOSAL));

test("a proposal is read by its sender and its match's owner alone", async () => {
  expect(await whoMay((db) => db.doc(PATH).get())).toEqual(["owner", "otherEditor"]);
});

test("nobody lists another editor's proposals", async () => {
  const list = (db) =>
    db.collection("proposals").where("readerIds", "array-contains", "owner").get();

  expect(await whoMay(list)).toEqual(["owner"]);
});

test("no phone makes a proposal past the server", async () => {
  const create = (db, senderId) => db.doc("proposals/new").set({ senderId, readerIds: [senderId] });

  expect(await whoMay(create)).toEqual([]);
});

test("no phone decides or deletes one past the server", async () => {
  expect(await whoMay((db) => db.doc(PATH).update({ status: "accepted" }))).toEqual([]);
  expect(await whoMay((db) => db.doc(PATH).delete())).toEqual([]);
});
