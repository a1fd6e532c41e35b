// Checks of the phone projects that need no SDK. They are slow, so apart from `npm test`.
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/phones'],
  testMatch: ['**/*.check.ts'],
  testTimeout: 600_000,
};
