import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const TESTS = ["**/__tests__/**", "e2e/**"];

const ITERATOR_HELPERS = "map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find";
/** Node and Chromium have these, so no test would notice that the phone's engine does not. */
const MISSING_FROM_HERMES = {
  toSorted: "MemberExpression[property.name='toSorted']",
  groupBy: "MemberExpression[object.name=/^(Object|Map)$/][property.name='groupBy']",
  "Array.fromAsync": "MemberExpression[object.name='Array'][property.name='fromAsync']",
  "iterator helpers": [
    "MemberExpression[object.name='Iterator']",
    `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/]` +
      "[object.callee.property.name=/^(keys|values|entries|matchAll)$/]" +
      "[object.callee.object.name!='Object']",
  ].join(),
  "the regex v flag": "Literal[regex.flags=/v/], [callee.name='RegExp'][arguments.1.value=/v/]",
};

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
    files: ["core/src/**", "mobile/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-syntax": [
        "error",
        ...Object.entries(MISSING_FROM_HERMES).map(([name, selector]) => ({
          selector,
          message: `Hermes, the phone's engine, lacks ${name}.`,
        })),
      ],
    },
  },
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
