import * as fc from 'fast-check';

import { applyMoves } from './moves';
import { parseMoves } from './notation';
import { areSchemesEquivalent, classifyScheme, findScheme, NON_STANDARD_SCHEMES } from './scheme';
import { createSolvedState, parseState, STANDARD_SCHEME } from './state';
import { CUBE_SIZES } from './types';
import { arbitraryScheme } from '../../test/support/mistakes';

test.each(CUBE_SIZES)('size %i keeps any scheme through moves that fix its reference', (size) => {
  const moves = parseMoves(size, "R U2 F' R' U F2 R2 U' F");
  fc.assert(
    fc.property(arbitraryScheme, (scheme) => {
      expect(findScheme(applyMoves(createSolvedState(size, scheme), moves))).toEqual(scheme);
    }),
    { seed: 1 },
  );
});

test('a 2x2 follows its DBL corner', () => {
  const state = applyMoves(createSolvedState(2), parseMoves(2, 'D'));
  expect(findScheme(state)).toEqual({ U: 'W', R: 'G', F: 'O', D: 'Y', L: 'B', B: 'R' });
});

test.each([24, 54, 96])('%i facelets of one colour have no scheme', (faceletCount) => {
  expect(findScheme(parseState('W'.repeat(faceletCount)))).toBeNull();
});

test('every scheme is an orientation of exactly one listed scheme', () => {
  const listed = [STANDARD_SCHEME, ...NON_STANDARD_SCHEMES];
  fc.assert(
    fc.property(arbitraryScheme, (scheme) => {
      expect(listed.filter((other) => areSchemesEquivalent(scheme, other))).toHaveLength(1);
    }),
    { seed: 1 },
  );
});

test.each([
  ['standard', { U: 'Y', D: 'W', R: 'O', L: 'R' }],
  ['mirrored', { R: 'O', L: 'R' }],
  ['japanese', { D: 'B', B: 'Y' }],
  ['other', { U: 'R', R: 'W' }],
])('classifies a %s scheme', (kind, changes) => {
  expect(classifyScheme({ ...STANDARD_SCHEME, ...changes })).toBe(kind);
});
