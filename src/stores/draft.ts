import { randomUUID } from 'expo-crypto';

import type { CubeDraft } from './types';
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
