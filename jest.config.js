// Packages that ship only ES modules or untranspiled React Native source.
const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@gorhom",
  "@shopify",
  "@?expo",
  "uuid",
  "p-(limit|map|retry|timeout)",
  "yocto-queue",
  "is-network-error",
  "is-any-array",
  "ml-",
  "standard-navigation",
];

const commonConfig = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`],
  modulePathIgnorePatterns: ["<rootDir>/output/"],
};

function createScreenProject(platform) {
  return {
    ...commonConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/test/setUpNativeLibraries.js"],
    testMatch: ["<rootDir>/**/*.test.jsx"],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...commonConfig,
      displayName: "logic",
      testEnvironment: "node",
      testMatch: ["<rootDir>/**/*.test.js"],
    },
    createScreenProject("ios"),
    createScreenProject("android"),
  ],
};
