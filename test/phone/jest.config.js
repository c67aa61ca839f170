/** Checks of the phone build that need no platform SDK. */
module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/phone/**/*.test.ts'],
  globalSetup: '<rootDir>/test/phone/exportApp.ts',
  testTimeout: 180_000,
  maxWorkers: 2,
};
