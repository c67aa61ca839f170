import type { Arrangement } from '../../cube/arrangement';
import { getFaceletLocations } from '../../cube/geometry';
import { listMoves } from '../../cube/notation';
import { getPieceSlots } from '../../cube/pieces';
import type { Slot } from '../../cube/pieces';
import type { Move } from '../../cube/types';
import { FLIPS_PER_EDGE } from '../shared/arrangements';
import { rankCombination, rankOrientation, rankPermutation } from '../shared/ranking';

/** Move indices follow `listSolverMoves`: `3 * faceIndex` plus 0, 1 or 2 for U, U2 or U'. */
export const MOVE_COUNT = 18;
export const MOVES_PER_FACE = 3;
export const ALL_MOVES_MASK = (1 << MOVE_COUNT) - 1;

/** Edges 0–3 belong in the U layer, 4–7 in the D layer and 8–11 in the slice between them. */
export const UP_EDGES = 0;
export const DOWN_EDGES = 1;
export const SLICE_EDGES = 2;
export const EDGES_PER_GROUP = 4;

/** 4!, the orders of a group within its four slots. */
const EDGE_ORDER_COUNT = 24;

/** C(8, 4) · 4!. `rankEdgeGroup` is below this when no edge of the group is in the slice. */
export const LAYER_EDGE_GROUP_COUNT = 1680;

export function listSolverMoves(): Move[] {
  return listMoves(3, ['outer']);
}

export function getFaceIndex(moveIndex: number): number {
  return Math.floor(moveIndex / MOVES_PER_FACE);
}

/** True for the moves of the subgroup ⟨U, D, R2, L2, F2, B2⟩, which phase 1 reaches. */
export function isPhaseTwoMove({ axis, turns }: Move): boolean {
  return axis === 'y' || turns === 2;
}

/** The edge slots in the order of their groups. */
export function listEdgeSlots(): Slot[] {
  const locations = getFaceletLocations(3);
  return [1, -1, 0].flatMap((height) =>
    getPieceSlots(3).edges.filter(
      ([faceletIndex]) => locations[faceletIndex].position[1] === height,
    ),
  );
}

export function rankFlip(edges: Arrangement): number {
  return rankOrientation(edges.orientation, FLIPS_PER_EDGE);
}

/** The slots and order of the four edges of `group`: 11,880 values, with one move table for all. */
export function rankEdgeGroup({ permutation }: Arrangement, group: number): number {
  const slots: number[] = [];
  const pieces: number[] = [];
  const firstPiece = group * EDGES_PER_GROUP;
  permutation.forEach((piece, slot) => {
    if (piece < firstPiece || piece >= firstPiece + EDGES_PER_GROUP) return;
    slots.push(slot);
    pieces.push(piece);
  });
  return rankCombination(slots) * EDGE_ORDER_COUNT + rankPermutation(pieces);
}

/** The slots of the slice edges, in any order: 495 values. */
export function rankSlice(edges: Arrangement): number {
  return Math.floor(rankEdgeGroup(edges, SLICE_EDGES) / EDGE_ORDER_COUNT);
}
