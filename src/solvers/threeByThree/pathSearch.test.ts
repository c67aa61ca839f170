import { ALL_MOVES_MASK, isPhaseTwoMove, listSolverMoves } from './coordinates';
import { getMoveCubies, getPosition, multiplyCubies, SOLVED_CUBIES } from './cubies';
import { applyPath, createPathSearch } from './pathSearch';
import { CLASS_MASK, loadSearchSpaces } from './tableLayout';
import { PHASE_ONE_RETURN_LENGTH } from './twoPhaseSearch';
import { createSeededRandom, pickInteger } from '../../../test/support/random';
import { readTables } from '../../../test/support/tables';
import { createRange } from '../../cube/geometry';
import { UNATTENDED_HOST } from '../cubeSolver';
import { createSearchBudget } from '../shared/searchBudget';

const tables = readTables(3);
const spaces = loadSearchSpaces(tables);
const moves = listSolverMoves();
const moveCubies = moves.map(getMoveCubies);

const createSearch = (spaceName) =>
  createPathSearch(tables, spaceName, spaces[spaceName], {
    moveMask: ALL_MOVES_MASK,
    minReturnLength: 0,
  });

describe.each([
  ['shallow', 6],
  ['phaseOne', 8],
  ['phaseTwo', 10],
])('the %s space', (spaceName, filterRadius) => {
  const random = createSeededRandom(1);
  const moveIndices = createRange(moves.length).filter(
    (index) => spaceName !== 'phaseTwo' || isPhaseTwoMove(moves[index]),
  );
  const walks = createRange(2000).map((index) => {
    const path = createRange(1 + (index % filterRadius)).map(
      () => moveIndices[pickInteger(moveIndices.length, random)],
    );
    const cubies = path.reduceRight(
      (product, move) => multiplyCubies(product, moveCubies[move]),
      SOLVED_CUBIES,
    );
    return { path, position: getPosition(tables, spaceName, cubies) };
  });

  test('has move tables that agree with the piece model', () => {
    const goal = getPosition(tables, spaceName, SOLVED_CUBIES);
    // A symmetric class has several valid symmetries, so only the class is compared.
    const dropSymmetry = ([classEntry, ...rows]) => [classEntry & CLASS_MASK, ...rows];
    expect(
      walks.map(({ path }) => dropSymmetry(applyPath(spaces[spaceName], goal, path, path.length))),
    ).toEqual(walks.map(({ position }) => dropSymmetry(position)));
  });

  test('has filters that never reject a position within their distance', () => {
    const search = createSearch(spaceName);
    expect(
      walks.filter(
        ({ path, position }) => search.findMinLength(position, filterRadius) > path.length,
      ),
    ).toEqual([]);
  });
});

test('PHASE_ONE_RETURN_LENGTH is the shortest path that leaves the phase 1 goal and returns', () => {
  const goal = getPosition(tables, 'phaseOne', SOLVED_CUBIES);
  const budget = createSearchBudget(UNATTENDED_HOST, { nodeLimit: Infinity, cutoffMs: Infinity });
  const leavesGoal = (path, length) =>
    path.slice(0, length).some((move) => !isPhaseTwoMove(moves[move]));
  const path = createSearch('phaseOne').findShortestPath(
    goal,
    1,
    6,
    ALL_MOVES_MASK,
    budget,
    leavesGoal,
  );
  expect(path).toHaveLength(PHASE_ONE_RETURN_LENGTH);
});
