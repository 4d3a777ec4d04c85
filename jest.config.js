const ESM_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "p-limit",
  "yocto-queue",
  "supercluster",
  "kdbush",
  "react-error-boundary",
];

const shared = {
  roots: ["<rootDir>/app", "<rootDir>/test/app"],
  moduleNameMapper: { "^~/(.*)$": "<rootDir>/app/src/$1" },
  transformIgnorePatterns: [
    `/node_modules/(?!${ESM_PACKAGES.join("|")})`,
    // Large, and already compiled.
    "/react-native/Libraries/Renderer/implementations/",
  ],
  modulePathIgnorePatterns: ["<rootDir>/app/dist"],
};

function createTransform(platform) {
  const babelJest = [
    "babel-jest",
    {
      presets: ["babel-preset-expo"],
      plugins: ["react-native-paper/babel"],
      caller: { name: "metro", bundler: "metro", platform },
    },
  ];
  return { "\\.[jt]sx?$": babelJest, "\\.mjs$": babelJest };
}

/** `*.phone.test.js` runs under both phone presets; other tests need no native module. */
export default {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: "services",
      testMatch: ["**/*.test.js", "!**/*.phone.test.js"],
      transform: createTransform("ios"),
    },
    ...["ios", "android"].map((platform) => ({
      ...shared,
      preset: `jest-expo/${platform}`,
      testMatch: ["**/*.phone.test.js"],
      transform: createTransform(platform),
      setupFiles: ["<rootDir>/test/app/setUpPhone.js"],
    })),
  ],
};
