import { listSolverMoves } from './coordinates';
import { createThreeByThreeSearch } from './solver';
import { STATE_CASES } from '../../../test/support/cases';
import { createDistanceOracle } from '../../../test/support/distance';
import { createRandomState, createSeededRandom } from '../../../test/support/random';
import { readTables } from '../../../test/support/tables';
import { createRange } from '../../cube/geometry';
import { applyMoves, applyPermutation } from '../../cube/moves';
import { formatMoves, parseMoves } from '../../cube/notation';
import { getOrientations } from '../../cube/orientations';
import { NON_STANDARD_SCHEMES } from '../../cube/scheme';
import { createRandomMoves } from '../../cube/scramble';
import { createSolvedState, isSolved, parseState } from '../../cube/state';
import { UNATTENDED_HOST } from '../cubeSolver';
import { mergeMoves } from '../shared/moveSequences';

const FIRST_SOLUTION = { targetMoveCount: 22 };
const STOPPED_CLOCK_HOST = { ...UNATTENDED_HOST, getTimeMs: () => 0 };

const search = createThreeByThreeSearch(readTables(3));
const solved = createSolvedState(3);
const randomState = createRandomState(3, createSeededRandom(1));

const createState = (notation) => applyMoves(solved, parseMoves(3, notation));

function solveAndReplay(state, options?, host = STOPPED_CLOCK_HOST) {
  const { moves } = search(state, host, options);
  expect(isSolved(applyMoves(state, moves))).toBe(true);
  return moves;
}

/** Solves `state` and returns the progress reports, of which there is one for each poll. */
function recordProgress(state) {
  const fractions = [];
  const reportProgress = (fraction) => fractions.push(fraction);
  solveAndReplay(state, undefined, { ...STOPPED_CLOCK_HOST, reportProgress });
  return fractions;
}

