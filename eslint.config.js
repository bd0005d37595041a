import { readdirSync } from "node:fs";
import { defineConfig, globalIgnores } from "eslint/config";
import expo from "eslint-config-expo/flat.js";

const APP = ["app", "components", "hooks", "lib"];
const TOOLING = ["dev", "test", "bench", "scripts"];

/** Each part of lib/ imports only those before it. A part that is not named here comes last. */
const LIB_ORDER = [
  ...["appForeground.ts", "clientId.ts", "files", "locator", "navigation", "notifications"],
  ...["storage", "outbox", "session", "preferences", "format", "theme", "language"],
  ...["api", "serverPages.ts", "auth", "spots", "feedback", "edits"],
  ...["billing", "push", "wiring.ts", "location", "map", "directions", "routes", "spotForm"],
  ...["visits", "harvests", "guiding"],
];
const LIB_PARTS = [...new Set([...LIB_ORDER, ...readdirSync(`${import.meta.dirname}/lib`)])];

/** These are held to less than their place allows. */
const LIB_IMPORTS = { storage: [], outbox: ["storage"], spots: ["storage", "session", "api"] };

/** What each folder may not import. docs/architecture.md gives the directions that remain. */
const FORBIDDEN_IMPORTS = [
  { target: "core", from: [...APP, "server", ...TOOLING] },
  { target: "lib", from: ["app", "components", "hooks", "server", ...TOOLING] },
  ...LIB_PARTS.map((part, place) => ({
    target: `lib/${part}`,
    from: "lib",
    except: [part, ...(LIB_IMPORTS[part] ?? LIB_PARTS.slice(0, place))],
    message: "See LIB_ORDER in eslint.config.js.",
  })),
  { target: "hooks", from: ["app", "components", "server", ...TOOLING] },
  { target: "components", from: ["app", "server", ...TOOLING] },
  { target: "app", from: ["lib", "server", ...TOOLING] },
  { target: "app", from: "core", except: ["i18n.ts"] },
  { target: "server", from: [...APP, ...TOOLING] },
  { target: "server/src/db", from: "server/src", except: ["db", "packageFiles.ts"] },
  { target: "server/src/policy", from: "server/src", except: ["policy", "db"] },
  { target: "server/src/routing", from: "server/src", except: ["routing"] },
  { target: "server/src/http", from: "server/src/features" },
  { target: "server/src/features/spots", from: "server/src/features", except: ["spots"] },
  { target: "scripts", from: ["dev", "test", "bench"] },
  { target: "dev", from: ["test", "bench"] },
];

/** The compiler knows a browser's thousand globals, which ESLint would declare anew in every file. */
function withGlobalsForJavaScriptOnly(config) {
  const { languageOptions, ...rest } = config;
  if (!("window" in (languageOptions?.globals ?? {}))) return config;
  return [rest, { files: ["**/*.js", "**/*.cjs"], languageOptions }];
}

const REACT_RULES = expo
  .flatMap(({ rules = {} }) => Object.keys(rules))
  .filter((rule) => rule.startsWith("react"));

export default defineConfig([
  globalIgnores(["dist", ".cache", ".expo", "ios", "android", "plumward-data", "test-results"]),
  expo.flatMap(withGlobalsForJavaScriptOnly),
  {
    settings: {
      "import/resolver": { typescript: { project: "tsconfig.json" } },
      "import/ignore": ["node_modules"],
    },
    rules: {
      "import/no-restricted-paths": ["error", { zones: FORBIDDEN_IMPORTS }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", "parent", "sibling"],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "never",
        },
      ],
      // These parse every imported package to find what the compiler already checks.
      "import/namespace": "off",
      "import/named": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: ["test/**"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/ban-ts-comment": "error",
    },
  },
  // The compiler does not read tests, where a name that is not exported would just be undefined.
  { files: ["test/**"], rules: { "import/named": "error" } },
  // React's rules take a third of the time, and would find nothing here.
  {
    ignores: [...APP, "dev/app", "test/app"].map((folder) => `${folder}/**`),
    rules: Object.fromEntries(REACT_RULES.map((rule) => [rule, "off"])),
  },
  // These run in Node, where nothing inlines the environment.
  { files: ["app.config.ts", "scripts/**"], rules: { "expo/no-env-var-destructuring": "off" } },
  { files: ["**/*.cjs"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["core/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(?!zod$|intl-messageformat$|@mapbox/polyline$|\\.)",
              message: "core/ imports only zod and the message and polyline libraries.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["app/**", "components/**", "hooks/**"],
    rules: {
      "no-restricted-imports": ["error", { name: "axios", message: "Go through lib/api." }],
    },
  },
  {
    files: [...APP, "core", "server"].map((folder) => `${folder}/**`),
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "CallExpression[callee.name='t']:not(:function *)",
          message: "This would keep the language that the module loaded in. Use a function.",
        },
        {
          selector:
            "JSXText[value=/[A-Za-z]{2}/], JSXAttribute[name.name=/(label|title|message|text|placeholder|summary|^hint|accessibilityHint)$/i] > Literal[value=/[A-Za-z]{2}/][value!='Plumward']",
          message: "Put words through t().",
        },
      ],
    },
  },
]);
