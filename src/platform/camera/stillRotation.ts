import type { CameraOrientation } from 'expo-camera';

import type { Still } from './types';
import type { Dimensions, StillRotation } from '../../recognition/grid';

/**
 * A still is upright for the phone's physical orientation, also in a portrait-locked app.
 * `landscapeLeft` has the top of the phone, and so the top of the preview, on the left.
 */
const ROTATIONS: Readonly<Record<CameraOrientation, StillRotation>> = {
  portrait: 0,
  landscapeRight: 90,
  portraitUpsideDown: 180,
  landscapeLeft: 270,
};

/**
 * Only iOS reports `orientation`. Without a report that agrees with the shape of the still, a
 * landscape still is taken as `landscapeLeft`, the usual way to hold a phone sideways.
 */
export function findStillRotation(
  { width, height }: Dimensions,
  orientation: CameraOrientation,
): Pick<Still, 'rotation' | 'isRotationUncertain'> {
  const isLandscape = width > height;
  if (isLandscape === orientation.startsWith('landscape')) {
    return { rotation: ROTATIONS[orientation], isRotationUncertain: false };
  }
  return { rotation: isLandscape ? ROTATIONS.landscapeLeft : 0, isRotationUncertain: isLandscape };
}