describe('solutions', () => {
  test.each(
    STATE_CASES.filter(
      ({ facelets, expected }) => facelets.length === 54 && 'maxMoveCount' in expected,
    ),
  )('solves case $id', ({ facelets, expected }) => {
    expect(solveAndReplay(parseState(facelets)).length).toBeLessThanOrEqual(expected.maxMoveCount);
  });

  test('the first solution of a random state has at most 22 outer turns, none redundant', () => {
    const random = createSeededRandom(2);
    for (let index = 0; index < 100; index++) {
      const moves = solveAndReplay(createRandomState(3, random), FIRST_SOLUTION);
      expect(formatMoves(moves)).toMatch(/^([URFDLB][2']? ?){1,22}$/);
      expect(mergeMoves(3, moves)).toEqual(moves);
    }
  });

  test('the default search averages at most 19.6 moves', () => {
    const random = createSeededRandom(3);
    const moves = createRange(10).flatMap(() => solveAndReplay(createRandomState(3, random)));
    expect(moves.length / 10).toBeLessThanOrEqual(19.6);
  });

  test('reaches a target of 20 moves', () => {
    const random = createSeededRandom(4);
    for (let index = 0; index < 30; index++) {
      const moves = solveAndReplay(createRandomState(3, random), { targetMoveCount: 20 });
      expect(moves.length).toBeLessThanOrEqual(20);
    }
  });

  test('solves all 24 orientations', () => {
    for (const { permutation } of getOrientations(3)) {
      const moves = solveAndReplay(applyPermutation(randomState, permutation), FIRST_SOLUTION);
      expect(moves.length).toBeLessThanOrEqual(22);
    }
  });

  test('gives the same solution under every colour scheme', () => {
    const scramble = createRandomMoves(3, 25, createSeededRandom(5));
    const expectedMoves = solveAndReplay(applyMoves(solved, scramble), FIRST_SOLUTION);
    for (const scheme of NON_STANDARD_SCHEMES) {
      const state = applyMoves(createSolvedState(3, scheme), scramble);
      expect(solveAndReplay(state, FIRST_SOLUTION)).toEqual(expectedMoves);
    }
  });

  test.each([
    ['the superflip', "U R2 F B R B2 R U2 L B2 R U' D' R2 F R' L B2 U2 F2", 22],
    ['a T permutation', "R U R' U' R' F R2 U' R' U' R U R' F'", 11],
    ['an H permutation', 'M2 U M2 U2 M2 U M2', 10],
    ['two flipped edges', "M' U M' U M' U2 M U M U M U2", 14],
    ['two twisted corners', "R' D R D' R' D R U R' D' R D R' D' R U'", 14],
  ])('solves %s', (_, scramble, maxMoveCount) => {
    expect(solveAndReplay(createState(scramble)).length).toBeLessThanOrEqual(maxMoveCount);
  });
});

describe('optimality', () => {
  test('matches a search of the facelet model up to 8 moves from solved', () => {
    const random = createSeededRandom(6);
    const findDistance = createDistanceOracle(solved, listSolverMoves(), 4, 3);
    const randomScrambles = createRange(16).map((index) =>
      formatMoves(createRandomMoves(3, 1 + (index % 8), random)),
    );
    const structuredScrambles = [
      'M2 E2 S2',
      "U D' R L' F B' U D'",
      'R2 U2 R2 U2 R2 U2 R2 U2',
      "R U R' U R U2 R'",
    ];
    for (const scramble of [...randomScrambles, ...structuredScrambles]) {
      const state = createState(scramble);
      // The oracle sees 7 moves, and no scramble has more than 8.
      expect(solveAndReplay(state, FIRST_SOLUTION).length).toBe(Math.min(findDistance(state), 8));
    }
  });

  test('never exceeds an 8-move scramble', () => {
    const random = createSeededRandom(7);
    for (let index = 0; index < 300; index++) {
      const state = applyMoves(solved, createRandomMoves(3, 8, random));
      expect(solveAndReplay(state, FIRST_SOLUTION).length).toBeLessThanOrEqual(8);
    }
  });

  test('stops well within the budget once a 10-move solution is proven optimal', () => {
    const state = applyMoves(solved, createRandomMoves(3, 10, createSeededRandom(8)));
    expect(recordProgress(state).at(-1)).toBeLessThan(0.5);
  });
});

describe('limits', () => {
  test('the result depends neither on earlier solves nor on a clock within the cutoff', () => {
    const expectedMoves = solveAndReplay(randomState);
    solveAndReplay(createRandomState(3, createSeededRandom(9)), FIRST_SOLUTION);
    let timeMs = 0;
    const host = { ...UNATTENDED_HOST, getTimeMs: () => (timeMs += 10) };
    expect(solveAndReplay(randomState, undefined, host)).toEqual(expectedMoves);
  });

  test('a target lifts the node limit, so that only the cutoff ends an unreachable one', () => {
    let timeMs = 0;
    const host = { ...UNATTENDED_HOST, getTimeMs: () => (timeMs += 20) };
    solveAndReplay(randomState, { targetMoveCount: 1 }, host);
    expect(timeMs).toBeGreaterThanOrEqual(3000);
  });

  test('progress ascends from 0 to 1', () => {
    const fractions = recordProgress(randomState);
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions[0]).toBeCloseTo(0, 1);
    expect(fractions.at(-1)).toBeCloseTo(1, 1);
  });

  test('returns the best solution so far at the 3 s cutoff', () => {
    let timeMs = 0;
    const host = { ...UNATTENDED_HOST, getTimeMs: () => (timeMs += 100) };
    solveAndReplay(randomState, undefined, host);
    const startMs = 100;
    expect(timeMs - startMs).toBe(3000);
  });

  test('returns the first solution when the cutoff passes before there is one', () => {
    let timeMs = 0;
    const host = { ...UNATTENDED_HOST, getTimeMs: () => (timeMs += 5000) };
    expect(solveAndReplay(randomState, undefined, host)).toEqual(
      solveAndReplay(randomState, FIRST_SOLUTION),
    );
  });

  test.each([1, 20])('returns null at once when poll %i finds it cancelled', (cancelledPoll) => {
    let pollCount = 0;
    const host = { ...STOPPED_CLOCK_HOST, isCancelled: () => ++pollCount >= cancelledPoll };
    expect(search(randomState, host)).toBeNull();
    expect(pollCount).toBe(cancelledPoll);
  });
});
