/** The table format that the generator writes and the search reads. See docs/solvers.md. */
import { MOVE_COUNT } from './coordinates';
import { decodeIntegers } from '../shared/tableEncoding';
import type { Tables } from '../types';

export const SYMMETRY_COUNT = 16;

/**
 * A class entry holds a symmetry coordinate in its low 16 bits (class in 4–15, symmetry in 0–3), a
 * hash of the class in bits 16–23, and the filter bit of the class in bits 24–29.
 */
export const SYMMETRY_MASK = 0xf;
export const CLASS_MASK = 0xfff0;
export const SYMMETRY_COORDINATE_MASK = 0xffff;
export const FILTER_BIT_SHIFT = 24;
const FILTER_BITS_PER_BYTE = 6;

/** A filter byte with no member. The seventh bit keeps it in 1..127. */
export const EMPTY_FILTER_BYTE = 1 << FILTER_BITS_PER_BYTE;

/** The base-127 digits per value of each table that is decoded on load. */
export const DIGIT_COUNTS = {
  symmetryProducts: 1,
  conjugateMoves: 1,
  twistClasses: 2,
  twistClassMoves: 2,
  cornerClasses: 3,
  cornerClassMoves: 3,
  flipMoves: 2,
  sliceMoves: 2,
  edgeGroupMoves: 2,
  flipKeys: 4,
  sliceKeys: 4,
  upEdgeKeys: 4,
  downEdgeKeys: 4,
} as const;

export type IntegerTableName = keyof typeof DIGIT_COUNTS;

export const SPACE_NAMES = ['shallow', 'phaseOne', 'phaseTwo'] as const;
export type SpaceName = (typeof SPACE_NAMES)[number];

export function getFilterName(spaceName: SpaceName, distance: number): string {
  return `${spaceName}Filter${distance}`;
}

/**
 * Three coordinates that are searched together. The first is held as a class entry. The others are
 * held as rows (value · `MOVE_COUNT`), so that `row + move` indexes a move table and
 * `row + symmetry` a key table.
 *
 * The key of a position is `classEntry ^ secondKeys[…] ^ thirdKeys[…]`, at the symmetry of the
 * class entry. Conjugate positions have the same keys, and within a class other positions do not.
 */
export interface SearchSpace {
  /** The class entry after a move, at `symmetryCoordinate * MOVE_COUNT + move`. */
  readonly classMoves: Int32Array;
  readonly secondMoves: Int32Array;
  readonly thirdMoves: Int32Array;
  readonly secondKeys: Int32Array;
  readonly thirdKeys: Int32Array;
}

export type SearchSpaces = Readonly<Record<SpaceName, SearchSpace>>;

export type Position = readonly [classEntry: number, secondRow: number, thirdRow: number];

export function createClassEntry(symmetryCoordinate: number): number {
  const classIndex = Math.floor(symmetryCoordinate / SYMMETRY_COUNT);
  const hash = Math.imul(classIndex, 0x9e3779b1) >>> 24;
  const filterBit = 1 << (classIndex % FILTER_BITS_PER_BYTE);
  return (filterBit << FILTER_BIT_SHIFT) | (hash << 16) | symmetryCoordinate;
}

export function computeKey(
  space: SearchSpace,
  [classEntry, secondRow, thirdRow]: Position,
): number {
  const symmetry = classEntry & SYMMETRY_MASK;
  return classEntry ^ space.secondKeys[secondRow + symmetry] ^ space.thirdKeys[thirdRow + symmetry];
}

function decodeTable(tables: Tables, name: IntegerTableName): Int32Array {
  return decodeIntegers(tables[name], DIGIT_COUNTS[name]);
}

/**
 * The generated table covers only the representative of each class. Any other member makes the
 * conjugate move on the representative, and then applies both symmetries.
 */
function expandClassMoves(tables: Tables, name: IntegerTableName): Int32Array {
  const products = decodeTable(tables, 'symmetryProducts');
  const conjugateMoves = decodeTable(tables, 'conjugateMoves');
  const entries = decodeTable(tables, name).map(createClassEntry);
  const entryCount = entries.length;
  const classMoves = new Int32Array(entryCount * SYMMETRY_COUNT);
  conjugateMoves.forEach((conjugateMove, firstIndex) => {
    const productRow = Math.floor(firstIndex / MOVE_COUNT) * SYMMETRY_COUNT;
    let index = firstIndex;
    for (let source = conjugateMove; source < entryCount; source += MOVE_COUNT) {
      const entry = entries[source];
      classMoves[index] = (entry & ~SYMMETRY_MASK) | products[productRow + (entry & SYMMETRY_MASK)];
      index += SYMMETRY_COUNT * MOVE_COUNT;
    }
  });
  return classMoves;
}

export function loadSearchSpaces(tables: Tables): SearchSpaces {
  const decodeRows = (name: IntegerTableName) =>
    decodeTable(tables, name).map((value) => value * MOVE_COUNT);
  const cornerMoves = expandClassMoves(tables, 'cornerClassMoves');
  const edgeGroupMoves = decodeRows('edgeGroupMoves');
  const phaseOne = {
    classMoves: expandClassMoves(tables, 'twistClassMoves'),
    secondMoves: decodeRows('flipMoves'),
    thirdMoves: decodeRows('sliceMoves'),
    secondKeys: decodeTable(tables, 'flipKeys'),
    thirdKeys: decodeTable(tables, 'sliceKeys'),
  };
  return {
    shallow: { ...phaseOne, classMoves: cornerMoves },
    phaseOne,
    phaseTwo: {
      classMoves: cornerMoves,
      secondMoves: edgeGroupMoves,
      thirdMoves: edgeGroupMoves,
      secondKeys: decodeTable(tables, 'upEdgeKeys'),
      thirdKeys: decodeTable(tables, 'downEdgeKeys'),
    },
  };
}
