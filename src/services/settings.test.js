import { readSettings } from "./settings.js";

const EXTRA = {
  FIREBASE_PROJECT_ID: "tribunetta",
  FIREBASE_API_KEY: "key",
  FIREBASE_APP_ID: "app",
  TERMS_URL: "https://tribunetta.test/termini",
  PRIVACY_URL: "https://tribunetta.test/privacy",
  LINK_HOST: "link.tribunetta.test",
};

test("the Firebase project comes from the settings", () => {
  expect(readSettings(EXTRA).firebase).toEqual({
    projectId: "tribunetta",
    apiKey: "key",
    appId: "app",
  });
});

test("each missing setting is named", () => {
  expect(() => readSettings({ ...EXTRA, FIREBASE_API_KEY: "", TERMS_URL: undefined })).toThrow(
    "Missing app settings in .env: FIREBASE_API_KEY, TERMS_URL.",
  );
});
