import * as fc from 'fast-check';
import { Vector3 } from 'three';

import { getFaceVisibility } from './camera';
import {
  DEFAULT_ORIENTATION,
  findOrientationForFacelets,
  getFaceOrientation,
  getFacingFace,
  levelOrientation,
  rotateOrientation,
} from './orientation';
import { orientations, PROPERTY_OPTIONS } from '../../../test/support/projections';
import { FACE_BASES, getFaceFaceletIndices, getFaceletLocations } from '../../cube/geometry';
import { getPieceSlots } from '../../cube/pieces';
import { FACES } from '../../cube/types';

function listVisibleFaces(orientation) {
  return FACES.filter((face) => getFaceVisibility(orientation, FACE_BASES[face].normal) > 0.01);
}

test('the default view shows U, R and F', () => {
  expect(listVisibleFaces(DEFAULT_ORIENTATION)).toEqual(['U', 'R', 'F']);
});

test.each(FACES)('the orientation for face %s faces the viewer with it', (face) => {
  expect(getFacingFace(getFaceOrientation(face))).toBe(face);
});

test('the orientation for a piece shows all of its facelets', () => {
  const { corners, edges } = getPieceSlots(3);
  for (const slot of [...corners, ...edges]) {
    const faces = slot.map((index) => getFaceletLocations(3)[index].face);
    const visibleFaces = listVisibleFaces(findOrientationForFacelets(3, slot));
    expect(visibleFaces).toEqual(expect.arrayContaining(faces));
  }
});

test('facelets on every face keep the default view', () => {
  const faceletIndices = FACES.flatMap((face) => getFaceFaceletIndices(3, face));
  expect(findOrientationForFacelets(3, faceletIndices).angleTo(DEFAULT_ORIENTATION)).toBeCloseTo(0);
});

test('a positive pitch brings the top face to the front', () => {
  expect(getFacingFace(rotateOrientation(DEFAULT_ORIENTATION, 0, 1))).toBe('U');
});

test('levelling makes one axis vertical on screen', () => {
  fc.assert(
    fc.property(orientations, (orientation) => {
      const horizontalOffsets = FACES.map((face) => new Vector3(...FACE_BASES[face].normal))
        .map((normal) => normal.applyQuaternion(levelOrientation(orientation)))
        .filter(({ y }) => y > 0.5)
        .map(({ x }) => Math.abs(x));
      expect(Math.min(...horizontalOffsets)).toBeCloseTo(0);
    }),
    PROPERTY_OPTIONS,
  );
});

test('levelling keeps the visible faces', () => {
  fc.assert(
    fc.property(orientations, (orientation) => {
      expect(listVisibleFaces(levelOrientation(orientation))).toEqual(
        listVisibleFaces(orientation),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
