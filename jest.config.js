function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/scripts", "<rootDir>/test"],
    resolver: "<rootDir>/test/support/resolver.js",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  testTimeout: 120_000,
};
