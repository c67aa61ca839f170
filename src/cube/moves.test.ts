import * as fc from 'fast-check';

import {
  applyMove,
  applyMoves,
  countMoves,
  getMovePermutation,
  invertMove,
  invertMoves,
} from './moves';
import { listMoves, parseMoves } from './notation';
import { getOrientations } from './orientations';
import { getPieceSlots } from './pieces';
import { createSolvedState, formatFacelets, isSolved } from './state';
import { CUBE_SIZES } from './types';
import { createRandomState, createSeededRandom } from '../../test/support/random';

const ALL_KINDS = ['outer', 'wide', 'slice', 'rotation'] as const;

const applyNotation = (size, text) => applyMoves(createSolvedState(size), parseMoves(size, text));

test("R U R' U' gives the published facelets", () => {
  expect(formatFacelets(applyNotation(3, "R U R' U'"))).toBe(
    'WWOWWGWWGRRWBRRWRRGGYGGWGGGYYRYYYYYYBOOOOOOOOBRRBBBBBB',
  );
});

test.each([
  [3, 'x', "R M' L'"],
  [3, 'y', "U E' D'"],
  [3, 'z', "F S B'"],
  [4, 'Rw', 'R 2R'],
  [4, 'y', "Uw Dw'"],
  [2, 'z', "F B'"],
])('on size %i, %s equals %s', (size, first, second) => {
  expect(applyNotation(size, first)).toEqual(applyNotation(size, second));
});

test('countMoves excludes rotations', () => {
  expect(countMoves(3, parseMoves(3, "y R2 M U' y2"))).toBe(3);
});

test('every move preserves the handedness order of 4x4 wing slots', () => {
  const { edges } = getPieceSlots(4);
  for (const move of listMoves(4, ALL_KINDS)) {
    const permutation = getMovePermutation(4, move);
    const sources = edges.map((slot) => slot.map((index) => permutation[index]));
    expect(new Set(sources)).toEqual(new Set(edges));
  }
});

describe.each(CUBE_SIZES)('size %i', (size) => {
  const allMoves = listMoves(size, ALL_KINDS);
  const state = createRandomState(size, createSeededRandom(size));

  test('a move followed by its inverse restores the state', () => {
    for (const move of allMoves) {
      expect(applyMove(applyMove(state, move), invertMove(size, move))).toEqual(state);
    }
  });

  test('a sequence followed by its inverse restores the state', () => {
    const property = fc.property(fc.array(fc.constantFrom(...allMoves)), (moves) => {
      expect(applyMoves(state, [...moves, ...invertMoves(size, moves)])).toEqual(state);
    });
    fc.assert(property, { seed: 1 });
  });

  test('a solved cube has 24 distinct solved orientations', () => {
    const states = getOrientations(size).map(({ rotations }) =>
      applyMoves(createSolvedState(size), rotations),
    );
    expect(new Set(states.filter(isSolved).map(formatFacelets)).size).toBe(24);
  });
});
