import { isPhaseTwoMove, listSolverMoves } from './coordinates';
import { buildCoordinateTables } from './coordinateTables';
import { getPosition, SOLVED_CUBIES } from './cubies';
import { buildDistanceFilters } from './filterTables';
import { DIGIT_COUNTS, getFilterName, loadSearchSpaces, SPACE_NAMES } from './tableLayout';
import type { IntegerTableName, SpaceName } from './tableLayout';
import { encodeIntegers } from '../shared/tableEncoding';
import type { Tables } from '../types';

/** The base-2 logarithm of the byte count of the filter for each distance, from 0. */
const FILTER_INDEX_BIT_COUNTS: Readonly<Record<SpaceName, readonly number[]>> = {
  shallow: [10, 10, 12, 13, 15, 16, 18],
  phaseOne: [10, 10, 12, 13, 15, 17, 19, 21, 23],
  phaseTwo: [10, 10, 12, 13, 14, 15, 16, 18, 19, 20, 21],
};

export function generateThreeByThreeTables(): Tables {
  const { values, twistStabilisers, cornerStabilisers } = buildCoordinateTables();
  const tables: Record<string, Uint8Array> = {};
  for (const name of Object.keys(values) as IntegerTableName[]) {
    tables[name] = encodeIntegers(values[name], DIGIT_COUNTS[name]);
  }

  const spaces = loadSearchSpaces(tables);
  const moves = listSolverMoves();
  for (const spaceName of SPACE_NAMES) {
    const filters = buildDistanceFilters({
      space: spaces[spaceName],
      goal: getPosition(tables, spaceName, SOLVED_CUBIES),
      moveIndices: [...moves.keys()].filter(
        (index) => spaceName !== 'phaseTwo' || isPhaseTwoMove(moves[index]),
      ),
      stabilisers: spaceName === 'phaseOne' ? twistStabilisers : cornerStabilisers,
      symmetryProducts: values.symmetryProducts,
      indexBitCounts: FILTER_INDEX_BIT_COUNTS[spaceName],
    });
    filters.forEach((filter, distance) => (tables[getFilterName(spaceName, distance)] = filter));
  }
  return tables;
}
