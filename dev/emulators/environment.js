import { LOOPBACK } from "./suites.js";

// Without these the tools look for updates, send telemetry and probe the cloud metadata address.
export const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: "none",
  NO_UPDATE_NOTIFIER: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  npm_config_offline: "true",
};

/** What points firebase-admin at a suite's emulators. */
export function adminEnvironmentOf(suite) {
  return {
    ...OFFLINE_ENVIRONMENT,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${suite.ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${suite.ports.auth}`,
  };
}
