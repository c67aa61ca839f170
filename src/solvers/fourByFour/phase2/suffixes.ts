/**
 * The wings have too many states for a distance table, and about 1 in 1,320 centre solutions suits
 * them. So the search tests all the suffixes that can follow a node at once, one for each bit.
 *
 * A suffix is a sequence of `SUFFIX_LENGTH` moves that solves a centre coordinate. A block holds
 * one word for each wing slot, and bit `i` of that word is the orbit in which suffix `i` leaves the
 * slot's wing. The XOR of two words is then the set of suffixes that split that pair of slots.
 */
import { decodeIntegers } from '../../shared/tableEncoding';
import type { Tables } from '../../types';
import { WING_COUNT } from '../slots';

export const SUFFIX_LENGTH = 4;

/** The bits that fit into the four digits of a word. */
export const SUFFIXES_PER_BLOCK = 27;

export interface SuffixTables {
  readonly words: Int32Array;
  /** The blocks of a coordinate are the words from its offset up to the next coordinate's. */
  readonly offsets: Int32Array;
}

/** The stored block counts cover only the coordinates within `SUFFIX_LENGTH` moves of the goal. */
export function loadSuffixTables(tables: Tables): SuffixTables {
  const distances = tables.reductionPhase2Distances;
  const blockCounts = decodeIntegers(tables.reductionSuffixBlockCounts, 1);
  const coordinateCount = distances.length;
  const offsets = new Int32Array(coordinateCount + 1);
  let offset = 0;
  let countIndex = 0;
  for (let coordinate = 0; coordinate < coordinateCount; coordinate++) {
    if (distances[coordinate] - 1 <= SUFFIX_LENGTH)
      offset += blockCounts[countIndex++] * WING_COUNT;
    offsets[coordinate + 1] = offset;
  }
  return { words: decodeIntegers(tables.reductionSuffixWords, 4), offsets };
}
