/**
 * The phase 3 centre coordinate: the pattern on each axis, and whether the corner and edge
 * permutations differ in parity. Colourings that differ by a half rotation share one value.
 */
import { computeParity } from '../../../cube/arrangement';
import {
  AXIS_PATTERN_COUNT,
  FRONT_BACK_SLOTS,
  moveCentreMask,
  UP_DOWN_SLOTS,
  UP_FRONT_RIGHT_SLOTS,
} from '../centreMasks';
import type { ReductionModel } from '../model';
import type { PieceState } from '../pieceState';
import { EDGE_COUNT } from '../slots';
import { getHighSlot } from './pairing';

export interface CentreState {
  /** The centre mask of the U, F and R colours. */
  readonly mask: number;
  readonly parity: number;
}

export const SOLVED_CENTRES: CentreState = { mask: UP_FRONT_RIGHT_SLOTS, parity: 0 };
export const SOLVED_CENTRE_VALUE = 0;

export function moveCentres(
  { centreMasks, cornerParities, wingDestinations }: ReductionModel,
  { mask, parity }: CentreState,
  move: number,
): CentreState {
  const edgeParity = computeParity(wingDestinations[move].slice(0, EDGE_COUNT));
  return {
    mask: moveCentreMask(centreMasks, mask, move),
    parity: parity ^ edgeParity ^ cornerParities[move],
  };
}

/** `pieces` must have completed phase 2. */
export function readCentres(pieces: PieceState): CentreState {
  const mask = pieces.upFrontRightMask;
  const parity = computeParity(pieces.pairs.map(getHighSlot)) ^ pieces.cornerParity;
  if (pieces.upDownMask === UP_DOWN_SLOTS) return { mask, parity };
  // With the U and D colours on F and B, the goal is the solved cube rotated by x. That rotation
  // takes the U colour to B, and is an odd permutation of the edges.
  return { mask: mask ^ FRONT_BACK_SLOTS, parity: parity ^ 1 };
}

/** The 12 values that the phase 3 moves give the R-L byte of the mask. */
function listSidePatterns({ centreMasks, phase3Moves }: ReductionModel): number[] {
  const patterns = new Set([UP_FRONT_RIGHT_SLOTS >> 16]);
  for (const pattern of patterns) {
    for (const move of phase3Moves) {
      patterns.add(moveCentreMask(centreMasks, pattern << 16, move) >> 16);
    }
  }
  return [...patterns];
}

/** The result gives a value in 0..29,399. */
export function createCentreRanker(model: ReductionModel): (centres: CentreState) => number {
  const { axisPatternRanks } = model.centreMasks;
  const sidePatterns = listSidePatterns(model);
  return ({ mask, parity }) => {
    const upDown = mask & 0xff;
    const frontBack = (mask >> 8) & 0xff;
    // A byte whose last bit is set ranks as its complement. A half rotation complements two bytes,
    // so the R-L byte is complemented when exactly one of the others is.
    const rightLeft = (mask >> 16) ^ ((upDown ^ frontBack) >> 7 === 1 ? 0xff : 0);
    const axesRank = axisPatternRanks[upDown] * AXIS_PATTERN_COUNT + axisPatternRanks[frontBack];
    return (axesRank * sidePatterns.length + sidePatterns.indexOf(rightLeft)) * 2 + parity;
  };
}
