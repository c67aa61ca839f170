import { Vector3 } from 'three';

import { getFaceVisibility, projectPoint } from '../../src/components/cube3d/camera';
import type { Projection, ScreenPoint } from '../../src/components/cube3d/camera';
import { getMoveRotation } from '../../src/components/cube3d/layerRotation';
import { listLayerSwipes } from '../../src/components/cube3d/swipe';
import { createRange, getFaceletLocations } from '../../src/cube/geometry';
import type { Move } from '../../src/cube/types';

const SWIPE_STEP_COUNT = 6;

/** The centre of a facelet in the cube's view. Throws when the facelet faces away. */
export function getFaceletPoint(projection: Projection, faceletIndex: number): ScreenPoint {
  const { position, normal, face } = getFaceletLocations(projection.size)[faceletIndex];
  if (getFaceVisibility(projection.orientation, normal) <= 0) {
    throw new Error(`Facelet ${faceletIndex} is on face ${face}, which the view does not show`);
  }
  const centre = new Vector3(...position).addScaledVector(new Vector3(...normal), 0.5);
  return projectPoint(projection, centre);
}

export function createLinePoints(start: ScreenPoint, translation: ScreenPoint): ScreenPoint[] {
  return createRange(SWIPE_STEP_COUNT + 1).map((step) => ({
    x: start.x + (translation.x * step) / SWIPE_STEP_COUNT,
    y: start.y + (translation.y * step) / SWIPE_STEP_COUNT,
  }));
}

/** The finger positions of a swipe that performs `move`, which must turn a single layer. */
export function createSwipePoints(projection: Projection, move: Move): ScreenPoint[] {
  const { size, orientation, viewport } = projection;
  if (move.layers.length !== 1) {
    throw new Error(`Move ${move.notation} turns ${move.layers.length} layers; a swipe turns 1`);
  }
  const { angle } = getMoveRotation(size, move);
  const candidates = getFaceletLocations(size).flatMap(({ normal }, faceletIndex) => {
    if (getFaceVisibility(orientation, normal) <= 0) return [];
    return listLayerSwipes(projection, faceletIndex)
      .filter(({ axis, layer }) => axis === move.axis && layer === move.layers[0])
      .map(({ direction, pointsPerRadian }) =>
        createLinePoints(
          getFaceletPoint(projection, faceletIndex),
          direction.clone().multiplyScalar(angle * pointsPerRadian),
        ),
      );
  });
  // The swipe that ends nearest to the centre stays on the screen.
  const getEndDistance = (points: ScreenPoint[]) => {
    const { x, y } = points[SWIPE_STEP_COUNT];
    return Math.hypot(x - viewport.width / 2, y - viewport.height / 2);
  };
  return candidates.sort((a, b) => getEndDistance(a) - getEndDistance(b))[0];
}

/** A point of the cube's view that misses the cube at zoom 1, and avoids the back-swipe edge. */
export const EMPTY_SPACE_POINT: ScreenPoint = { x: 30, y: 6 };
