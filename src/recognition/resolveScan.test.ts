import * as fc from 'fast-check';

import { estimateFaces } from './estimateFaces';
import { resolveScan } from './resolveScan';
import { JAPANESE_SCHEME, recolour, rotateFace, rotatePiece } from '../../test/support/mistakes';
import { createRandomState, createSeededRandom } from '../../test/support/random';
import { EFFECTS, simulateScan } from '../../test/support/scanSimulator';
import { LOW_CONFIDENCE_THRESHOLD } from '../cube/confidence';
import { createRange, getFaceletIndex } from '../cube/geometry';
import { applyMoves } from '../cube/moves';
import { parseMoves } from '../cube/notation';
import { getPieceSlots } from '../cube/pieces';
import { createSolvedState, STANDARD_SCHEME } from '../cube/state';
import { COLOURS, CUBE_SIZES } from '../cube/types';

const createScrambled = (size) => createRandomState(size, createSeededRandom(size));
const simulate = (state, options?) => simulateScan(state, createSeededRandom(1), options);
const readFacelets = (state, options?) => resolveScan(simulate(state, options)).facelets;

/** Moves the samples at two indices `share` of the way towards each other. */
function blendSamples(input, first, second, share) {
  const blend = (from, to) =>
    input.samples[from].map(
      (level, channel) => level + share * (input.samples[to][channel] - level),
    );
  return {
    ...input,
    samples: input.samples.with(first, blend(first, second)).with(second, blend(second, first)),
  };
}

test.each(EFFECTS)('at least 9 of 10 cubes are right under the effect %s', (effect) => {
  const random = createSeededRandom(1);
  const correct = createRange(10)
    .map((index) => createRandomState(CUBE_SIZES[index % CUBE_SIZES.length], random))
    .filter((state) => {
      const { facelets } = resolveScan(simulateScan(state, random, { effects: [effect] }));
      return facelets.join() === state.facelets.join();
    });
  expect(correct.length).toBeGreaterThanOrEqual(9);
});

describe.each(CUBE_SIZES)('size %i', (size) => {
  test.each(['', 'R', "R U'"])(
    'the cube "%s" away from solved is read in changing light',
    (moves) => {
      const state = applyMoves(createSolvedState(size), parseMoves(size, moves));
      expect(readFacelets(state, { effects: ['exposure', 'whiteBalance'] })).toEqual(
        state.facelets,
      );
    },
  );

  test('a really twisted corner is read as it is', () => {
    for (const corner of getPieceSlots(size).corners.slice(0, 3)) {
      const state = rotatePiece(createScrambled(size), corner, 1);
      expect(readFacelets(state)).toEqual(state.facelets);
    }
  });

  test.each([
    ['Japanese', JAPANESE_SCHEME],
    ['mirrored', { ...STANDARD_SCHEME, R: 'O', L: 'R' }],
  ])('a %s arrangement is read as it is', (_, scheme) => {
    const state = recolour(createScrambled(size), scheme);
    expect(readFacelets(state)).toEqual(state.facelets);
  });

  test('black stickers are read in place of white ones', () => {
    const state = createScrambled(size);
    expect(readFacelets(state, { hasBlackStickers: true })).toEqual(state.facelets);
  });

  test.each([1, 2, 3])('a face captured %i quarter turns off is put right and named', (turns) => {
    const state = createScrambled(size);
    expect(resolveScan(simulate(rotateFace(state, 'D', turns)))).toMatchObject({
      facelets: state.facelets,
      rotatedFaces: ['D'],
    });
  });

  test('a clean scan has no doubtful facelet', () => {
    const { faceletConfidences } = resolveScan(simulate(createScrambled(size)));
    expect(Math.min(...faceletConfidences)).toBeGreaterThanOrEqual(LOW_CONFIDENCE_THRESHOLD);
  });

  test('a first face alone is estimated correctly in good light', () => {
    const state = createScrambled(size);
    const input = simulate(state);
    const { facelets } = estimateFaces({ ...input, samples: input.samples.slice(0, size * size) });
    expect(facelets).toEqual(state.facelets.slice(0, size * size));
  });

  test('any samples give size² of each colour, and confidences below 1', () => {
    const level = fc.oneof(fc.constantFrom(0, 255), fc.integer({ min: 0, max: 255 }));
    const count = 6 * size * size;
    const arbitrarySamples = fc.array(fc.tuple(level, level, level), {
      minLength: count,
      maxLength: count,
    });
    const property = fc.property(arbitrarySamples, (samples) => {
      const { facelets, faceletConfidences } = resolveScan({
        size,
        samples,
        hasBlackStickers: false,
      });
      expect(COLOURS.map((colour) => facelets.filter((other) => other === colour).length)).toEqual(
        COLOURS.map(() => size * size),
      );
      expect(faceletConfidences.every((value) => value >= 0 && value < 1)).toBe(true);
    });
    const examples = [0, 255].map((value) => [new Array(count).fill([value, value, value])]);
    fc.assert(property, { seed: 1, numRuns: 4, examples });
  });
});

test('a really flipped edge is read as it is', () => {
  const state = rotatePiece(createScrambled(3), getPieceSlots(3).edges[0], 1);
  expect(readFacelets(state)).toEqual(state.facelets);
});

test('a rotation that has several legal corrections is left alone', () => {
  const state = rotateFace(applyMoves(createSolvedState(3), parseMoves(3, 'U')), 'F', 1);
  expect(resolveScan(simulate(state))).toMatchObject({
    facelets: state.facelets,
    rotatedFaces: [],
  });
});

describe('a red and an orange edge sticker that look slightly more like each other', () => {
  const state = applyMoves(createSolvedState(3), parseMoves(3, 'M2 E2 S2'));
  const first = getFaceletIndex(3, 'R', 0, 1);
  const second = getFaceletIndex(3, 'L', 0, 1);
  const result = resolveScan(blendSamples(simulate(state), first, second, 0.53));

  test('are settled by parity', () => {
    expect(result.facelets).toEqual(state.facelets);
  });

  test('are the doubtful facelets', () => {
    const doubtful = createRange(54).filter(
      (index) => result.faceletConfidences[index] < LOW_CONFIDENCE_THRESHOLD,
    );
    expect(doubtful).toEqual([first, second]);
  });
});

test('a wrong number of samples is rejected', () => {
  expect(() => resolveScan({ size: 3, samples: [], hasBlackStickers: false })).toThrow(
    'Expected 54 samples for size 3, received 0',
  );
});
