import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig } from "eslint/config";
import globals from "globals";

// Each layer may import only from the layers after it.
const APP_LAYERS = [
  ["./navigation"],
  ["./src/screens"],
  ["./src/newsroom"],
  ["./src/features"],
  ["./src/football"],
  ["./src/components"],
  ["./src/hooks"],
  ["./src/lib"],
  ["./src/theme", "./src/utils"],
];
const APP = ["./src", "./navigation", "./App.js", "./index.js"];

const importZones = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: APP_LAYERS.slice(0, index + 1).flat(),
    message: "Imports run one way: see APP_LAYERS in eslint.config.js.",
  })),
  {
    target: "./src/screens/*.js",
    from: ["./src/newsroom", "./src/screens/editor"],
    message: "A reader's screen knows nothing of the newsroom.",
  },
  {
    target: APP_LAYERS.flat(),
    from: "./src/services",
    message: "An entry point hands services in.",
  },
  {
    target: "./src/services",
    from: ["./navigation", "./src/screens", "./src/newsroom", "./src/features", "./src/football"],
    message: "A service knows no screen or feature.",
  },
  {
    target: APP,
    from: "./functions",
    except: ["./domain"],
    message: "The app shares only domain/.",
  },
  {
    target: [...APP, "./functions", "./scripts"],
    from: ["./dev", "./tests", "./bench"],
    message: "dev/, tests/ and bench/ never ship.",
  },
  {
    target: "./functions",
    from: [...APP, "./scripts"],
    message: "Firebase deploys functions/ alone.",
  },
  { target: "./functions/lib", from: "./functions/features", message: "lib/ knows no feature." },
  {
    target: ["./functions/features", "./functions/lib"],
    from: "./functions/services",
    message: "An entry point hands services in.",
  },
  {
    target: "./functions/domain",
    from: "./functions",
    except: ["./domain"],
    message: "domain/ is pure.",
  },
];

function forbidPackages(files, regex, message) {
  return {
    files,
    rules: { "no-restricted-imports": ["error", { patterns: [{ regex, message }] }] },
  };
}

export default defineConfig([
  { ignores: ["**/.expo/", "**/dist/", ".firebase/", "test-results/"] },
  expoConfig,
  {
    // Firebase's exports differ by platform, and ESLint sees only the browser's.
    settings: { "import/ignore": ["node_modules"] },
    languageOptions: { ecmaVersion: "latest", globals: globals.node },
    rules: {
      eqeqeq: "error",
      "prefer-const": "error",
      "no-nested-ternary": "error",
      "max-statements-per-line": "error",
      "max-lines": ["error", 300],
      // ESLint's resolver cannot follow a package's "exports"; the bundlers and tests check those.
      "import/no-unresolved": ["error", { ignore: ["^[^.]"] }],
      "import/namespace": "off",
    },
  },
  {
    ignores: ["**/*.test.js"],
    rules: { "import/no-restricted-paths": ["error", { zones: importZones }] },
  },
  forbidPackages(
    ["navigation/**", "src/{screens,components,theme,utils}/**"],
    "^@?firebase",
    "Screens and their parts get their data from features.",
  ),
  forbidPackages(["functions/domain/**"], "^@?(firebase|react|expo|node:)", "domain/ is pure."),
  { files: ["**/*.test.js", "tests/**"], languageOptions: { globals: globals.jest } },
]);
