import { useDraftStore, usePlayerStore } from '../../stores/context';
import { isRedundantDraft } from '../../stores/draft';
import type { CubeDraft } from '../../stores/types';

function hasInput({ facelets, scanFaces }: CubeDraft): boolean {
  return scanFaces.length > 0 || facelets.some((colour) => colour !== null);
}

/** What the user can resume, and would lose by starting a new cube. */
export function useUnfinishedWork() {
  const draft = useDraftStore((state) => state.draft);
  const activeSolve = usePlayerStore((state) => state.activeSolve);
  const isResumable =
    draft !== null &&
    hasInput(draft) &&
    (activeSolve === null || !isRedundantDraft(draft, activeSolve.solution));
  return { draft: isResumable ? draft : null, activeSolve };
}
