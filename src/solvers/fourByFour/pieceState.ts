import { computeParity, readArrangement } from '../../cube/arrangement';
import { createRange } from '../../cube/geometry';
import { getPieceSlots } from '../../cube/pieces';
import type { CubeState, Face } from '../../cube/types';
import { moveCentreMask } from './centreMasks';
import type { ReductionModel } from './model';
import { MOVE_COUNT } from './moves';
import { CENTRE_FACES, createPair, EDGE_COUNT } from './slots';

const CENTRES_PER_FACE = 4;

/** The part of a 4x4 state that the reduction depends on. */
export interface PieceState {
  /** Centre masks: the slots that hold a colour of the named faces. */
  readonly rightLeftMask: number;
  readonly upDownMask: number;
  readonly upFrontRightMask: number;
  /** By edge piece. The first slot of each pair holds the wing whose solved slot is high. */
  readonly pairs: readonly number[];
  readonly wingParity: number;
  readonly cornerParity: number;
}

/** Describes `state` relative to `solved`, which has the same colour scheme. */
export function readPieceState(
  model: ReductionModel,
  state: CubeState,
  solved: CubeState,
): PieceState {
  const centres = readArrangement(state, solved, model.centreSlots).permutation;
  const wings = readArrangement(state, solved, model.wingSlots).permutation;
  const corners = readArrangement(state, solved, getPieceSlots(4).corners).permutation;
  const readMask = (faces: readonly Face[]) =>
    centres.reduce((mask, centre, slot) => {
      const face = CENTRE_FACES[Math.floor(centre / CENTRES_PER_FACE)];
      return faces.includes(face) ? mask | (1 << slot) : mask;
    }, 0);
  return {
    rightLeftMask: readMask(['R', 'L']),
    upDownMask: readMask(['U', 'D']),
    upFrontRightMask: readMask(['U', 'F', 'R']),
    pairs: createRange(EDGE_COUNT).map((edge) =>
      createPair(wings.indexOf(edge), wings.indexOf(edge + EDGE_COUNT)),
    ),
    wingParity: computeParity(wings),
    cornerParity: computeParity(corners),
  };
}

export function movePieces(
  { centreMasks, pairMoves, wingParities, cornerParities }: ReductionModel,
  pieces: PieceState,
  moves: readonly number[],
): PieceState {
  let { rightLeftMask, upDownMask, upFrontRightMask, wingParity, cornerParity } = pieces;
  const pairs = pieces.pairs.slice();
  for (const move of moves) {
    rightLeftMask = moveCentreMask(centreMasks, rightLeftMask, move);
    upDownMask = moveCentreMask(centreMasks, upDownMask, move);
    upFrontRightMask = moveCentreMask(centreMasks, upFrontRightMask, move);
    wingParity ^= wingParities[move];
    cornerParity ^= cornerParities[move];
    for (let edge = 0; edge < EDGE_COUNT; edge++) {
      pairs[edge] = pairMoves[pairs[edge] * MOVE_COUNT + move];
    }
  }
  return { rightLeftMask, upDownMask, upFrontRightMask, pairs, wingParity, cornerParity };
}
