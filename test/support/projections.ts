import * as fc from 'fast-check';
import { Euler, Quaternion } from 'three';

import { CUBE_SIZES } from '../../src/cube/types';

export const PROPERTY_OPTIONS = { seed: 1, numRuns: 60 };

const angles = fc.integer({ min: -180, max: 180 }).map((degrees) => (degrees * Math.PI) / 180);

export const orientations = fc
  .tuple(angles, angles, angles)
  .map((values) => new Quaternion().setFromEuler(new Euler(...values)));

/** Any cube size, view orientation, zoom and viewport. */
export const projections = fc.record({
  size: fc.constantFrom(...CUBE_SIZES),
  orientation: orientations,
  zoom: fc.constantFrom(0.5, 1, 2.5),
  viewport: fc.record({
    width: fc.integer({ min: 200, max: 800 }),
    height: fc.integer({ min: 120, max: 800 }),
  }),
});
