import * as fc from 'fast-check';
import { Vector3 } from 'three';

import { getFaceVisibility, pickFacelet, projectPoint } from './camera';
import { getAxisVector } from './layerRotation';
import { projections, PROPERTY_OPTIONS } from '../../../test/support/projections';
import { getFaceletPoint } from '../../../tools/harness/cubeInput';
import { getFaceletLocations } from '../../cube/geometry';
import { AXES } from '../../cube/types';

test('the centre of each visible facelet picks that facelet', () => {
  fc.assert(
    fc.property(projections, (projection) => {
      const visibleIndices = getFaceletLocations(projection.size).flatMap(({ normal }, index) =>
        getFaceVisibility(projection.orientation, normal) > 0.01 ? [index] : [],
      );
      const pickedIndices = visibleIndices.map((index) =>
        pickFacelet(projection, getFaceletPoint(projection, index)),
      );
      expect(pickedIndices).toEqual(visibleIndices);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a corner of the viewport is empty space at zoom 1', () => {
  fc.assert(
    fc.property(projections, (projection) => {
      expect(pickFacelet({ ...projection, zoom: 1 }, { x: 0, y: 0 })).toBeNull();
    }),
    PROPERTY_OPTIONS,
  );
});

test('a turning corner stays inside the viewport at zoom 1', () => {
  const axes = fc.constantFrom(...AXES);
  fc.assert(
    fc.property(
      projections,
      axes,
      fc.integer({ min: 0, max: 359 }),
      (projection, axis, degrees) => {
        const corner = new Vector3()
          .setScalar(projection.size / 2)
          .applyAxisAngle(getAxisVector(axis), (degrees * Math.PI) / 180);
        const { x, y } = projectPoint({ ...projection, zoom: 1 }, corner);
        const { width, height } = projection.viewport;
        expect(Math.min(x, y, width - x, height - y)).toBeGreaterThan(0);
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 500 },
  );
});
