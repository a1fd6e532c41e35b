const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  '@shopify',
  '@dr.pogodin',
  'fontkit',
  'dfa',
  'restructure',
  'unicode-',
  '@swc/helpers',
  '@kayahr',
];

const shared = {
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/dev/package.json', '<rootDir>/.cache'],
};

const phone = os => ({
  ...shared,
  displayName: os,
  preset: `jest-expo/${os}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['<rootDir>/test/node/'],
});

// For tests whose oracle or tool needs Node itself.
const node = {
  ...shared,
  displayName: 'node',
  // fontkit's Node build finds its tables through import.meta, which Jest lacks.
  testEnvironmentOptions: { customExportConditions: [] },
  testMatch: ['<rootDir>/test/node/**/*.test.ts'],
};

module.exports = {
  projects: [phone('ios'), phone('android'), node],
  testTimeout: 120_000,
};
