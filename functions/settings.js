import { createPrivateKey } from "node:crypto";

// Every setting of the server. Plain ones come from functions/.env, and secrets from Firebase.

const REQUIRED = [
  "APP_ID",
  "S3_ENDPOINT",
  "S3_REGION",
  "S3_PRIVATE_BUCKET",
  "S3_PUBLIC_BUCKET",
  "S3_PUBLIC_URL",
  "S3_ACCESS_KEY_ID",
  "S3_SECRET_ACCESS_KEY",
];

// Each of these services is off, and nothing else is, while it lacks one of its settings.
const OPTIONAL = {
  "App Store purchases": ["APP_STORE_ISSUER_ID", "APP_STORE_KEY_ID", "APP_STORE_PRIVATE_KEY"],
  "Google Play purchases": ["PLAY_SERVICE_ACCOUNT"],
  "iPhone alerts": ["APNS_TEAM_ID", "APNS_KEY_ID", "APNS_PRIVATE_KEY"],
  "Links into the iPhone app": ["APNS_TEAM_ID"],
  "Links into the Android app": ["ANDROID_CERT_SHA256"],
  "Links to the App Store": ["APP_STORE_URL"],
};

export const SECRET_NAMES = [
  "S3_SECRET_ACCESS_KEY",
  "APP_STORE_PRIVATE_KEY",
  "PLAY_SERVICE_ACCOUNT",
  "APNS_PRIVATE_KEY",
];

// Firebase deploys only if every secret exists, so one that is not available yet is set to this.
const NO_VALUE = "none";

// A key that was pasted wrongly must not stop the rest of the server, nor end up in a log.
const FORMATS = {
  APP_STORE_PRIVATE_KEY: createPrivateKey,
  APNS_PRIVATE_KEY: createPrivateKey,
  PLAY_SERVICE_ACCOUNT: (text) => createPrivateKey(JSON.parse(text).private_key),
};

function isUsable(name, value) {
  if (!value || value === NO_VALUE) return false;
  try {
    FORMATS[name]?.(value);
    return true;
  } catch {
    return false;
  }
}

// A secret that was set from a file keeps the file's last line break.
function trimmed(environment) {
  return Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim()]),
  );
}

/** Throws if a required setting is missing. `lacksByService` has each service that is off. */
export function readSettings(environment) {
  const settings = trimmed(environment);
  const missingOf = (names) => names.filter((name) => !isUsable(name, settings[name]));

  const missing = missingOf(REQUIRED);
  if (missing.length > 0) throw new Error(`Missing server settings: ${missing.join(", ")}.`);

  const lacks = Object.entries(OPTIONAL).map(([service, names]) => [service, missingOf(names)]);
  return { settings, lacksByService: new Map(lacks.filter(([, names]) => names.length > 0)) };
}
