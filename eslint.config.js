const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// A layer may import only the layers after it.
const LAYERS = [
  "navigation",
  "screens",
  "components",
  "hooks",
  "stores",
  "services",
  "utils",
  "content",
  "theme",
  "types",
  "schemas",
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
}));

module.exports = defineConfig([
  { ignores: ["**/dist", "output", "android", "ios", "**/.expo"] },
  expoConfig,
  {
    files: ["index.ts", "App.tsx", "src/**/*.{ts,tsx}", "scripts/**/*.ts", "dev/**/*.ts"],
    ignores: ["**/*.test.*"],
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "no-restricted-globals": ["error", "fetch", "XMLHttpRequest", "WebSocket"],
      "no-restricted-imports": [
        "error",
        {
          paths: [
            {
              name: "expo-clipboard",
              allowImportNames: ["setStringAsync"],
              message: "The app never reads the clipboard.",
            },
          ],
        },
      ],
      "import/no-restricted-paths": ["error", { zones: layerZones }],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  { files: ["test/**", "**/*.test.*"], languageOptions: { globals: globals.jest } },
]);
