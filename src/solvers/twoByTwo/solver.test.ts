import { DISTANCE_MODULUS, DISTANCES_PER_BYTE, listSolverMoves } from './coordinates';
import { createTwoByTwoSearch } from './solver';
import { STATE_CASES } from '../../../test/support/cases';
import { createDistanceOracle } from '../../../test/support/distance';
import { createRandomState, createSeededRandom, pickInteger } from '../../../test/support/random';
import { readTables } from '../../../test/support/tables';
import { createRange } from '../../cube/geometry';
import { applyMoves, applyPermutation } from '../../cube/moves';
import { formatMoves, parseMoves } from '../../cube/notation';
import { getOrientations } from '../../cube/orientations';
import { NON_STANDARD_SCHEMES } from '../../cube/scheme';
import { createRandomMoves } from '../../cube/scramble';
import { createSolvedState, isSolved, parseState } from '../../cube/state';
import { UNATTENDED_HOST } from '../cubeSolver';

/** The published number of 2x2 states at each distance in the half-turn metric. */
const STATE_COUNTS_BY_DISTANCE = [
  1, 9, 54, 321, 1847, 9992, 50136, 227536, 870072, 1887748, 623800, 2644,
];

const tables = readTables(2);
const search = createTwoByTwoSearch(tables);
const solved = createSolvedState(2);

function solveAndReplay(state) {
  const { moves } = search(state, UNATTENDED_HOST);
  expect(isSolved(applyMoves(state, moves))).toBe(true);
  return moves;
}

test.each(
  STATE_CASES.filter(
    ({ facelets, expected }) => facelets.length === 24 && 'maxMoveCount' in expected,
  ),
)('solves case $id', ({ facelets, expected }) => {
  expect(solveAndReplay(parseState(facelets)).length).toBeLessThanOrEqual(expected.maxMoveCount);
});

test('solves random states in at most 11 turns of R, U and F', () => {
  const random = createSeededRandom(1);
  for (let index = 0; index < 500; index++) {
    const moves = solveAndReplay(createRandomState(2, random));
    expect(formatMoves(moves)).toMatch(/^([RUF][2']? ?){1,11}$/);
  }
});

test('finds the distance that a search of the facelet model finds', () => {
  const random = createSeededRandom(2);
  const moves = listSolverMoves();
  const findDistance = createDistanceOracle(solved, moves, 6, 5);
  for (let index = 0; index < 10; index++) {
    const scramble = createRange(40).map(() => moves[pickInteger(moves.length, random)]);
    const state = applyMoves(solved, scramble);
    expect(solveAndReplay(state)).toHaveLength(findDistance(state));
  }
});

test('the distance table agrees with the published state counts', () => {
  const expectedCounts = [0, 0, 0];
  STATE_COUNTS_BY_DISTANCE.forEach(
    (count, distance) => (expectedCounts[distance % DISTANCE_MODULUS] += count),
  );
  const counts = [0, 0, 0];
  for (const byte of tables.twoByTwoDistances) {
    for (let digit = 0; digit < DISTANCES_PER_BYTE; digit++) {
      counts[Math.floor((byte - 1) / DISTANCE_MODULUS ** digit) % DISTANCE_MODULUS]++;
    }
  }
  expect(counts).toEqual(expectedCounts);
});

test('undoes a turn of L with one turn of R', () => {
  expect(formatMoves(solveAndReplay(applyMoves(solved, parseMoves(2, 'L'))))).toBe("R'");
});

test('needs the same number of moves in all 24 orientations', () => {
  const state = createRandomState(2, createSeededRandom(3));
  const moveCounts = getOrientations(2).map(
    ({ permutation }) => solveAndReplay(applyPermutation(state, permutation)).length,
  );
  expect(moveCounts).toEqual(createRange(24).map(() => moveCounts[0]));
});

test('gives the same solution under every colour scheme', () => {
  const scramble = createRandomMoves(2, 20, createSeededRandom(4));
  const expectedMoves = solveAndReplay(applyMoves(solved, scramble));
  for (const scheme of NON_STANDARD_SCHEMES) {
    expect(solveAndReplay(applyMoves(createSolvedState(2, scheme), scramble))).toEqual(
      expectedMoves,
    );
  }
});
