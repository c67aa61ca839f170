import { screen } from '@testing-library/react-native';

import { loadStores } from './history';
import { pressControl, renderApp } from './renderApp';
import type { CubeState } from '../../src/cube/types';
import type { Services } from '../../src/platform/services';
import { createDraft } from '../../src/stores/draft';
import { createFakeStorage } from '../fakes/storage';

/** Renders the app with `state` as its stored draft, and opens the editor. */
export async function resumeDraft(state: CubeState, overrides: Partial<Services> = {}) {
  const storage = createFakeStorage();
  const stores = await loadStores(storage);
  stores.settings.getState().updateSettings({ animSeconds: 0.5 });
  stores.draft.getState().setDraft(createDraft(state, 'manual'));
  await new Promise((resolve) => setTimeout(resolve));
  const services = await renderApp({ storage, ...overrides });
  await pressControl(/^Resume/);
  return services;
}

/** Renders the app, and solves `state` from the editor. */
export async function openPlayer(state: CubeState) {
  const services = await resumeDraft(state);
  await pressControl('Solve');
  await screen.findByText('First move');
  return services;
}
