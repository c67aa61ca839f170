import { createSessionRecord, createSolveRecord, decodeReplay } from './records';
import { createSession, createSolution } from '../../../test/support/history';
import { applyMoves } from '../../cube/moves';
import { isSolved } from '../../cube/state';
import { CUBE_SIZES } from '../../cube/types';

test.each(CUBE_SIZES)('the replay of a size %i session leads from scrambled to solved', (size) => {
  const { start, moves } = decodeReplay(createSessionRecord(createSession(1, { size })))!;
  expect([isSolved(start), isSolved(applyMoves(start, moves))]).toEqual([false, true]);
});

test('a session with an unknown move has no replay', () => {
  expect(decodeReplay({ ...createSessionRecord(createSession(1)), turns: 'R Q' })).toBeNull();
});

test('a solve whose stages do not cover its moves has no replay', () => {
  const stages = [{ id: 'cross', groups: [{ stepCount: 1 }] }] as const;
  expect(decodeReplay(createSolveRecord({ ...createSolution(1), stages }, '', 0))).toBeNull();
});

test('a title is cut to 40 characters without splitting a surrogate pair', () => {
  const { title } = createSolveRecord(createSolution(1), `a${'🧩'.repeat(50)}`, 0);
  expect(title).toBe(`a${'🧩'.repeat(39)}`);
});
