module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/e2e/**/*.test.ts'],
  testTimeout: 240_000,
  // Software WebGL uses every core, so parallel browsers would only slow each other.
  maxWorkers: 1,
};
