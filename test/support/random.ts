import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

import { computeParity, sumOrientation, writeArrangement } from '../../src/cube/arrangement';
import { createRange } from '../../src/cube/geometry';
import { getPieceSlots } from '../../src/cube/pieces';
import type { Slot } from '../../src/cube/pieces';
import type { RandomSource } from '../../src/cube/scramble';
import { createSolvedState } from '../../src/cube/state';
import type { CubeSize, CubeState } from '../../src/cube/types';

const RANDOM_RANGE = 2 ** 32;

export function createSeededRandom(seed: number): RandomSource {
  const generator = xoroshiro128plus(seed);
  // The first outputs of the generator correlate with the seed.
  generator.unsafeJump?.();
  return () => unsafeUniformIntDistribution(0, RANDOM_RANGE - 1, generator) / RANDOM_RANGE;
}

export function pickInteger(count: number, random: RandomSource): number {
  return Math.floor(random() * count);
}

function createPermutation(length: number, random: RandomSource): number[] {
  const remaining = createRange(length);
  return createRange(length).map(
    () => remaining.splice(pickInteger(remaining.length, random), 1)[0],
  );
}

function createOrientation(length: number, orientationCount: number, random: RandomSource) {
  const values = createRange(length - 1).map(() => pickInteger(orientationCount, random));
  const last = (orientationCount - sumOrientation(values, orientationCount)) % orientationCount;
  return [...values, last];
}

/** Draws uniformly from the solvable states. A 3x3 keeps its centres in the standard orientation. */
export function createRandomState(size: CubeSize, random: RandomSource): CubeState {
  const solved = createSolvedState(size);
  const { corners, edges, centres } = getPieceSlots(size);
  let state = solved;
  const shufflePieces = (slots: readonly Slot[], orientationCount: number) => {
    const permutation = createPermutation(slots.length, random);
    const orientation = createOrientation(slots.length, orientationCount, random);
    state = writeArrangement(state, solved, slots, { permutation, orientation });
    return computeParity(permutation);
  };

  const cornerParity = shufflePieces(corners, 3);
  if (size === 3) {
    let edgeParity;
    do edgeParity = shufflePieces(edges, 2);
    while (edgeParity !== cornerParity);
  }
  if (size === 4) {
    const centreSlots = centres.map((index) => [index]);
    shufflePieces(edges, 1);
    shufflePieces(centreSlots, 1);
  }
  return state;
}
