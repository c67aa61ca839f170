import { isReduced } from './reducedState';
import { createFourByFourSearch } from './solver';
import { STATE_CASES } from '../../../test/support/cases';
import { createDistanceOracle } from '../../../test/support/distance';
import { createRandomState, createSeededRandom } from '../../../test/support/random';
import { readTables } from '../../../test/support/tables';
import { createRange, getFaceletLocations, getOppositeFace } from '../../cube/geometry';
import { applyMoves, applyPermutation } from '../../cube/moves';
import { formatMoves, listMoves, parseMoves } from '../../cube/notation';
import { getOrientations } from '../../cube/orientations';
import { getPieceSlots } from '../../cube/pieces';
import { NON_STANDARD_SCHEMES } from '../../cube/scheme';
import { createRandomMoves } from '../../cube/scramble';
import { createSolvedState, getFaceValues, isSolved, parseState } from '../../cube/state';
import { UNATTENDED_HOST } from '../cubeSolver';
import { mergeMoves } from '../shared/moveSequences';

const MAX_MOVE_COUNT = 59;
const FIRST_SOLUTION = { targetMoveCount: MAX_MOVE_COUNT };
const STOPPED_CLOCK_HOST = { ...UNATTENDED_HOST, getTimeMs: () => 0 };

const FLIPPED_EDGE_PARITY = "2R2 B2 U2 2L U2 2R' U2 2R U2 F2 2R F2 2L' B2 2R2";
const SWAPPED_EDGES_PARITY = '2R2 U2 2R2 Uw2 2R2 Uw2 U2';
const OUTER_SCRAMBLE = "F R2 D' L B2 U F' R D2 B L' U2 R F2 D B' L2 U' R' F";

const search = createFourByFourSearch(readTables(4));
const solved = createSolvedState(4);
const randomState = createRandomState(4, createSeededRandom(1));

const createState = (notation) => applyMoves(solved, parseMoves(4, notation));
const listStageLengths = (stages) => stages.map(({ groups }) => groups[0]?.stepCount ?? 0);

function solveAndReplay(state, options?, host = STOPPED_CLOCK_HOST) {
  const result = search(state, host, options);
  expect(isSolved(applyMoves(state, result.moves))).toBe(true);
  expect(result.moves.length).toBeLessThanOrEqual(MAX_MOVE_COUNT);
  return result;
}

