import './fakes/gl';

// The presets' default window is 750×1334 at font scale 2, which the app lays out as a tablet.
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
require('react-native').Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });

require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => ({
  useLocales: jest.fn(() => [{ languageTag: 'en-GB', languageCode: 'en' }]),
}));

// Registered before the library's own clean-up, which lets timers fire outside act() first.
afterEach(() => require('@testing-library/react-native').cleanupAsync());

// Solves and turn animations run in real time.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });
