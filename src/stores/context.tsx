import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { createStores } from './createStores';
import type { Stores } from './createStores';
import type { DraftState } from './draftStore';
import type { HistoryState } from './history/historyStore';
import { isSolve } from './history/records';
import { findBestSession, listUnassistedSessions } from './history/statistics';
import type { PlayerState } from './playerStore';
import type { PracticeState } from './practiceStore';
import type { SettingsState } from './settingsStore';
import type { CubeSize } from '../cube/types';
import { useServices } from '../platform/services';

const StoresContext = createContext<Stores | null>(null);

/** Renders `children` once the small stores are loaded. History loads in the background. */
export function StoresProvider({ children }: { children: ReactNode }) {
  const { storage } = useServices();
  const [stores] = useState(() => createStores(storage));
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void stores.smallStoresLoaded.then(() => setIsLoaded(true));
  }, [stores]);

  return <StoresContext value={stores}>{isLoaded && children}</StoresContext>;
}

/** For `getState()` in event handlers. */
export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (stores === null) throw new Error('useStores was called outside StoresProvider');
  return stores;
}

export function useDraftStore<Value>(selector: (state: DraftState) => Value): Value {
  return useStore(useStores().draft, selector);
}

export function useSettingsStore<Value>(selector: (state: SettingsState) => Value): Value {
  return useStore(useStores().settings, selector);
}

export function usePlayerStore<Value>(selector: (state: PlayerState) => Value): Value {
  return useStore(useStores().player, selector);
}

export function usePracticeStore<Value>(selector: (state: PracticeState) => Value): Value {
  return useStore(useStores().practice, selector);
}

export function useHistoryStore<Value>(selector: (state: HistoryState) => Value): Value {
  return useStore(useStores().history, selector);
}

/** The best unassisted time, or null. */
export function useBestTimeMs(size: CubeSize): number | null {
  const records = useHistoryStore((state) => state.records);
  return useMemo(
    () => findBestSession(listUnassistedSessions(records, size))?.elapsedMs ?? null,
    [records, size],
  );
}

/** The saved title of this solution, or null when it is not saved. */
export function useSavedTitle(solutionId: string): string | null {
  const records = useHistoryStore((state) => state.records);
  return useMemo(
    () => records.filter(isSolve).find(({ id }) => id === solutionId)?.title ?? null,
    [records, solutionId],
  );
}
