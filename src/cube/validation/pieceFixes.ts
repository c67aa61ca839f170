import { hasLowConfidence } from '../confidence';
import type { FaceletConfidences } from '../confidence';
import { createRange, getFaceletLocations, memoiseBySize } from '../geometry';
import { copyFacelets, exchangeFacelets } from '../paint';
import { getPieceSlots } from '../pieces';
import type { Slot } from '../pieces';
import type { CubeState } from '../types';
import { mergeFaceletIndices } from './conflicts';
import type { SolvabilityFault } from './solvability';

/** One piece twisted or flipped in its slot, or two pieces exchanged. */
export interface PieceFix {
  /** For an exchange, the facelet at `slots[0][k]` trades with the one at `slots[1][k]`. */
  readonly slots: readonly Slot[];
  readonly state: CubeState;
}

/** A cube counts as nearly solved up to this share of mismatched neighbouring facelets. */
const MAX_NEARLY_SOLVED_MISMATCH_RATIO = 1 / 3;
/** How many mismatches fewer than every other fix the located fix must leave. */
const MIN_MISMATCH_MARGIN = 4;

function rotateSlot(slot: Slot, offset: number): Slot {
  return slot.map((_, index) => slot[(index + offset) % slot.length]);
}

function listRotations(state: CubeState, slots: readonly Slot[], offset: number): PieceFix[] {
  return slots.map((slot) => ({
    slots: [slot],
    state: copyFacelets(state, rotateSlot(slot, offset), slot),
  }));
}

function listExchanges(state: CubeState, slots: readonly Slot[]): PieceFix[] {
  return slots.flatMap((first, firstIndex) =>
    slots
      .slice(firstIndex + 1)
      .flatMap((slot) => createRange(slot.length).map((offset) => rotateSlot(slot, offset)))
      .map((second) => ({
        slots: [first, second],
        state: exchangeFacelets(state, first, second),
      })),
  );
}

/** Every single twist, flip or exchange that removes `fault`. */
export function listPieceFixes(state: CubeState, fault: SolvabilityFault): PieceFix[] {
  const { corners, edges } = getPieceSlots(state.size);
  switch (fault.code) {
    case 'twistedCorner':
      return listRotations(state, corners, fault.totalTwist);
    case 'flippedEdge':
      return listRotations(state, edges, 1);
    case 'swappedPieces':
      return [...listExchanges(state, edges), ...listExchanges(state, corners)];
  }
}

/** Pairs of facelet indices that share a side within one face. */
const getNeighbourPairs = memoiseBySize((size) =>
  getFaceletLocations(size).flatMap(({ row, column }, index) => [
    ...(column > 0 ? [[index - 1, index]] : []),
    ...(row > 0 ? [[index - size, index]] : []),
  ]),
);

/** 0 for a solved cube, in any orientation and any colour scheme. */
function countMismatches({ size, facelets }: CubeState): number {
  return getNeighbourPairs(size).filter((pair) => facelets[pair[0]] !== facelets[pair[1]]).length;
}

function findFixOfNearlySolvedCube(fixes: readonly PieceFix[]): PieceFix | null {
  const [best, runnerUp] = fixes
    .map((fix) => ({ fix, mismatchCount: countMismatches(fix.state) }))
    .sort((a, b) => a.mismatchCount - b.mismatchCount);
  const pairCount = getNeighbourPairs(best.fix.state.size).length;
  const isNearlySolved = best.mismatchCount <= pairCount * MAX_NEARLY_SOLVED_MISMATCH_RATIO;
  const isDistinct = runnerUp.mismatchCount - best.mismatchCount >= MIN_MISMATCH_MARGIN;
  return isNearlySolved && isDistinct ? best.fix : null;
}

function findFixOfDoubtfulPieces(
  fixes: readonly PieceFix[],
  confidences: FaceletConfidences | undefined,
): PieceFix | null {
  const doubtfulFixes = fixes.filter(({ slots }) =>
    slots.every((slot) => slot.some((index) => hasLowConfidence(confidences, index))),
  );
  const slotSets = new Set(doubtfulFixes.map(({ slots }) => mergeFaceletIndices(slots).join()));
  return slotSets.size === 1 ? doubtfulFixes[0] : null;
}

/**
 * All of `fixes` give an equally legal cube, so one is returned only on other evidence: the cube
 * is nearly solved, or `confidences` singles out its pieces.
 */
export function locatePieceFix(
  fixes: readonly PieceFix[],
  confidences: FaceletConfidences | undefined,
): PieceFix | null {
  return findFixOfNearlySolvedCube(fixes) ?? findFixOfDoubtfulPieces(fixes, confidences);
}
