import { FieldValue } from "firebase-admin/firestore";
import { aServer } from "../support/server.js";

const PHONE = { userId: "lia", platform: "ios" };

test.each([
  ["lacks a field", (phone) => phone.set({ userId: "lia" }), "platform"],
  ["has an unknown field", (phone) => phone.set({ ...PHONE, model: "SE" }), "model"],
  ["updates a field to a wrong value", (phone) => phone.update({ platform: "web" }), "platform"],
  ["deletes a field", (phone) => phone.update({ userId: FieldValue.delete() }), "userId"],
])("a write that %s would fail its test", async (name, write, field) => {
  const phone = aServer().db.doc("pushTokens/token");
  await phone.set(PHONE);

  await write(phone);

  expect([...global.schemaFaults]).toEqual([`pushTokens: "${field}" does not fit its schema`]);
  global.schemaFaults.clear();
});

test("a write to a collection that is neither truth nor derived would fail its test", async () => {
  await aServer().db.doc("mascots/lion").set({});

  expect([...global.schemaFaults]).toEqual([expect.stringContaining("mascots is not declared")]);
  global.schemaFaults.clear();
});
