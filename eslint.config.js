const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// A layer may import its own directories and those of any later layer.
const LAYERS = [
  ["adapters"],
  ["navigation"],
  ["screens"],
  ["components", "hooks", "contexts"],
  ["stores"],
  ["services"],
  ["repositories", "vision"],
  ["domain"],
  ["utils"],
  ["constants"],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
}));

const MISSING_IN_HERMES = [
  { property: "toSorted" },
  { property: "formatToParts" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Intl", property: "PluralRules" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "DisplayNames" },
  { object: "Intl", property: "ListFormat" },
  { object: "Intl", property: "Segmenter" },
  { object: "Intl", property: "supportedValuesOf" },
].map((api) => ({ ...api, message: "Hermes does not implement this API." }));

module.exports = defineConfig([
  globalIgnores(["output/", "dev/public/", "**/.expo/", "ios/", "android/"]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: "./jsconfig.json" } } },
    rules: {
      "import/named": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  {
    files: ["src/**", "index.js"],
    ignores: ["**/*.test.*", "**/*.json"],
    rules: {
      "no-console": "error",
      "no-restricted-globals": ["error", "window", "document", "localStorage", "WebAssembly"],
      "no-restricted-properties": ["error", ...MISSING_IN_HERMES],
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, { target: ["./src", "./index.js"], from: ["./dev", "./test"] }] },
      ],
    },
  },
  {
    files: ["src/{services,repositories,domain,vision,utils}/**/*.js"],
    ignores: ["**/*.test.*"],
    rules: {
      "no-restricted-imports": ["error", { patterns: ["react*", "@react*", "expo*", "@expo*"] }],
    },
  },
  {
    files: ["**/*.test.*", "**/*.config.js", "{test,e2e,scripts}/**/*.{js,jsx,mjs}"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
