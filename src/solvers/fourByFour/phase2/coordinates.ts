/**
 * The phase 2 centre coordinate is `axisValue * SIDE_COUNT + sideValue`. Both parts identify a
 * pattern with its complement, because the cube may end in any orientation.
 */
import { FRONT_BACK_SLOTS, rankCentreMask, UP_DOWN_SLOTS } from '../centreMasks';
import type { CentreMaskTables } from '../centreMasks';

/** C(16, 8) / 2. */
export const AXIS_COUNT = 6435;

/** `AXIS_PATTERN_COUNT` times 2 parities. */
export const SIDE_COUNT = 70;

const RIGHT_LEFT_SHIFT = 16;

/** Which of the 16 slots on U, D, F and B hold the U and D colours. */
export function getAxisValue(centreMasks: CentreMaskTables, upDownMask: number): number {
  const hasLastSlot = upDownMask >> (RIGHT_LEFT_SHIFT - 1) === 1;
  const complement = upDownMask ^ (UP_DOWN_SLOTS | FRONT_BACK_SLOTS);
  return rankCentreMask(centreMasks, hasLastSlot ? complement : upDownMask);
}

/** Which of the 8 slots on R and L hold the R colour, and the parity of the wing permutation. */
export function getSideValue(
  centreMasks: CentreMaskTables,
  upFrontRightMask: number,
  wingParity: number,
): number {
  return centreMasks.axisPatternRanks[upFrontRightMask >> RIGHT_LEFT_SHIFT] * 2 + wingParity;
}
