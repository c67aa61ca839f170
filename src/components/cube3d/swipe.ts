import { MathUtils, Vector2, Vector3 } from 'three';

import { getCubeScreenWidth, projectPoint } from './camera';
import type { Projection, ScreenPoint } from './camera';
import { getAxisVector, QUARTER_TURN } from './layerRotation';
import { findMaximum } from '../../cube/arrays';
import { getFaceletLocations, getLayerIndex } from '../../cube/geometry';
import { getMoveByLayers } from '../../cube/notation';
import { AXES } from '../../cube/types';
import type { Axis, CubeSize, Move } from '../../cube/types';

/** A slow drag completes its first quarter turn from this fraction of it. */
const MIN_COMMIT_FRACTION = 0.3;
/** A drag becomes a half turn from this many quarter turns, so that an overshoot does not. */
const MIN_HALF_TURN_FRACTION = 1.6;
/** In points per second. */
const MIN_FLICK_SPEED = 250;

/** A drag that is locked to one layer. */
export interface LayerSwipe {
  readonly axis: Axis;
  readonly layer: number;
  /** The unit vector on screen along which the layer's angle ascends. */
  readonly direction: Vector2;
  readonly pointsPerRadian: number;
}

/** The two layers that a swipe from this facelet can turn. */
export function listLayerSwipes(projection: Projection, faceletIndex: number): LayerSwipe[] {
  const { position, normal } = getFaceletLocations(projection.size)[faceletIndex];
  const normalVector = new Vector3(...normal);
  const centre = new Vector3(...position).addScaledVector(normalVector, 0.5);
  const start = projectPoint(projection, centre);
  return AXES.filter((_, axisIndex) => normal[axisIndex] === 0).map((axis) => {
    const tangent = getAxisVector(axis).cross(normalVector);
    const end = projectPoint(projection, tangent.add(centre));
    return {
      axis,
      layer: getLayerIndex(projection.size, position, axis),
      direction: new Vector2(end.x - start.x, end.y - start.y).normalize(),
      // A point on a face is half a cube width from the axis.
      pointsPerRadian: getCubeScreenWidth(projection) / 2,
    };
  });
}

function getComponentAlong({ direction }: LayerSwipe, { x, y }: ScreenPoint): number {
  return direction.x * x + direction.y * y;
}

/** Selects the layer whose motion on screen is most parallel to `translation`. */
export function lockLayerSwipe(
  projection: Projection,
  faceletIndex: number,
  translation: ScreenPoint,
): LayerSwipe {
  return findMaximum(listLayerSwipes(projection, faceletIndex), (swipe) =>
    Math.abs(getComponentAlong(swipe, translation)),
  );
}

/** The angle at which the layer follows the finger, up to a half turn. */
export function getSwipeAngle(swipe: LayerSwipe, translation: ScreenPoint): number {
  const angle = getComponentAlong(swipe, translation) / swipe.pointsPerRadian;
  return MathUtils.clamp(angle, -Math.PI, Math.PI);
}

function countQuarterTurns(fraction: number, forwardSpeed: number): 0 | 1 | 2 {
  if (fraction >= MIN_HALF_TURN_FRACTION) return 2;
  if (fraction >= 1 || forwardSpeed >= MIN_FLICK_SPEED) return 1;
  if (forwardSpeed <= -MIN_FLICK_SPEED) return 0;
  return fraction >= MIN_COMMIT_FRACTION ? 1 : 0;
}

/** Where a layer that is released at `angle` snaps to. `move` is `null` when it springs back. */
export function resolveSwipe(
  size: CubeSize,
  swipe: LayerSwipe,
  angle: number,
  velocity: ScreenPoint,
): { endAngle: number; move: Move | null } {
  const sign = Math.sign(angle);
  const quarterTurnCount = countQuarterTurns(
    Math.abs(angle) / QUARTER_TURN,
    sign * getComponentAlong(swipe, velocity),
  );
  if (quarterTurnCount === 0) return { endAngle: 0, move: null };

  const quarterTurns = sign > 0 ? -1 : 1;
  const turns = quarterTurnCount === 2 ? 2 : quarterTurns;
  return {
    endAngle: sign * quarterTurnCount * QUARTER_TURN,
    move: getMoveByLayers(size, swipe.axis, [swipe.layer], turns),
  };
}
