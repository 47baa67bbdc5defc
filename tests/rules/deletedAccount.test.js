import { createHash } from "node:crypto";
import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { followIdOf, newFollow } from "../../functions/domain/alerts/follow.js";
import { withRules } from "../support/rules.js";

const { as, store } = withRules();

const TOMBSTONE_PATH = `tombstones/${createHash("sha256").update("reader").digest("hex")}`;
const PROFILE = { email: "reader@tribunetta.test", displayName: "Lia", createdAt: 1 };
const FOLLOW = newFollow({
  userId: "reader",
  targetType: "team",
  target: { id: "aurora" },
  now: 1,
});

test.each([
  ["a profile", "users/reader", PROFILE],
  ["a follow", `follows/${followIdOf(FOLLOW)}`, FOLLOW],
  ["a push token", "pushTokens/token_of_a_second_phone", { userId: "reader", platform: "ios" }],
  ["a list of phones", "phoneLists/reader", { phones: [] }],
])("an account can write %s only until it is deleted", async (_, path, document) => {
  await assertSucceeds(as.reader.doc(path).set(document));

  await store(TOMBSTONE_PATH, {});

  await assertFails(as.reader.doc(path).set(document));
});
