import * as fc from 'fast-check';

import { findHandFix } from './handFix';
import {
  arbitraryScheme,
  arbitraryState,
  exchangeFacelets,
  recolour,
  rotatePiece,
  swapPieces,
} from '../../../test/support/mistakes';
import { createRandomState, createSeededRandom } from '../../../test/support/random';
import { getFaceletLocations } from '../geometry';
import { getPieceSlots } from '../pieces';
import { createEmptyState, createSolvedState } from '../state';
import { CUBE_SIZES } from '../types';
import { validateCube } from '../validation/validate';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 30 };

const nameSlots = ({ slots, state }) =>
  slots.map((slot) => slot.map((index) => getFaceletLocations(state.size)[index].face).join(''));

describe.each(CUBE_SIZES)('size %i', (size) => {
  const { corners } = getPieceSlots(size);

  test('twisting the URF corner as told makes a scrambled cube legal, in any scheme', () => {
    fc.assert(
      fc.property(
        arbitraryState(size),
        arbitraryScheme,
        fc.constantFrom(...corners),
        fc.constantFrom(1, 2),
        (state, scheme, slot, twist) => {
          const entered = rotatePiece(recolour(state, scheme), slot, twist);
          const fix = findHandFix(entered);
          expect(nameSlots(fix)).toEqual(['URF']);
          expect(fix.state).toEqual(rotatePiece(entered, fix.slots[0], fix.isClockwise ? 1 : 2));
          expect(validateCube(fix.state, { allowsAnyScheme: true })).toBeNull();
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('the twisted corner of a solved cube is the one twisted back', () => {
    const solved = createSolvedState(size);
    expect(findHandFix(rotatePiece(solved, corners[7], 1))).toEqual({
      kind: 'twistCorner',
      isClockwise: false,
      slots: [corners[7]],
      state: solved,
    });
  });

  test('a valid, an incomplete or a misentered cube has no fix', () => {
    const solved = createSolvedState(size);
    expect(findHandFix(solved)).toBeNull();
    expect(findHandFix(createEmptyState(size))).toBeNull();
    expect(findHandFix(exchangeFacelets(solved, corners[0][0], corners[0][1]))).toBeNull();
  });
});

describe('size 3', () => {
  const { corners, edges } = getPieceSlots(3);
  const scrambled = createRandomState(3, createSeededRandom(1));

  test('an unlocated flip is fixed at the UR edge', () => {
    const fix = findHandFix(rotatePiece(scrambled, edges[11], 1));
    expect([fix.kind, ...nameSlots(fix)]).toEqual(['flipEdge', 'UR']);
  });

  test('an unlocated swap is fixed at the UR and UF edges, top stickers staying on top', () => {
    const fix = findHandFix(swapPieces(scrambled, corners[0], corners[7]));
    expect([fix.kind, ...nameSlots(fix)]).toEqual(['swapEdges', 'UR', 'UF']);
  });

  test('two swapped corners of a solved cube are swapped back', () => {
    const solved = createSolvedState(3);
    const fix = findHandFix(swapPieces(solved, corners[0], corners[7]));
    expect(fix).toMatchObject({ kind: 'swapCorners', state: solved });
  });

  test('a reassembled cube is legal after three fixes', () => {
    fc.assert(
      fc.property(arbitraryState(3), (state) => {
        const twisted = rotatePiece(state, corners[5], 1);
        const entered = swapPieces(rotatePiece(twisted, edges[6], 1), edges[8], edges[9]);
        const fixed = findHandFix(findHandFix(findHandFix(entered).state).state).state;
        expect(validateCube(fixed)).toBeNull();
      }),
      PROPERTY_OPTIONS,
    );
  });
});
