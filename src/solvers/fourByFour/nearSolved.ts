/**
 * A beam search for cubes a few moves from solved, for which a reduction would be far too long.
 * It minimises the mismatch count: how many of the 144 pairs of adjacent facelets differ in colour.
 */
import { createRange, getFaceletLocations } from '../../cube/geometry';
import { getMovePermutation } from '../../cube/moves';
import type { Permutation } from '../../cube/moves';
import { COLOURS } from '../../cube/types';
import type { CubeState, Move } from '../../cube/types';
import { getLastMove, listMoveIndices } from './moves';
import type { MoveSets } from './moves';

/** A move separates 16 pairs of facelets, so it removes at most 16 mismatches. */
const MAX_MISMATCHES_PER_MOVE = 16;

/** A uniformly random state has 121 mismatches, with a standard deviation of 4. */
const MAX_INITIAL_MISMATCH_COUNT = 106;

/**
 * The number of canonical two-move sequences. The beam therefore holds every state at depth 2, and
 * at depth 3 a state one move from solved ranks among the first: up to 4 moves, it is optimal.
 */
const BEAM_WIDTH = 567;
export const MAX_OPTIMAL_LENGTH = 4;

const EXPANSIONS_PER_POLL = 32;

/** Facelet indices, two for each pair. */
type FaceletPairs = readonly number[];

interface MoveEffect {
  readonly permutation: Permutation;
  /** The pairs, as they are before the move, that it separates and that it makes adjacent. */
  readonly separatedPairs: FaceletPairs;
  readonly joinedPairs: FaceletPairs;
}

interface BeamNode {
  readonly colours: readonly number[];
  readonly mismatchCount: number;
  readonly moves: readonly number[];
}

interface Candidate {
  readonly parent: BeamNode;
  readonly move: number;
  readonly mismatchCount: number;
}

/** Returns `null` when it finds no solution of at most `maxLength` moves, or is cancelled. */
export type NearSolvedSearch = (
  state: CubeState,
  maxLength: number,
  isCancelled: () => boolean,
) => Move[] | null;

function areAdjacent(firstIndex: number, secondIndex: number): boolean {
  const { [firstIndex]: first, [secondIndex]: second } = getFaceletLocations(4);
  const distance = Math.abs(first.row - second.row) + Math.abs(first.column - second.column);
  return first.face === second.face && distance === 1;
}

function listAdjacentPairs(): number[][] {
  const indices = createRange(getFaceletLocations(4).length);
  return indices.flatMap((first) =>
    indices
      .slice(first + 1, first + 5)
      .filter((second) => areAdjacent(first, second))
      .map((second) => [first, second]),
  );
}

function describeMove(move: Move, adjacentPairs: readonly number[][]): MoveEffect {
  const permutation = getMovePermutation(4, move);
  // A move separates facelets along one cut, and makes new pairs along the same cut.
  const separatedPairs = adjacentPairs
    .filter(([first, second]) => !areAdjacent(permutation[first], permutation[second]))
    .flat();
  return {
    permutation,
    separatedPairs,
    joinedPairs: separatedPairs.map((index) => permutation[index]),
  };
}

function countMismatches(colours: readonly number[], pairs: FaceletPairs): number {
  let count = 0;
  for (let index = pairs.length - 2; index >= 0; index -= 2) {
    if (colours[pairs[index]] !== colours[pairs[index + 1]]) count++;
  }
  return count;
}

export function createNearSolvedSearch({ moves, successorMasks }: MoveSets): NearSolvedSearch {
  const adjacentPairs = listAdjacentPairs();
  const effects = moves.map((move) => describeMove(move, adjacentPairs));
  const successorLists = Array.from(successorMasks, listMoveIndices);

  /** Adds each child to the bucket of its mismatch count, if there is such a bucket. */
  function expandNode(parent: BeamNode, buckets: readonly Candidate[][]): void {
    for (const move of successorLists[getLastMove(parent.moves)]) {
      const mismatchCount =
        parent.mismatchCount -
        countMismatches(parent.colours, effects[move].separatedPairs) +
        countMismatches(parent.colours, effects[move].joinedPairs);
      buckets[mismatchCount]?.push({ parent, move, mismatchCount });
    }
  }

  function createChild({ parent, move, mismatchCount }: Candidate): BeamNode {
    const colours = effects[move].permutation.map((source) => parent.colours[source]);
    return { colours, mismatchCount, moves: [...parent.moves, move] };
  }

  return (state, maxLength, isCancelled) => {
    const colours = state.facelets.map((colour) => COLOURS.indexOf(colour));
    const mismatchCount = countMismatches(colours, adjacentPairs.flat());
    if (mismatchCount > MAX_INITIAL_MISMATCH_COUNT) return null;

    let beam: BeamNode[] = [{ colours, mismatchCount, moves: [] }];
    for (let remaining = maxLength - 1; remaining >= 0; remaining--) {
      if (beam.length === 0 || beam[0].mismatchCount === 0) break;
      const bucketCount = remaining * MAX_MISMATCHES_PER_MOVE + 1;
      const buckets = createRange(bucketCount).map((): Candidate[] => []);
      for (let index = 0; index < beam.length; index++) {
        if (index % EXPANSIONS_PER_POLL === 0 && isCancelled()) return null;
        expandNode(beam[index], buckets);
      }
      beam = buckets.flat().slice(0, BEAM_WIDTH).map(createChild);
    }
    return beam[0]?.mismatchCount === 0 ? beam[0].moves.map((move) => moves[move]) : null;
  };
}
