import { createCubeSolver, UNATTENDED_HOST } from './cubeSolver';
import { applyMoves } from '../cube/moves';
import { parseMoves } from '../cube/notation';
import { createSolvedState } from '../cube/state';

jest.mock('./twoByTwo/solver', () => ({
  createTwoByTwoSearch: () => () => ({
    moves: require('../cube/notation').parseMoves(2, 'U'),
    stages: [],
  }),
}));

test('a wrong solution from a search is never returned', () => {
  const state = applyMoves(createSolvedState(2), parseMoves(2, 'R'));
  const solver = createCubeSolver(() => ({}));
  expect(() => solver.solve(state, 'fewestMoves', UNATTENDED_HOST)).toThrow(
    'Moves "U" do not solve state',
  );
});
