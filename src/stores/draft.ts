import { randomUUID } from 'expo-crypto';

import { listStates } from './solutionStates';
import type { CubeDraft, Solution } from './types';
import { FACES } from '../cube/types';
import type { PartialCubeState } from '../cube/types';

export function createDraft(
  { size, facelets }: PartialCubeState,
  source: CubeDraft['source'],
): CubeDraft {
  return {
    id: randomUUID(),
    size,
    facelets,
    source,
    updatedAt: new Date().toISOString(),
    scanFaces: [],
    faceletConfidences: facelets.map(() => 1),
    rotatedFaces: [],
  };
}

export function isScanUnfinished({ source, scanFaces }: CubeDraft): boolean {
  return source === 'camera' && scanFaces.length < FACES.length;
}

export function hasSameFacelets(first: PartialCubeState, second: PartialCubeState): boolean {
  return first.facelets.every((colour, index) => colour === second.facelets[index]);
}

/** True when the stored `draft` has not changed since `solution` was computed from it. */
export function isSourceDraft(draft: CubeDraft, solution: Solution): boolean {
  return draft.updatedAt <= solution.createdAt;
}

/** True when `draft` is the source of `solution`, or a copy of one of its states. */
export function isRedundantDraft(draft: CubeDraft, solution: Solution): boolean {
  return (
    isSourceDraft(draft, solution) ||
    listStates(solution).some((state) => hasSameFacelets(draft, state))
  );
}
