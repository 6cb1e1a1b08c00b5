const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const ESM_PACKAGES = ["standard-navigation", "@shopify/flash-list", "supercluster", "kdbush", "@lobehub", "@gorhom"];

function buildProject(platform, testMatch) {
  const [nodeModulesPattern, ...otherPatterns] = transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/scripts"],
    testMatch,
    // StatusBar keeps its last immediate across tests. Node's event loop hangs once it has cleared a fake one.
    fakeTimers: { doNotFake: ["setImmediate", "clearImmediate"] },
    setupFilesAfterEnv: ["<rootDir>/src/testing/mockNativeModules.ts", "<rootDir>/src/testing/resetState.ts"],
    transformIgnorePatterns: [nodeModulesPattern.replace("(?!(", `(?!(${ESM_PACKAGES.join("|")}|`), ...otherPatterns],
  };
}

module.exports = {
  // With an empty cache, the first test of a file also transforms the modules that it loads.
  testTimeout: 180_000,
  projects: [
    buildProject("ios", ["**/*.test.{ts,tsx}"]),
    // Device services are where the platforms differ.
    buildProject("android", ["**/services/**/*.test.{ts,tsx}"]),
  ],
};
