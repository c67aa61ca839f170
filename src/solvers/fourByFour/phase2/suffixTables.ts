import { createRange } from '../../../cube/geometry';
import { encodeIntegers } from '../../shared/tableEncoding';
import type { Tables } from '../../types';
import type { ReductionModel } from '../model';
import { getLastMove, listMoveIndices, MOVE_COUNT } from '../moves';
import { EDGE_COUNT, WING_COUNT } from '../slots';
import type { CentreTables } from './centreTables';
import { SIDE_COUNT } from './coordinates';
import { SUFFIX_LENGTH, SUFFIXES_PER_BLOCK } from './suffixes';

/** The canonical sequences that extend `moves` to a suffix, given the coordinate after `moves`. */
function listSuffixes(
  model: ReductionModel,
  centreTables: CentreTables,
  coordinate: number,
  moves: readonly number[],
): (readonly number[])[] {
  const remaining = SUFFIX_LENGTH - moves.length;
  if (remaining === 0) return [moves];
  const moveMask =
    centreTables.getViableMoves(coordinate, remaining) &
    model.successorMasks[getLastMove(moves)] &
    (remaining === 1 ? ~model.phase3Mask : ~0);
  return listMoveIndices(moveMask).flatMap((move) => {
    const axisValue =
      centreTables.axisMoves[Math.floor(coordinate / SIDE_COUNT) * MOVE_COUNT + move];
    const sideValue = centreTables.sideMoves[(coordinate % SIDE_COUNT) * MOVE_COUNT + move];
    return listSuffixes(model, centreTables, axisValue * SIDE_COUNT + sideValue, [...moves, move]);
  });
}

/** Bit `slot` is set when `suffix` takes that slot's wing to another orbit than slot 0's wing. */
function computeOrbitMask({ wingDestinations }: ReductionModel, suffix: readonly number[]): number {
  const isLow = (slot: number) =>
    suffix.reduce((current, move) => wingDestinations[move][current], slot) >= EDGE_COUNT;
  return createRange(WING_COUNT).reduce(
    (mask, slot) => mask | (Number(isLow(slot) !== isLow(0)) << slot),
    0,
  );
}

/** Transposes `orbitMasks` into blocks of one word for each slot. */
function createBlocks(orbitMasks: readonly number[]): number[][] {
  return createRange(Math.ceil(orbitMasks.length / SUFFIXES_PER_BLOCK)).map((blockIndex) => {
    const start = blockIndex * SUFFIXES_PER_BLOCK;
    const masks = orbitMasks.slice(start, start + SUFFIXES_PER_BLOCK);
    return createRange(WING_COUNT).map((slot) =>
      masks.reduce((word, mask, bit) => word | (((mask >> slot) & 1) << bit), 0),
    );
  });
}

/** The tables that `loadSuffixTables` reads. Suffixes with equal orbit masks share one bit. */
export function generateSuffixTables(model: ReductionModel, centreTables: CentreTables): Tables {
  const { distances } = centreTables;
  const blocksByCoordinate = createRange(distances.length)
    .filter((coordinate) => distances[coordinate] - 1 <= SUFFIX_LENGTH)
    .map((coordinate) => {
      const suffixes = listSuffixes(model, centreTables, coordinate, []);
      return createBlocks([...new Set(suffixes.map((suffix) => computeOrbitMask(model, suffix)))]);
    });
  return {
    reductionSuffixBlockCounts: encodeIntegers(
      blocksByCoordinate.map(({ length }) => length),
      1,
    ),
    reductionSuffixWords: encodeIntegers(blocksByCoordinate.flat(2), 4),
  };
}
