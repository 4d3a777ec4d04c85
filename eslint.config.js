import path from "node:path";
import js from "@eslint/js";
import importPlugin from "eslint-plugin-import";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";

const TESTS = ["**/*.{test,spec}.js"];
const REACT_SOURCES = ["app/**/*.js", "dev/index*.js", "dev/app/**/*.js"];
const HEADLESS_LAYERS = [
  "db",
  "documents",
  "network",
  "notifications",
  "outbox",
  "position",
  "session",
  "tracking",
];

const toAppPaths = (layers) => layers.map((layer) => `./app/src/${layer}`);
const forbidAppImports = (targets, sources) => ({
  target: toAppPaths(targets),
  from: toAppPaths(sources),
});

const IMPORT_ZONES = [
  {
    target: ["./app", "./server", "./rules"],
    from: ["./dev", "./test", "./bench"],
  },
  { target: ["./rules", "./server"], from: "./app" },
  { target: ["./rules", "./app"], from: "./server" },
  {
    target: ["db", "http", "jobs", "mail", "realtime"].map(
      (layer) => `./server/src/${layer}`,
    ),
    from: "./server/src",
    except: ["./db", "./http", "./jobs", "./mail", "./realtime"],
  },
  forbidAppImports(["containers", "hooks", "layout"], ["scenes"]),
  forbidAppImports(
    ["stores"],
    ["scenes", "containers", "components", "hooks", "layout"],
  ),
  forbidAppImports(
    ["components"],
    ["scenes", "containers", "hooks", "layout", "stores", ...HEADLESS_LAYERS],
  ),
  forbidAppImports(HEADLESS_LAYERS, [
    "scenes",
    "containers",
    "components",
    "hooks",
    "layout",
    "stores",
  ]),
  forbidAppImports(
    [
      "scenes",
      "containers",
      "components",
      "hooks",
      "layout",
      "stores",
      ...HEADLESS_LAYERS,
    ],
    ["platform"],
  ),
  forbidAppImports(
    ["documents", "scenes/Documents"],
    ["network", "outbox", "hooks/useApiQuery.js", "hooks/useApiPages.js"],
  ),
];

export default [
  { ignores: ["**/dist/", "**/.expo/", "**/generated/", "test-results/"] },
  js.configs.recommended,
  {
    plugins: { import: importPlugin },
    languageOptions: {
      parserOptions: {
        ecmaVersion: "latest",
        sourceType: "module",
        ecmaFeatures: { jsx: true },
      },
    },
    settings: {
      "import/ignore": ["node_modules", "\\.json$"],
      "import/resolver": {
        alias: {
          map: [
            ["~", path.join(import.meta.dirname, "app/src")],
            ["@portolan/rules", path.join(import.meta.dirname, "rules")],
          ],
        },
      },
    },
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "no-nested-ternary": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
      "import/named": "error",
      "import/no-duplicates": "error",
      // The resolver does not read package "exports", so only our own paths are checked.
      "import/no-unresolved": ["error", { ignore: ["^(?![.~]|@portolan/)"] }],
    },
  },
  {
    ignores: REACT_SOURCES,
    languageOptions: { globals: globals.node },
  },
  {
    files: [...REACT_SOURCES, "test/app/**/*.js"],
    plugins: { react, "react-hooks": reactHooks },
    settings: { react: { version: "19" } },
    languageOptions: {
      globals: {
        ...globals["shared-node-browser"],
        process: "readonly",
        require: "readonly",
      },
    },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs["jsx-runtime"].rules,
      "react/prop-types": "off",
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
    },
  },
  {
    // DOM globals exist only here, so that no screen works in a browser alone.
    files: [
      "app/src/platform/browser/**",
      "{app,dev}/index.web.js",
      "dev/app/**",
      "test/{journeys,screenshots}/**",
      "bench/browser/**",
    ],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ["app/**/*.test.js", "test/app/**"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    ignores: TESTS,
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
    },
  },
  {
    // Documents never leave the phone.
    files: ["app/src/documents/**", "app/src/scenes/Documents/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-globals": ["error", "fetch", "WebSocket"],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "Identifier[name=/^(api|http|socket|outbox|fetch|openSocket)$/]",
          message: "Document code must not use a network service.",
        },
      ],
    },
  },
];
