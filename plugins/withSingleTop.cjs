const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/**
 * Under Expo's "singleTask", coming back from a bank's app by our icon closes whatever lies over the
 * main activity, and so cancels the payment in Google Play's sheet.
 */
module.exports = function withSingleTop(config) {
  return withAndroidManifest(config, (fileConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(fileConfig.modResults);
    activity.$["android:launchMode"] = "singleTop";
    return fileConfig;
  });
};
