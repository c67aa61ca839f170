import { RIGHT_LEFT_SLOTS } from './centreMasks';
import { createFrameReader } from './frames';
import { createReductionModel } from './model';
import { listMoveIndices, MOVE_COUNT, PHASE_3_MOVE_COUNT } from './moves';
import { createPhase1Search } from './phase1/search';
import { getAxisValue, getSideValue, SIDE_COUNT } from './phase2/coordinates';
import { createPhase2Search } from './phase2/search';
import { createPhase3Search } from './phase3/search';
import { movePieces, readPieceState } from './pieceState';
import { isReduced } from './reducedState';
import { createRandomState, createSeededRandom, pickInteger } from '../../../test/support/random';
import { readTables } from '../../../test/support/tables';
import { createRange } from '../../cube/geometry';
import { applyMoves, invertMoves } from '../../cube/moves';
import { parseMoves } from '../../cube/notation';
import { createSolvedState } from '../../cube/state';
import { UNATTENDED_HOST } from '../cubeSolver';
import { createSearchBudget } from '../shared/searchBudget';
import { decodeIntegers } from '../shared/tableEncoding';

const tables = readTables(4);
const model = createReductionModel();
const solved = createSolvedState(4);
const budget = createSearchBudget(UNATTENDED_HOST, { nodeLimit: Infinity, cutoffMs: Infinity });

const toMoves = (moveIndices) => moveIndices.map((index) => model.moves[index]);

/** A canonical sequence of moves from `moveMask`, with its last move from `lastMoveMask`. */
function createSolution(length, moveMask, lastMoveMask, random) {
  const pickMove = (mask) => {
    const moves = listMoveIndices(mask);
    return moves[pickInteger(moves.length, random)];
  };
  for (;;) {
    const moves = createRange(length).map((index) =>
      pickMove(index === length - 1 ? lastMoveMask : moveMask),
    );
    const isCanonical = moves
      .slice(1)
      .every((move, index) => (model.successorMasks[moves[index]] >> move) & 1);
    if (isCanonical) return moves;
  }
}

const createStateSolvedBy = (moves, goal = solved) =>
  applyMoves(goal, invertMoves(4, toMoves(moves)));
const readPieces = (state) => readPieceState(model, state, solved);

test('the move count constants match the move sets', () => {
  expect(model.moves).toHaveLength(MOVE_COUNT);
  expect(model.phase3Moves).toHaveLength(PHASE_3_MOVE_COUNT);
});

test('moving the pieces agrees with the cube model', () => {
  const random = createSeededRandom(1);
  const state = createRandomState(4, random);
  const moves = createRange(200).map(() => pickInteger(MOVE_COUNT, random));
  expect(movePieces(model, readPieces(state), moves)).toEqual(
    readPieces(applyMoves(state, toMoves(moves))),
  );
});

test('the moves of each frame act on the cube as entered as they do on its pieces', () => {
  const readFrames = createFrameReader(model);
  const state = createRandomState(4, createSeededRandom(1));
  // These moves keep the DBL corner, from which the frames read the colour scheme.
  const moves = parseMoves(4, "Uw R' Fw2 U2 Rw' F").map((move) => model.moves.indexOf(move));
  readFrames(state).forEach((frame, frameIndex) => {
    const movedState = applyMoves(
      state,
      moves.map((move) => frame.moves[move]),
    );
    expect(movePieces(model, frame.pieces, moves)).toEqual(
      readFrames(movedState)[frameIndex].pieces,
    );
  });
});

test('every phase 1 solution puts the R and L colours on the R and L faces', () => {
  const pieces = readPieces(createRandomState(4, createSeededRandom(2)));
  const solutions = createPhase1Search(tables, model)(pieces.rightLeftMask, 8, 200, budget);
  expect(solutions.map((moves) => movePieces(model, pieces, moves).rightLeftMask)).toEqual(
    new Array(200).fill(RIGHT_LEFT_SLOTS),
  );
});

test.each([1, 2, 3, 4, 5, 6])('phase 2 prunes no solution of %i moves', (length) => {
  const random = createSeededRandom(3);
  const searchPhase2 = createPhase2Search(tables, model);
  const { centreMasks, phase2Mask, phase3Mask } = model;
  const distances = decodeIntegers(tables.reductionPhase2Distances, 1);
  const getDistance = ({ upDownMask, upFrontRightMask, wingParity }) =>
    distances[
      getAxisValue(centreMasks, upDownMask) * SIDE_COUNT +
        getSideValue(centreMasks, upFrontRightMask, wingParity)
    ];
  // A start much nearer the goal than `length` has more solutions than the node limit allows.
  const starts = createRange(40)
    .map(() => createSolution(length, phase2Mask, phase2Mask & ~phase3Mask, random))
    .map((solution) => ({ solution, pieces: readPieces(createStateSolvedBy(solution)) }))
    .filter(({ pieces }) => getDistance(pieces) >= length - 2);

  expect(starts.length).toBeGreaterThan(5);
  for (const { solution, pieces } of starts) {
    const isSolution = (moves) => moves.join() === solution.join();
    expect(searchPhase2(pieces, [], length, budget, isSolution)).toBe(true);
  }
});

test.each(['', 'y2', 'x', "x' z2"])(
  'phase 3 reduces a cube 7 moves from the goal in orientation "%s"',
  (rotation) => {
    const random = createSeededRandom(4);
    const searchPhase3 = createPhase3Search(tables, model);
    const goal = applyMoves(solved, parseMoves(4, `${rotation} U F' D`));
    for (let index = 0; index < 50; index++) {
      const solution = createSolution(7, model.phase3Mask, model.phase3Mask, random);
      const state = createStateSolvedBy(solution, goal);
      const moves = searchPhase3(readPieces(state), [], 7, budget);
      expect(isReduced(applyMoves(state, toMoves(moves)))).toBe(true);
    }
  },
);
