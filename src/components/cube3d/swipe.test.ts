import * as fc from 'fast-check';
import { Vector3 } from 'three';

import { getFaceVisibility, projectPoint } from './camera';
import { QUARTER_TURN } from './layerRotation';
import { DEFAULT_ORIENTATION } from './orientation';
import { getSwipeAngle, lockLayerSwipe, resolveSwipe } from './swipe';
import { projections, PROPERTY_OPTIONS } from '../../../test/support/projections';
import { FACE_BASES, getFaceletIndex, getFaceletLocations } from '../../cube/geometry';
import { getMovePermutation } from '../../cube/moves';

const AT_REST = { x: 0, y: 0 };
const PROJECTION = {
  size: 3,
  orientation: DEFAULT_ORIENTATION,
  zoom: 1,
  viewport: { width: 390, height: 390 },
};

/** Drags from a facelet along `direction`, in cube coordinates, by half the width of the cube. */
function swipeFacelet(projection, faceletIndex, direction) {
  const { position, normal } = getFaceletLocations(projection.size)[faceletIndex];
  const centre = new Vector3(...position).addScaledVector(new Vector3(...normal), 0.5);
  const start = projectPoint(projection, centre);
  const end = projectPoint(projection, centre.clone().add(direction));
  const step = { x: end.x - start.x, y: end.y - start.y };
  const swipe = lockLayerSwipe(projection, faceletIndex, step);
  const scale = swipe.pointsPerRadian / Math.hypot(step.x, step.y);
  const angle = getSwipeAngle(swipe, { x: step.x * scale, y: step.y * scale });
  return resolveSwipe(projection.size, swipe, angle, AT_REST).move;
}

test('a swipe carries its facelet to the face it points at, for every face, direction and view', () => {
  fc.assert(
    fc.property(projections, (projection) => {
      const locations = getFaceletLocations(projection.size);
      locations.forEach(({ face, normal }, faceletIndex) => {
        if (getFaceVisibility(projection.orientation, normal) < 0.02) return;
        const tangents = [FACE_BASES[face].right, FACE_BASES[face].down].map(
          (vector) => new Vector3(...vector),
        );
        const directions = [...tangents, ...tangents.map((tangent) => tangent.clone().negate())];
        const alignments = directions.map((direction) => {
          const move = swipeFacelet(projection, faceletIndex, direction);
          const destination = getMovePermutation(projection.size, move).indexOf(faceletIndex);
          return direction.dot(new Vector3(...locations[destination].normal));
        });
        expect(alignments).toEqual([1, 1, 1, 1]);
      });
    }),
    { ...PROPERTY_OPTIONS, numRuns: 200 },
  );
});

describe('releasing the right layer after an upward drag', () => {
  const swipe = lockLayerSwipe(PROJECTION, getFaceletIndex(3, 'F', 1, 2), { x: 0, y: -10 });

  test.each([
    ['a short slow drag springs back', 0.2, 0, undefined],
    ['a short flick completes the turn', 0.1, -900, 'R'],
    ['a slow drag completes the turn', 0.4, 0, 'R'],
    ['a flick backwards cancels the turn', 0.6, 900, undefined],
    ['a fast overshoot stays a quarter turn', 1.4, -2000, 'R'],
    ['a long drag is a half turn', 1.7, 0, 'R2'],
  ])('%s', (_, quarterTurns, velocityY, expectedNotation) => {
    const { move } = resolveSwipe(3, swipe, -quarterTurns * QUARTER_TURN, { x: 0, y: velocityY });
    expect(move?.notation).toBe(expectedNotation);
  });
});
