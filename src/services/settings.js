const REQUIRED = [
  "FIREBASE_PROJECT_ID",
  "FIREBASE_API_KEY",
  "FIREBASE_APP_ID",
  "TERMS_URL",
  "PRIVACY_URL",
  "LINK_HOST",
];

/** The store build's settings, from the `extra` that app.config.js fills from .env. */
export function readSettings(extra) {
  const missing = REQUIRED.filter((name) => !extra[name]);
  if (missing.length > 0) throw new Error(`Missing app settings in .env: ${missing.join(", ")}.`);

  return {
    appId: extra.APP_ID,
    firebase: {
      projectId: extra.FIREBASE_PROJECT_ID,
      apiKey: extra.FIREBASE_API_KEY,
      appId: extra.FIREBASE_APP_ID,
    },
    linkUrl: `https://${extra.LINK_HOST}`,
    legalLinks: { terms: extra.TERMS_URL, privacy: extra.PRIVACY_URL },
    storeUrls: {
      ios: extra.APP_STORE_URL || "itms-apps://apps.apple.com",
      android: `https://play.google.com/store/apps/details?id=${extra.APP_ID}`,
    },
  };
}
