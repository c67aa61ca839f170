/** The slot numbering of the reduction, derived from the cube model. */
import { getFaceFaceletIndices, getFaceletLocations } from '../../cube/geometry';
import { getMovePermutation } from '../../cube/moves';
import { getPieceSlots } from '../../cube/pieces';
import type { Slot } from '../../cube/pieces';
import type { Face, Move } from '../../cube/types';

export const EDGE_COUNT = 12;
export const WING_COUNT = 24;

/** A pair is the two wing slots that hold one edge piece, packed into five bits each. */
export const SLOT_BIT_COUNT = 5;
export const SLOT_MASK = 0b11111;

export function createPair(firstSlot: number, secondSlot: number): number {
  return (firstSlot << SLOT_BIT_COUNT) | secondSlot;
}

/** Each axis takes one byte of a centre mask, and its first face the low half of that byte. */
export const CENTRE_FACES: readonly Face[] = ['U', 'D', 'F', 'B', 'R', 'L'];

/** For each index into `slots`, the index of the slot to which `move` takes its piece. */
export function listDestinations(slots: readonly Slot[], move: Move): number[] {
  const permutation = getMovePermutation(4, move);
  return slots.map(([faceletIndex]) => {
    const destination = permutation.indexOf(faceletIndex);
    return slots.findIndex((slot) => slot.includes(destination));
  });
}

export function listCentreSlots(): Slot[] {
  const { centres } = getPieceSlots(4);
  return CENTRE_FACES.flatMap((face) => getFaceFaceletIndices(4, face))
    .filter((index) => centres.includes(index))
    .map((index) => [index]);
}

/**
 * `phase3Moves` split the wing slots into two orbits: high (0..11) and low (12..23). Edge position
 * `e` consists of slots `e` and `e + 12`.
 */
export function listWingSlots(phase3Moves: readonly Move[]): Slot[] {
  const { edges } = getPieceSlots(4);
  const moveDestinations = phase3Moves.map((move) => listDestinations(edges, move));
  const orbit = new Set([0]);
  for (const slotIndex of orbit) {
    for (const destinations of moveDestinations) orbit.add(destinations[slotIndex]);
  }

  const locations = getFaceletLocations(4);
  const getFaces = (slot: Slot) => slot.map((index) => locations[index].face);
  const highSlots = Array.from(orbit, (slotIndex) => edges[slotIndex]);
  const lowSlots = highSlots.flatMap((highSlot) => {
    // The two wings of an edge have opposite handedness, so their faces are in opposite order.
    const faces = getFaces(highSlot).reverse().join();
    return edges.filter((slot) => getFaces(slot).join() === faces);
  });
  return [...highSlots, ...lowSlots];
}
