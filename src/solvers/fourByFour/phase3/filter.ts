/**
 * Phase 3 has 7·10¹² states, too many for a distance table. One Bloom filter holds the states near
 * the goal instead, hashed together with the number of moves that remain.
 *
 * The low bits of a hash select a byte, and its high bits a pattern of two of that byte's six low
 * bits. A member has both bits set. A false positive costs only search time.
 */
import { createRange } from '../../../cube/geometry';
import { PAIRING_RADII, WHOLE_STATE_DEPTH } from './pruning';

export const FILTER_INDEX_BIT_COUNT = 23;
export const FILTER_LENGTH = 1 << FILTER_INDEX_BIT_COUNT;

/** Bit 6 is set in every byte, which keeps the byte in 1..127. */
export const EMPTY_FILTER_BYTE = 1 << 6;

const TWO_BIT_PATTERNS = createRange(6).flatMap((high) =>
  createRange(high).map((low) => (1 << high) | (1 << low)),
);

/** By `hash >>> FILTER_INDEX_BIT_COUNT`. */
export const FILTER_PATTERNS = Uint8Array.from(
  createRange(2 ** (32 - FILTER_INDEX_BIT_COUNT)),
  (index) => TWO_BIT_PATTERNS[index % TWO_BIT_PATTERNS.length],
);

/** Irrational multipliers. IEEE 754 arithmetic gives the same hash on every engine. */
export const PAIRING_MULTIPLIER = 8 * Math.PI;
export const CENTRE_MULTIPLIER = 2 ** 30 * Math.E;
const RADIUS_MULTIPLIER = 2 ** 30 * Math.SQRT2;

/** By remaining move count: a term of the hash that separates the sets within the filter. */
export const HASH_OFFSETS = PAIRING_RADII.map((radius) => radius * RADIUS_MULTIPLIER);

/** The search inlines this function. `centres` counts only up to `WHOLE_STATE_DEPTH`. */
export function hashState(pairing: number, centres: number, depth: number): number {
  const centreTerm = depth <= WHOLE_STATE_DEPTH ? centres * CENTRE_MULTIPLIER : 0;
  return (pairing * PAIRING_MULTIPLIER + (HASH_OFFSETS[depth] + centreTerm)) >>> 0;
}

export function addHash(filter: Uint8Array, hash: number): void {
  filter[hash & (FILTER_LENGTH - 1)] |= FILTER_PATTERNS[hash >>> FILTER_INDEX_BIT_COUNT];
}

export function containsHash(filter: Uint8Array, hash: number): boolean {
  const pattern = FILTER_PATTERNS[hash >>> FILTER_INDEX_BIT_COUNT];
  return (filter[hash & (FILTER_LENGTH - 1)] & pattern) === pattern;
}
