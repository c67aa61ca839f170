import { memoiseBySize } from './geometry';
import { getSequencePermutation } from './moves';
import type { Permutation } from './moves';
import { parseMoves } from './notation';
import type { Move } from './types';

export interface Orientation {
  readonly rotations: readonly Move[];
  readonly permutation: Permutation;
}

const ROTATIONS_SELECTING_UP_FACE = ['', 'x', 'x2', "x'", 'z', "z'"];
const ROTATIONS_SELECTING_FRONT_FACE = ['', 'y', 'y2', "y'"];

/** The 24 whole-cube orientations, identity first. */
export const getOrientations = memoiseBySize((size): readonly Orientation[] =>
  ROTATIONS_SELECTING_UP_FACE.flatMap((first) =>
    ROTATIONS_SELECTING_FRONT_FACE.map((second) => {
      const rotations = parseMoves(size, `${first} ${second}`);
      return { rotations, permutation: getSequencePermutation(size, rotations) };
    }),
  ),
);
