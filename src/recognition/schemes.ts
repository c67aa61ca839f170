import type { CostMatrix } from './countAssignment';
import { arrangePieces } from './pieceAssignment';
import type { SolvedLabels } from './pieceAssignment';
import { computeSum } from './statistics';
import { findMinimum } from '../cube/arrays';
import { createRange, getFaceletLocations, memoiseBySize } from '../cube/geometry';
import { applyPermutation } from '../cube/moves';
import { getOrientations } from '../cube/orientations';
import { getPieceSlots } from '../cube/pieces';
import { STANDARD_SCHEME } from '../cube/state';
import { COLOURS, FACES } from '../cube/types';
import type { CubeSize } from '../cube/types';

export interface SchemeChoice {
  readonly solved: SolvedLabels;
  /** The negative log-odds of this arrangement against the standard one. */
  readonly priorCost: number;
}

const NON_STANDARD_COST = 5;

function listPermutations(values: readonly number[]): number[][] {
  if (values.length === 0) return [[]];
  return values.flatMap((first) =>
    listPermutations(values.filter((value) => value !== first)).map((rest) => [first, ...rest]),
  );
}

/**
 * The 30 colour arrangements that differ by more than a rotation, the standard one first. Each has
 * white on U, and on R the first of its side colours.
 */
const listSchemes = memoiseBySize((size): SchemeChoice[] => {
  const [up, ...others] = FACES.map((face) => COLOURS.indexOf(STANDARD_SCHEME[face]));
  return listPermutations(createRange(others.length))
    .filter(([right, front, , left, back]) => right < Math.min(front, left, back))
    .map((order, index) => {
      const faceLabels = [up, ...order.map((position) => others[position])];
      const facelets = getFaceletLocations(size).map(({ face }) => faceLabels[FACES.indexOf(face)]);
      return { solved: { size, facelets }, priorCost: index === 0 ? 0 : NON_STANDARD_COST };
    });
});

function sumCentreCosts(costs: CostMatrix, { size, facelets }: SolvedLabels): number {
  if (size !== 3) return 0;
  return computeSum(getPieceSlots(size).centres.map((index) => costs[index][facelets[index]]));
}

/** Rotates a 3x3 scheme to match the centres. Other sizes have the same pieces at any rotation. */
function alignScheme(costs: CostMatrix, { solved, priorCost }: SchemeChoice): SchemeChoice {
  if (solved.size !== 3) return { solved, priorCost };
  const { centres } = getPieceSlots(3);
  const { permutation } = findMinimum(getOrientations(3), (orientation) =>
    centres.reduce(
      (sum, index) => sum + costs[index][solved.facelets[orientation.permutation[index]]],
      0,
    ),
  );
  return { solved: applyPermutation(solved, permutation), priorCost };
}

export function getStandardScheme(size: CubeSize, costs: CostMatrix): SchemeChoice {
  return alignScheme(costs, listSchemes(size)[0]);
}

/** The arrangement that explains the corners, and the centres of a 3x3, best. */
export function findLikeliestScheme(size: CubeSize, costs: CostMatrix): SchemeChoice {
  const { corners } = getPieceSlots(size);
  return findMinimum(
    listSchemes(size).map((scheme) => alignScheme(costs, scheme)),
    ({ solved, priorCost }) =>
      priorCost + sumCentreCosts(costs, solved) + arrangePieces(costs, solved, corners).cost,
  );
}
