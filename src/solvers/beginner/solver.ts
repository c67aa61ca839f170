import { readArrangement, writeArrangement } from '../../cube/arrangement';
import { findMaximum } from '../../cube/arrays';
import { createRange } from '../../cube/geometry';
import { applyMoves } from '../../cube/moves';
import { getPieceSlots } from '../../cube/pieces';
import { findScheme } from '../../cube/scheme';
import { createSolvedState } from '../../cube/state';
import type { Cube, CubeState, Move } from '../../cube/types';
import type { AlgorithmId, SearchResult, Stage, StepGroup } from '../types';
import { findPath, moveIndices } from './search';
import { getRotation, getStagePlans, SIDE_COUNT } from './stagePlan';
import type { GoalPiece, StageOperator, StagePlan } from './stagePlan';

/** No piece or last-layer stage of a valid cube needs more. */
const MAX_PATH_MOVE_COUNT = 24;

/** A solution under construction. */
interface Progress {
  readonly solved: CubeState;
  readonly moves: Move[];
  /** For each facelet of `solved`, its current index, ignoring the rotations in `moves`. */
  indices: readonly number[];
  /** The side that the rotations in `moves` have brought to the front. */
  side: number;
}

interface Path {
  readonly operators: readonly StageOperator[];
  /** Absent when the path solves all pieces of the stage together. */
  readonly target?: GoalPiece;
}

/**
 * The cube to aim for. A 2x2 has no centres, so any bottom corner can fix the colours: the one
 * that leaves most of the first layer solved is chosen.
 */
function chooseSolvedState(state: CubeState): CubeState {
  const { size, facelets } = state;
  const candidates = createRange(size === 2 ? SIDE_COUNT : 1).map((side) => {
    const scheme = findScheme(applyMoves(state, getRotation(size, 0, side)));
    if (scheme === null) throw new Error('Expected a valid state, but it has no colour scheme');
    return applyMoves(createSolvedState(size, scheme), getRotation(size, side, 0));
  });
  const { pieces } = getStagePlans(size)[0];
  return findMaximum(
    candidates,
    (solved) =>
      pieces.filter(({ slot }) => slot.every((index) => facelets[index] === solved.facelets[index]))
        .length,
  );
}

/** For each facelet of `solved`, its index in `state`. */
function locateFacelets(state: CubeState, solved: CubeState): number[] {
  const identity: Cube<number> = { size: state.size, facelets: createRange(state.facelets.length) };
  const { corners, edges } = getPieceSlots(state.size);
  const solvedIndices = [corners, edges].reduce(
    (cube, slots) => writeArrangement(cube, identity, slots, readArrangement(state, solved, slots)),
    identity,
  );
  return identity.facelets.map((index) => solvedIndices.facelets.indexOf(index));
}

/** The shortest path that solves one more piece, or in the top layer all, and keeps the rest. */
function findNextPath(plan: StagePlan, { indices, side }: Progress): Path | null {
  const isPieceSolved = ({ slot, distances }: GoalPiece) => distances[indices[slot[0]]] === 0;
  const solvedPieces = plan.pieces.filter(isPieceSolved);
  const unsolvedPieces = plan.pieces.filter((piece) => !isPieceSolved(piece));
  if (unsolvedPieces.length === 0) return null;

  const listOperators = (previous?: StageOperator) =>
    plan.operatorsBySide[previous?.algorithm?.side ?? side];
  const targets = plan.definition.goal.layer === 'top' ? [undefined] : unsolvedPieces;
  for (let maxMoveCount = 1; maxMoveCount <= MAX_PATH_MOVE_COUNT; maxMoveCount++) {
    for (const target of targets) {
      const pieces = target === undefined ? plan.pieces : [target, ...solvedPieces];
      const facelets = pieces.map(({ slot, distances }) => ({
        index: indices[slot[0]],
        distances,
      }));
      const operators = findPath(facelets, listOperators, maxMoveCount);
      if (operators !== null) return { operators, target };
    }
  }
  throw new Error(`Expected a valid state, but stage "${plan.definition.id}" has no solution`);
}

/** Appends the steps of `path` to `progress`, and returns their groups. */
function applyPath(progress: Progress, { operators, target }: Path): StepGroup[] {
  const { solved } = progress;
  const targetPiece = target?.slot.map((index) => solved.facelets[index]).join('');
  const groups: StepGroup[] = [];
  const appendGroup = (moves: readonly Move[], algorithmId?: AlgorithmId) => {
    if (moves.length === 0) return;
    progress.moves.push(...moves);
    groups.push({
      stepCount: moves.length,
      ...(algorithmId && { algorithmId }),
      ...(targetPiece && { targetPiece }),
    });
  };

  let setUpMoves: Move[] = [];
  for (const operator of operators) {
    progress.indices = moveIndices(progress.indices, operator);
    if (operator.algorithm === undefined) {
      setUpMoves.push(...operator.moves);
      continue;
    }
    // The set-up of an algorithm is a U move, which commutes with the rotation.
    const rotation = getRotation(solved.size, progress.side, operator.algorithm.side);
    appendGroup([...rotation, ...setUpMoves]);
    appendGroup(operator.moves, operator.algorithm.id);
    progress.side = operator.algorithm.side;
    setUpMoves = [];
  }
  appendGroup(setUpMoves);
  return groups;
}

function solveStage(plan: StagePlan, progress: Progress): Stage {
  const groups: StepGroup[] = [];
  let path = findNextPath(plan, progress);
  while (path !== null) {
    groups.push(...applyPath(progress, path));
    path = findNextPath(plan, progress);
  }
  return { id: plan.definition.id, groups };
}

/**
 * Solves a valid 2x2 or 3x3 layer by layer from the bottom, in any orientation and any colour
 * scheme. Throws for a 4x4.
 */
export function solveWithBeginnerMethod(state: CubeState): SearchResult {
  const plans = getStagePlans(state.size);
  const solved = chooseSolvedState(state);
  const progress: Progress = { solved, moves: [], indices: locateFacelets(state, solved), side: 0 };
  const stages = plans.map((plan) => solveStage(plan, progress));
  return { moves: progress.moves, stages };
}
