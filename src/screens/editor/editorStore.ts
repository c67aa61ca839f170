import { createStore } from 'zustand';

import { createEmptyState } from '../../cube/state';
import type { Colour } from '../../cube/types';
import type { CubeDraft } from '../../stores/types';

/** A change of several facelets at once, which the editor confirms in words. */
export type BulkEdit = 'clear' | 'fill' | 'correction' | 'handFix';

export interface EditorState {
  /** Outlives the stored draft, which Clear and a saved solve both delete. */
  readonly draft: CubeDraft;
  readonly undoStack: readonly CubeDraft[];
  readonly selectedColour: Colour;
  /** `null` unless the latest change was a bulk edit. */
  readonly lastBulkEdit: BulkEdit | null;
  selectColour(colour: Colour): void;
  paintFacelet(faceletIndex: number): void;
  replaceFacelets(facelets: CubeDraft['facelets'], bulkEdit: BulkEdit): void;
  acknowledgeBulkEdit(): void;
  clear(): void;
  undo(): void;
  /** Takes over a change that another screen made. A rescan of the same draft can be undone. */
  adoptDraft(storedDraft: CubeDraft): void;
}

const MAX_UNDO_COUNT = 300;

/** `saveDraft` receives the draft after every change, and `null` after Clear. */
export function createEditorStore(
  initialDraft: CubeDraft,
  saveDraft: (draft: CubeDraft | null) => void,
) {
  return createStore<EditorState>((set, get) => {
    function pushDraft(nextDraft: CubeDraft, lastBulkEdit: BulkEdit | null) {
      set(({ draft, undoStack }) => ({
        draft: nextDraft,
        undoStack: [...undoStack, draft].slice(-MAX_UNDO_COUNT),
        lastBulkEdit,
      }));
    }

    function applyChanges(changes: Partial<CubeDraft>, bulkEdit: BulkEdit | null) {
      pushDraft({ ...get().draft, ...changes }, bulkEdit);
      saveDraft(bulkEdit === 'clear' ? null : get().draft);
    }

    return {
      draft: initialDraft,
      undoStack: [],
      selectedColour: 'W',
      lastBulkEdit: null,

      selectColour: (selectedColour) => set({ selectedColour }),

      paintFacelet(faceletIndex) {
        const { draft, selectedColour } = get();
        const facelets = [...draft.facelets];
        const faceletConfidences = [...draft.faceletConfidences];
        if (facelets[faceletIndex] === selectedColour && faceletConfidences[faceletIndex] === 1) {
          return;
        }
        facelets[faceletIndex] = selectedColour;
        faceletConfidences[faceletIndex] = 1;
        applyChanges({ facelets, faceletConfidences }, null);
      },

      replaceFacelets(facelets, bulkEdit) {
        const { draft } = get();
        const faceletConfidences = draft.faceletConfidences.map((confidence, index) =>
          facelets[index] === draft.facelets[index] ? confidence : 1,
        );
        applyChanges({ facelets, faceletConfidences }, bulkEdit);
      },

      acknowledgeBulkEdit: () => set({ lastBulkEdit: null }),

      clear() {
        const { facelets } = createEmptyState(get().draft.size);
        const faceletConfidences = facelets.map(() => 1);
        applyChanges(
          { facelets, faceletConfidences, source: 'manual', scanFaces: [], rotatedFaces: [] },
          'clear',
        );
      },

      undo() {
        const undoStack = [...get().undoStack];
        const draft = undoStack.pop();
        if (draft === undefined) return;
        set({ draft, undoStack, lastBulkEdit: null });
        saveDraft(draft);
      },

      adoptDraft(storedDraft) {
        const { draft } = get();
        if (storedDraft.id !== draft.id) {
          set({ draft: storedDraft, undoStack: [], lastBulkEdit: null });
        } else if (storedDraft.facelets !== draft.facelets) {
          pushDraft(storedDraft, null);
        }
      },
    };
  });
}
