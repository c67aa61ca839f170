import { findHoldingColours, getNeighbour } from './holding';
import { getFaceletIndex } from '../../cube/geometry';
import { createEmptyState, createSolvedState } from '../../cube/state';

function createStateWithCentres(centres) {
  const facelets = [...createEmptyState(3).facelets];
  for (const face in centres) facelets[getFaceletIndex(3, face, 1, 1)] = centres[face];
  return { size: 3, facelets } as const;
}

test.each([
  ['F', 'U'],
  ['R', 'U'],
  ['B', 'U'],
  ['L', 'U'],
  ['U', 'B'],
  ['D', 'F'],
] as const)('face %s is drawn with %s above it', (face, expectedFace) => {
  expect(getNeighbour(3, face, 'top').face).toBe(expectedFace);
});

test('the row above the top face is the first row of the back face, reversed', () => {
  expect(getNeighbour(3, 'U', 'top').faceletIndices).toEqual([47, 46, 45]);
});

test('the column right of the bottom face is the last row of the right face', () => {
  expect(getNeighbour(3, 'D', 'right')).toEqual({ face: 'R', faceletIndices: [15, 16, 17] });
});

test('an empty 3x3 is held in the standard orientation', () => {
  expect(findHoldingColours(createEmptyState(3), 'D')).toEqual({ facing: 'Y', top: 'G' });
});

test('painted centres replace the standard orientation', () => {
  const state = createStateWithCentres({ F: 'R', U: 'Y' });
  expect(findHoldingColours(state, 'F')).toEqual({ facing: 'R', top: 'Y' });
});

test('an empty centre is not guessed once another contradicts the standard orientation', () => {
  expect(findHoldingColours(createStateWithCentres({ F: 'R' }), 'F')).toBeNull();
});

test.each([2, 4] as const)('size %d has no centres to hold it by', (size) => {
  expect(findHoldingColours(createSolvedState(size), 'F')).toBeNull();
});
