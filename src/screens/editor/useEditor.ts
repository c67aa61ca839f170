import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { createEditorStore } from './editorStore';
import type { EditorState } from './editorStore';
import { createEmptyState } from '../../cube/state';
import { useStores } from '../../stores/context';
import { createDraft } from '../../stores/draft';

/** Edits the stored draft, and saves it after each change. */
export function useEditor(): EditorState {
  const stores = useStores();
  const [editorStore] = useState(() => {
    const { draft, setDraft } = stores.draft.getState();
    const { solveSize } = stores.settings.getState().settings;
    return createEditorStore(draft ?? createDraft(createEmptyState(solveSize), 'manual'), setDraft);
  });

  useFocusEffect(
    useCallback(() => {
      const { draft } = stores.draft.getState();
      if (draft !== null) editorStore.getState().adoptDraft(draft);
    }, [stores, editorStore]),
  );

  return useStore(editorStore);
}
