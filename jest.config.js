// A zone that no test uses, so that any reading of the machine's own zone shows as a failure.
process.env.TZ = "Pacific/Chatham";

const UNTRANSPILED = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "lucide-react-native",
  "gifted-charts-core",
  "@shopify/flash-list",
  "yaml",
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ["<rootDir>/src", "<rootDir>/plugins"],
  resolver: "react-native-worklets/jest/resolver.js",
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED.join("|")})`],
  clearMocks: true,
});

module.exports = {
  projects: [
    project("ios"),
    // These folders hold no React Native code, so one platform is enough for them.
    { ...project("android"), testPathIgnorePatterns: ["/src/(db|diary|i18n)/", "/plugins/"] },
  ],
  // On a cold cache, the first screen test in a worker compiles the whole app.
  testTimeout: 120_000,
};
