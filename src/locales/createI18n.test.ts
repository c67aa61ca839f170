import { createI18n } from './createI18n';
import { LANGUAGES } from './languages';
import { EXPECTED_MOVE_COUNTS, PLURAL_COUNTS } from '../../test/support/plurals';

test.each(LANGUAGES)('%s selects the plural forms for 1, 2, 5 and 21', (language) => {
  const { t } = createI18n(language);
  expect(PLURAL_COUNTS.map((count) => t('common.moveCount', { count }))).toEqual(
    EXPECTED_MOVE_COUNTS[language],
  );
});

test.each([
  ['en', '1.0 s'],
  ['de', '1,0 s'],
  ['ja', '1.0秒'],
] as const)('%s formats one second as "%s"', (language, expectedText) => {
  expect(createI18n(language).t('player.seconds', { seconds: 1 })).toBe(expectedText);
});

test('an interpolated title is not escaped', () => {
  expect(createI18n('de').t('history.deleted', { title: '<Tom & Jo>' })).toBe(
    '„<Tom & Jo>“ gelöscht',
  );
});
