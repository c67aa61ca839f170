import * as fc from 'fast-check';

import { findCorrections } from './corrections';
import {
  arbitraryState,
  createConfidences,
  exchangeFacelets,
  exchangeFaces,
  JAPANESE_SCHEME,
  makeMistake,
  MISTAKE_KINDS,
  paintFacelet,
  recolour,
  rotateFace,
  rotatePiece,
  swapPieces,
} from '../../../test/support/mistakes';
import { createRandomState, createSeededRandom } from '../../../test/support/random';
import { createRange } from '../geometry';
import { getPieceSlots } from '../pieces';
import { createEmptyState, createSolvedState } from '../state';
import { CUBE_SIZES } from '../types';
import { validateCube } from '../validation/validate';

const listStates = (corrections) => corrections.map(({ state }) => state);
const scrambled = createRandomState(3, createSeededRandom(1));

describe.each(CUBE_SIZES)('size %i', (size) => {
  const forAllMistakes = (kind, transformState, check) =>
    fc.assert(
      fc.property(arbitraryState(size), fc.integer(), (standardState, seed) => {
        const original = transformState(standardState);
        check(original, makeMistake(original, kind, createSeededRandom(seed)));
      }),
      { seed: 1, numRuns: 30 },
    );

  test.each(MISTAKE_KINDS)('the original is among the valid corrections of %s', (kind) => {
    forAllMistakes(
      kind,
      (state) => state,
      (original, entered) => {
        // Two exchanged edge stickers can look like a real flip or swap.
        fc.pre(!('isLocated' in validateCube(entered)));
        const states = listStates(findCorrections(entered));
        expect(states).toContainEqual(original);
        expect(states.map((state) => validateCube(state))).toEqual(states.map(() => null));
      },
    );
  });

  test.each(['wrongSticker', 'rotatedFace'])('%s is found on a Japanese cube', (kind) => {
    forAllMistakes(
      kind,
      (state) => recolour(state, JAPANESE_SCHEME),
      (original, entered) => expect(listStates(findCorrections(entered))).toContainEqual(original),
    );
  });

  test.each(['wrongSticker', 'rotatedFace'])(
    '%s has at most 1.5 corrections on average',
    (kind) => {
      const random = createSeededRandom(1);
      const corrections = createRange(200).flatMap(() =>
        findCorrections(makeMistake(createRandomState(size, random), kind, random)),
      );
      expect(corrections.length / 200).toBeLessThanOrEqual(1.5);
    },
  );

  test('a valid or an incomplete cube has no correction', () => {
    expect(findCorrections(createSolvedState(size))).toEqual([]);
    expect(findCorrections(createEmptyState(size))).toEqual([]);
  });
});

describe('descriptions', () => {
  test('a wrong sticker names its index and its corrected colour', () => {
    const solved = createSolvedState(3);
    expect(findCorrections(paintFacelet(solved, 36, 'R'))).toEqual([
      { kind: 'wrongSticker', colour: 'O', faceletIndices: [36], state: solved },
    ]);
  });

  test('exchanged centres name both indices', () => {
    expect(findCorrections(exchangeFacelets(scrambled, 4, 13))).toEqual([
      { kind: 'exchangedStickers', faceletIndices: [4, 13], state: scrambled },
    ]);
  });

  test('a face entered clockwise is corrected anticlockwise', () => {
    expect(findCorrections(rotateFace(scrambled, 'B', 1))).toMatchObject([
      { kind: 'rotatedFace', face: 'B', turns: -1 },
    ]);
  });

  test('exchanged faces are named', () => {
    expect(findCorrections(exchangeFaces(scrambled, 'R', 'L'))).toMatchObject([
      { kind: 'exchangedFaces', faces: ['R', 'L'] },
    ]);
  });
});

describe('a wrong 4x4 centre', () => {
  const entered = paintFacelet(createSolvedState(4), 21, 'W');
  const findIndices = (faceletConfidences) =>
    findCorrections(entered, { faceletConfidences }).flatMap((found) => found.faceletIndices);

  test('could be any centre of the surplus colour', () => {
    expect(findIndices(undefined)).toEqual([5, 6, 9, 10, 21]);
  });

  test('is ranked by scan confidence', () => {
    const confidences = createConfidences(entered, []).with(21, 0.7).with(9, 0.8);
    expect(findIndices(confidences)).toEqual([21, 9, 5, 6, 10]);
  });

  test('is singled out by a low confidence', () => {
    expect(findIndices(createConfidences(entered, [21]))).toEqual([21]);
  });
});

describe('a cube that may really be twisted, flipped or swapped', () => {
  const { corners, edges } = getPieceSlots(3);

  test.each([scrambled, createSolvedState(3)])('has no correction (state %#)', (state) => {
    expect(findCorrections(rotatePiece(state, corners[0], 1))).toEqual([]);
    expect(findCorrections(rotatePiece(state, edges[0], 1))).toEqual([]);
    expect(findCorrections(swapPieces(state, edges[0], edges[1]))).toEqual([]);
  });

  test('has one when the scan doubts exactly the two stickers that explain it', () => {
    const redAndOrangeEdgeIndices = [10, 37];
    const solved = createSolvedState(3);
    const entered = exchangeFacelets(solved, ...redAndOrangeEdgeIndices);
    const faceletConfidences = createConfidences(entered, redAndOrangeEdgeIndices);
    expect(listStates(findCorrections(entered, { faceletConfidences }))).toEqual([solved]);
  });
});

test.each(CUBE_SIZES)('any shuffle of size %i stickers gives only solvable corrections', (size) => {
  const { facelets } = createSolvedState(size);
  fc.assert(
    fc.property(fc.shuffledSubarray(facelets, { minLength: facelets.length }), (shuffled) => {
      for (const { state } of findCorrections({ size, facelets: shuffled })) {
        expect(validateCube(state, { allowsAnyScheme: true })).toBeNull();
      }
    }),
    { seed: 1 },
  );
});
