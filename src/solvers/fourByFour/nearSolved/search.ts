/**
 * A beam search for cubes a few moves from solved, for which a reduction would be far too long.
 * Each depth keeps the states with the lowest mismatch count.
 */
import { createRange } from '../../../cube/geometry';
import { COLOURS } from '../../../cube/types';
import type { CubeState, Move } from '../../../cube/types';
import { getLastMove, listMoveIndices } from '../moves';
import type { MoveSets } from '../moves';
import {
  countMismatches,
  describeMove,
  groupIntoContacts,
  listAdjacentPairs,
  MAX_MISMATCHES_PER_MOVE,
} from './contacts';

/** A uniformly random state has about 130 mismatches, with a standard deviation of 4. */
const MAX_INITIAL_MISMATCH_COUNT = 116;

/**
 * The number of canonical two-move sequences. The beam therefore holds every state at depth 2, and
 * at depth 3 a state one move from solved ranks among the first: up to 4 moves, it is optimal.
 */
const BEAM_WIDTH = 567;
export const MAX_OPTIMAL_LENGTH = 4;

const EXPANSIONS_PER_POLL = 32;

/** The three turns of the same layers have consecutive move indices. */
const TURN_COUNT = 3;

/** A state in the beam, or a candidate for it, given as a move from a state of the previous beam. */
interface BeamEntry {
  readonly parentColours: readonly number[];
  readonly parentMoves: readonly number[];
  readonly move: number;
  readonly mismatchCount: number;
}

/** Returns `null` when it finds no solution of at most `maxLength` moves, or is cancelled. */
export type NearSolvedSearch = (
  state: CubeState,
  maxLength: number,
  isCancelled: () => boolean,
) => Move[] | null;

export function createNearSolvedSearch({ moves, successorMasks }: MoveSets): NearSolvedSearch {
  const adjacentPairs = listAdjacentPairs();
  const allContacts = groupIntoContacts(adjacentPairs);
  const effects = moves.map((move) => describeMove(move, adjacentPairs));
  const successorLists = Array.from(successorMasks, listMoveIndices);

  /** Adds each child of a state to the bucket of its mismatch count, if that bucket exists. */
  function addChildren(
    buckets: readonly BeamEntry[][],
    parentColours: readonly number[],
    parentMoves: readonly number[],
    parentMismatchCount: number,
  ): void {
    let unaffectedCount = 0;
    for (const move of successorLists[getLastMove(parentMoves)]) {
      const { brokenContacts, madeContacts } = effects[move];
      if (move % TURN_COUNT === 0) {
        unaffectedCount = parentMismatchCount - countMismatches(parentColours, brokenContacts);
      }
      const mismatchCount = unaffectedCount + countMismatches(parentColours, madeContacts);
      buckets[mismatchCount]?.push({ parentColours, parentMoves, move, mismatchCount });
    }
  }

  function expandEntry(buckets: readonly BeamEntry[][], entry: BeamEntry): void {
    const { parentColours, parentMoves, move, mismatchCount } = entry;
    const colours = effects[move].permutation.map((source) => parentColours[source]);
    addChildren(buckets, colours, [...parentMoves, move], mismatchCount);
  }

  return (state, maxLength, isCancelled) => {
    const colours = state.facelets.map((colour) => COLOURS.indexOf(colour));
    const mismatchCount = countMismatches(colours, allContacts);
    if (mismatchCount === 0) return [];
    if (mismatchCount > MAX_INITIAL_MISMATCH_COUNT) return null;

    let beam: BeamEntry[] = [];
    for (let length = 1; length <= maxLength; length++) {
      const bucketCount = (maxLength - length) * MAX_MISMATCHES_PER_MOVE + 1;
      const buckets = createRange(bucketCount).map((): BeamEntry[] => []);
      if (length === 1) addChildren(buckets, colours, [], mismatchCount);
      for (let index = 0; index < beam.length; index++) {
        if (index % EXPANSIONS_PER_POLL === 0 && isCancelled()) return null;
        expandEntry(buckets, beam[index]);
      }

      const [solved] = buckets[0];
      if (solved) return [...solved.parentMoves, solved.move].map((move) => moves[move]);
      beam = buckets.flat().slice(0, BEAM_WIDTH);
    }
    return null;
  };
}
