const ESM_PACKAGES = [
  "react-native[^/]*",
  "@react-native[^/]*",
  "@react-navigation",
  "@shopify/flash-list",
  "khmer-normalizer",
  "lucide-react-native",
  "react-error-boundary",
  "standard-navigation",
  "uuid",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: "@react-native/jest-preset",
    haste: { defaultPlatform: platform, platforms: ["android", "ios", "native"] },
    roots: ["<rootDir>/src"],
    setupFilesAfterEnv: ["<rootDir>/src/testing/setup.ts"],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join("|")})/)`],
  };
}

module.exports = {
  projects: [createProject("android"), createProject("ios")],
  // The first render in a file transforms React Native's lazily required modules.
  testTimeout: 60_000,
};
