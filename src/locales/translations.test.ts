import { createI18n } from './createI18n';
import { LANGUAGES } from './languages';
import { TRANSLATIONS } from './translations';
import { getMoveSentence } from '../components/moveSentence';
import { parseMoves } from '../cube/notation';
import { FACES } from '../cube/types';

function listEntries(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

const listPlaceholders = (text: string) => [...new Set(text.match(/{{.*?}}/g))].sort();
const toOtherForm = (key: string) => key.replace(/_(one|few|many)$/, '_other');

const englishTexts = Object.fromEntries(listEntries(TRANSLATIONS.en));
const englishKeys = [...new Set(Object.keys(englishTexts).map(toOtherForm))];

describe.each(LANGUAGES)('%s', (language) => {
  const entries = listEntries(TRANSLATIONS[language]);
  const { t } = createI18n(language);

  test('has the English keys, with one form for each of its plural categories', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = englishKeys.flatMap((key) =>
      key.endsWith('_other')
        ? pluralCategories.map((category) => key.replace(/other$/, category))
        : key,
    );
    expect(entries.map(([key]) => key).sort()).toEqual(expectedKeys.sort());
  });

  test('has the English placeholders and their formats', () => {
    expect(entries.map(([key, text]) => [key, listPlaceholders(text)])).toEqual(
      entries.map(([key]) => [key, listPlaceholders(englishTexts[toOtherForm(key)])]),
    );
  });

  test('has no empty text', () => {
    expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('does not name the trademark', () => {
    const trademarkPattern = /rubi[kc]|рубик|ルービック|루빅|鲁比克/i;
    expect(entries.filter(([, text]) => trademarkPattern.test(text))).toEqual([]);
  });

  test('describes each 4x4 layer move with a different sentence', () => {
    const notations = FACES.flatMap((face) => [face, `${face}w`, `2${face}`]).flatMap((base) => [
      base,
      `${base}'`,
      `${base}2`,
    ]);
    const moves = parseMoves(4, notations.join(' '));
    expect(new Set(moves.map((move) => getMoveSentence(t, 4, move))).size).toBe(notations.length);
  });

  test('gives the controls of the Player different labels', () => {
    const labels = [
      t('common.back'),
      t('common.close'),
      t('common.done'),
      t('common.share'),
      t('player.previous'),
      t('player.next'),
      t('player.play'),
      t('player.save'),
    ];
    expect([...new Set(labels)]).toEqual(labels);
  });
});
