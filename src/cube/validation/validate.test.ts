import * as fc from 'fast-check';

import { STATE_CASES } from '../../../test/support/cases';
import {
  arbitraryScheme,
  arbitraryState,
  createConfidences,
  exchangeFacelets,
  JAPANESE_SCHEME,
  paintFacelet,
  recolour,
  rotatePiece,
  swapPieces,
} from '../../../test/support/mistakes';
import { createRandomState, createSeededRandom } from '../../../test/support/random';
import { applyMoves, applyPermutation } from '../moves';
import { parseMoves } from '../notation';
import { getOrientations } from '../orientations';
import { getPieceSlots } from '../pieces';
import { classifyScheme } from '../scheme';
import { createScramble } from '../scramble';
import { createSolvedState, parseFacelets } from '../state';
import { CUBE_SIZES } from '../types';
import { validateCube } from './validate';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 10 };

const sortIndices = (...slots) => slots.flat().sort((a, b) => a - b);
const listPairs = (items) => items.flatMap((a, index) => items.slice(index + 1).map((b) => [a, b]));
const validateCase = (caseId, options) =>
  validateCube(parseFacelets(STATE_CASES.find(({ id }) => id === caseId).facelets), options);

describe('known states', () => {
  test.each(STATE_CASES)('$id', ({ facelets, expected }) => {
    const error = validateCube(parseFacelets(facelets));
    expect(expected.errorCodes ?? [undefined]).toContain(error?.code);
  });
});

