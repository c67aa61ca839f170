import { screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import type { Locale } from 'expo-localization';

import { parseMoves } from '../../src/cube/notation';
import { swipeLayers, waitForCube } from '../support/cubeView';
import { pressControl, renderApp, restartApp } from '../support/renderApp';

function setSystemLanguage(languageTag: string) {
  const locale = { languageTag, languageCode: languageTag.split('-')[0] } as Locale;
  jest.mocked(useLocales).mockReturnValue([locale]);
}

async function selectRussian() {
  const services = await renderApp();
  await pressControl('Settings');
  await pressControl(/^Language/);
  await pressControl('Русский', 'radio');
  await pressControl('Вернуться');
  await pressControl('Вернуться');
  return services;
}

const getTabLabels = () => screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel);

beforeEach(() => setSystemLanguage('en-GB'));

test('acceptance check 12: selecting a language changes the labels at once', async () => {
  await selectRussian();
  expect(getTabLabels()).toEqual(['Решить', 'Практика', 'История']);
  expect(screen.getByRole('button', { name: 'Вручную' })).toBeVisible();
  expect(screen.queryAllByText(/[a-z]/i)).toEqual([screen.getByText('Quarter Turn')]);
});

test('acceptance check 12: the move count has the plural forms of the selected language', async () => {
  await selectRussian();
  await pressControl('Практика', 'tab');
  await pressControl('Скрамбл');
  await waitForCube();

  for (const [notation, expectedText] of [
    ['R', '1 ход'],
    ['U', '2 хода'],
    ['R U R', '5 ходов'],
  ]) {
    swipeLayers(parseMoves(3, notation));
    await waitForCube();
    expect(screen.getByText(expectedText)).toBeVisible();
  }
});

test('the selected language overrides the system language after a restart', async () => {
  const services = await selectRussian();
  setSystemLanguage('de-AT');
  await restartApp(services);
  expect(getTabLabels()).toContain('Практика');
});

test('selecting System returns to the system language', async () => {
  await selectRussian();
  await pressControl('Настройки');
  await pressControl(/^Язык/);
  await pressControl('Системный (English)', 'radio');
  expect(screen.getByRole('heading', { name: 'Language' })).toBeVisible();
});

test.each([
  ['pt-BR', 'Treino'],
  ['zh-Hans-CN', '练习'],
  ['de-AT', 'Üben'],
  ['fi-FI', 'Practice'],
])('with the system language %s, a tab is labelled "%s"', async (languageTag, expectedLabel) => {
  setSystemLanguage(languageTag);
  await renderApp();
  expect(getTabLabels()).toContain(expectedLabel);
});
