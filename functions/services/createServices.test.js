import { generateKeyPairSync } from "node:crypto";
import * as logger from "firebase-functions/logger";
import { REQUIRED_SERVER_SETTINGS } from "../../dev/release/serverSettings.js";
import { createServices } from "./createServices.js";

jest.mock("firebase-functions/logger");

const APP = { options: { projectId: "demo-settings" } };
const PRIVATE_KEY = generateKeyPairSync("ec", { namedCurve: "P-256" }).privateKey.export({
  type: "pkcs8",
  format: "pem",
});
const WITH_BOTH_STORES = {
  ...REQUIRED_SERVER_SETTINGS,
  APP_STORE_ISSUER_ID: "issuer",
  APP_STORE_KEY_ID: "key",
  APP_STORE_PRIVATE_KEY: PRIVATE_KEY,
  PLAY_SERVICE_ACCOUNT: JSON.stringify({
    client_email: "play@tribunetta.test",
    private_key: PRIVATE_KEY,
  }),
};

function openStoresWith(changes) {
  const { stores } = createServices(APP, { ...WITH_BOTH_STORES, ...changes });
  return Object.keys(stores).filter((name) => stores[name]);
}

test.each([
  [{}, ["apple", "google"]],
  [{ APP_STORE_PRIVATE_KEY: "none" }, ["google"]],
  [{ PLAY_SERVICE_ACCOUNT: undefined }, ["apple"]],
  [{ PLAY_SERVICE_ACCOUNT: "{ cut off" }, ["apple"]],
])("with %j the open stores are %j", (changes, names) => {
  expect(openStoresWith(changes)).toEqual(names);
});

test("the log names what a closed store lacks", () => {
  openStoresWith({ APP_STORE_KEY_ID: "" });

  expect(logger.warn).toHaveBeenCalledWith(
    "App Store purchases are off. Missing or unreadable: APP_STORE_KEY_ID.",
  );
});

test.each([
  ["2027-03-15", Date.parse("2027-03-15T23:00:00Z")],
  [undefined, 0],
  ["15/03/2027", 0],
])("with SANDBOX_PURCHASES_UNTIL %s, sandbox purchases count until %d", (lastDay, end) => {
  const environment = { ...WITH_BOTH_STORES, SANDBOX_PURCHASES_UNTIL: lastDay };

  expect(createServices(APP, environment).sandboxUntil).toBe(end);
});
