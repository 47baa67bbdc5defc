import { readdirSync } from "node:fs";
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
const NEWSROOM_LAYERS = allWithin("./src/newsroom", [
  ["results"],
  ["lineups", "matchDesk"],
  ["proposals", "stages"],
  ["coveredMatch", "drafts", "duplicates", "forms"],
  ["desk", "uploads"],
  ["outbox"],
]);
const APP_FEATURE_LAYERS = allWithin("./src/features", [
  ["boxScore", "columns", "compare", "matchList", "media"],
  ["billing", "follows"],
  ["account"],
  ["alerts"],
]);
const FOOTBALL_LAYERS = allWithin("./src/football", [
  ["search"],
  ["competitions"],
  ["matches"],
  ["teams"],
]);
const SERVER_LAYERS = within("./functions", [
  ["features"],
  ["storage"],
  ["lib"],
  ["schemas"],
  ["domain"],
]);
const SERVER_FEATURE_LAYERS = allWithin("./functions/features", [
  ["accounts", "proposals"],
  ["billing", "correspondents", "newsroom", "stats"],
  ["media"],
  ["alerts", "columns", "imports", "matches", "reports"],
]);
const SERVER_NEWSROOM_LAYERS = allWithin("./functions/features/newsroom", [
  ["staff"],
  ["teams"],
  ["grounds"],
]);
const DOMAIN_LAYERS = allWithin("./functions/domain", [
  ["projections", "spreadsheets"],
  ["alerts", "shop", "stages", "stats", "writing"],
  ["discipline", "standings"],
  ["match"],
  ["competitions", "players"],
  ["teams"],
]);
const APP = ["./src", "./navigation", "./App.js", "./index.js"];

function within(parent, layers) {
  return layers.map((layer) => layer.map((folder) => `${parent}/${folder}`));
}

/** The folders that `layers` leaves out are the first layer, so no sibling may import them. */
function allWithin(parent, layers) {
  const unlisted = readdirSync(new URL(parent, import.meta.url), { withFileTypes: true })
    .filter((entry) => entry.isDirectory() && !layers.flat().includes(entry.name))
    .map((entry) => entry.name);
  return within(parent, [unlisted, ...layers]);
}

function zonesOf(layers) {
  return layers.flatMap((layer, index) => {
    const notBelow = layers.slice(0, index + 1).flat();
    const zones = layer.map((target) => ({
      target,
      from: notBelow.filter((folder) => folder !== target),
      message: "Imports run one way: see the layers in eslint.config.js.",
    }));
    return zones.filter(({ from }) => from.length > 0);
  });
}

const importZones = [
  ...[APP_LAYERS, NEWSROOM_LAYERS, APP_FEATURE_LAYERS, FOOTBALL_LAYERS].flatMap(zonesOf),
  ...[SERVER_LAYERS, SERVER_FEATURE_LAYERS, SERVER_NEWSROOM_LAYERS, DOMAIN_LAYERS].flatMap(zonesOf),
  {
    target: "./functions/domain/*.js",
    from: DOMAIN_LAYERS.flat(),
    message: "What every subject shares knows no subject.",
  },
  {
    target: "./functions/features",
    from: "./functions/storage/storeEntities.js",
    message: "Use storeEntity, which also has the entity's copies refreshed.",
  },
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
  {
    target: SERVER_LAYERS.flat(),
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

const REACT_RULES = expoConfig
  .flatMap(({ rules = {} }) => Object.keys(rules))
  .filter((name) => name.startsWith("react"));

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
  {
    files: ["src/**"],
    ignores: ["**/*.test.js"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Property[key.name=/^(key|queryKey)$/] > ArrayExpression > Literal:first-child",
          message: "Make a query's key with keyOf or userKeyOf, so that changes refresh it.",
        },
        {
          selector: "ImportDeclaration[source.value='react-native'] > [imported.name='Image']",
          message: "Use Picture, which caches what it shows.",
        },
      ],
    },
  },
  {
    files: ["src/**"],
    ignores: ["src/lib/refreshQueries.js"],
    rules: {
      "no-restricted-properties": [
        "error",
        {
          property: "invalidateQueries",
          message: "Use refreshQueries, which does not trust a read that was already under way.",
        },
      ],
    },
  },
  {
    // These hold no React, whose rules take most of the time.
    files: ["{bench,functions,scripts}/**", "tests/{functions,rules}/**"],
    rules: Object.fromEntries(REACT_RULES.map((name) => [name, "off"])),
  },
  forbidPackages(
    ["navigation/**", "src/{screens,components,theme,utils}/**"],
    "^@?firebase",
    "Screens and their parts get their data from features.",
  ),
  forbidPackages(["functions/domain/**"], "^@?(firebase|react|expo|node:)", "domain/ is pure."),
  { files: ["**/*.test.js", "tests/**"], languageOptions: { globals: globals.jest } },
]);
