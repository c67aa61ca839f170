import type { Slot } from './pieces';
import type { Cube } from './types';

/** The pieces of one type. Both arrays are indexed by slot. */
export interface Arrangement {
  /** The index of the slot that the piece occupies when solved, or -1 for no real piece. */
  readonly permutation: readonly number[];
  /** The offset within the slot of the piece's first facelet: its twist or flip. */
  readonly orientation: readonly number[];
}

/**
 * Identifies the piece in each slot by comparison with `solved`. The two 4x4 wings of a colour
 * pair are told apart by handedness, so every wing has orientation 0.
 */
export function readArrangement<Value>(
  cube: Cube<Value>,
  solved: Cube<Value>,
  slots: readonly Slot[],
): Arrangement {
  const matchesPiece = (slot: Slot, solvedSlot: Slot, offset: number) =>
    solvedSlot.every(
      (faceletIndex, index) =>
        solved.facelets[faceletIndex] === cube.facelets[slot[(index + offset) % slot.length]],
    );

  const pieces = slots.map((slot) => {
    for (let offset = 0; offset < slot.length; offset++) {
      const piece = slots.findIndex((solvedSlot) => matchesPiece(slot, solvedSlot, offset));
      if (piece !== -1) return { piece, offset };
    }
    return { piece: -1, offset: 0 };
  });
  return {
    permutation: pieces.map(({ piece }) => piece),
    orientation: pieces.map(({ offset }) => offset),
  };
}

/** The inverse of `readArrangement`: returns `cube` with the facelets of `slots` replaced. */
export function writeArrangement<Value>(
  cube: Cube<Value>,
  solved: Cube<Value>,
  slots: readonly Slot[],
  { permutation, orientation }: Arrangement,
): Cube<Value> {
  const facelets = [...cube.facelets];
  slots.forEach((slot, slotIndex) => {
    slots[permutation[slotIndex]].forEach((faceletIndex, index) => {
      const offset = (index + orientation[slotIndex]) % slot.length;
      facelets[slot[offset]] = solved.facelets[faceletIndex];
    });
  });
  return { size: cube.size, facelets };
}

/** 0 for an even permutation, 1 for an odd one. */
export function computeParity(permutation: ArrayLike<number>): number {
  let inversionCount = 0;
  for (let first = 0; first < permutation.length; first++) {
    for (let second = first + 1; second < permutation.length; second++) {
      if (permutation[first] > permutation[second]) inversionCount++;
    }
  }
  return inversionCount % 2;
}

/** The total twist or flip, modulo `orientationCount`. It is 0 on a solvable cube. */
export function sumOrientation(orientation: readonly number[], orientationCount: number): number {
  return orientation.reduce((sum, value) => sum + value, 0) % orientationCount;
}
