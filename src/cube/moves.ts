import {
  createRange,
  getFaceletCount,
  getFaceletIndexAt,
  getFaceletLocations,
  getLayerIndex,
  memoiseBySize,
  rotateVector,
} from './geometry';
import { getMoveByLayers, invertTurns } from './notation';
import type { Cube, CubeSize, Move } from './types';

/** For each destination facelet index, the source index of the facelet that moves there. */
export type Permutation = readonly number[];

function computeMovePermutation(size: CubeSize, { axis, layers, turns }: Move): Permutation {
  const inverseTurns = invertTurns(turns);
  return getFaceletLocations(size).map(({ position, normal }, index) =>
    layers.includes(getLayerIndex(size, position, axis))
      ? getFaceletIndexAt(
          size,
          rotateVector(position, axis, inverseTurns),
          rotateVector(normal, axis, inverseTurns),
        )
      : index,
  );
}

const getPermutationCache = memoiseBySize(() => new Map<string, Permutation>());

export function getMovePermutation(size: CubeSize, move: Move): Permutation {
  const cache = getPermutationCache(size);
  let permutation = cache.get(move.notation);
  if (permutation === undefined) {
    permutation = computeMovePermutation(size, move);
    cache.set(move.notation, permutation);
  }
  return permutation;
}

export function applyPermutation<Value>(cube: Cube<Value>, permutation: Permutation): Cube<Value> {
  return { size: cube.size, facelets: permutation.map((source) => cube.facelets[source]) };
}

export function applyMove<Value>(cube: Cube<Value>, move: Move): Cube<Value> {
  return applyPermutation(cube, getMovePermutation(cube.size, move));
}

export function applyMoves<Value>(cube: Cube<Value>, moves: readonly Move[]): Cube<Value> {
  return moves.reduce(applyMove, cube);
}

export function getSequencePermutation(size: CubeSize, moves: readonly Move[]): Permutation {
  return applyMoves({ size, facelets: createRange(getFaceletCount(size)) }, moves).facelets;
}

export function invertMove(size: CubeSize, { axis, layers, turns }: Move): Move {
  return getMoveByLayers(size, axis, layers, invertTurns(turns));
}

export function invertMoves(size: CubeSize, moves: readonly Move[]): Move[] {
  return moves.map((move) => invertMove(size, move)).reverse();
}

export function isRotation(size: CubeSize, move: Move): boolean {
  return move.layers.length === size;
}

/** Length in the half-turn metric. Whole-cube rotations do not count. */
export function countMoves(size: CubeSize, moves: readonly Move[]): number {
  return moves.filter((move) => !isRotation(size, move)).length;
}
