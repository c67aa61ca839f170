/**
 * A centre mask is a set of centre slots, one bit for each slot. Centres of one colour
 * are interchangeable, so every centre coordinate is a function of such masks.
 */
import { createRange } from '../../cube/geometry';
import { computeBinomial, rankCombination } from '../shared/ranking';
import { MOVE_COUNT } from './moves';

export const UP_DOWN_SLOTS = 0x0000ff;
export const FRONT_BACK_SLOTS = 0x00ff00;
export const RIGHT_LEFT_SLOTS = 0xff0000;
export const UP_FRONT_RIGHT_SLOTS = 0x0f0f0f;

/** The tables are indexed by the low or the high half of a mask. */
export const HALF_BIT_COUNT = 12;
export const LOW_HALF = 0xfff;

const CENTRES_PER_AXIS = 8;

/** C(8, 4) / 2: the arrangements of two colours on one axis, up to exchanging the colours. */
export const AXIS_PATTERN_COUNT = 35;

export interface CentreMaskTables {
  /** At `half * MOVE_COUNT + move`: the slots to which the move takes that half of a mask. */
  readonly lowMoves: Int32Array;
  readonly highMoves: Int32Array;
  /** By half: its term in the colexicographic rank of a mask of 8 slots. */
  readonly lowRanks: Int32Array;
  readonly highRanks: Int32Array;
  /** By one byte of a mask, with four slots set: a rank that the byte shares with its complement. */
  readonly axisPatternRanks: readonly number[];
}

function buildHalfMoveTable(moveDestinations: readonly number[][], firstSlot: number): Int32Array {
  const table = new Int32Array((LOW_HALF + 1) * MOVE_COUNT);
  // The rows whose highest bit is `bit` are the rows before them plus one slot.
  for (let bit = 0; bit < HALF_BIT_COUNT; bit++) {
    const offset = (1 << bit) * MOVE_COUNT;
    for (let move = 0; move < MOVE_COUNT; move++) {
      const destination = 1 << moveDestinations[move][firstSlot + bit];
      for (let index = move; index < offset; index += MOVE_COUNT) {
        table[offset + index] = table[index] | destination;
      }
    }
  }
  return table;
}

function buildRankTables(): Pick<CentreMaskTables, 'lowRanks' | 'highRanks'> {
  const lowRanks = new Int32Array(LOW_HALF + 1);
  const highRanks = new Int32Array(LOW_HALF + 1);
  const bitCounts = new Uint8Array(LOW_HALF + 1);
  for (let half = 1; half <= LOW_HALF; half++) {
    const highestBit = 31 - Math.clz32(half);
    const lowestBit = 31 - Math.clz32(half & -half);
    const bitCount = bitCounts[half & (half - 1)] + 1;
    bitCounts[half] = bitCount;
    lowRanks[half] = lowRanks[half ^ (1 << highestBit)] + computeBinomial(highestBit, bitCount);
    highRanks[half] =
      highRanks[half ^ (1 << lowestBit)] +
      computeBinomial(HALF_BIT_COUNT + lowestBit, CENTRES_PER_AXIS + 1 - bitCount);
  }
  return { lowRanks, highRanks };
}

/** `moveDestinations` is indexed by move, then by centre slot. */
export function buildCentreMaskTables(moveDestinations: readonly number[][]): CentreMaskTables {
  return {
    lowMoves: buildHalfMoveTable(moveDestinations, 0),
    highMoves: buildHalfMoveTable(moveDestinations, HALF_BIT_COUNT),
    ...buildRankTables(),
    axisPatternRanks: createRange(256).map((byte) =>
      rankCombination(createRange(7).filter((bit) => ((byte >> bit) & 1) !== byte >> 7)),
    ),
  };
}

export function moveCentreMask(tables: CentreMaskTables, mask: number, move: number): number {
  return (
    tables.lowMoves[(mask & LOW_HALF) * MOVE_COUNT + move] |
    tables.highMoves[(mask >> HALF_BIT_COUNT) * MOVE_COUNT + move]
  );
}

/** The colexicographic rank of `mask`, which must have exactly 8 slots. */
export function rankCentreMask(tables: CentreMaskTables, mask: number): number {
  return tables.lowRanks[mask & LOW_HALF] + tables.highRanks[mask >> HALF_BIT_COUNT];
}
