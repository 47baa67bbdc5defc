const {
  WarningAggregator,
  withAppBuildGradle,
  withAppDelegate,
  withAndroidManifest,
  withPlugins,
  withPodfile,
  withProjectBuildGradle,
  AndroidConfig,
} = require("expo/config-plugins");

const GRADLE_PLUGIN = "com.google.firebase:firebase-crashlytics-gradle:3.0.8";
const FIREBASE_BOM = "com.google.firebase:firebase-bom:34.2.0";
const COLLECTION_FLAG = "firebase_crashlytics_collection_enabled";

// Crashlytics must follow google-services, which Expo applies only on the file's last line.
const APP_GRADLE_LINES = `
apply plugin: "com.google.gms.google-services"
apply plugin: "com.google.firebase.crashlytics"

android.buildTypes.configureEach { buildType ->
    buildType.manifestPlaceholders.put("crashlyticsEnabled", (buildType.name == "release").toString())
}

dependencies {
    implementation(platform("${FIREBASE_BOM}"))
    implementation("com.google.firebase:firebase-crashlytics")
}`;

// Firebase's Swift pods can import these only as modules. The script uploads the debug symbols.
const PODFILE_LINES = `
  pod 'FirebaseCrashlytics', '~> 12.6'
  %w[FirebaseCore FirebaseCoreExtension FirebaseInstallations GoogleDataTransport GoogleUtilities nanopb].each do |name|
    pod name, :modular_headers => true
  end
  script_phase :name => 'Crashlytics symbols',
    :script => 'if [ "$CONFIGURATION" = "Release" ]; then "$PODS_ROOT/FirebaseCrashlytics/run"; fi',
    :input_files => [
      '$(DWARF_DSYM_FOLDER_PATH)/$(DWARF_DSYM_FILE_NAME)/Contents/Resources/DWARF/$(PRODUCT_NAME)',
      '$(BUILT_PRODUCTS_DIR)/$(INFOPLIST_PATH)',
    ]`;

const APP_DELEGATE_LINES = `
#if !DEBUG
    FirebaseApp.configure()
#endif`;

/** Adds lines after an anchor in a native file, once, and fails if Expo's template has changed. */
function addAfter(withFile, anchor, lines) {
  return (config) =>
    withFile(config, (fileConfig) => {
      const file = fileConfig.modResults;
      if (!anchor.test(file.contents)) {
        throw new Error(`Crashlytics: no ${anchor} in ${file.path}.`);
      }
      if (!file.contents.includes(lines)) {
        file.contents = file.contents.replace(anchor, (found) => found + lines);
      }
      return fileConfig;
    });
}

function withCollectionFlag(config) {
  return withAndroidManifest(config, (fileConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(fileConfig.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      COLLECTION_FLAG,
      "${crashlyticsEnabled}",
    );
    return fileConfig;
  });
}

/** Adds Firebase Crashlytics to both native projects. Only release builds report crashes. */
module.exports = function withCrashlytics(config) {
  const consequence = "is not set in .env, and the project will not build without that file.";
  if (!config.android.googleServicesFile) {
    WarningAggregator.addWarningAndroid("GOOGLE_SERVICES_JSON", consequence);
  }
  if (!config.ios.googleServicesFile) {
    WarningAggregator.addWarningIOS("GOOGLE_SERVICES_PLIST", consequence);
  }

  return withPlugins(config, [
    addAfter(withProjectBuildGradle, /dependencies \{/, `\n    classpath("${GRADLE_PLUGIN}")`),
    addAfter(withAppBuildGradle, /apply plugin: "com.facebook.react"/, APP_GRADLE_LINES),
    withCollectionFlag,
    addAfter(withPodfile, /use_expo_modules!/, PODFILE_LINES),
    addAfter(withAppDelegate, /^import React$/m, "\nimport FirebaseCore"),
    addAfter(withAppDelegate, /didFinishLaunchingWithOptions[^{]*\{/, APP_DELEGATE_LINES),
  ]);
};
