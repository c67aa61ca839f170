import { openHistory, swipeHistoryRow } from '../../harness/history';
import type { Scenario } from '../types';

export const runScenario: Scenario = async (app, capture) => {
  await openHistory(app);
  await capture('empty');

  await openHistory(app, { history: 'sample' });
  await capture('list');
  await app.tapControl(app.t('common.size', { size: 4 }), 'radio');
  await capture('few-sessions');
  await swipeHistoryRow(app, 'Desk cube', 85);
  await capture('swiped');
  await app.tapControl(app.t('history.delete'));
  await capture('deleted');

  await openHistory(app, { storage: 'failingWrites' });
  await swipeHistoryRow(app, 'The old cube', 230);
  await app.waitForText(app.t('common.couldNotSave'));
  await capture('save-failed');

  await openHistory(app, { storage: 'slowHistory' });
  await capture('loading');

  await openHistory(app, { history: 'large' });
  await app.waitForText(app.t('history.statistics.average', { count: 5 }));
  await capture('large');
};
