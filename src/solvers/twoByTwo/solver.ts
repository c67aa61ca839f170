import {
  DISTANCE_MODULUS,
  DISTANCES_PER_BYTE,
  listMovingSlots,
  listSolverMoves,
  MOVE_DIGIT_COUNT,
  TWIST_COUNT,
} from './coordinates';
import {
  createArrangementReader,
  indexFaceColours,
  rankCornerPermutation,
  rankTwist,
} from '../shared/arrangements';
import { readInteger } from '../shared/tableEncoding';
import type { Search, Tables } from '../types';
import { findScheme } from '../../cube/scheme';
import { FACES } from '../../cube/types';
import type { Move } from '../../cube/types';

/**
 * The optimal 2x2 solver. A move changes the distance by at most 1, so the distance modulo 3 tells
 * which moves lead closer to solved, and no backtracking is needed.
 */
export function createTwoByTwoSearch(tables: Tables): Search {
  const { twoByTwoPermutationMoves, twoByTwoTwistMoves, twoByTwoDistances } = tables;
  const moves = listSolverMoves();
  const readCorners = createArrangementReader(2, listMovingSlots());

  function readDistanceResidue(permutation: number, twist: number): number {
    const index = permutation * TWIST_COUNT + twist;
    const digits = twoByTwoDistances[Math.floor(index / DISTANCES_PER_BYTE)] - 1;
    return Math.floor(digits / DISTANCE_MODULUS ** (index % DISTANCES_PER_BYTE)) % DISTANCE_MODULUS;
  }

  function findShortestPath(permutation: number, twist: number): Move[] {
    if (permutation === 0 && twist === 0) return [];
    const closerResidue = (readDistanceResidue(permutation, twist) + 2) % DISTANCE_MODULUS;
    for (let moveIndex = 0; moveIndex < moves.length; moveIndex++) {
      const nextPermutation = readInteger(
        twoByTwoPermutationMoves,
        MOVE_DIGIT_COUNT,
        permutation * moves.length + moveIndex,
      );
      const nextTwist = readInteger(
        twoByTwoTwistMoves,
        MOVE_DIGIT_COUNT,
        twist * moves.length + moveIndex,
      );
      if (readDistanceResidue(nextPermutation, nextTwist) === closerResidue) {
        return [moves[moveIndex], ...findShortestPath(nextPermutation, nextTwist)];
      }
    }
    throw new Error(`No move lowers the distance of permutation ${permutation}, twist ${twist}`);
  }

  return (state, host) => {
    if (host.isCancelled()) return null;
    const scheme = findScheme(state);
    if (scheme === null) throw new Error('Expected a valid 2x2 state, found no colour scheme');
    const corners = readCorners(
      state.facelets,
      indexFaceColours(FACES.map((face) => scheme[face])),
    );
    return {
      moves: findShortestPath(rankCornerPermutation(corners), rankTwist(corners)),
      stages: [],
    };
  };
}
