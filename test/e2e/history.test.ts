import { setUpAppDriver } from './setUpAppDriver';
import { openHistory, swipeHistoryRow } from '../../tools/harness/history';

const getApp = setUpAppDriver();

test('acceptance check 11: a swipe deletes one of two items, and the other survives a restart', async () => {
  const app = getApp();
  await openHistory(app, { history: 'pair' });
  await swipeHistoryRow(app, 'Cube 0', 230);
  await app.waitForText('Deleted “Cube 0”');

  await openHistory(app);
  await app.waitForText('2×2 practice');
  expect(await app.getVisibleText()).not.toContain('Cube 0');
});

test('Undo restores an item that was deleted with the revealed button', async () => {
  const app = getApp();
  await openHistory(app, { history: 'pair' });
  await swipeHistoryRow(app, 'Cube 0', 85);
  await app.tapControl('Delete');
  await app.tapControl('Undo');

  await openHistory(app);
  await app.waitForText('2×2 practice');
  expect(await app.getVisibleText()).toContain('Cube 0');
});
