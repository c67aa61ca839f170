import { createCubeSolver, UNATTENDED_HOST } from './cubeSolver';
import { createRandomState, createSeededRandom } from '../../test/support/random';
import { readTables } from '../../test/support/tables';
import { applyMoves } from '../cube/moves';
import { formatMoves, parseMoves } from '../cube/notation';
import { createSolvedState } from '../cube/state';
import { CUBE_SIZES } from '../cube/types';

const createState = (size, notation) =>
  applyMoves(createSolvedState(size), parseMoves(size, notation));

test.each(CUBE_SIZES)('undoes a single turn on size %i', (size) => {
  const result = createCubeSolver(readTables).solve(
    createState(size, 'R'),
    'fewestMoves',
    UNATTENDED_HOST,
  );
  expect(formatMoves(result.moves)).toBe("R'");
});

test.each(CUBE_SIZES)('needs no tables for a solved cube of size %i in any orientation', (size) => {
  const getTables = jest.fn();
  const state = createState(size, "x y'");
  const result = createCubeSolver(getTables).solve(state, 'fewestMoves', UNATTENDED_HOST);
  expect(result).toEqual({ moves: [], stages: [] });
  expect(getTables).not.toHaveBeenCalled();
});

test('reads the tables of a size once', () => {
  const getTables = jest.fn(readTables);
  const solver = createCubeSolver(getTables);
  solver.prepareSearch(2);
  solver.solve(createState(2, 'R U'), 'fewestMoves', UNATTENDED_HOST);
  expect(getTables.mock.calls).toEqual([[2]]);
});

test('solves by the beginner method in stages, without tables', () => {
  const state = createRandomState(3, createSeededRandom(1));
  const { stages } = createCubeSolver(jest.fn()).solve(state, 'beginner', UNATTENDED_HOST);
  expect(stages[0].id).toBe('cross');
});

test.each(CUBE_SIZES)('returns null for a cancelled search of size %i', (size) => {
  const state = createRandomState(size, createSeededRandom(1));
  const host = { ...UNATTENDED_HOST, isCancelled: () => true };
  expect(createCubeSolver(readTables).solve(state, 'fewestMoves', host)).toBeNull();
});
