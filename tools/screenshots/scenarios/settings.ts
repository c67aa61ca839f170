import type { Scenario } from '../types';

export const runScenario: Scenario = async (app, capture) => {
  await app.startApp({ history: 'sample' });
  await app.tapControl(app.t('shell.settings'));
  await capture('default');

  await app.tapControlByPrefix(app.t('settings.language'));
  await capture('language');
  await app.tapControl(app.t('common.back'));

  await app.tapControl(app.t('settings.letters'), 'switch');
  await app.tapControlByPrefix(app.t('settings.colourScheme'));
  await capture('scheme');
  await app.tapControl(app.t('settings.scheme.colourBlind'), 'radio');
  await app.tapControl(app.t('colours.black'), 'radio');
  await capture('scheme-custom');
  await app.tapControl(app.t('settings.scheme.reset'));
  await capture('scheme-reset');
  await app.tapControl(app.t('common.back'));

  await app.tapControl(app.t('settings.deleteAll.action'));
  await capture('delete-all');
  await app.tapControl(app.t('settings.deleteAll.confirm'));
  await capture('deleted');
};
