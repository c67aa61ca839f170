import { rankOrientation, rankPermutation } from './ranking';
import { readArrangement } from '../../cube/arrangement';
import type { Arrangement } from '../../cube/arrangement';
import { createRange, getFaceletCount } from '../../cube/geometry';
import { getMovePermutation } from '../../cube/moves';
import type { Slot } from '../../cube/pieces';
import { FACES } from '../../cube/types';
import type { Colour, CubeSize, Move } from '../../cube/types';

export const TWISTS_PER_CORNER = 3;
export const FLIPS_PER_EDGE = 2;

/** The index in `FACES` of the face that each colour has when the cube is solved. */
export type FaceIndexByColour = Readonly<Record<Colour, number>>;

/** `faceColours` is in `FACES` order. */
export function indexFaceColours(faceColours: readonly Colour[]): FaceIndexByColour {
  const faceIndices = { W: 0, Y: 0, R: 0, O: 0, B: 0, G: 0 };
  faceColours.forEach((colour, faceIndex) => (faceIndices[colour] = faceIndex));
  return faceIndices;
}

export function createSolvedArrangement(pieceCount: number): Arrangement {
  return { permutation: createRange(pieceCount), orientation: new Array(pieceCount).fill(0) };
}

/** The arrangement that `move` makes of a solved cube. `move` must keep `slots` among themselves. */
export function getMoveArrangement(
  size: CubeSize,
  slots: readonly Slot[],
  move: Move,
): Arrangement {
  const solved = { size, facelets: createRange(getFaceletCount(size)) };
  return readArrangement({ size, facelets: getMovePermutation(size, move) }, solved, slots);
}

/** The arrangement made by the moves of `first`, then those of `second`. */
export function multiplyArrangements(
  first: Arrangement,
  second: Arrangement,
  orientationCount: number,
): Arrangement {
  return {
    permutation: second.permutation.map((source) => first.permutation[source]),
    orientation: second.permutation.map(
      (source, slot) => (first.orientation[source] + second.orientation[slot]) % orientationCount,
    ),
  };
}

export function invertArrangement(arrangement: Arrangement, orientationCount: number): Arrangement {
  const { permutation, orientation } = arrangement;
  const inverse = permutation.map((_, piece) => permutation.indexOf(piece));
  return {
    permutation: inverse,
    orientation: inverse.map((slot) => (orientationCount - orientation[slot]) % orientationCount),
  };
}

export function rankCornerPermutation(corners: Arrangement): number {
  return rankPermutation(corners.permutation);
}

export function rankTwist(corners: Arrangement): number {
  return rankOrientation(corners.orientation, TWISTS_PER_CORNER);
}

/**
 * A faster `readArrangement` for valid cubes, on which the faces of the first two facelets of a
 * slot identify both the piece and its orientation.
 */
export function createArrangementReader(size: CubeSize, slots: readonly Slot[]) {
  const getFaceIndex = (faceletIndex: number) => Math.floor(faceletIndex / (size * size));
  const pieceByFacePair: number[] = [];
  const orientationByFacePair: number[] = [];
  slots.forEach((slot, piece) =>
    slot.forEach((faceletIndex, offset) => {
      const nextFaceletIndex = slot[(offset + 1) % slot.length];
      const facePair = getFaceIndex(faceletIndex) * FACES.length + getFaceIndex(nextFaceletIndex);
      pieceByFacePair[facePair] = piece;
      orientationByFacePair[facePair] = (slot.length - offset) % slot.length;
    }),
  );

  return (facelets: readonly Colour[], faceIndices: FaceIndexByColour): Arrangement => {
    const facePairs = slots.map(
      (slot) => faceIndices[facelets[slot[0]]] * FACES.length + faceIndices[facelets[slot[1]]],
    );
    return {
      permutation: facePairs.map((facePair) => pieceByFacePair[facePair]),
      orientation: facePairs.map((facePair) => orientationByFacePair[facePair]),
    };
  };
}
