import { availableParallelism } from "node:os";
import { ON_BOTH_PRESETS } from "./tests/onBothPresets.js";

const ROOT = import.meta.dirname.replace(/\W/g, "\\$&");

// Packages that ship ES modules or React Native sources, which Jest has to compile.
const ES_MODULE_PACKAGES = "@aws/lambda-invoke-store/|iconv-lite/|jose/|p-map/|uuid/";
const SERVER_PACKAGES = "express/|firebase-admin/|sharp/";
const PHONE_PACKAGES =
  "@?firebase/|(jest-)?(react-native|expo)|@react-native|@expo|@react-navigation|@gorhom|standard-navigation";

// Plain JavaScript needs only its imports rewritten, which takes far less than Expo's whole preset.
const importsOnly = [
  "babel-jest",
  {
    configFile: false,
    plugins: ["@babel/plugin-transform-modules-commonjs", "@babel/plugin-transform-dynamic-import"],
  },
];

// The server's code keeps no state of a test's, so a worker loads it once for all its files.
const loadOnce = "<rootDir>/tests/support/loadOnce.cjs";

// Looking up a global is slow in Jest's sandbox, and React does it for each element.
const sandboxInjectedGlobals = ["Array", "Error", "Map", "Math", "Object", "Reflect", "Set"];

const onNode = {
  testEnvironment: "node",
  sandboxInjectedGlobals,
  transform: { "\\.m?js$": importsOnly },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES})`],
};

function onPhone(platform, names) {
  // Without the engine, Expo's preset also rewrites the classes and async functions that Hermes runs.
  const caller = { name: "metro", bundler: "jest", engine: "hermes", platform };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      `<rootDir>/tests/acceptance/**/${names}.test.js`,
      `<rootDir>/src/**/${names}.phone.test.js`,
    ],
    resolver: "react-native-worklets/jest/resolver.js",
    sandboxInjectedGlobals,
    testEnvironment: "<rootDir>/tests/support/environment.cjs",
    testEnvironmentOptions: { customExportConditions: ["require", "react-native"] },
    transform: {
      [`${ROOT}/(dev/emulators/|functions/(?!domain/))`]: loadOnce,
      [`/node_modules/(${SERVER_PACKAGES})`]: loadOnce,
      "\\.mjs$|/node_modules/@?firebase/.+\\.js$": importsOnly,
      "\\.[jt]sx?$": ["babel-jest", { configFile: "./tests/babel.config.cjs", caller }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES}|${PHONE_PACKAGES}|${SERVER_PACKAGES})`,
      "/lib/commonjs/.+\\.js$",
    ],
    setupFiles: [
      "react-native-gesture-handler/jestSetup.js",
      "<rootDir>/tests/support/phoneGlobals.js",
    ],
    setupFilesAfterEnv: [
      "<rootDir>/tests/support/adminCleanUp.js",
      "<rootDir>/tests/support/phoneSetup.js",
    ],
  };
}

// Expo's own fetch is native code. React Native's runs on XMLHttpRequest, which the tests provide.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";
// Far from Italy, so that a date which leans on the machine's zone fails.
process.env.TZ = "America/Los_Angeles";

export default {
  testTimeout: 300_000,
  // Firebase's idle connections would keep Jest alive for 45 seconds.
  forceExit: true,
  // One more than the cores, since a test often waits for a timer or a lock.
  maxWorkers: availableParallelism() + 1,
  workerIdleMemoryLimit: "1500MB",
  projects: [
    {
      ...onNode,
      displayName: "unit",
      testMatch: ["<rootDir>/**/*.test.js"],
      testPathIgnorePatterns: ["/node_modules/", "<rootDir>/tests/", "\\.phone\\.test\\.js$"],
    },
    {
      ...onNode,
      displayName: "server",
      testMatch: ["<rootDir>/tests/{rules,functions}/**/*.test.js"],
      testEnvironment: "<rootDir>/tests/support/environment.cjs",
      transform: {
        [`${ROOT}/(dev|functions|scripts)/`]: loadOnce,
        [`/node_modules/(${SERVER_PACKAGES})`]: loadOnce,
        ...onNode.transform,
      },
      transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES}|${SERVER_PACKAGES})`],
      setupFiles: ["<rootDir>/tests/support/serverGlobals.cjs"],
      setupFilesAfterEnv: [
        "<rootDir>/tests/support/adminCleanUp.js",
        "<rootDir>/tests/support/serverSetup.js",
      ],
    },
    onPhone("ios", "*"),
    onPhone("android", `{${ON_BOTH_PRESETS.join()}}`),
  ],
};
