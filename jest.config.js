// Packages that ship ES modules or React Native sources, which Jest has to compile.
const ES_MODULE_PACKAGES = "@aws/lambda-invoke-store/|iconv-lite/|jose/|p-map/|uuid/";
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

// Looking up a global is slow in Jest's sandbox, and React does it for each element.
const sandboxInjectedGlobals = [
  "Array",
  "Error",
  "Map",
  "Math",
  "Object",
  "Reflect",
  "Set",
  "Symbol",
];

const onNode = {
  testEnvironment: "node",
  sandboxInjectedGlobals,
  transform: { "\\.m?js$": importsOnly },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES})`],
};

function onPhone(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/tests/acceptance/**/*.test.js", "<rootDir>/src/**/*.phone.test.js"],
    resolver: "react-native-worklets/jest/resolver.js",
    sandboxInjectedGlobals,
    transform: { "\\.mjs$|/node_modules/@?firebase/.+\\.js$": importsOnly },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES}|${PHONE_PACKAGES})`],
    setupFiles: [
      "react-native-gesture-handler/jestSetup.js",
      "<rootDir>/tests/support/phoneGlobals.js",
    ],
    setupFilesAfterEnv: ["<rootDir>/tests/support/phoneSetup.js"],
  };
}

// Expo's own fetch is native code. React Native's runs on XMLHttpRequest, which the tests provide.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";
// Far from Italy, so that a date which leans on the machine's zone fails.
process.env.TZ = "America/Los_Angeles";

export default {
  testTimeout: 120_000,
  // Firebase's idle connections would keep Jest alive for 45 seconds.
  forceExit: true,
  maxWorkers: "100%",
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
      setupFiles: ["<rootDir>/tests/support/serverGlobals.cjs"],
      setupFilesAfterEnv: ["<rootDir>/tests/support/serverSetup.js"],
    },
    onPhone("ios"),
    onPhone("android"),
  ],
};