describe.each(CUBE_SIZES)('size %i', (size) => {
  const { corners } = getPieceSlots(size);

  test('every scramble validates in all 24 orientations', () => {
    fc.assert(
      fc.property(fc.integer(), (seed) => {
        const scramble = createScramble(size, createSeededRandom(seed));
        const state = applyMoves(createSolvedState(size), scramble);
        for (const { permutation } of getOrientations(size)) {
          expect(validateCube(applyPermutation(state, permutation))).toBeNull();
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('every single twist of a scrambled cube is a twisted corner at an unknown slot', () => {
    fc.assert(
      fc.property(arbitraryState(size), fc.constantFrom(1, 2), (state, twist) => {
        for (const slot of corners) {
          expect(validateCube(rotatePiece(state, slot, twist))).toEqual({
            code: 'twistedCorner',
            isLocated: false,
            faceletIndices: sortIndices(...corners),
          });
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each(['', 'R'])('a twist is located on a solved cube after "%s"', (notation) => {
    const state = applyMoves(createSolvedState(size), parseMoves(size, notation));
    for (const slot of corners) {
      expect(validateCube(rotatePiece(state, slot, 1))).toEqual({
        code: 'twistedCorner',
        isLocated: true,
        faceletIndices: sortIndices(slot),
      });
    }
  });

  test('a corner in mirror order is the highlighted impossible piece', () => {
    fc.assert(
      fc.property(arbitraryState(size), fc.constantFrom(...corners), (state, slot) => {
        expect(validateCube(exchangeFacelets(state, slot[0], slot[1]))).toEqual({
          code: 'impossiblePiece',
          faceletIndices: sortIndices(slot),
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a legal cube under another arrangement is accepted only on request', () => {
    fc.assert(
      fc.property(arbitraryState(size), arbitraryScheme, (standardState, scheme) => {
        const schemeKind = classifyScheme(scheme);
        fc.pre(schemeKind !== 'standard');
        const state = recolour(standardState, scheme);
        const error = validateCube(state);
        expect(error).toMatchObject({ code: 'nonStandardScheme', schemeKind });
        expect(error.faceletIndices).not.toEqual([]);
        expect(validateCube(state, { allowsAnyScheme: true })).toBeNull();
      }),
      { ...PROPERTY_OPTIONS, numRuns: 50 },
    );
  });
});

describe('flips and swaps', () => {
  test('every single flip of a scrambled 3x3 is a flipped edge at an unknown slot', () => {
    fc.assert(
      fc.property(arbitraryState(3), (state) => {
        for (const slot of getPieceSlots(3).edges) {
          const error = validateCube(rotatePiece(state, slot, 1));
          expect(error).toMatchObject({ code: 'flippedEdge', isLocated: false });
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('every single swap of a scrambled 3x3 is reported at unknown slots', () => {
    const { corners, edges } = getPieceSlots(3);
    fc.assert(
      fc.property(arbitraryState(3), (state) => {
        for (const [first, second] of [...listPairs(corners), ...listPairs(edges)]) {
          const error = validateCube(swapPieces(state, first, second));
          expect(error).toMatchObject({ code: 'swappedPieces', isLocated: false });
        }
      }),
      { ...PROPERTY_OPTIONS, numRuns: 2 },
    );
  });

  test('every single swap of a solved 3x3 is located', () => {
    const { corners, edges } = getPieceSlots(3);
    for (const [first, second] of [...listPairs(corners), ...listPairs(edges)]) {
      expect(validateCube(swapPieces(createSolvedState(3), first, second))).toEqual({
        code: 'swappedPieces',
        isLocated: true,
        faceletIndices: sortIndices(first, second),
      });
    }
  });

  test.each([2, 4])('every single swap is legal on size %i', (size) => {
    const { corners, edges } = getPieceSlots(size);
    const state = createRandomState(size, createSeededRandom(1));
    for (const [first, second] of [...listPairs(corners), ...listPairs(edges)]) {
      expect(validateCube(swapPieces(state, first, second))).toBeNull();
    }
  });

  test('every single flipped 4x4 wing is highlighted together with the wing it duplicates', () => {
    const state = createRandomState(4, createSeededRandom(1));
    for (const slot of getPieceSlots(4).edges) {
      const error = validateCube(rotatePiece(state, slot, 1));
      expect(error.code).toBe('impossiblePiece');
      expect(error.faceletIndices).toHaveLength(4);
      expect(error.faceletIndices).toEqual(expect.arrayContaining(slot));
    }
  });

  describe('scan confidence', () => {
    const [slot, otherSlot] = getPieceSlots(3).edges;
    const state = rotatePiece(createRandomState(3, createSeededRandom(1)), slot, 1);

    test('one doubtful edge locates a flip', () => {
      const faceletConfidences = createConfidences(state, [slot[0]]);
      expect(validateCube(state, { faceletConfidences })).toMatchObject({
        isLocated: true,
        faceletIndices: sortIndices(slot),
      });
    });

    test('two doubtful edges do not locate a flip', () => {
      const faceletConfidences = createConfidences(state, [slot[0], otherSlot[0]]);
      expect(validateCube(state, { faceletConfidences })).toMatchObject({ isLocated: false });
    });
  });
});

describe('colour counts', () => {
  test('the surplus sticker on an impossible piece is highlighted', () => {
    expect(validateCube(paintFacelet(createSolvedState(3), 9, 'W'))).toEqual({
      code: 'colourCountExceeded',
      colour: 'W',
      usedCount: 10,
      expectedCount: 9,
      faceletIndices: [8, 9],
    });
  });

  const fiveWhite = parseFacelets('WWWW ..W. .... .... .... ....');

  test('without a conflicting piece, the doubtful stickers are highlighted', () => {
    const faceletConfidences = createConfidences(fiveWhite, [2, 23]);
    expect(validateCube(fiveWhite, { faceletConfidences }).faceletIndices).toEqual([2]);
  });

  test('without any evidence, all stickers of the colour are highlighted', () => {
    expect(validateCube(fiveWhite).faceletIndices).toEqual([0, 1, 2, 3, 6]);
  });

  test('empty stickers are highlighted', () => {
    expect(validateCase('one-empty-3').faceletIndices).toEqual([20]);
  });
});

describe('centres and schemes', () => {
  test('repeated centres are highlighted', () => {
    const state = exchangeFacelets(createSolvedState(3), 0, 22);
    expect(validateCube(state)).toEqual({ code: 'invalidCentres', faceletIndices: [4, 22] });
  });

  test('exchanged centres are highlighted', () => {
    expect(validateCase('exchanged-centres-3').faceletIndices).toEqual([4, 13]);
  });

  test('exchanged centres stay invalid when any scheme is allowed', () => {
    const error = validateCase('exchanged-centres-3', { allowsAnyScheme: true });
    expect(error.code).toBe('invalidCentres');
  });

  test('a 4x4 with five centres of one colour highlights them', () => {
    expect(validateCube(exchangeFacelets(createSolvedState(4), 0, 21))).toEqual({
      code: 'invalidCentres',
      faceletIndices: [5, 6, 9, 10, 21],
    });
  });

  test.each([
    ['japanese-2', 'japanese'],
    ['japanese-3', 'japanese'],
    ['mirror-image-3', 'mirrored'],
  ])('%s is named %s', (id, schemeKind) => {
    expect(validateCase(id).schemeKind).toBe(schemeKind);
  });

  test('an accepted arrangement still has its twist reported', () => {
    const solved = createSolvedState(3, JAPANESE_SCHEME);
    const state = rotatePiece(solved, getPieceSlots(3).corners[0], 1);
    expect(validateCube(state, { allowsAnyScheme: true }).code).toBe('twistedCorner');
  });
});
