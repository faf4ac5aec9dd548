const ES_MODULE_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@gorhom",
  "nativewind",
  "lucide-react-native",
  "d3-",
  "react-error-boundary",
];

module.exports = {
  preset: "jest-expo/android",
  testMatch: ["<rootDir>/test/**/*.test.js"],
  resolver: "react-native-worklets/jest/resolver",
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`,
    "/node_modules/react-native-(reanimated|worklets)/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
  setupFilesAfterEnv: ["<rootDir>/test/fakes/nativeModules.js"],
  testTimeout: 60_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: "100%",
};
