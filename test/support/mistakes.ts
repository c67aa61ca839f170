import * as fc from 'fast-check';

import { getFaceletLocations } from '../../src/cube/geometry';
import { applyPermutation } from '../../src/cube/moves';
import { getOrientations } from '../../src/cube/orientations';
import type { Slot } from '../../src/cube/pieces';
import { STANDARD_SCHEME } from '../../src/cube/state';
import { COLOURS, FACES } from '../../src/cube/types';
import type { Colour, ColourScheme, CubeSize, CubeState, Face } from '../../src/cube/types';
import { createRandomState, createSeededRandom } from './random';

/** A uniformly random solvable state, in any of the 24 orientations. */
export function arbitraryState(size: CubeSize) {
  return fc
    .tuple(fc.noBias(fc.integer()), fc.constantFrom(...getOrientations(size)))
    .map(([seed, { permutation }]) =>
      applyPermutation(createRandomState(size, createSeededRandom(seed)), permutation),
    );
}

export const arbitraryScheme = fc
  .shuffledSubarray([...COLOURS], { minLength: COLOURS.length })
  .map(([U, R, F, D, L, B]) => ({ U, R, F, D, L, B }));

/** Replaces each colour of the standard scheme with the same face's colour in `scheme`. */
export function recolour({ size, facelets }: CubeState, scheme: ColourScheme): CubeState {
  const colours = Object.fromEntries(FACES.map((face) => [STANDARD_SCHEME[face], scheme[face]]));
  return { size, facelets: facelets.map((colour) => colours[colour]) };
}

export function paintFacelet(state: CubeState, index: number, colour: Colour): CubeState {
  return { ...state, facelets: state.facelets.map((old, at) => (at === index ? colour : old)) };
}

export function exchangeFacelets(state: CubeState, first: number, second: number): CubeState {
  const painted = paintFacelet(state, first, state.facelets[second]);
  return paintFacelet(painted, second, state.facelets[first]);
}

export function swapPieces(state: CubeState, first: Slot, second: Slot): CubeState {
  return first.reduce((result, index, k) => exchangeFacelets(result, index, second[k]), state);
}

/** Twists a corner clockwise, or flips an edge, `count` times. */
export function rotatePiece(state: CubeState, slot: Slot, count: number): CubeState {
  return slot.reduce(
    (result, index, k) =>
      paintFacelet(result, slot[(k + count) % slot.length], state.facelets[index]),
    state,
  );
}

/** Rotates the facelets of `face` alone, by `count` clockwise quarter turns. */
export function rotateFace(state: CubeState, face: Face, count: number): CubeState {
  if (count === 0) return state;
  const { size } = state;
  const firstIndex = FACES.indexOf(face) * size * size;
  const permutation = getFaceletLocations(size).map(({ face: ownFace, row, column }, index) =>
    ownFace === face ? firstIndex + (size - 1 - column) * size + row : index,
  );
  return rotateFace(applyPermutation(state, permutation), face, count - 1);
}
