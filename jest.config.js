const path = require("node:path");

// Matches vitest.config.mts, so that both runners format the same local times.
process.env.TZ = "America/Toronto";

// Name prefixes of the packages that ship untranspiled source or only ES modules.
const TRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "nativewind",
  "lucide-react-native",
  "react-error-boundary",
  "uuid",
  "@shopify/flash-list",
  "d3-",
];

function createProject(platform) {
  const babelTransform = [
    "babel-jest",
    {
      configFile: path.join(__dirname, "apps/mobile/babel.config.js"),
      caller: { name: "metro", bundler: "metro", platform },
    },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/apps/mobile/src", "<rootDir>/dev"],
    testMatch: ["**/*.test.tsx"],
    resolver: "react-native-worklets/jest/resolver.js",
    transform: { "\\.[jt]sx?$": babelTransform, "\\.mjs$": babelTransform },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join("|")})`],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/apps/mobile/src/testing/emptyStylesheet.ts",
      // Metro follows this entry's "react-native" field. Its "main" build loses the gesture worklets.
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/apps/mobile/src/testing/setUpJest.ts"],
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  // With a cold cache, the first test also waits for Babel to transform React Native.
  testTimeout: 180_000,
};
