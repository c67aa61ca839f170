import { createDraftStore } from '../../src/stores/draftStore';
import { createDatabase } from '../../src/stores/persistence/database';
import type { PartialCubeState } from '../../src/cube/types';
import { createFakeStorage } from '../../test/fakes/storage';
import type { AppDriver } from '../harness/AppDriver';

/** The storage entries of a manual draft of `state`, as the app's own store writes them. */
async function encodeDraft(state: PartialCubeState): Promise<[string, string][]> {
  const storage = createFakeStorage();
  const database = createDatabase(storage, () => undefined);
  const store = createDraftStore(database);
  await store.persist.rehydrate();
  store.getState().setDraft({
    ...state,
    id: 'screenshot',
    source: 'manual',
    updatedAt: new Date().toISOString(),
    scanFaces: [],
    faceletConfidences: state.facelets.map(() => 1),
    rotatedFaces: [],
  });
  await database.flush();
  return [...storage.values];
}

/** Restarts a running app with `state` as its newest draft. This is faster than painting by taps. */
export async function restartWithDraft(
  app: AppDriver,
  state: PartialCubeState,
  query: Record<string, string> = {},
): Promise<void> {
  await app.page.evaluate(
    (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    await encodeDraft(state),
  );
  await app.startApp(query);
}

export async function openDraft(
  app: AppDriver,
  state: PartialCubeState,
  query: Record<string, string> = {},
): Promise<void> {
  await restartWithDraft(app, state, query);
  await app.tapControlByPrefix(app.t('solveTab.resumeDraft', { size: state.size }));
}

/** Restarts a running app, and goes to step 0 of the solution of `state`. */
export async function openSolution(app: AppDriver, state: PartialCubeState): Promise<void> {
  await openDraft(app, state);
  await app.tapControl(app.t('editor.solve'));
  await app.waitForText(app.t('player.status.first').toUpperCase());
}
