import { createStore } from 'zustand';

import { createDraftStore } from './draftStore';
import { createHistoryStore } from './history/historyStore';
import { createDatabase } from './persistence/database';
import { createPlayerStore } from './playerStore';
import { createPracticeStore } from './practiceStore';
import { createSettingsStore } from './settingsStore';
import type { KeyValueStorage } from '../platform/services';

export type Stores = ReturnType<typeof createStores>;

/** Creates the stores and starts to load them. */
export function createStores(storage: KeyValueStorage) {
  const writeFailures = createStore(() => ({ count: 0 }));
  const database = createDatabase(storage, () =>
    writeFailures.setState(({ count }) => ({ count: count + 1 })),
  );
  const history = createHistoryStore(database);
  const smallStores = {
    settings: createSettingsStore(database),
    draft: createDraftStore(database),
    player: createPlayerStore(database),
    practice: createPracticeStore(database, history),
  };

  const smallStoresLoaded = Promise.all(
    Object.values(smallStores).map((store) => store.persist.rehydrate()),
  );
  // AsyncStorage reads in sequence, so history waits for the stores that the first screen needs.
  const historyLoaded = smallStoresLoaded.then(() => history.persist.rehydrate());

  return { ...smallStores, history, writeFailures, smallStoresLoaded, historyLoaded };
}
