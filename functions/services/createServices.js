import * as logger from "firebase-functions/logger";
import { daySchema } from "../domain/match/fixture.js";
import { addDays, kickoffOf } from "../domain/time.js";
import { readSettings } from "../settings.js";
import { APNS_SERVERS, createApnsSender } from "./push/apnsSender.js";
import { createFcmSender, FCM_URL } from "./push/fcmSender.js";
import { createPushSender } from "./push/pushSender.js";
import { createS3FileStore } from "./s3FileStore.js";
import { APPLE_SERVICE, createAppleStore } from "./stores/appleStore.js";
import { createGoogleStore, GOOGLE_SERVICE } from "./stores/googleStore.js";

function fileStoreFrom(settings) {
  return createS3FileStore({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    privateBucket: settings.S3_PRIVATE_BUCKET,
    publicBucket: settings.S3_PUBLIC_BUCKET,
    publicUrl: settings.S3_PUBLIC_URL,
  });
}

function appleStoreFrom(settings) {
  return createAppleStore({
    ...APPLE_SERVICE,
    bundleId: settings.APP_ID,
    issuerId: settings.APP_STORE_ISSUER_ID,
    keyId: settings.APP_STORE_KEY_ID,
    privateKey: settings.APP_STORE_PRIVATE_KEY,
  });
}

function googleStoreFrom(settings) {
  const serviceAccount = JSON.parse(settings.PLAY_SERVICE_ACCOUNT);
  return createGoogleStore({ ...GOOGLE_SERVICE, packageName: settings.APP_ID, serviceAccount });
}

function apnsSenderFrom(settings) {
  return createApnsSender({
    server: settings.APNS_SANDBOX === "true" ? APNS_SERVERS.sandbox : APNS_SERVERS.production,
    bundleId: settings.APP_ID,
    teamId: settings.APNS_TEAM_ID,
    keyId: settings.APNS_KEY_ID,
    privateKey: settings.APNS_PRIVATE_KEY,
  });
}

/** The midnight in Italy at which sandbox purchases stop counting. With no date, none counts. */
function sandboxEndFrom({ SANDBOX_PURCHASES_UNTIL: lastDay }) {
  if (daySchema.safeParse(lastDay).success) return kickoffOf(addDays(lastDay, 1), "00:00");
  if (lastDay) {
    logger.warn("Sandbox purchases are off. Write SANDBOX_PURCHASES_UNTIL as YYYY-MM-DD.");
  }
  return 0;
}

/** What a link needs to know of the two apps, to open them or lead to their stores. */
function appsFrom(settings) {
  return {
    appId: settings.APP_ID,
    appleTeamId: settings.APNS_TEAM_ID,
    androidFingerprints: settings.ANDROID_CERT_SHA256?.toUpperCase().match(/[^\s,]+/g) ?? [],
    appStoreUrl: settings.APP_STORE_URL,
    playStoreUrl: `https://play.google.com/store/apps/details?id=${settings.APP_ID}`,
  };
}

/** The real file store, stores and push senders. `app` is the firebase-admin app. */
export function createServices(app, environment) {
  const { settings, lacksByService } = readSettings(environment);
  for (const [service, names] of lacksByService) {
    logger.warn(`${service} are off. Missing or unreadable: ${names.join(", ")}.`);
  }
  const unlessOff = (service, create) => (lacksByService.has(service) ? null : create(settings));
  const { projectId, credential } = app.options;

  return {
    fileStore: fileStoreFrom(settings),
    stores: {
      apple: unlessOff("App Store purchases", appleStoreFrom),
      google: unlessOff("Google Play purchases", googleStoreFrom),
    },
    apps: appsFrom(settings),
    sandboxUntil: sandboxEndFrom(settings),
    pushSender: createPushSender({
      android: createFcmSender({ url: FCM_URL, projectId, credential }),
      ios: unlessOff("iPhone alerts", apnsSenderFrom),
    }),
  };
}
