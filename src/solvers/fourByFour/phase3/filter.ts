/**
 * Phase 3 has 7·10¹² states, too many for a distance table. One Bloom filter holds the sets of
 * states near the goal instead. A false positive costs only search time.
 *
 * A member has two probes. The high bits of a probe's hash select a byte, and its low bits select
 * two of that byte's seven bits.
 */
import { createRange } from '../../../cube/geometry';

/** With at most this many moves left, a node must be exactly that far from the goal. */
export const WHOLE_STATE_DEPTH = 7;

/** With more moves left, its pairing must be at most this far from solved, whatever its centres. */
export const PAIRING_RADIUS = 8;

export const FILTER_LENGTH = 9_190_000;
export const INDEX_SCALE = FILTER_LENGTH / 2 ** 32;
export const PATTERN_INDEX_MASK = 0xff;

/** Multiples of irrational numbers. IEEE 754 arithmetic gives the same hash on every engine. */
export const PAIRING_MULTIPLIER = 25.132741228718345;
export const CENTRE_MULTIPLIER = 2918732888.2301264;
const DEPTH_MULTIPLIER = 1518500249.988025;
const SECOND_PROBE_MULTIPLIER = 1696631.6076246863;

/** By `hash & PATTERN_INDEX_MASK`. */
export function createBitPatterns(): Uint8Array {
  const patterns = createRange(7).flatMap((high) =>
    createRange(high).map((low) => (1 << high) | (1 << low)),
  );
  return Uint8Array.from(
    createRange(PATTERN_INDEX_MASK + 1),
    (index) => patterns[index % patterns.length],
  );
}

/** The term of the hash that selects the set for `depth`. */
export function getHashOffset(depth: number): number {
  return (depth <= WHOLE_STATE_DEPTH ? depth : PAIRING_RADIUS) * DEPTH_MULTIPLIER;
}

/** The hash of the first probe. `centres` counts only up to `WHOLE_STATE_DEPTH`. */
export function hashState(pairing: number, centres: number, depth: number): number {
  const centreTerm = depth <= WHOLE_STATE_DEPTH ? centres * CENTRE_MULTIPLIER : 0;
  return (pairing * PAIRING_MULTIPLIER + (getHashOffset(depth) + centreTerm)) >>> 0;
}

export function getSecondHash(hash: number): number {
  return (hash * SECOND_PROBE_MULTIPLIER) >>> 0;
}

export function setProbe(filter: Uint8Array, patterns: Uint8Array, hash: number): void {
  filter[(hash * INDEX_SCALE) | 0] |= patterns[hash & PATTERN_INDEX_MASK];
}

export function isProbeSet(filter: Uint8Array, patterns: Uint8Array, hash: number): boolean {
  const pattern = patterns[hash & PATTERN_INDEX_MASK];
  return (filter[(hash * INDEX_SCALE) | 0] & pattern) === pattern;
}
