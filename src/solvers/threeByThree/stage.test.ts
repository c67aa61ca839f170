import { createThreeByThreeStage } from './solver';
import { createRandomState, createSeededRandom } from '../../../test/support/random';
import { readTables } from '../../../test/support/tables';
import { applyMoves } from '../../cube/moves';
import { parseMoves } from '../../cube/notation';
import { createSolvedState, isSolved } from '../../cube/state';
import { UNATTENDED_HOST } from '../cubeSolver';
import { createSearchBudget } from '../shared/searchBudget';

const solveStage = createThreeByThreeStage(readTables(3));
const state = createRandomState(3, createSeededRandom(1));

const createBudget = (nodeLimit) =>
  createSearchBudget(UNATTENDED_HOST, { nodeLimit, cutoffMs: Infinity });

test('overruns its budget until the search has a solution', () => {
  expect(isSolved(applyMoves(state, solveStage(state, createBudget(1))))).toBe(true);
});

test('gives up at its budget when the search already has a solution', () => {
  const budget = createBudget(1000);
  budget.markSolutionFound();
  expect(solveStage(state, budget, { maxMoveCount: 16 })).toBeNull();
});

test('returns null when no solution is within maxMoveCount', () => {
  const threeMoveState = applyMoves(createSolvedState(3), parseMoves(3, 'R U F'));
  expect(solveStage(threeMoveState, createBudget(Infinity), { maxMoveCount: 2 })).toBeNull();
});
