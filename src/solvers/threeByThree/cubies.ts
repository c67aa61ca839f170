import {
  DOWN_EDGES,
  listEdgeSlots,
  MOVE_COUNT,
  rankEdgeGroup,
  rankFlip,
  rankSlice,
  UP_EDGES,
} from './coordinates';
import { createClassEntry, DIGIT_COUNTS } from './tableLayout';
import type { Position, SpaceName } from './tableLayout';
import type { Arrangement } from '../../cube/arrangement';
import { getPieceSlots } from '../../cube/pieces';
import type { Move } from '../../cube/types';
import {
  createSolvedArrangement,
  FLIPS_PER_EDGE,
  getMoveArrangement,
  invertArrangement,
  multiplyArrangements,
  rankCornerPermutation,
  rankTwist,
  TWISTS_PER_CORNER,
} from '../shared/arrangements';
import { readInteger } from '../shared/tableEncoding';
import type { Tables } from '../types';

/** A 3x3 as pieces, with its edges in the order of `listEdgeSlots`. */
export interface Cubies {
  readonly corners: Arrangement;
  readonly edges: Arrangement;
}

export const SOLVED_CUBIES: Cubies = {
  corners: createSolvedArrangement(8),
  edges: createSolvedArrangement(12),
};

export function getMoveCubies(move: Move): Cubies {
  return {
    corners: getMoveArrangement(3, getPieceSlots(3).corners, move),
    edges: getMoveArrangement(3, listEdgeSlots(), move),
  };
}

export function multiplyCubies(first: Cubies, second: Cubies): Cubies {
  return {
    corners: multiplyArrangements(first.corners, second.corners, TWISTS_PER_CORNER),
    edges: multiplyArrangements(first.edges, second.edges, FLIPS_PER_EDGE),
  };
}

export function invertCubies({ corners, edges }: Cubies): Cubies {
  return {
    corners: invertArrangement(corners, TWISTS_PER_CORNER),
    edges: invertArrangement(edges, FLIPS_PER_EDGE),
  };
}

export function getEdgeGroupRow({ edges }: Cubies, group: number): number {
  return rankEdgeGroup(edges, group) * MOVE_COUNT;
}

/** The coordinates of `cubies` in one search space. */
export function getPosition(tables: Tables, spaceName: SpaceName, cubies: Cubies): Position {
  const { corners, edges } = cubies;
  const classEntry = createClassEntry(
    spaceName === 'phaseOne'
      ? readInteger(tables.twistClasses, DIGIT_COUNTS.twistClasses, rankTwist(corners))
      : readInteger(
          tables.cornerClasses,
          DIGIT_COUNTS.cornerClasses,
          rankCornerPermutation(corners),
        ),
  );
  return spaceName === 'phaseTwo'
    ? [classEntry, getEdgeGroupRow(cubies, UP_EDGES), getEdgeGroupRow(cubies, DOWN_EDGES)]
    : [classEntry, rankFlip(edges) * MOVE_COUNT, rankSlice(edges) * MOVE_COUNT];
}
