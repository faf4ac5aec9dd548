const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");
const { readdirSync } = require("node:fs");
const path = require("node:path");

// A layer may import only the layers after it.
const LAYERS = ["navigation", "scenes", "hooks", "context", "services"];
const SCENE_NAMES = readdirSync(path.join(__dirname, "src/scenes"));
const getSourcePaths = (directoryNames) => directoryNames.map((name) => `./src/${name}`);

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: `./src/${layer}`, from: getSourcePaths(LAYERS.slice(0, index + 1)) })),
  { target: getSourcePaths(["components", "entities", "utils"]), from: getSourcePaths(LAYERS) },
  { target: getSourcePaths(["hooks", "context", "services", "entities", "utils"]), from: "./src/components" },
  { target: "./src/services/vault", from: "./src/services/database" },
  ...SCENE_NAMES.map((name) => ({ target: `./src/scenes/${name}`, from: "./src/scenes", except: [`./${name}`] })),
  { target: ["./src", "./App.js", "./index.js"], from: ["./dev", "./test"] },
];

const HERMES_MESSAGE = "Hermes does not implement this API.";
const UNSUPPORTED_PROPERTIES = [
  ...["toSorted", "toReversed", "toSpliced"].map((property) => ({ property })),
  ...["Object", "Map"].map((object) => ({ object, property: "groupBy" })),
  ...["PluralRules", "Segmenter", "ListFormat", "RelativeTimeFormat", "DisplayNames"].map((property) => ({ object: "Intl", property })),
  { object: "Array", property: "fromAsync" },
];

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "android/", "ios/", "test-results/"]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: path.join(__dirname, "jsconfig.json") } } },
    rules: {
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: IMPORT_ZONES }],
      "no-nested-ternary": "error",
      "no-shadow": "error",
      "prefer-const": "error",
    },
  },
  {
    files: ["src/**", "App.js", "index.js"],
    ignores: ["src/utils/tokens.js"],
    rules: {
      "no-console": "error",
      "no-restricted-globals": ["error", "window", "document", "navigator", "localStorage", "crypto", "fetch", "XMLHttpRequest", "WebSocket"],
      "no-restricted-properties": ["error", ...UNSUPPORTED_PROPERTIES.map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }))],
      "no-restricted-syntax": [
        "error",
        { selector: "Property[key.name='signDisplay']", message: HERMES_MESSAGE },
        { selector: "Literal[value=/^#[0-9a-f]{3,8}$/i]", message: "Define colours in src/utils/tokens.js." },
      ],
      "no-restricted-imports": [
        "error",
        { name: "lucide-react-native", message: "Import lucide-react-native/icons/<name>: the index bundles every icon." },
        { name: "react-native", importNames: ["Alert", "StyleSheet"], message: "Use ConfirmSheet and NativeWind classes." },
      ],
    },
  },
  { files: ["**/*.config.js", "plugins/**", "test/**"], languageOptions: { globals: globals.node } },
  { files: ["test/**"], ignores: ["test/browser/**", "test/benchmark/**"], languageOptions: { globals: globals.jest } },
]);
