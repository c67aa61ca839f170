import * as fc from 'fast-check';

import { findDeterminedFacelets } from './determinedFacelets';
import {
  arbitraryScheme,
  arbitraryState,
  JAPANESE_SCHEME,
  keepFacelets,
  paintFacelet,
  recolour,
} from '../../../test/support/mistakes';
import { createRandomState, createSeededRandom } from '../../../test/support/random';
import { createRange, getFaceletCount } from '../geometry';
import { getPieceSlots } from '../pieces';
import { createEmptyState, createSolvedState } from '../state';
import { CUBE_SIZES } from '../types';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

const readFacelets = (state, indices) =>
  [...indices].sort((a, b) => a - b).map((index) => ({ index, colour: state.facelets[index] }));

function removeFacelets(state, indices) {
  const keptIndices = createRange(state.facelets.length).filter((at) => !indices.includes(at));
  return keepFacelets(state, keptIndices);
}

function expectTrueColours(state, emptyIndices) {
  const determined = findDeterminedFacelets(removeFacelets(state, emptyIndices));
  const indices = determined.map(({ index }) => index);
  expect(emptyIndices).toEqual(expect.arrayContaining(indices));
  expect(determined).toEqual(readFacelets(state, indices));
}

function expectAllFilled(state, emptyIndices) {
  const determined = findDeterminedFacelets(removeFacelets(state, emptyIndices));
  expect(determined).toEqual(readFacelets(state, emptyIndices));
}

describe.each(CUBE_SIZES)('size %i', (size) => {
  const { corners, edges, centres } = getPieceSlots(size);
  const scrambled = createRandomState(size, createSeededRandom(1));
  const allIndices = createRange(getFaceletCount(size));
  const arbitraryEmptyIndices = fc.oneof(
    fc.subarray(allIndices),
    fc.nat(allIndices.length).map((enteredCount) => allIndices.slice(enteredCount)),
    fc
      .subarray([...corners, ...edges, ...centres.map((index) => [index])], { maxLength: 6 })
      .map((slots) => slots.flat()),
  );

  test('never fills a wrong colour on a standard cube', () => {
    fc.assert(
      fc.property(arbitraryState(size), arbitraryEmptyIndices, (state, emptyIndices) =>
        expectTrueColours(state, emptyIndices),
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('never fills a wrong colour under any scheme', () => {
    fc.assert(
      fc.property(
        arbitraryState(size),
        arbitraryScheme,
        arbitraryEmptyIndices,
        (state, scheme, emptyIndices) => expectTrueColours(recolour(state, scheme), emptyIndices),
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('fills nothing on an empty cube', () => {
    expect(findDeterminedFacelets(createEmptyState(size))).toEqual([]);
  });

  test("leaves the first corner's third colour open, because the cube may be mirrored", () => {
    expect(findDeterminedFacelets(keepFacelets(scrambled, corners[0].slice(0, 2)))).toEqual([]);
  });

  test("fills a corner's third colour once other corners show the scheme", () => {
    const [first, second, third] = corners[0];
    const entered = keepFacelets(scrambled, [first, second, ...corners.slice(1, 5).flat()]);
    expect(findDeterminedFacelets(entered)).toEqual(readFacelets(scrambled, [third]));
  });

  test('fills the last corner, edge and centre', () => {
    expectAllFilled(scrambled, [...corners[0], ...(edges[0] ?? []), ...centres.slice(0, 1)]);
  });

  test('fills the last corner of a Japanese cube', () => {
    expectAllFilled(recolour(scrambled, JAPANESE_SCHEME), corners[0]);
  });

  test('fills nothing while an entered piece is impossible', () => {
    const [first, second] = corners[1];
    const misentered = paintFacelet(scrambled, first, scrambled.facelets[second]);
    expect(findDeterminedFacelets(removeFacelets(misentered, corners[0]))).toEqual([]);
  });
});

test('one top sticker after the four side faces determines the other 2x2 stickers', () => {
  const scrambled = createRandomState(2, createSeededRandom(1));
  expectAllFilled(scrambled, [1, 2, 3, 12, 13, 14, 15]);
});

test('two adjacent 3x3 centres determine the other four, once the corners show the scheme', () => {
  expectAllFilled(createSolvedState(3), [13, 31, 40, 49]);
});

test('parity tells the last two 3x3 edges apart', () => {
  expectAllFilled(createSolvedState(3), [10, 19]);
});

test('the last two 4x4 wings stay open, because either order is legal', () => {
  expect(findDeterminedFacelets(removeFacelets(createSolvedState(4), [17, 33]))).toEqual([]);
});
