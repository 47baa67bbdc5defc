const NAVY = "#0A0F1E";
const CYAN = "#00D4FF";

// The store build's settings come from .env, which .env.example describes.
const APP_ID = process.env.APP_ID || "it.tribunetta.app";
const BUILD_NUMBER = process.env.BUILD_NUMBER || "1";
const LINK_HOST = process.env.LINK_HOST || "";

if (/[^\w.-]/.test(LINK_HOST)) throw new Error("Write LINK_HOST with no https:// and no path.");

const LINK_FILTER = {
  action: "VIEW",
  autoVerify: true,
  data: [{ scheme: "https", host: LINK_HOST }],
  category: ["BROWSABLE", "DEFAULT"],
};

// Libraries ask for these, and the app uses none.
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.CAMERA",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
  "android.permission.SYSTEM_ALERT_WINDOW",
  // The rest are expo-notifications', for scheduled reminders and a count on the app's icon.
  "android.permission.RECEIVE_BOOT_COMPLETED",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

/** What the store build and the dev entry point share. `assets` is the path to that folder. */
export function sharedConfig(assets) {
  const photosPermission =
    "Tribunetta apre le tue foto e i tuoi video solo per caricare quelli che scegli.";
  const savePhotosPermission = "Tribunetta salva nella tua libreria le foto che hai acquistato.";
  // The picker links the camera, and App Store Connect refuses such a build without this text.
  const cameraPermission =
    "Tribunetta usa la fotocamera solo se scegli di scattare una foto da caricare.";
  return {
    name: "Tribunetta",
    slug: "tribunetta",
    scheme: "tribunetta",
    version: "1.0.0",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "dark",
    backgroundColor: NAVY,
    primaryColor: CYAN,
    icon: `${assets}/icon.png`,
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: BUILD_NUMBER,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleDevelopmentRegion: "it",
      },
    },
    android: {
      package: APP_ID,
      versionCode: Number(BUILD_NUMBER),
      // A backup would carry one phone's login, outbox and push token to another.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assets}/icon-foreground.png`,
        monochromeImage: `${assets}/icon-foreground.png`,
        backgroundColor: NAVY,
      },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [
      [
        "expo-splash-screen",
        { image: `${assets}/splash.png`, imageWidth: 200, backgroundColor: NAVY },
      ],
      ["expo-notifications", { icon: `${assets}/notification-icon.png`, color: CYAN }],
      ["expo-image-picker", { photosPermission, cameraPermission, microphonePermission: false }],
      ["expo-media-library", { photosPermission, savePhotosPermission, granularPermissions: [] }],
      "expo-iap",
      // Built with Xcode 27, an app without scenes is ended at launch. Expo 58 has them by default.
      ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ],
  };
}

const shared = sharedConfig("./assets");

export default {
  ...shared,
  ios: {
    ...shared.ios,
    googleServicesFile: process.env.GOOGLE_SERVICES_PLIST,
    associatedDomains: [`applinks:${LINK_HOST}`],
  },
  android: {
    ...shared.android,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    intentFilters: [LINK_FILTER],
  },
  plugins: [
    ...shared.plugins,
    "./plugins/withCrashlytics.cjs",
    "./plugins/withSingleTop.cjs",
    "./plugins/withSourceMaps.cjs",
  ],
  extra: {
    APP_ID,
    LINK_HOST,
    FIREBASE_PROJECT_ID: process.env.FIREBASE_PROJECT_ID,
    FIREBASE_API_KEY: process.env.FIREBASE_API_KEY,
    FIREBASE_APP_ID: process.env.FIREBASE_APP_ID,
    TERMS_URL: process.env.TERMS_URL,
    PRIVACY_URL: process.env.PRIVACY_URL,
    APP_STORE_URL: process.env.APP_STORE_URL,
  },
};
