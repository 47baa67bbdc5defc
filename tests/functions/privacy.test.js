import { standInsUrlOf, TEST_SUITE } from "../../dev/emulators/suites.js";
import { aShopper } from "../../dev/standIns/store/shopper.js";
import { readQuery } from "../../functions/lib/documents.js";
import { aMatchDay } from "../support/alerts.js";
import { attachPhone, follow, publishColumn, publishReport } from "../support/follows.js";
import { aLineup, anEvent } from "../support/league.js";
import { aPhotoOnSale } from "../support/media.js";

let day;
let server;

beforeEach(async () => {
  day = await aMatchDay();
  server = day.server;
});

async function pathsHolding(...texts) {
  const holdsOne = (entry) =>
    texts.some((text) => JSON.stringify(entry).toLowerCase().includes(text.toLowerCase()));
  return Object.entries(await server.dump())
    .filter(holdsOne)
    .map(([path]) => path);
}

async function followAndBuy(user) {
  const shopper = aShopper(`${standInsUrlOf(TEST_SUITE)}/store`);
  const mediaIds = [await aPhotoOnSale(day.editor, day.matchId)];
  const order = { matchId: day.matchId, productId: "photos_1", mediaIds };
  const { orderId } = await user.call("media.placeOrder", order);
  await shopper.buy(user, "photos_1", orderId);
  await shopper.buy(user, "monthly");
  await follow(server, user, "team", day.Aurora);
  await attachPhone(server, user, "phone");
  await attachPhone(server, user, "tablet");
}

async function adopt(guest, reader) {
  await reader.call("accounts.adoptGuest", await guest.call("accounts.issueGuestPass"));
}

test("a deleted account leaves its purchase records, and its id and email nowhere", async () => {
  const reader = await server.aReader();
  await server.db
    .doc(`users/${reader.id}`)
    .set({ email: reader.email, displayName: reader.displayName, createdAt: 1 });
  await followAndBuy(reader);
  await day.play({ type: "start" });

  await reader.call("accounts.deleteAccount", { confirmed: true });

  expect(await pathsHolding(reader.id, reader.email)).toEqual([]);
  expect(await readQuery(server.db.collection("purchases"))).toMatchObject([
    { productId: "photos_1", userId: null },
  ]);
  expect(await readQuery(server.db.collection("receipts"))).toHaveLength(2);
});

test.each([
  "accounts.adoptGuest",
  "alerts.attachPhone",
  "alerts.startFollowing",
  "billing.openCheckout",
  "billing.restoreSubscription",
  "media.placeOrder",
])("a deleted account's other phone is refused %s", async (action) => {
  const reader = await server.aReader();

  await reader.call("accounts.deleteAccount", { confirmed: true });

  await expect(reader.call(action, {})).rejects.toThrow("Questo account è stato eliminato");
});

test("an adopted guest gets no new pass", async () => {
  const guest = await server.aGuest();

  await adopt(guest, await server.aReader());

  await expect(guest.call("accounts.issueGuestPass")).rejects.toThrow("è stato eliminato");
});

test("an adopted guest's id is left nowhere", async () => {
  const guest = await server.aGuest();
  await followAndBuy(guest);

  await adopt(guest, await server.aReader());

  expect(await pathsHolding(guest.id)).toEqual([]);
});

test("a guest's two teams are followed beside the account's own", async () => {
  const [guest, reader] = await Promise.all([server.aGuest(), server.aReader()]);
  await follow(server, guest, "team", day.Aurora);
  await follow(server, guest, "team", day.Borgo);
  await follow(server, reader, "player", day.rossi);

  await adopt(guest, reader);

  const follows = await readQuery(server.db.collection("follows").where("userId", "==", reader.id));
  const followedIds = new Set(follows.map(({ targetId }) => targetId));
  expect(followedIds).toEqual(new Set([day.Aurora, day.Borgo, day.rossi]));
});

test("a guest's follow does not overwrite the switches of the account that adopts it", async () => {
  const [guest, reader] = await Promise.all([server.aGuest(), server.aReader()]);
  await follow(server, guest, "team", day.Aurora);
  await follow(server, reader, "team", day.Aurora, { goal: false });

  await adopt(guest, reader);

  expect(await readQuery(server.db.collection("follows"))).toMatchObject([
    { userId: reader.id, notify: { goal: false } },
  ]);
});

describe("a player hidden after scoring", () => {
  const hide = () =>
    day.editor.call("newsroom.setPlayerHidden", { playerId: day.rossi, hidden: true });

  beforeEach(async () => {
    const goal = anEvent("goal", day.Aurora, { playerId: day.rossi, minute: 23 });
    await day.enter(aLineup("home", [day.rossi]), { type: "start" }, goal);
  });

  test("is named in no document but their private details", async () => {
    await day.aFan(["player", day.rossi]);
    await day.enter({ type: "finish" });
    await publishReport(day.editor, day.matchId);
    await publishColumn(day.editor, [day.rossi]);

    await hide();

    expect(await pathsHolding("Mario", "Rossi")).toEqual([`playerDetails/${day.rossi}`]);
  });

  test("has only initials in an alert that was already waiting", async () => {
    const fan = await day.aFan(["team", day.Aurora, { start: false }]);

    await hide();
    await day.fireAll();

    expect(fan.alerts()).toMatchObject([{ body: "Aurora 1–0 Borgo · 23' M. R." }]);
  });
});
