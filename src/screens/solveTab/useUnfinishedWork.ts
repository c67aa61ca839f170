import { useDraftStore, usePlayerStore } from '../../stores/context';
import type { ActiveSolve, CubeDraft } from '../../stores/types';

function hasInput({ facelets, scanFaces }: CubeDraft): boolean {
  return scanFaces.length > 0 || facelets.some((colour) => colour !== null);
}

/** A draft that was solved, and not edited since, is resumed through its solution. */
function isSuperseded(draft: CubeDraft, activeSolve: ActiveSolve | null): boolean {
  return activeSolve !== null && draft.updatedAt <= activeSolve.solution.createdAt;
}

/** What the user can resume, and would lose by starting a new cube. */
export function useUnfinishedWork() {
  const draft = useDraftStore((state) => state.draft);
  const activeSolve = usePlayerStore((state) => state.activeSolve);
  const isResumable = draft !== null && hasInput(draft) && !isSuperseded(draft, activeSolve);
  return { draft: isResumable ? draft : null, activeSolve };
}
