const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

// A layer imports only from the layers after it.
const LAYERS = [["navigation"], ["screens"], ["components"], ["hooks"], ["api", "stores", "services", "contexts"]];
const toPaths = (directories) => directories.map((directory) => `./src/${directory}`);
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toPaths(layer),
  from: toPaths(LAYERS.slice(0, index + 1).flat()),
}));

const TEST_FILES = ["**/*.test.{ts,tsx}", "src/testing/**", "e2e/**"];

module.exports = defineConfig([
  globalIgnores(["server", "**/dist", "**/.expo", "src/api/schema.d.ts", "test-results", "screenshots"]),
  expoConfig,
  {
    settings: { "import/internal-regex": "^@/" },
    rules: {
      "no-nested-ternary": "error",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: ["./src", "./index.ts"], from: ["./dev", "./src/testing"] },
            { target: toPaths(["utils", "constants"]), from: toPaths(LAYERS.flat()), except: ["./types.ts"] },
            ...layerZones,
          ],
        },
      ],
    },
  },
]);
