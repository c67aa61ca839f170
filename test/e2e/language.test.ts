import { setUpAppDriver } from './setUpAppDriver';
import { parseMoves } from '../../src/cube/notation';
import type { AppDriver } from '../../tools/harness/AppDriver';
import { getCubeBox, swipeLayers } from '../../tools/harness/cube';

const getApp = setUpAppDriver();

async function selectRussian(app: AppDriver) {
  await app.startApp();
  await app.tapControl('Settings');
  await app.tapControlByPrefix('Language');
  await app.tapControl('Русский', 'radio');
  await app.tapControl('Вернуться');
  await app.tapControl('Вернуться');
  await app.waitForText('Соберём ваш кубик');
}

test('acceptance check 12: after selecting Russian, only the app name is in Latin letters', async () => {
  const app = getApp();
  await selectRussian(app);
  expect((await app.getVisibleText()).match(/[a-z]+/gi)).toEqual(['QUARTER', 'TURN']);
});

test('acceptance check 12: the move count has Russian plural forms', async () => {
  const app = getApp();
  await selectRussian(app);
  await app.tapControl('Практика', 'tab');
  await app.tapControl('Скрамбл');
  await app.waitForText('Сначала осмотрите кубик');
  await getCubeBox(app);

  for (const [notation, expectedText] of [
    ['R', '1 ход'],
    ['U', '2 хода'],
    ['R U R', '5 ходов'],
  ]) {
    await swipeLayers(app, 3, parseMoves(3, notation));
    await app.waitForText(expectedText);
    expect((await app.getVisibleText()).split('\n')).toContain(expectedText);
  }
});
