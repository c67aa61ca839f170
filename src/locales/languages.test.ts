import { resolveLanguage } from './languages';

test.each([
  ['pt-BR', 'pt'],
  ['pt-PT', 'pt'],
  ['zh-Hans-CN', 'zh'],
  ['de-AT', 'de'],
  ['es-419', 'es'],
  ['ja', 'ja'],
])('the tag %s resolves to %s', (languageTag, expectedLanguage) => {
  expect(resolveLanguage([languageTag])).toBe(expectedLanguage);
});

test('the first supported tag is used', () => {
  expect(resolveLanguage(['uk-UA', 'pl-PL', 'en-GB'])).toBe('pl');
});

test('an unsupported tag that starts with a supported code falls back to English', () => {
  expect(resolveLanguage(['kok-IN'])).toBe('en');
});