describe('solutions', () => {
  test.each(
    STATE_CASES.filter(
      ({ facelets, expected }) => facelets.length === 96 && 'maxMoveCount' in expected,
    ),
  )('solves case $id', ({ facelets, expected }) => {
    const { moves } = solveAndReplay(parseState(facelets), FIRST_SOLUTION);
    expect(moves.length).toBeLessThanOrEqual(expected.maxMoveCount);
  });

  test('a random state gets only outer and wide turns, none redundant', () => {
    const random = createSeededRandom(2);
    for (let index = 0; index < 20; index++) {
      const { moves } = solveAndReplay(createRandomState(4, random), FIRST_SOLUTION);
      expect(formatMoves(moves)).toMatch(/^([URFDLB]w?[2']? ?)+$/);
      expect(mergeMoves(4, moves)).toEqual(moves);
    }
  });

  test('the default search averages at most 44.7 moves', () => {
    const random = createSeededRandom(3);
    const moves = createRange(10).flatMap(() => solveAndReplay(createRandomState(4, random)).moves);
    expect(moves.length / 10).toBeLessThanOrEqual(44.7);
  });

  test.each(createRange(24))('solves orientation %i', (index) => {
    solveAndReplay(
      applyPermutation(randomState, getOrientations(4)[index].permutation),
      FIRST_SOLUTION,
    );
  });

  test('gives the same solution under other colour schemes', () => {
    const scramble = createRandomMoves(4, 40, createSeededRandom(4));
    const expected = solveAndReplay(applyMoves(solved, scramble), FIRST_SOLUTION);
    for (const scheme of NON_STANDARD_SCHEMES.filter((_, index) => index % 7 === 0)) {
      const state = applyMoves(createSolvedState(4, scheme), scramble);
      expect(solveAndReplay(state, FIRST_SOLUTION)).toEqual(expected);
    }
  });

  test.each([
    ['a flipped edge', FLIPPED_EDGE_PARITY],
    ['two swapped edges', SWAPPED_EDGES_PARITY],
    ['both parities', `${FLIPPED_EDGE_PARITY} ${SWAPPED_EDGES_PARITY}`],
  ])('solves a cube with solved centres, paired edges and %s', (_, parity) => {
    const state = createState(`${parity} ${OUTER_SCRAMBLE}`);
    expect(isReduced(state)).toBe(false);
    solveAndReplay(state, FIRST_SOLUTION);
  });
});

describe('nearly solved cubes', () => {
  test('matches a search of the facelet model up to 4 moves from solved', () => {
    const random = createSeededRandom(5);
    const allMoves = listMoves(4, ['outer', 'wide']);
    const findDistance = createDistanceOracle(solved, allMoves, 2, 1);
    const scrambles = [
      ...createRange(24).map((index) => formatMoves(createRandomMoves(4, 1 + (index % 4), random))),
      "Rw Lw' U",
      "R L Rw Lw'",
      'Uw2 Rw2 Uw2 Rw2',
      "Dw Uw R Rw'",
    ];
    for (const scramble of scrambles) {
      const state = createState(scramble);
      const distances = getOrientations(4).map(({ permutation }) =>
        findDistance(applyPermutation(state, permutation)),
      );
      // The oracle sees 3 moves, and no scramble has more than 4.
      expect(solveAndReplay(state).moves).toHaveLength(Math.min(...distances, 4));
    }
  });

  test.each([5, 6, 7, 8, 9, 10])('a %i-move scramble gets a short answer', (moveCount) => {
    const random = createSeededRandom(6);
    for (let index = 0; index < 5; index++) {
      const state = applyMoves(solved, createRandomMoves(4, moveCount, random));
      expect(solveAndReplay(state).moves.length).toBeLessThanOrEqual(moveCount + 2);
    }
  });
});

describe('stages', () => {
  const { moves, stages } = search(randomState, STOPPED_CLOCK_HOST, FIRST_SOLUTION);
  const [centresLength, pairingLength, threeByThreeLength] = listStageLengths(stages);

  test('partition the moves', () => {
    expect(stages.map(({ id }) => id)).toEqual(['centres', 'edgePairing', 'threeByThree']);
    expect(centresLength + pairingLength + threeByThreeLength).toBe(moves.length);
  });

  test('the centres stage puts every centre on its own face or the opposite one', () => {
    const { facelets } = applyMoves(randomState, moves.slice(0, centresLength));
    const finalState = applyMoves(randomState, moves);
    for (const index of getPieceSlots(4).centres) {
      const { face } = getFaceletLocations(4)[index];
      const axisColours = [face, getOppositeFace(face)].map(
        (axisFace) => getFaceValues(finalState, axisFace)[0],
      );
      expect(axisColours).toContain(facelets[index]);
    }
  });

  test('the edge pairing stage leaves a reduced cube', () => {
    const reduction = moves.slice(0, centresLength + pairingLength);
    expect(isReduced(applyMoves(randomState, reduction))).toBe(true);
  });

  test('a reduced cube goes straight to the 3x3 stage', () => {
    const result = solveAndReplay(createState(`x ${OUTER_SCRAMBLE}`));
    expect(listStageLengths(result.stages)).toEqual([0, 0, result.moves.length]);
  });
});

describe('limits', () => {
  test('the result depends neither on earlier solves nor on a clock within the cutoff', () => {
    const expected = solveAndReplay(randomState);
    solveAndReplay(createRandomState(4, createSeededRandom(7)), FIRST_SOLUTION);
    let timeMs = 0;
    const host = { ...UNATTENDED_HOST, getTimeMs: () => (timeMs += 10) };
    expect(solveAndReplay(randomState, undefined, host)).toEqual(expected);
  });

  test('a flipped edge on solved centres gets a first solution early in the budget', () => {
    let pollCount = 0;
    const host = { ...STOPPED_CLOCK_HOST, reportProgress: () => pollCount++ };
    solveAndReplay(createState(`${FLIPPED_EDGE_PARITY} ${OUTER_SCRAMBLE}`), FIRST_SOLUTION, host);
    // The budget polls every 1,000 nodes.
    expect(pollCount).toBeLessThan(100);
  });

  test('progress ascends within 0 to 1', () => {
    const fractions = [];
    const reportProgress = (fraction) => fractions.push(fraction);
    solveAndReplay(randomState, undefined, { ...STOPPED_CLOCK_HOST, reportProgress });
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions[0]).toBeCloseTo(0, 1);
    expect(fractions.at(-1)).toBeGreaterThan(0.5);
    expect(fractions.at(-1)).toBeLessThanOrEqual(1);
  });

  test('returns the best solution so far at the 6 s cutoff', () => {
    const startMs = 40;
    let timeMs = 0;
    const host = { ...UNATTENDED_HOST, getTimeMs: () => (timeMs += startMs) };
    solveAndReplay(randomState, undefined, host);
    expect(timeMs - startMs).toBe(6000);
  });

  test('returns the first solution when the cutoff passes before there is one', () => {
    let timeMs = 0;
    const host = { ...UNATTENDED_HOST, getTimeMs: () => (timeMs += 10_000) };
    expect(solveAndReplay(randomState, undefined, host)).toEqual(
      solveAndReplay(randomState, FIRST_SOLUTION),
    );
  });

  test.each([1, 10, 60, 140])('returns null at once when poll %i finds it cancelled', (poll) => {
    let pollCount = 0;
    const host = { ...STOPPED_CLOCK_HOST, isCancelled: () => ++pollCount >= poll };
    expect(search(randomState, host)).toBeNull();
    expect(pollCount).toBe(poll);
  });

  test('returns null when cancelled during the search of a nearly solved cube', () => {
    const state = applyMoves(solved, createRandomMoves(4, 8, createSeededRandom(8)));
    expect(search(state, { ...STOPPED_CLOCK_HOST, isCancelled: () => true })).toBeNull();
  });
});
