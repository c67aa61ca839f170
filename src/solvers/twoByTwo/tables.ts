import {
  DISTANCE_MODULUS,
  DISTANCES_PER_BYTE,
  listMovingSlots,
  listSolverMoves,
  MOVE_DIGIT_COUNT,
  TWIST_COUNT,
} from './coordinates';
import {
  createSolvedArrangement,
  getMoveArrangement,
  multiplyArrangements,
  rankCornerPermutation,
  rankTwist,
  TWISTS_PER_CORNER,
} from '../shared/arrangements';
import { buildCoordinateTable, buildDistanceTable } from '../shared/tableBuilding';
import { encodeIntegers } from '../shared/tableEncoding';
import type { Tables } from '../types';
import type { Arrangement } from '../../cube/arrangement';

function packDistances(distances: Uint8Array): Uint8Array {
  const values = new Uint8Array(Math.ceil(distances.length / DISTANCES_PER_BYTE));
  distances.forEach((distance, index) => {
    const digitWeight = DISTANCE_MODULUS ** (index % DISTANCES_PER_BYTE);
    values[Math.floor(index / DISTANCES_PER_BYTE)] += (distance % DISTANCE_MODULUS) * digitWeight;
  });
  return encodeIntegers(values, 1);
}

export function generateTwoByTwoTables(): Tables {
  const slots = listMovingSlots();
  const moves = listSolverMoves().map((move) => getMoveArrangement(2, slots, move));
  const buildMoveTable = (rankCorners: (corners: Arrangement) => number) =>
    buildCoordinateTable(
      createSolvedArrangement(slots.length),
      moves,
      (corners, move) => multiplyArrangements(corners, move, TWISTS_PER_CORNER),
      rankCorners,
    ).moveTable;

  const permutationMoves = buildMoveTable(rankCornerPermutation);
  const twistMoves = buildMoveTable(rankTwist);
  const stateCount = (permutationMoves.length / moves.length) * TWIST_COUNT;
  const distances = buildDistanceTable(stateCount, [0], moves.length, (index, moveIndex) => {
    const permutation =
      permutationMoves[Math.floor(index / TWIST_COUNT) * moves.length + moveIndex];
    return permutation * TWIST_COUNT + twistMoves[(index % TWIST_COUNT) * moves.length + moveIndex];
  });

  return {
    twoByTwoPermutationMoves: encodeIntegers(permutationMoves, MOVE_DIGIT_COUNT),
    twoByTwoTwistMoves: encodeIntegers(twistMoves, MOVE_DIGIT_COUNT),
    twoByTwoDistances: packDistances(distances),
  };
}
