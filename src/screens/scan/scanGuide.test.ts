import { createScanGuide } from './scanGuide';
import { createRange } from '../../cube/geometry';
import { applyMoves } from '../../cube/moves';
import { createEmptyState, getFaceValues } from '../../cube/state';
import { CUBE_SIZES } from '../../cube/types';
import { SCAN_ORDER } from '../../recognition/scanOrder';

describe.each(CUBE_SIZES)('size %i', (size) => {
  const numbered = { size, facelets: createRange(6 * size * size) };

  test.each([
    ['the previous face', (position) => SCAN_ORDER[position - 1] ?? null],
    ['an unknown grip', () => null],
  ])('the rotations from %s show each face as the net has it', (_, getHeldFace) => {
    SCAN_ORDER.forEach((face, position) => {
      const { start, rotations } = createScanGuide(numbered, face, getHeldFace(position));
      expect(getFaceValues(applyMoves(start, rotations), 'F')).toEqual(
        getFaceValues(numbered, face),
      );
    });
  });
});

test('a 3x3 starts with green in front and white on top', () => {
  expect(createScanGuide(createEmptyState(3), 'F', null)).toMatchObject({
    frontColour: 'G',
    topColour: 'W',
  });
});

test('a 3x3 held another way is prompted by movement alone', () => {
  const facelets = createEmptyState(3).facelets.map((_, index) => (index === 22 ? 'Y' : null));

  expect(createScanGuide({ size: 3, facelets }, 'R', 'F')).toMatchObject({
    instruction: 'next.side',
    frontColour: null,
    topColour: null,
  });
});

test('a resumed scan describes the turn from the front face', () => {
  expect(createScanGuide(createEmptyState(4), 'B', null).instruction).toBe('fromFront.B');
});
