import { getFaceletIndex, getFaceletLocations } from '../../cube/geometry';
import type { CubeState } from '../../cube/types';
import { validateCube } from '../../cube/validation/validate';

/** By row or column of a 3x3 face, one that it stands for on a 4x4 face; and the reverse. */
const EXPANDED_LINES = [0, 1, 3];
const MERGED_LINES = [0, 1, 1, 2];

/** The 3x3 that a reduced 4x4 behaves as under outer moves. */
export function toThreeByThree({ facelets }: CubeState): CubeState {
  return {
    size: 3,
    facelets: getFaceletLocations(3).map(
      ({ face, row, column }) =>
        facelets[getFaceletIndex(4, face, EXPANDED_LINES[row], EXPANDED_LINES[column])],
    ),
  };
}

/** True when outer moves solve `state`: centres solved, wings paired, and neither parity. */
export function isReduced(state: CubeState): boolean {
  const merged = toThreeByThree(state);
  const hasUniformBlocks = getFaceletLocations(4).every(
    ({ face, row, column }, index) =>
      state.facelets[index] ===
      merged.facelets[getFaceletIndex(3, face, MERGED_LINES[row], MERGED_LINES[column])],
  );
  return hasUniformBlocks && validateCube(merged, { allowsAnyScheme: true }) === null;
}
