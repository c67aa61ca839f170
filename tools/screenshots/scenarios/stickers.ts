import { createScrambledState } from '../sampleStates';
import { openDraft } from '../storedState';
import type { Scenario } from '../types';

/** Letters on stickers, with black stickers in place of the white ones. */
export const runScenario: Scenario = async (app, capture) => {
  const { t } = app;
  await app.startApp();
  await app.tapControl(t('shell.settings'));
  await app.tapControl(t('settings.letters'), 'switch');
  await app.tapControlByPrefix(t('settings.colourScheme'));
  await app.tapControl(t('colours.black'), 'radio');

  await openDraft(app, createScrambledState(3));
  await capture('editor');
  await app.tapControl(t('editor.flatView'));
  await capture('editor-flat');
  await app.tapControl(t('editor.solve'));
  await app.waitForText(t('player.status.first').toUpperCase());
  await capture('player');
};
