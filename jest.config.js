const shared = {
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    // Jest 29 misreads this package's export patterns.
    "^chrono-node/en$": require.resolve("chrono-node/en"),
    // Metro takes this from its source, as the package asks. Its prebuilt copy lacks some worklets.
    "^(react-native-gesture-handler)/(ReanimatedSwipeable)$": "$1/src/components/$2",
  },
};

/** Packages that ship only as ES modules, beyond those that jest-expo lists. */
const ES_MODULES = "color|victory|d3-|internmap|@shopify/flash-list";

function phone(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/test/phone"],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/support/phone-setup.ts"],
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ES_MODULES}|`),
    ),
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: "unit",
      roots: ["<rootDir>/test/unit"],
      testEnvironment: "<rootDir>/test/support/zoned-environment.js",
    },
    phone("ios"),
    phone("android"),
  ],
};
