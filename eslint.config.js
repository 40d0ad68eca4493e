import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const TESTS = ["**/__tests__/**", "e2e/**"];

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "**/.data/", "test-results/", "mobile/{ios,android}/"]),
  expo,
  {
    rules: {
      // The compiler and dependency-cruiser check imports, and far more quickly.
      "import/no-unresolved": "off",
      "import/namespace": "off",
      "import/default": "off",
      "import/named": "off",
      "import/export": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      ...typescript.configs.strict.at(-1).rules,
      "@typescript-eslint/no-unused-vars": [
        "error",
        { ignoreRestSiblings: true, argsIgnorePattern: "^_" },
      ],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["mobile/__tests__/**"],
    // A jest.mock factory cannot use imports.
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  { files: ["mobile/*.cjs"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["core/src/**"],
    rules: {
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now", message: "The rules take the time as an argument." },
      ],
    },
  },
  {
    files: ["e2e/**", "bench/**"],
    // Playwright's fixtures take a callback named `use`, and a pattern even when it is empty.
    rules: { "react-hooks/rules-of-hooks": "off", "no-empty-pattern": "off" },
  },
);
