import { REQUIRED_SERVER_SETTINGS } from "../dev/release/serverSettings.js";
import { readSettings } from "./settings.js";

test("each missing setting is named", () => {
  const environment = { ...REQUIRED_SERVER_SETTINGS, APP_ID: undefined, S3_REGION: " " };

  expect(() => readSettings(environment)).toThrow("Missing server settings: APP_ID, S3_REGION.");
});

test("a secret set from a file loses the file's line break", () => {
  const environment = { ...REQUIRED_SERVER_SETTINGS, S3_SECRET_ACCESS_KEY: "secret\n" };

  expect(readSettings(environment).settings.S3_SECRET_ACCESS_KEY).toBe("secret");
});
