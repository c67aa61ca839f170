import * as fc from 'fast-check';

import { createSuccessorMasks, mergeMoves } from './moveSequences';
import { getSequencePermutation } from '../../cube/moves';
import { formatMoves, listMoves, parseMoves } from '../../cube/notation';

test.each([
  ['R R', 'R2'],
  ["R2 R'", 'R'],
  ['R L R', 'R2 L'],
  ["U R R' U'", ''],
  ['R U R', 'R U R'],
  ["Rw R Rw'", 'R'],
])('merges "%s" into "%s"', (notation, expected) => {
  expect(formatMoves(mergeMoves(4, parseMoves(4, notation)))).toBe(expected);
});

test('merging keeps the effect of a sequence', () => {
  const movesArbitrary = fc.array(fc.constantFrom(...listMoves(4, ['outer', 'wide'])));
  fc.assert(
    fc.property(movesArbitrary, (moves) => {
      expect(getSequencePermutation(4, mergeMoves(4, moves))).toEqual(
        getSequencePermutation(4, moves),
      );
    }),
    { seed: 1 },
  );
});

test('successor masks allow the 243 canonical two-move sequences of a 3x3', () => {
  const masks = createSuccessorMasks(listMoves(3, ['outer']));
  expect(
    masks
      .map((mask) => mask.toString(2))
      .join('')
      .replaceAll('0', ''),
  ).toHaveLength(243);
});
