import { withRules } from "../support/rules.js";

const { store, whoMay } = withRules();

const PATH = "recordRequests/rossi";
const REQUEST = { askerId: "otherEditor", ownerId: "owner", isDeclined: false };

beforeEach(() => store(PATH, REQUEST));

test("a request for a handover is read by who asks and who is asked, alone", async () => {
  expect(await whoMay((db) => db.doc(PATH).get())).toEqual(["owner", "otherEditor"]);
});

test("no phone makes or answers one past the server", async () => {
  expect(await whoMay((db) => db.doc("recordRequests/new").set(REQUEST))).toEqual([]);
  expect(await whoMay((db) => db.doc(PATH).update({ isDeclined: true }))).toEqual([]);
});
