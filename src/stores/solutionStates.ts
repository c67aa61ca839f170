import type { ActiveSolve, Solution } from './types';
import { applyMove, applyMoves } from '../cube/moves';
import type { CubeState } from '../cube/types';

/** The state before each step, followed by the final state. */
export function listStates({ start, moves }: Solution): CubeState[] {
  const states = [start];
  moves.forEach((move, index) => states.push(applyMove(states[index], move)));
  return states;
}

/** The state after the first `stepIndex` steps. */
export function getStepState({ solution, stepIndex }: ActiveSolve): CubeState {
  return applyMoves(solution.start, solution.moves.slice(0, stepIndex));
}
