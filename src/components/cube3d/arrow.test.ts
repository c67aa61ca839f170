import * as fc from 'fast-check';
import { Vector3 } from 'three';

import { createArrowPaths } from './arrow';
import { pickFacelet, projectPoint } from './camera';
import { getAxisVector, getMoveRotation } from './layerRotation';
import { DEFAULT_ORIENTATION } from './orientation';
import { orientations, PROPERTY_OPTIONS } from '../../../test/support/projections';
import { getFaceletLocations, getLayerIndex } from '../../cube/geometry';
import { getMovePermutation } from '../../cube/moves';
import { listMoves, parseMove } from '../../cube/notation';
import { CUBE_SIZES } from '../../cube/types';

const VIEWPORT = { width: 390, height: 390 };
const listAllMoves = (size) => listMoves(size, ['outer', 'wide', 'slice', 'rotation']);

/** The facelet that the user sees under the head of an arrow. */
function pickHeadFacelet(size, orientation, [, bend, tip]) {
  const projection = { size, orientation, zoom: 1, viewport: VIEWPORT };
  return pickFacelet(projection, projectPoint(projection, tip.clone().lerp(bend, 0.1)));
}

/** Checks that the facelet under each head goes to the face that the head points at. */
function expectArrowsMatchPermutation(size, move, orientation) {
  const locations = getFaceletLocations(size);
  const alignments = createArrowPaths(size, move, orientation).map((path) => {
    const faceletIndex = pickHeadFacelet(size, orientation, path);
    const destination = getMovePermutation(size, move).indexOf(faceletIndex);
    const direction = path[2].clone().sub(path[1]).normalize();
    return Math.round(direction.dot(new Vector3(...locations[destination].normal)));
  });
  expect([move.notation, alignments]).toEqual([move.notation, move.layers.map(() => 1)]);
}

describe.each(CUBE_SIZES)('size %i', (size) => {
  const quarterTurns = listAllMoves(size).filter(({ turns }) => turns !== 2);

  test('every move has a visible arrow on each of its layers', () => {
    for (const move of listAllMoves(size)) {
      const layers = createArrowPaths(size, move, DEFAULT_ORIENTATION)
        .map((path) => getFaceletLocations(size)[pickHeadFacelet(size, DEFAULT_ORIENTATION, path)])
        .map(({ position }) => getLayerIndex(size, position, move.axis));
      expect([move.notation, layers]).toEqual([move.notation, move.layers]);
    }
  });

  test("a quarter turn's arrow agrees with its permutation", () => {
    quarterTurns.forEach((move) => expectArrowsMatchPermutation(size, move, DEFAULT_ORIENTATION));
  });

  test('an arrow follows the rotation of its layers in any view', () => {
    fc.assert(
      fc.property(orientations, fc.constantFrom(...listAllMoves(size)), (orientation, move) => {
        const [[tail, bend, tip]] = createArrowPaths(size, move, orientation);
        const getSense = (start, end) =>
          Math.sign(start.clone().cross(end).dot(getAxisVector(move.axis)));
        const expectedSense = Math.sign(getMoveRotation(size, move).angle);
        expect([getSense(tail, bend), getSense(bend, tip)]).toEqual([expectedSense, expectedSense]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("a move's animation ends where its permutation puts each facelet", () => {
    const centres = getFaceletLocations(size).map(({ position, normal }) =>
      new Vector3(...position).addScaledVector(new Vector3(...normal), 0.5),
    );
    for (const move of listAllMoves(size)) {
      const { axis, layers, angle } = getMoveRotation(size, move);
      const errors = getMovePermutation(size, move).map((source, destination) => {
        const layer = getLayerIndex(size, getFaceletLocations(size)[source].position, axis);
        const end = centres[source].clone();
        if (layers.includes(layer)) end.applyAxisAngle(getAxisVector(axis), angle);
        return end.distanceTo(centres[destination]);
      });
      expect(Math.max(...errors)).toBeCloseTo(0);
    }
  });
});

test('a half turn points the way of the clockwise turn of its face', () => {
  const getPaths = (notation) => createArrowPaths(3, parseMove(3, notation), DEFAULT_ORIENTATION);
  expect(getPaths('L2')).toEqual(getPaths('L'));
});
