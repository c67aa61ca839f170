import {
  createRange,
  getFaceFaceletIndices,
  getFaceletIndex,
  getFaceletLocations,
} from '../geometry';
import { copyFacelets, exchangeFacelets, paintFacelets } from '../paint';
import { COLOURS, FACES } from '../types';
import type { Colour, CubeState, Face, Turns } from '../types';
import type { Conflict } from '../validation/conflicts';
import { listFaceletIndices } from '../validation/validate';
import type { Mistake } from './types';

/** `state` is the cube with `mistake` undone. It is not yet known to be legal. */
export interface Candidate {
  readonly mistake: Mistake;
  readonly state: CubeState;
}

/** Repaints each facelet of `surplusColour` in a colour that is short. */
export function listRepaints(state: CubeState, surplusColour: Colour): Candidate[] {
  const expectedCount = state.size * state.size;
  return COLOURS.filter(
    (colour) => listFaceletIndices(state, colour).length < expectedCount,
  ).flatMap((colour) =>
    listFaceletIndices(state, surplusColour).map((index) => ({
      mistake: { kind: 'wrongSticker', colour },
      state: paintFacelets(state, [index], [colour]),
    })),
  );
}

/** Exchanges of two facelets that change every one of `conflicts`, which must not be empty. */
export function listStickerExchanges(
  state: CubeState,
  conflicts: readonly Conflict[],
): Candidate[] {
  const { facelets } = state;
  return conflicts[0].flatMap((first) => {
    const otherConflicts = conflicts.filter((conflict) => !conflict.includes(first));
    return (otherConflicts[0] ?? createRange(facelets.length))
      .filter((second) => facelets[first] !== facelets[second])
      .filter((second) => otherConflicts.every((conflict) => conflict.includes(second)))
      .map((second) => ({
        mistake: { kind: 'exchangedStickers' },
        state: exchangeFacelets(state, [first], [second]),
      }));
  });
}

function rotateFaceClockwise(state: CubeState, face: Face): CubeState {
  const { size } = state;
  const indices = getFaceFaceletIndices(size, face);
  const sources = indices.map((index) => {
    const { row, column } = getFaceletLocations(size)[index];
    return getFaceletIndex(size, face, size - 1 - column, row);
  });
  return copyFacelets(state, sources, indices);
}

const SUCCESSIVE_TURNS: readonly Turns[] = [1, 2, -1];

export function listFaceRotations(state: CubeState): Candidate[] {
  return FACES.flatMap((face) => {
    let rotated = state;
    return SUCCESSIVE_TURNS.map((turns) => {
      rotated = rotateFaceClockwise(rotated, face);
      return { mistake: { kind: 'rotatedFace', face, turns }, state: rotated };
    });
  });
}

export function listFaceExchanges(state: CubeState): Candidate[] {
  return FACES.flatMap((first, firstIndex) =>
    FACES.slice(firstIndex + 1).map((second) => ({
      mistake: { kind: 'exchangedFaces', faces: [first, second] },
      state: exchangeFacelets(
        state,
        getFaceFaceletIndices(state.size, first),
        getFaceFaceletIndices(state.size, second),
      ),
    })),
  );
}
