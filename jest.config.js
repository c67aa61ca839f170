const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@react-three/fiber',
  '@shopify/react-native-skia',
  '@expo',
  'expo',
  'lucide-react-native',
  'react-error-boundary',
  'standard-navigation',
  'three/examples',
];

function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

/** `*.test.ts` runs in Node. `*.test.tsx` runs twice, under the iOS and the Android preset. */
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,scripts,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/(e2e|phone)/'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
