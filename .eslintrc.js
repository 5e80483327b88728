const SOURCE_DIRECTORY = "apps/mobile/src";

// A directory imports only from the layers below its own. Features also import one another,
// through index.ts.
const LAYERS = [
  ["screens"],
  [
    "alerts",
    "auth",
    "channels",
    "chat",
    "customers",
    "dashboard",
    "delivery",
    "drafts",
    "inbox",
    "orders",
    "payments",
    "products",
    "savedReplies",
    "search",
    "settings",
  ],
  ["media", "money", "sync"],
  ["state"],
  ["design", "i18n"],
  ["api"],
  ["native", "protocol", "text"],
];

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/testing/**", "**/testing.{ts,tsx}"];

const SOURCE_PATTERNS = [
  { group: ["**/testing", "**/testing/**"], message: "Only tests import test helpers." },
  { group: ["**/native/adapters", "**/native/adapters/**"], message: "Use useServices()." },
];

function listImportPaths(directories, suffix = "") {
  return directories.flatMap((name) => [`../${name}${suffix}`, `../../${name}${suffix}`]);
}

function restrictImports(patterns) {
  const iconBarrel = {
    name: "lucide-react-native",
    allowTypeImports: true,
    message: "Metro does not tree-shake. Import lucide-react-native/icons/<name>.",
  };
  const internalModules = {
    group: listImportPaths(LAYERS.slice(1).flat(), "/*"),
    message: "Import another directory through its index.ts.",
  };
  return {
    "@typescript-eslint/no-restricted-imports": [
      "error",
      { paths: [iconBarrel], patterns: [...SOURCE_PATTERNS, internalModules, ...patterns] },
    ],
  };
}

const layerOverrides = LAYERS.slice(1).map((directories, index) => ({
  files: directories.map((name) => `${SOURCE_DIRECTORY}/${name}/**/*.{ts,tsx}`),
  excludedFiles: TEST_FILES,
  rules: restrictImports([
    {
      group: listImportPaths(LAYERS.slice(0, index + 1).flat()),
      message: "A directory must not import from a higher layer.",
    },
    {
      group: listImportPaths(["navigation"]),
      allowTypeImports: true,
      message: "navigation/ imports the screens. Use useNavigation() or a callback prop.",
    },
  ]),
}));

module.exports = {
  root: true,
  extends: "@react-native",
  ignorePatterns: [
    "apps/server",
    "apps/mobile/android",
    "apps/mobile/ios",
    `${SOURCE_DIRECTORY}/protocol/schema.ts`,
    "dist",
    "playwright-report",
    "test-results",
  ],
  rules: {
    // `void promise` marks a promise that is deliberately not awaited.
    "no-void": "off",
    "react/no-unstable-nested-components": ["error", { allowAsProps: true }],
  },
  overrides: [
    {
      files: ["*.js", "*.mts"],
      parser: "@typescript-eslint/parser",
      env: { node: true },
      rules: { "ft-flow/define-flow-type": "off", "ft-flow/use-flow-type": "off" },
    },
    {
      files: ["*.ts", "*.tsx"],
      rules: {
        "@typescript-eslint/ban-ts-comment": "error",
        "@typescript-eslint/no-explicit-any": "error",
      },
    },
    {
      files: [`${SOURCE_DIRECTORY}/**/*.{ts,tsx}`],
      rules: {
        "no-restricted-imports": [
          "error",
          { patterns: [{ group: ["**/dev/**"], message: "src/ must not import dev/." }] },
        ],
      },
    },
    {
      files: [`${SOURCE_DIRECTORY}/**/*.{ts,tsx}`],
      excludedFiles: TEST_FILES,
      rules: { ...restrictImports([]), "react-native/no-color-literals": "error" },
    },
    ...layerOverrides,
    {
      // Playwright's `expect` is not Jest's, and a fixture's `use` is not React's.
      files: ["e2e/**"],
      rules: { "jest/valid-expect": "off", "react-hooks/rules-of-hooks": "off" },
    },
  ],
};
