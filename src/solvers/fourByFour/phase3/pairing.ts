/**
 * The pairing has one hexadecimal digit for each high wing slot: the edge position whose low slot
 * holds the matching wing. Its 48 bits are exact in a double.
 */
import type { ReductionModel } from '../model';
import { PHASE_3_MOVE_COUNT } from '../moves';
import { EDGE_COUNT, SLOT_BIT_COUNT, SLOT_MASK } from '../slots';

const DIGIT_BASE = 16;
const DIGITS_PER_CHUNK = 3;
const CHUNK_COUNT = EDGE_COUNT / DIGITS_PER_CHUNK;
export const CHUNK_RANGE = 0x1000;

export const SOLVED_PAIRING = 0xba9876543210;

/** The high slot of a split pair. */
export function getHighSlot(pair: number): number {
  return Math.min(pair >> SLOT_BIT_COUNT, pair & SLOT_MASK);
}

/** Every one of `pairs` must be split. */
export function readPairing(pairs: readonly number[]): number {
  return pairs.reduce((sum, pair) => {
    const lowSlot = Math.max(pair >> SLOT_BIT_COUNT, pair & SLOT_MASK);
    return sum + (lowSlot - EDGE_COUNT) * DIGIT_BASE ** getHighSlot(pair);
  }, 0);
}

/**
 * A move sends each digit to a new position with a new value, independently of the other digits.
 * So the pairing after a move is the sum of one entry for each chunk of three digits, at
 * `(chunkIndex * CHUNK_RANGE + chunk) * PHASE_3_MOVE_COUNT + column`.
 */
export function buildPairingMoveTable(model: ReductionModel): Float64Array {
  const table = new Float64Array(CHUNK_COUNT * CHUNK_RANGE * PHASE_3_MOVE_COUNT);
  model.phase3Moves.forEach((move, column) => {
    const destinations = model.wingDestinations[move];
    const movedDigits = destinations.slice(EDGE_COUNT).map((slot) => slot - EDGE_COUNT);
    for (let chunkIndex = 0; chunkIndex < CHUNK_COUNT; chunkIndex++) {
      const [weightA, weightB, weightC] = destinations
        .slice(chunkIndex * DIGITS_PER_CHUNK)
        .map((slot) => DIGIT_BASE ** slot);
      for (let c = 0; c < EDGE_COUNT; c++) {
        for (let b = 0; b < EDGE_COUNT; b++) {
          const firstRow = chunkIndex * CHUNK_RANGE + (c * DIGIT_BASE + b) * DIGIT_BASE;
          const sum = movedDigits[c] * weightC + movedDigits[b] * weightB;
          for (let a = 0; a < EDGE_COUNT; a++) {
            table[(firstRow + a) * PHASE_3_MOVE_COUNT + column] = sum + movedDigits[a] * weightA;
          }
        }
      }
    }
  });
  return table;
}

/** The search inlines this function. */
export function movePairing(table: Float64Array, pairing: number, column: number): number {
  let sum = 0;
  let remainder = pairing;
  for (let chunkIndex = 0; chunkIndex < CHUNK_COUNT; chunkIndex++) {
    const chunk = remainder & (CHUNK_RANGE - 1);
    sum += table[(chunkIndex * CHUNK_RANGE + chunk) * PHASE_3_MOVE_COUNT + column];
    remainder /= CHUNK_RANGE;
  }
  return sum;
}
