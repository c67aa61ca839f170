import * as fc from 'fast-check';

import { getFaceFaceletIndices, getFaceletLocations } from '../../src/cube/geometry';
import { applyPermutation } from '../../src/cube/moves';
import { getOrientations } from '../../src/cube/orientations';
import { getPieceSlots } from '../../src/cube/pieces';
import type { Slot } from '../../src/cube/pieces';
import type { Mistake } from '../../src/cube/repair/types';
import type { RandomSource } from '../../src/cube/scramble';
import { STANDARD_SCHEME } from '../../src/cube/state';
import { COLOURS, FACES } from '../../src/cube/types';
import type {
  Colour,
  ColourScheme,
  CubeSize,
  CubeState,
  Face,
  PartialCubeState,
} from '../../src/cube/types';
import { validateCube } from '../../src/cube/validation/validate';
import { createRandomState, createSeededRandom, pickInteger } from './random';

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

export const JAPANESE_SCHEME: ColourScheme = { ...STANDARD_SCHEME, D: 'B', B: 'Y' };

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

export function exchangeFaces(state: CubeState, first: Face, second: Face): CubeState {
  const [firstIndices, secondIndices] = [first, second].map((face) =>
    getFaceFaceletIndices(state.size, face),
  );
  return swapPieces(state, firstIndices, secondIndices);
}

function pickItem<Item>(items: readonly Item[], random: RandomSource): Item {
  return items[pickInteger(items.length, random)];
}

type MistakeMaker = (state: CubeState, random: RandomSource) => CubeState;

const MISTAKE_MAKERS = {
  wrongSticker(state, random) {
    const { corners, edges } = getPieceSlots(state.size);
    const index = pickItem([...corners, ...edges].flat(), random);
    return paintFacelet(state, index, pickItem(COLOURS, random));
  },
  exchangedStickers(state, random) {
    const { length } = state.facelets;
    return exchangeFacelets(state, pickInteger(length, random), pickInteger(length, random));
  },
  rotatedFace: (state, random) =>
    rotateFace(state, pickItem(FACES, random), pickInteger(4, random)),
  exchangedFaces: (state, random) =>
    exchangeFaces(state, pickItem(FACES, random), pickItem(FACES, random)),
} satisfies Record<Mistake['kind'], MistakeMaker>;

export const MISTAKE_KINDS = Object.keys(MISTAKE_MAKERS) as Mistake['kind'][];

/** A random mistake of `kind` that makes `state` invalid. A wrong sticker is never a centre. */
export function makeMistake(
  state: CubeState,
  kind: Mistake['kind'],
  random: RandomSource,
): CubeState {
  const entered = MISTAKE_MAKERS[kind](state, random);
  const isValid = validateCube(entered, { allowsAnyScheme: true }) === null;
  return isValid ? makeMistake(state, kind, random) : entered;
}

/** Empties every facelet but those at `indices`. */
export function keepFacelets(state: CubeState, indices: readonly number[]): PartialCubeState {
  const facelets = state.facelets.map((colour, index) => (indices.includes(index) ? colour : null));
  return { size: state.size, facelets };
}

/** Confidences in which only the facelets at `doubtfulIndices` are low. */
export function createConfidences(state: CubeState, doubtfulIndices: readonly number[]): number[] {
  return state.facelets.map((_, index) => (doubtfulIndices.includes(index) ? 0.3 : 0.95));
}
