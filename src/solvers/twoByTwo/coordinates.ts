import { getFaceletLocations } from '../../cube/geometry';
import { parseMoves } from '../../cube/notation';
import { getPieceSlots } from '../../cube/pieces';
import type { Slot } from '../../cube/pieces';
import type { Move } from '../../cube/types';

/** 3^6. A state has the index `permutation * TWIST_COUNT + twist`, which is 0 when solved. */
export const TWIST_COUNT = 729;

/** The distance table holds each distance modulo 3, as one of four base-3 digits of a byte. */
export const DISTANCE_MODULUS = 3;
export const DISTANCES_PER_BYTE = 4;

export const MOVE_DIGIT_COUNT = 2;

/** These keep the DBL corner in place. A turn of D, L or B equals one of them and a rotation. */
export function listSolverMoves(): Move[] {
  return parseMoves(2, "R R2 R' U U2 U' F F2 F'");
}

/** Every corner but DBL. */
export function listMovingSlots(): Slot[] {
  const locations = getFaceletLocations(2);
  return getPieceSlots(2).corners.filter(([faceletIndex]) =>
    locations[faceletIndex].position.some((coordinate) => coordinate > 0),
  );
}
