import './fakes/gl';

require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => ({
  useLocales: jest.fn(() => [{ languageTag: 'en-GB', languageCode: 'en' }]),
}));

// Solves and turn animations run in real time.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });
