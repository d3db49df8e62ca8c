const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

/** Each layer may import only from those after it. */
const LAYERS = ["app", "src/components", "src/hooks", "src/context", "src/store", "src/services", "src/lib"];
const SHIPPED = ["index.ts", "app", "src"];

module.exports = defineConfig([
  { ignores: ["dist", "**/.expo", "android", "ios", "test-results"] },
  expo,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "import/order": [
        "error",
        {
          alphabetize: { order: "asc", caseInsensitive: true },
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          groups: ["builtin", "external", "internal", "parent", "sibling"],
        },
      ],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) })),
            { target: "src/theme", from: LAYERS },
            { target: SHIPPED, from: ["dev", "test", "bench", "scripts"] },
          ],
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  { files: ["index.ts", "app/**", "src/**"], rules: { "no-console": "error" } },
  {
    files: ["src/lib/**"],
    rules: {
      "no-restricted-imports": ["error", { patterns: ["react", "react-*", "expo", "expo-*", "@expo/*"] }],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
]);
